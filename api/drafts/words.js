import { cleanSelection } from '../text/clean-query.js';
import { filledLines } from '../store/draft/lines.js';

// Apostrophes and single hyphens join the parts of a word. Dashes and double hyphens come between words.
const WORD = /['’]?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’´`\u00AD\u2010\u2011-][\p{L}\p{M}\p{N}]+)*['’]?/gu;
const SECTION_LABEL = /\[[^[\]]*\]/g;

const ENDS_OPEN = /(?:^|[\s([{“„«¿¡—/]|(?:^|[\s([{])["'‘])$/;
const STARTS_CLOSED = /^(?:$|[\s,.;:!?…)\]}”»—/]|["'’](?![\p{L}\p{N}]))/u;

const lastWordIn = (text) => text.match(WORD)?.at(-1);

const lineStartAt = (body, position) => body.slice(0, position).lastIndexOf('\n') + 1;

// Blank lines, rules and labels such as [Chorus] have nothing to rhyme with.
function lastWordAbove(body, position) {
  for (const line of filledLines(body.slice(0, lineStartAt(body, position))).reverse()) {
    const word = lastWordIn(line.replace(SECTION_LABEL, ' '));
    if (word) return word;
  }
  return undefined;
}

/**
 * The one word to look up, as `cleanQuery` gives it: the selection's last word or, with no selection, the last word
 * of the line above.
 */
export function pickWord(body, { start, end }) {
  const word = start < end ? lastWordIn(body.slice(start, end)) : lastWordAbove(body, start);
  return cleanSelection(word ?? '');
}

function endOfWordAround(body, position) {
  const lineStart = lineStartAt(body, position);
  for (const { 0: word, index } of body.slice(lineStart).matchAll(WORD)) {
    const start = lineStart + index;
    if (start >= position) break;
    if (start + word.length > position) return start + word.length;
  }
  return position;
}

/** Adds `word` at `position`, or after the word that is there, with the spaces it needs. Gives `{ body, caret }`. */
export function insertWord(body, position, word) {
  const at = endOfWordAround(body, Math.min(position, body.length));
  const [before, after] = [body.slice(0, at), body.slice(at)];
  const upToWord = before + (ENDS_OPEN.test(before.slice(-2)) ? '' : ' ') + word;
  return { body: upToWord + (STARTS_CLOSED.test(after) ? '' : ' ') + after, caret: upToWord.length };
}
