import { withFinalG } from '../../../api/text/letters.js';
import { countSyllables } from '../../../api/lexicon/phones.js';
import { suffixSplitsOf } from '../../../api/words/word-parts.js';
import { addInitialisms } from './initialisms.js';
import { addSecondReadings } from './second-readings.js';
import { preferring, soundOf, tidyPronunciations } from './tidy-pronunciations.js';

const COMMON_SIZE = 35;

/** The known word that a word is the -s, -ed or -ing form of, with that suffix. */
export const inflectionOf = (word, isKnown) =>
  suffixSplitsOf(word).find(({ stem, suffix }) => /^(?:e?s|ed|ing)$/.test(suffix.letters) && isKnown(stem));

/** Whether phones name a word's letters one by one, as for 'cod' read C.O.D. */
export function isSpeltOut(word, phones, dictionary) {
  if (word.length > 5 || countSyllables(phones) < Math.max(2, word.length - 1)) return false;
  const namesOf = (letters) => [...letters].map((letter) => soundOf(dictionary.get(letter)?.[0] ?? [])).join('');
  const sound = soundOf(phones);
  return sound === namesOf(word) || (word.endsWith('s') && sound.slice(0, -1) === namesOf(word.slice(0, -1)));
}

// A reading that a correction takes from a stem goes from its inflections too. One left with none is derived later.
function dropCorrectedReadings(dictionary, { cmudict, corrections, sizes }) {
  for (const [word, pronunciations] of dictionary) {
    const stem = sizes.has(word) && !corrections.has(word) && inflectionOf(word, (text) => sizes.has(text))?.stem;
    if (!corrections.has(stem) || !cmudict.has(stem)) continue;
    const startsAs = (phones) => (stemPhones) => soundOf(phones).startsWith(soundOf(stemPhones));
    const kept = pronunciations.filter(
      (phones) => corrections.get(stem).some(startsAs(phones)) || !cmudict.get(stem).some(startsAs(phones)),
    );
    if (kept.length > 0) dictionary.set(word, kept);
    else dictionary.delete(word);
  }
}

// The pronouncer says these at least as well from their stems: "Smith's", "lovin'", 'dont'.
function isLooseForm(word, { cmudict, sizes, addedWords, properWords }) {
  if (sizes.has(word) || addedWords.has(word) || properWords.has(word)) return false;
  return (
    (/'s$|s'$/.test(word) && cmudict.has(word.replace(/'s?$/, ''))) ||
    sizes.get(withFinalG(word)) <= (word.endsWith("'") ? Infinity : COMMON_SIZE) ||
    (word.includes('-') && sizes.has(word.replaceAll('-', ''))) ||
    addedWords.has(word.replace(/(t|ve|re|s|m)$/, "'$1"))
  );
}

/** CMUdict tidied and corrected, as word → pronunciations. */
export function buildDictionary(sources) {
  const { cmudict, corrections, sizes } = sources;
  const dictionary = new Map();
  for (const [word, listed] of cmudict) {
    const pronunciations = tidyPronunciations(word, listed);
    if (pronunciations.length > 0 && !isLooseForm(word, sources)) dictionary.set(word, pronunciations);
  }
  for (const [word, pronunciations] of corrections) dictionary.set(word, pronunciations);
  dropCorrectedReadings(dictionary, sources);
  addSecondReadings(dictionary, sources);
  addInitialisms(dictionary, sources);
  for (const [word, pronunciations] of dictionary) {
    if (!sizes.has(word) || corrections.has(word)) continue;
    dictionary.set(
      word,
      preferring(pronunciations, (phones) => !isSpeltOut(word, phones, dictionary)),
    );
  }
  return dictionary;
}
