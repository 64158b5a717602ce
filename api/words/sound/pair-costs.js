// What a query and a word cost as a pair, beyond the distance between their tails.
import { SCHWA_SOUND } from './distance.js';
import { HANDICAPS } from './limits.js';
import { USABILITY_STEP } from './rhyme-index.js';
import { BEAT, NO_LEAD, hasTwoBeats, spellingOfEnding, spellingOfTail } from './tails.js';
import { PAIR_COSTS } from './weights.js';

/** The cost of rhyming on one of the query's tails at all. */
function costOfOwnTail({ tail, isLong, handicap }) {
  const { ownSecondaryStress, otherAccent, ownLightEnding, ownWeakEnding, ownFaintEnding, longerMatch } = PAIR_COSTS;
  const byBeat = [0, ownSecondaryStress, otherAccent, ownLightEnding, ownWeakEnding, ownFaintEnding];
  return handicap + byBeat[tail.beat] + (isLong ? longerMatch : 0);
}

function costOfAnyChange(tail) {
  if (tail.syllables.length === 1) return 0;
  return hasTwoBeats(tail) ? PAIR_COSTS.looseTwoBeats : PAIR_COSTS.looseLongTail;
}

/** By a word's lead vowel, what it costs against the query's. */
function leadCostsFor({ lead }, isPhrase) {
  const { addedLead, droppedLead, phraseLead, sameLead, sameWeakLead } = PAIR_COSTS;
  const costs = new Array(NO_LEAD + 1).fill(0);
  if (lead === NO_LEAD) return costs.fill(addedLead, 0, NO_LEAD);
  costs[NO_LEAD] = droppedLead;
  costs[lead] = isPhrase ? phraseLead : lead === SCHWA_SOUND ? sameWeakLead : sameLead;
  return costs;
}

/** The cost of a word that rhymes perfectly with the query in the other accent. */
export const costInOtherAccent = ({ wordCosts }, id) => PAIR_COSTS.otherAccent + wordCosts[id] * USABILITY_STEP;

/**
 * Prices listings against one of the query's tails, their usability included. `pricesFor(kind)` gives `costOf(listing)`,
 * and about the `least` that it comes to apart from usability. `ownCost` is the part that every listing pays.
 */
export function createPricer(index, query, own) {
  const { listingIds, listingBeats, listingVariants, listingOnsets, listingLeads, listingSpellings } = index;
  const { wordCosts, wordVerseCosts, wordEndings } = index;
  const {
    secondaryStress,
    otherAccent,
    lightEnding,
    weakEnding,
    faintEnding,
    bothLight,
    looseAccent,
    rarerPronunciation,
  } = PAIR_COSTS;
  const { onset, beat, lead } = own.tail;
  const ownCost = costOfOwnTail(own);
  const exactBeatCosts = [0, secondaryStress, otherAccent, lightEnding, weakEnding, faintEnding];
  if (beat >= BEAT.light) exactBeatCosts[beat] = bothLight;
  const looseBeatCosts = [beat === BEAT.accent ? looseAccent : 0, secondaryStress, otherAccent + looseAccent];
  const leadCosts = leadCostsFor(own.tail, query.isPhrase);
  const spelling = spellingOfTail(query.lastWord, own.tail);
  const ending = spellingOfEnding(query.lastWord);

  const pricesWith = ({
    usability,
    base = ownCost,
    beatCosts = exactBeatCosts,
    sameOnset = 0,
    sameSpelling = 0,
    sameEnding = 0,
  }) => ({
    least: base + Math.min(0, leadCosts[lead], sameOnset, sameSpelling, sameEnding),
    costOf: (listing) =>
      base +
      usability[listingIds[listing]] * USABILITY_STEP +
      beatCosts[listingBeats[listing]] +
      leadCosts[listingLeads[listing]] +
      (listingVariants[listing] > 0 ? rarerPronunciation : 0) +
      (listingOnsets[listing] === onset ? sameOnset : 0) +
      (listingSpellings[listing] === spelling ? sameSpelling : 0) +
      (wordEndings[listingIds[listing]] === ending ? sameEnding : 0),
  });

  const { repeatedOnset, sameSpelling, eyeRhyme, speltEnding, alliteration, sameLastLetters } = PAIR_COSTS;
  const { longAlliteration, looseSpelling } = PAIR_COSTS;
  // Verse favours the first three kinds and song the rest, and each has its own stock of words.
  const sung = (base, beatCosts, sameOnset) =>
    pricesWith({
      usability: wordCosts,
      base,
      beatCosts,
      sameOnset,
      sameSpelling: looseSpelling,
      sameEnding: sameLastLetters,
    });
  const looseCost = ownCost + costOfAnyChange(own.tail);
  const isShort = own.tail.syllables.length === 1;
  const loose = sung(looseCost, looseBeatCosts, isShort ? alliteration : longAlliteration);
  const byKind = {
    exact: pricesWith({ usability: wordVerseCosts, sameOnset: repeatedOnset, sameSpelling }),
    consonant: pricesWith({ usability: wordVerseCosts, sameSpelling: eyeRhyme }),
    weakEnding: pricesWith({ usability: wordVerseCosts, sameSpelling: speltEnding }),
    otherAccent: sung(ownCost, exactBeatCosts, alliteration),
    close: isShort ? sung(looseCost, looseBeatCosts, alliteration + HANDICAPS.minimalPair) : loose,
  };
  return { ownCost, pricesFor: (kind) => byKind[kind] ?? loose };
}
