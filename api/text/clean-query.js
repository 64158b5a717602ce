import { withoutAccents } from './letters.js';

export const MAX_QUERY_LENGTH = 40;

const APOSTROPHES = /[‘’‚‛ʼʹ′´`＇]/g;
const HYPHENS = /[\u2010-\u2015\u2212\uFE63\uFF0D]/g;
// Soft hyphens, joiners and direction marks arrive unseen with pasted text.
const INVISIBLES = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const PLAIN_WORDS = /^[a-z]+(?:[ '-][a-z]+)*$/;
const ALLOWED = /^[\p{L}\p{M}' -]*$/u;
const LETTER = /\p{L}/u;
const FIRST_TO_LAST_LETTER = /'?[\p{L}\p{N}](?:[^]*[\p{L}\p{M}\p{N}])?'?/u;
// An apostrophe at the edge of a selection is a quotation mark, unless it stands for dropped letters.
const OPENING_QUOTE = /^'(?!(?:bout|cause|em|fore|gainst|neath|round|till?|tis|twas|tween|twere|twixt)\b)/;
const CLOSING_QUOTE = /(\w[b-z]in'|\bol?')$|'$/;
const BETWEEN_WORDS = /[^\p{L}\p{M}\d'-]+/u;
const LONGEST_TEXT_MENDED = 200;

/** Lower case, with single spaces and the plain forms of apostrophes and hyphens. */
export const foldText = (text) =>
  text
    .replace(INVISIBLES, '')
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Turns what was typed into `{ query }`, or `{ error: 'empty' | 'letters' | 'tooLong' }`. */
export function cleanQuery(raw) {
  if (raw.length <= MAX_QUERY_LENGTH && PLAIN_WORDS.test(raw)) return { query: raw };

  const typed = foldText(raw);
  if (typed === '') return { error: 'empty' };
  // NFKC undoes ligatures and full-width letters. It also spells ™ as "tm", so the typed form is checked as well.
  const query = foldText(typed.normalize('NFKC')).normalize('NFC');
  if ([...query].length > MAX_QUERY_LENGTH) return { error: 'tooLong' };
  return ALLOWED.test(typed) && ALLOWED.test(query) && LETTER.test(query) ? { query } : { error: 'letters' };
}

/** As `cleanQuery`, for text selected in a draft, which often takes the punctuation around it along. */
export function cleanSelection(text) {
  const words = foldText(text).match(FIRST_TO_LAST_LETTER)?.[0] ?? '';
  return cleanQuery(OPENING_QUOTE.test(words) ? words.slice(1).replace(/'$/, '') : words.replace(CLOSING_QUOTE, '$1'));
}

/** The nearest query to refused text, or undefined: as many of its last words as fit, less punctuation and digits. */
export function suggestQuery(raw) {
  const words = foldText(raw.slice(-LONGEST_TEXT_MENDED))
    .split(BETWEEN_WORDS)
    .map((word) => cleanSelection(word).query)
    .filter(Boolean);
  return words.map((_, first) => cleanQuery(words.slice(first).join(' ')).query).find(Boolean);
}

export const lastWordOf = (query) => query.slice(query.lastIndexOf(' ') + 1);

/** Whether a query ends in a word of another alphabet, which English cannot rhyme with. */
export const isOtherScript = (query) => !/[a-z]/.test(withoutAccents(lastWordOf(query)));
