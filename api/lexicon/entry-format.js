import { PARTS_OF_SPEECH } from './parts-of-speech.js';

/** The dictionary's word classes: WordNet's, then those that only the project's own entries use. */
export const ENTRY_PARTS = [
  ...PARTS_OF_SPEECH,
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'contraction',
];

/** A sense's position in its meaning is stored as one digit. */
export const MOST_SENSES = 10;
/** The places that Free shows, and whose order across word classes is stored. */
export const LEADING_PLACES = [0, 1, 2];

/*
 * An entry is a list of meanings, each either its own, `{ part, leads, senses, antonyms }`, or borrowed,
 * `{ part, leads, lemma, positions? }` (ran is the verb run; lied has only some of the senses of lie). `leads`
 * lists which of the word's first three places its first senses take.
 *
 * A sense is `{ text, example, offset? }`, with its offset in WordNet if it is from there, or, where another word's
 * entry already holds the text, `{ lemma, position, example }`.
 */
const [MEANING, SENSE, LIST, EXAMPLE, BORROWED, ITSELF, OWN] = ['\t', '|', '\\', '~', '@', '{', '}'];
const OFFSET_LENGTH = 5;

// Capitals, since the text blocks replace runs of small letters by codes.
const encodeOffset = (offset) => offset.toString(36).toUpperCase().padStart(OFFSET_LENGTH, '0');

const encodeLeads = (places) => places.reduce((bits, place) => bits | (1 << place), 0);
const decodeLeads = (digit) => LEADING_PLACES.filter((place) => Number(digit) & (1 << place));

function encodeSense({ text, offset, lemma, position, example }) {
  const origin = offset === undefined ? OWN : encodeOffset(offset);
  return (lemma ? `${BORROWED}${position}${lemma}` : origin + text) + (example ? EXAMPLE + example : '');
}

function decodeSense(encoded) {
  const [text, example] = encoded.split(EXAMPLE);
  if (text[0] === BORROWED) return { position: Number(text[1]), lemma: text.slice(2), example };
  if (text[0] === OWN) return { text: text.slice(1), example };
  return { offset: parseInt(text.slice(0, OFFSET_LENGTH), 36), text: text.slice(OFFSET_LENGTH), example };
}

/** How many letters two words start with in common. */
export function sharedStartOf(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

const joinFields = (...fields) => fields.filter(Boolean).join(LIST);

/** A borrowed meaning's lemma is stored as a change to the end of the word: "loved" drops one letter and adds none. */
function encodeMeaning({ part, leads, lemma, positions, senses, antonyms }, word) {
  if (lemma) {
    const shared = sharedStartOf(word, lemma);
    const change = `${word.length - shared}${lemma.slice(shared)}`;
    return `${BORROWED}${part}${encodeLeads(leads)}${joinFields(change, positions?.join(''))}`;
  }
  return `${part}${encodeLeads(leads)}${joinFields(senses.map(encodeSense).join(SENSE), antonyms?.join()).replaceAll(word, ITSELF)}`;
}

function decodeMeaning(encoded, word) {
  if (encoded[0] === BORROWED) {
    const [change, positions] = encoded.slice(3).split(LIST);
    const [, dropped, added] = change.match(/^(\d+)(.*)/);
    return {
      part: Number(encoded[1]),
      leads: decodeLeads(encoded[2]),
      lemma: word.slice(0, word.length - Number(dropped)) + added,
      positions: positions && Array.from(positions, Number),
    };
  }
  const [senses, antonyms] = encoded.slice(2).split(ITSELF).join(word).split(LIST);
  return {
    part: Number(encoded[0]),
    leads: decodeLeads(encoded[1]),
    senses: senses.split(SENSE).map(decodeSense),
    antonyms: antonyms ? antonyms.split(',') : [],
  };
}

export const withoutSeparators = (text) => text.replace(/[\t\n|\\~@{}]/g, '');
export const encodeEntry = (word, meanings) => meanings.map((meaning) => encodeMeaning(meaning, word)).join(MEANING);
export const decodeEntry = (word, encoded) => encoded.split(MEANING).map((meaning) => decodeMeaning(meaning, word));
