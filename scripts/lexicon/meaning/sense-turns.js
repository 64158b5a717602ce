// Word Detail has room for three senses, so they should be three different ones.
import { ADJECTIVE, ADVERB } from '../../../api/lexicon/parts-of-speech.js';
import { linkedSynsets } from './wordnet.js';

/** What is left of a sense's weight for each sense before it that says nearly the same, or is of the same field. */
const LEFT_AFTER = { twin: 0.2, sameField: 0.6 };

const TWIN_LINKS = ['derived', 'verbGroup', 'attribute', 'pertainsTo', 'broader', 'narrower'];

// WordNet files all adjectives under one field, and all adverbs.
const isSameField = (a, b) => a.field === b.field && a.part !== ADJECTIVE && a.part !== ADVERB;

/** One lemma's senses of every class, in the order to show them, each with the weight that it has in that place. */
export function inTurn(senses) {
  let waiting = senses.map((sense) => ({ ...sense }));
  const ordered = [];
  while (waiting.length > 0) {
    const next = waiting.reduce((best, sense) => (sense.weight > best.weight ? sense : best));
    ordered.push(next);
    waiting = waiting.filter((sense) => sense !== next);
    const twins = waiting.length > 0 ? linkedSynsets(next.synset, ...TWIN_LINKS) : [];
    for (const sense of waiting) {
      if (twins.includes(sense.synset)) sense.weight *= LEFT_AFTER.twin;
      else if (isSameField(sense.synset, next.synset)) sense.weight *= LEFT_AFTER.sameField;
    }
  }
  return ordered;
}
