import { isIdentity } from './sensitive-terms.js';
import { createTally } from './tally.js';
import { linkedSynsets } from './wordnet.js';

const TOPIC_RELATIONS = ['derived', 'pertainsTo', 'attribute', 'entails', 'causes', 'part', 'whole', 'substance'];
const LINK_WEIGHT = 1.5;
const BESIDE_WEIGHT = 0.4;
// These qualify a definition and belong to no topic.
const MODIFIERS = new Set(
  `along apparently complete entire extend few great large little main many maximum middle partial principal relative
  several similar small special total various whole`.split(/\s+/),
);
const RAREST_ASSOCIATE = 20000;

/**
 * `associatesOf(lemma, count, listed)` gives words of any class that belong to its topic and are not `listed`, closest first
 * (ocean: wave, shore, deep): WordNet's other links, the words of its definitions, the words defined with it, and the
 * words beside it in those definitions.
 */
export function createAssociates({ lemmas, sensesIn, synsetsMentioning }) {
  const all = [...lemmas.values()];
  const tally = createTally(all.length);
  // A word that many definitions use says little about any one topic.
  const appeals = Float64Array.from(all, (lemma) => {
    const mentions = synsetsMentioning.get(lemma)?.length ?? 0;
    const isFit = lemma.rank < RAREST_ASSOCIATE && !MODIFIERS.has(lemma.text) && !lemma.terms.some(isIdentity);
    return isFit ? (mentions + 40) ** -0.8 / Math.log(lemma.rank + 3000) ** 4 : 0;
  });
  function creditSynset(synset, amount) {
    if (synset.isOffensive) return;
    for (const { term, weight } of sensesIn.get(synset) ?? [])
      tally.add(term.lemma.index, (amount * weight) / term.lemma.weight);
  }

  return function associatesOf(lemma, count, listed) {
    for (const { synset, weight } of lemma.terms.flatMap((term) => term.senses)) {
      if (synset.isOffensive) continue;
      const share = weight / lemma.weight;
      for (const linked of linkedSynsets(synset, ...TOPIC_RELATIONS)) creditSynset(linked, LINK_WEIGHT * share);
      for (const used of synset.glossLemmas) tally.add(used.index, (2 * share) / Math.sqrt(synset.glossLemmas.length));
    }
    for (const synset of synsetsMentioning.get(lemma) ?? []) {
      const amount = 1 / Math.sqrt(synset.glossLemmas.length);
      creditSynset(synset, amount);
      for (const used of synset.glossLemmas) tally.add(used.index, BESIDE_WEIGHT * amount);
    }
    const scoreOf = (index) => tally.sums[index] * appeals[index];
    const others = tally.touched.filter((index) => appeals[index] && index !== lemma.index && !listed.has(all[index]));
    // Sorting plain numbers finds the cut far quicker than sorting the words would.
    const least = Float64Array.from(others.map(scoreOf)).sort().at(-count) ?? 0;
    const associates = others.filter((index) => scoreOf(index) >= least).sort((a, b) => scoreOf(b) - scoreOf(a));
    tally.clear();
    return associates.slice(0, count).map((index) => all[index]);
  };
}
