// Scores the words and phrases listed under a query's tails, and under the tails close to them.
import { offerNearTails } from './near-tails.js';
import { KIND } from './ranking.js';
import { FIRST_PHRASE, TRAITS, USABILITY_STEP } from './rhyme-index.js';
import { BEAT, NO_LEAD, isStressedBeat } from './tails.js';
import { PAIR_COSTS, SOUND_COSTS, TAIL_SHARES } from './weights.js';

const { beat: BEAT_BITS, phrase: PHRASE, lastWordOnly: LAST_WORD_ONLY, rarerPronunciation: RARER } = TRAITS;
const VOWEL_LETTERS = Array.from('aeiou', (letter) => letter.charCodeAt(0));

/** The letters of a word's last `length` syllables, from the vowel on: "oved" in loved, "even" in seven. */
function spellingOfTail(word, length) {
  const syllables = word.match(/[aeiouy]+(?:[^aeiouy]+e[sd]?$|[^aeiouy]*)/g) ?? [word];
  return Array.from(syllables.slice(-length).join(''), (letter) => letter.charCodeAt(0));
}

/** What one of the query's tails asks of a listing. Beats past `lastBeat` are not taken. */
function aimFor(query, { tail, cost }, lastBeat) {
  const { secondaryStress, otherAccent, lightEnding, weakEnding, sameEnding } = PAIR_COSTS;
  const beatCosts = [0, secondaryStress, otherAccent, lightEnding, weakEnding];
  const ownCost = cost + beatCosts[tail.beat];
  const isUnstressed = tail.beat >= BEAT.light;
  if (isUnstressed) beatCosts[tail.beat] = sameEnding;
  const leadReward = query.isPhrase ? PAIR_COSTS.phraseLeadVowel : PAIR_COSTS.leadVowel;
  return {
    ownCost,
    beatCosts,
    lastBeat,
    isUnstressed,
    isLong: tail.syllables.length > 1,
    onset: tail.onset,
    lead: tail.lead === NO_LEAD ? -1 : tail.lead,
    leadReward: tail.lead === NO_LEAD ? 0 : leadReward,
    spelling: spellingOfTail(query.lastWord, tail.syllables.length),
  };
}

const spellingRewardFor = (vowelCost) => (((TAIL_SHARES.eyeRhyme - 100) * vowelCost) / 100) | 0;

export function createRhymer(index, words, distance, ranking) {
  const { tailListings, listingIds, listingTraits, listingOnsets, listingLeads, wordCosts, phraseCosts } = index;
  const { records, starts } = words;
  const { repeatedOnset, rarerPronunciation, sameSpelling } = PAIR_COSTS;
  let aim;

  function isSpeltAlike(id, spelling) {
    let at = starts[id + 1];
    for (let letter = spelling.length - 1; letter >= 0; letter--) if (records[--at] !== spelling[letter]) return false;
    return !VOWEL_LETTERS.includes(records[at - 1]);
  }

  /** Offers a tail's listings. `vowelCost` is the part of `tailCost` that its first vowel accounts for. */
  function offerListings(tail, tailCost, vowelCost) {
    const { beatCosts, lastBeat, onset, lead, leadReward } = aim;
    const baseCost = aim.ownCost + tailCost;
    const spellingReward = tailCost === 0 ? sameSpelling : spellingRewardFor(vowelCost);
    const room = ranking.ceiling - baseCost - leadReward - spellingReward;
    const vowelKind = vowelCost > SOUND_COSTS.mergedVowel ? KIND.consonantRhyme : KIND.plain;
    const tailKind = aim.isUnstressed ? KIND.unstressedEnding : vowelKind;
    for (let at = tailListings[tail], end = tailListings[tail + 1]; at < end; at++) {
      const id = listingIds[at];
      const traits = listingTraits[at];
      const beat = traits & BEAT_BITS;
      let cost = (traits & PHRASE ? phraseCosts[id] : wordCosts[id]) * USABILITY_STEP;
      if (cost > room) break;
      cost += beatCosts[beat];
      if (cost > room || beat > lastBeat) continue;
      const isSameLead = listingLeads[at] === lead;
      cost += isSameLead ? baseCost + leadReward : baseCost;
      if (traits & RARER) cost += rarerPronunciation;
      if (listingOnsets[at] === onset) cost += repeatedOnset;
      if ((traits & PHRASE) === 0) {
        if (spellingReward !== 0 && isSpeltAlike(id, aim.spelling)) cost += spellingReward;
        ranking.offer(id, cost, beat >= BEAT.light ? KIND.unstressedEnding : tailKind);
      } else if (tailKind === KIND.plain && (traits & LAST_WORD_ONLY ? isSameLead : aim.isLong)) {
        // A phrase has to match on more than one syllable to be worth its extra words.
        ranking.offer(FIRST_PHRASE + id, cost, KIND.phrase);
      }
    }
  }

  /** The most that a tail's distance and a word's usability may cost together and still be placed. */
  const roomFor = (vowelCost) => ranking.ceiling - aim.ownCost - aim.leadReward - spellingRewardFor(vowelCost);
  const scorer = { roomFor, offerListings };

  /** Calls `visit(number, own)` for each of the query's stressed tails that the index holds. */
  function visitOwnTails(query, visit) {
    for (const own of query.tails) {
      if (!isStressedBeat(own.tail.beat)) continue;
      own.number ??= index.findTail(own.tail.syllables);
      if (own.number >= 0) visit(own.number, own);
    }
  }

  function offerPerfect(query) {
    visitOwnTails(query, (tail, own) => {
      aim = aimFor(query, own, BEAT.secondary);
      offerListings(tail, 0, 0);
    });
  }

  function offerNear(query) {
    visitOwnTails(query, (tail) => {
      for (let at = tailListings[tail]; at < tailListings[tail + 1]; at++) {
        const traits = listingTraits[at];
        if (isStressedBeat(traits & BEAT_BITS)) ranking.exclude(listingIds[at] + (traits & PHRASE ? FIRST_PHRASE : 0));
      }
    });
    for (const own of query.tails) {
      if (!own.isMain) continue;
      aim = aimFor(query, own, BEAT.weak);
      if (roomFor(0) > 0) offerNearTails(index, distance, own.tail, scorer);
    }
  }

  /** The ids of the words that match the query from the vowel before their main stress on. Every homophone is one. */
  function identicalRhymesOf(query) {
    const tails = query.ways.flatMap(({ long, short }) => [...long, ...short]);
    const openings = tails.map(({ onset, lead }) => onset * 256 + lead);
    const ids = new Set();
    visitOwnTails(query, (tail) => {
      for (let at = tailListings[tail]; at < tailListings[tail + 1]; at++) {
        if (listingTraits[at] & (BEAT_BITS | PHRASE)) continue;
        if (openings.includes(listingOnsets[at] * 256 + listingLeads[at])) ids.add(listingIds[at]);
      }
    });
    return [...ids];
  }

  return { offerPerfect, offerNear, identicalRhymesOf };
}
