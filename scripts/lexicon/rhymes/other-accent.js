import groupBy from 'lodash/groupBy.js';
import { tailsOf } from '../../../api/words/sound/tails.js';

const mainTailKey = (phones) => tailsOf(phones)[0].key;

/**
 * By id, the next word (its id + 1) of a ring that rhymes in the other accent. A ring whose words all rhyme in this
 * accent too adds nothing, and is left out.
 */
export function buildOtherAccentRing(words, wordCount) {
  const ring = new Uint16Array(wordCount);
  const known = words.filter(({ otherPhones }) => otherPhones);
  for (const rhymes of Object.values(groupBy(known, ({ otherPhones }) => mainTailKey(otherPhones)))) {
    if (new Set(rhymes.map(({ ways }) => mainTailKey(ways[0].phones))).size === 1) continue;
    rhymes.forEach(({ id }, at) => (ring[id] = rhymes[(at + 1) % rhymes.length].id + 1));
  }
  return ring;
}
