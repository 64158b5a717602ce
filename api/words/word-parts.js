import { FALSE_ENDINGS, PREFIXES, stemSpellingsOf, SUFFIXES } from './affixes.js';
import { countSyllables, demoted, parsePhones, stressPatternOf, toArpabet } from '../lexicon/phones.js';

const MIN_STEM = 3;
const MAX_AFFIXES = 3;
// The rarest that a word may be to count as half of a compound. Short words turn up inside others by chance.
const RAREST_PART = { short: 6000, long: 40000 };
// A longer second half usually takes the stress (psychotherapy), which the letter model knows better.
const MAX_TAIL_SYLLABLES = 2;
// 'milestone' is not miles + tone.
const PLURAL_HEAD_PENALTY = 50;

/** Where a noun and a verb differ, the verb is stressed later (reCORD) or says its ending in full (graduate). */
export function asVerb(pronunciations) {
  const verbal = pronunciations.filter(
    (phones) => stressPatternOf(phones) === '01' || /(?:EY\d|EH2 N) T$/.test(toArpabet(phones)),
  );
  return verbal.length > 0 ? verbal : pronunciations;
}

/** The ways to read a word as a stem and one suffix, likeliest first: `[{ stem, suffix }]`. */
export function suffixSplitsOf(word) {
  const splits = [];
  for (const suffix of SUFFIXES) {
    if (!word.endsWith(suffix.letters)) continue;
    const base = word.slice(0, -suffix.letters.length);
    if (suffix.after && !suffix.after.test(base)) continue;
    const minStem = suffix.letters.includes("'") ? 1 : (suffix.minStem ?? MIN_STEM);
    for (const stem of stemSpellingsOf(base, suffix.letters)) if (stem.length >= minStem) splits.push({ stem, suffix });
  }
  return splits;
}

/**
 * Pronounces a word from the known words in it. `lookUp(text)` gives `{ pronunciations, isGuess, rank }` or undefined,
 * with a rank of Infinity for a name. The result is `{ pronunciations, isGuess }` or undefined.
 */
export function createWordSplitter(lookUp) {
  function lookUpOrdinary(text, rarest = Infinity) {
    const found = lookUp(text);
    return found?.rank < rarest ? found : undefined;
  }

  function bySuffix(word, findStem) {
    for (const { stem, suffix } of suffixSplitsOf(word)) {
      const found = findStem(stem, suffix);
      if (!found || countSyllables(found.pronunciations[0]) > suffix.maxSyllables) continue;
      const stems = suffix.isVerbal ? asVerb(found.pronunciations) : found.pronunciations;
      return { pronunciations: stems.map((phones) => suffix.add(Array.from(phones))), isGuess: found.isGuess };
    }
    return undefined;
  }

  function byPrefix(word) {
    for (const [letters, arpabet] of PREFIXES) {
      const isLongEnough =
        word.length - letters.length >= (letters.length > 2 || letters === 'un' ? MIN_STEM : MIN_STEM + 1);
      const found = word.startsWith(letters) && isLongEnough && lookUpOrdinary(word.slice(letters.length));
      if (!found) continue;
      const pronunciations = asVerb(found.pronunciations).map((phones) => [...parsePhones(arpabet), ...phones]);
      return { pronunciations, isGuess: true };
    }
    return undefined;
  }

  function byCompound(word) {
    const partOf = (text) => lookUpOrdinary(text, text.length > MIN_STEM ? RAREST_PART.long : RAREST_PART.short);
    let best;
    for (let cut = MIN_STEM; cut <= word.length - MIN_STEM; cut++) {
      const head = partOf(word.slice(0, cut));
      const tail = head && !FALSE_ENDINGS.test(word.slice(cut)) && partOf(word.slice(cut));
      if (!tail || countSyllables(tail.pronunciations[0]) > MAX_TAIL_SYLLABLES) continue;
      const rarity = head.rank * tail.rank * (word[cut - 1] === 's' ? PLURAL_HEAD_PENALTY : 1);
      if (!best || rarity < best.rarity) best = { head, tail, rarity };
    }
    if (!best) return undefined;
    return {
      pronunciations: [[...best.head.pronunciations[0], ...demoted(best.tail.pronunciations[0])]],
      isGuess: true,
    };
  }

  const byKnownStem = (word) =>
    bySuffix(word, (stem) => lookUpOrdinary(stem)) ??
    bySuffix(word, (stem, { isInflection }) => isInflection && lookUp(stem));

  return function split(word, affixesLeft = MAX_AFFIXES) {
    return (
      byKnownStem(word) ??
      byPrefix(word) ??
      byCompound(word) ??
      (affixesLeft > 1 ? bySuffix(word, (stem) => split(stem, affixesLeft - 1)) : undefined)
    );
  };
}
