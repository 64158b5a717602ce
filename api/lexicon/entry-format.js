import { PARTS_OF_SPEECH } from '../words/parts-of-speech.js';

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
 * the text, `{ lemma, position, example }`. WordNet's text has none of the separators.
 */
const [MEANING, SENSE, LIST, EXAMPLE, BORROWED] = ['\t', '|', '\\', '~', '@'];

const encodeSense = ({ text, lemma, position, example }) =>
  (text ?? `${BORROWED}${position}${lemma}`) + (example ? EXAMPLE + example : '');

function decodeSense(encoded) {
  const [text, example] = encoded.split(EXAMPLE);
  return text[0] === BORROWED ? { position: Number(text[1]), lemma: text.slice(2), example } : { text, example };
}

function encodeMeaning({ part, lemma, senses, synonyms = [], antonyms = [] }) {
  if (lemma) return `${BORROWED}${part}${lemma}`;
  const fields = [senses.map(encodeSense).join(SENSE), synonyms.join(), antonyms.join()];
  while (fields.at(-1) === '') fields.pop();
  return part + fields.join(LIST);
}

function decodeMeaning(encoded) {
  if (encoded[0] === BORROWED) return { part: Number(encoded[1]), lemma: encoded.slice(2) };
  const [senses, synonyms, antonyms] = encoded.slice(1).split(LIST);
  return {
    part: Number(encoded[0]),
    senses: senses.split(SENSE).map(decodeSense),
    synonyms: synonyms ? synonyms.split(',') : [],
    antonyms: antonyms ? antonyms.split(',') : [],
  };
}

export const hasSeparator = (text) => /[\t\n|\\~@]/.test(text);
export const encodeEntry = (meanings) => meanings.map(encodeMeaning).join(MEANING);
export const decodeEntry = (encoded) => encoded.split(MEANING).map(decodeMeaning);
