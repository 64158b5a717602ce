// Gathers scored entries and gives back the best, without sorting those that cannot make the list.
import { FIRST_PHRASE } from './rhyme-index.js';
import { CROWDING_COSTS } from './weights.js';

/** The kinds of result that would crowd out the rest if each were ranked on its own merit. */
export const KIND = { plain: 0, consonantRhyme: 1, unstressedEnding: 2, phrase: 3 };
const FULL_CROWD = 16;

// A cost, a kind and an entry are packed into one integer, so that a typed array can sort them.
const ENTRY_BITS = 17;
const ENTRY_MASK = (1 << ENTRY_BITS) - 1;
const COST_SHIFT = ENTRY_BITS + 2;
const BAND_BITS = 4;
const LOWEST_COST = -1024;
const HIGHEST_COST = 2815;

/** One ranking at a time, reusing its arrays from search to search. `stemOf(entry)` is a word's id. */
export function createRanking(stemOf) {
  const bandCounts = new Uint16Array(((HIGHEST_COST - LOWEST_COST) >> BAND_BITS) + 1);
  const isSettled = new Uint8Array(ENTRY_MASK + 1);
  const stemCounts = new Uint8Array(FIRST_PHRASE);
  let keys = new Int32Array(4096);
  let keyCount, keptCount, topBand, size, admits;

  const ranking = {
    /** An entry that costs more than this need not be offered. It falls as the ranking fills. */
    ceiling: HIGHEST_COST,
    /** Whether any entry may have been turned away for lack of room. */
    isCut: false,

    /** Starts afresh, to keep about the `wanted` cheapest entries that cost no more than `ceiling` and pass `test`. */
    start(wanted, ceiling = HIGHEST_COST, test = undefined) {
      admits = test;
      bandCounts.fill(0);
      isSettled.fill(0);
      keyCount = keptCount = 0;
      size = wanted;
      topBand = (ceiling - LOWEST_COST) >> BAND_BITS;
      ranking.ceiling = ceiling;
      ranking.isCut = false;
    },

    exclude(entry) {
      isSettled[entry] = 1;
    },

    offer(entry, cost, kind) {
      if (cost > ranking.ceiling || isSettled[entry]) return;
      if (admits && !admits(entry)) {
        isSettled[entry] = 1;
        return;
      }
      if (keyCount === keys.length) {
        const full = keys;
        keys = new Int32Array(keyCount * 2);
        keys.set(full);
      }
      keys[keyCount++] = (cost << COST_SHIFT) | (kind << ENTRY_BITS) | entry;
      bandCounts[cost < LOWEST_COST ? 0 : (cost - LOWEST_COST) >> BAND_BITS]++;
      keptCount++;
      while (keptCount - bandCounts[topBand] >= size) {
        keptCount -= bandCounts[topBand--];
        ranking.ceiling = LOWEST_COST + ((topBand + 1) << BAND_BITS) - 1;
        ranking.isCut = true;
      }
    },

    /**
     * The entries, cheapest first. Each further word from one stem costs more (mind, minds, minded), counting the
     * query's `ownStem` as taken, and so does each further entry of one KIND.
     */
    best(ownStem) {
      const highestKey = ((ranking.ceiling + 1) << COST_SHIFT) - 1;
      let kept = 0;
      for (let at = 0; at < keyCount; at++) if (keys[at] <= highestKey) keys[kept++] = keys[at];
      const sorted = keys.slice(0, kept).sort();
      stemCounts.fill(0);
      if (ownStem >= 0) stemCounts[ownStem] = 2;
      const kindCosts = [0, CROWDING_COSTS.consonantRhyme, CROWDING_COSTS.unstressedEnding, CROWDING_COSTS.phrase];
      const kindCounts = [0, 0, 0, 0];
      let count = 0;
      for (let at = 0; at < kept; at++) {
        const entry = sorted[at] & ENTRY_MASK;
        if (isSettled[entry]) continue;
        isSettled[entry] = 1;
        const kind = (sorted[at] >> ENTRY_BITS) & 3;
        const stem = stemOf(entry);
        const crowding = stemCounts[stem] * CROWDING_COSTS.stem + kindCounts[kind] * kindCosts[kind];
        if (stemCounts[stem] < FULL_CROWD) stemCounts[stem]++;
        if (kindCounts[kind] < FULL_CROWD) kindCounts[kind]++;
        sorted[count++] = sorted[at] + (crowding << COST_SHIFT);
      }
      const best = sorted.subarray(0, count).sort();
      for (let at = 0; at < count; at++) best[at] &= ENTRY_MASK;
      return best;
    },
  };
  return ranking;
}
