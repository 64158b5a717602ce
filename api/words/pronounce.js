import { createBritishReader, joinedInBritish, withLinkingR } from './british/derive.js';
import { createLetterModel } from './letter-model.js';
import { isSayable, sayLetters } from './letter-names.js';
import { intendedSpellingsOf, withFinalG, withoutAccents } from '../text/letters.js';
import { demoted, isVowel, parsePhones, PHONE, PRIMARY, withStress } from '../lexicon/phones.js';
import { unelidedSpellingsOf } from './poetic-forms.js';
import { createWordSplitter } from './word-parts.js';

const UNSAYABLE = { pronunciations: [], isGuess: true };
const LONGEST_INITIALISM = 5;
const FRENCH_ENDING = /^(.+)ée?(s?)$/;

const changing = (found, change) => ({ ...found, pronunciations: found.pronunciations.map(change) });

/** running → runnin' */
export const withoutG = (phones) =>
  Array.from(phones, (code, at) => (at === phones.length - 1 && code === PHONE.NG ? PHONE.N : code));

// wand'ring: the r that was a syllable now opens the next one.
const withShortR = (phones) =>
  Array.from(phones, (code, at) => (code === PHONE.ER && isVowel(phones[at + 1]) ? PHONE.R : code));

/** Several words said as one, with the main stress on the last. */
function joined(parts) {
  if (parts.length === 0 || parts.some(({ pronunciations }) => pronunciations.length === 0)) return UNSAYABLE;
  const lead = parts.slice(0, -1).flatMap(({ pronunciations }) => demoted(pronunciations[0]));
  const whole = changing(parts[parts.length - 1], (phones) => [...lead, ...phones]);
  return { ...whole, isGuess: parts.some(({ isGuess }) => isGuess) };
}

/**
 * Pronounces any word: as a known word however it is typed, else from the known words in it, else from its letters.
 * `lookUp` is as for createWordSplitter, and `guess` a letter model.
 */
export function createPronouncerFrom(lookUp, guess, accent) {
  const split = createWordSplitter(lookUp);

  function asTypedLoosely(word) {
    const found = intendedSpellingsOf(word).map(lookUp).filter(Boolean);
    return found.find(({ rank }) => rank < Infinity) ?? found[0];
  }

  function asDroppedG(word) {
    const full = withFinalG(word);
    if (!full) return undefined;
    const found = word.endsWith("'") ? pronounce(full) : (lookUp(full) ?? (word.length > 5 && split(full, 1)));
    return found ? changing(found, withoutG) : undefined;
  }

  function asElision(word) {
    const found = unelidedSpellingsOf(word)
      .map(lookUp)
      .find((full) => full?.rank < Infinity);
    if (!found) return undefined;
    const [usual] = found.pronunciations;
    return { ...found, pronunciations: [word.includes("'r") ? withShortR(usual) : usual] };
  }

  function asFrench(word) {
    const [, stem, plural] = FRENCH_ENDING.exec(word) ?? [];
    if (!stem) return undefined;
    const ending = parsePhones(plural ? 'EY1 Z' : 'EY1');
    const [known] = lookUp(withoutAccents(word))?.pronunciations ?? [];
    if (known && withStress(known[known.length - ending.length], PRIMARY) === ending[0]) return undefined;
    const [phones] = fromLetters(`${withoutAccents(stem.replace(/c$/, 'ss'))}ay`).pronunciations;
    return phones && { pronunciations: [[...demoted(phones.slice(0, -1)), ...ending]], isGuess: true };
  }

  function fromLetters(text) {
    const letters = text
      .replace(/['-]/g, '')
      .replace(/([a-z])\1{2,}/g, '$1$1')
      .replace(/^([^aeiouy]+)(rr[^aeiouy]*)$/, '$1u$2'); // In 'grr' and 'skrrt' the r is the vowel.
    if (!/^[a-z]+$/.test(letters)) return UNSAYABLE;
    const isWord = letters.length > LONGEST_INITIALISM ? /[aeiouy]/.test(letters) : isSayable(letters);
    return { pronunciations: [(isWord && guess(letters)) || sayLetters(letters, accent)], isGuess: true };
  }

  function pronounce(word) {
    const found = lookUp(word) ?? asFrench(word);
    if (found) return found;
    const plain = withoutAccents(word);
    const isPlain = /^[a-z'-]+$/.test(plain);
    if (!isPlain) return UNSAYABLE;
    const known = asDroppedG(plain) ?? asTypedLoosely(plain);
    if (known) return known;
    if (plain.includes('-'))
      return joined(
        plain
          .split('-')
          .filter((part) => /[a-z]/.test(part))
          .map(pronounce),
      );
    const bare = plain.replace(/^'+|'+$/g, '');
    return asElision(bare) ?? split(bare) ?? fromLetters(bare);
  }

  return pronounce;
}

/** The same from British stems. What is stored or guessed only in American goes through `toBritish` first. */
function createBritishPronouncer(lookUp, guess, toBritish) {
  function lookUpStem(text) {
    const found = lookUp(text);
    if (!found) return undefined;
    const { pronunciations, isAmericanOnly } = found;
    const british = isAmericanOnly ? pronunciations.flatMap((phones) => toBritish(text, phones)) : pronunciations;
    return { ...found, pronunciations: british.map((phones) => withLinkingR(text, phones)) };
  }
  function guessInBritish(letters) {
    const american = guess(letters);
    return american && toBritish(letters, american)[0];
  }
  const pronounce = createPronouncerFrom(lookUpStem, guessInBritish, 'gb');
  return (word) => changing(pronounce(word), joinedInBritish);
}

/**
 * `pronounce(word)` gives one cleaned word's pronunciations in the word table's accent, the usual one first, or none if
 * it cannot be said.
 */
export function createPronouncer(sections, words) {
  function lookUp(text) {
    const id = words.idOf(text);
    if (id < 0) return undefined;
    const rank = words.isOffered(id) || words.isReal(id) ? id + 1 : Infinity;
    const isAmericanOnly = !words.isOffered(id);
    return { pronunciations: words.pronunciationsOf(id), isGuess: words.isGuessed(id), rank, isAmericanOnly };
  }
  const guess = createLetterModel(sections);
  const pronounce =
    words.accent === 'gb'
      ? createBritishPronouncer(lookUp, guess, createBritishReader(sections.pairingCosts))
      : createPronouncerFrom(lookUp, guess);

  return (word) => {
    const { pronunciations, isGuess } = pronounce(word);
    return { pronunciations: pronunciations.map((phones) => Uint8Array.from(phones)), isGuess };
  };
}
