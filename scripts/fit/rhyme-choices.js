// For each query, the rhymes that a writer could have chosen, and how the cost of each moves with each weight.
import { openWordTable } from '../../api/lexicon/word-table.js';
import { createPronouncer } from '../../api/words/pronounce.js';
import { isOffBeat } from '../../api/words/sound/kinds.js';
import { LIMITS } from '../../api/words/sound/limits.js';
import { findNearRhymes } from '../../api/words/sound/near-rhymes.js';
import { costInOtherAccent, createPricer } from '../../api/words/sound/pair-costs.js';
import { findPerfectRhymes } from '../../api/words/sound/perfect-rhymes.js';
import { createListener, queryFor } from '../../api/words/sound/query.js';
import { createRanking } from '../../api/words/sound/ranking.js';
import { openRhymeIndex } from '../../api/words/sound/rhyme-index.js';
import { createTailMeters } from '../../api/words/sound/tail-distance.js';

// The fit sees well past the end of a list, or it could not learn what belongs there.
const WIDE_LIMITS = {
  furthest: LIMITS.furthest.map((distance) => distance + 350),
  furthestConsonant: 900,
  obscure: 1100,
  ceiling: [1700],
};
const POOL_SIZE = 1200;
// Every likely option is kept, and a sample of the rest, in step with their odds.
const SAMPLE_SIZE = 70;
const NUDGE = 20;

/** `(match) => cost` for a query's matches, by the weights as they now are and with no handicap. */
function repricerFor(index, meterFor, query) {
  const { syllableVowels, syllableClusters } = index;
  const tools = new Map(query.tails.map((own) => [own, { ...createPricer(index, query, own), ...meterFor(own) }]));
  return ({ id, kind, own, near, listing }) => {
    if (!own) return costInOtherAccent(index, id);
    const { pricesFor, shapeOf, distanceTo } = tools.get(own);
    const shape = near?.shape && shapeOf(near.shape.vowel, near.shape.length);
    const distance = shape ? distanceTo(shape, syllableVowels, syllableClusters, near.start, Infinity) : 0;
    return distance + pricesFor(kind).costOf(listing);
  };
}

function sampleOf(options) {
  const odds = options.map(({ cost }) => Math.exp(-cost / 150));
  const allOdds = odds.reduce((sum, one) => sum + one, 0);
  let due = 0.5;
  return options.filter((option, at) => {
    const chance = Math.min(1, (SAMPLE_SIZE * odds[at]) / allOdds);
    if (option.chosen > 0 || chance === 1) return true;
    option.standsFor = 1 / chance;
    due += chance;
    return due >= 1 && due-- > 0;
  });
}

/** The words that the engine would rank by cost alone: not those of the query's stem, nor filler. */
function poolsFor(answers, index, words, listener) {
  const meterFor = createTailMeters(index);
  const rank = createRanking(index, words);
  return [...answers].map(([text, chosen]) => {
    const query = { ...queryFor(listener.listenTo(text)), homophones: [] };
    const ownStem = query.beatId < 0 ? -1 : index.stemOf(query.beatId);
    const wanted = { size: POOL_SIZE };
    const found = [findPerfectRhymes(index, query, wanted), findNearRhymes(index, meterFor, query, wanted)].flatMap(
      (list) => list.matches(),
    );
    const costOf = repricerFor(index, meterFor, query);
    const options = rank(found, query)
      .filter(({ id }) => !index.isFiller(id))
      .filter(({ id }) => index.stemOf(id) !== ownStem)
      .map((match) => ({
        match,
        cost: costOf(match),
        chosen: chosen.get(words.textOf(index.fullFormOf(match.id))) ?? 0,
        standsFor: 1,
        weights: [],
        slopes: [],
      }));
    return { text, query, options: sampleOf(options) };
  });
}

// The cost of a word is worked out when the lexicon is built, so these weights cannot be nudged.
const TRAIT_SLOPES = {
  TRAIT_COSTS: (amount) => Number(amount),
  VERSE_TRAIT_COSTS: (amount, kind) => (kind === 'exact' || isOffBeat(kind) ? Number(amount) : 0),
};

function addSlope(option, weight, slope) {
  if (!slope) return;
  option.weights.push(weight);
  option.slopes.push(slope);
}

/**
 * `{ text, options }` for each query that `answers` maps to its chosen words, and those to how much they count. A slope
 * is measured by nudging a weight and asking the engine again, so the fit needs no copy of the engine's sums.
 */
export function gatherChoices(answers, weights, sections, rhymeWords) {
  const index = openRhymeIndex(sections);
  const words = openWordTable(sections);
  const listener = createListener(words, createPronouncer(sections, words));
  const limits = { ...LIMITS };
  Object.assign(LIMITS, WIDE_LIMITS);
  const pools = poolsFor(answers, index, words, listener).filter(({ options }) => options.some(({ chosen }) => chosen));
  Object.assign(LIMITS, limits);

  weights.forEach(({ table, tableName, name, value }, weight) => {
    const slopeOfTrait = TRAIT_SLOPES[tableName];
    table[name] = value + NUDGE;
    const meterFor = createTailMeters(index);
    for (const { query, options } of pools) {
      const costOf = slopeOfTrait ? undefined : repricerFor(index, meterFor, query);
      for (const option of options) {
        const { match, cost } = option;
        const slope = costOf
          ? (costOf(match) - cost) / NUDGE
          : slopeOfTrait(rhymeWords[match.id].traits[name], match.kind);
        addSlope(option, weight, slope);
      }
    }
    table[name] = value;
  });
  return pools;
}
