import { FALSE_ENDINGS, PREFIXES, stemSpellingsOf, SUFFIXES } from './affixes.js';
import { countSyllables, demoted, parsePhones, stressPatternOf } from './phones.js';

const MIN_STEM = 3;
const MAX_AFFIXES = 3;
// The rarest that a word may be to count as half of a compound. Short words turn up inside others by chance.
const RAREST_PART = { short: 6000, long: 40000 };

const beatOf = (phones) => stressPatternOf(phones).indexOf('1');

// Where a noun and a verb differ in stress (REcord, reCORD), the verb has it later.
function asVerb(pronunciations) {
  const latest = Math.max(...pronunciations.map(beatOf));
  return pronunciations.filter((phones) => beatOf(phones) === latest);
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
      if (tail && !(best?.rarity <= head.rank * tail.rank)) best = { head, tail, rarity: head.rank * tail.rank };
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
