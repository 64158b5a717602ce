// Packs the index that api/words/sound/rhyme-index.js reads.
import { SOUND_COUNT } from '../../../api/words/sound/distance.js';
import { LONGEST_TAIL, USABILITY_STEP, shelfOf } from '../../../api/words/sound/rhyme-index.js';
import { BEAT } from '../../../api/words/sound/tails.js';
import { startsOf } from '../starts.js';

const SHELF_COUNT = LONGEST_TAIL * SOUND_COUNT;

export const toSteps = (cost) => Math.max(0, Math.min(255, Math.round(cost / USABILITY_STEP)));

const clusterKey = (consonants) => String.fromCharCode(...consonants);

/** Every run of consonants and each of its beginnings, the shorter first. */
function clustersIn(tails) {
  const keys = new Set(['']);
  for (const { consonants } of tails.flatMap(({ syllables }) => syllables)) {
    for (let key = clusterKey(consonants); !keys.has(key); key = key.slice(0, -1)) keys.add(key);
  }
  return [...keys].sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
}

/** A tail's listings in two runs, the most usable first: those that are stressed on it, and those that only end in it. */
function runsOf(listings) {
  const sorted = listings.sort((a, b) => a.cost - b.cost);
  return [sorted.filter(({ tail }) => tail.beat < BEAT.light), sorted.filter(({ tail }) => tail.beat >= BEAT.light)];
}

/** `listings` are `{ id, variant, cost, tail, spelling }`. */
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
  const clusterOf = ({ consonants }) => clusterNumbers.get(clusterKey(consonants));

  const tailsByShelf = new Array(SHELF_COUNT).fill(0);
  for (const tail of tails) {
    const shelf = shelfOf(tail.syllables[0].vowel, tail.syllables.length);
    tail.order = String.fromCharCode(shelf, ...tail.syllables.flatMap((one) => [one.vowel, clusterOf(one)]));
    tailsByShelf[shelf]++;
  }
  tails.sort((a, b) => (a.order < b.order ? -1 : 1));

  const syllables = tails.flatMap((tail) => tail.syllables);
  const runs = tails.flatMap((tail) => runsOf(tail.listings));
  const sorted = runs.flat();
  return {
    clusterParents: Uint16Array.from(clusters, (key) => clusterNumbers.get(key.slice(0, -1))),
    clusterSounds: Uint8Array.from(clusters, (key) => key.charCodeAt(key.length - 1)),
    shelfTails: startsOf(tailsByShelf),
    shelfSyllables: startsOf(tailsByShelf.map((count, shelf) => count * (Math.floor(shelf / SOUND_COUNT) + 1))),
    syllableVowels: Uint8Array.from(syllables, ({ vowel }) => vowel),
    syllableClusters: Uint16Array.from(syllables, clusterOf),
    tailListings: startsOf(runs.map((run) => run.length)),
    tailCosts: Uint8Array.from(tails, (tail) => toSteps(tail.listings[0].cost)),
    listingIds: Uint16Array.from(sorted, ({ id }) => id),
    listingVariants: Uint8Array.from(sorted, ({ variant }) => variant),
    listingBeats: Uint8Array.from(sorted, ({ tail }) => tail.beat),
    listingOnsets: Uint8Array.from(sorted, ({ tail }) => tail.onset),
    listingLeads: Uint8Array.from(sorted, ({ tail }) => tail.lead),
    listingSpellings: Uint8Array.from(sorted, ({ spelling }) => spelling),
  };
}
