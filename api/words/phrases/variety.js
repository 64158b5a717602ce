// Keeps a list of phrases from saying the query again, or one thing over and over.
import { isLeaningWord } from '../sound/phrases.js';
import { sortByCost } from '../sound/shortlist.js';
import { CROWDING_COSTS } from './costs.js';

/** The cost of using a word once more. */
function crowdingOf(counts, key, costPerUse) {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + 1);
  return Math.min(count, CROWDING_COSTS.mostUses) * costPerUse;
}

/**
 * `vary(matches, query, seen)` gives the matches that are worth showing, cheapest first, each with its word `ids`.
 * A phrase can be matched in several ways of saying it, and `seen` holds those that have been.
 */
export function createVarier(table, words, { stemOf }) {
  /** The rhyme word may end a phrase only if the word before it rhymes too: "hot spot" for top spot, not for spot. */
  function repeats(isOwn, ids, rhymedSyllables) {
    const at = ids.findIndex(isOwn);
    return at >= 0 && (at < ids.length - 1 || rhymedSyllables <= words.syllables[ids[at]]);
  }

  return function vary(matches, { beatId, beatWord, lastWord }, seen) {
    const beatStem = beatId < 0 ? -1 : stemOf(beatId);
    const isOwn = (id) => stemOf(id) === beatStem || (words.syllables[id] > 1 && beatWord.endsWith(words.textOf(id)));
    const [firstCounts, lastCounts, bothCounts] = [new Map(), new Map(), new Map()];
    let leaningCount = 0;
    const kept = [];
    for (const { phrase, cost, rhymedSyllables } of sortByCost(matches)) {
      const ids = table.wordsOf(phrase);
      const name = String.fromCharCode(...ids);
      if (seen.has(name) || repeats(isOwn, ids, rhymedSyllables)) continue;
      seen.add(name);
      const lastId = ids[ids.length - 1];
      const [first, last] = [stemOf(ids[0]), stemOf(lastId)];
      // Any verb takes any pronoun, so there are dozens of these: catch him, ask them, pass it.
      const leansLoosely = beatWord === lastWord && rhymedSyllables === 0 && isLeaningWord(words.textOf(lastId));
      const crowding =
        crowdingOf(firstCounts, first, CROWDING_COSTS.firstWord) +
        crowdingOf(lastCounts, last, CROWDING_COSTS.lastWord) +
        crowdingOf(bothCounts, String.fromCharCode(first, last), CROWDING_COSTS.bothWords) +
        (leansLoosely ? ++leaningCount * CROWDING_COSTS.leaningEnd : 0);
      kept.push({ ids, cost: cost + crowding });
    }
    return sortByCost(kept);
  };
}
