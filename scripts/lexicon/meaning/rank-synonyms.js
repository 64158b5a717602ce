import { AGREEMENT, createAgreement, leadersOf } from './agreement.js';
import { createSenseAssigner } from './assign-senses.js';
import { createCandidateFinder, scoreCandidates } from './score-candidates.js';
import { createTies } from './sense-ties.js';
import { readSynonymWeights } from './synonym-weights.js';

// No candidate below this is shown on its score alone.
export const LEAST_SHOWN_SCORE = -5;

/**
 * `rankedFor(term)` gives a term's candidates of its own word class, best first: `{ term, score, sense, … }`, where
 * `score` is the log-odds that a writer would make the swap. `withWeights` gives the same for other second-stage weights.
 */
export function createSynonymRanker(graph, { sourceWeights, agreementWeights } = readSynonymWeights()) {
  const tiesOf = createTies(graph);
  const lists = scoreCandidates(graph, createCandidateFinder(graph, tiesOf), sourceWeights);
  const leaders = lists.map(leadersOf);
  const forEachAgreement = createAgreement(graph, lists, leaders);
  const assignSenses = createSenseAssigner(graph, tiesOf, leaders);

  function withWeights(weightsByName) {
    const weights = Float32Array.from(AGREEMENT, (name) => weightsByName[name]);
    return function rankedFor(term) {
      const ranked = [];
      forEachAgreement(term, (candidate, row) => {
        let score = 0;
        for (let at = 0; at < row.length; at++) score += weights[at] * row[at];
        candidate.score = score;
        if (score > LEAST_SHOWN_SCORE || candidate.isVouchedFor) ranked.push(candidate);
      });
      ranked.sort((a, b) => b.score - a.score);
      assignSenses(term, ranked);
      return ranked;
    };
  }

  return { rankedFor: withWeights(agreementWeights), withWeights, forEachAgreement };
}
