// Zero-width characters arrive unseen with pasted text, and leave a line blank to the eye.
const FILLED_LINE = /[^\s\u00AD\u200B-\u200F\u2060].*/;
const FILLED_LINES = new RegExp(FILLED_LINE, 'g');

/** The lines that are not blank, without their indents. */
export const filledLines = (text) => text.match(FILLED_LINES) ?? [];

export const firstFilledLine = (text) => text.match(FILLED_LINE)?.[0] ?? '';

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
