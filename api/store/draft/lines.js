import { isUnspoken } from './spoken-words.js';

// Zero-width characters arrive unseen with pasted text, and leave a line blank to the eye.
const FILLED_LINE = /[^\s\u00AD\u200B-\u200F\u2060].*/;
const FILLED_LINES = new RegExp(FILLED_LINE, 'g');
const LONGEST_LABEL = 60;

/** The lines that are not blank, without their indents. */
export const filledLines = (text) => text.match(FILLED_LINES) ?? [];

export const firstFilledLine = (text) => text.match(FILLED_LINE)?.[0] ?? '';

/** The first line that is more than a label such as "[Verse 1]", or else the first line. */
export function openingLine(text) {
  for (const [line] of text.matchAll(FILLED_LINES)) if (line.length > LONGEST_LABEL || !isUnspoken(line)) return line;
  return firstFilledLine(text);
}

/** Pasted text brings the line breaks of other systems, which text fields count in different ways. */
export const withPlainBreaks = (text) => text.replace(/\r\n?|[\u2028\u2029]/g, '\n');

/** The index in `after` at which what differs from `before` ends. */
export function endOfChange(before, after) {
  const shorter = Math.min(before.length, after.length);
  let same = 0;
  while (same < shorter && before.charCodeAt(same) === after.charCodeAt(same)) same++;
  const growth = after.length - before.length;
  let end = after.length;
  while (end > same + Math.max(growth, 0) && before.charCodeAt(end - 1 - growth) === after.charCodeAt(end - 1)) end--;
  return end;
}
