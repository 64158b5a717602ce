import { BEAT, isStressedBeat } from './tails.js';

/** Why a perfect or near rhyme is listed. */
export const RHYME_KINDS = [
  'exact',
  'close',
  'sameVowels',
  'phrase',
  'ending',
  'weakEnding',
  'consonant',
  'otherAccent',
];

/** Whether a kind of rhyme misses the query's stressed vowel. */
export const isOffBeat = (kind) => kind === 'weakEnding' || kind === 'consonant';

/**
 * The kind of rhyme between a tail of the query and a listing on `beat`, whose sounds alone would make it `kind`; or
 * undefined if the two are no rhyme.
 */
function kindOnBeats(ownBeat, beat, kind) {
  if (ownBeat >= BEAT.light || beat >= BEAT.light) {
    const isCarried = isStressedBeat(ownBeat) || isStressedBeat(beat) || (ownBeat !== BEAT.weak && beat === ownBeat);
    return isCarried && kind === 'exact' ? 'weakEnding' : undefined;
  }
  if (kind === 'consonant') return ownBeat === BEAT.primary && beat === BEAT.primary ? kind : undefined;
  if (ownBeat === BEAT.accent || beat === BEAT.accent) {
    if (ownBeat !== BEAT.primary && beat !== BEAT.primary) return undefined;
    return kind === 'exact' ? 'otherAccent' : kind;
  }
  // The same sounds that are no perfect rhyme are a shared suffix: radio, studio.
  return kind === 'exact' ? 'weakEnding' : kind;
}

const kindRows = Object.values(BEAT).map(() => ({}));

/** kindOnBeats for each beat that a listing can have. */
export const kindsOnBeats = (ownBeat, kind) =>
  (kindRows[ownBeat][kind] ??= Object.values(BEAT).map((beat) => kindOnBeats(ownBeat, beat, kind)));
