// What the find fields of History, Favourites and the Workspace match, and in what order.
import once from 'lodash/once.js';

import { foldText } from '../text/clean-query.js';
import { withoutAccents } from '../text/letters.js';

const PLAIN = /^[a-z]*$/;

/** What is compared: no case, accents or apostrophes, and anything else between words as one space. */
export const findKeyOf = (text) =>
  PLAIN.test(text)
    ? text
    : withoutAccents(foldText(text))
        .replaceAll("'", '')
        .replace(/[ -/:-@[-`{-~“”„«»]+/g, ' ')
        .trim();

/** The key of several texts, which no match can straddle. */
export const findKeyOfAll = (texts) => texts.map((text) => ` ${findKeyOf(text)} `).join('\n');

// Best first. `name` is the key of what a record is called, and `rest` that of its other texts.
const MATCHES = [
  ({ name }, wanted) => name === wanted,
  ({ name }, wanted) => name.startsWith(wanted),
  ({ name, rest }, wanted) => ` ${name} ${rest}`.includes(` ${wanted} `),
  ({ name }, wanted) => name.includes(wanted),
  ({ rest }, wanted) => rest.includes(wanted),
];

/**
 * Gives `find(typed)`: the exact match, then the records that start with the text, then the others that hold it, each
 * in their own order. `keysOf(record)` gives `{ name, rest }`, and is first called when something is typed.
 */
export function createFinder(records, keysOf) {
  const allKeys = once(() => records.map(keysOf));
  return (typed) => {
    if (typed.trim() === '') return records;
    const wanted = findKeyOf(typed);
    const ranks = MATCHES.map(() => []);
    allKeys().forEach((keys, index) => {
      if (wanted === '' || !(keys.name.includes(wanted) || keys.rest.includes(wanted))) return;
      ranks[MATCHES.findIndex((matches) => matches(keys, wanted))].push(records[index]);
    });
    return ranks.flat();
  };
}
