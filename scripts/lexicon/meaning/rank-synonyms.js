import { isSlur } from '../../../api/words/offensive.js';
import { createExclusions } from './exclusions.js';
import { createMobyOverlap } from './moby-overlap.js';
import { createTally } from './tally.js';
import { linkedSynsets } from './wordnet.js';

/** What each kind of evidence adds to a candidate's score, a log-odds that a writer would swap the one for the other. */
const WEIGHTS = {
  sameSense: 2.2,
  linkedSense: 1.6,
  inDefinition: 1,
  inMoby: 0.9,
  mobyOverlap: 2.2,
  wordClass: 0.65,
  rarity: -0.13,
  agreement: 3.5,
  phrase: -0.6,
};
// Writers reach for everyday words, but not for the very commonest, which are too vague.
const MOST_USEFUL_RANK = 2000;
const CANDIDATES_KEPT = 160;
const WITNESSES = 20;
const WITNESS_DEPTH = 40;

const isPhrase = (lemma) => lemma.id === undefined;
const byScore = (a, b) => b.score - a.score;
const positionWeight = (position) => 1 / (position + 4);

/** The part of a candidate's score that is the same for every query. -Infinity for one that is never shown. */
function appealOf({ lemma, share, weight }) {
  const isShown = isPhrase(lemma) ? /[ -]/.test(lemma.text) && !isSlur(lemma.text) : true;
  if (!isShown) return -Infinity;
  const rank = isPhrase(lemma) ? Math.max(5000, 40000 / (1 + weight)) : lemma.rank;
  return (
    WEIGHTS.rarity * Math.log((rank + 100) / MOST_USEFUL_RANK) ** 2 +
    WEIGHTS.wordClass * Math.log(share) +
    (isPhrase(lemma) ? WEIGHTS.phrase : 0)
  );
}

/** Scores candidates by direct evidence. Evidence through a sense counts by how common it is for both words. */
function createDirectRanker(graph) {
  const { terms, sensesIn, synsetsMentioning } = graph;
  const overlapWith = createMobyOverlap(graph);
  const appeals = terms.map(appealOf);
  const [sameSense, linkedSense, inDefinition, inMoby, candidates] = Array.from({ length: 5 }, () =>
    createTally(terms.length),
  );

  return function rank(term, excluded) {
    const { lemma, part } = term;
    function credit(tally, other, amount) {
      if (other?.part !== part) return;
      tally.add(other.index, amount);
      candidates.add(other.index, 1);
    }
    const termOf = (other) => other.terms.find((candidate) => candidate.part === part);
    function creditSynset(tally, synset, amount) {
      if (synset.isOffensive) return;
      for (const sense of sensesIn.get(synset) ?? []) credit(tally, sense.term, amount * Math.sqrt(sense.share));
    }

    for (const { synset, share } of term.senses.filter((sense) => !sense.synset.isOffensive)) {
      const amount = Math.sqrt(share);
      creditSynset(sameSense, synset, amount);
      for (const linked of linkedSynsets(synset, 'similar', 'seeAlso', 'verbGroup', 'broader', 'narrower')) {
        creditSynset(linkedSense, linked, amount);
      }
      for (const used of synset.glossLemmas)
        credit(inDefinition, termOf(used), amount / Math.sqrt(synset.glossLemmas.length));
    }
    const mentions = (synsetsMentioning.get(lemma) ?? []).filter((synset) => synset.part === part);
    for (const synset of mentions) {
      creditSynset(inDefinition, synset, 1 / Math.sqrt(synset.glossLemmas.length * (1 + mentions.length / 30)));
    }
    for (const other of lemma.listed.length ? lemma.listed : lemma.neighbours) credit(inMoby, termOf(other), 1);

    const overlapOf = overlapWith(term);
    const ranked = [];
    for (const index of candidates.touched) {
      const other = terms[index];
      if (appeals[index] === -Infinity || excluded.has(other.lemma)) continue;
      if (isPhrase(other.lemma) && other.lemma.text.split(/[ -]/).includes(lemma.text)) continue;
      const score =
        WEIGHTS.sameSense * Math.sqrt(sameSense.sums[index]) +
        WEIGHTS.linkedSense * Math.sqrt(linkedSense.sums[index]) +
        WEIGHTS.inDefinition * Math.sqrt(inDefinition.sums[index]) +
        WEIGHTS.inMoby * Math.min(1, inMoby.sums[index]) +
        WEIGHTS.mobyOverlap * overlapOf(other) +
        appeals[index];
      const isLinked = sameSense.sums[index] + linkedSense.sums[index] > 0;
      ranked.push({
        term: other,
        score,
        isSameSense: sameSense.sums[index] > 0,
        isLinked,
        isInMoby: inMoby.sums[index] > 0,
      });
    }
    for (const tally of [sameSense, linkedSense, inDefinition, inMoby, candidates]) tally.clear();
    return ranked.sort(byScore).slice(0, CANDIDATES_KEPT);
  };
}

/** For each term, by its index, the candidates of its word class, best first: `{ term, score, isSameSense }`. */
export function rankSynonyms(graph) {
  const rank = createDirectRanker(graph);
  const excludedFor = createExclusions(graph);
  const direct = [...graph.lemmas.values()].flatMap((lemma) => {
    const excluded = excludedFor(lemma);
    return lemma.terms.map((term) => rank(term, excluded));
  });

  // A candidate that the best candidates also list belongs to the word's main senses.
  const leaders = direct.map((ranked) => Int32Array.from(ranked.slice(0, WITNESS_DEPTH), ({ term }) => term.index));
  const votes = createTally(direct.length);
  return direct.map((ranked, index) => {
    leaders[index].subarray(0, WITNESSES).forEach((witness, position) => {
      leaders[witness].forEach((other, depth) => votes.add(other, positionWeight(position) * positionWeight(depth)));
    });
    for (const candidate of ranked) candidate.score += WEIGHTS.agreement * Math.sqrt(votes.sums[candidate.term.index]);
    votes.clear();
    // A word met only in a definition is a topic, not a synonym.
    return ranked.filter(({ isLinked, isInMoby }) => isLinked || isInMoby).sort(byScore);
  });
}

/** What a candidate's score loses in the list that mixes a word's classes, if it belongs to a minor one. */
export const wordClassPenaltyOf = (term) => WEIGHTS.wordClass * Math.log(term.share);
