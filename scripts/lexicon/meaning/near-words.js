import { linkedSynsets } from './wordnet.js';

const STRENGTHS = { same: 3, linked: 1.5, gloss: 1.5, narrower: 0.7, sibling: 0.4 };
const MOST_SIBLINGS = 30;

const known = new Map();

/** Maps the words that WordNet puts in or beside a synset to how near they are. It needs no ranking of senses. */
export function nearWordsOf(synset) {
  if (known.has(synset)) return known.get(synset);
  const near = new Map();
  const note = (words, strength) => words.forEach((word) => near.has(word) || near.set(word, strength));
  const parents = linkedSynsets(synset, 'broader', 'similar');
  note(synset.words, STRENGTHS.same);
  for (const { words } of [...parents, ...linkedSynsets(synset, 'seeAlso', 'verbGroup')]) note(words, STRENGTHS.linked);
  note(synset.definition.match(/[a-z]{3,}/g) ?? [], STRENGTHS.gloss);
  for (const { words } of linkedSynsets(synset, 'narrower')) note(words, STRENGTHS.narrower);
  for (const parent of parents) {
    if (parent.links.length > MOST_SIBLINGS) continue;
    for (const { words } of linkedSynsets(parent, 'narrower', 'similar', 'seeAlso')) note(words, STRENGTHS.sibling);
  }
  known.set(synset, near);
  return near;
}
