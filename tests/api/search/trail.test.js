import { afterSubmit, atStep, startTrail, stepBehind, withoutDeleted } from '../../../api/search/trail.js';

const along = (...texts) => texts.reduce((trail, text) => afterSubmit(trail, text), startTrail());
const shown = ({ steps, at }) => steps[at].opened;
const queries = ({ steps }) => steps.map(({ opened }) => opened.current().query);
const back = (trail) => atStep(trail, stepBehind(trail).id);

test('Back leads to the same open searches, as far as the first', () => {
  const first = along('light');
  const trail = back(back(afterSubmit(afterSubmit(first, 'night'), 'rain')));
  expect(shown(trail)).toBe(shown(first));
  expect(stepBehind(trail)).toBeUndefined();
});

test('a search made after going back replaces the steps ahead, and a repeat adds none', () => {
  expect(queries(afterSubmit(back(along('light', 'night', 'rain')), 'sea'))).toEqual(['light', 'night', 'sea']);
  expect(queries(along('light', 'night', ' Night '))).toEqual(['light', 'night']);
});

test('choices clear with a new query, but not with a repeat or the first search', () => {
  const choices = { filters: { stress: '01' } };
  const start = startTrail();
  shown(start).choose(choices);
  const repeated = afterSubmit(afterSubmit(start, 'light'), 'light');
  expect(shown(repeated).current().choices).toEqual(choices);
  expect(shown(afterSubmit(repeated, 'money')).current().choices).toEqual({});
  expect(shown(afterSubmit(repeated, 'light', { reading: 0 })).current().choices).toEqual({ reading: 0 });
});

test('a refusal stands in front of the search, and Back takes it away', () => {
  const trail = along('light', 'Rain.');
  expect(trail.refusal).toEqual({ text: 'Rain.', error: 'letters', suggestion: 'rain' });
  expect(back(trail)).toMatchObject({ at: 0, refusal: null });
  expect(stepBehind(along('Rain.'))).toBeUndefined();
});

test('only the last thirty steps are kept, and a forgotten one leads nowhere', () => {
  const trail = along(...Array.from({ length: 35 }, (_, index) => 'a'.repeat(index + 1)));
  expect(trail.steps).toHaveLength(30);
  expect(atStep(trail, 0)).toBe(trail);
});

test('deleted searches leave the trail, but not the one on show', () => {
  const trail = withoutDeleted(back(along('light', 'rain', 'sea', 'day')), (query) => query !== 'light');
  expect(queries(trail)).toEqual(['light', 'sea']);
  expect(shown(trail).current().query).toBe('sea');
});
