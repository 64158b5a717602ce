// Keeps about the cheapest so many matches, and tells a search what is no longer worth finding.

// Matches are counted in bands of this many points, so that the ceiling can fall without any sorting.
const BAND = 16;
const LOWEST_COST = -2048;

const bandOf = (cost) => ((cost - LOWEST_COST) / BAND) | 0;

/**
 * `add` takes a match that costs no more than `ceiling`, which falls once there are `size` of them. `isCut` says that
 * it has fallen.
 */
export function createShortlist(size, ceiling) {
  const added = [];
  let topBand = bandOf(ceiling);
  const bandCounts = new Array(topBand + 1).fill(0);
  let keptCount = 0;

  const shortlist = {
    ceiling,
    isCut: false,
    add(match) {
      added.push(match);
      bandCounts[bandOf(match.cost)]++;
      keptCount++;
      while (keptCount - bandCounts[topBand] >= size) {
        keptCount -= bandCounts[topBand];
        shortlist.ceiling = LOWEST_COST + topBand-- * BAND - 1;
        shortlist.isCut = true;
      }
    },
    matches: () => added.filter(({ cost }) => cost <= shortlist.ceiling),
    /** Ranking can push a match past the ceiling, where one that was cut might belong before it. These are the rest. */
    settled: (ranked) =>
      shortlist.isCut ? ranked.slice(0, ranked.findLastIndex(({ cost }) => cost <= shortlist.ceiling) + 1) : ranked,
  };
  return shortlist;
}

let keyBuffer = new Int32Array(1024);

/** Matches in order of cost. A typed array sorts without a call for each comparison, which is slow with no JIT. */
export function sortByCost(matches) {
  const count = matches.length;
  if (keyBuffer.length < count) keyBuffer = new Int32Array(2 * count);
  const keys = keyBuffer.subarray(0, count);
  for (let at = 0; at < count; at++) keys[at] = (matches[at].cost - LOWEST_COST) * count + at;
  keys.sort();
  const sorted = new Array(count);
  for (let at = 0; at < count; at++) sorted[at] = matches[keys[at] % count];
  return sorted;
}
