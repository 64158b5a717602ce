// What it costs to hear one run of consonants in place of another.
import { PHONE } from '../../lexicon/phones.js';
import { costOfRow, createAlignment, extend } from './alignment.js';
import { createDistance, soundOf } from './distance.js';

/** In `known`, a cluster that has not been worked out yet. */
export const UNKNOWN = -1;

const [L, R] = [PHONE.L, PHONE.R].map(soundOf);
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

/** What a change costs beyond the sounds that it swaps, adds and drops. */
function shapeCost(own, other, costs) {
  const size =
    own.length === other.length ? costs.sameCount : own.length < other.length ? costs.moreSounds : costs.fewerSounds;
  if (own[0] === other[0]) return size;
  const opensEither = (sound) => own[0] === sound || other[0] === sound;
  const colouring = (opensEither(L) ? costs.colouringL : 0) + (opensEither(R) ? costs.colouringR : 0);
  return size + colouring + (own.length === 0 || other.length === 0 ? costs.openSyllable : costs.firstSound);
}

/**
 * `costsFor(consonants)` gives `{ known, workOut }` for one place in a word: by cluster, the cost of hearing it in
 * place of those consonants, and the function that fills in one that is still UNKNOWN.
 */
export function createClusterCosts(index, costs, share = 1) {
  const { clusterParents, clusterSounds, clusterCount } = index;
  const { swapsFor, gaps } = createDistance(costs);
  const soundsByCluster = new Array(clusterCount);
  const kept = new Map();

  function startCostsFor(consonants) {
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
      const sounds = (soundsByCluster[cluster] ??= soundsOf(index, cluster));
      known[cluster] = changes === 0 ? 0 : share * (softened + shapeCost(consonants, sounds, costs));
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
