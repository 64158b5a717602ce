// The words of a draft's text, and which of them to look up.
import { cleanSelection } from '../text/clean-query.js';
import { isWeakWord } from '../words/sound/phrases.js';

// Apostrophes and single hyphens join the parts of a word. Dashes and double hyphens come between words.
const WORD = /['’]?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’´`\u00AD\u2010\u2011-][\p{L}\p{M}\p{N}]+)*['’]?/gu;

// Whatever is in brackets, and a count of repeats at the end of a line.
const ASIDE = /\[[^[\]]*\]|\([^()]*\)|\{[^{}]*\}|(?:^|\s)(?:[x×] ?\d{1,2}|\d{1,2} ?[x×])\s*$/gi;

// In the four languages of the interface, since a writer may label an English song in their own.
const SECTION_NAMES =
  'intro|outro|verse|chorus|refrain|refrein|hook|bridge|interlude|breakdown|coda|solo|instrumental|middle eight|' +
  'middle|stanza|part|repeat|strophe|vers|couplet|pont|brug';
const SECTION = `(?:(?:pre|post|final|last|first|second|third|\\d(?:st|nd|rd|th))[ -]?)?(?:${SECTION_NAMES})`;
const NUMBER = '\\d{1,3}[a-z]?|[ivx]{1,4}|one|two|three|four|five|six|[a-d]';
const SECTION_LABEL = new RegExp(`^(?:repeat )?${SECTION}(?: ?(?:${NUMBER}))?$`, 'i');
const STANZA_NUMBER = /^\W*(?:\d{1,3}|[IVX]{2,5}|[IVX](?=\.))\W*$/;
const MOST_LABEL_WORDS = 4;

// These lean on the word before them, and the two rhyme as one: "hold me", "told me".
const OBJECT_PRONOUN = /^(?:it|me|you|ya|ye|thee|him|her|them|'?em|us)$/;

export const lineStartAt = (body, position) => (position === 0 ? 0 : body.lastIndexOf('\n', position - 1) + 1);

export function lineEndAt(body, position) {
  const end = body.indexOf('\n', position);
  return end < 0 ? body.length : end;
}

/** The `{ text, start, end }` of each word of `text`, which lies at `offset` in the draft. */
const wordsIn = (text, offset) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    text: word,
    start: offset + index,
    end: offset + index + word.length,
  }));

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

/** The words of a line that are sung or read, which a label has none of. */
function spokenWordsIn(line, offset) {
  const spoken = line.replace(ASIDE, (aside) => ' '.repeat(aside.length));
  const words = wordsIn(spoken, offset);
  const isLabel =
    words.length <= MOST_LABEL_WORDS &&
    (STANZA_NUMBER.test(spoken) || SECTION_LABEL.test(words.map(({ text }) => text).join(' ')));
  return isLabel ? [] : words;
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
