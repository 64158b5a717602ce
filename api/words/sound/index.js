// The four searches by sound, and the rules that keep a word in only one of homophone, perfect and near.
import { isSameSound } from './as-heard.js';
import { createDistance } from './distance.js';
import { createEntries } from './entries.js';
import { queryFor } from './query.js';
import { createRanking } from './ranking.js';
import { openRhymeIndex } from './rhyme-index.js';
import { createRhymer } from './rhymes.js';
import { createSoundAlikeFinder } from './sound-alikes.js';
import { isStressedBeat } from './tails.js';

const HINT_CHOICES = 12;

const soundsTheSame = (query, other) =>
  other.ways.some((way) => query.spoken.some((phones) => isSameSound(phones, way.phones)));

const rhymesPerfectly = (query, other) =>
  other.ways.some((way) =>
    [...way.long, ...way.short].some(
      (tail) =>
        isStressedBeat(tail.beat) && query.tails.some((own) => isStressedBeat(own.beat) && own.key === tail.key),
    ),
  );

export function createSoundSearch(sections, words, { listenTo }) {
  const index = openRhymeIndex(sections);
  const distance = createDistance();
  const entries = createEntries(index, words);
  const rhymer = createRhymer(index, words, distance);
  const offerers = {
    perfect: rhymer.offerPerfect,
    near: rhymer.offerNear,
    soundAlike: createSoundAlikeFinder(index, words, distance),
  };

  function ranked(offer, query, size) {
    const ranking = createRanking(size);
    offer(query, ranking);
    return { best: ranking.best(entries.stemOf), hasMore: ranking.isCut };
  }

  function homophonesOf(query) {
    query.homophones ??= Array.from(ranked(rhymer.offerIdentical, query, Infinity).best).filter(
      (id) =>
        query.syllableCounts.some((count) => Math.abs(count - words.syllables[id]) <= 1) &&
        soundsTheSame(query, listenTo(words.textOf(id))),
    );
    return query.homophones;
  }

  /** Whether an entry only repeats the query: "times" is no near rhyme for time, nor "trust you" for "trust me". */
  function createRepeatTest(query, type) {
    const ownId = words.offeredIdOf(query.beatWord);
    if (ownId < 0) return () => false;
    const stem = entries.stemOf(ownId);
    return (entry) => {
      if (entries.isPhrase(entry)) return entries.wordsIn(entry).some((id) => entries.stemOf(id) === stem);
      return type !== 'perfect' && entries.stemOf(entry) === stem && words.textOf(entry)[0] === query.beatWord[0];
    };
  }

  /** `{ candidates, hasMore }`: about `size` word ids and phrases, best first. */
  function rank(query, type, size) {
    const homophones = homophonesOf(query);
    if (type === 'homophone') return { candidates: homophones, hasMore: false };
    const { best, hasMore } = ranked(offerers[type], query, size);
    const isRepeat = createRepeatTest(query, type);
    const candidates = [];
    for (let at = 0; at < best.length; at++) {
      const entry = best[at];
      if (homophones.includes(entry) || isRepeat(entry)) continue;
      candidates.push(entries.isPhrase(entry) ? entries.textOf(entry) : entry);
    }
    return { candidates, hasMore };
  }

  /** A plain word that rhymes with one reading and has no other: "air" for tear. */
  function hintFor(sound, reading) {
    const query = queryFor(sound, reading);
    for (const type of ['perfect', 'near']) {
      const hint = rank(query, type, HINT_CHOICES)
        .candidates.filter((candidate) => typeof candidate === 'number' && !words.isExplicit(candidate))
        .map(words.textOf)
        .find((word) => listenTo(word).readingCount === 1);
      if (hint) return hint;
    }
    return undefined;
  }

  const readingsOf = (sound) =>
    sound.readingCount > 1
      ? Array.from({ length: sound.readingCount }, (_, id) => ({ id, hint: hintFor(sound, id) }))
      : [{ id: 0, hint: undefined }];

  /** The group for a text that another source lists under `type`, or undefined if it is known not to fit any. */
  function groupOf(query, text, type) {
    const other = listenTo(text);
    const isHomophone = soundsTheSame(query, other);
    if (type === 'soundAlike') return isHomophone ? 'homophone' : type;
    if (isHomophone) return 'homophone';
    if (query.isGuess || other.isGuess) return type === 'near' && rhymesPerfectly(query, other) ? 'perfect' : type;
    if (rhymesPerfectly(query, other)) return 'perfect';
    return 'near';
  }

  return { hear: (text, reading) => queryFor(listenTo(text), reading), rank, readingsOf, groupOf };
}
