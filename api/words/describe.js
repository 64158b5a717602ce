import { isExplicit } from '../text/offensive.js';
import { countSyllables, stressPatternOf, toIpa } from '../lexicon/phones.js';
import { isLeaningWord } from './sound/phrases.js';

const isWeakInPhrase = (word, at) => isLeaningWord(word) && (at > 0 || /^(?:a|an|the)$/.test(word));

const copyOf = ({ word, syllables, stress, frequency, isCommon, isExplicit, hasDefinition }) => ({
  word,
  syllables,
  stress,
  frequency,
  isCommon,
  isExplicit,
  hasDefinition,
});

/** Rows as plain objects for any text, in the lexicon or not. A phrase is as common as its rarest word. */
export function createDescriber(words, pronounceAll) {
  function phraseRowOf(text, rows) {
    const stress = rows.map((row, at) => (isWeakInPhrase(row.word, at) ? '0' : row.stress)).join('');
    const frequencies = rows.map(({ frequency }) => frequency);
    return {
      word: text,
      syllables: stress.length || undefined,
      stress: stress || undefined,
      frequency: frequencies.includes(undefined) ? undefined : Math.min(...frequencies),
      isCommon: rows.every(({ isCommon }) => isCommon),
      isExplicit: isExplicit(text),
      hasDefinition: undefined,
    };
  }

  function wordRowOf(word) {
    const id = words.idOf(word);
    if (id >= 0) return copyOf(words.rowOf(id));
    const phones = pronounceAll(word)[0]?.pronunciations[0];
    return {
      word,
      syllables: phones && countSyllables(phones),
      stress: phones && stressPatternOf(phones),
      frequency: undefined,
      isCommon: false,
      isExplicit: isExplicit(word),
      hasDefinition: undefined,
    };
  }

  const rowOf = (text) => (text.includes(' ') ? phraseRowOf(text, text.split(' ').map(wordRowOf)) : wordRowOf(text));

  function describe(text) {
    const parts = pronounceAll(text);
    return {
      ...rowOf(text),
      ipa: parts.map(({ pronunciations }) => toIpa(pronunciations[0])).join(' ') || undefined,
      isGuess: parts.length === 0 || parts.some(({ isGuess }) => isGuess),
    };
  }

  return { rowOf, describe };
}
