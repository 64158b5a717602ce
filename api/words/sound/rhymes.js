// Gathers the words that are listed under a query's tails, and under the tails close to them.
import { bestOf } from '../../order/best-of.js';
import { OUT_OF_REACH } from './distance.js';
import { HANDICAPS, LIMITS } from './limits.js';
import { findNearTails } from './near-tails.js';
import { createPricer } from './pair-costs.js';
import { USABILITY_STEP, WORD_TRAITS } from './rhyme-index.js';
import { createShortlist } from './shortlist.js';
import { createTailMeters } from './tail-distance.js';
import { BEAT, isPerfectOn, isStressedBeat } from './tails.js';
import { PAIR_COSTS } from './weights.js';

/**
 * The kind of rhyme between a tail of the query and a listing on `beat`, whose sounds alone would make it `kind`; or
 * undefined if the two are no rhyme.
 */
function kindOnBeats(ownBeat, beat, kind) {
  if (ownBeat >= BEAT.light || beat >= BEAT.light) {
    const isCarried = isStressedBeat(ownBeat) || isStressedBeat(beat) || (ownBeat !== BEAT.weak && beat === ownBeat);
    return isCarried && kind === 'exact' ? 'weakEnding' : undefined;
  }
  if (kind === 'consonant') return ownBeat === BEAT.primary && beat === BEAT.primary ? kind : undefined;
  if (ownBeat === BEAT.accent || beat === BEAT.accent) {
    if (ownBeat !== BEAT.primary && beat !== BEAT.primary) return undefined;
    return kind === 'exact' ? 'otherAccent' : kind;
  }
  // The same sounds that are no perfect rhyme are a shared suffix: radio, studio.
  return kind === 'exact' ? 'weakEnding' : kind;
}

/**
 * Each search gives a shortlist of about `size` matches, `{ id, variant, kind, cost }`, that pass `admits(id, variant)`.
 * A word may be in it more than once.
 */
export function createRhymer(index) {
  const { tailListings, listingIds, listingBeats, listingVariants, listingOnsets } = index;
  const { wordCosts, wordStems, wordTraits, wordFullForms, syllableVowels, syllableClusters } = index;
  const meterFor = createTailMeters(index);

  const numberOf = (own) => (own.number ??= index.findTail(own.tail));

  const matchOf = (listing, kind, cost, own, near) => ({
    id: listingIds[listing],
    variant: listingVariants[listing],
    kind,
    cost,
    beat: Math.max(own?.tail.beat ?? 0, listingBeats[listing]),
    own,
    near,
    listing,
    row: undefined,
  });

  /** Calls `visit(listing)` for each listing that rhymes perfectly on one of the query's tails. */
  function visitPerfect(own, visit) {
    const tail = isStressedBeat(own.tail.beat) ? numberOf(own) : -1;
    if (tail < 0) return;
    for (let listing = tailListings[2 * tail], end = tailListings[2 * tail + 1]; listing < end; listing++) {
      if (isPerfectOn(own.tail, listingBeats[listing], listingOnsets[listing])) visit(listing);
    }
  }

  function findPerfect(query, { size, admits }) {
    const shortlist = createShortlist(size, OUT_OF_REACH);
    for (const own of query.tails) {
      const { costOf } = createPricer(index, query, own).pricesFor('exact');
      // A match from the main stress on comes first.
      const handicap = own.tail.beat === BEAT.primary ? 0 : HANDICAPS.laterStress;
      visitPerfect(own, (listing) => {
        const cost = costOf(listing) + handicap;
        if (cost <= shortlist.ceiling && (!admits || admits(listingIds[listing], listingVariants[listing])))
          shortlist.add(matchOf(listing, 'exact', cost, own, undefined));
      });
    }
    return shortlist;
  }

  /** By id, 1 for the words that are perfect rhymes, with or without their g. */
  function markPerfect(query) {
    const isTaken = new Uint8Array(wordCosts.length);
    for (const own of query.tails) {
      visitPerfect(own, (listing) => {
        const id = listingIds[listing];
        isTaken[id] = 1;
        if (wordFullForms[id]) isTaken[index.fullFormOf(id)] = 1;
      });
    }
    return isTaken;
  }

  const isNearWord = (query, id) =>
    (wordTraits[id] & WORD_TRAITS.opening) === 0 && (query.dropsG || wordFullForms[id] === 0);

  function addOtherAccent(query, isTaken, shortlist, { admits, kinds }) {
    for (const id of query.isUsualWord ? index.otherAccentRhymesOf(query.beatId) : []) {
      if (isTaken[id] || !isNearWord(query, id)) continue;
      isTaken[id] = 1;
      const cost = PAIR_COSTS.otherAccent + wordCosts[id] * USABILITY_STEP;
      if (cost <= shortlist.ceiling && (!kinds || kinds.includes('otherAccent')) && (!admits || admits(id, 0)))
        shortlist.add({ ...matchOf(0, 'otherAccent', cost), id, variant: 0, beat: BEAT.primary });
    }
  }

  function addNearTo(own, query, isTaken, shortlist, { admits, kinds }) {
    const { pricesFor } = createPricer(index, query, own);
    const ownBeat = own.tail.beat;

    function addListings(first, end, near) {
      const kindsByBeat = Object.values(BEAT).map((beat) => kindOnBeats(ownBeat, beat, near.kind));
      const { least } = pricesFor(near.distance === 0 ? 'weakEnding' : near.kind);
      const room = Math.min(LIMITS.obscure, shortlist.ceiling - least - near.distance) / USABILITY_STEP;
      for (let listing = first; listing < end; listing++) {
        const id = listingIds[listing];
        if (wordCosts[id] > room) return;
        const kind = kindsByBeat[listingBeats[listing]];
        if (kind === undefined || isTaken[id]) continue;
        // "Brains" adds little for rain, once "brain" is among its perfect rhymes.
        const handicap = near.kind === 'ending' && isTaken[wordStems[id] - 1] ? HANDICAPS.inflectedPerfect : 0;
        const cost = near.distance + pricesFor(kind).costOf(listing) + handicap;
        if (cost > shortlist.ceiling || !isNearWord(query, id) || (kinds && !kinds.includes(kind))) continue;
        if (!admits || admits(id, listingVariants[listing])) shortlist.add(matchOf(listing, kind, cost, own, near));
      }
    }

    function take(near) {
      addListings(tailListings[2 * near.tail], tailListings[2 * near.tail + 1], near);
      if (near.distance === 0) addListings(tailListings[2 * near.tail + 1], tailListings[2 * near.tail + 2], near);
    }

    if (ownBeat >= BEAT.light) {
      if (numberOf(own) >= 0) take({ tail: own.number, shape: undefined, start: 0, distance: 0, kind: 'exact' });
      return;
    }
    const meter = meterFor(own);
    // Whoever asks for consonant rhymes wants them on every vowel.
    const offBeatReach = ownBeat !== BEAT.primary ? -1 : meter.furthest + (kinds ? LIMITS.furthest[0] : 0);
    findNearTails(index, meter, {
      take,
      furthestFor: ({ isOnBeat }) => (isOnBeat ? meter.furthest : offBeatReach),
      roomFor: ({ isOnBeat }) => shortlist.ceiling - pricesFor(isOnBeat ? 'close' : 'consonant').least,
    });
  }

  /** With `kinds`, only those are found, and the list runs on past its usual end. */
  function findNear(query, options) {
    const shortlist = createShortlist(options.size, options.kinds ? OUT_OF_REACH : LIMITS.ceiling);
    const isTaken = markPerfect(query);
    addOtherAccent(query, isTaken, shortlist, options);
    for (const own of query.tails) if (own.isMain) addNearTo(own, query, isTaken, shortlist, options);
    return shortlist;
  }

  /** `(match) => cost` for the matches found for a query, by the weights as they now are. */
  function repricerFor(query) {
    const tools = new Map(query.tails.map((own) => [own, { ...createPricer(index, query, own), ...meterFor(own) }]));
    return ({ id, kind, own, near, listing }) => {
      if (!own) return PAIR_COSTS.otherAccent + wordCosts[id] * USABILITY_STEP;
      const { pricesFor, shapeOf, distanceTo } = tools.get(own);
      const shape = near?.shape && shapeOf(near.shape.vowel, near.shape.length);
      const distance = shape ? distanceTo(shape, syllableVowels, syllableClusters, near.start, Infinity) : 0;
      return distance + pricesFor(kind).costOf(listing);
    };
  }

  /** The cheapest near rhyme, `{ kind, cost }` apart from usability, that tails from outside the index make; if any. */
  function judgeTails(query, tails) {
    const verdicts = query.tails.flatMap((own) => {
      const meter = meterFor(own);
      const { ownCost } = createPricer(index, query, own);
      return tails.map(({ beat, syllables }) => {
        const vowels = syllables.map(({ vowel }) => vowel);
        const clusters = syllables.map(({ consonants }) => index.clusterOf(consonants));
        const shape = meter.shapeOf(vowels[0], vowels.length);
        if (clusters.includes(-1)) return undefined;
        const distance = meter.distanceTo(shape, vowels, clusters, 0, meter.furthest);
        const kind = kindOnBeats(own.tail.beat, beat, meter.kindOf(shape, vowels, clusters, 0, distance));
        return kind && distance <= meter.furthest ? { kind, cost: ownCost + distance } : undefined;
      });
    });
    return bestOf(verdicts.filter(Boolean), ({ cost }) => -cost);
  }

  return { findPerfect, findNear, visitPerfect, repricerFor, judgeTails };
}
