// The four searches for single words by sound. A word is in only the first that fits of homophone, perfect and near.
import { createHomophoneFinder, sameWayOf } from './homophones.js';
import { createRanking } from './ranking.js';
import { openRhymeIndex } from './rhyme-index.js';
import { createRhymer } from './rhymes.js';
import { createSeating } from './seating.js';
import { createSoundAlikeFinder } from './sound-alikes.js';
import { isPerfectOn } from './tails.js';

const tailsOfWay = ({ long, short }) => [...long, ...short];

const perfectWayOf = (query, other) =>
  other.ways.find((way) =>
    tailsOfWay(way).some(({ key, beat, onset }) =>
      query.tails.some(({ tail }) => tail.key === key && isPerfectOn(tail, beat, onset)),
    ),
  );

export function createSoundSearch(sections, words, listener) {
  const index = openRhymeIndex(sections);
  const rhymer = createRhymer(index);
  const rank = createRanking(index, words);
  const findHomophones = createHomophoneFinder(index, words, listener, rhymer);
  const findSoundAlikes = createSoundAlikeFinder(sections, words);

  /**
   * `{ matches, hasMore }`, best first, each match an `{ id, variant }`. Rhymes also have a `kind` and a `cost`, and
   * `options` are the rhymer's.
   */
  function find(query, type, options) {
    query.homophones ??= findHomophones(query);
    if (type === 'homophone') return { matches: query.homophones, hasMore: false };
    if (type === 'soundAlike') {
      const homophones = query.homophones.map(({ id }) => id);
      const ids = Array.from(findSoundAlikes(query)).filter((id) => !homophones.includes(id));
      return { matches: ids.map((id) => ({ id, variant: 0 })), hasMore: false };
    }
    const shortlist = type === 'perfect' ? rhymer.findPerfect(query, options) : rhymer.findNear(query, options);
    return { matches: rank(shortlist.matches(), query), hasMore: shortlist.isCut };
  }

  /** How any heard text stands to the query: `{ type, variant }`, with a rhyme's `kind` and a near rhyme's `cost`. */
  function judge(query, other) {
    const same = sameWayOf(query, other, words.accent);
    if (same) return { type: 'homophone', variant: same.variant };
    const perfect = perfectWayOf(query, other);
    if (perfect) return { type: 'perfect', variant: perfect.variant, kind: 'exact', cost: 0 };
    const near = other.ways.length > 0 ? rhymer.judgeTails(query, tailsOfWay(other.ways[0])) : undefined;
    return near && { type: 'near', variant: 0, ...near };
  }

  return { find, judge, seat: createSeating(index) };
}
