// Finds the indexed tails that sound close to a query's tail.
import { PHONE } from '../../lexicon/phones.js';
import { costOfRow, createAlignment, extend, soundOf } from './distance.js';
import { LONGEST_TAIL, SOUND_BY_VOWEL_SLOT, USABILITY_STEP, VOWEL_SLOTS, shelfOf } from './rhyme-index.js';
import { SOUND_COSTS, TAIL_COSTS, TAIL_SHARES } from './weights.js';

const UNKNOWN = -1;
const R = soundOf(PHONE.R);

const share = (cost, percent) => ((cost * percent) / 100) | 0;

/** What it costs to hear each vowel and each cluster in place of one syllable's. Clusters are aligned on demand. */
function costsForSyllable(index, distance, { syllables, endsOnBeat }, at) {
  const { vowel, consonants, isStressed } = syllables[at];
  const isLast = at === syllables.length - 1;
  const isFull = at === 0 || isStressed;
  // Accents that merge two vowels (cot, caught) keep them apart before R (heart, short).
  const keepApart = (cost) => (cost === SOUND_COSTS.mergedVowel ? SOUND_COSTS.beforeR : cost);
  const swaps = consonants[0] === R ? distance.swapsFor(vowel).map(keepApart) : distance.swapsFor(vowel);
  const vowelCostOf = (sound) =>
    isLast && endsOnBeat && swaps[sound] > SOUND_COSTS.mergedVowel
      ? TAIL_COSTS.furthest + 1
      : share(swaps[sound], isFull ? 100 : TAIL_SHARES.weakVowel);
  const codaShare = isFull ? TAIL_SHARES.coda : TAIL_SHARES.weakCoda;
  return {
    vowels: new Int16Array(SOUND_BY_VOWEL_SLOT.map(vowelCostOf)),
    clusters: new Int16Array(index.clusterCount).fill(UNKNOWN),
    clusterShare: isLast ? codaShare : TAIL_SHARES.innerConsonants,
    alignment: createAlignment(consonants, consonants.map(distance.swapsFor), distance.gaps, index.clusterCount),
  };
}

/** The cost of a cluster's first consonant, or of its having none, in place of the query's. */
function firstConsonantCost({ clusterParents, clusterSounds }, { swaps, drops, gaps }, cluster) {
  if (cluster === 0) return drops[0];
  while (clusterParents[cluster] > 0) cluster = clusterParents[cluster];
  return (swaps.length > 0 ? swaps[0] : gaps)[clusterSounds[cluster]];
}

function alignCluster(index, costs, cluster) {
  const { alignment, clusters } = costs;
  if (cluster > 0) {
    const parent = index.clusterParents[cluster];
    if (clusters[parent] === UNKNOWN) alignCluster(index, costs, parent);
    extend(alignment, parent, cluster, index.clusterSounds[cluster]);
  }
  let cost = costOfRow(alignment, cluster);
  if (cost === 0) return (clusters[cluster] = 0);
  if (cost > TAIL_COSTS.knee) cost = TAIL_COSTS.knee + share(cost - TAIL_COSTS.knee, TAIL_SHARES.pastKnee);
  cost += TAIL_COSTS.otherConsonants + share(firstConsonantCost(index, alignment, cluster), TAIL_SHARES.firstConsonant);
  return (clusters[cluster] = share(cost, costs.clusterShare));
}

/** The shelves worth a look, the closest first. `isWhole` is false if only the query's own consonants will do. */
function shelvesFor({ syllables, endsOnBeat }, vowelCosts) {
  const ownLength = syllables.length;
  const bareVowel = ownLength === 1 && syllables[0].consonants.length === 0 ? TAIL_COSTS.bareVowel : 0;
  const shelves = [];
  for (let length = Math.max(1, ownLength - 1); length <= Math.min(ownLength + 1, LONGEST_TAIL); length++) {
    const extraSyllable = length > 1 && ownLength > 1 ? TAIL_COSTS.innerSyllable : TAIL_COSTS.extraSyllable;
    for (let slot = 0; slot < VOWEL_SLOTS; slot++) {
      const vowelCost = vowelCosts[slot];
      const isCloseVowel = vowelCost <= Math.max(SOUND_COSTS.mergedVowel, SOUND_COSTS.weakVowel);
      if (length !== ownLength && (vowelCost > 0 || endsOnBeat)) continue;
      const extra = length !== ownLength ? extraSyllable : isCloseVowel ? 0 : bareVowel;
      const isWhole = isCloseVowel && (length === 1 || ownLength > 1);
      shelves.push({ slot, length, vowelCost, least: vowelCost + extra, isWhole });
    }
  }
  return shelves.sort((a, b) => a.least - b.least);
}

/**
 * Finds the tails of one shelf that could still place a word. The first syllables are compared with each other and the
 * rest from the end, so that a dropped middle one (ev'ry) is cheap.
 */
function searchShelf(index, costs, firstCluster, { slot, length, vowelCost, least, isWhole }, scorer) {
  const { shelfTails, tailSyllables, tailCosts } = index;
  const { furthest } = TAIL_COSTS;
  const shelf = shelfOf(slot, length);
  const range = isWhole
    ? [shelfTails[shelf], shelfTails[shelf + 1]]
    : index.tailsStartingWith(shelf, length, [firstCluster * VOWEL_SLOTS + slot]);
  const firstCosts = costs[0].clusters;
  const lastOwn = costs.length - 1;
  const compared = Math.min(length - 1, lastOwn);
  let room = scorer.roomFor(vowelCost);
  let start = index.shelfSyllables[shelf] + (range[0] - shelfTails[shelf]) * length;
  for (let tail = range[0], end = range[1]; tail < end; tail++, start += length) {
    let limit = room - tailCosts[tail] * USABILITY_STEP;
    if (limit < least) continue;
    if (limit > furthest) limit = furthest;
    // Later syllables come first: their few distinct endings are soon all aligned, and they rule out most tails.
    let cost = least;
    for (let back = 0; back < compared && cost <= limit; back++) {
      const own = costs[lastOwn - back];
      const packed = tailSyllables[start + length - 1 - back];
      cost += own.vowels[packed & 15];
      if (cost > limit) break;
      const known = own.clusters[packed >> 4];
      cost += known === UNKNOWN ? alignCluster(index, own, packed >> 4) : known;
    }
    if (cost > limit) continue;
    const cluster = tailSyllables[start] >> 4;
    cost += firstCosts[cluster] === UNKNOWN ? alignCluster(index, costs[0], cluster) : firstCosts[cluster];
    if (cost > limit) continue;
    scorer.offerListings(tail, cost, vowelCost);
    room = scorer.roomFor(vowelCost);
  }
}

/** Passes each tail that is close to the query's to the scorer, skipping those with no word cheap enough to place. */
export function offerNearTails(index, distance, tail, scorer) {
  const costs = tail.syllables.map((_, at) => costsForSyllable(index, distance, tail, at));
  const firstCluster = index.clusterOf(tail.syllables[0].consonants);
  for (const shelf of shelvesFor(tail, costs[0].vowels)) {
    const isInReach = shelf.least <= Math.min(TAIL_COSTS.furthest, scorer.roomFor(shelf.vowelCost));
    if (isInReach) searchShelf(index, costs, firstCluster, shelf, scorer);
  }
}
