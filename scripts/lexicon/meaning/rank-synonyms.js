import { isSlur } from '../../../api/words/offensive.js';
import { PARTS_OF_SPEECH } from '../../../api/words/parts-of-speech.js';
import { antonymsOf, createExclusions, createFunctionWordTest, isSexual } from './exclusions.js';
import { createFieldOverlap } from './field-overlap.js';
import { createMobyOverlap } from './moby-overlap.js';
import { createTally } from './tally.js';
import { linkedSynsets } from './wordnet.js';

/** What each kind of evidence adds to a candidate's score, a log-odds that a writer would swap the one for the other. */
export const WEIGHTS = {
  sameSense: 2.2,
  linkedSense: 1.6,
  inDefinition: 1,
  inMoby: 0.9,
  mobyOverlap: 1.8,
  fieldOverlap: 0.4,
  wordClass: 0.65,
  rarity: -0.13,
  agreement: 3.5,
  speaksForSense: 0.7,
  phraseWord: -0.55,
};
// Writers reach for everyday words, but not for the very commonest, which are too vague.
const MOST_USEFUL_RANK = 2000;
// How strongly a word's commonest sense outweighs its others: 0 not at all, 1 in proportion to their use.
const SENSE_FOCUS = 0.85;
const LEAST_DIRECT_SCORE = -1;
const FEW_WORDS = 5;
const MAIN_SENSE_SHARE = 0.15;
const FEW_KINDS = 12;
const COMMON_RANK = 20000;
const CANDIDATES_KEPT = 140;
const UNANCHORED_VOTE = 0.1;
const OPPOSITE_MARGIN = 0.5;
const WITNESSES = 20;
const WITNESS_DEPTH = 30;

const isPhrase = (lemma) => lemma.id === undefined;
const byScore = (a, b) => b.score - a.score;
const depthWeight = (position) => 1 / (position + 4);

/** The part of a candidate's score that is the same for every query. -Infinity for one that is never shown. */
function appealOf({ lemma, share, ownShare, weight }) {
  const isShown = isPhrase(lemma) ? /[ -]/.test(lemma.text) && !isSlur(lemma.text) : true;
  if (!isShown) return -Infinity;
  const rank = isPhrase(lemma) ? Math.max(5000, 40000 / (1 + weight)) : lemma.rank;
  return (
    WEIGHTS.rarity * Math.log((rank + 100) / MOST_USEFUL_RANK) ** 2 +
    WEIGHTS.wordClass * Math.log(share * Math.sqrt(ownShare)) +
    (isPhrase(lemma) ? WEIGHTS.phraseWord * lemma.text.split(/[ -]/).length : 0)
  );
}

/** Scores candidates by direct evidence. Evidence through a sense counts by how common it is for both words. */
function createDirectRanker(graph) {
  const { lemmas, terms, sensesIn, synsetsMentioning } = graph;
  const overlapWith = createMobyOverlap(graph);
  const fieldOverlapWith = createFieldOverlap(graph);
  const sexual = terms.map(isSexual);
  const isFunctionWord = createFunctionWordTest(graph.ownEntries);
  const appeals = Float64Array.from(terms, (term) => (isFunctionWord(term) ? -Infinity : appealOf(term)));
  const termIndexesByPart = PARTS_OF_SPEECH.map(() => new Int32Array(lemmas.size).fill(-1));
  for (const { lemma, part, index } of terms) termIndexesByPart[part][lemma.index] = index;
  const tallies = Array.from({ length: 5 }, () => createTally(terms.length));
  const [sameSense, linkedSense, inDefinition, inMoby, candidates] = tallies;
  const scores = new Float64Array(terms.length);

  function credit(tally, index, amount) {
    if (index < 0) return;
    tally.add(index, amount);
    candidates.add(index, 1);
  }

  function creditSynset(tally, synset, amount) {
    if (synset.isOffensive) return;
    // A sense with very many words is mostly nicknames.
    const each = amount * Math.min(1, FEW_WORDS / synset.words.length);
    for (const sense of sensesIn.get(synset) ?? []) credit(tally, sense.term.index, each * Math.sqrt(sense.share));
  }

  function gatherEvidence({ lemma, part, senses }) {
    const termIndexes = termIndexesByPart[part];
    for (const { synset, share } of senses) {
      if (synset.isOffensive) continue;
      const amount = (share / senses[0].share) ** SENSE_FOCUS * Math.sqrt(senses[0].share);
      creditSynset(sameSense, synset, amount);
      for (const linked of linkedSynsets(synset, 'similar', 'seeAlso', 'verbGroup', 'broader')) {
        if (linked.part === part) creditSynset(linkedSense, linked, amount);
      }
      // Of a thing with many kinds (woman, animal), no one kind stands for it.
      const kinds = linkedSynsets(synset, 'narrower');
      for (const kind of kinds) creditSynset(linkedSense, kind, amount * Math.min(1, FEW_KINDS / kinds.length));
      const { glossLemmas } = synset;
      for (const used of glossLemmas)
        credit(inDefinition, termIndexes[used.index], amount / Math.sqrt(glossLemmas.length));
    }
    const mentions = (synsetsMentioning.get(lemma) ?? []).filter((synset) => synset.part === part);
    for (const synset of mentions) {
      creditSynset(inDefinition, synset, 1 / Math.sqrt(synset.glossLemmas.length * (1 + mentions.length / 30)));
    }
    for (const other of lemma.listed.length ? lemma.listed : lemma.neighbours) credit(inMoby, termIndexes[other], 1);
  }

  return function rank(term, excluded) {
    if (isFunctionWord(term)) return [];
    gatherEvidence(term);
    const overlapOf = overlapWith(term);
    const fieldOverlapOf = fieldOverlapWith(term);
    // A word met only in a definition is a topic, not a synonym.
    const supported = candidates.touched.filter(
      (index) => inMoby.sums[index] + sameSense.sums[index] + linkedSense.sums[index] > 0,
    );
    for (const index of supported) {
      scores[index] =
        WEIGHTS.sameSense * Math.sqrt(sameSense.sums[index]) +
        WEIGHTS.linkedSense * Math.sqrt(linkedSense.sums[index]) +
        WEIGHTS.inDefinition * Math.sqrt(inDefinition.sums[index]) +
        WEIGHTS.inMoby * inMoby.sums[index] +
        WEIGHTS.mobyOverlap * overlapOf(index) +
        WEIGHTS.fieldOverlap * Math.log(fieldOverlapOf(index)) +
        appeals[index];
    }
    // Each main sense is heard near the top, even where the rest agree on another: cry is weep as well as shout.
    for (const { synset } of term.senses.filter(({ share }) => share >= MAIN_SENSE_SHARE)) {
      const others = sensesIn
        .get(synset)
        .map((sense) => sense.term.index)
        .filter((index) => index !== term.index && sameSense.sums[index] && terms[index].lemma.rank < COMMON_RANK);
      if (others.length)
        scores[others.reduce((best, index) => (scores[index] > scores[best] ? index : best))] += WEIGHTS.speaksForSense;
    }
    const { text, rank: queryRank } = term.lemma;
    const isAllowed = ({ lemma, index }) =>
      (!sexual[index] || sexual[term.index] || sameSense.sums[index] > 0) &&
      !excluded.has(lemma) &&
      !(isPhrase(lemma) && lemma.text.split(/[ -]/).includes(text));
    const ranked = supported
      .filter((index) => scores[index] > (sameSense.sums[index] ? -Infinity : LEAST_DIRECT_SCORE))
      .sort((a, b) => scores[b] - scores[a])
      .slice(0, queryRank < COMMON_RANK ? CANDIDATES_KEPT : WITNESS_DEPTH)
      .filter((index) => isAllowed(terms[index]))
      .map((index) => ({
        term: terms[index],
        index,
        score: scores[index],
        anchor: Math.min(1, sameSense.sums[index] + linkedSense.sums[index] + inDefinition.sums[index]),
        agreement: 0,
        isSameSense: sameSense.sums[index] > 0,
        isInBoth: linkedSense.sums[index] > 0 && inMoby.sums[index] > 0,
      }));
    for (const tally of tallies) tally.clear();
    return ranked;
  };
}

/** For each term, by its index, the candidates of its word class, best first: `{ term, score, isSameSense, isInBoth }`. */
export function rankSynonyms(graph) {
  const rank = createDirectRanker(graph);
  const excludedFor = createExclusions(graph);
  const direct = [...graph.lemmas.values()].flatMap((lemma) => {
    const excluded = excludedFor(lemma);
    return lemma.terms.map((term) => rank(term, excluded));
  });

  const leaders = direct.map((ranked) => ranked.slice(0, WITNESS_DEPTH).map(({ index }) => index));
  const [votes, oppositeScores] = [createTally(direct.length), createTally(direct.length)];

  /** A candidate that the best candidates also list belongs to the word's main senses, if WordNet vouches for those. */
  function countVotes(ranked) {
    ranked.slice(0, WITNESSES).forEach(({ index, anchor }, position) => {
      const weight = depthWeight(position) * (UNANCHORED_VOTE + Math.sqrt(anchor));
      const listed = leaders[index];
      for (let depth = 0; depth < listed.length; depth++) votes.add(listed[depth], weight * depthWeight(depth));
    });
  }

  return graph.terms
    .map((term) => {
      countVotes(direct[term.index]);
      // What is closer to the opposite is no synonym: scream is nearer to shout than to whisper.
      for (const antonym of new Set(antonymsOf(term))) {
        const opposite = graph.lemmas.get(antonym)?.terms.find(({ part }) => part === term.part);
        for (const { index, score } of direct[opposite?.index] ?? [])
          if (score > 0 && !oppositeScores.sums[index]) oppositeScores.add(index, score);
      }
      const ranked = direct[term.index].filter(
        ({ index, score, isSameSense }) =>
          isSameSense || !oppositeScores.sums[index] || oppositeScores.sums[index] < score + OPPOSITE_MARGIN,
      );
      for (const candidate of ranked) candidate.agreement = WEIGHTS.agreement * Math.sqrt(votes.sums[candidate.index]);
      votes.clear();
      oppositeScores.clear();
      return ranked;
    })
    .map((ranked) => {
      for (const candidate of ranked) candidate.score += candidate.agreement;
      return ranked.sort(byScore);
    });
}

/** What a candidate's score loses in the list that mixes a word's classes, if it belongs to a minor one. */
export const wordClassPenaltyOf = (term) => WEIGHTS.wordClass * Math.log(term.share);
