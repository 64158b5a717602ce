// A source's normalised score for a word comes from the word's position in that source's own list.
import { DEVICE_SOURCE_ID } from '../providers/sources.js';

// Four sources at this score stay under the cap, and no type has more.
const TOP = 0.765;
// A second source never lowers a word's score as long as it gives 9/11 of the first's; further ones need less.
const LEAST_SHARE = 0.82;
const SERVICE_FLOOR = TOP * LEAST_SHARE;
/** The most that a curve may `lift` a service's first word above its last. */
export const MOST_LIFT = 0.04;
const LEXICON_FLOOR = (SERVICE_FLOOR + MOST_LIFT) * LEAST_SHARE;

/**
 * For each source and type, the position that scores `halfway` down, how `steep` the fall is there, and a service's
 * `lift`. docs/sources.md says which were fitted on recordings; the others take the plain curve.
 */
export const CURVES = {
  [DEVICE_SOURCE_ID]: {
    perfect: { halfway: 40, steep: 1 },
    near: { halfway: 160, steep: 1.5 },
    synonym: { halfway: 80, steep: 1.5 },
  },
  datamuse: { perfect: { halfway: 30, lift: 0.02 }, near: { halfway: 3, lift: 0.00125 } },
  rhymebrain: { perfect: { halfway: 3, lift: 0.02 }, near: { halfway: 30, lift: 0.02 } },
  dictionaryapi: { synonym: { halfway: 10, lift: 0.00125 } },
};
const PLAIN_CURVES = { lexicon: { halfway: 80, steep: 1 }, service: { halfway: 10, lift: 0.005 } };

/** `(position) => score` for one source's list of one type. The first position is 0. */
export function curveOf(source, type, curves = CURVES) {
  const isLexicon = source === DEVICE_SOURCE_ID;
  const plain = isLexicon ? PLAIN_CURVES.lexicon : PLAIN_CURVES.service;
  const { halfway, steep = 1, lift = TOP - LEXICON_FLOOR } = curves[source]?.[type] ?? plain;
  const floor = isLexicon ? LEXICON_FLOOR : SERVICE_FLOOR;
  return (position) => floor + lift / (1 + (position / halfway) ** steep);
}
