// The on-device word engine. Every query is already cleaned: lower case, with single spaces.
import { readSections } from '../lexicon/sections.js';
import { openWordTable } from '../lexicon/word-table.js';
import { createDescriber } from './describe.js';
import { isNameOrJunk, isSlur } from '../text/offensive.js';
import { createPronouncer } from './pronounce.js';
import { GROUP_LIMIT } from './result-types.js';
import { createSoundSearch } from './sound/index.js';
import { createListener } from './sound/query.js';
import { createSpellings } from './spellings.js';
import { createThesaurus } from './thesaurus.js';

const acceptsAll = () => true;

/** Opens the bytes of words.bin. Nothing is built or copied, so this is instant. */
export function createEngine(bytes) {
  const sections = readSections(bytes);
  const words = openWordTable(sections);
  const spellings = createSpellings(sections, words);
  const listener = createListener(words, createPronouncer(sections, words));
  const { rowOf, describe } = createDescriber(words, listener.pronounceAll);
  const sounds = createSoundSearch(sections, words, listener);
  const thesaurus = createThesaurus(sections, words);

  function keyOf(text) {
    const id = words.offeredIdOf(text);
    return id < 0 ? text : id;
  }

  // One search asks about the same query for each type and for each online row.
  let current;
  function searchFor(text, reading) {
    if (current?.text !== text || current.reading !== reading) {
      const sound = sounds.hear(text, reading);
      const ownForms = new Set([text, sound.lastWord].flatMap(spellings.formsOf));
      current = {
        text,
        reading,
        sound,
        ownForms,
        ownKeys: [...ownForms].map(keyOf),
        variety: spellings.varietyOf(text),
      };
    }
    return current;
  }

  /** The first `limit` acceptable rows for a list of word ids and texts. */
  function rowsFor(candidates, { ownKeys, variety }, accepts, limit) {
    const rows = [];
    // Words are told apart by id, which is far quicker than by text.
    const seen = new Set(ownKeys);
    for (let at = 0; at < candidates.length && rows.length < limit; at++) {
      const candidate = candidates[at];
      const isWord = typeof candidate === 'number';
      const key = isWord
        ? spellings.listedIdOf(candidate, variety)
        : keyOf(variety ? spellings.listedSpellingOf(candidate, variety) : candidate);
      if (seen.has(key)) continue;
      seen.add(key);
      const row = typeof key === 'number' ? words.rowOf(key) : rowOf(key);
      if (accepts(row)) rows.push(row);
    }
    return rows;
  }

  return {
    /** `{ readings, isGuess }`, with a reading for each really different sound of the query and a word that rhymes with it. */
    analyse(query) {
      const { sound } = searchFor(query, current?.text === query ? current.reading : undefined);
      return { readings: sounds.readingsOf(sound.sound), isGuess: sound.isGuess };
    },

    /** The best rows of one type that pass `accepts`, for one reading of the query or for all. */
    find(query, type, { reading, accepts = acceptsAll, isStrict, limit = GROUP_LIMIT } = {}) {
      const search = searchFor(query, reading);
      if (type === 'synonym') return rowsFor(thesaurus.synonymsOf(query), search, accepts, limit);
      // A filter that `isStrict` would drop most of the best, so it chooses among the candidates as they are found.
      const admits = isStrict && ((found) => accepts(typeof found === 'number' ? words.rowOf(found) : rowOf(found)));
      // A few candidates are always dropped. If too many are, the search is widened.
      for (let size = Math.ceil(limit * 1.2) + 40; ; size *= 10) {
        const { candidates, hasMore } = sounds.rank(search.sound, type, size, admits);
        const rows = rowsFor(candidates, search, accepts, limit);
        if (rows.length === limit || !hasMore) return rows;
      }
    },

    /** Where a word that another source lists under `type` belongs: `{ type, row, isKnown }`, or null if nowhere. */
    vet(query, type, text, { reading } = {}) {
      const { sound, ownForms, variety } = searchFor(query, reading);
      const listed = spellings.listedSpellingOf(text, variety);
      if (ownForms.has(text) || ownForms.has(listed) || isSlur(text) || isNameOrJunk(listed, words)) return null;
      const group = type === 'synonym' ? type : sounds.groupOf(sound, listed, type);
      return group ? { type: group, row: rowOf(listed), isKnown: words.offeredIdOf(listed) >= 0 } : null;
    },

    describe,
    relatedTo: thesaurus.relatedTo,
  };
}
