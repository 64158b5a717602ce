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

/** No plan shows more, so no more are stored. */
export const SENSES_PER_PART = 3;

/*
 * An entry is a list of meanings, each either borrowed, `{ part, lemma }` (ran is the verb run), or its own,
 * `{ part, senses, synonyms, antonyms }`. A sense is `{ text, example }` or, where another word's entry already holds
 * the text, `{ lemma, position, example }`.
 */
const [MEANING, SENSE, LIST, EXAMPLE, BORROWED, ITSELF] = ['\t', '|', '\\', '~', '@', '{'];

const encodeSense = ({ text, lemma, position, example }) =>
  (text ?? `${BORROWED}${position}${lemma}`) + (example ? EXAMPLE + example : '');

function decodeSense(encoded) {
  const [text, example] = encoded.split(EXAMPLE);
  return text[0] === BORROWED ? { position: Number(text[1]), lemma: text.slice(2), example } : { text, example };
}

/** How many letters two words start with in common. */
export function sharedStartOf(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** A borrowed meaning's lemma is stored as a change to the end of the word: "loved" drops one letter and adds none. */
function encodeMeaning({ part, lemma, senses, synonyms = [], antonyms = [] }, word) {
  if (lemma) {
    const shared = sharedStartOf(word, lemma);
    return `${BORROWED}${part}${word.length - shared}${lemma.slice(shared)}`;
  }
  const fields = [senses.map(encodeSense).join(SENSE), synonyms.join(), antonyms.join()];
  while (fields.at(-1) === '') fields.pop();
  return part + fields.join(LIST).replaceAll(word, ITSELF);
}

function decodeMeaning(encoded, word) {
  if (encoded[0] === BORROWED) {
    const [, dropped, added] = encoded.slice(2).match(/^(\d+)(.*)/);
    return { part: Number(encoded[1]), lemma: word.slice(0, word.length - Number(dropped)) + added };
  }
  const [senses, synonyms, antonyms] = encoded.slice(1).split(ITSELF).join(word).split(LIST);
  return {
    part: Number(encoded[0]),
    senses: senses.split(SENSE).map(decodeSense),
    synonyms: synonyms ? synonyms.split(',') : [],
    antonyms: antonyms ? antonyms.split(',') : [],
  };
}

export const withoutSeparators = (text) => text.replace(/[\t\n|\\~@{]/g, '');
export const encodeEntry = (word, meanings) => meanings.map((meaning) => encodeMeaning(meaning, word)).join(MEANING);
export const decodeEntry = (word, encoded) => encoded.split(MEANING).map((meaning) => decodeMeaning(meaning, word));
