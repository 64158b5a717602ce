import { unstretchedSpellingsOf, withFinalG, withoutAccents } from './letters.js';
import { CLINICAL, INNOCENT, SLURS, SWEARING } from './offensive-words.js';

function pluralOf(word) {
  if (/(?:s|x|z|sh|ch)$/.test(word)) return `${word}es`;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

function verbFormsOf(verb) {
  const stem = /[^aeiou][aeiouy]p$/.test(verb) ? `${verb}p` : verb.replace(/e$/, '');
  return [verb, pluralOf(verb), `${stem}ed`, `${stem}ing`, `${stem}er`, `${stem}ers`];
}

function createMatcher({ words, verbs, roots, phrases }) {
  const forms = new Set([
    ...words.split(/\s+/).flatMap((word) => [word, pluralOf(word), `${word}z`]),
    ...verbs.split(' ').flatMap(verbFormsOf),
  ]);
  const phrase = new RegExp(`\\b(?:${phrases.split(/,\s+/).join('|')})s?\\b`);
  const isListed = (word) => forms.has(word) || roots.test(word);
  const isMatch = (word) =>
    isListed(word) || isListed(withFinalG(word) ?? '') || unstretchedSpellingsOf(word).some(isListed);

  return (text) => {
    const plain = withoutAccents(text.toLowerCase())
      .replace(/[^a-z'’]+/g, ' ')
      .replace(INNOCENT, '');
    return phrase.test(plain) || plain.split(/[ '’]/).some(isMatch);
  };
}

let matchSlur;
let matchSwearing;
let matchClinical;

/** Whether a word or phrase, known to the lexicon or not, holds a slur. Slurs are never offered. */
export const isSlur = (text) => (matchSlur ??= createMatcher(SLURS))(text);

/** Whether a word or phrase holds swearing or sexual slang, which is offered only on request. */
export const isExplicit = (text) => (matchSwearing ??= createMatcher(SWEARING))(text);

/** Whether a word or phrase holds a clinical word for sex or the body. */
export const isClinical = (text) => (matchClinical ??= createMatcher(CLINICAL))(text);

/** Whether the lexicon knows this text only as a name, an abbreviation or a letter. */
export function isNameOrJunk(text, words) {
  const id = words.idOf(text);
  if (id >= 0) return !words.isOffered(id) && !words.isReal(id);
  return text.endsWith("'s") && isNameOrJunk(text.slice(0, -2), words);
}
