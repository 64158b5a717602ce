// Puts matches in the order that a writer wants them: by cost, but varied, and with the query's own root last.
import { OUT_OF_REACH } from './distance.js';
import { CROWDING_COSTS, HANDICAPS, limitFor } from './limits.js';
import { sortByCost } from './shortlist.js';

// Past this many of one kind, a further one costs no more.
const FULL_CROWD = 16;
// These have fused with their root, so that away and way, or tonight and night, are heard as two words.
const FUSED_PREFIX = /^(?:a|be|de|to)$/;
const isBuiltOn = (word, root) => word.endsWith(root) && !FUSED_PREFIX.test(word.slice(0, -root.length));

export function createRanking(index, words) {
  const { stemOf, fullFormOf, listingOnsets, wordCosts } = index;
  // By word id, and kept from search to search, since clearing it is quicker than making it.
  const isListed = new Uint8Array(wordCosts.length);

  /** What a word from the query's own stem costs, or undefined if it only repeats the query: "times" for time. */
  function ownStemCost({ id, kind, own, listing }, { beatWord }) {
    const text = words.textOf(id);
    if (kind !== 'exact' && text[0] === beatWord[0]) return undefined;
    if (isBuiltOn(beatWord, text)) return OUT_OF_REACH;
    // Sunday and Monday rhyme from before their stem.
    if (kind === 'exact' && listingOnsets[listing] !== own.tail.onset) return 0;
    // Understand does rhyme with stand, but relocated only repeats located.
    return own?.tail.syllables.length > 1 && isBuiltOn(text, beatWord) ? OUT_OF_REACH : HANDICAPS.sameStem;
  }

  /** Each word's cheapest match, best first. */
  return function rank(matches, query) {
    const ownStem = query.beatId < 0 ? -1 : stemOf(query.beatId);
    isListed.fill(0);
    const kindCounts = { consonant: 0, weakEnding: 0, otherAccent: 0 };
    for (const { id } of query.homophones) isListed[id] = 1;

    const ranked = sortByCost(matches).filter((match) => {
      const word = fullFormOf(match.id);
      if (isListed[word] || isListed[match.id]) return false;
      isListed[word] = 1;
      const handicap = stemOf(word) === ownStem ? ownStemCost(match, query) : 0;
      if (handicap === undefined) return false;
      match.cost += handicap;
      if (match.kind in kindCounts)
        match.cost +=
          Math.min(kindCounts[match.kind]++, FULL_CROWD) * limitFor(CROWDING_COSTS[match.kind], query.tails[0].tail);
      return true;
    });
    return sortByCost(ranked);
  };
}
