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
    perfect: { halfway: 100, steep: 1 },
    near: { halfway: 100, steep: 1 },
    synonym: { halfway: 100, steep: 1 },
    soundAlike: { halfway: 100, steep: 1 },
    homophone: { halfway: 100, steep: 1 },
  },
  datamuse: { perfect: { halfway: 20, lift: 0.01 }, near: { halfway: 20, lift: 0.01 } },
  rhymebrain: { perfect: { halfway: 20, lift: 0.01 }, near: { halfway: 20, lift: 0.01 } },
  dictionaryapi: { synonym: { halfway: 20, lift: 0.01 } },
};
const PLAIN_CURVE = { halfway: 20, steep: 1, lift: 0.01 };

/** `(position) => score` for one source's list of one type. The first position is 0. */
export function curveOf(source, type, curves = CURVES) {
  const { halfway, steep, lift } = { ...PLAIN_CURVE, ...curves[source]?.[type] };
  const [floor, span] = source === DEVICE_SOURCE_ID ? [LEXICON_FLOOR, TOP - LEXICON_FLOOR] : [SERVICE_FLOOR, lift];
  return (position) => floor + span / (1 + (position / halfway) ** steep);
}
