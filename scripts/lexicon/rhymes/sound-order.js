import groupBy from 'lodash/groupBy.js';

import { soundOf } from '../../../api/words/sound/distance.js';
import { WORD_END } from '../../../api/words/sound/sound-alikes.js';

// A sound-alike is only of use if it is a word that people know: a usable one, or failing that a very common one.
const MOST_COST = 680;
const COMMONEST_WORDS = 5000;

/**
 * Words (`{ id, phones, cost }`) as a tree of their sounds, laid out depth first. A node's number is how many nodes its
 * branch has, but that of a WORD_END is the word's id.
 */
export function buildSoundOrder(words) {
  const sounds = [];
  const numbers = [];
  function addBranches(group, depth) {
    const branches = groupBy(group, ({ phones }) => (depth < phones.length ? soundOf(phones[depth]) : WORD_END));
    for (const [key, branch] of Object.entries(branches)) {
      const node = sounds.length;
      if (Number(key) === WORD_END) {
        for (const { id } of branch) {
          sounds.push(WORD_END);
          numbers.push(id);
        }
      } else {
        sounds.push(Number(key));
        numbers.push(0);
        addBranches(branch, depth + 1);
        numbers[node] = sounds.length - node;
      }
    }
  }
  addBranches(
    words.filter(({ id, cost }) => cost <= MOST_COST || id < COMMONEST_WORDS),
    0,
  );
  return { treeSounds: Uint8Array.from(sounds), treeNumbers: Uint16Array.from(numbers) };
}
