import { MAX_INFLECTIONS, VERB } from './parts-of-speech.js';
import { firstIndexWhere } from '../order/first-index-where.js';
import { openStarts, openTermLists } from './term-lists.js';
import { openTermSenses } from './term-senses.js';

/** A reading's share of its word's uses is stored in this many steps. */
export const SHARE_STEPS = 20;

/**
 * Reads the thesaurus in place. A term is a dictionary form in one word class (light, the verb). Terms for offered
 * words come first, in word id order; then those spelled out (phrases and rare words), from A to Z. A word's first
 * term holds its senses and its list: the terms of its synonyms, best first, of its opposites, and of words on its topic.
 */
export function openTermTable(sections, words) {
  const { termWords, termSpellings, termSpellingStarts, termParts, termForms } = sections;
  const { termKinds, termSynonymCounts, termOppositeCounts, synonymCodes, synonymStarts } = sections;
  const { readingWords, readingTerms, readingCodes } = sections;
  const synonymStartOf = openStarts(termSynonymCounts, synonymStarts);
  const sliceOfList = openTermLists(sections);
  const count = termParts.length;
  const wordTermCount = termWords.length;

  function textOf(term) {
    if (term < wordTermCount) return words.textOf(termWords[term]);
    const at = term - wordTermCount;
    return String.fromCharCode.apply(null, termSpellings.subarray(termSpellingStarts[at], termSpellingStarts[at + 1]));
  }

  function firstTermOfWord(id) {
    const term = firstIndexWhere(0, wordTermCount, (at) => termWords[at] >= id);
    return termWords[term] === id ? term : -1;
  }

  /** The first term of a dictionary form, or -1. */
  function firstTermOf(text) {
    const id = words.offeredIdOf(text);
    if (id >= 0) return firstTermOfWord(id);
    const term = firstIndexWhere(wordTermCount, count, (at) => textOf(at) >= text);
    return term < count && textOf(term) === text ? term : -1;
  }

  const searched = new Map();

  /** Rare regular inflections have no stored readings. */
  function searchForms(id) {
    if (searched.has(id)) return searched.get(id);
    const readings = [];
    for (let at = termForms.indexOf(id + 1); at >= 0; at = termForms.indexOf(id + 1, at + 1)) {
      const term = at % count;
      if (term < wordTermCount && !readings.some((reading) => reading.term === term))
        readings.push({ term, slot: Math.floor(at / count) });
    }
    const shared = readings.map(({ term, slot }) => ({ term, slot, share: 1 / readings.length }));
    searched.set(id, shared);
    return shared;
  }

  /** The ways to read a word as an inflection: `{ term, slot, share }`. */
  function readingsOf(text) {
    const id = words.offeredIdOf(text);
    const readings = [];
    for (
      let at = firstIndexWhere(0, readingWords.length, (i) => readingWords[i] >= id);
      readingWords[at] === id;
      at++
    ) {
      const code = readingCodes[at];
      const share = Math.floor(code / MAX_INFLECTIONS) / SHARE_STEPS;
      readings.push({ term: readingTerms[at], slot: code % MAX_INFLECTIONS, share });
    }
    return readings.length || id < 0 || firstTermOfWord(id) >= 0 ? readings : searchForms(id);
  }

  /** The id of the term's inflected word, or -1. */
  const formIdOf = (term, slot) => termForms[slot * count + term] - 1;

  /** A term as a word id or, if it is spelled out, as text. */
  const wordOf = (term) => (term < wordTermCount ? termWords[term] : textOf(term));

  /** Like wordOf, in the given inflection, or -1 if the term has no such form. */
  function inflectedWordOf(term, slot) {
    const id = formIdOf(term, slot);
    if (id < 0 || term < wordTermCount) return id;
    return textOf(term).replace(termParts[term] === VERB ? /^\S+/ : /\S+$/, words.textOf(id));
  }

  const oppositesEndOf = (first) => termSynonymCounts[first] + termOppositeCounts[first];

  return {
    count,
    wordTermCount,
    parts: termParts,
    wordIds: termWords,
    kinds: termKinds,
    sensesOf: openTermSenses(sections),
    textOf,
    firstTermOf,
    readingsOf,
    formIdOf,
    wordOf,
    inflectedWordOf,
    firstTermBeside(term) {
      if (term >= wordTermCount) return firstTermOf(textOf(term));
      while (termWords[term - 1] === termWords[term]) term--;
      return term;
    },
    synonymCountOf: (first) => termSynonymCounts[first],
    synonymsOf: (first, limit = Infinity) => sliceOfList(first, 0, Math.min(limit, termSynonymCounts[first])),
    /** For each synonym, the index of its sense among `sensesOf(first)` times GRADE_COUNT, plus its grade. */
    synonymCodesOf: (first) => synonymCodes.subarray(synonymStartOf(first)),
    oppositesOf: (first) => sliceOfList(first, termSynonymCounts[first], oppositesEndOf(first)),
    associatesOf: (first, limit = Infinity) => sliceOfList(first, oppositesEndOf(first), oppositesEndOf(first) + limit),
  };
}
