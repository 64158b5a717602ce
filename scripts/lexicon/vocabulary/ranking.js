import clamp from 'lodash/clamp.js';

import { countSyllables } from '../../../api/lexicon/phones.js';
import { suffixSplitsOf } from '../../../api/words/word-parts.js';
import { ORDINARY_SIZE, RAREST_SIZE } from './selection.js';

// A word's place is its rank among all subtitle tokens, names and fragments included.
const INFLATION = 7;
const UNRANKED = 60000;
const SIZE_OF_UNLISTED = 60;
const RAREST_COMPARED = 25000;
// Current slang and brands come after the ordinary words that most people use, and before the rare ones.
const SLANG_PLACES = [18000, 30000];

/** Whether a word is offered only because the project lists it as slang or a brand. */
export const isNewSlang = (word, { slangWords, sizes }) => slangWords.has(word) && !(sizes.get(word) < RAREST_SIZE);

/** A word's mended place in the subtitles' ranking, or undefined where that says nothing about the word. */
export function placeOf(word, sources) {
  const { givenPlaces, subtitlePlaces, inflatedWords, addedWords, properWords, names, sizes } = sources;
  if (givenPlaces.has(word)) return givenPlaces.get(word);
  const place = subtitlePlaces.get(word);
  if (isNewSlang(word, sources)) return clamp(place ?? Infinity, ...SLANG_PLACES);
  if (place === undefined) return undefined;
  if (inflatedWords.has(word)) return Math.max(place * INFLATION, 9000);
  if (addedWords.has(word) || properWords.has(word)) return place;
  // A word that dictionaries call rare and subtitles use often is a name there, or a piece of another language.
  const size = sizes.get(word) ?? SIZE_OF_UNLISTED;
  if (size < ORDINARY_SIZE) return place;
  if (names.has(word) || names.has(word.replace(/s$/, ''))) return undefined;
  if (size === RAREST_SIZE) return word.length > 4 ? Math.max(place * 2, 25000) : undefined;
  return word.length > 3 ? place : Math.max(place * 3, 12000);
}

/** Orders the words that have no place: lower for a low SCOWL size, a common stem and few syllables. */
export function rarityOf({ word, size = SIZE_OF_UNLISTED, pronunciations }, sources) {
  const stems = suffixSplitsOf(word).filter(({ stem }) => sources.sizes.has(stem));
  const stemPlace = stems.length > 0 ? (placeOf(stems[0].stem, sources) ?? UNRANKED * 2) : UNRANKED / 3;
  const isStacked = /ings$/.test(word) || (/(?:er|est)$/.test(word) && countSyllables(pronunciations[0]) > 2);
  return size / 10 + Math.log(stemPlace) / 2 + 0.8 * countSyllables(pronunciations[0]) + (isStacked ? 2 : 0);
}

/** Whether a word is a form that grammar allows and nobody uses: austerer, serest, kindnesses. */
export function isStilted({ word, pronunciations }, sources) {
  const { sizes, wordNetLemmas } = sources;
  if (wordNetLemmas.has(word)) return false;
  if (word.endsWith('nesses')) return sizes.has(word.slice(0, -2));
  const base = /^(.+)e(?:r|st)$/.exec(word)?.[1];
  if (!base || !sizes.has(`${base}er`) || !sizes.has(`${base}est`)) return false;
  const { stem } = suffixSplitsOf(word).find((split) => sizes.has(split.stem)) ?? {};
  const isLong = countSyllables(pronunciations[0]) > (base.endsWith('i') ? 3 : 2);
  return isLong || !(placeOf(stem, sources) <= RAREST_COMPARED);
}

/** About the rank that a real word will have, for judging it as part of another before the ranking is made. */
export const stemRankOf = (word, sources) =>
  placeOf(word, sources) ?? 900 * (sources.sizes.get(word) ?? SIZE_OF_UNLISTED);
