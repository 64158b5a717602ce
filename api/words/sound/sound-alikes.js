// Compares whole words: those one sound away, then, for a long word, those two close sounds away.
import { PHONE } from '../../lexicon/phones.js';
import { OUT_OF_REACH, SCHWA_SOUND, costsBySound, createDistance, isVowelSound, soundOf } from './distance.js';
import { USABILITY_STEP, openRhymeIndex } from './rhyme-index.js';
import { sortByCost } from './shortlist.js';

/** In the tree of sounds, the node that holds a word. */
export const WORD_END = 255;

// Any one change costs less than ONE_CHANGE, and any two more. A swap costs more the further apart its sounds are.
const ONE_CHANGE = 180;
const CHANGE_COSTS = {
  swap: 100,
  furthestSwap: 160,
  vowel: 115,
  weakVowel: 95,
  mergedVowel: 25,
  vowelAndR: 200,
  gap: 170,
};
const CONSONANT_COSTS = { voicing: 15, place: 15, nasalPlace: 10, manner: 20, sonority: 20 };
// How far a word may stray, by how many sounds the query has. A short word with two changes is just another word.
const REACH_BY_LENGTH = [0, 180, 180, 180, 180, 215, 240, 280, 300, 340];
// What ranks the words within reach. A second change outweighs all the rest, and the query's own stem comes after that.
const RANK_COSTS = { change: 2.5, rarity: 100, usability: 0.2, secondChange: 1500, ownStem: 600 };
const FAMILIAR_WORDS = 1000;

const [ER, R] = [PHONE.ER, PHONE.R].map(soundOf);
const COT_CAUGHT = [PHONE.AA, PHONE.AO].map(soundOf);

export function createSoundAlikeFinder(sections, { accent }) {
  const { treeSounds, treeNumbers, wordCosts, wordFullForms, stemOf } = openRhymeIndex(sections);
  const distance = createDistance(CONSONANT_COSTS);
  const [plainRows, mergingRows] = [[], []];
  // A full vowel more or less is another syllable, and no longer the same shape.
  const gaps = costsBySound((sound) =>
    isVowelSound(sound) && sound !== SCHWA_SOUND ? OUT_OF_REACH : CHANGE_COSTS.gap,
  );

  function swapCost(a, b, isMerging) {
    if (a === b) return 0;
    if (isVowelSound(a) !== isVowelSound(b)) return OUT_OF_REACH;
    if (isMerging && COT_CAUGHT.includes(a) && COT_CAUGHT.includes(b)) return CHANGE_COSTS.mergedVowel;
    if (isVowelSound(a)) return a === SCHWA_SOUND || b === SCHWA_SOUND ? CHANGE_COSTS.weakVowel : CHANGE_COSTS.vowel;
    return Math.min(CHANGE_COSTS.swap + distance.swapsFor(a)[b], CHANGE_COSTS.furthestSwap);
  }

  function swapsAt(sound, at, sounds) {
    // America has one vowel in cot and caught, but two in card and cord.
    const isMerging = accent !== 'gb' && sounds[at + 1] !== R;
    const rows = isMerging ? mergingRows : plainRows;
    return (rows[sound] ??= costsBySound((other) => swapCost(sound, other, isMerging)));
  }

  const sizeOf = (node) => (treeSounds[node] === WORD_END ? 1 : treeNumbers[node]);

  /** Records in `changes`, by word id, the least that it costs to turn `sounds` into each word within reach. */
  function walk(sounds, changes) {
    const { length } = sounds;
    const reach = REACH_BY_LENGTH[Math.min(length, REACH_BY_LENGTH.length - 1)];
    const swaps = sounds.map(swapsAt);

    // The nodes from `node` up to `end` are the ways to go on, after `at` of the query's sounds.
    function visit(node, end, at, cost) {
      const room = reach - cost;
      const own = sounds[at];
      // A word that opens with another consonant is heard as a rhyme instead, and a word's only sound has to stay.
      const mayChange = room >= CHANGE_COSTS.weakVowel && (at > 0 || (isVowelSound(own) && length > 1));
      const mayGap = mayChange && at > 0;
      if (mayGap && at < length && gaps[own] <= room) visit(node, end, at + 1, cost + gaps[own]);
      while (node < end) {
        const sound = treeSounds[node];
        if (sound === WORD_END) {
          const id = treeNumbers[node++];
          if (at === length && !(changes.get(id) <= cost)) changes.set(id, cost);
          continue;
        }
        const next = node + treeNumbers[node];
        if (sound === own) visit(node + 1, next, at + 1, cost);
        else if (mayChange) {
          if (at < length && swaps[at][sound] <= room) visit(node + 1, next, at + 1, cost + swaps[at][sound]);
          if (mayGap && gaps[sound] <= room) visit(node + 1, next, at, cost + gaps[sound]);
          if (own === ER || sound === ER) visitWithR(node, at, cost + CHANGE_COSTS.vowel);
          else if (sounds[at + 1] === R) visitWithR(node, at, cost + CHANGE_COSTS.vowelAndR);
        }
        node = next;
      }
    }

    // A vowel and the R after it are one sound, to be swapped with that of "her": heart, hurt.
    // Any other vowel is a step further: morning, moaning.
    function visitWithR(node, at, cost) {
      if (cost > reach || !isVowelSound(sounds[at]) || !isVowelSound(treeSounds[node])) return;
      const end = node + treeNumbers[node];
      if (sounds[at + 1] === R) return visit(node + 1, end, at + 2, cost);
      for (let child = node + 1; child < end && sounds[at] === ER; child += sizeOf(child))
        if (treeSounds[child] === R) visit(child + 1, child + sizeOf(child), at + 1, cost);
    }

    visit(0, treeSounds.length, 0, 0);
  }

  /** The ids of the query's sound-alikes, best first. */
  return function findSoundAlikes({ mainWays, beatId, dropsG }) {
    const changes = new Map();
    for (const { phones } of mainWays) walk(phones.map(soundOf), changes);
    const ownStem = beatId < 0 ? -1 : stemOf(beatId);
    const matches = [];
    changes.forEach((change, id) => {
      if (wordFullForms[id] && !dropsG) return;
      const isOwnStem = stemOf(id) === ownStem;
      // The query with an ending added or dropped is the same word: love, loves.
      if (isOwnStem && change >= CHANGE_COSTS.gap) return;
      const cost =
        change * RANK_COSTS.change +
        Math.log1p(id / FAMILIAR_WORDS) * RANK_COSTS.rarity +
        wordCosts[id] * USABILITY_STEP * RANK_COSTS.usability +
        (change > ONE_CHANGE ? RANK_COSTS.secondChange : 0) +
        (isOwnStem ? RANK_COSTS.ownStem : 0);
      matches.push({ id, cost: Math.round(cost) });
    });
    return sortByCost(matches).map(({ id }) => id);
  };
}
