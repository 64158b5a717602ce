// The index lists words and phrases alike as entries. This reads either kind.
import { FIRST_PHRASE } from './rhyme-index.js';

export function createEntries({ phraseWords, phraseStarts, wordStems }, words) {
  const isPhrase = (entry) => entry >= FIRST_PHRASE;
  const wordsIn = (entry) =>
    phraseWords.subarray(phraseStarts[entry - FIRST_PHRASE], phraseStarts[entry - FIRST_PHRASE + 1]);

  /** The id of the word that a word is built on: mind for minded, night for midnight. */
  const stemOfWord = (id) => (wordStems[id] ? wordStems[id] - 1 : id);

  function textOfPhrase(entry) {
    const start = phraseStarts[entry - FIRST_PHRASE];
    let text = words.textOf(phraseWords[start]);
    for (let at = start + 1; at < phraseStarts[entry - FIRST_PHRASE + 1]; at++)
      text += ` ${words.textOf(phraseWords[at])}`;
    return text;
  }

  return {
    isPhrase,
    textOfPhrase,
    /** A phrase counts as a form of its first word, so that "trust me" and "trust you" are kept apart in a list. */
    stemOf: (entry) => stemOfWord(isPhrase(entry) ? phraseWords[phraseStarts[entry - FIRST_PHRASE]] : entry),
    hasStem: (phrase, stem) => wordsIn(phrase).some((id) => stemOfWord(id) === stem),
  };
}
