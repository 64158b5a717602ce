// Finds the indexed tails that sound close to a query's tail.
import { createAligner } from './distance.js';
import { LONGEST_TAIL, SOUND_BY_VOWEL_SLOT, VOWEL_SLOTS, shelfOf } from './rhyme-index.js';
import { PAIR_COSTS, SOUND_COSTS, TAIL_SHARES } from './weights.js';

const LONGEST_CLUSTER = 8;
const UNKNOWN = -1;

const share = (cost, percent) => ((cost * percent) / 100) | 0;

/** Compares one of the query's syllables with packed ones, working out each cluster once. */
function createSyllableCosts(index, distance, { vowel, consonants }, vowelShare, consonantShare) {
  const { clusterSounds, clusterStarts } = index;
  const { extend, costAt } = createAligner(consonants, distance, distance.gapsAfter(vowel), LONGEST_CLUSTER);
  const { knee, pastKnee } = TAIL_SHARES;
  const swaps = distance.swapsFor(vowel);
  const vowelCosts = SOUND_BY_VOWEL_SLOT.map((sound) => share(swaps[sound], vowelShare));
  const clusterCosts = new Int16Array(index.clusterCount).fill(UNKNOWN);

  function alignCluster(cluster) {
    const start = clusterStarts[cluster];
    const length = clusterStarts[cluster + 1] - start;
    for (let at = 0; at < length; at++) extend(at, clusterSounds[start + at]);
    const cost = costAt(length);
    return (clusterCosts[cluster] = share(cost > knee ? knee + share(cost - knee, pastKnee) : cost, consonantShare));
  }

  function costOf(packed) {
    const known = clusterCosts[packed >> 4];
    return vowelCosts[packed & 15] + (known === UNKNOWN ? alignCluster(packed >> 4) : known);
  }

  return { vowelCosts, costOf };
}

function costsBySyllable(index, distance, syllables) {
  return syllables.map((syllable, at) => {
    const isFull = at === 0 || syllable.isStressed;
    const codaShare = isFull ? 100 : TAIL_SHARES.weakCoda;
    const consonantShare = at < syllables.length - 1 ? TAIL_SHARES.innerConsonants : codaShare;
    return createSyllableCosts(index, distance, syllable, isFull ? 100 : TAIL_SHARES.weakVowel, consonantShare);
  });
}

/**
 * Calls `visit(tail, cost, isSameVowel)` for each tail within `reach()` points of `syllables`, likelier shelves first.
 * The first syllables are compared with each other and the rest from the end, so a dropped middle one (ev'ry) is cheap.
 */
export function visitNearTails(index, distance, syllables, reach, visit) {
  const { shelfTails, shelfSyllables, tailSyllables } = index;
  const ownLength = syllables.length;
  const costs = costsBySyllable(index, distance, syllables);
  const costOfFirst = costs[0].costOf;
  const costsFromEnd = costs.map(({ costOf }) => costOf).reverse();
  const ownCluster = index.clusterOf(syllables[0].consonants);

  function visitShelf({ slot, length, vowelCost, lengthCost }) {
    const shelf = shelfOf(slot, length);
    const compared = Math.min(length, ownLength) - 1;
    // With a clearly different vowel, only the same consonants still make a rhyme (love, prove).
    const [first, end] =
      vowelCost > SOUND_COSTS.vowelChange + SOUND_COSTS.vowelStep * 1.5
        ? index.tailsStartingWith(shelf, length, [ownCluster * VOWEL_SLOTS + slot])
        : [shelfTails[shelf], shelfTails[shelf + 1]];
    let limit = reach();
    let start = shelfSyllables[shelf] + (first - shelfTails[shelf]) * length;
    for (let tail = first; tail < end; tail++, start += length) {
      let cost = lengthCost + costOfFirst(tailSyllables[start]);
      for (let at = 0; at < compared && cost <= limit; at++)
        cost += costsFromEnd[at](tailSyllables[start + length - 1 - at]);
      if (cost > limit) continue;
      visit(tail, cost, vowelCost === 0);
      limit = reach();
    }
  }

  const shelves = [];
  for (let length = Math.max(1, ownLength - 1); length <= Math.min(ownLength + 1, LONGEST_TAIL); length++) {
    const isInner = length > 1 && ownLength > 1;
    const lengthCost = length === ownLength ? 0 : share(PAIR_COSTS.extraSyllable, isInner ? 50 : 100);
    costs[0].vowelCosts.forEach((vowelCost, slot) => {
      if (lengthCost === 0 || vowelCost <= SOUND_COSTS.accentVowel)
        shelves.push({ slot, length, vowelCost, lengthCost });
    });
  }
  shelves.sort((a, b) => a.vowelCost + a.lengthCost - b.vowelCost - b.lengthCost);
  for (const shelf of shelves) if (shelf.vowelCost + shelf.lengthCost <= reach()) visitShelf(shelf);
}
