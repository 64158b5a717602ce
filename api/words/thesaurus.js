import { openTermTable } from '../lexicon/term-table.js';
import { createLemmaReader } from './lemma-readings.js';
import { measureRelatedness } from './relatedness.js';
import { createSpellings } from './spellings.js';

/** Deals from several ranked lists, each as often as its share, skipping repeats and the words in `seen`. */
function interleave(lists, seen) {
  const merged = [];
  const taken = lists.map(() => 0);
  for (;;) {
    let next = -1;
    let soonest = Infinity;
    for (let at = 0; at < lists.length; at++) {
      const due = (taken[at] + 1) / lists[at].share;
      if (due < soonest && taken[at] < lists[at].words.length) {
        soonest = due;
        next = at;
      }
    }
    if (next < 0) return merged;
    const word = lists[next].words[taken[next]++];
    if (!seen.has(word)) merged.push(word);
    seen.add(word);
  }
}

export function createThesaurus(sections, words) {
  const terms = openTermTable(sections, words);
  const readingsOf = createLemmaReader(terms, createSpellings(sections, words));

  function synonymsFor({ first, part, slot }) {
    const synonyms = terms.synonymsOf(first);
    const found = [];
    for (let at = 0; at < synonyms.length; at++) {
      const term = synonyms[at];
      if (slot === undefined) found.push(terms.wordOf(term));
      else if (terms.parts[term] === part) {
        const word = terms.inflectedWordOf(term, slot);
        if (word !== -1) found.push(word);
      }
    }
    return found;
  }

  return {
    /** Best first and in the query's inflection: the ids of offered words, and phrases as text. */
    synonymsOf(query) {
      const readings = readingsOf(query);
      const ownForms = new Set([query, words.offeredIdOf(query), ...readings.map(({ first }) => terms.wordOf(first))]);
      return interleave(
        readings.map((reading) => ({ words: synonymsFor(reading), share: reading.share })),
        ownForms,
      );
    },

    /** `(word id or text) => 0..1`: how close each word is to a topic. A phrase counts as its closest word. */
    relatedTo(topic) {
      const whole = readingsOf(topic);
      const readings = whole.length ? whole : topic.split(/[ -]+/).flatMap(readingsOf);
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
