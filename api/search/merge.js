import { DEVICE_SOURCE_ID, ONLINE_SOURCES } from '../providers/sources.js';
import { normalisedScore } from './normalise.js';

const SOURCE_ORDER = [DEVICE_SOURCE_ID, ...ONLINE_SOURCES.map(({ id }) => id)];
const BONUS_PER_SOURCE = 0.1;

const bySourceOrder = (a, b) => SOURCE_ORDER.indexOf(a.source) - SOURCE_ORDER.indexOf(b.source);

const byBestMatch = (a, b) =>
  b.score - a.score || (b.row.frequency ?? 0) - (a.row.frequency ?? 0) || (a.row.word < b.row.word ? -1 : 1);

/** The mean of a word's normalised scores, raised by a tenth for each source after the first, and capped at 1. */
const bestMatchScore = (sum, count) => Math.min(1, (sum / count) * (1 + BONUS_PER_SOURCE * (count - 1)));

/**
 * Merges one type's lists, each `{ source, rows }` with lower-case words, best first and listed once, into
 * `{ row, score, sources }[]`, best first.
 */
export function mergeLists(lists) {
  const matches = [];
  const matchOf = new Map();

  // A fixed order makes the sums, and the row whose details are kept, independent of which reply came first.
  [...lists].sort(bySourceOrder).forEach(({ source, rows }, index) => {
    const isLast = index === lists.length - 1;
    for (let position = 0; position < rows.length; position += 1) {
      const row = rows[position];
      const score = normalisedScore(source, position, row.isNew);
      const earlier = index > 0 && matchOf.get(row.word);
      if (earlier) {
        earlier.sources.push(source);
        earlier.sum += score;
        earlier.score = bestMatchScore(earlier.sum, earlier.sources.length);
      } else {
        const match = { row, score, sum: score, sources: [source] };
        matches.push(match);
        if (!isLast) matchOf.set(row.word, match);
      }
    }
  });

  // One source's list by itself, as every search first shows the lexicon's, is in order already.
  return lists.every(({ source }) => source === DEVICE_SOURCE_ID) ? matches : matches.sort(byBestMatch);
}
