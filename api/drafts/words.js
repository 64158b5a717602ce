// Which of a draft's words to look up.
import { spokenWordsIn, wordsIn } from '../store/draft/spoken-words.js';
import { cleanSelection } from '../text/clean-query.js';
import { isWeakWord } from '../words/sound/phrases.js';

// These lean on the word before them, and the two rhyme as one: "hold me", "told me".
const OBJECT_PRONOUN = /^(?:it|me|you|ya|ye|thee|him|her|them|'?em|us)$/;

export const lineStartAt = (body, position) => (position === 0 ? 0 : body.lastIndexOf('\n', position - 1) + 1);

export function lineEndAt(body, position) {
  const end = body.indexOf('\n', position);
  return end < 0 ? body.length : end;
}

/** The word that has letters on both sides of `position`, if there is one. */
export function wordAround(body, position) {
  const start = Math.max(lineStartAt(body, position), body.lastIndexOf(' ', position) + 1);
  const words = wordsIn(body.slice(start, start + body.slice(start).search(/\s|$/)), start);
  return words.find((word) => word.start < position && position < word.end);
}

/** The last of some words, with its partner if it is a weak one. */
function endingOf(words, body) {
  const [last, partner] = [words.at(-1), words.at(-2)];
  const queryOf = (word) => cleanSelection(word.text).query ?? '';
  const isPair =
    partner &&
    /^[ \u00A0]+$/.test(body.slice(partner.end, last.start)) &&
    OBJECT_PRONOUN.test(queryOf(last)) &&
    queryOf(partner) !== '' &&
    !isWeakWord(queryOf(partner));
  return isPair ? { start: partner.start, end: last.end } : last;
}

function endingAbove(body, position) {
  for (let end = lineStartAt(body, position) - 1; end > 0; end = lineStartAt(body, end) - 1) {
    const start = lineStartAt(body, end);
    const words = spokenWordsIn(body.slice(start, end), start);
    if (words.length > 0) return endingOf(words, body);
  }
  return undefined;
}

/** Where the word that a selection stands for lies: its last one, without the punctuation around it. */
export const selectedWord = (body, { start, end }) => endingOf(wordsIn(body.slice(start, end), start), body);

/**
 * What to look up, as `cleanQuery` gives it: the selection's last word, else the word that the caret is inside, else
 * the ending of the line above.
 */
export function pickWord(body, { start, end }) {
  const word = start < end ? selectedWord(body, { start, end }) : (wordAround(body, start) ?? endingAbove(body, start));
  return cleanSelection(word ? body.slice(word.start, word.end) : '');
}
