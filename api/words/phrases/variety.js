// Keeps a list of phrases from saying the query again, or one word over and over.
import { sortByCost } from '../sound/shortlist.js';
import { CROWDING_COSTS } from './costs.js';

/** The cost of using a word once more. */
function crowdingOf(counts, key, costPerUse) {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + 1);
  return Math.min(count, CROWDING_COSTS.mostUses) * costPerUse;
}

/**
 * `vary(matches, query, seen)` gives the matches that are worth showing, cheapest first, each with its word `ids`.
 * A phrase can be matched in several ways of saying it, and `seen` holds those that have been.
 */
export function createVarier(table, { stemOf }) {
  return function vary(matches, { beatId }, seen) {
    const beatStem = beatId < 0 ? -1 : stemOf(beatId);
    const [firstCounts, lastCounts, bothCounts] = [new Map(), new Map(), new Map()];
    const kept = [];
    for (const { phrase, cost, isWhole } of sortByCost(matches)) {
      const ids = table.wordsOf(phrase);
      const stems = ids.map(stemOf);
      const name = String.fromCharCode(...ids);
      const repeatAt = stems.indexOf(beatStem);
      // The rhyme word may end a phrase only if the words before it rhyme: top spot, hot spot.
      if (seen.has(name) || (repeatAt >= 0 && !(isWhole && repeatAt === ids.length - 1))) continue;
      seen.add(name);
      const [first, last] = [stems[0], stems[ids.length - 1]];
      const crowding =
        crowdingOf(firstCounts, first, CROWDING_COSTS.firstWord) +
        crowdingOf(lastCounts, last, CROWDING_COSTS.lastWord) +
        crowdingOf(bothCounts, String.fromCharCode(first, last), CROWDING_COSTS.bothWords);
      kept.push({ ids, cost: cost + crowding });
    }
    return sortByCost(kept);
  };
}
