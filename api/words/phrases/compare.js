// Scores the phrases on a shelf against a span of the query. Their vowels already match, so consonants decide.
import { createDistance, soundOf } from '../sound/distance.js';
import { CONSONANT_COSTS, RUN_SHARES, SYLLABLE_COSTS } from './costs.js';
import { ODDNESS_STEP } from './phrase-table.js';
import { DIGIT_BITS, DIGIT_MASK, isStressed } from './spans.js';

const { anyChange, extraConsonant, openSyllable, otherOnset, otherVowel, otherStress } = SYLLABLE_COSTS;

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

  /** What one of the query's syllables asks. Before a beat, only the consonants that close it have to match. */
  function aimFor(span, at, lastBeat) {
    const { vowel, run, coda } = span[at];
    const isBeforeBeat = at < lastBeat && isStressed(span[at + 1].vowel);
    const consonants = isBeforeBeat ? coda : run;
    return {
      vowel,
      run,
      consonants,
      theirs: isBeforeBeat ? spanCodas : spanRuns,
      length: lengthOf(consonants),
      swaps: swapsFor(consonants & DIGIT_MASK),
      share: shareOf(span, at, lastBeat),
      // After a weak syllable the last can be sung either way: memoRY, set me FREE.
      stressCost: at > 0 && isStressed(span[at - 1].vowel) ? otherStress : 0,
    };
  }

  function costOf(aim, syllable) {
    const vowel = spanVowels[syllable];
    let cost = 0;
    if (vowel !== aim.vowel) {
      if (soundOf(vowel) !== soundOf(aim.vowel)) cost += otherVowel * aim.share;
      if (isStressed(vowel) !== isStressed(aim.vowel)) cost += aim.stressCost;
    }
    if (spanRuns[syllable] === aim.run) return cost;
    const consonants = aim.theirs[syllable];
    if (consonants === aim.consonants) return cost + otherOnset;
    const first = consonants === 0 || aim.consonants === 0 ? openSyllable : aim.swaps[consonants & DIGIT_MASK];
    return cost + (anyChange + first + extraConsonant * Math.abs(lengthOf(consonants) - aim.length)) * aim.share;
  }

  /** The first of the span's syllables from which a phrase sounds the same to the end. */
  function sameFrom(span, start) {
    let at = span.length;
    for (; at > 0; at--) {
      const syllable = phraseSyllables[start + at - 1];
      const { vowel, run } = span[at - 1];
      if (spanRuns[syllable] !== run || soundOf(spanVowels[syllable]) !== soundOf(vowel)) break;
    }
    return at;
  }

  /** A perfect rhyme is the same from the last beat on, and does not get there by repeating that whole syllable. */
  function isPerfect(span, start, lastBeat) {
    const from = sameFrom(span, start);
    if (from > lastBeat || !isStressed(spanVowels[phraseSyllables[start + lastBeat]])) return false;
    if (from < lastBeat || lastBeat === 0) return true;
    const [own, other] = [span[lastBeat - 1], phraseSyllables[start + lastBeat - 1]];
    const isWordByWord = own.coda === spanCodas[other];
    return isWordByWord || onsetOf(own.run, own.coda) !== onsetOf(spanRuns[other], spanCodas[other]);
  }

  /** `compare(shelf, found)` adds `{ phrase, cost }` to the shortlist `found.perfect` or `found.near`. */
  return function comparerFor({ syllables: span, cost: spanCost }) {
    const lastBeat = Math.max(0, span.map(({ vowel }) => isStressed(vowel)).lastIndexOf(true));
    const aims = span.map((_, at) => aimFor(span, at, lastBeat));
    const finalRun = span[span.length - 1].run;

    return function compare(shelf, found) {
      const [first, end] = [phraseShelfStarts[shelf], phraseShelfStarts[shelf + 1]];
      const length = (phraseShelfSyllables[shelf + 1] - phraseShelfSyllables[shelf]) / (end - first);
      let start = phraseShelfSyllables[shelf] + length - span.length;
      for (let phrase = first; phrase < end; phrase++, start += length) {
        const mayBePerfect =
          spanRuns[phraseSyllables[start + span.length - 1]] === finalRun && isPerfect(span, start, lastBeat);
        const list = mayBePerfect ? found.perfect : found.near;
        let cost = spanCost + phraseOddness[phrase] * ODDNESS_STEP;
        for (let at = span.length - 1; at >= 0 && cost <= list.ceiling; at--)
          cost += costOf(aims[at], phraseSyllables[start + at]);
        if (cost <= list.ceiling) list.add({ phrase, cost: cost | 0 });
      }
    };
  };
}
