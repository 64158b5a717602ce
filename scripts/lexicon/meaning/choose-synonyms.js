import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import { NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { GRADE } from '../../../api/lexicon/term-senses.js';
import { FIRST_SCREEN } from '../../../api/words/result-types.js';
import { isExplicit } from '../../../api/text/offensive.js';
import { gradeSynonyms } from './grade-synonyms.js';
import { isSexual } from './sensitive-terms.js';
import { phraseWordsOf } from './synonym-evidence.js';

// A minor class keeps this many, for its inflections: "lit" needs the verbs of "light".
const KEPT_PER_CLASS = 18;
const COSTS = {
  // Per unit of the logarithm of a class's share.
  minorClass: 0.7,
  // Likewise for a sense's share beside that of the commonest.
  minorSense: 0.35,
  // Per unit of the logarithm of a row's place in its sense, so that each main sense is heard near the top.
  repeatedSense: 0.35,
  // Writers accept "spoke" for "whispered", but they came for "murmured".
  vaguer: 1.8,
  // For a word outside the core of a group that the query is in, and per unit of the logarithm of its place in one.
  outsideCore: 0.7,
  groupPlace: 0.45,
  // For a sense whose group the query does not head: "run" is the word for sprinting, but only one word for fleeing.
  otherSense: 0.7,
  slangSense: 1.5,
  sexualSense: 3,
};
// The sources underrate some senses, such as colours, so a group's words are drawn halfway to this score.
const GROUP_SCORE = -1.5;
const BASIC_WORD = { rarestRank: 1000, timesCommoner: 3 };
const USUAL_GROUP_SIZE = 8;
const LEAST_CHIP_ROWS = 3;
const LEAST_CHIP_SHARE = 0.02;
const LABELS_TRIED = 5;

/** A word that is itself slang or sexual keeps those senses on top. */
function costOfSense({ synset, groups }, term) {
  if (!synset || synset === term.senses[0]?.synset) return 0;
  const isSexualSense = synset.isSexual || groups.some(({ group }) => group.synset?.isSexual);
  if (isSexualSense) return isSexual(term) ? 0 : COSTS.sexualSense;
  const isCounted = term.senses.some((sense) => sense.synset === synset && sense.count > 1);
  const isEveryday = groups.some(({ isHead }) => isHead || isCounted);
  return synset.isSlang && !isEveryday ? COSTS.slangSense : 0;
}

/** How far a candidate is a vaguer word than the query, from 0 to about 1. */
function vaguenessOf({ term: other, mate, isSameSense, broader }, { lemma, part }) {
  if (part === NOUN) return isSameSense || (mate?.isCore && mate.membership.isCore) ? 0 : broader;
  const rank = other.lemma.familyRank;
  const isBasic = rank < BASIC_WORD.rarestRank && rank * BASIC_WORD.timesCommoner < lemma.familyRank;
  return isBasic ? 1 : isSameSense ? 0 : broader;
}

function rowsOf(term, ranked, limit) {
  const inflects = term.forms.some((spellings) => spellings.length);
  const topShare = Math.max(...ranked.map(({ sense }) => sense.share));
  const counts = new Map();
  const costed = ranked.map((candidate) => {
    const cost = costOfSense(candidate.sense, term);
    return cost > 0 ? { ...candidate, score: candidate.score - cost } : candidate;
  });
  const grades = gradeSynonyms(term, costed);
  return ranked.map((candidate, position) => {
    const { score, sense, mate, clarity } = candidate;
    const place = counts.set(sense, (counts.get(sense) ?? 0) + 1).get(sense);
    const grade = grades[position];
    const groupPlace = mate?.membership.isCore ? mate.place : undefined;
    const isCoreMate = mate?.isCore && mate.membership.isCore;
    return {
      term: candidate.term,
      sense,
      grade,
      clarity,
      groupPlace,
      weight: term.share * sense.share,
      score:
        (groupPlace === undefined ? score : (score + GROUP_SCORE) / 2) -
        costOfSense(sense, term) +
        COSTS.minorClass * Math.log(term.share) -
        COSTS.minorSense * Math.log(topShare / sense.share) -
        COSTS.repeatedSense * Math.log(place) -
        COSTS.groupPlace * Math.log1p(groupPlace ?? USUAL_GROUP_SIZE) -
        COSTS.vaguer * vaguenessOf(candidate, term) -
        (isCoreMate ? 0 : COSTS.outsideCore) -
        (sense.groups.some(({ isHead }) => isHead) ? 0 : COSTS.otherSense),
      isForInflections: grade !== GRADE.fair && inflects && position < Math.min(KEPT_PER_CLASS, limit / 2),
    };
  });
}

/** The row that names a sense best: its group's usual word, or else a near synonym that brings it to mind. */
function labelOf(rows, otherGroups) {
  const polite = rows.filter(({ term }) => !isExplicit(term.lemma.text));
  const clear = polite.filter(({ term }) => !otherGroups.some(({ group }) => group.core.includes(term)));
  const fitnessOf = ({ term, score, clarity }) =>
    score / 2 + Math.log(clarity * term.share * (term.senses[0]?.share ?? 1) ** 0.5) - phraseWordsOf(term.lemma) / 4;
  return minBy(clear, 'groupPlace') ?? maxBy(polite.slice(0, LABELS_TRIED), fitnessOf);
}

function sensesIn(rows, { terms }) {
  const groups = terms.flatMap((term) => term.groups).filter(({ isCore }) => isCore);
  const bySense = Object.values(groupBy(rows, ({ sense }) => sense.key));
  const senses = bySense.map((own) => {
    const [{ sense, weight }] = own;
    const good = own.filter(({ grade }) => grade !== GRADE.fair);
    const isEveryday = sense.groups.some(({ isCore }) => isCore);
    const hasChip = sense.synset && (isEveryday || (good.length >= LEAST_CHIP_ROWS && sense.share >= LEAST_CHIP_SHARE));
    return { key: sense.key, weight, label: hasChip ? labelOf(good, difference(groups, sense.groups)) : undefined };
  });
  return senses.sort((a, b) => b.weight - a.weight);
}

/**
 * One list for all of a word's classes, with its senses: `{ rows: [{ term, sense, grade }], senses: [{ key, label }] }`.
 * A synonym in two classes (a walk, to walk) is in it once for each. A sense without a `label` row gets no chip.
 */
export function chooseSynonyms(lemma, rankedFor, limit) {
  const mixed = lemma.terms.flatMap((term) => rowsOf(term, rankedFor(term), limit)).sort((a, b) => b.score - a.score);
  const graded = mixed.filter(({ grade }) => grade !== undefined);
  const [fair, good] = partition(graded, ({ grade }) => grade === GRADE.fair);
  const shown = new Set();
  const rows = (good.length < FIRST_SCREEN ? good : [...good, ...fair]).filter(({ term, isForInflections }) =>
    shown.size < limit ? shown.add(term.lemma) : isForInflections,
  );
  return { rows, senses: sensesIn(rows, lemma) };
}
