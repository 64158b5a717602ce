import { ADJECTIVE } from '../../../api/lexicon/parts-of-speech.js';
import { isSlur } from '../../../api/text/offensive.js';
import { createExclusions, createFunctionWordTest } from './exclusions.js';
import { TIE } from './sense-ties.js';
import { isDemeaning, isIdentity, isSexual } from './sensitive-terms.js';
import { AT, EVIDENCE, createEvidence, phraseWordsOf } from './synonym-evidence.js';

const COMMON_RANK = 10000;
const CANDIDATES_KEPT = { common: 130, rare: 36 };
const LEAST_SCORE = -6.5;
// What a place in a group adds at this stage, where it only decides who gets a say. The second stage weighs it.
const GROUP_BONUS = 3;

/** Nouns, verbs, and adjectives with adverbs each have their own weights. */
export const weightColumnOf = (part) => Math.min(part, ADJECTIVE);

/** `forEachFitCandidate(term, visit)` is forEachCandidate without the words that must never be offered for the term. */
export function createCandidateFinder(graph, tiesOf) {
  const { terms } = graph;
  const forEachCandidate = createEvidence(graph, tiesOf);
  const excludedFor = createExclusions(graph);
  const isFunctionWord = createFunctionWordTest(graph.ownEntries);
  const sexual = terms.map(isSexual);
  const identities = terms.map(isIdentity);
  const canBeShown = terms.map((term) => {
    const wordCount = phraseWordsOf(term.lemma);
    return !isFunctionWord(term) && wordCount !== 1 && !(wordCount > 1 && isSlur(term.lemma.text));
  });

  return function forEachFitCandidate(term, visit) {
    if (isFunctionWord(term)) return;
    const excluded = excludedFor(term.lemma);
    const mates = matesOf(term);
    function isFit(index, isSameSense) {
      const other = terms[index];
      if (identities[term.index] || identities[index]) {
        const isAlike =
          identities[term.index] === identities[index] || other.senses[0]?.synset === term.senses[0]?.synset;
        if (!(mates.has(other) || (isAlike && isSameSense)) || isDemeaning(other)) return false;
      }
      if (sexual[index] && !sexual[term.index] && !isSameSense && !mates.has(other)) return false;
      const repeatsQuery = other.lemma.id === undefined && other.lemma.text.split(/[ -]/).includes(term.lemma.text);
      return !repeatsQuery && !excluded.has(other.lemma);
    }
    forEachCandidate(term, (index, row) => {
      if (canBeShown[index] && isFit(index, row[TIE.sameSense] > 0)) visit(terms[index], row, mates.get(terms[index]));
    });
  };
}

/** Maps the words that share a group with a term to `{ membership, isCore, place }`, by the closest such group. */
function matesOf(term) {
  const mates = new Map();
  const closenessOf = ({ membership, isCore }) => 2 * membership.isCore + isCore + (membership.sense?.share ?? 0);
  for (const membership of term.groups) {
    const { core, loose } = membership.group;
    (membership.isCore ? [...core, ...loose] : core).forEach((other, place) => {
      const mate = { membership, isCore: place < core.length, place };
      if (!mates.has(other) || closenessOf(mate) > closenessOf(mates.get(other))) mates.set(other, mate);
    });
  }
  return mates;
}

/**
 * For each term, by its index, its best candidates on direct evidence: `{ term, index, score, sourceScore, mate, … }`.
 * `sourceScore` is the log-odds, from WordNet and Moby alone, that the two words would share a group.
 */
export function scoreCandidates({ terms }, forEachFitCandidate, weightsByName) {
  return terms.map((term) => {
    const weights = Float32Array.from(EVIDENCE, (name) => weightsByName[name][weightColumnOf(term.part)]);
    const found = [];
    forEachFitCandidate(term, (other, row, mate) => {
      let sourceScore = 0;
      for (let at = 0; at < row.length; at++) sourceScore += weights[at] * row[at];
      if (sourceScore < LEAST_SCORE && !mate) return;
      found.push({
        term: other,
        index: other.index,
        sourceScore,
        score: sourceScore + (mate ? GROUP_BONUS * (mate.isCore && mate.membership.isCore ? 1 : 0.5) : 0),
        mate,
        isSameSense: row[AT.sharesSense] > 0,
        isTied: row[AT.untied] === 0,
        isRival: row[AT.rivalOfKind] > 0,
        broader: row[AT.broader] + row[AT.broaderThing],
        sense: undefined,
      });
    });
    const limit = CANDIDATES_KEPT[term.lemma.familyRank <= COMMON_RANK ? 'common' : 'rare'];
    return found.sort((a, b) => b.score - a.score).filter(({ mate }, position) => position < limit || mate);
  });
}
