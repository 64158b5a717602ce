import { openTermTable } from '../lexicon/term-table.js';
import { meaningsSaidAs } from './heteronyms.js';
import { createLemmaReader } from './lemma-readings.js';
import { measureRelatedness } from './relatedness.js';
import { createSpellings } from './spellings.js';
import { createSynonymJudge } from './synonym-judge.js';
import { createSynonyms } from './synonyms.js';

/** In these calls `phones` is the pronunciation of the query that was chosen, if any, and `sense` the id of a sense. */
export function createThesaurus(sections, words) {
  const terms = openTermTable(sections, words);
  const spellings = createSpellings(sections, words);
  const readingsOf = createLemmaReader(terms, spellings);
  const synonyms = createSynonyms(terms, words, spellings, readingsOf);
  const hasTies = ({ first }) => terms.synonymCountOf(first) > 0 || terms.associatesOf(first, 1).length > 0;

  return {
    /** `(query, { sense, phones }) => [{ word, sense, partOfSpeech }]`, best first. `word` is an id, or a phrase's text. */
    synonymsOf: synonyms.synonymsOf,

    /** `(query, { phones }) => [{ id, label, partOfSpeech }]`, commonest first, and empty if there is no choice. */
    sensesOf: synonyms.sensesOf,

    judge: createSynonymJudge(terms, words, readingsOf, synonyms),

    /** Those of a word's meanings, each `{ lemma, part, sense }`, that go with one of its pronunciations, or else all. */
    meaningsSaidAs(word, variant, meanings) {
      const id = words.idOf(word);
      const pronunciations = id < 0 ? [] : words.pronunciationsOf(id);
      const phones = pronunciations[variant];
      const said = phones ? meaningsSaidAs(meanings, word, phones, pronunciations) : [];
      return said.length > 0 ? said : meanings;
    },

    /** `(word id or text) => 0..1`: how close each word is to a topic, or null for an unknown topic. */
    relatedTo(topic) {
      const whole = readingsOf(topic).filter(hasTies);
      const readings = whole.length ? whole : topic.split(/[ -]+/).flatMap(readingsOf).filter(hasTies);
      if (readings.length === 0) return null;
      const closeness = measureRelatedness(terms, readings, words.offeredCount);
      const closenessOf = (text) => closeness[words.offeredIdOf(text)] ?? 0;
      return (word) => {
        if (typeof word === 'number') return closeness[word] ?? 0;
        if (word === topic) return 1;
        return word.includes(' ') ? Math.max(...word.split(' ').map(closenessOf)) : closenessOf(word);
      };
    },
  };
}
