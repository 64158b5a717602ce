import { WORD_FLAGS } from '../lexicon/word-table.js';
import { unstretchedSpellingsOf, withFinalG, withoutAccents } from './letters.js';

/**
 * The ways of writing one word. `spellingIds` lists, in rising order, the ids of the words that have another spelling,
 * and `nextSpellingIds` links each to the next spelling of the same word, round in a ring.
 */
export function createSpellings({ spellingIds, nextSpellingIds }, words) {
  const { flags } = words;

  function nextSpellingOf(id) {
    let low = 0;
    for (let high = spellingIds.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (spellingIds[middle] < id) low = middle + 1;
      else high = middle;
    }
    return nextSpellingIds[low];
  }

  /** The ids of all of a word's spellings, its own included, commonest first. */
  function spellingIdsOf(id) {
    const ids = [id];
    if (!(flags[id] & WORD_FLAGS.respelt)) return ids;
    for (let next = nextSpellingOf(id); next !== id; next = nextSpellingOf(next)) ids.push(next);
    return ids.sort((a, b) => a - b);
  }

  /** The id of the word that a text stands for, seeing through accents, a dropped g and stretched letters; or -1. */
  function standardIdOf(text) {
    const plain = withoutAccents(text);
    for (const spelling of [text, plain, ...unstretchedSpellingsOf(plain)]) {
      const id = words.offeredIdOf(spelling);
      if (id >= 0) return id;
    }
    // Without an apostrophe, a known name is no dropped g: Austin, Irvin.
    const ownId = words.idOf(plain);
    const fullId = ownId >= 0 && !words.isReal(ownId) ? -1 : words.idOf(withFinalG(plain) ?? '');
    if (fullId >= 0) return fullId;
    return ownId >= 0 ? ownId : words.idOf(plain.replace(/^'|'$/g, ''));
  }

  /** The text itself and every other way of writing the same word. */
  function formsOf(text) {
    const forms = new Set([text, withoutAccents(text)]);
    const id = standardIdOf(text);
    if (id >= 0) for (const spellingId of spellingIdsOf(id)) forms.add(words.textOf(spellingId));
    if (text.endsWith("in'")) forms.add(withFinalG(text) ?? text);
    for (const form of [...forms]) {
      if (!/[aeiouy].*ing$/.test(form)) continue;
      const clipped = form.slice(0, -1);
      forms.add(`${clipped}'`);
      if (words.offeredIdOf(clipped) < 0) forms.add(clipped);
    }
    return [...forms];
  }

  /** 'british' or 'american' if a word of the text is spelt in only that variety. */
  function varietyOf(text) {
    for (const word of text.split(/[ -]/)) {
      const id = standardIdOf(word);
      if (flags[id] & WORD_FLAGS.british) return 'british';
      if (flags[id] & WORD_FLAGS.american) return 'american';
    }
    return undefined;
  }

  /** The one spelling of a word that a group lists: that of the given variety if it has one, else the commonest. */
  function listedIdOf(id, variety) {
    if (!(flags[id] & WORD_FLAGS.respelt)) return id;
    const ids = spellingIdsOf(id);
    const foreign = variety === 'british' ? WORD_FLAGS.american : variety === 'american' ? WORD_FLAGS.british : 0;
    const own = ids.find((other) => flags[other] & WORD_FLAGS[variety]);
    return own ?? (flags[ids[0]] & foreign ? (ids.find((other) => !(flags[other] & foreign)) ?? ids[0]) : ids[0]);
  }

  /** listedIdOf for any text, word by word. */
  function listedSpellingOf(text, variety) {
    if (text.includes(' ')) return text.replace(/[^ ]+/g, (word) => listedSpellingOf(word, variety));
    const id = standardIdOf(text);
    return words.isOffered(id) ? words.textOf(listedIdOf(id, variety)) : text;
  }

  return { formsOf, varietyOf, listedIdOf, listedSpellingOf, spellingIdsOf, standardIdOf };
}
