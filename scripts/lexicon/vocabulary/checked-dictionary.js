import { learnAlignment } from './alignment.js';
import { buildDictionary, isSpeltOut } from './dictionary.js';
import { findRealWords, isFitToOffer } from './selection.js';
import { dropSlips } from './slips.js';
import { readSources } from './sources.js';
import { examplesFrom } from './train-letter-model.js';
import { followFamilies } from './word-families.js';

/** The dictionary of known pronunciations and the real words, with the slips in ordinary words dropped. */
export function readCheckedDictionary() {
  const sources = readSources();
  const dictionary = buildDictionary(sources);
  const realWords = findRealWords(sources);
  for (const word of realWords) {
    const isAbbreviation = dictionary.has(word) && isSpeltOut(word, dictionary.get(word)[0], dictionary);
    if (isAbbreviation && !sources.addedWords.has(word) && !sources.properWords.has(word)) realWords.delete(word);
  }
  const fitWords = new Set([...realWords].filter((word) => isFitToOffer(word, sources)));
  const alignment = learnAlignment(examplesFrom(dictionary, fitWords));
  const checkedWords = new Set([...fitWords].filter((word) => sources.sizes.has(word)));
  const slips = dropSlips(dictionary, checkedWords, alignment, sources);
  if (slips.length > 0) throw new Error(`Add these to corrections.txt or irregular-words.txt:\n${slips.join('\n')}`);
  followFamilies(dictionary, realWords, sources);
  return { sources, dictionary, realWords, fitWords, alignment };
}
