// The words that are listed under the query's own tails.
import { OUT_OF_REACH } from './distance.js';
import { HANDICAPS } from './limits.js';
import { matchOfListing } from './matches.js';
import { createPricer } from './pair-costs.js';
import { createShortlist } from './shortlist.js';
import { BEAT, isPerfectOn, isStressedBeat } from './tails.js';

/** The number of one of the query's tails in the index, or -1. */
export const tailNumberOf = (index, own) => (own.number ??= index.findTail(own.tail));

/** The listings that rhyme perfectly on one of the query's tails. */
export function perfectListingsOf(index, own) {
  const { tailListings, listingBeats, listingOnsets } = index;
  const tail = isStressedBeat(own.tail.beat) ? tailNumberOf(index, own) : -1;
  const listings = [];
  if (tail < 0) return listings;
  for (let listing = tailListings[2 * tail], end = tailListings[2 * tail + 1]; listing < end; listing++) {
    const beat = listingBeats[listing];
    if (beat === BEAT.primary || isPerfectOn(own.tail, beat, listingOnsets[listing])) listings.push(listing);
  }
  return listings;
}

/** A shortlist of about `size` matches that pass `admits(id, variant)`. A word may be in it more than once. */
export function findPerfectRhymes(index, query, { size, admits }) {
  const { listingIds, listingVariants, wordFullForms } = index;
  const shortlist = createShortlist(size, OUT_OF_REACH);
  const droppedGCost = query.dropsG ? 0 : HANDICAPS.droppedG;
  for (const own of query.tails) {
    const listings = (own.perfect ??= perfectListingsOf(index, own));
    if (listings.length === 0) continue;
    const { costOf } = createPricer(index, query, own).pricesFor('exact');
    // A match from the main stress on comes first.
    const handicap = own.tail.beat === BEAT.primary ? 0 : HANDICAPS.laterStress;
    for (let at = 0; at < listings.length; at++) {
      const listing = listings[at];
      const id = listingIds[listing];
      const cost = costOf(listing) + handicap + (wordFullForms[id] ? droppedGCost : 0);
      if (cost <= shortlist.ceiling && (!admits || admits(id, listingVariants[listing])))
        shortlist.add(matchOfListing(index, listing, own, undefined, 'exact', cost));
    }
  }
  return shortlist;
}
