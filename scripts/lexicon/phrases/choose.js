// Chooses the phrases for the committed table, and says how odd each would look in a list of rhymes.
import sumBy from 'lodash/sumBy.js';

import { ODDNESS_STEP } from '../../../api/words/phrases/phrase-table.js';
import { isUnfit } from './unfit.js';

const BASE_ODDNESS = 300;
const MOST_ODDNESS = 335;

/** Points for each unit of a trait. */
const TRAIT_COSTS = {
  shape: 1,
  doubt: 35,
  use: -40,
  cohesion: -20,
  ending: -50,
  rarity: 35,
  newsiness: 50,
  isIdiom: -70,
};

const USES = { least: 0.02, usual: 0.05, ofWholePhrase: 0.5, plenty: 3 };
const USUAL_END_SHARE = 0.15;
const MOST_COHESION = 6.5;
// The commonest words are about equally familiar, so rarity only starts to tell past this rank.
const FAMILIAR_WORDS = 2000;
// Words that are often said together need less cohesion, since they are often said with everything else too.
const COHESION_PER_USE = 0.45;

const logUsesOf = ({ perMillion }) => Math.log(Math.min(perMillion, USES.plenty) / USES.usual);

const spareCohesionOf = (candidate) =>
  candidate.cohesion - candidate.pattern.leastCohesion + COHESION_PER_USE * (logUsesOf(candidate) - 1);

function traitsOf(candidate, { filmRankOf, speechRankOf, idioms }) {
  const { text, pattern, endShare } = candidate;
  const words = text.split(' ');
  return {
    shape: pattern.cost,
    doubt: -Math.log(pattern.chance),
    use: logUsesOf(candidate),
    cohesion: Math.min(spareCohesionOf(candidate), MOST_COHESION),
    ending: Math.log(Math.min(endShare, 2 * USUAL_END_SHARE) / USUAL_END_SHARE),
    rarity: sumBy(words, (word) => Math.log1p(filmRankOf(word) / FAMILIAR_WORDS)),
    // The model has heard much news and many lectures. Their words rank higher in it than in films: fiscal, software.
    newsiness: sumBy(words, (word) => Math.max(0, Math.log((filmRankOf(word) + 300) / (speechRankOf(word) + 300)))),
    isIdiom: idioms.has(text),
  };
}

const oddnessOf = (candidate, evidence) =>
  BASE_ODDNESS + sumBy(Object.entries(traitsOf(candidate, evidence)), ([name, amount]) => TRAIT_COSTS[name] * amount);

// Lyrics write "told ya" for any common "told you".
const SUNG_YOU = { pattern: /^\w+ you$/, mostOddness: 280, cost: 70 };

const withSungForm = ({ text, oddness }) =>
  SUNG_YOU.pattern.test(text) && oddness <= SUNG_YOU.mostOddness
    ? [
        { text, oddness },
        { text: text.replace(/you$/, 'ya'), oddness: oddness + SUNG_YOU.cost },
      ]
    : [{ text, oddness }];

/** A test for a stammer (hello hello) or an idiom that is cut short (take the bull). */
function createBrokenTest({ idioms }) {
  const openings = new Set(Array.from(idioms, (idiom) => idiom.match(/^\S+ \S+ \S+(?= )/)?.[0]));
  return ({ text, perMillion }) =>
    !idioms.has(text) && perMillion < USES.ofWholePhrase && (/^(\w+) \1$/.test(text) || openings.has(text));
}

/** The rows of the `phrases` table: `[text, oddness in steps]`. */
export function choosePhrases(candidates, evidence) {
  const isBroken = createBrokenTest(evidence);
  const scored = candidates
    .filter((candidate) => candidate.perMillion >= USES.least || evidence.idioms.has(candidate.text))
    .filter(({ endShare, pattern }) => endShare >= pattern.leastEndShare)
    .filter((candidate) => spareCohesionOf(candidate) >= 0 && !isUnfit(candidate.text) && !isBroken(candidate))
    .map((candidate) => ({ text: candidate.text, oddness: oddnessOf(candidate, evidence) }))
    .filter(({ oddness }) => oddness <= MOST_ODDNESS)
    .flatMap(withSungForm)
    .sort((a, b) => b.oddness - a.oddness);
  return [...new Map(scored.map(({ text, oddness }) => [text, Math.max(0, oddness) / ODDNESS_STEP]))];
}
