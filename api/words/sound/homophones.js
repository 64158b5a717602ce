import { isSameSound } from './as-heard.js';
import { BEAT } from './tails.js';

/** The way of saying `other` that sounds the same as the query, if there is one. */
export const sameWayOf = (query, other) =>
  other.ways.find((way) => query.ways.some((own) => isSameSound(own.phones, way.phones)));

/** `findHomophones(query)` gives `{ id, variant }` for each word that sounds the same, the most usable first. */
export function createHomophoneFinder(index, words, { listenTo }, { visitPerfect }) {
  const { listingIds, listingBeats, listingOnsets, listingLeads, wordCosts } = index;

  /** The words that match from the vowel before their main stress on. Every homophone is one. */
  function identicalRhymesOf({ ways, tails }) {
    const openings = ways
      .flatMap(({ long, short }) => [...long, ...short])
      .map(({ onset, lead }) => onset * 256 + lead);
    const ids = new Set();
    for (const own of tails) {
      visitPerfect(own, (listing) => {
        const opening = listingOnsets[listing] * 256 + listingLeads[listing];
        if (listingBeats[listing] === BEAT.primary && openings.includes(opening)) ids.add(listingIds[listing]);
      });
    }
    return [...ids];
  }

  return function findHomophones(query) {
    // Hearing a word in full is slow, and most are told apart by their length.
    const couldMatch = (phones) => query.ways.some((way) => Math.abs(way.phones.length - phones.length) <= 1);
    const wayOf = (id) =>
      id === query.beatId && !query.isPhrase ? query.ways[0] : sameWayOf(query, listenTo(words.textOf(id)));
    return identicalRhymesOf(query)
      .filter((id) => words.pronunciationsOf(id).some(couldMatch))
      .map((id) => ({ id, variant: wayOf(id)?.variant }))
      .filter(({ variant }) => variant !== undefined)
      .sort((a, b) => wordCosts[a.id] - wordCosts[b.id] || a.id - b.id);
  };
}
