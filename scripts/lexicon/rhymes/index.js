import { asHeard } from '../../../api/words/sound/as-heard.js';
import { USABILITY_STEP } from '../../../api/words/sound/rhymes.js';
import { BEAT, isStressedBeat, tailsOf } from '../../../api/words/sound/tails.js';
import { buildSoundOrder } from './sound-order.js';
import { buildTailSections } from './tail-sections.js';

// Thousands of words end in -ing or -y, so only the more usable are listed under an unstressed ending.
const MOST_COST = { [BEAT.light]: 800, [BEAT.weak]: 600 };

const toByte = (cost) => Math.max(0, Math.min(255, Math.round(cost / USABILITY_STEP)));

function listingsOf({ id, cost, ways }) {
  const listings = [];
  for (const { phones, isUsual } of ways) {
    for (const tail of tailsOf(phones)) {
      if (!isStressedBeat(tail.beat) && cost > MOST_COST[tail.beat]) continue;
      if (listings.some((other) => other.tail.key === tail.key && other.tail.beat <= tail.beat)) continue;
      listings.push({ id, cost, tail, isUsual, isPhrase: false });
    }
  }
  return listings;
}

/** The sections behind perfect and near rhymes, sound-alikes and homophones. */
export function buildRhymeSections({ entries, offeredCount, idOf }) {
  const isWord = (text) => idOf.get(text) < offeredCount;
  const words = entries.slice(0, offeredCount).map((entry, id) => ({
    ...entry,
    id,
    cost: toByte(90 * Math.log((id + 300) / 300) + (/^(the|a|of|and|an)$/.test(entry.word) ? 400 : 0)) * USABILITY_STEP,
    ways: asHeard(entry.word, entry.pronunciations, isWord),
  }));
  const listed = words.filter(({ commonerSpelling }) => !commonerSpelling);
  return {
    ...buildTailSections(listed.flatMap(listingsOf)),
    ...buildSoundOrder(listed.map(({ id, pronunciations }) => ({ id, phones: pronunciations[0] }))),
    wordCosts: Uint8Array.from(words, ({ cost }) => toByte(cost)),
    wordStems: new Uint16Array(offeredCount),
    phraseWords: new Uint16Array(0),
    phraseStarts: new Uint32Array(1),
    phraseCosts: new Uint8Array(0),
  };
}
