import { DEVICE_SOURCE_ID } from '../providers/sources.js';

// Every normalised score lies in this band. At most four sources can list one word in a group, and 0.75 × 1.3 stays
// under the cap of 1. The floor is over 9/11 of the top, the point below which a second source would lower a score.
const TOP = 0.75;
const FLOOR = 0.615;

/** The position that scores halfway down the band. */
const HALFWAY = 400;
/** A service's first word gains about as much as this position of the lexicon's list has lost. */
const VOTE_WORTH = 3;
const VOTE_HALF_LIFE = 20;
/** A new word at position n of a service's list scores as the lexicon's word at FIRST + n × STEP. */
const NEW_WORD_FIRST = 6;
const NEW_WORD_STEP = 2;

// The curve is flattest at the head. That is what limits a second source's bonus to lifting a word about a quarter
// of the way up the list, whatever its position.
const lossAt = (position) => ((TOP - FLOOR) * position * position) / (position * position + HALFWAY * HALFWAY);

/**
 * A source's score for the row at a position of its list.
 *
 * The lexicon's order is the best one, so a service's listing of a word that the lexicon can rank is only a vote,
 * scored near the floor. For a new word (`isNew`), the service's order is all there is to go on.
 */
export function normalisedScore(source, position, isNew) {
  if (source === DEVICE_SOURCE_ID) return TOP - lossAt(position);
  if (isNew) return TOP - lossAt(NEW_WORD_FIRST + position * NEW_WORD_STEP);
  return FLOOR + (lossAt(VOTE_WORTH) * VOTE_HALF_LIFE) / (VOTE_HALF_LIFE + position);
}
