import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { countSyllables, isVowel, PHONE } from '../../../api/lexicon/phones.js';
import { asHeard } from '../../../api/words/sound/as-heard.js';
import { isLeaningWord, phraseTailsOf } from '../../../api/words/sound/phrases.js';
import { TRAITS } from '../../../api/words/sound/rhyme-index.js';
import { BEAT, tailsOf } from '../../../api/words/sound/tails.js';
import { readWordNet } from '../meaning/wordnet.js';
import { gatherEvidence } from './evidence.js';
import { gatherPhrases } from './phrases.js';
import { buildSoundOrder } from './sound-order.js';
import { findLemmas, stemOf } from './stems.js';
import { buildTailSections, startsOf, toSteps } from './tail-sections.js';
import { usabilityCostOf } from './usability.js';

// Thousands of words end in -ing or -y, so only the more usable are listed under an unstressed ending.
const MOST_COST = { [BEAT.accent]: 600, [BEAT.light]: 640, [BEAT.weak]: 360 };
// A sound-alike is only of use if it is a word that people know.
const MOST_SOUND_ALIKE_COST = 640;

function wordListings({ id, word, cost, ways }) {
  const listings = [];
  for (const { phones, isUsual } of ways) {
    for (const tail of tailsOf(phones, word)) {
      if (cost > MOST_COST[tail.beat]) continue;
      if (listings.some((other) => other.tail.key === tail.key && other.tail.beat <= tail.beat)) continue;
      listings.push({ id, cost, tail, traits: isUsual ? 0 : TRAITS.rarerPronunciation });
    }
  }
  return listings;
}

/** Words as they run together in song: an H goes after a consonant (door 'inge), and a T or D between two (trus' me). */
function slurred(sounds) {
  const isConsonant = (phone) => phone !== undefined && !isVowel(phone);
  return sounds.map((phones, at) => {
    const dropsFirst = phones[0] === PHONE.HH && isConsonant(sounds[at - 1]?.at(-1));
    const endsInStop = [PHONE.T, PHONE.D].includes(phones.at(-1)) && isConsonant(phones.at(-2));
    return phones.slice(dropsFirst ? 1 : 0, endsInStop && isConsonant(sounds[at + 1]?.[0]) ? -1 : undefined);
  });
}

function phraseListings({ parts, cost }, id) {
  const texts = parts.map(({ word }) => word);
  const sounds = parts.map(({ ways }) => ways[0].phones);
  const { short, long } = phraseTailsOf(texts, sounds);
  const endsOnBeat = !isLeaningWord(texts.at(-1)) && countSyllables(sounds.at(-1)) === 1;
  const exact = long.filter(({ beat }) => beat === BEAT.primary);
  // Listed as another accent's, so that slurring makes near rhymes but never perfect ones.
  const loose = phraseTailsOf(texts, slurred(sounds))
    .long.filter(({ beat, key }) => beat === BEAT.primary && !exact.some((tail) => tail.key === key))
    .map((tail) => ({ ...tail, beat: BEAT.accent }));
  return [
    ...[...exact, ...loose].map((tail) => ({ id, cost, tail, traits: TRAITS.phrase })),
    ...(endsOnBeat ? [{ id, cost, tail: short[0], traits: TRAITS.phrase | TRAITS.lastWordOnly }] : []),
  ];
}

/** The sections behind perfect and near rhymes, sound-alikes and homophones. */
export function buildRhymeSections({ entries, offeredCount, idOf }) {
  const isWord = (text) => idOf.get(text) < offeredCount;
  const wordNet = readWordNet();
  const evidence = gatherEvidence(wordNet);
  const lemmaOf = findLemmas(wordNet, isWord);
  const words = entries.slice(0, offeredCount).map((entry, id) => ({
    ...entry,
    id,
    cost: usabilityCostOf({ ...entry, id }, { lemmaOf, wordNet, evidence }),
    ways: asHeard(entry.word, entry.pronunciations, isWord),
  }));
  const listed = words.filter(({ commonerSpelling }) => !commonerSpelling);
  const wordOf = (text) => words[idOf.get(text)];

  const rankOf = (text) => (isWord(text) && !wordOf(text).commonerSpelling ? idOf.get(text) + 1 : Infinity);
  const phrases = gatherPhrases(wordNet, evidence, rankOf)
    .filter(({ text }) => !isSlur(text) && !isExplicit(text) && !isWord(text.replaceAll(' ', '')))
    .map(({ text, cost }) => {
      const parts = text.split(' ').map(wordOf);
      const contentCosts = parts.filter((part) => part.isContent ?? part.id > 100).map((part) => part.cost);
      return { parts, cost: cost + Math.max(100, ...contentCosts) };
    });

  return {
    ...buildTailSections([...listed.flatMap(wordListings), ...phrases.flatMap(phraseListings)]),
    ...buildSoundOrder(
      listed
        .filter(({ cost }) => cost <= MOST_SOUND_ALIKE_COST)
        .map(({ id, pronunciations }) => ({ id, phones: pronunciations[0] })),
    ),
    wordCosts: Uint8Array.from(words, ({ cost }) => toSteps(cost)),
    wordStems: Uint16Array.from(words, ({ word, id }) => {
      const stemId = idOf.get(stemOf(word, lemmaOf, wordOf));
      return stemId === id ? 0 : stemId + 1;
    }),
    phraseWords: Uint16Array.from(phrases.flatMap(({ parts }) => parts.map(({ id }) => id))),
    phraseStarts: startsOf(phrases.map(({ parts }) => parts.length)),
    phraseCosts: Uint8Array.from(phrases, ({ cost }) => toSteps(cost)),
  };
}
