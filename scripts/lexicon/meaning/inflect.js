import lemmatizer from 'wink-lemmatizer';
import { NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import {
  CLASSICAL_PLURALS,
  FALSE_INFLECTIONS,
  IRREGULAR_COMPARISONS,
  IRREGULAR_PLURALS,
  IRREGULAR_THIRD_PERSONS,
  IRREGULAR_VERBS,
  VERB_PREFIX,
  VES_PLURAL,
} from './irregular-forms.js';

const CONSONANT_THEN_Y = /[^aeiou]y$/;
const SHORT_VOWEL_THEN_CONSONANT = /(?:^|[^aeiou]|qu)[aeiouy][^aeiouwxy]$/;
const ONE_VOWEL = /^(?:qu|[^aeiou])*[aeiouy][^aeiouy]$/;

function withS(word) {
  if (CONSONANT_THEN_Y.test(word)) return [`${word.slice(0, -1)}ies`];
  if (/[sxz]$|sh$/.test(word)) return [`${word}es`];
  if (word.endsWith('ch')) return [`${word}es`, `${word}s`];
  return /[^aeiou]o$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`];
}

/** The possible spellings of a word with -ed, -ing, -er or -est. Hop gives only hopping, so hoping is left to hope. */
function withVowelSuffix(word, suffix) {
  const stem = word.slice(0, -1);
  if (word.endsWith('e')) {
    if (suffix !== 'ing') return [stem + suffix];
    if (word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
    return /(?:[eoy]e|^be|^singe)$/.test(word) ? [`${word}ing`] : [`${stem}ing`, `${word}ing`];
  }
  if (CONSONANT_THEN_Y.test(word)) return suffix === 'ing' ? [word + suffix] : [`${stem}i${suffix}`, word + suffix];
  if (word.endsWith('c')) return [`${word}k${suffix}`, word + suffix];
  const doubled = word + word.at(-1) + suffix;
  if (ONE_VOWEL.test(word) && SHORT_VOWEL_THEN_CONSONANT.test(word)) return [doubled];
  return SHORT_VOWEL_THEN_CONSONANT.test(word) || word.endsWith('l') ? [word + suffix, doubled] : [word + suffix];
}

function irregularPasts(verb, isWord) {
  if (IRREGULAR_VERBS.has(verb)) return IRREGULAR_VERBS.get(verb);
  for (let cut = 2; cut < verb.length - 1; cut++) {
    const [prefix, pasts] = [verb.slice(0, cut), IRREGULAR_VERBS.get(verb.slice(cut))];
    if (!pasts || !VERB_PREFIX.test(prefix)) continue;
    const prefixed = pasts.map((forms) => forms.map((form) => prefix + form));
    const isRegular = withVowelSuffix(verb, 'ed').some(isWord) && !prefixed[0].some((form) => form.endsWith('ed'));
    if (prefixed[0].some(isWord) && !isRegular) return prefixed;
  }
  return undefined;
}

function plurals(noun, isWord) {
  if (IRREGULAR_PLURALS.has(noun)) return IRREGULAR_PLURALS.get(noun)[0];
  const native = VES_PLURAL.test(noun) ? noun.replace(/fe?$/, 'ves') : noun.replace(/man$/, 'men');
  const classical = CLASSICAL_PLURALS.map(([ending, plural]) => noun.replace(ending, plural)).filter(
    (form) => form !== noun && isWord(form) && lemmatizer.noun(form) === noun,
  );
  // "Leafs" and "mans" are verbs, but "mediums" is as good a plural as "media".
  return native !== noun && isWord(native) ? [native] : [...withS(noun), ...classical];
}

/**
 * A single word's forms: for each of its class's INFLECTIONS, the spellings that pass `isWord`, usual one first.
 * The rules only propose, so no form is made up.
 */
export function inflect(lemma, part, isWord) {
  const real = (forms) => forms.filter((form) => isWord(form) && !FALSE_INFLECTIONS.has(form));
  if (part === NOUN) return [real(plurals(lemma, isWord))];
  if (part === VERB) {
    const [past, participle = past] = irregularPasts(lemma, isWord) ?? [real(withVowelSuffix(lemma, 'ed'))];
    const thirdPerson = IRREGULAR_THIRD_PERSONS.get(lemma)?.[0] ?? real(withS(lemma));
    return [thirdPerson, past.filter(isWord), participle.filter(isWord), real(withVowelSuffix(lemma, 'ing'))];
  }
  const degrees = IRREGULAR_COMPARISONS.get(lemma) ?? ['er', 'est'].map((end) => real(withVowelSuffix(lemma, end)));
  // Without "ownest", "owner" is no comparative.
  return degrees.every((forms) => forms.length) ? degrees : [[], []];
}
