// Chooses the phrases for the committed table, and says how odd each would look in a list of rhymes.
import sumBy from 'lodash/sumBy.js';

import { ODDNESS_STEP } from '../../../api/words/phrases/phrase-table.js';
import { isUnfit } from './unfit.js';

const BASE_ODDNESS = 300;
const MOST_ODDNESS = 345;

/** Points for each unit of a trait. */
const TRAIT_COSTS = {
  shape: 1,
  doubt: 45,
  use: -40,
  cohesion: -20,
  ending: -60,
  rarity: 35,
  newsiness: 50,
  isIdiom: -70,
  opensIdiom: 110,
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

function traitsOf(candidate, { filmRankOf, speechRankOf, idioms }, opensIdiom) {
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
    opensIdiom: opensIdiom(text),
  };
}

const oddnessOf = (traits) =>
  BASE_ODDNESS + sumBy(Object.entries(traits), ([name, amount]) => TRAIT_COSTS[name] * amount);

// Lyrics write "told ya" for any common "told you".
const SUNG_YOU = { pattern: /^\w+ you$/, mostOddness: 280, cost: 70 };

const withSungForm = ({ text, oddness }) =>
  SUNG_YOU.pattern.test(text) && oddness <= SUNG_YOU.mostOddness
    ? [
        { text, oddness },
        { text: text.replace(/you$/, 'ya'), oddness: oddness + SUNG_YOU.cost },
      ]
    : [{ text, oddness }];

// Speech is full of these, and no line ends in them.
const CHATTER = [
  /^(?:said|says|thanks) (?!it$|\w+ )/, // The start of a quotation
  /^(?:kind|sort|type|lot|bit|worth|number|amount|ounce|pound)s? of /, // A measure that has lost its start
  /\b(?:and|or) (?:stuff|things|something|anything|everything)$/,
  / (?:like|another|whole|folks)$/,
];
const STAMMER = /^(\w+) (?:and )?\1$/;

/** A test for the start of a longer idiom: take the bull, keep your eyes. */
function createOpeningTest(idioms) {
  const openings = new Set(Array.from(idioms, (idiom) => idiom.match(/^\S+ \S+ \S+(?= )/)?.[0]));
  return (text) =>
    !idioms.has(text) &&
    [text, text.replace(/ (?:my|your|his|her|our) /, " one's ")].some(
      (form) => openings.has(form) && !idioms.has(form),
    );
}

/** The rows of the `phrases` table: `[text, oddness in steps]`. */
export function choosePhrases(candidates, evidence) {
  const opensIdiom = createOpeningTest(evidence.idioms);
  const isBroken = ({ text, perMillion }) =>
    CHATTER.some((pattern) => pattern.test(text)) ||
    (perMillion < USES.ofWholePhrase && (STAMMER.test(text) || opensIdiom(text)));
  // A dictionary's word that a phrase is whole counts for more than the model's.
  const canEnd = ({ text, endShare, pattern }) =>
    endShare >= pattern.leastEndShare / (evidence.idioms.has(text) ? 2 : 1);
  const scored = candidates
    .filter((candidate) => candidate.perMillion >= USES.least || evidence.idioms.has(candidate.text))
    .filter(canEnd)
    .filter((candidate) => spareCohesionOf(candidate) >= 0 && !isUnfit(candidate.text) && !isBroken(candidate))
    .map((candidate) => ({ text: candidate.text, oddness: oddnessOf(traitsOf(candidate, evidence, opensIdiom)) }))
    .filter(({ oddness }) => oddness <= MOST_ODDNESS)
    .flatMap(withSungForm)
    .sort((a, b) => b.oddness - a.oddness);
  return [...new Map(scored.map(({ text, oddness }) => [text, Math.max(0, oddness) / ODDNESS_STEP]))];
}
