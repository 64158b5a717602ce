const FIELD_COUNT = 45;
const LEAST_OVERLAP = 0.02;
// What is assumed where WordNet lacks one of the words.
const UNKNOWN_OVERLAP = 0.4;

/**
 * `(term, other term's index) => 0..1`: how far two terms' uses fall in the same of WordNet's broad fields (food, time,
 * motion…). It tells the moon from a month, which Moby lists side by side.
 */
export function createFieldOverlap({ terms }) {
  const shares = new Float32Array(terms.length * FIELD_COUNT);
  for (const { index, senses } of terms)
    for (const { synset, share } of senses) shares[index * FIELD_COUNT + synset.field] += share;
  const isUnknown = Uint8Array.from(terms, ({ senses }) => senses.length === 0);

  return (term) => {
    const fields = [...new Set(term.senses.map(({ synset }) => synset.field))];
    return (other) => {
      if (isUnknown[term.index] || isUnknown[other]) return UNKNOWN_OVERLAP;
      let overlap = LEAST_OVERLAP;
      for (const field of fields)
        overlap += Math.min(shares[term.index * FIELD_COUNT + field], shares[other * FIELD_COUNT + field]);
      return overlap;
    };
  };
}
