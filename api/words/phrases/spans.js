// A span is the part of a text that a multi-word rhyme answers: its syllables from one of its beats to the end.
import { PHONE, UNSTRESSED, isPrimary, isVowel, phoneIndexOf, stressOf } from '../../lexicon/phones.js';
import { runTogether } from '../sound/phrases.js';
import { vowelsIn } from '../sound/tails.js';
import { vowelClassesOf } from '../sound/vowel-classes.js';

/** The most syllables in a span, and the most consonants in a run. Either takes six bits, and five fit an integer. */
export const LONGEST_SPAN = 5;
export const DIGIT_BITS = 6;
export const DIGIT_MASK = 2 ** DIGIT_BITS - 1;

const WEAK_ER = PHONE.ER + UNSTRESSED;
// A writer may put the beat on one of these, but a reader would not hear it there in a list: heard of THEM.
const DULL_ENDINGS = /^(?:him|her|them|us)$/;

export const isStressed = (vowel) => stressOf(vowel) !== UNSTRESSED;

/** A run of consonants as a number, the first in the lowest digit. A sound said twice (bad day) counts once. */
const packRun = (consonants) =>
  consonants
    .filter((code, at) => code !== consonants[at - 1])
    .slice(0, LONGEST_SPAN)
    .reduce((run, code, at) => run | (phoneIndexOf(code) << (DIGIT_BITS * at)), 0);

/**
 * The syllables of words said together, each `{ vowel, vowelClass, run, coda, word }`. `run` is all the consonants up to
 * the next vowel, `coda` those that close this syllable, and `word` the place of the word that it is in.
 */
function syllablesOf(sounds, accent) {
  const phones = [];
  const owners = [];
  sounds.forEach((sound, word) =>
    sound.forEach((code) => {
      phones.push(code);
      owners.push(word);
    }),
  );
  const classes = vowelClassesOf(phones, accent);
  return vowelsIn(phones).map((at, place, positions) => {
    const next = positions[place + 1];
    const run = phones.slice(at + 1, next);
    const isInsideWord = owners[next] === owners[at];
    const coda = isInsideWord ? run.slice(0, -1) : run.filter((_, offset) => owners[at + 1 + offset] === owners[at]);
    return { vowel: phones[at], vowelClass: classes[place], run: packRun(run), coda: packRun(coda), word: owners[at] };
  });
}

/** A word as it is said on the way to another, without the middle vowel of ev'ry or diff'rent. */
function hurried(phones) {
  const at = phones.findIndex(
    (code, place) => code === WEAK_ER && isVowel(phones[place + 1]) && !isStressed(phones[place + 1]),
  );
  return at > 0 && !isVowel(phones[at - 1]) ? phones.map((code, place) => (place === at ? PHONE.R : code)) : phones;
}

/** The ways to say `parts` (`{ word, phones }`), each as its syllables: `{ onBeat, leaning }`, as runTogether has them. */
export function waysOfSaying(parts, accent) {
  const sounds = parts.map(({ phones }, at) => (at < parts.length - 1 ? hurried(phones) : phones));
  const words = parts.map(({ word }) => word);
  const { onBeat, leaning } = runTogether(words, sounds, accent);
  const asSyllables = (way) => syllablesOf(way, accent);
  return { onBeat: onBeat.map(asSyllables), leaning: leaning.map(asSyllables) };
}

/** The spans that a listed phrase is found by. They start on the main stress of its first word that has one. */
export function spansOfPhrase(parts, accent) {
  const { onBeat, leaning } = waysOfSaying(parts, accent);
  return [...(DULL_ENDINGS.test(parts.at(-1).word) ? [] : onBeat), ...leaning]
    .map((syllables) => syllables.slice(syllables.findIndex(({ vowel }) => isPrimary(vowel))))
    .filter((span) => span.length <= LONGEST_SPAN && span[0].word < parts.length - 1);
}

/** Spans with the same vowels share a key. The last vowel is its highest digit, so keys sort by how spans end. */
export const keyOf = (span) =>
  span.reduce((key, { vowelClass }, at) => key | (vowelClass << (DIGIT_BITS * (LONGEST_SPAN - span.length + at))), 0);

/** The lowest key above those of all the spans that end in this one's vowels. */
export const keyAfter = (span) => keyOf(span) + 2 ** (DIGIT_BITS * (LONGEST_SPAN - span.length));
