// The words that are listed under tails close to the query's, or that rhyme with it in some other way.
import { OUT_OF_REACH } from './distance.js';
import { isOffBeat, kindsOnBeats } from './kinds.js';
import { HANDICAPS, LIMITS, limitFor } from './limits.js';
import { matchInOtherAccent, matchOfListing } from './matches.js';
import { findNearTails } from './near-tails.js';
import { costInOtherAccent, createPricer } from './pair-costs.js';
import { perfectListingsOf, tailNumberOf } from './perfect-rhymes.js';
import { USABILITY_STEP, WORD_TRAITS } from './rhyme-index.js';
import { createShortlist } from './shortlist.js';
import { BEAT, hasTwoBeats } from './tails.js';

/** What is known of a word so far. One that rhymes on the beat is never listed for a weaker reason. */
const STANDING = { unseen: 0, onBeat: 1, settled: 2 };

/** The cost at which a query's list of near rhymes ends. */
export const ceilingFor = ({ tails }) => Math.max(0, ...tails.map(({ tail }) => limitFor(LIMITS.ceiling, tail)));

/** Each word's STANDING by id, with the perfect rhymes settled, whether or not they drop their g. */
function standingsFor(index, query) {
  const { listingIds, wordFullForms } = index;
  const standings = index.scratch.fill(STANDING.unseen);
  for (const own of query.tails) {
    const listings = (own.perfect ??= perfectListingsOf(index, own));
    for (let at = 0; at < listings.length; at++) {
      const id = listingIds[listings[at]];
      standings[id] = STANDING.settled;
      if (wordFullForms[id]) standings[index.fullFormOf(id)] = STANDING.settled;
    }
  }
  return standings;
}

function addOtherAccent({ index, query, standings, shortlist, isWanted }) {
  for (const id of query.isUsualWord ? index.otherAccentRhymesOf(query.beatId) : []) {
    if (standings[id] === STANDING.settled) continue;
    standings[id] = STANDING.settled;
    const cost = costInOtherAccent(index, id);
    if (cost <= shortlist.ceiling && isWanted(id, 0, 'otherAccent')) shortlist.add(matchInOtherAccent(id, cost));
  }
}

/** `take(near)` adds the words of a tail that is near the query's tail `own`. */
function createTaker({ index, standings, shortlist, isWanted }, own, { pricesFor, handicap, twinCluster }) {
  const { tailListings, listingIds, listingBeats, listingVariants, wordCosts, wordStems } = index;
  const otherReadingCost = limitFor(HANDICAPS.looseOtherReading, own.tail);
  const opensAlike = (listing) =>
    index.listingOnsets[listing] === own.tail.onset && index.listingLeads[listing] === own.tail.lead;

  function addRun(run, near) {
    const kinds = kindsOnBeats(own.tail.beat, near.kind);
    const isShortened = near.shape !== undefined && near.shape.length < own.tail.syllables.length;
    const tailCost = near.distance + handicap + (isShortened ? HANDICAPS.droppedSyllable : 0);
    // "Brains" adds little for rain, once "brain" is among its perfect rhymes.
    const inflectedCost = near.kind === 'ending' ? limitFor(HANDICAPS.inflectedPerfect, own.tail) : 0;
    const isTwin = near.kind === 'close' && index.syllableClusters[near.start] === twinCluster;
    const twinCost = isTwin ? HANDICAPS.voicingTwin : 0;
    const prices = pricesFor(near.kind);
    const room = Math.min(LIMITS.obscure, shortlist.ceiling - prices.least - tailCost - twinCost);
    for (let listing = tailListings[run], end = tailListings[run + 1]; listing < end; listing++) {
      const id = listingIds[listing];
      if (wordCosts[id] * USABILITY_STEP > room) return;
      const kind = kinds[listingBeats[listing]];
      const standing = standings[id];
      if (kind === undefined || (standing !== STANDING.unseen && (standing === STANDING.settled || isOffBeat(kind))))
        continue;
      let cost = tailCost + (kind === near.kind ? prices : pricesFor(kind)).costOf(listing);
      if (inflectedCost && wordStems[id] && standings[wordStems[id] - 1] === STANDING.settled) cost += inflectedCost;
      if (listingVariants[listing] > 0) cost += otherReadingCost;
      if (isTwin && opensAlike(listing)) cost += twinCost;
      if (cost > shortlist.ceiling || !isWanted(id, listingVariants[listing], kind)) continue;
      if (!isOffBeat(kind)) standings[id] = STANDING.onBeat;
      shortlist.add(matchOfListing(index, listing, own, near, kind, cost));
    }
  }

  return function take(near) {
    addRun(2 * near.tail, near);
    if (near.distance === 0) addRun(2 * near.tail + 1, near);
  };
}

function addNearTo(own, search) {
  const { index, query, meterFor, shortlist, kinds } = search;
  const { pricesFor } = createPricer(index, query, own);
  const meter = own.tail.beat < BEAT.light ? meterFor(own) : undefined;
  const handicap = !query.isPhrase && hasTwoBeats(own.tail) ? HANDICAPS.bothBeats : 0;
  const take = createTaker(search, own, { pricesFor, handicap, twinCluster: meter?.twinCluster });
  if (!meter) {
    const tail = tailNumberOf(index, own);
    if (tail >= 0) take({ tail, shape: undefined, start: 0, distance: 0, kind: 'exact' });
    return;
  }
  // Whoever asks for consonant rhymes wants them on every vowel.
  const offBeatReach = own.tail.beat !== BEAT.primary ? -1 : kinds ? OUT_OF_REACH - 1 : LIMITS.furthestConsonant;
  const [onBeatLeast, offBeatLeast] = [pricesFor('close').least, pricesFor('consonant').least];
  findNearTails(index, meter, {
    take,
    furthestFor: ({ isOnBeat }) => (isOnBeat ? meter.furthest : offBeatReach),
    roomFor: ({ isOnBeat }) => shortlist.ceiling - handicap - (isOnBeat ? onBeatLeast : offBeatLeast),
  });
}

/**
 * A shortlist of about `size` matches that pass `admits(id, variant)`. A word may be in it more than once. With `kinds`,
 * only those are found, and the list runs on past its usual end.
 */
export function findNearRhymes(index, meterFor, query, { size, admits, kinds }) {
  const { wordTraits, wordFullForms } = index;
  const isWanted = (id, variant, kind) =>
    (wordTraits[id] & WORD_TRAITS.opening) === 0 &&
    (wordFullForms[id] === 0 || query.dropsG) &&
    (!kinds || kinds.includes(kind)) &&
    (!admits || admits(id, variant));
  const ceiling = ceilingFor(query) + (admits ? LIMITS.filterAllowance : 0);
  const shortlist = createShortlist(size, kinds ? OUT_OF_REACH : ceiling);
  const search = { index, query, meterFor, kinds, isWanted, shortlist, standings: standingsFor(index, query) };
  addOtherAccent(search);
  for (const own of query.tails) if (own.isMain) addNearTo(own, search);
  return shortlist;
}
