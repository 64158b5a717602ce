import { byType, RESULT_TYPES } from '../words/result-types.js';
import { cleanQuery } from '../text/clean-query.js';

/** The frequency per million at about rank 20,000, for when the lexicon's ranking cannot be read. */
const COMMON_FREQUENCY = 0.76;

// Vetting guesses how unknown words are said, which is too slow to repeat whenever a filter changes.
const vetted = new WeakMap();

function vetRow(engine, query, reading, type, listed) {
  const { query: text } = cleanQuery(listed.word);
  const verdict = text?.length > 1 && engine.vet(query, type, text, { reading });
  if (!verdict || (listed.isName && !verdict.isKnown)) return null;

  const { row, isKnown } = verdict;
  const isMoved = verdict.type !== type;
  const standing = isKnown ? 'knownToLexicon' : 'newToLexicon';
  return {
    type: verdict.type,
    isMoved,
    row: {
      ...row,
      syllables: row.syllables || listed.syllables,
      frequency: row.frequency ?? listed.frequency,
      isCommon: engine.isMissing ? listed.frequency >= COMMON_FREQUENCY : row.isCommon,
      standing: isMoved ? 'movedFromAnotherGroup' : standing,
    },
  };
}

function vetLists(engine, query, reading, reply) {
  const verdicts = RESULT_TYPES.flatMap((type) =>
    (reply[type] ?? []).map((listed) => vetRow(engine, query, reading, type, listed)).filter(Boolean),
  );

  // Rows moved from another list go after those that the service itself put in this one.
  const lists = byType(() => new Map());
  for (const { type, row } of [...verdicts.filter((one) => !one.isMoved), ...verdicts.filter((one) => one.isMoved)]) {
    if (!lists[type].has(row.word)) lists[type].set(row.word, row);
  }
  return byType((type) => [...lists[type].values()]);
}

/** Puts a service's reply through the engine's checks: `{ [type]: Row[] }`, each word once, in its right group. */
export function vetReply(engine, query, reading, reply) {
  const last = vetted.get(reply);
  if (last?.engine === engine && last.query === query && last.reading === reading) return last.lists;

  const lists = vetLists(engine, query, reading, reply);
  vetted.set(reply, { engine, query, reading, lists });
  return lists;
}
