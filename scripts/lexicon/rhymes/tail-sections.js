// Packs the index that api/words/sound/rhyme-index.js reads.
import {
  LONGEST_TAIL,
  USABILITY_STEP,
  VOWEL_SLOTS,
  shelfOf,
  vowelSlotOf,
} from '../../../api/words/sound/rhyme-index.js';

const SHELF_COUNT = LONGEST_TAIL * VOWEL_SLOTS;

export const toSteps = (cost) => Math.max(0, Math.min(255, Math.round(cost / USABILITY_STEP)));

const clusterKey = (consonants) => String.fromCharCode(...consonants);

/** Where each of `lengths` starts when they are laid end to end, and then the total. */
export function startsOf(lengths) {
  const starts = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, at) => (starts[at + 1] = starts[at] + length));
  return starts;
}

/** Every run of consonants and each of its beginnings, the shorter first. */
function clustersIn(tails) {
  const keys = new Set(['']);
  for (const { consonants } of tails.flatMap(({ syllables }) => syllables)) {
    for (let key = clusterKey(consonants); !keys.has(key); key = key.slice(0, -1)) keys.add(key);
  }
  return [...keys].sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
}

/** `listings` are `{ id, cost, tail, traits }`. */
export function buildTailSections(listings) {
  const byKey = new Map();
  for (const listing of listings) {
    const { key, syllables } = listing.tail;
    if (syllables.length > LONGEST_TAIL) continue;
    if (!byKey.has(key)) byKey.set(key, { syllables, listings: [] });
    byKey.get(key).listings.push(listing);
  }
  const tails = [...byKey.values()];
  const clusters = clustersIn(tails);
  const clusterNumbers = new Map(clusters.map((key, number) => [key, number]));

  const tailsByShelf = new Array(SHELF_COUNT).fill(0);
  for (const tail of tails) {
    tail.packed = tail.syllables.map(
      ({ vowel, consonants }) => clusterNumbers.get(clusterKey(consonants)) * VOWEL_SLOTS + vowelSlotOf(vowel),
    );
    const shelf = shelfOf(vowelSlotOf(tail.syllables[0].vowel), tail.syllables.length);
    tail.order = String.fromCharCode(shelf, ...tail.packed);
    tail.listings.sort((a, b) => a.cost - b.cost);
    tailsByShelf[shelf]++;
  }
  tails.sort((a, b) => (a.order < b.order ? -1 : 1));

  const sorted = tails.flatMap((tail) => tail.listings);
  return {
    clusterParents: Uint16Array.from(clusters, (key) => clusterNumbers.get(key.slice(0, -1))),
    clusterSounds: Uint8Array.from(clusters, (key) => key.charCodeAt(key.length - 1)),
    shelfTails: startsOf(tailsByShelf),
    shelfSyllables: startsOf(tailsByShelf.map((count, shelf) => count * (Math.floor(shelf / VOWEL_SLOTS) + 1))),
    tailSyllables: Uint16Array.from(tails.flatMap((tail) => tail.packed)),
    tailListings: startsOf(tails.map((tail) => tail.listings.length)),
    tailCosts: Uint8Array.from(tails, (tail) => toSteps(tail.listings[0].cost)),
    listingIds: Uint16Array.from(sorted, ({ id }) => id),
    listingTraits: Uint8Array.from(sorted, ({ tail, traits }) => tail.beat | traits),
    listingOnsets: Uint8Array.from(sorted, ({ tail }) => tail.onset),
    listingLeads: Uint8Array.from(sorted, ({ tail }) => tail.lead),
  };
}
