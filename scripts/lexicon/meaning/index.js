import { encodeEntry } from '../../../api/lexicon/entry-format.js';
import { buildEntries } from './definition-entries.js';
import { buildGraph } from './graph.js';
import { packTextBlocks } from './pack-text-blocks.js';
import { createSynonymRanker } from './rank-synonyms.js';
import { packThesaurus } from './thesaurus-sections.js';

/** The thesaurus's sections of words.bin, the sections of definitions.bin, and the words that it defines. */
export function buildMeaning(vocabulary) {
  const graph = buildGraph(vocabulary);
  const synonyms = graph.terms.map(createSynonymRanker(graph).rankedFor);
  const entries = buildEntries(graph, synonyms);
  return {
    thesaurusSections: packThesaurus(graph, (term) => synonyms[term.index]),
    definitionSections: packTextBlocks(
      new Map([...entries].map(([word, meanings]) => [word, encodeEntry(word, meanings)])),
    ),
    definedWords: new Set(entries.keys()),
  };
}
