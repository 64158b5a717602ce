// Scores the words and phrases listed under a query's tails, and under the tails close to them.
import { visitNearTails } from './near-tails.js';
import { FIRST_PHRASE, TRAITS, USABILITY_STEP } from './rhyme-index.js';
import { BEAT, NO_LEAD, isStressedBeat } from './tails.js';
import { PAIR_COSTS } from './weights.js';

/** Tails further apart than this do not rhyme, however few others there are. */
const FURTHEST_RHYME = 720;
const EYE_RHYME_LETTERS = 3;

/** What starting on each BEAT costs. */
const beatCosts = () => [0, PAIR_COSTS.secondaryStress, PAIR_COSTS.lightEnding, PAIR_COSTS.weakEnding];

export function createRhymer(index, words, distance) {
  const { tailListings, listingIds, listingTraits, listingOnsets, listingLeads, wordCosts, phraseCosts } = index;
  const { records, starts, syllables: syllableCounts } = words;

  function endsLike(id, text) {
    for (let back = 1; back <= EYE_RHYME_LETTERS; back++) {
      if (records[starts[id + 1] - back] !== text.charCodeAt(text.length - back)) return false;
    }
    return true;
  }

  /** Returns `offerListings(tail, cost, isSameVowel)`, which scores a tail's listings against the query's `own` tail. */
  function createScorer(query, own, ranking, lastBeat, skipped) {
    const { repeatedOnset, syllableDifference, eyeRhyme, rarerPronunciation } = PAIR_COSTS;
    const costsByBeat = beatCosts();
    const ownCost = own.cost + costsByBeat[own.beat];
    const leadReward = own.lead === NO_LEAD ? 0 : PAIR_COSTS.leadVowel * (query.isPhrase ? 2 : 1);
    const { onset, lead, syllableCount } = own;
    const isMultisyllabic = own.syllables.length > 1;

    function offerListings(tail, tailCost, isSameVowel) {
      const baseCost = ownCost + tailCost;
      const leastCost = baseCost + leadReward + (isSameVowel ? 0 : eyeRhyme);
      for (let at = tailListings[tail], end = tailListings[tail + 1]; at < end; at++) {
        const id = listingIds[at];
        const traits = listingTraits[at];
        const isPhrase = (traits & TRAITS.phrase) !== 0;
        let cost = (isPhrase ? phraseCosts[id] : wordCosts[id]) * USABILITY_STEP;
        if (leastCost + cost > ranking.ceiling) break;
        const entry = isPhrase ? FIRST_PHRASE + id : id;
        if ((traits & TRAITS.beat) > lastBeat || skipped.has(entry)) continue;
        const isSameLead = leadReward !== 0 && listingLeads[at] === lead;
        if (isPhrase) {
          // A phrase has to match on more than one syllable to be worth its extra words.
          if (!isSameVowel || !(traits & TRAITS.lastWordOnly ? isSameLead : isMultisyllabic)) continue;
        } else {
          cost += Math.abs(syllableCounts[id] - syllableCount) * syllableDifference;
          if (!isSameVowel && endsLike(id, query.lastWord)) cost += eyeRhyme;
        }
        cost += baseCost + costsByBeat[traits & TRAITS.beat];
        if (traits & TRAITS.rarerPronunciation) cost += rarerPronunciation;
        if (listingOnsets[at] === onset) cost += repeatedOnset;
        ranking.offer(entry, isSameLead ? cost + leadReward : cost);
      }
    }

    return { offerListings, reach: () => Math.min(FURTHEST_RHYME, ranking.ceiling - ownCost - leadReward) };
  }

  const stressedTailsOf = (query) => query.tails.filter(({ beat }) => isStressedBeat(beat));

  /** Calls `visit(entry, listing, own)` for everything that shares one of the query's stressed tails. */
  function visitPerfect(query, visit) {
    for (const own of stressedTailsOf(query)) {
      const tail = index.findTail(own.syllables);
      if (tail < 0) continue;
      for (let at = tailListings[tail]; at < tailListings[tail + 1]; at++) {
        if (!isStressedBeat(listingTraits[at] & TRAITS.beat)) continue;
        visit(listingIds[at] + (listingTraits[at] & TRAITS.phrase ? FIRST_PHRASE : 0), at, own);
      }
    }
  }

  return {
    offerPerfect(query, ranking) {
      for (const own of stressedTailsOf(query)) {
        const tail = index.findTail(own.syllables);
        if (tail >= 0) createScorer(query, own, ranking, BEAT.secondary, new Set()).offerListings(tail, 0, true);
      }
    },

    offerNear(query, ranking) {
      const perfect = new Set();
      visitPerfect(query, (entry) => perfect.add(entry));
      for (const own of query.tails) {
        // Two weak endings (baby, city) are no rhyme at all.
        const lastBeat = own.beat === BEAT.weak ? BEAT.light : BEAT.weak;
        const { offerListings, reach } = createScorer(query, own, ranking, lastBeat, perfect);
        if (reach() >= 0) visitNearTails(index, distance, own.syllables, reach, offerListings);
      }
    },

    /** Offers the words whose stressed syllable opens like the query's too. Every homophone is among them. */
    offerIdentical(query, ranking) {
      visitPerfect(query, (entry, at, own) => {
        const isAlike = listingOnsets[at] === own.onset && listingLeads[at] === own.lead;
        if (isAlike && entry < FIRST_PHRASE) ranking.offer(entry, wordCosts[entry] * USABILITY_STEP);
      });
    },
  };
}
