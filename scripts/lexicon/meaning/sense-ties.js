import { ADVERB, PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { isThing } from './kinds.js';
import { linkedSynsets } from './wordnet.js';

/** The ways in which WordNet ties a word to a sense. Those between things are weighed apart: they say far less. */
export const TIES = [
  'sameSense',
  'similar',
  'related',
  'derived',
  'broader',
  'narrower',
  'sibling',
  'inDefinition',
  'broaderThing',
  'narrowerThing',
  'siblingThing',
  'inThingDefinition',
];
export const TIE = Object.fromEntries(TIES.map((name, at) => [name, at]));

// Evidence thins out beyond these: a sense with very many words is mostly nicknames, no one kind stands for a thing
// with many kinds (animal), and a class with many links (person) is vague.
const FEW_WORDS = 5;
const FEW_KINDS = 6;
const FEW_LINKS = 30;
const MOST_SIBLINGS = 40;
// An adjective with more only heads a category, as "cardinal" does the numbers.
const MOST_LINKS = 100;

/** `(part, lemma's index) => its term's index`, or -1. */
export function createTermFinder({ lemmas, terms }) {
  const indexes = PARTS_OF_SPEECH.map(() => new Int32Array(lemmas.size).fill(-1));
  for (const { lemma, part, index } of terms) indexes[part][lemma.index] = index;
  return (part, lemmaIndex) => indexes[part][lemmaIndex];
}

/** `tiesOf(synset)` gives the words tied to a sense, as a flat run of a term's index, one of TIES, and a strength. */
export function createTies(graph) {
  const { sensesIn, wordNet } = graph;
  const termOf = createTermFinder(graph);
  const adverbsOf = new Map();
  for (const synset of wordNet.synsets) {
    if (synset.part !== ADVERB) continue;
    for (const adjective of linkedSynsets(synset, 'pertainsTo'))
      adverbsOf.set(adjective, [...(adverbsOf.get(adjective) ?? []), synset]);
  }

  /** The senses of the same class that come from the same word, or for an adverb from a like adjective. */
  function cousinsOf(synset) {
    if (synset.part === ADVERB) {
      const adjectives = linkedSynsets(synset, 'pertainsTo');
      const alike = adjectives.flatMap((adjective) => [adjective, ...linkedSynsets(adjective, 'similar', 'seeAlso')]);
      return alike.flatMap((adjective) => adverbsOf.get(adjective) ?? []);
    }
    return linkedSynsets(synset, 'derived')
      .flatMap((root) => linkedSynsets(root, 'derived'))
      .filter((cousin) => cousin.part === synset.part && cousin.field === synset.field);
  }

  function findTies(synset) {
    const ties = [];
    function tie(synsets, kind, strength) {
      for (const other of synsets) {
        if (other.isOffensive || other.part !== synset.part || (other === synset) !== (kind === TIE.sameSense))
          continue;
        const each = strength * Math.min(1, FEW_WORDS / other.words.length);
        for (const { term, share } of sensesIn.get(other) ?? []) ties.push(term.index, kind, each * Math.sqrt(share));
      }
    }
    const [broader, narrower, sibling, inDefinition] = isThing(synset)
      ? [TIE.broaderThing, TIE.narrowerThing, TIE.siblingThing, TIE.inThingDefinition]
      : [TIE.broader, TIE.narrower, TIE.sibling, TIE.inDefinition];
    const kinds = linkedSynsets(synset, 'narrower');
    const parents = linkedSynsets(synset, 'broader');
    tie([synset], TIE.sameSense, 1);
    for (const similar of linkedSynsets(synset, 'similar'))
      if (similar.links.length <= MOST_LINKS) tie([similar], TIE.similar, 1);
    tie(linkedSynsets(synset, 'seeAlso', 'verbGroup'), TIE.related, 1);
    tie(new Set(cousinsOf(synset)), TIE.derived, 1);
    tie(kinds, narrower, Math.min(1, FEW_KINDS / kinds.length));
    for (const parent of parents) tie([parent], broader, Math.min(1, FEW_LINKS / parent.links.length));
    for (const parent of synset.isSatellite ? linkedSynsets(synset, 'similar') : parents) {
      if (parent.links.length > MOST_SIBLINGS) continue;
      const siblings = linkedSynsets(parent, 'narrower', 'similar');
      tie(siblings, sibling, Math.min(1, FEW_KINDS / siblings.length));
    }
    // A definition opens with its nearest word.
    const used = synset.glossLemmas ?? [];
    used.forEach((lemma, at) => {
      const index = termOf(synset.part, lemma.index);
      if (index >= 0) ties.push(index, inDefinition, 1 / Math.sqrt(used.length * (1 + at)));
    });
    return new Float32Array(ties);
  }

  const known = new Map();
  return (synset) => known.get(synset) ?? known.set(synset, findTies(synset)).get(synset);
}
