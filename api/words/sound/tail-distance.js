// How far one tail is from another, and what kind of rhyme that makes.
import { PHONE, PRIMARY } from '../../lexicon/phones.js';
import { UNKNOWN, createClusterCosts } from './cluster-costs.js';
import {
  OUT_OF_REACH,
  SCHWA_SOUND,
  canBeWeak,
  costsBySound,
  isSameVowel,
  isVowelSound,
  soundOf,
  vowelCost,
  weakVowelCost,
  withOtherVoicing,
} from './distance.js';
import { LIMITS, LONG_TAIL_SHARE, limitFor } from './limits.js';
import { CODA_COSTS, INNER_COSTS, LEANING_COSTS, SYLLABLE_COSTS, VOWEL_COSTS, WEAK_CODA_COSTS } from './weights.js';

const [D, ER, R, Z] = [PHONE.D, PHONE.ER + PRIMARY, PHONE.R, PHONE.Z].map(soundOf);
const IS_WEAK = costsBySound(canBeWeak);

/** By its role in the query's tail, what it costs to hear `other` in place of a `vowel`. */
const VOWEL_RULES = {
  first: vowelCost,
  weak: weakVowelCost,
  stressed: (vowel, other) => (isSameVowel(vowel, other) ? vowelCost(vowel, other) : OUT_OF_REACH),
};

function vowelRoleAt({ syllables, endsOnBeat }, at) {
  if (at === 0) return 'first';
  return syllables[at].isStressed || (endsOnBeat && at === syllables.length - 1) ? 'stressed' : 'weak';
}

/** The cost of a tail's having `length` syllables. Only the second may be added or dropped, and only if it is weak. */
function lengthCost({ syllables, endsOnBeat }, length) {
  if (length === syllables.length) return 0;
  if (endsOnBeat) return OUT_OF_REACH;
  if (length === syllables.length + 1) return length === 2 ? SYLLABLE_COSTS.addedLast : SYLLABLE_COSTS.addedInner;
  if (length !== syllables.length - 1 || syllables[1].isStressed) return OUT_OF_REACH;
  return length === 1 ? SYLLABLE_COSTS.droppedLast : SYLLABLE_COSTS.droppedInner;
}

/** `meterFor(own)` measures other tails against one of the query's. They are given as the index lays them out. */
export function createTailMeters(index) {
  const codaCosts = createClusterCosts(index, CODA_COSTS);
  const weakCodaCosts = createClusterCosts(index, WEAK_CODA_COSTS);
  const leaningCosts = createClusterCosts(index, LEANING_COSTS);
  const innerCosts = createClusterCosts(index, INNER_COSTS);
  const longInnerCosts = createClusterCosts(index, INNER_COSTS, LONG_TAIL_SHARE);
  const vowelRows = {};
  const vowelCostsFor = (role, vowel) =>
    (vowelRows[role + vowel] ??= costsBySound((other) =>
      isVowelSound(other) ? VOWEL_RULES[role](vowel, other) : OUT_OF_REACH,
    ));

  function consonantCostsAt({ syllables }, at, isPhrase) {
    if (at < syllables.length - 1)
      return syllables.length > 2 || (syllables[1].isStressed && !isPhrase) ? longInnerCosts : innerCosts;
    if (at === 0 || syllables[at].isStressed) return codaCosts;
    return isPhrase ? leaningCosts : weakCodaCosts;
  }

  function syllableAt(tail, at, isPhrase) {
    const { vowel, consonants } = tail.syllables[at];
    const { known, workOut } = consonantCostsAt(tail, at, isPhrase)(consonants);
    const vowelCosts = vowelCostsFor(vowelRoleAt(tail, at), vowel);
    return { vowel, cluster: index.clusterOf(consonants), vowelCosts, known, workOut };
  }

  // Whether this accent says the R of "hard".
  const soundsR = index.clusterOf([R, D]) >= 0;
  // The index has no stress past a tail's first, but a weak last vowel is open or a plural's: heartbeat, party, parties.
  const pluralCluster = index.clusterOf([Z]);
  const isWeakEnd = (cluster) => cluster === 0 || cluster === pluralCluster;
  const isOneSoundMore = (a, b) => index.clusterParents[a] === b || index.clusterParents[b] === a;

  return function meterFor({ tail, isLong }) {
    const own = tail.syllables.map((_, at) => syllableAt(tail, at, isLong));
    const [first] = own;
    const last = own.length - 1;
    const { consonants } = tail.syllables[0];
    const close = limitFor(LIMITS.close, tail);
    const refusesWeakEnd =
      last > 0 && tail.syllables[last].isStressed && IS_WEAK[own[last].vowel] && !isWeakEnd(own[last].cluster);
    const twinCluster = last === 0 ? index.clusterOf(consonants.map(withOtherVoicing)) : -1;
    let withR;
    // Accents that merge two vowels (cot, caught) keep them apart before R (heart, short).
    const isBeforeR = consonants[0] === R;
    const keepsVowel = (vowel) => (isBeforeR ? vowel === first.vowel : isSameVowel(vowel, first.vowel));

    /** The change of vowel that makes a consonant rhyme, and the `cluster` that has to follow. ER holds an R of its own. */
    function consonantRhymeOn(vowel) {
      if (soundsR && first.vowel === ER)
        return { change: VOWEL_COSTS.beforeR, cluster: (withR ??= index.clusterOf([R, ...consonants])) };
      if (soundsR && vowel === ER)
        return { change: VOWEL_COSTS.beforeR, cluster: isBeforeR ? index.clusterOf(consonants.slice(1)) : -1 };
      // Without a consonant to share, another vowel is no rhyme (see, so).
      const cluster = consonants.length > 0 ? first.cluster : -1;
      return { change: first.vowelCosts[vowel] + (isSameVowel(vowel, first.vowel) ? VOWEL_COSTS.kindred : 0), cluster };
    }

    /**
     * What the tails that start on `vowel` and have `length` syllables have in common: the `least` distance, and any
     * first `cluster` that they must have to rhyme at all.
     */
    function shapeOf(vowel, length) {
      const isOnBeat = keepsVowel(vowel);
      const isEnding = length !== own.length && Math.min(length, own.length) === 1;
      const { change, cluster } = isOnBeat
        ? { change: first.vowelCosts[vowel], cluster: isEnding ? first.cluster : undefined }
        : consonantRhymeOn(vowel);
      const isRhyme = cluster !== -1 && vowel !== SCHWA_SOUND && (length === own.length || vowel === first.vowel);
      return { vowel, length, isOnBeat, cluster, least: isRhyme ? change + lengthCost(tail, length) : OUT_OF_REACH };
    }

    /**
     * The distance to the tail at `start`, or any number past `limit` once it is known to be that far. The first
     * syllables are compared with each other and the rest from the end, so that a dropped middle one (ev'ry) is cheap.
     */
    function distanceTo({ length, least, cluster, isOnBeat }, vowels, clusters, start, limit) {
      if (length > own.length && !IS_WEAK[vowels[start + 1]]) return OUT_OF_REACH;
      if (refusesWeakEnd && isWeakEnd(clusters[start + length - 1])) return OUT_OF_REACH;
      let distance = least;
      for (let at = last, other = start + length - 1; at > 0 && other > start; at--, other--) {
        const syllable = own[at];
        distance += syllable.vowelCosts[vowels[other]];
        if (distance > limit) return distance;
        const cost = syllable.known[clusters[other]];
        distance += cost === UNKNOWN ? syllable.workOut(clusters[other]) : cost;
        if (distance > limit) return distance;
      }
      // A rhyme that changes the stressed vowel has to keep everything else.
      if (!isOnBeat && distance > least) return OUT_OF_REACH;
      if (cluster !== undefined) return clusters[start] === cluster ? distance : OUT_OF_REACH;
      const cost = first.known[clusters[start]];
      return distance + (cost === UNKNOWN ? first.workOut(clusters[start]) : cost);
    }

    /** The kind of rhyme that the tail at `start` makes, from `distance` away. */
    function kindOf({ length, isOnBeat }, vowels, clusters, start, distance) {
      if (!isOnBeat) return 'consonant';
      if (distance === 0) return 'exact';
      if (length !== own.length) return length === 1 || last === 0 ? 'ending' : 'close';
      let same = 0;
      while (same < last && vowels[start + same] === own[same].vowel && clusters[start + same] === own[same].cluster)
        same++;
      const differsOnlyAtEnd = same === last && vowels[start + last] === own[last].vowel;
      if (differsOnlyAtEnd && isOneSoundMore(clusters[start + last], own[last].cluster)) return 'ending';
      return distance <= close || clusters[start] === twinCluster ? 'close' : 'sameVowels';
    }

    const furthest = limitFor(LIMITS.furthest, tail);
    return {
      vowel: first.vowel,
      length: own.length,
      furthest,
      twinCluster,
      shapeOf,
      distanceTo,
      kindOf,
    };
  };
}
