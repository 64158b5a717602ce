// Packs the index that api/words/sound/rhyme-index.js reads.
import { LONGEST_TAIL, VOWEL_SLOTS, shelfOf, vowelSlotOf } from '../../../api/words/sound/rhyme-index.js';

const SHELF_COUNT = LONGEST_TAIL * VOWEL_SLOTS;

const clusterKey = (consonants) => String.fromCharCode(...consonants);

/** Where each of `lengths` starts when they are laid end to end, and then the total. */
export function startsOf(lengths) {
  const starts = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, at) => (starts[at + 1] = starts[at] + length));
  return starts;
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
  const clusters = [
    ...new Set(tails.flatMap((tail) => tail.syllables.map(({ consonants }) => clusterKey(consonants)))),
  ].sort();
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
    clusterSounds: Uint8Array.from(clusters.join(''), (sound) => sound.charCodeAt(0)),
    clusterStarts: startsOf(clusters.map((key) => key.length)),
    shelfTails: startsOf(tailsByShelf),
    shelfSyllables: startsOf(tailsByShelf.map((count, shelf) => count * (Math.floor(shelf / VOWEL_SLOTS) + 1))),
    tailSyllables: Uint16Array.from(tails.flatMap((tail) => tail.packed)),
    tailListings: startsOf(tails.map((tail) => tail.listings.length)),
    listingIds: Uint16Array.from(sorted, ({ id }) => id),
    listingTraits: Uint8Array.from(sorted, ({ tail, traits }) => tail.beat | traits),
    listingOnsets: Uint8Array.from(sorted, ({ tail }) => tail.onset),
    listingLeads: Uint8Array.from(sorted, ({ tail }) => tail.lead),
  };
}
