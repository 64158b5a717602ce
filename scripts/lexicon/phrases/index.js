import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';

import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { MOST_WORDS, ODDNESS_STEP } from '../../../api/words/phrases/phrase-table.js';
import { keyOf, spansOfPhrase } from '../../../api/words/phrases/spans.js';
import { beatWordOf } from '../../../api/words/sound/phrases.js';
import { startsOf } from '../starts.js';
import { readTable } from '../speech/tables.js';

// A search reads a whole shelf, so this bounds its time. Only the commonest pairs of vowels have more.
const MOST_PER_SHELF = 900;

/** A phrase that is rude only as a whole (hard on) has no word to hide it by, so it is left out. */
const isFit = (text) => !isSlur(text) && (!isExplicit(text) || text.split(' ').some(isExplicit));

const readPhrases = once(() => readTable('phrases').filter(([text]) => isFit(text)));

// A phrase ends a line about as well as the word on its last beat does: a soul, more than a policy.
const LAST_WORD = { share: 0.25, usualCost: 250 };

function oddnessOf(steps, entries) {
  const { cost } = entries[beatWordOf(entries.map(({ word }) => word))];
  return Math.max(0, Math.round(steps + (LAST_WORD.share * (cost - LAST_WORD.usualCost)) / ODDNESS_STEP));
}

function listingsOf(phrases, words, accent) {
  const entryOf = new Map(words.map((entry) => [entry.word, entry]));
  return phrases.flatMap(([text, steps]) => {
    const entries = text.split(' ').map((word) => entryOf.get(word));
    if (entries.some((entry) => !entry || entry.commonerSpelling || entry.isProper)) return [];
    const parts = entries.map(({ word, ways }) => ({ word, phones: ways[0].phones }));
    return spansOfPhrase(parts, accent).map((span) => ({
      ids: entries.map(({ id }) => id),
      oddness: oddnessOf(steps, entries),
      span,
      key: keyOf(span),
    }));
  });
}

/** The arrays that api/words/phrases reads, from every offered word with the `ways` that it is heard in one accent. */
export function buildPhraseSections(words, { accent }, phrases = readPhrases()) {
  const shelves = sortBy(Object.values(groupBy(listingsOf(phrases, words, accent), 'key')), '0.key').map((shelf) =>
    sortBy(shelf, 'oddness').slice(0, MOST_PER_SHELF),
  );
  const listings = shelves.flat();

  const syllables = new Map();
  const numberOf = ({ vowel, run, coda }) => {
    const name = `${vowel} ${run} ${coda}`;
    if (!syllables.has(name)) syllables.set(name, { vowel, run, coda, number: syllables.size });
    return syllables.get(name).number;
  };
  const phraseSyllables = Uint16Array.from(listings.flatMap(({ span }) => span.map(numberOf)));

  const phraseWords = new Uint16Array(listings.length * MOST_WORDS);
  listings.forEach(({ ids }, phrase) => ids.forEach((id, at) => (phraseWords[phrase * MOST_WORDS + at] = id + 1)));

  return {
    phraseShelfKeys: Int32Array.from(shelves, ([{ key }]) => key),
    phraseShelfStarts: startsOf(shelves.map((shelf) => shelf.length)),
    phraseShelfSyllables: startsOf(shelves.map((shelf) => shelf.length * shelf[0].span.length)),
    phraseOddness: Uint8Array.from(listings, ({ oddness }) => oddness),
    phraseWords,
    phraseSyllables,
    spanVowels: Uint8Array.from(syllables.values(), ({ vowel }) => vowel),
    spanRuns: Int32Array.from(syllables.values(), ({ run }) => run),
    spanCodas: Int32Array.from(syllables.values(), ({ coda }) => coda),
  };
}
