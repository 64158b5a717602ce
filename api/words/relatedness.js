import { MAX_INFLECTIONS } from './parts-of-speech.js';

// How many of the topic's nearest words lend their own neighbours, and how many each lends.
const LENDERS = 12;
const LENT = 30;
const SECOND_HAND = 0.3;
const NEIGHBOUR = 0.9;
// An inflection of the topic's neighbour is a little further off than the neighbour itself.
const INFLECTED = 0.9;

/** A list's first word counts in full and its 25th by half. */
const byPosition = (position) => 24 / (position + 24);

/** For each offered word id, how close it is (0..1) to the topic that the readings stand for. */
export function measureRelatedness(terms, readings, offeredCount) {
  const byTerm = new Map();
  // Independent ties add up without passing 1.
  const tie = (term, strength) => byTerm.set(term, 1 - (1 - (byTerm.get(term) ?? 0)) * (1 - strength));
  function tieNeighbours(first, strength, limit) {
    for (const list of [terms.synonymsOf(first, limit), terms.associatesOf(first, limit)]) {
      for (let at = 0; at < list.length; at++) tie(list[at], strength * byPosition(at));
    }
  }

  const firsts = new Set(readings.filter(({ share }) => share > 0.1).map(({ first }) => first));
  for (const first of firsts) {
    tieNeighbours(first, NEIGHBOUR, Infinity);
    for (const list of [terms.synonymsOf(first, LENDERS), terms.associatesOf(first, LENDERS)]) {
      for (let at = 0; at < list.length; at++) {
        tieNeighbours(terms.firstTermBeside(list[at]), SECOND_HAND * byPosition(2 * at), LENT);
      }
    }
  }

  const closeness = new Float32Array(offeredCount);
  function raise(id, value) {
    if (id >= 0 && closeness[id] < value) closeness[id] = value;
  }
  function raiseWithForms(term, value, formValue) {
    raise(terms.wordIds[term], value);
    for (let slot = 0; slot < MAX_INFLECTIONS; slot++) raise(terms.formIdOf(term, slot), formValue);
  }
  byTerm.forEach((strength, term) => {
    if (term < terms.wordTermCount) raiseWithForms(term, NEIGHBOUR * strength, NEIGHBOUR * INFLECTED * strength);
  });
  for (const first of firsts) {
    for (let term = first; term < terms.wordTermCount && terms.wordIds[term] === terms.wordIds[first]; term++) {
      raiseWithForms(term, 1, 1);
    }
  }
  return closeness;
}
