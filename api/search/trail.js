import { cleanQuery, suggestQuery } from '../text/clean-query.js';
import { openSearch } from './open-search.js';

const MOST_STEPS = 30;

/**
 * The searches that a writer has hopped along. Each step is `{ id, opened }`, and `at` is the one on show, unless a
 * `refusal` of what was last submitted stands in front of it.
 */
export const startTrail = () => ({ steps: [{ id: 0, opened: openSearch(null) }], at: 0, lastId: 0, refusal: null });

/** The trail after submitting `text`. A new query starts with no choices, unless `choices` reopens an earlier search. */
export function afterSubmit(trail, text, choices) {
  const { query, error } = cleanQuery(text);
  if (error) return { ...trail, refusal: { text, error, suggestion: suggestQuery(text) } };

  const { id, opened } = trail.steps[trail.at];
  const before = opened.current();
  // Filters set before the first search are meant for it, and a repeat is no hop.
  if (before.query === null || before.query === query) {
    const step = { id, opened: openSearch(query, choices ?? before.choices) };
    return { ...trail, steps: trail.steps.map((each) => (each.id === id ? step : each)), refusal: null };
  }
  const lastId = trail.lastId + 1;
  const earlier = trail.steps.slice(0, trail.at + 1).slice(1 - MOST_STEPS);
  const steps = [...earlier, { id: lastId, opened: openSearch(query, choices) }];
  return { steps, at: earlier.length, lastId, refusal: null };
}

export function atStep(trail, id) {
  const at = trail.steps.findIndex((step) => step.id === id);
  return at < 0 ? trail : { ...trail, at, refusal: null };
}

/** The step that Back leads to, or undefined. */
export function stepBehind({ steps, at, refusal }) {
  const step = steps[refusal ? at : at - 1];
  return step?.opened.current().query ? step : undefined;
}

/** The trail without the steps whose query `isDeleted`, save the one on show. */
export function withoutDeleted(trail, isDeleted) {
  const shown = trail.steps[trail.at];
  const steps = trail.steps.filter((step) => step === shown || !isDeleted(step.opened.current().query));
  return steps.length < trail.steps.length ? { ...trail, steps, at: steps.indexOf(shown) } : trail;
}
