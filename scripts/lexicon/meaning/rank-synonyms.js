import { antonymsOf, createExclusions } from './exclusions.js';
import { createCandidateScorer } from './score-candidates.js';
import { WEIGHTS } from './synonym-weights.js';
import { createTally } from './tally.js';

const COMMON_RANK = 10000;
const CANDIDATES_KEPT = { common: 130, rare: 30 };
const WITNESSES = 20;
const WITNESS_DEPTH = 30;
const UNANCHORED_VOTE = 0.1;
const OPPOSITE_MARGIN = 0.5;

const depthWeight = (position) => 1 / (position + 4);

/** What is nearer to the opposite is no synonym: scream is closer to shout than to whisper. */
function withoutNearOpposites(term, lists, lemmas) {
  const opposites = antonymsOf(term).map((text) => lemmas.get(text)?.terms.find(({ part }) => part === term.part));
  const scoresAsOpposite = new Map();
  for (const { index, score } of opposites.flatMap((opposite) => lists[opposite?.index] ?? [])) {
    if (score > (scoresAsOpposite.get(index) ?? 0)) scoresAsOpposite.set(index, score);
  }
  return lists[term.index].filter(
    ({ index, score, isSameSense }) => isSameSense || !(scoresAsOpposite.get(index) > score + OPPOSITE_MARGIN),
  );
}

/** For each term, by its index, the candidates of its word class, best first: `{ term, score, isSameSense }`. */
export function rankSynonyms(graph) {
  const { lemmas, terms } = graph;
  const candidatesFor = createCandidateScorer(graph);
  const excludedFor = createExclusions(graph);
  const direct = [...lemmas.values()].flatMap((lemma) => {
    const excluded = excludedFor(lemma);
    const limit = CANDIDATES_KEPT[lemma.familyRank <= COMMON_RANK ? 'common' : 'rare'];
    return lemma.terms.map((term) => candidatesFor(term, excluded, limit));
  });
  const lists = terms.map((term) => withoutNearOpposites(term, direct, lemmas));

  // A candidate that the best candidates also list belongs to the word's main senses, if WordNet vouches for those.
  const leaders = lists.map((list) => list.slice(0, WITNESS_DEPTH).map(({ index }) => index));
  const votes = createTally(terms.length);
  for (const list of lists) {
    list.slice(0, WITNESSES).forEach(({ index, anchor }, position) => {
      const weight = depthWeight(position) * (UNANCHORED_VOTE + Math.sqrt(anchor));
      const listed = leaders[index];
      for (let depth = 0; depth < listed.length; depth++) votes.add(listed[depth], weight * depthWeight(depth));
    });
    for (const candidate of list) candidate.score += WEIGHTS.agreement * Math.sqrt(votes.sums[candidate.index]);
    list.sort((a, b) => b.score - a.score);
    votes.clear();
  }
  return lists;
}
