import { DEVICE_SOURCE_ID, ONLINE_SOURCES } from '../providers/sources.js';
import { bonusFor, scoreAt, supportFor } from './normalise.js';

const SOURCE_ORDER = [DEVICE_SOURCE_ID, ...ONLINE_SOURCES.map(({ id }) => id)];

const bySourceOrder = (a, b) => SOURCE_ORDER.indexOf(a.source) - SOURCE_ORDER.indexOf(b.source);

const byBestMatch = (a, b) =>
  b.score - a.score || (b.row.frequency ?? 0) - (a.row.frequency ?? 0) || (a.row.word < b.row.word ? -1 : 1);

/** The mean of a word's normalised scores, raised by a tenth for each source after the first, and capped at 1. */
function bestMatchScore(leadingScore, sourceCount) {
  const mean = (leadingScore + supportFor(sourceCount)) / sourceCount;
  return Math.min(1, mean * bonusFor(sourceCount));
}

/**
 * Merges one type's lists, each `{ source, rows }` with lower-case words, best first and listed once, into
 * `{ row, score, sources }[]`, best first.
 */
export function mergeLists(lists) {
  const matches = [];
  const matchOf = new Map();
  // A fixed order makes the row whose details are kept independent of which reply came first.
  const filled = lists.filter(({ rows }) => rows.length > 0).sort(bySourceOrder);

  filled.forEach(({ source, rows }, index) => {
    const isLast = index === filled.length - 1;
    for (let position = 0; position < rows.length; position += 1) {
      const row = rows[position];
      const score = scoreAt(position, row.standing);
      const earlier = index > 0 && matchOf.get(row.word);
      if (earlier) {
        earlier.sources.push(source);
        earlier.leadingScore = Math.max(earlier.leadingScore, score);
        earlier.score = bestMatchScore(earlier.leadingScore, earlier.sources.length);
      } else {
        const match = { row, score, leadingScore: score, sources: [source] };
        matches.push(match);
        if (!isLast) matchOf.set(row.word, match);
      }
    }
  });

  // The lexicon's list by itself, as every search first shows it, is in order already.
  return filled.every(({ source }) => source === DEVICE_SOURCE_ID) ? matches : matches.sort(byBestMatch);
}
