import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { isExplicit } from '../../../api/text/offensive.js';
import { phraseWordsOf } from './synonym-evidence.js';

// Scores are log-odds. Fair rows may follow a screenful of good ones, but never pad a short list.
const GOOD_SCORE = -3.7;
const FAIR_SCORE = -4.8;
const SCREENFUL = 18;
// However rare the word, the best few words of its very sense are worth showing.
const ALWAYS_KEPT = 4;
// A minor class keeps this many, for its inflections: "lit" needs the verbs of "light".
const KEPT_PER_CLASS = 18;
const LEAST_CLASS_SHARE = 0.05;
const COSTS = {
  // Per unit of the logarithm of a class's share.
  minorClass: 0.7,
  // Likewise for a sense's share beside that of the commonest.
  minorSense: 0.35,
  // Per unit of the logarithm of a row's place in its sense, so that each main sense is heard near the top.
  repeatedSense: 0.35,
  // Writers accept "spoke" for "whispered", but they came for "murmured".
  broader: 1.5,
  // For a word outside the core of a group that the query is in, and per unit of the logarithm of its place in one.
  outsideCore: 0.7,
  groupPlace: 0.35,
  slangSense: 1.5,
  sexualSense: 3,
};
const LEAST_CHIP_ROWS = 3;
const LEAST_CHIP_SHARE = 0.02;
const LABELS_TRIED = 5;

/** A word that is itself slang or sexual keeps those senses on top. */
function costOfSense({ synset, groups }, { senses }) {
  if (!synset || synset === senses[0]?.synset) return 0;
  return synset.isSexual ? COSTS.sexualSense : synset.isSlang && groups.length === 0 ? COSTS.slangSense : 0;
}

function rowsOf(term, ranked, limit) {
  const inflects = term.forms.some((spellings) => spellings.length);
  const isUsed = term.share >= LEAST_CLASS_SHARE || term.groups.some(({ isCore }) => isCore);
  const topShare = Math.max(...ranked.map(({ sense }) => sense.share));
  const counts = new Map();
  return ranked.map((candidate, position) => {
    const { score, sense, mate, isSameSense, broader, clarity } = candidate;
    const place = counts.set(sense, (counts.get(sense) ?? 0) + 1).get(sense);
    const senseCost = costOfSense(sense, term);
    const isGood = score - senseCost > GOOD_SCORE || mate?.membership.isCore || (isSameSense && position < ALWAYS_KEPT);
    const isCoreMate = mate?.isCore && mate.membership.isCore;
    const isBroad = !isSameSense && !isCoreMate;
    return {
      term: candidate.term,
      sense,
      clarity,
      weight: term.share * sense.share,
      score:
        score +
        COSTS.minorClass * Math.log(term.share) -
        COSTS.minorSense * Math.log(topShare / sense.share) -
        COSTS.repeatedSense * Math.log(place) -
        (isBroad ? COSTS.broader * broader : 0) -
        (isCoreMate ? COSTS.groupPlace * Math.log1p(mate.place) : COSTS.outsideCore) -
        senseCost,
      isGood: isGood && isUsed,
      isFair: isUsed && score - senseCost > FAIR_SCORE,
      isForInflections: isGood && inflects && position < Math.min(KEPT_PER_CLASS, limit / 2),
    };
  });
}

/** The row that names a sense best: a near synonym that brings this very sense to mind. */
function labelOf(rows) {
  const fitnessOf = ({ term, score, clarity }) =>
    score / 2 + Math.log(clarity * term.share * (term.senses[0]?.share ?? 1) ** 0.5) - phraseWordsOf(term.lemma) / 4;
  return maxBy(rows.filter(({ term }) => !isExplicit(term.lemma.text)).slice(0, LABELS_TRIED), fitnessOf);
}

function sensesIn(rows) {
  const bySense = Object.values(groupBy(rows, ({ sense }) => sense.key));
  const senses = bySense.map((own) => {
    const [{ sense, weight }] = own;
    const good = own.filter(({ isGood, isForInflections }) => isGood || isForInflections);
    const isEveryday = sense.groups.some(({ isCore }) => isCore);
    const hasChip = sense.synset && (isEveryday || (good.length >= LEAST_CHIP_ROWS && sense.share >= LEAST_CHIP_SHARE));
    return { key: sense.key, weight, label: hasChip ? labelOf(own) : undefined };
  });
  return senses.sort((a, b) => b.weight - a.weight);
}

/**
 * One list for all of a word's classes, with its senses: `{ rows: [{ term, sense }], senses: [{ key, label }] }`.
 * A synonym in two classes (a walk, to walk) is in it once for each. A sense without a `label` row gets no chip.
 */
export function chooseSynonyms(lemma, rankedFor, limit) {
  const mixed = lemma.terms.flatMap((term) => rowsOf(term, rankedFor(term), limit)).sort((a, b) => b.score - a.score);
  const good = mixed.filter(({ isGood }) => isGood);
  const fair = good.length < SCREENFUL ? [] : mixed.filter(({ isGood, isFair }) => isFair && !isGood);
  const shown = new Set();
  const rows = [...good, ...fair].filter(({ term, isForInflections }) =>
    shown.size < limit ? shown.add(term.lemma) : isForInflections,
  );
  return { rows, senses: sensesIn(rows) };
}
