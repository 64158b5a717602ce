import { isSlur } from '../../../api/text/offensive.js';
import { suffixSplitsOf } from '../../../api/words/word-parts.js';

/** SCOWL's sizes: a desk dictionary's words end at the first, and the lists at the second. */
export const ORDINARY_SIZE = 50;
export const RAREST_SIZE = 70;

/** Whether WordNet defines a word or its stem. */
const isDefined = (word, { wordNetLemmas }) =>
  wordNetLemmas.has(word) || suffixSplitsOf(word).some(({ stem }) => wordNetLemmas.has(stem));

/** Every word of the language that a source vouches for, however rare. Names, letters and abbreviations are left out. */
export function findRealWords(sources) {
  const { sizes, names, wordNetLemmas, cmudict, subtitlePlaces, addedWords, properWords, junkWords } = sources;
  const isName = (word) => names.has(word) || names.has(word.replace(/s$/, ''));
  const isJunk = (word) =>
    junkWords.has(word) || !/[aeiouyé]/.test(word) || word.length < (sizes.get(word) <= ORDINARY_SIZE ? 2 : 3);

  const listed = [...sizes.keys()].filter((word) => sizes.get(word) < RAREST_SIZE || !isName(word));
  const defined = [...wordNetLemmas].filter((word) => {
    if (sizes.has(word) || word.length < 5 || isName(word)) return false;
    if (!word.includes('-')) return cmudict.has(word);
    return subtitlePlaces.has(word) && !sizes.has(word.replaceAll('-', ''));
  });
  return new Set([...[...listed, ...defined].filter((word) => !isJunk(word)), ...addedWords, ...properWords]);
}

/** Whether a real word is fit to be a result. The rarest count only if WordNet defines them too. */
export const isFitToOffer = (word, sources) =>
  !isSlur(word) &&
  (sources.sizes.get(word) !== RAREST_SIZE ||
    sources.addedWords.has(word) ||
    sources.properWords.has(word) ||
    isDefined(word, sources));
