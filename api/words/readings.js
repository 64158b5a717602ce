// Names each of a query's readings by a word that rhymes with it: tear as in "air", or as in "ear".
import { toIpa } from '../lexicon/phones.js';
import { isOffBeat } from './sound/kinds.js';
import { queryFor } from './sound/query.js';

const HINT_CHOICES = 24;

/** `readingsOf(sound)` gives `{ id, hint }` for each reading. No two hints are the same. */
export function createReadingLabeller({ words, listener, sounds }) {
  /** The first plain word of a type that rhymes better with `query` than with any of the `others`. */
  function rhymeOnlyFor(query, others, type) {
    const { matches } = sounds.find(query, type, { size: HINT_CHOICES });
    const isTelling = (word) => {
      const heard = listener.listenTo(word);
      const cost = sounds.judge(query, heard)?.cost;
      return heard.readingCount === 1 && others.every((other) => !(sounds.judge(other, heard)?.cost <= cost));
    };
    return matches
      .filter(({ id, kind }) => id !== query.beatId && !words.isExplicit(id) && !isOffBeat(kind))
      .map(({ id }) => words.textOf(id))
      .find(isTelling);
  }

  return function readingsOf(sound) {
    if (sound.readingCount < 2) return [{ id: 0, hint: undefined }];
    const queries = Array.from({ length: sound.readingCount }, (_, id) => queryFor(sound, id));
    return queries.map((query, id) => {
      const others = queries.filter((other) => other !== query);
      const rhyme = rhymeOnlyFor(query, others, 'perfect') ?? rhymeOnlyFor(query, others, 'near');
      return { id, hint: rhyme ?? `/${toIpa(query.ways[0].beatPhones, words.accent)}/` };
    });
  };
}
