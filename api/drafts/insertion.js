// Putting a word in a draft's text. A place is `{ start, end }`: a word to replace, or a point between words.
import upperFirst from 'lodash/upperFirst.js';

import { lineEndAt, wordAround } from './words.js';

const ENDS_OPEN = /(?:^|[\s([{“„«¿¡—/]|(?:^|[\s([{])["'‘])$/;
const STARTS_CLOSED = /^(?:$|[\s,.;:!?…)\]}”»—/]|["'’](?![\p{L}\p{N}]))/u;

const SHOWN_BEFORE = 24;
const SHOWN_AFTER = 10;

/** The place at `position`, or after the word that is there. */
export function placeAt(body, position) {
  const at = wordAround(body, position)?.end ?? Math.min(position, body.length);
  return { start: at, end: at };
}

function casedLike(old, word) {
  if (/^\P{Ll}*\p{Lu}{2}\P{Ll}*$/u.test(old)) return word.toUpperCase();
  return /^['’]?\p{Lu}/u.test(old) && !/^I(?:$|['’])/.test(old) ? upperFirst(word) : word;
}

/** Gives `{ body, start, end }`: the text with `word` in the place, spaced and cased to fit, and where it now lies. */
export function putWord(body, { start, end }, word) {
  const [before, after] = [body.slice(0, start), body.slice(end)];
  const isReplacing = start < end;
  const head = isReplacing || ENDS_OPEN.test(before.slice(-2)) ? before : `${before} `;
  const tail = isReplacing || STARTS_CLOSED.test(after) ? after : ` ${after}`;
  const text = isReplacing ? casedLike(body.slice(start, end), word) : word;
  return { body: head + text + tail, start: head.length, end: head.length + text.length };
}

/** The few whole words around a place, as `{ before, replaced, after }`. Line breaks are slashes, as in a quotation. */
export function describePlace(body, { start, end }) {
  const from = Math.max(0, start - SHOWN_BEFORE);
  const before = body.slice(from, start).replace(from > 0 ? /^\S*\s+(?=\S)|^/ : /^\s*/, from > 0 ? '…' : '');
  const lineEnd = lineEndAt(body, end);
  const after = body.slice(end, Math.min(lineEnd, end + SHOWN_AFTER));
  return {
    before: before.replace(/\s*\n\s*/g, ' / ').trim(),
    replaced: body.slice(start, end),
    after: (lineEnd > end + SHOWN_AFTER ? after.replace(/(\S)\s+\S*$|$/, '$1…') : after).trim(),
  };
}
