import { DEVICE_SOURCE_ID, ONLINE_SOURCES } from '../providers/sources.js';
import { curveOf } from './normalise.js';

const SOURCE_ORDER = [DEVICE_SOURCE_ID, ...ONLINE_SOURCES.map(({ id }) => id)];

const bySourceOrder = (a, b) => SOURCE_ORDER.indexOf(a.source) - SOURCE_ORDER.indexOf(b.source);

const byBestMatch = (a, b) =>
  b.score - a.score || (b.row.frequency ?? 0) - (a.row.frequency ?? 0) || (a.row.word < b.row.word ? -1 : 1);

/** The mean of a word's normalised scores, raised by a tenth for each source after the first, and capped at 1. */
function bestMatchScore(scores) {
  const mean = scores.reduce((sum, score) => sum + score) / scores.length;
  return Math.min(1, mean * (1 + 0.1 * (scores.length - 1)));
}

/**
 * Merges one type's lists, each `{ source, rows }` with lower-case words, best first and listed once, into
 * `{ row, score, sources }[]`, best first. A service's row carries its `position` in the reply. If the lexicon does not
 * list it but could rank it, it also has a `lexiconPosition`, which is scored as if the lexicon had listed it there.
 */
export function mergeLists(lists, type, curves) {
  const lexiconScoreAt = curveOf(DEVICE_SOURCE_ID, type, curves);
  // A fixed order makes the row whose details are kept independent of which reply came first.
  const filled = lists.filter(({ rows }) => rows.length > 0).sort(bySourceOrder);

  // The lexicon's list by itself, as every search first shows it, is in order already.
  if (filled.length === 1 && filled[0].source === DEVICE_SOURCE_ID) {
    return filled[0].rows.map((row, at) => ({ row, score: lexiconScoreAt(at), sources: [DEVICE_SOURCE_ID] }));
  }

  const matches = new Map();
  for (const { source, rows } of filled) {
    const scoreAt = curveOf(source, type, curves);
    rows.forEach((row, at) => {
      if (!matches.has(row.word)) {
        const scores = row.lexiconPosition === undefined ? [] : [lexiconScoreAt(row.lexiconPosition)];
        matches.set(row.word, { row, scores, sources: [] });
      }
      const match = matches.get(row.word);
      match.scores.push(scoreAt(row.position ?? at));
      match.sources.push(source);
    });
  }
  return [...matches.values()]
    .map(({ row, scores, sources }) => ({ row, score: bestMatchScore(scores), sources }))
    .sort(byBestMatch);
}
