import { ADJECTIVE } from '../../../api/lexicon/parts-of-speech.js';
import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { createExclusions, createFunctionWordTest } from './exclusions.js';
import { isDemeaning, isIdentity, isSexual } from './sensitive-terms.js';
import { AT, EVIDENCE, createEvidence, phraseWordsOf } from './synonym-evidence.js';

const COMMON_RANK = 10000;
const KEPT = { common: { limit: 120, leastScore: -5.5 }, rare: { limit: 24, leastScore: -4.5 } };
// What a place in a group adds at this stage, where it only decides who gets a say. The second stage weighs it.
const GROUP_BONUS = 3;
// A broader word this close and this common is the everyday name for the kind of the query's main sense.
const KIND_NAME = { leastTie: 0.5, rarestRank: 16000 };

/** Nouns, verbs, and adjectives with adverbs each have their own weights. */
export const weightColumnOf = (part) => Math.min(part, ADJECTIVE);

/**
 * `{ forEachCandidate, fitnessFor }`. `fitnessFor(term)` gives `(candidate) => boolean`: whether it
 * may be offered for the term at all.
 */
export function createCandidateFinder(graph, tiesOf) {
  const { terms } = graph;
  const excludedFor = createExclusions(graph);
  const isFunctionWord = createFunctionWordTest(graph.ownEntries);
  const sexual = terms.map(isSexual);
  const explicit = terms.map(({ lemma }) => isExplicit(lemma.text));
  const identities = terms.map(isIdentity);
  const canBeShown = Uint8Array.from(terms, (term) => {
    const wordCount = phraseWordsOf(term.lemma);
    return !isFunctionWord(term) && wordCount !== 1 && !(wordCount > 1 && isSlur(term.lemma.text));
  });
  const forEachCandidate = createEvidence(graph, tiesOf, canBeShown);

  function fitnessFor(term) {
    const excluded = excludedFor(term.lemma);
    return function isFit({ term: other, index, mate, isSameSense }) {
      if (identities[term.index] || identities[index]) {
        const isAlike =
          identities[term.index] === identities[index] || other.senses[0]?.synset === term.senses[0]?.synset;
        if (!(mate || (isAlike && isSameSense)) || isDemeaning(other)) return false;
      }
      if (sexual[index] && !sexual[term.index] && !isSameSense && !mate) return false;
      if (explicit[index] && !explicit[term.index] && !sexual[term.index] && !mate) return false;
      const repeatsQuery = other.lemma.id === undefined && other.lemma.text.split(/[ -]/).includes(term.lemma.text);
      return !repeatsQuery && !excluded.has(other.lemma);
    };
  }

  return { forEachCandidate: (term, visit) => isFunctionWord(term) || forEachCandidate(term, visit), fitnessFor };
}

/** Maps the indexes of the terms that share a group with a term to `{ membership, isCore, place }`, by the closest such group. */
export function matesOf(term) {
  const mates = new Map();
  const closenessOf = ({ membership, isCore }) =>
    2 * membership.isCore + isCore + membership.isHead + (membership.sense?.share ?? 0);
  for (const membership of term.groups) {
    const { core, loose } = membership.group;
    (membership.isCore ? [...core, ...loose] : core).forEach(({ index }, place) => {
      const mate = { membership, isCore: place < core.length, place };
      if (!mates.has(index) || closenessOf(mate) > closenessOf(mates.get(index))) mates.set(index, mate);
    });
  }
  return mates;
}

/**
 * For each term, by its index, its best candidates on direct evidence: `{ term, index, score, sourceScore, mate, … }`.
 * `sourceScore` is the log-odds, from WordNet and Moby alone, that the two words would share a group.
 */
export function scoreCandidates({ terms }, { forEachCandidate, fitnessFor }, weightsByName) {
  const weightsByColumn = [0, 1, 2].map((column) => Float32Array.from(EVIDENCE, (name) => weightsByName[name][column]));
  return terms.map((term) => {
    const weights = weightsByColumn[weightColumnOf(term.part)];
    const mates = matesOf(term);
    const { leastScore, limit } = term.lemma.familyRank <= COMMON_RANK ? KEPT.common : KEPT.rare;
    const found = [];
    forEachCandidate(term, (index, row) => {
      let sourceScore = 0;
      for (let at = 0; at < row.length; at++) sourceScore += weights[at] * row[at];
      const mate = mates.size > 0 ? mates.get(index) : undefined;
      const isSameSense = row[AT.sharesSense] > 0;
      const broader = row[AT.broader] + row[AT.broaderThing];
      // A word for the whole kind can stand for one of its members, but no member for another.
      const namesKind = broader >= KIND_NAME.leastTie && terms[index].lemma.rank <= KIND_NAME.rarestRank;
      const isVouchedFor = Boolean(mate) || isSameSense || namesKind;
      if (!isVouchedFor && (sourceScore < leastScore || (row[AT.rivalOfKind] > 0 && broader === 0))) return;
      found.push({
        term: terms[index],
        index,
        sourceScore,
        score: sourceScore + (mate ? GROUP_BONUS * (mate.isCore && mate.membership.isCore ? 1 : 0.5) : 0),
        mate,
        isSameSense,
        namesKind,
        isVouchedFor,
        isTied: row[AT.untied] === 0,
        broader,
        sense: undefined,
        clarity: 0,
      });
    });
    const best = found
      .sort((a, b) => b.score - a.score)
      .filter(({ mate, namesKind }, position) => position < limit || mate || namesKind);
    return best.length > 0 ? best.filter(fitnessFor(term)) : best;
  });
}
