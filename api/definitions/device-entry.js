import { ENTRY_PARTS } from '../lexicon/entry-format.js';

/** Stable, so that the commonest come first among those that fit equally well. */
const bestFirst = (items, fitOf) => [...items].sort((a, b) => fitOf(b) - fitOf(a));

/** The first of a word's pronunciations that goes with a sense. */
function variantFor(engine, word, senses) {
  for (let variant = 0; variant < engine.describe(word).variantCount; variant++) {
    if (engine.meaningsSaidAs(word, variant, senses).includes(senses[0])) return variant;
  }
  return 0;
}

/**
 * The lexicon's entry for a row, with the sense that the writer means first: `{ senses, synonyms, variant, isOneOfSeveral }`.
 *
 * A synonym leads with the sense in which it means the query. `variant` is the pronunciation that rhymed, or that
 * goes with the first sense. If it `isOneOfSeveral` words spelt alike (tear, wind), a row keeps only its own senses.
 */
export function deviceEntryOf({ dictionary, engine }, row) {
  const { word, type, fromQuery, sense, partOfSpeech } = row;
  const all = dictionary.lookUp(word).map((one) => ({ ...one, partOfSpeech: ENTRY_PARTS[one.part] }));
  if (!engine) return { senses: all, synonyms: [] };

  const isSynonym = type === 'synonym';
  const nearSense = isSynonym && fromQuery ? engine.senseOf(word, fromQuery) : undefined;
  const fitOf = (one) =>
    (sense && one.sense === sense ? 4 : 0) +
    (nearSense && one.sense === nearSense ? 2 : 0) +
    (one.partOfSpeech === partOfSpeech ? 1 : 0);
  const ordered = bestFirst(all, fitOf);

  const isHeard = !isSynonym && row.variant !== undefined;
  const variant = isHeard ? row.variant : variantFor(engine, word, ordered);
  const saidSo = engine.meaningsSaidAs(word, variant, ordered);
  return {
    senses: isHeard || isSynonym ? saidSo : ordered,
    synonyms: engine.find(word, 'synonym'),
    variant,
    isOneOfSeveral: saidSo.length < all.length,
  };
}
