// A match is one way in which a word rhymes with the query.
import { BEAT } from './tails.js';

/**
 * The match for a listing, found from the query's tail `own`. A near rhyme also has the `near` tail that it is listed
 * under. `beat` is the weaker of the two sides', and `row` is filled in if the word is shown.
 */
export const matchOfListing = (index, listing, own, near, kind, cost) => ({
  id: index.listingIds[listing],
  variant: index.listingVariants[listing],
  kind,
  cost,
  beat: Math.max(own.tail.beat, index.listingBeats[listing]),
  own,
  near,
  listing,
  row: undefined,
});

/** The match for a word that rhymes perfectly with the query in the other accent. */
export const matchInOtherAccent = (id, cost) => ({
  id,
  variant: 0,
  kind: 'otherAccent',
  cost,
  beat: BEAT.accent,
  own: undefined,
  near: undefined,
  listing: -1,
  row: undefined,
});
