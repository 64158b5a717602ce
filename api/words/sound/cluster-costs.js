// What it costs to hear one run of consonants in place of another.
import { PHONE } from '../../lexicon/phones.js';
import { costOfRow, createAlignment, extend } from './alignment.js';
import { createDistance, soundOf } from './distance.js';

/** In `known`, a cluster that has not been worked out yet. */
export const UNKNOWN = -1;

const soundsNamed = (names) => names.split(' ').map((name) => soundOf(PHONE[name]));
const [L, R] = soundsNamed('L R');
const NASALS = soundsNamed('M N NG');
const HISSES = soundsNamed('S Z SH ZH CH JH');
// Lone sounds that pass for each other more easily than their voicing suggests, by the weight that prices them.
const CLOSE_PAIRS = [
  ['tAndD', 'T D'],
  ['softVoicing', 'F V'],
  ['softVoicing', 'TH DH'],
].map(([weight, names]) => ({ weight, sounds: soundsNamed(names) }));
const isNasal = (sound) => NASALS.includes(sound);
const isHiss = (sound) => HISSES.includes(sound);
// Consonants that are far apart are simply different, so points past the knee count for less.
const KNEE = 200;
const SHARE_PAST_KNEE = 0.6;
// Queries share few runs of consonants, so their costs are kept, up to this many.
const MOST_KEPT = 100;

function soundsOf({ clusterParents, clusterSounds }, cluster) {
  const sounds = [];
  for (let at = cluster; at > 0; at = clusterParents[at]) sounds.unshift(clusterSounds[at]);
  return sounds;
}

const shapeOf = (sounds) => ({
  size: sounds.length,
  first: sounds[0],
  hasNasal: sounds.some(isNasal),
  hasHiss: sounds.some(isHiss),
  pair: sounds.length === 1 ? CLOSE_PAIRS.find((pair) => pair.sounds.includes(sounds[0])) : undefined,
});

/** What a change costs beyond the sounds that it swaps, adds and drops. */
function shapeCost(own, other, costs) {
  const overall =
    (own.size === other.size ? costs.sameCount : own.size < other.size ? costs.moreSounds : costs.fewerSounds) +
    (own.hasNasal === other.hasNasal ? 0 : costs.loneNasal) +
    (own.hasHiss === other.hasHiss ? 0 : costs.loneHiss);
  if (own.first === other.first) return overall;
  const colouring =
    (own.first === L || other.first === L ? costs.colouringL : 0) +
    (own.first === R || other.first === R ? costs.colouringR : 0);
  return overall + colouring + (own.size === 0 || other.size === 0 ? costs.openSyllable : costs.firstSound);
}

/**
 * `costsFor(consonants)` gives `{ known, workOut }` for one place in a word: by cluster, the cost of hearing it in
 * place of those consonants, and the function that fills in one that is still UNKNOWN.
 */
export function createClusterCosts(index, costs, share = 1) {
  const { clusterParents, clusterSounds, clusterCount } = index;
  const { swapsFor, gaps } = createDistance(costs);
  const shapes = new Array(clusterCount);
  const kept = new Map();

  function startCostsFor(consonants) {
    const own = shapeOf(consonants);
    const known = new Int16Array(clusterCount).fill(UNKNOWN);
    const alignment = createAlignment(consonants, consonants.map(swapsFor), gaps, clusterCount);

    function workOut(cluster) {
      if (cluster > 0) {
        const parent = clusterParents[cluster];
        if (known[parent] === UNKNOWN) workOut(parent);
        extend(alignment, parent, cluster, clusterSounds[cluster]);
      }
      const changes = costOfRow(alignment, cluster);
      const softened = changes > KNEE ? KNEE + (changes - KNEE) * SHARE_PAST_KNEE : changes;
      const other = (shapes[cluster] ??= shapeOf(soundsOf(index, cluster)));
      const cost =
        own.pair && own.pair === other.pair ? costs[own.pair.weight] : softened + shapeCost(own, other, costs);
      known[cluster] = changes === 0 ? 0 : share * cost;
      return known[cluster];
    }
    return { known, workOut };
  }

  return function costsFor(consonants) {
    const key = String.fromCharCode(...consonants);
    if (!kept.has(key)) {
      if (kept.size === MOST_KEPT) kept.delete(kept.keys().next().value);
      kept.set(key, startCostsFor(consonants));
    }
    return kept.get(key);
  };
}
