import { cleanQuery, lastWordOf } from '../text/clean-query.js';
import { withoutAccents } from '../text/letters.js';
import { byType, RESULT_TYPES } from '../words/result-types.js';

// Two or more English letters, with single hyphens and spaces only between them: not "-ing", "a--b" or "雨".
const ENGLISH_WORDS = /^(?=.*[a-z].*[a-z])'?[a-z][a-z']*(?:[ -]'?[a-z][a-z']*)*$/;
/** Uses per million words. A name that is rarer than this is somebody's surname, not a place or a brand. */
const LEAST_NAME_FREQUENCY = 0.3;
const PHRASE_SPACING = 25;

// Vetting guesses how unknown words are said, which is too slow to repeat whenever a filter changes.
const vetted = new WeakMap();

const capitalised = (text) => text.replace(/(?<=^| )\p{L}/gu, (letter) => letter.toUpperCase());

/** The other synonyms of the dictionary's sense that a row came from. */
function siblingsOf(row, rows) {
  if (row.senseNumber === undefined) return undefined;
  return rows
    .filter((other) => other !== row && other.senseNumber === row.senseNumber)
    .map(({ word }) => word.toLowerCase());
}

function vetRow(engine, query, type, listed, options) {
  const { query: text } = cleanQuery(listed.word);
  if (!text || !ENGLISH_WORDS.test(withoutAccents(text))) return null;
  const { frequency, partOfSpeech, isName } = listed;
  const verdict = engine.vet(query, type, text, { ...options, frequency, partOfSpeech });
  if (!verdict) return null;
  const isNewName = isName && !verdict.isKnown;
  if (isNewName && !(frequency >= LEAST_NAME_FREQUENCY)) return null;

  const { row, place } = verdict;
  return {
    type: verdict.type,
    row: {
      ...row,
      display: isNewName ? capitalised(row.word) : row.display,
      frequency: row.frequency ?? frequency,
      lexiconPosition: place && place - 1,
    },
  };
}

/**
 * Services list phrases by the dozen: alley cat, big cat, tabby cat. One for each last word is kept, and each goes
 * further down than the one before, so that they do not crowd out the words.
 */
function withFewerPhrases(rows) {
  const lastWords = new Set();
  return rows.flatMap((row) => {
    if (row.kind !== 'phrase') return [row];
    const lastWord = lastWordOf(row.word);
    if (lastWords.has(lastWord)) return [];
    const lexiconPosition = row.lexiconPosition + PHRASE_SPACING * lastWords.size;
    lastWords.add(lastWord);
    return [row.lexiconPosition === undefined ? row : { ...row, lexiconPosition }];
  });
}

function vetLists(engine, query, reply, options) {
  const [stayed, moved] = [[], []];
  for (const type of RESULT_TYPES) {
    const listedRows = reply[type] ?? [];
    listedRows.forEach((listed, position) => {
      const siblings = siblingsOf(listed, listedRows);
      const verdict = vetRow(engine, query, type, listed, { ...options, siblings });
      if (!verdict) return;
      // A row's position says nothing of a list that the service did not put it in.
      verdict.row.position = verdict.type === type ? position : Infinity;
      (verdict.type === type ? stayed : moved).push(verdict);
    });
  }

  const lists = byType(() => new Map());
  for (const { type, row } of [...stayed, ...moved]) if (!lists[type].has(row.word)) lists[type].set(row.word, row);
  return byType((type) => withFewerPhrases([...lists[type].values()]));
}

/**
 * Puts a service's reply through the engine's checks, for the chosen pronunciation and sense: `{ [type]: Row[] }`,
 * each word once, in its right group.
 */
export function vetReply(engine, query, reply, { reading, sense } = {}) {
  const asked = [engine, query, reading, sense];
  const last = vetted.get(reply);
  if (last?.asked.every((value, at) => value === asked[at])) return last.lists;

  const lists = vetLists(engine, query, reply, { reading, sense });
  vetted.set(reply, { asked, lists });
  return lists;
}
