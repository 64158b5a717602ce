import { inflateSync, strFromU8 } from 'fflate';
import { firstIndexWhere } from '../order/first-index-where.js';

const BLOCKS_KEPT = 16;

// Small blocks give deflate too little to learn the language from, so common words are first replaced by codes above
// ASCII: one byte for the commonest, and two for the rest, whose second byte is never a tab or a line break.
const [FIRST_SHORT, FIRST_LONG, FIRST_TRAIL] = [0x80, 0xb0, 0x20];
const SHORT_COUNT = FIRST_LONG - FIRST_SHORT;
const TRAIL_COUNT = 0x100 - FIRST_TRAIL;
const CODE = /[\x80-\xaf]|[\xb0-\xff][ -\xff]/g;
const RUN_OF_CODES = new RegExp(`(?:${CODE.source})+`, 'g');
export const CODE_COUNT = SHORT_COUNT + (0x100 - FIRST_LONG) * TRAIL_COUNT;

export function codeOf(number) {
  if (number < SHORT_COUNT) return String.fromCharCode(FIRST_SHORT + number);
  const long = number - SHORT_COUNT;
  return String.fromCharCode(FIRST_LONG + Math.floor(long / TRAIL_COUNT), FIRST_TRAIL + (long % TRAIL_COUNT));
}

function numberOf(code) {
  if (code.length === 1) return code.charCodeAt(0) - FIRST_SHORT;
  return SHORT_COUNT + (code.charCodeAt(0) - FIRST_LONG) * TRAIL_COUNT + code.charCodeAt(1) - FIRST_TRAIL;
}

const asText = (bytes) => strFromU8(bytes, true);

/** A line starts with this code plus the number of letters that its key shares with the key before. */
export const NOTHING_SHARED = 0x30;

/** Reads a sorted table of texts, deflated in small blocks against one dictionary. Returns `(key) => text | undefined`. */
export function openTextBlocks({ blocks, blockStarts, blockKeys, blockDictionary, codedWords }) {
  const firstKeys = asText(blockKeys).split('\n');
  const words = asText(codedWords).split('\n');
  const wordOf = (code) => words[numberOf(code)];
  const decode = (text) => text.replace(RUN_OF_CODES, (run) => run.match(CODE).map(wordOf).join(' '));

  function unpack(block) {
    const deflated = blocks.subarray(blockStarts[block], blockStarts[block + 1]);
    const texts = new Map();
    let key = '';
    for (const line of asText(inflateSync(deflated, { dictionary: blockDictionary })).split('\n')) {
      const tab = line.indexOf('\t');
      key = key.slice(0, line.charCodeAt(0) - NOTHING_SHARED) + line.slice(1, tab);
      texts.set(key, line.slice(tab + 1));
    }
    return texts;
  }

  const recent = new Map();
  return function valueOf(key) {
    const block = firstIndexWhere(0, firstKeys.length, (at) => firstKeys[at] > key) - 1;
    if (block < 0) return undefined;
    if (!recent.has(block)) {
      if (recent.size === BLOCKS_KEPT) recent.delete(recent.keys().next().value);
      recent.set(block, unpack(block));
    }
    const coded = recent.get(block).get(key);
    return coded === undefined ? undefined : decode(coded);
  };
}
