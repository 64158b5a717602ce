// Gathers scored entries and gives back the best, without sorting those that cannot make the list.
import { FIRST_PHRASE } from './rhyme-index.js';
import { PAIR_COSTS } from './weights.js';

// A cost and an entry are packed into one integer, so that a typed array can sort them.
const ENTRY_BITS = 17;
const ENTRY_MASK = (1 << ENTRY_BITS) - 1;
const BAND_BITS = 4;
const LOWEST_COST = -1024;
const HIGHEST_COST = 3071;

/** Keeps at least the `size` cheapest entries offered at no more than `ceiling`. */
export function createRanking(size, ceiling = HIGHEST_COST) {
  const keys = [];
  const bandCounts = new Int32Array(((HIGHEST_COST - LOWEST_COST) >> BAND_BITS) + 1);
  let topBand = (ceiling - LOWEST_COST) >> BAND_BITS;
  let keptCount = 0;

  const ranking = {
    /** An entry that costs more than this need not be offered. It falls as the ranking fills. */
    ceiling,
    /** Whether any entry may have been turned away for lack of room. */
    isCut: false,

    offer(entry, cost) {
      if (cost > ranking.ceiling) return;
      const band = cost < LOWEST_COST ? 0 : (cost - LOWEST_COST) >> BAND_BITS;
      keys.push((cost << ENTRY_BITS) | entry);
      bandCounts[band]++;
      keptCount++;
      while (keptCount - bandCounts[topBand] >= size) {
        keptCount -= bandCounts[topBand--];
        ranking.ceiling = LOWEST_COST + ((topBand + 1) << BAND_BITS) - 1;
        ranking.isCut = true;
      }
    },

    /**
     * The entries, cheapest first. Each further word from one stem costs more (mind, minds, minded), as does each
     * further phrase, so that neither crowds out the rest.
     */
    best(stemOf) {
      const highestKey = (ranking.ceiling << ENTRY_BITS) | ENTRY_MASK;
      const sorted = new Int32Array(keys.filter((key) => key <= highestKey)).sort();
      const seen = new Set();
      const stemCounts = new Map();
      let phraseCount = 0;
      let count = 0;
      for (let at = 0; at < sorted.length; at++) {
        const entry = sorted[at] & ENTRY_MASK;
        if (seen.has(entry)) continue;
        seen.add(entry);
        const stem = stemOf(entry);
        const repeats = stemCounts.get(stem) ?? 0;
        stemCounts.set(stem, repeats + 1);
        let crowding = repeats * PAIR_COSTS.repeatedStem;
        if (entry >= FIRST_PHRASE) crowding += phraseCount++ * PAIR_COSTS.repeatedPhrase;
        sorted[count++] = sorted[at] + (Math.min(crowding, HIGHEST_COST) << ENTRY_BITS);
      }
      return sorted
        .subarray(0, count)
        .sort()
        .map((key) => key & ENTRY_MASK);
    },
  };
  return ranking;
}
