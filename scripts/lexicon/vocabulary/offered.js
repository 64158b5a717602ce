import { countSyllables } from '../../../api/lexicon/phones.js';
import { isStilted, rarityOf } from './ranking.js';
import { ORDINARY_SIZE, RAREST_SIZE } from './selection.js';
import { soundOf } from './tidy-pronunciations.js';

// Ids of offered words fit 16 bits, with some to spare.
const MAX_OFFERED = 65500;

const byPlace = (a, b) => a.place - b.place;
// The estimate is rough, and words in alphabetical order compress far better.
const byBandThenSpelling = (a, b) =>
  Math.round(a.rarity) - Math.round(b.rarity) || (a.entry.word < b.entry.word ? -1 : 1);
const withSpellings = (entry) => [entry, ...(entry.otherSpellings ?? [])];

/**
 * The entries to offer: `ranked` commonest first, then as many `unranked` as leave room for `spare` more. Other
 * spellings follow their word.
 */
export function chooseOffered(entries, { sources, dictionary, fitWords }, spare) {
  const candidates = entries.filter(({ word, commonerSpelling }) => fitWords.has(word) && !commonerSpelling);
  const ranked = candidates
    .filter(({ place }) => place !== undefined)
    .sort(byPlace)
    .flatMap(withSpellings);
  const rankedSounds = new Set(ranked.flatMap(({ pronunciations }) => pronunciations.map(soundOf)));

  const waiting = [];
  for (const entry of candidates.filter(({ place }) => place === undefined)) {
    const { word, size, pronunciations, isProper } = entry;
    // A rare word that sounds like a common one is the very thing that a search for homophones is after.
    const isAssured = isProper || sources.addedWords.has(word) || rankedSounds.has(soundOf(pronunciations[0]));
    const isShort = size < RAREST_SIZE && countSyllables(pronunciations[0]) === 1;
    if (!isAssured && isStilted(entry, sources)) continue;
    if (isAssured || isShort || size <= ORDINARY_SIZE || dictionary.has(word)) {
      waiting.push({ entry, isAssured, rarity: rarityOf(entry, sources) });
    }
  }
  let room = MAX_OFFERED - spare - ranked.length;
  const unranked = waiting
    .sort((a, b) => b.isAssured - a.isAssured || a.rarity - b.rarity)
    .filter(({ entry }) => (room -= withSpellings(entry).length) >= 0)
    .sort(byBandThenSpelling)
    .flatMap(({ entry }) => withSpellings(entry));
  return { ranked, unranked };
}
