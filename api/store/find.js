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

const RANKS = { exact: 0, start: 1, wholeWord: 2, inName: 3, inRest: 4 };

/** Gives `rankOf({ name, rest })`, for the keys of what a record is called and of its other texts. */
function rankerFor(wanted) {
  const word = ` ${wanted} `;
  return ({ name, rest }) => {
    const at = name.indexOf(wanted);
    if (at === 0) return name === wanted ? RANKS.exact : RANKS.start;
    if (at < 0 && !rest.includes(wanted)) return undefined;
    if (rest.includes(word) || (name.includes(' ') && `${name} `.includes(word))) return RANKS.wholeWord;
    return at > 0 ? RANKS.inName : RANKS.inRest;
  };
}

/**
 * Gives `find(typed)`: the exact match, then the records that start with the text, then the others that hold it, each
 * in their own order. `keysOf(record)` gives `{ name, rest }`, and is first called when something is typed.
 */
export function createFinder(records, keysOf) {
  const allKeys = once(() => records.map(keysOf));
  return (typed) => {
    if (typed.trim() === '') return records;
    const wanted = findKeyOf(typed);
    if (wanted === '') return [];
    const rankOf = rankerFor(wanted);
    const ranks = Object.values(RANKS).map(() => []);
    allKeys().forEach((keys, index) => {
      const rank = rankOf(keys);
      if (rank !== undefined) ranks[rank].push(records[index]);
    });
    // Many times quicker than `flat`.
    return [].concat(...ranks);
  };
}
