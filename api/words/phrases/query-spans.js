// The spans of a query that phrases are looked up by.
import { countSyllables, isPrimary } from '../../lexicon/phones.js';
import { isArticle, isNeverOnBeat, isWeakWord } from '../sound/phrases.js';
import { SPAN_COSTS } from './costs.js';
import { LONGEST_SPAN, isStressed, waysOfSaying } from './spans.js';

const SHORTEST_SPAN = 2;
// These can end a line on a beat, but take none inside it: born to run.
const LINKS = /^(?:to|of)$/;

/** Each way to say `parts`, as `{ syllables, cost }`. */
function pricedWaysOf(parts, accent, cost) {
  const { onBeat, leaning } = waysOfSaying(parts, accent);
  return [
    ...onBeat.map((syllables) => ({ syllables, cost })),
    ...leaning.map((syllables, at) => ({ syllables, cost: cost + at * SPAN_COSTS.slurredEnding })),
  ];
}

function openerCostOf(word, isLast) {
  if (isLast) return SPAN_COSTS.lastWordOnly;
  return isWeakWord(word) ? SPAN_COSTS.weakOpener : 0;
}

/** From each beat of each word, up to its main one: UNderSTAND gives two spans, and TOMBstone one. */
function ownSpansOf(parts, accent, shortest) {
  const spans = [];
  for (let first = parts.length - 1, length = 0; first >= 0 && length < LONGEST_SPAN; first--) {
    const { word, phones } = parts[first];
    length += countSyllables(phones);
    if (length < shortest || (first > 0 ? isNeverOnBeat(word) || LINKS.test(word) : isArticle(word))) continue;
    const openerCost = first > 0 ? openerCostOf(word, first === parts.length - 1) : 0;
    for (const { syllables, cost } of pricedWaysOf(parts.slice(first), accent, openerCost)) {
      const main = syllables.findIndex(({ vowel }) => isPrimary(vowel));
      for (let at = 0; at <= Math.min(main, syllables.length - shortest); at++)
        if (isStressed(syllables[at].vowel)) spans.push({ syllables: syllables.slice(at), cost, isOpen: false });
    }
  }
  return spans;
}

/** The last `count` syllables, or else those from the last main stress, which longer phrases may end in. */
const openSpansOf = (parts, accent, count) =>
  pricedWaysOf(parts, accent, SPAN_COSTS.longerPhrase).map(({ syllables, cost }) => {
    const lastBeat = syllables.map(({ vowel }) => isPrimary(vowel)).lastIndexOf(true);
    return { syllables: syllables.slice(count ? -count : lastBeat), cost, isOpen: true };
  });

/**
 * `{ syllables, cost, isOpen }` for each span. A phrase has to match one from its own first beat, so that the rhyme runs
 * across its words. Only when phrases are asked for (`isWide`) may it merely end in one, which then `isOpen`.
 */
export function spansOfQuery({ mainWays }, accent, { match, isWide }) {
  return mainWays.flatMap(({ parts }, reading) => {
    const own = ownSpansOf(parts, accent, match || SHORTEST_SPAN);
    const readingCost = reading > 0 ? SPAN_COSTS.otherReading : 0;
    return [...own, ...(isWide ? openSpansOf(parts, accent, match) : [])]
      .filter(({ syllables }) => syllables.length <= LONGEST_SPAN)
      .map(({ syllables, cost, isOpen }) => ({
        syllables,
        isOpen,
        cost: cost + readingCost + (syllables.length - SHORTEST_SPAN) * SPAN_COSTS.extraSyllable,
      }));
  });
}
