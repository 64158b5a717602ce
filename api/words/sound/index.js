// The four searches for single words by sound. A word is in only the first that fits of homophone, perfect and near.
import { createHomophoneFinder } from './homophones.js';
import { createJudge } from './judge.js';
import { findNearRhymes } from './near-rhymes.js';
import { findPerfectRhymes } from './perfect-rhymes.js';
import { createRanking } from './ranking.js';
import { openRhymeIndex } from './rhyme-index.js';
import { createSeating } from './seating.js';
import { createSoundAlikeFinder } from './sound-alikes.js';
import { createTailMeters } from './tail-distance.js';

export function createSoundSearch(sections, words, listener) {
  const index = openRhymeIndex(sections);
  const meterFor = createTailMeters(index);
  const rank = createRanking(index, words);
  const findHomophones = createHomophoneFinder(index, words, listener);
  const findSoundAlikes = createSoundAlikeFinder(sections, words);

  /**
   * `{ matches, hasMore }`, best first, each match an `{ id, variant }`. Rhymes also have a `kind` and a `cost`, and
   * `options` are findNearRhymes's.
   */
  function find(query, type, options) {
    query.homophones ??= findHomophones(query);
    if (type === 'homophone') return { matches: query.homophones, hasMore: false };
    if (type === 'soundAlike') {
      const homophones = query.homophones.map(({ id }) => id);
      const ids = Array.from(findSoundAlikes(query)).filter((id) => !homophones.includes(id));
      return { matches: ids.map((id) => ({ id, variant: 0 })), hasMore: false };
    }
    const shortlist =
      type === 'perfect' ? findPerfectRhymes(index, query, options) : findNearRhymes(index, meterFor, query, options);
    return { matches: shortlist.settled(rank(shortlist.matches(), query)), hasMore: shortlist.isCut };
  }

  return { find, judge: createJudge(index, meterFor, words.accent), ...createSeating(index), isFiller: index.isFiller };
}
