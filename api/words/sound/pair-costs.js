// What a query and a word cost as a pair, beyond the distance between their tails.
import { SCHWA_SOUND } from './distance.js';
import { HANDICAPS } from './limits.js';
import { USABILITY_STEP } from './rhyme-index.js';
import { BEAT, NO_LEAD, spellingOfEnding, spellingOfTail } from './tails.js';
import { PAIR_COSTS } from './weights.js';

/** The cost of rhyming on one of the query's tails at all. */
function costOfOwnTail({ tail, isLong, handicap }) {
  const { ownSecondaryStress, otherAccent, ownLightEnding, ownWeakEnding, longerMatch } = PAIR_COSTS;
  const byBeat = [0, ownSecondaryStress + HANDICAPS.laterStress, otherAccent, ownLightEnding, ownWeakEnding];
  return handicap + byBeat[tail.beat] + (isLong ? longerMatch : 0);
}

/** By a word's lead vowel, what it costs against the query's. */
function leadCostsFor({ lead }, isPhrase) {
  const { addedLead, droppedLead, phraseLead, sameLead, sameWeakLead } = PAIR_COSTS;
  const costs = new Int16Array(NO_LEAD + 1);
  if (lead === NO_LEAD) return costs.fill(addedLead, 0, NO_LEAD);
  costs[NO_LEAD] = droppedLead;
  costs[lead] = isPhrase ? phraseLead : lead === SCHWA_SOUND ? sameWeakLead : sameLead;
  return costs;
}

/**
 * Prices listings against one of the query's tails, their usability included. `pricesFor(kind)` gives `costOf(listing)`,
 * and about the `least` that it comes to apart from usability. `ownCost` is the part that every listing pays.
 */
export function createPricer(index, query, own) {
  const { listingIds, listingBeats, listingVariants, listingOnsets, listingLeads, listingSpellings } = index;
  const { wordCosts, wordVerseCosts, wordEndings } = index;
  const { secondaryStress, otherAccent, lightEnding, weakEnding, bothLight, rarerPronunciation } = PAIR_COSTS;
  const { onset, beat, lead } = own.tail;
  const ownCost = costOfOwnTail(own);
  const beatCosts = [0, secondaryStress, otherAccent, beat === BEAT.light ? bothLight : lightEnding, weakEnding];
  const leadCosts = leadCostsFor(own.tail, query.isPhrase);
  const spelling = spellingOfTail(query.lastWord, own.tail);
  const ending = spellingOfEnding(query.lastWord);

  const pricesWith = (usability, sameOnset, sameSpelling, sameEnding) => ({
    least: ownCost + Math.min(0, leadCosts[lead], sameOnset, sameSpelling, sameEnding),
    costOf: (listing) =>
      ownCost +
      usability[listingIds[listing]] * USABILITY_STEP +
      beatCosts[listingBeats[listing]] +
      leadCosts[listingLeads[listing]] +
      (listingVariants[listing] > 0 ? rarerPronunciation : 0) +
      (listingOnsets[listing] === onset ? sameOnset : 0) +
      (listingSpellings[listing] === spelling ? sameSpelling : 0) +
      (wordEndings[listingIds[listing]] === ending ? sameEnding : 0),
  });

  // Verse favours these three kinds and song the rest, and each has its own stock of words.
  const byKind = {
    exact: pricesWith(wordVerseCosts, PAIR_COSTS.repeatedOnset, PAIR_COSTS.sameSpelling, 0),
    consonant: pricesWith(wordVerseCosts, 0, PAIR_COSTS.eyeRhyme, 0),
    weakEnding: pricesWith(wordVerseCosts, 0, PAIR_COSTS.speltEnding, 0),
  };
  const sung = pricesWith(wordCosts, PAIR_COSTS.alliteration, 0, PAIR_COSTS.sameLastLetters);
  return { ownCost, pricesFor: (kind) => byKind[kind] ?? sung };
}
