import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { createTally } from './tally.js';
import { linkedSynsets } from './wordnet.js';

// How strongly a word's commonest sense outweighs its others: 0 not at all, 1 in proportion to their use.
const SENSE_FOCUS = 0.85;
// Evidence thins out beyond these: a sense with very many words is mostly nicknames, no one kind stands for a thing
// with many kinds (animal), and a class with many links (person) or a word that many definitions use is vague.
const FEW_WORDS = 5;
const FEW_KINDS = 12;
const FEW_LINKS = 50;
const FEW_MENTIONS = 30;

/**
 * `evidenceFor(term)` gives the indexes of its `candidates` and, by term index, what ties each to it: `sameSense`,
 * `linkedSense`, `inDefinition` and `inMoby`. A tie through a sense counts by how common that is for both words.
 * The arrays are valid until the next call.
 */
export function createEvidence({ lemmas, terms, sensesIn, synsetsMentioning }) {
  const termIndexesByPart = PARTS_OF_SPEECH.map(() => new Int32Array(lemmas.size).fill(-1));
  for (const { lemma, part, index } of terms) termIndexesByPart[part][lemma.index] = index;
  const tallies = Array.from({ length: 5 }, () => createTally(terms.length));
  const [sameSense, linkedSense, inDefinition, inMoby, candidates] = tallies;

  function credit(tally, index, amount) {
    if (index < 0) return;
    tally.add(index, amount);
    // A word met only in a definition is a topic, not a synonym.
    if (tally !== inDefinition) candidates.add(index, 1);
  }

  function creditSynset(tally, synset, amount) {
    if (synset.isOffensive) return;
    const each = amount * Math.min(1, FEW_WORDS / synset.words.length);
    for (const sense of sensesIn.get(synset) ?? []) credit(tally, sense.term.index, each * Math.sqrt(sense.share));
  }

  function creditSense(synset, amount) {
    const { part, glossLemmas } = synset;
    creditSynset(sameSense, synset, amount);
    for (const linked of linkedSynsets(synset, 'similar', 'seeAlso', 'verbGroup')) {
      if (linked.part === part) creditSynset(linkedSense, linked, amount);
    }
    for (const broader of linkedSynsets(synset, 'broader')) {
      creditSynset(linkedSense, broader, amount * Math.min(1, FEW_LINKS / broader.links.length));
    }
    const kinds = linkedSynsets(synset, 'narrower');
    for (const kind of kinds) creditSynset(linkedSense, kind, amount * Math.min(1, FEW_KINDS / kinds.length));
    for (const used of glossLemmas) {
      credit(inDefinition, termIndexesByPart[part][used.index], amount / Math.sqrt(glossLemmas.length));
    }
  }

  return function evidenceFor({ lemma, part, senses }) {
    for (const tally of tallies) tally.clear();
    for (const { synset, share } of senses) {
      if (!synset.isOffensive)
        creditSense(synset, (share / senses[0].share) ** SENSE_FOCUS * Math.sqrt(senses[0].share));
    }
    const mentions = (synsetsMentioning.get(lemma) ?? []).filter((synset) => synset.part === part);
    for (const synset of mentions) {
      creditSynset(
        inDefinition,
        synset,
        1 / Math.sqrt(synset.glossLemmas.length * (1 + mentions.length / FEW_MENTIONS)),
      );
    }
    const listed = lemma.listed.length ? lemma.listed : lemma.neighbours;
    for (let at = 0; at < listed.length; at++) credit(inMoby, termIndexesByPart[part][listed[at]], 1);
    return {
      candidates: candidates.touched,
      sameSense: sameSense.sums,
      linkedSense: linkedSense.sums,
      inDefinition: inDefinition.sums,
      inMoby: inMoby.sums,
    };
  };
}
