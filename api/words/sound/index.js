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

// Past this cost a near rhyme is both remote and obscure.
const CEILINGS = { near: 1300 };

const soundsTheSame = (query, other) =>
  other.ways.some((way) => query.ways.some((own) => isSameSound(own.phones, way.phones)));

const sharesTail = (query, tail) =>
  query.tails.some((own) => isStressedBeat(own.tail.beat) && own.tail.key === tail.key);

const rhymesPerfectly = (query, other) =>
  other.ways.some((way) =>
    [...way.long, ...way.short].some((tail) => isStressedBeat(tail.beat) && sharesTail(query, tail)),
  );

const vowelsOf = ({ ways }) => ways.flatMap(({ short }) => short.map(({ syllables }) => syllables[0].vowel));

const mayShareVowel = (query, other) =>
  other.ways.length === 0 || vowelsOf(other).some((vowel) => vowelsOf(query).includes(vowel));

export function createSoundSearch(sections, words, { listenTo }) {
  const index = openRhymeIndex(sections);
  const distance = createDistance();
  const entries = createEntries(index, words);
  const ranking = createRanking(entries.stemOf);
  const rhymer = createRhymer(index, words, distance, ranking);
  const offerers = {
    perfect: rhymer.offerPerfect,
    near: rhymer.offerNear,
    soundAlike: createSoundAlikeFinder(index, words, distance, ranking),
  };

  function findHomophones(query) {
    // Hearing a word in full is slow, and most are told apart by their length.
    const couldMatch = (phones) => query.ways.some((way) => Math.abs(way.phones.length - phones.length) <= 1);
    return rhymer
      .identicalRhymesOf(query)
      .filter((id) => words.pronunciationsOf(id).some(couldMatch) && soundsTheSame(query, listenTo(words.textOf(id))))
      .sort((a, b) => index.wordCosts[a] - index.wordCosts[b] || a - b);
  }

  /** `{ candidates, hasMore }`: about `size` word ids and phrases, best first, from those that pass `admits`. */
  function rank(query, type, size, admits) {
    query.homophones ??= findHomophones(query);
    if (type === 'homophone') return { candidates: query.homophones, hasMore: false };
    const ownId = words.offeredIdOf(query.beatWord);
    const ownStem = ownId < 0 ? -1 : entries.stemOf(ownId);
    const test = admits && ((entry) => admits(entries.isPhrase(entry) ? entries.textOfPhrase(entry) : entry));
    ranking.start(size, CEILINGS[type], test);
    query.homophones.forEach(ranking.exclude);
    offerers[type](query);
    const best = ranking.best(ownStem);
    const candidates = [];
    // Leaves out what only repeats the query: "times" is no near rhyme for time, nor "trust you" for "trust me".
    for (let at = 0; at < best.length; at++) {
      const entry = best[at];
      if (entries.isPhrase(entry)) {
        if (!entries.hasStem(entry, ownStem)) candidates.push(entries.textOfPhrase(entry));
      } else if (
        type === 'perfect' ||
        entries.stemOf(entry) !== ownStem ||
        words.textOf(entry)[0] !== query.beatWord[0]
      ) {
        candidates.push(entry);
      }
    }
    return { candidates, hasMore: ranking.isCut };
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
    if (soundsTheSame(query, other)) return 'homophone';
    if (type === 'soundAlike') return type;
    // A guess is trusted only as far as its stressed vowel: enough to tell that fribble is no perfect rhyme for double.
    const isUnsure = query.isGuess || (other.isGuess && (type !== 'perfect' || mayShareVowel(query, other)));
    if (isUnsure && type !== 'near') return type;
    return rhymesPerfectly(query, other) ? 'perfect' : 'near';
  }

  return { hear: (text, reading) => queryFor(listenTo(text), reading), rank, readingsOf, groupOf };
}
