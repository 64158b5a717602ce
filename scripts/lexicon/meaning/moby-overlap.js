import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';

// Keeps two words with tiny entries from looking identical by chance.
const NORM_PADDING = 100;
const LEAST_SHARE = 0.1;
// A word that neighbours nearly everything says little, and costs the most to count.
const MOST_NEIGHBOURS = 320;

/**
 * `overlapWith(term, candidates)` gives `(candidate's index) => 0..1`, valid until the next call: the cosine of their Moby
 * neighbours, counting rare neighbours for more and only those of the same word class.
 */
export function createMobyOverlap({ lemmas, terms }) {
  const all = [...lemmas.values()];
  const neighbourIndexes = all.map((lemma) => lemma.neighbours);
  // Only words of the query's class are ever asked about.
  const neighboursByPart = PARTS_OF_SPEECH.map((_, part) => {
    const isOfPart = Uint8Array.from(all, (lemma) => lemma.terms.some((term) => term.part === part));
    return neighbourIndexes.map((indexes, at) => (isOfPart[at] ? indexes.filter((index) => isOfPart[index]) : indexes));
  });
  const weightsByPart = PARTS_OF_SPEECH.map((_, part) =>
    Float32Array.from(all, (lemma) => {
      const share = lemma.terms.find((term) => term.part === part)?.share ?? 0;
      if (share < LEAST_SHARE || lemma.neighbours.length > MOST_NEIGHBOURS) return 0;
      return share * Math.log(all.length / (lemma.neighbours.length + 5)) ** 2;
    }),
  );
  const norms = Float32Array.from(terms, ({ lemma, part }) =>
    Math.sqrt(neighbourIndexes[lemma.index].reduce((sum, index) => sum + weightsByPart[part][index], NORM_PADDING)),
  );

  const lemmaIndexes = Int32Array.from(terms, (term) => term.lemma.index);
  const shared = new Float32Array(all.length);
  return function overlapWith(term, candidates) {
    if (!term.lemma.neighbours.length) return () => 0;
    const weights = weightsByPart[term.part];
    // Only the candidates' sums are read, so only they need clearing.
    for (const candidate of candidates) shared[lemmaIndexes[candidate]] = 0;
    for (const neighbour of neighbourIndexes[term.lemma.index]) {
      const weight = weights[neighbour];
      if (weight === 0) continue;
      const others = neighboursByPart[term.part][neighbour];
      for (let at = 0; at < others.length; at++) shared[others[at]] += weight;
    }
    const norm = norms[term.index];
    return (other) => shared[lemmaIndexes[other]] / norm / norms[other];
  };
}
