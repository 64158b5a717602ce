// Names each of a query's readings: by its stress (COMbat, comBAT), or else by a rhyme (tear as in "air", or "ear").
import { isPrimary, isVowel, toIpa } from '../lexicon/phones.js';
import { withoutAccents } from '../text/letters.js';
import { spellingStartsOf } from './letter-alignment.js';
import { queryFor } from './sound/query.js';
import { syllableStartsIn } from './sound/tails.js';

const HINT_CHOICES = 24;
// One capital would look like a name.
const SHORTEST_OPENING = 2;

const beatOf = (phones) => phones.filter(isVowel).findIndex(isPrimary);

/** The word with its stressed syllable in capitals, or undefined if its letters cannot account for its sounds. */
function spellStress(pairingCosts, word, phones) {
  const plain = withoutAccents(word);
  const letterOf = /^[a-z]+$/.test(plain) && spellingStartsOf(pairingCosts, plain, phones);
  if (!letterOf) return undefined;
  const cuts = syllableStartsIn(phones).map((at) => at && Math.max(SHORTEST_OPENING, letterOf[at]));
  const [from, to = word.length] = cuts.slice(beatOf(phones));
  return word.slice(0, from) + word.slice(from, to).toUpperCase() + word.slice(to);
}

/** `readingsOf(sound)` gives `{ id, hint }` for each reading. No two hints are the same. */
export function createReadingLabeller({ words, listener, sounds }, { pairingCosts }) {
  /** The first plain word that rhymes perfectly with `query`, and with none of the `others`. */
  function rhymeOnlyFor(query, others) {
    const { matches } = sounds.find(query, 'perfect', { size: HINT_CHOICES });
    const isTelling = (word) => {
      const heard = listener.listenTo(word);
      return heard.readingCount === 1 && others.every((other) => sounds.judge(other, heard)?.type !== 'perfect');
    };
    return matches
      .filter(({ id }) => id !== query.beatId && !words.isExplicit(id))
      .map(({ id }) => words.textOf(id))
      .find(isTelling);
  }

  function hintFor(query, others) {
    const phones = query.ways[0].beatPhones;
    const hasOwnBeat = others.every(({ ways }) => beatOf(ways[0].beatPhones) !== beatOf(phones));
    const stressed = hasOwnBeat ? spellStress(pairingCosts, query.beatWord, phones) : undefined;
    return stressed ?? rhymeOnlyFor(query, others) ?? `/${toIpa(phones, words.accent)}/`;
  }

  return function readingsOf(sound) {
    if (sound.readingCount < 2) return [{ id: 0, hint: undefined }];
    const queries = Array.from({ length: sound.readingCount }, (_, id) => queryFor(sound, id));
    const othersOf = (query) => queries.filter((other) => other !== query);
    return queries.map((query, id) => ({ id, hint: hintFor(query, othersOf(query)) }));
  };
}
