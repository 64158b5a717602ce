import { WORD_FLAGS } from '../lexicon/word-table.js';
import { intendedSpellingsOf, withFinalG, withoutAccents } from '../text/letters.js';

/** The ways of writing one word. Its spellings have consecutive ids, and all but the commonest are flagged `respelt`. */
export function createSpellings(sections, words) {
  const { flags } = words;

  /** The ids of all of a word's spellings, its own included, commonest first. */
  function spellingIdsOf(id) {
    let first = id;
    while (flags[first] & WORD_FLAGS.respelt) first--;
    const ids = [first];
    while (flags[first + ids.length] & WORD_FLAGS.respelt) ids.push(first + ids.length);
    return ids;
  }

  /** The id of the word that a text stands for, seeing through accents, a dropped g and stretched letters; or -1. */
  function standardIdOf(text) {
    if (text.includes(' ')) return -1;
    const plain = withoutAccents(text);
    const full = withFinalG(plain);
    const fullId = full ? words.offeredIdOf(full) : -1;
    if (fullId >= 0 && plain.endsWith("'")) return fullId;
    // A known word is taken at its spelling: Austin has dropped no g.
    const ownId = words.idOf(text);
    if (ownId >= 0) return ownId;
    if (fullId >= 0) return fullId;
    const spellings = intendedSpellingsOf(text);
    return (
      spellings.map(words.offeredIdOf).find((id) => id >= 0) ?? spellings.map(words.idOf).find((id) => id >= 0) ?? -1
    );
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

  /** 'british' or 'american' if a word of the text is spelt in only that variety, else the accent's. */
  function varietyOf(text) {
    for (const word of text.split(/[ -]/)) {
      const id = standardIdOf(word);
      if (flags[id] & WORD_FLAGS.british) return 'british';
      if (flags[id] & WORD_FLAGS.american) return 'american';
    }
    return words.accent === 'gb' ? 'british' : 'american';
  }

  /** The one spelling of a word that a group lists: the commonest that is not foreign to the given variety. */
  function listedIdOf(id, variety) {
    if (!((flags[id] | flags[id + 1]) & WORD_FLAGS.respelt)) return id;
    const ids = spellingIdsOf(id);
    const foreign = variety === 'british' ? WORD_FLAGS.american : variety === 'american' ? WORD_FLAGS.british : 0;
    return ids.find((other) => !(flags[other] & foreign)) ?? ids[0];
  }

  /** listedIdOf for any text, word by word. */
  function listedSpellingOf(text, variety) {
    if (text.includes(' ')) return text.replace(/[^ ]+/g, (word) => listedSpellingOf(word, variety));
    const id = standardIdOf(text);
    return words.isOffered(id) ? words.textOf(listedIdOf(id, variety)) : text;
  }

  return { formsOf, varietyOf, listedIdOf, listedSpellingOf, spellingIdsOf, standardIdOf };
}
