// Scores the phrases on a shelf against a span of the query. Their vowels already match, so consonants decide.
import { createDistance, soundOf } from '../sound/distance.js';
import { CONSONANT_COSTS, RUN_SHARES, SYLLABLE_COSTS } from './costs.js';
import { ODDNESS_STEP } from './phrase-table.js';
import { DIGIT_BITS, DIGIT_MASK, isStressed } from './spans.js';

const { anyChange, extraConsonant, openSyllable, otherVowel, otherStress, wholeRhyme } = SYLLABLE_COSTS;

const lengthOf = (run) => ((31 - Math.clz32(run) + DIGIT_BITS) / DIGIT_BITS) | 0;

/** The consonants that open the next syllable. */
const onsetOf = (run, coda) => run >> (DIGIT_BITS * lengthOf(coda));

function shareOf(span, at, lastBeat) {
  if (isStressed(span[at].vowel)) return at === lastBeat ? RUN_SHARES.lastBeat : RUN_SHARES.earlierBeat;
  return at === span.length - 1 ? RUN_SHARES.weakEnd : RUN_SHARES.weakInside;
}

export function createComparer(sections) {
  const { phraseShelfStarts, phraseShelfSyllables, phraseOddness, phraseSyllables } = sections;
  const { spanVowels, spanRuns, spanCodas } = sections;
  const { swapsFor } = createDistance(CONSONANT_COSTS);

  /** By a phrase's syllable, the cost of hearing it in place of one of the query's. It is 0 if they sound the same. */
  function costerFor(span, at, lastBeat) {
    const { vowel, run, coda, word } = span[at];
    // Before a beat, only the consonants that close the syllable have to match.
    const isBeforeBeat = at < lastBeat && isStressed(span[at + 1].vowel);
    const [own, theirs] = isBeforeBeat ? [coda, spanCodas] : [run, spanRuns];
    const [length, swaps, share] = [lengthOf(own), swapsFor(own & DIGIT_MASK), shareOf(span, at, lastBeat)];
    // After a weak syllable the next can be sung either way: memoRY, set me FREE.
    const stressCost = at > 0 && isStressed(span[at - 1].vowel) ? otherStress : 0;
    const onsetCost = span[at + 1]?.word === word ? SYLLABLE_COSTS.otherInnerOnset : SYLLABLE_COSTS.otherOnset;
    const vowelCostOf = (other) =>
      (soundOf(other) === soundOf(vowel) ? 0 : otherVowel * share) +
      (isStressed(other) === isStressed(vowel) ? 0 : stressCost);

    return (syllable) => {
      const vowelCost = spanVowels[syllable] === vowel ? 0 : vowelCostOf(spanVowels[syllable]);
      if (spanRuns[syllable] === run) return vowelCost;
      const other = theirs[syllable];
      if (other === own) return vowelCost + onsetCost;
      const first = other === 0 || own === 0 ? openSyllable : swaps[other & DIGIT_MASK];
      const extra = lengthOf(other) - length;
      return vowelCost + (anyChange + first + extraConsonant * (extra < 0 ? -extra : extra)) * share;
    };
  }

  const hasSameVowel = ({ vowel }, syllable) => soundOf(spanVowels[syllable]) === soundOf(vowel);

  /** Whether the phrase whose syllables are at `start` sounds the same as the span from its last beat on. */
  function sharesLastBeat(span, start, lastBeat) {
    for (let at = lastBeat; at < span.length; at++) {
      const syllable = phraseSyllables[start + at];
      if (spanRuns[syllable] !== span[at].run || !hasSameVowel(span[at], syllable)) return false;
    }
    return isStressed(spanVowels[phraseSyllables[start + lastBeat]]);
  }

  /** Whether the syllables before the last beat rhyme too, in one run (my way, highway) or word by word. */
  function sharesOpening(span, start, lastBeat) {
    for (let at = 0; at < lastBeat; at++) {
      const [own, syllable] = [span[at], phraseSyllables[start + at]];
      const isClosedAlike = spanRuns[syllable] === own.run || (at === lastBeat - 1 && spanCodas[syllable] === own.coda);
      if (!isClosedAlike || !hasSameVowel(own, syllable)) return false;
    }
    return true;
  }

  function repeatsOnset({ run, coda }, syllable) {
    return onsetOf(run, coda) === onsetOf(spanRuns[syllable], spanCodas[syllable]);
  }

  /**
   * `compare(shelf, found)` adds `{ phrase, cost, rhymedSyllables }` to the shortlist `found.perfect` or `found.near`.
   * The last is the span's length if all of it rhymes, and otherwise 0.
   */
  return function comparerFor({ syllables: span, cost: spanCost }) {
    const last = span.length - 1;
    const lastBeat = Math.max(0, span.map(({ vowel }) => isStressed(vowel)).lastIndexOf(true));
    const costers = span.map((_, at) => costerFor(span, at, lastBeat));
    const finalRun = span[last].run;

    return function compare(shelf, { perfect, near }) {
      const [first, end] = [phraseShelfStarts[shelf], phraseShelfStarts[shelf + 1]];
      const length = (phraseShelfSyllables[shelf + 1] - phraseShelfSyllables[shelf]) / (end - first);
      let start = phraseShelfSyllables[shelf] + length - span.length;
      for (let phrase = first; phrase < end; phrase++, start += length) {
        let cost = spanCost + phraseOddness[phrase] * ODDNESS_STEP;
        let list = near;
        let isWhole = false;
        if (spanRuns[phraseSyllables[start + last]] === finalRun && sharesLastBeat(span, start, lastBeat)) {
          isWhole = sharesOpening(span, start, lastBeat);
          // Saying the last syllable again is no rhyme, unless what comes before it rhymes.
          if (isWhole || !repeatsOnset(span[lastBeat - 1], phraseSyllables[start + lastBeat - 1])) list = perfect;
          if (isWhole && last > 0) cost += wholeRhyme;
        }
        const { ceiling } = list;
        for (let at = last; at >= 0 && cost <= ceiling; at--) {
          cost += costers[at](phraseSyllables[start + at]);
          if (at === 0 && cost <= ceiling)
            list.add({ phrase, cost: cost | 0, rhymedSyllables: isWhole ? span.length : 0 });
        }
      }
    };
  };
}
