// What a query and a word cost as a pair, beyond the distance between their tails.
import { SCHWA_SOUND } from './distance.js';
import { HANDICAPS } from './limits.js';
import { USABILITY_STEP } from './rhyme-index.js';
import { BEAT, NO_LEAD, spellingOfTail } from './tails.js';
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

/** What a word earns for being spelt like the query. Between different vowels, that makes an eye rhyme. */
export function spellingRewardFor(kind) {
  if (kind === 'exact') return PAIR_COSTS.sameSpelling;
  if (kind === 'consonant') return PAIR_COSTS.eyeRhyme;
  return kind === 'weakEnding' ? PAIR_COSTS.speltEnding : 0;
}

/**
 * Prices listings against one of the query's tails. `costOf` includes the word's usability, `ownCost` is the part that
 * every listing pays, and `least` is about the lowest that any pays apart from its usability and spelling.
 */
export function createPricer(index, query, own) {
  const { listingIds, listingBeats, listingVariants, listingOnsets, listingLeads, listingSpellings, wordCosts } = index;
  const { secondaryStress, otherAccent, lightEnding, weakEnding, bothLight } = PAIR_COSTS;
  const { rarerPronunciation, repeatedOnset } = PAIR_COSTS;
  const { onset, beat, lead } = own.tail;
  const ownCost = costOfOwnTail(own);
  const beatCosts = [0, secondaryStress, otherAccent, beat === BEAT.light ? bothLight : lightEnding, weakEnding];
  const leadCosts = leadCostsFor(own.tail, query.isPhrase);
  const spelling = spellingOfTail(query.lastWord, own.tail);

  const costOf = (listing, spellingReward) =>
    ownCost +
    wordCosts[listingIds[listing]] * USABILITY_STEP +
    beatCosts[listingBeats[listing]] +
    leadCosts[listingLeads[listing]] +
    (listingVariants[listing] > 0 ? rarerPronunciation : 0) +
    (listingOnsets[listing] === onset ? repeatedOnset : 0) +
    (listingSpellings[listing] === spelling ? spellingReward : 0);

  return { costOf, ownCost, least: ownCost + Math.min(0, leadCosts[lead]) };
}
