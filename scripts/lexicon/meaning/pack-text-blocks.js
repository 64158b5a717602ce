import { deflateSync, strToU8 } from 'fflate';

// Small enough that a phone inflates one in about a millisecond.
const BLOCK_BYTES = 6000;
const DICTIONARY_BYTES = 26000;
const SAMPLED_LINE_STEP = 3;

const asBytes = (text) => strToU8(text, true);

function startsOf(pieces) {
  const starts = new Uint32Array(pieces.length + 1);
  pieces.forEach((piece, at) => (starts[at + 1] = starts[at] + piece.length));
  return starts;
}

/** The words and pairs of words that would save most, the best last, where deflate reaches them most cheaply. */
function dictionaryFor(lines) {
  const counts = new Map();
  for (let at = 0; at < lines.length; at += SAMPLED_LINE_STEP) {
    for (const piece of lines[at].match(/(?:[a-z]{1,3} )*[a-z]{4,} ?(?:[a-z]{1,3} )*/g) ?? []) {
      counts.set(piece, (counts.get(piece) ?? 0) + 1);
    }
  }
  let dictionary = '';
  for (const [piece] of [...counts].sort((a, b) => b[1] - a[1])) {
    if (dictionary.length + piece.length > DICTIONARY_BYTES) break;
    if (!dictionary.includes(piece.trimEnd())) dictionary = piece + dictionary;
  }
  return asBytes(dictionary);
}

/** Packs a Map of texts into the sections that api/lexicon/text-blocks.js reads. */
export function packTextBlocks(values) {
  const keys = [...values.keys()].sort();
  const lines = keys.map((key) => `${key}\t${values.get(key)}\n`);
  const firstKeys = [];
  const texts = [];
  lines.forEach((line, at) => {
    if (/[^\0-\xff]/.test(line)) throw new Error(`The entry for "${keys[at]}" is not Latin-1`);
    if (texts.length && texts.at(-1).length < BLOCK_BYTES) {
      texts[texts.length - 1] += line;
    } else {
      firstKeys.push(keys[at]);
      texts.push(line);
    }
  });
  const blockDictionary = dictionaryFor(lines);
  const blocks = texts.map((text) => deflateSync(asBytes(text), { level: 9, mem: 4, dictionary: blockDictionary }));
  return {
    blocks: new Uint8Array(Buffer.concat(blocks)),
    blockStarts: startsOf(blocks),
    blockKeys: asBytes(firstKeys.join('')),
    blockKeyStarts: startsOf(firstKeys),
    blockDictionary,
  };
}
