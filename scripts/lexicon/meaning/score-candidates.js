import { isSlur } from '../../../api/text/offensive.js';
import { createFunctionWordTest } from './exclusions.js';
import { createFieldOverlap } from './field-overlap.js';
import { createMobyOverlap } from './moby-overlap.js';
import { isDemeaning, isIdentity, isSexual } from './sensitive-terms.js';
import { createEvidence } from './synonym-evidence.js';
import { WEIGHTS } from './synonym-weights.js';

// Writers reach for everyday words, but not for the very commonest, which are too vague.
const MOST_USEFUL_RANK = 2000;
const PHRASE_RANKS = { commonest: 5000, unattested: 40000 };
const RAREST_SPOKESWORD = 20000;
const MAIN_SENSE_SHARE = 0.15;
// WordNet's fields for animals, natural objects, plants and substances.
const THING_FIELDS = [5, 17, 20, 27];
const LEAST_SCORE = -1;

const isSpelledOut = (lemma) => lemma.id === undefined;

/** The part of a candidate's score that is the same for every query. -Infinity for one that is never shown. */
function appealOf({ lemma, share, ownShare, weight }) {
  const wordCount = isSpelledOut(lemma) ? lemma.text.split(/[ -]/).length : 0;
  if (wordCount === 1 || (wordCount > 1 && isSlur(lemma.text))) return -Infinity;
  const rank = wordCount ? Math.max(PHRASE_RANKS.commonest, PHRASE_RANKS.unattested / (1 + weight)) : lemma.rank;
  return (
    WEIGHTS.rarity * Math.log((rank + 100) / MOST_USEFUL_RANK) ** 2 +
    WEIGHTS.wordClass * Math.log(share * Math.sqrt(ownShare)) +
    WEIGHTS.phraseWord * wordCount
  );
}

/**
 * `candidatesFor(term, excluded, limit)` gives a term's best candidates by direct evidence:
 * `{ term, index, score, anchor, isSameSense }`, where `anchor` (0..1) is how far WordNet vouches for one.
 */
export function createCandidateScorer(graph) {
  const { terms, sensesIn } = graph;
  const evidenceFor = createEvidence(graph);
  const mobyOverlapWith = createMobyOverlap(graph);
  const fieldOverlapWith = createFieldOverlap(graph);
  const isFunctionWord = createFunctionWordTest(graph.ownEntries);
  const sexual = terms.map(isSexual);
  const identities = terms.map(isIdentity);
  const appeals = Float64Array.from(terms, (term) => (isFunctionWord(term) ? -Infinity : appealOf(term)));
  const scores = new Float64Array(terms.length);

  /** Each main sense is heard near the top, even where the rest agree on another: cry is weep as well as shout. */
  function liftSpokeswords(term) {
    for (const { synset, share } of term.senses) {
      if (share < MAIN_SENSE_SHARE || synset.isOffensive) continue;
      const [best] = sensesIn
        .get(synset)
        .map((sense) => sense.term)
        .filter((other) => other !== term && other.lemma.rank < RAREST_SPOKESWORD)
        .sort((a, b) => scores[b.index] - scores[a.index]);
      if (best) scores[best.index] += WEIGHTS.speaksForSense;
    }
  }

  return function candidatesFor(term, excluded, limit) {
    if (isFunctionWord(term)) return [];
    const { candidates, sameSense, linkedSense, inDefinition, inMoby } = evidenceFor(term);
    const mobyOverlapOf = mobyOverlapWith(term, candidates);
    const fieldOverlapOf = fieldOverlapWith(term);
    // Moby files a thing under its figurative uses: the sky among summits, the ocean among quantities.
    const mobyOnlyCost = THING_FIELDS.includes(term.senses[0]?.synset.field) ? WEIGHTS.mobyOnlyForThing : 0;
    for (const index of candidates) {
      scores[index] =
        WEIGHTS.sameSense * Math.sqrt(sameSense[index]) +
        WEIGHTS.linkedSense * Math.sqrt(linkedSense[index]) +
        WEIGHTS.inDefinition * Math.sqrt(inDefinition[index]) +
        WEIGHTS.inMoby * inMoby[index] +
        WEIGHTS.mobyOverlap * mobyOverlapOf(index) +
        WEIGHTS.fieldOverlap * Math.log(fieldOverlapOf(index)) +
        (sameSense[index] + linkedSense[index] + inDefinition[index] > 0 ? 0 : mobyOnlyCost) +
        appeals[index];
    }
    liftSpokeswords(term);

    function isWanted(index) {
      if (identities[term.index] || identities[index]) {
        const isAlike =
          identities[term.index] === identities[index] || terms[index].senses[0]?.synset === term.senses[0]?.synset;
        return isAlike && sameSense[index] > 0 && scores[index] > -Infinity && !isDemeaning(terms[index]);
      }
      if (sameSense[index] > 0) return scores[index] > -Infinity;
      return scores[index] > LEAST_SCORE && (sexual[term.index] || !sexual[index]);
    }
    const repeatsQuery = (lemma) => isSpelledOut(lemma) && lemma.text.split(/[ -]/).includes(term.lemma.text);
    return candidates
      .filter(isWanted)
      .sort((a, b) => scores[b] - scores[a])
      .slice(0, limit)
      .filter((index) => !excluded.has(terms[index].lemma) && !repeatsQuery(terms[index].lemma))
      .map((index) => ({
        term: terms[index],
        index,
        score: scores[index],
        anchor: Math.min(1, sameSense[index] + linkedSense[index] + inDefinition[index]),
        isSameSense: sameSense[index] > 0,
      }));
  };
}
