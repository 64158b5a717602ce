import { MAX_INFLECTIONS } from '../lexicon/parts-of-speech.js';

// A reading of the topic that is rarer than this is ignored.
const LEAST_SHARE = 0.1;
// How many of the topic's nearest words are asked for their own neighbours, and how many each gives.
const LENDERS = 24;
const LENT = 30;
const NEIGHBOUR = 0.9;
const ONE_SIDED = 0.45;
const SECOND_HAND = 0.65;
const LENT_ASSOCIATE = 0.5;
// An inflection of the topic's neighbour is a little further off than the neighbour itself.
const INFLECTED = 0.9;

/** A list's first word counts in full and its 25th by half. */
const byPosition = (position) => 24 / (position + 24);

/** Maps terms to the strength of their ties with the topic: its neighbours, and theirs. */
function tiesOf(terms, firsts) {
  const ties = new Map();
  // Independent ties add up without passing 1.
  const tie = (term, strength) => ties.set(term, 1 - (1 - (ties.get(term) ?? 0)) * (1 - strength));
  const listsOf = (first, limit) => [terms.synonymsOf(first, limit), terms.associatesOf(first, limit)];

  for (const first of firsts) {
    const isTopic = (term) =>
      term === first || (term < terms.wordTermCount && terms.wordIds[term] === terms.wordIds[first]);
    for (const neighbours of listsOf(first)) {
      neighbours.forEach((neighbour, position) => {
        // Darkness is an "area", but an area does not bring darkness to mind, so its neighbours are off the topic.
        const lender = position < LENDERS ? terms.firstTermBeside(neighbour) : -1;
        const lent = lender < 0 ? [] : listsOf(lender, LENT);
        const isMutual = lent.some((list) => list.some(isTopic));
        tie(neighbour, (isMutual ? NEIGHBOUR : ONE_SIDED) * byPosition(position));
        if (!isMutual) return;
        // A word with a long list has many senses, most of them off the topic.
        const focus = Math.min(1, LENT / terms.synonymCountOf(lender));
        const strength = SECOND_HAND * byPosition(position) * focus;
        const [synonyms, associates] = lent;
        synonyms.forEach((term, at) => tie(term, strength * byPosition(2 * at)));
        associates.forEach((term, at) => tie(term, strength * LENT_ASSOCIATE * byPosition(2 * at)));
      });
    }
  }
  return ties;
}

/** For each offered word id, how close it is (0..1) to the topic that the readings stand for. */
export function measureRelatedness(terms, readings, offeredCount) {
  const firsts = new Set(readings.filter(({ share }) => share > LEAST_SHARE).map(({ first }) => first));
  const closeness = new Float32Array(offeredCount);
  function raise(id, value) {
    if (id >= 0 && closeness[id] < value) closeness[id] = value;
  }
  function raiseWithForms(term, value, formValue) {
    raise(terms.wordIds[term], value);
    for (let slot = 0; slot < MAX_INFLECTIONS; slot++) raise(terms.formIdOf(term, slot), formValue);
  }
  tiesOf(terms, firsts).forEach((strength, term) => {
    if (term < terms.wordTermCount) raiseWithForms(term, NEIGHBOUR * strength, NEIGHBOUR * INFLECTED * strength);
  });
  for (const first of firsts) {
    for (let term = first; term < terms.wordTermCount && terms.wordIds[term] === terms.wordIds[first]; term++) {
      raiseWithForms(term, 1, 1);
    }
  }
  return closeness;
}
