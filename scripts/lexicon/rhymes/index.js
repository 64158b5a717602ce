import { LIMITS } from '../../../api/words/sound/limits.js';
import { WORD_TRAITS } from '../../../api/words/sound/rhyme-index.js';
import { BEAT, spellingOfEnding, spellingOfTail, tailsOf } from '../../../api/words/sound/tails.js';
import { buildPhraseSections } from '../phrases/index.js';
import { buildOtherAccentRing } from './other-accent.js';
import { describeRhymeWords } from './rhyme-words.js';
import { buildSoundOrder } from './sound-order.js';
import { buildTailSections, toSteps } from './tail-sections.js';
import { priceWords } from './usability.js';
import { OPENING_WORDS, isFiller } from './word-classes.js';

// Thousands of words end in -ing or -y, so only the more usable are listed under an unstressed ending.
const MOST_COST = { [BEAT.accent]: 600, [BEAT.light]: 640, [BEAT.weak]: 400, [BEAT.faint]: 640 };

function listingsOf({ id, word, cost, verseCost, ways }) {
  const listings = [];
  for (const { phones, variant } of ways) {
    for (const tail of tailsOf(phones)) {
      if (Math.min(cost, verseCost) > MOST_COST[tail.beat]) continue;
      if (listings.some((other) => other.tail.key === tail.key && other.tail.beat <= tail.beat)) continue;
      listings.push({ id, variant, cost, tail, spelling: spellingOfTail(word, tail) });
    }
  }
  return listings;
}

const traitBitsOf = ({ word, isClinical }) =>
  (isFiller(word) ? WORD_TRAITS.filler : 0) |
  (OPENING_WORDS.has(word) ? WORD_TRAITS.opening : 0) |
  (isClinical ? WORD_TRAITS.clinical : 0);

const isListed = ({ commonerSpelling }) => !commonerSpelling;

/** The sections behind homophones and the perfect and near rhymes that are single words. */
export function buildWordRhymeSections(words) {
  const listed = words.filter(isListed);
  const idUnlessOwn = (field) => Uint16Array.from(words, (word) => (word[field] === word.id ? 0 : word[field] + 1));
  return {
    ...buildTailSections(listed.flatMap(listingsOf)),
    otherAccentRing: buildOtherAccentRing(
      listed.filter(({ cost }) => cost <= LIMITS.obscure),
      words.length,
    ),
    wordCosts: Uint8Array.from(words, ({ cost }) => toSteps(cost)),
    wordVerseCosts: Uint8Array.from(words, ({ verseCost }) => toSteps(verseCost)),
    wordEndings: Uint8Array.from(words, ({ word }) => spellingOfEnding(word)),
    wordTraits: Uint8Array.from(words, traitBitsOf),
    wordStems: idUnlessOwn('stemId'),
    wordFullForms: idUnlessOwn('fullId'),
  };
}

/** Every section that depends on how the vocabulary is pronounced. */
export function buildRhymeSections(vocabulary) {
  const words = priceWords(describeRhymeWords(vocabulary));
  const sounds = words
    .filter(isListed)
    .map(({ id, cost, ways: [{ phones, variant }] }) => ({ id, phones, variant, cost }));
  return { ...buildWordRhymeSections(words), ...buildSoundOrder(sounds), ...buildPhraseSections(words, vocabulary) };
}
