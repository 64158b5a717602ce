// Which sounds of a word are the ones that match the query.
import { UNSTRESSED, isVowel, stressOf, withoutStress } from '../../lexicon/phones.js';
import { bestOf } from '../../order/best-of.js';
import { vowelsIn } from './tails.js';

// A vowel makes more of a rhyme than a consonant does, and a stressed one most.
const worthOf = (code) => (!isVowel(code) ? 2 : stressOf(code) === UNSTRESSED ? 3 : 5);
const UNMATCHED_COST = 1;

const scoreOf = ({ score }) => score;

/** Where a match can begin: at the start, at a stress, or at the last vowel. */
function startsIn(phones) {
  const vowels = vowelsIn(phones);
  return [0, ...vowels.filter((at) => stressOf(phones[at]) !== UNSTRESSED || at === vowels.at(-1))];
}

/** The best alignment of two endings: its `score`, and the `positions` in `phones` of the sounds that match. */
export function matchingSounds(phones, queryPhones) {
  // best[at][own] aligns what is left from those two positions on.
  const best = Array.from({ length: phones.length + 1 }, () => []);
  const skip = (rest) => rest && { ...rest, score: rest.score - UNMATCHED_COST };
  for (let at = phones.length; at >= 0; at--) {
    for (let own = queryPhones.length; own >= 0; own--) {
      const rest = best[at + 1]?.[own + 1];
      const isSame = rest && withoutStress(phones[at]) === withoutStress(queryPhones[own]);
      const worth = isSame && Math.min(worthOf(phones[at]), worthOf(queryPhones[own]));
      const choices = [
        isSame && { score: rest.score + worth, positions: [at, ...rest.positions] },
        skip(rest),
        skip(best[at + 1]?.[own]),
        skip(best[at][own + 1]),
      ];
      best[at][own] = bestOf(choices.filter(Boolean), scoreOf) ?? { score: 0, positions: [] };
    }
  }
  const alignments = startsIn(phones).flatMap((at) => startsIn(queryPhones).map((own) => best[at][own]));
  return bestOf(alignments, scoreOf);
}
