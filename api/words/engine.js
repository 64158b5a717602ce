// The on-device word engine. Every query is already cleaned: lower case, with single spaces.
import { readSections } from '../lexicon/sections.js';
import { openWordTable } from '../lexicon/word-table.js';
import { createDescriber } from './describe.js';
import { createLister } from './lists.js';
import { createPhraseSearch } from './phrases/index.js';
import { createPronouncer } from './pronounce.js';
import { createReadingLabeller } from './readings.js';
import { createSoundSearch } from './sound/index.js';
import { createListener, queryFor } from './sound/query.js';
import { createSpellings } from './spellings.js';
import { createThesaurus } from './thesaurus.js';
import { createVetter } from './vet.js';

/** Opens the bytes of words.bin and of one accent's file. Nothing is built or copied, so this is instant. */
export function createEngine(...files) {
  const sections = readSections(...files);
  const words = openWordTable(sections);
  const spellings = createSpellings(sections, words);
  const listener = createListener(words, createPronouncer(sections, words));
  const { rowOf, ipaOf, describe } = createDescriber(words, listener);
  const sounds = createSoundSearch(sections, words, listener);
  const phrases = createPhraseSearch(sections, words);
  const thesaurus = createThesaurus(sections, words);
  const parts = { words, spellings, listener, sounds, phrases, thesaurus, rowOf };
  const list = createLister(parts);
  const vet = createVetter(parts, list);
  const readingsOf = createReadingLabeller(parts, sections);

  // One search asks about the same query for each type and for each online row.
  let current;
  function searchFor(text, reading) {
    if (current?.text !== text || current.reading !== reading) {
      const query = queryFor(current?.text === text ? current.query.sound : listener.listenTo(text), reading);
      const chosenWay = query.ways.find((way) => way.reading === reading);
      current = {
        text,
        reading,
        query,
        said: { reading, variant: chosenWay?.variant, phones: chosenWay?.phones },
        ownForms: new Set([...new Set([text, query.lastWord])].flatMap(spellings.formsOf)),
        variety: spellings.varietyOf(text),
      };
    }
    return current;
  }

  return {
    accent: words.accent,

    /** `{ readings, isGuess, senses }`: the query's really different sounds, and its meanings in the chosen one. */
    analyse(text, { reading } = {}) {
      const { query, said } = searchFor(text, reading);
      return {
        readings: readingsOf(query.sound),
        isGuess: query.isGuess,
        senses: thesaurus.sensesOf(text, said),
      };
    },

    /** The best rows of one type, for one `reading` of the query or for all. lists.js has the other options. */
    find: (text, type, options = {}) => list(searchFor(text, options.reading), type, options).map(({ row }) => row),

    /** Where a word that another source lists under `type` belongs: `{ type, row, isKnown, place }`, or null if nowhere. */
    vet: (text, type, listed, options = {}) => vet(searchFor(text, options.reading), type, listed, options),

    describe,
    ipaOf,
    relatedTo: thesaurus.relatedTo,
    senseOf: (word, synonym) => thesaurus.judge(word, synonym, {})?.sense,
    meaningsSaidAs: thesaurus.meaningsSaidAs,
  };
}
