// The spans of a query that phrases are looked up by.
import { isPrimary } from '../../lexicon/phones.js';
import { isArticle, isWeakWord } from '../sound/phrases.js';
import { SPAN_COSTS } from './costs.js';
import { LONGEST_SPAN, isStressed, waysOfSaying } from './spans.js';

const SHORTEST_SPAN = 2;

/** From each beat of the first of `parts` up to its main one: UNderSTAND gives two spans, and TOMbstone one. */
function spansFrom(parts, accent) {
  return waysOfSaying(parts, accent).flatMap((syllables) => {
    const main = syllables.findIndex(({ vowel, word }) => word === 0 && isPrimary(vowel));
    return syllables.slice(0, main + 1).flatMap(({ vowel }, at) => (isStressed(vowel) ? [syllables.slice(at)] : []));
  });
}

function ownSpansOf(parts, accent) {
  const spans = [];
  for (let first = Math.max(0, parts.length - LONGEST_SPAN); first < Math.max(1, parts.length - 1); first++) {
    const { word } = parts[first];
    if (parts.length > 1 && isArticle(word)) continue;
    const cost = first > 0 && isWeakWord(word) ? SPAN_COSTS.weakOpener : 0;
    for (const syllables of spansFrom(parts.slice(first), accent)) spans.push({ syllables, cost, isOpen: false });
  }
  return spans;
}

/** The last `count` syllables, or else those from the last main stress, which longer phrases may end in. */
const openSpansOf = (parts, accent, count) =>
  waysOfSaying(parts, accent).map((syllables) => {
    const lastBeat = syllables.map(({ vowel }) => isPrimary(vowel)).lastIndexOf(true);
    return { syllables: syllables.slice(count ? -count : lastBeat), cost: SPAN_COSTS.longerPhrase, isOpen: true };
  });

/**
 * `{ syllables, cost, isOpen }` for each span. A phrase has to match one from its own first beat, so that the rhyme runs
 * across its words. Only when phrases are asked for (`isWide`) may it merely end in one, which then `isOpen`.
 */
export function spansOfQuery({ mainWays }, accent, { match, isWide }) {
  return mainWays.flatMap(({ parts }, reading) => {
    const own = ownSpansOf(parts, accent).filter(({ syllables }) => syllables.length >= (match ?? SHORTEST_SPAN));
    return [...own, ...(isWide ? openSpansOf(parts, accent, match) : [])]
      .filter(({ syllables }) => syllables.length <= LONGEST_SPAN)
      .map(({ syllables, cost, isOpen }) => ({
        syllables,
        isOpen,
        cost:
          cost +
          (reading > 0 ? SPAN_COSTS.otherReading : 0) +
          (syllables.length - SHORTEST_SPAN) * SPAN_COSTS.extraSyllable,
      }));
  });
}
