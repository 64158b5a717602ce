// Reads a CMU Sphinx trigram model in its binary trie form. All numbers are little-endian.
import { firstIndexWhere } from '../../../api/order/first-index-where.js';

const MAGIC = 'Trie Language Model';
const ORDER = 3;
const TABLE_SIZE = 2 ** 16;
const TABLE_BITS = 16;
const WORD_RECORD_BYTES = 12;
const SPARE_BYTES = 8;
// The file's logarithms are to base 1.0001.
const TO_NATURAL_LOG = Math.log(1.0001);

const bitsFor = (highest) => 32 - Math.clz32(highest);

/** Records of bit-packed fields, low bit first: `{ fields, end }`, with an array for each of `widths`. */
function readPacked(bytes, start, count, widths) {
  const fields = widths.map(() => new Uint32Array(count));
  let bit = 0;
  for (let record = 0; record < count; record++) {
    widths.forEach((width, field) => {
      fields[field][record] = (bytes.readUInt32LE(start + (bit >>> 3)) >>> (bit & 7)) & (2 ** width - 1);
      bit += width;
    });
  }
  return { fields, end: start + Math.ceil(bit / 8) + SPARE_BYTES };
}

/**
 * `{ words, logChance(...ids), isListed(...ids), forEachRun(visit) }`. A run is a pair or triple of word ids that the
 * model lists, in spoken order. `logChance` is the natural logarithm of the chance of the last word after the others.
 */
export function readLanguageModel(bytes) {
  if (bytes.toString('latin1', 0, MAGIC.length) !== MAGIC || bytes[MAGIC.length] !== ORDER)
    throw new Error('Not a CMU Sphinx trigram model');
  const [wordCount, pairCount, tripleCount] = [0, 1, 2].map((at) => bytes.readUInt32LE(MAGIC.length + 1 + 4 * at));
  const readLogs = (start, length, stride) =>
    Float32Array.from({ length }, (_, at) => bytes.readFloatLE(start + at * stride) * TO_NATURAL_LOG);

  const tablesStart = MAGIC.length + 1 + 4 * (ORDER + 1);
  const [pairChances, pairBackOffs, tripleChances] = [0, 1, 2].map((at) =>
    readLogs(tablesStart + at * 4 * TABLE_SIZE, TABLE_SIZE, 4),
  );
  const wordsStart = tablesStart + 3 * 4 * TABLE_SIZE;
  const wordChances = readLogs(wordsStart, wordCount, WORD_RECORD_BYTES);
  const wordBackOffs = readLogs(wordsStart + 4, wordCount, WORD_RECORD_BYTES);
  const firstPairs = Uint32Array.from({ length: wordCount + 1 }, (_, id) =>
    bytes.readUInt32LE(wordsStart + id * WORD_RECORD_BYTES + 8),
  );
  const wordBits = bitsFor(wordCount);
  const pairsStart = wordsStart + (wordCount + 1) * WORD_RECORD_BYTES;
  const pairs = readPacked(bytes, pairsStart, pairCount + 1, [wordBits, TABLE_BITS, TABLE_BITS, bitsFor(tripleCount)]);
  const triples = readPacked(bytes, pairs.end, tripleCount + 1, [wordBits, TABLE_BITS]);
  const [pairWords, pairBackOffAt, pairChanceAt, firstTriples] = pairs.fields;
  const [tripleWords, tripleChanceAt] = triples.fields;
  const words = bytes.toString('utf8', triples.end + 4).split('\0', wordCount);

  // The trie runs backwards: a word leads to the words said before it.
  function childOf(childWords, firsts, parent, id) {
    if (parent < 0) return -1;
    const at = firstIndexWhere(firsts[parent], firsts[parent + 1], (child) => childWords[child] >= id);
    return at < firsts[parent + 1] && childWords[at] === id ? at : -1;
  }
  const pairOf = (first, second) => childOf(pairWords, firstPairs, second, first);
  const tripleOf = (first, second, third) => childOf(tripleWords, firstTriples, pairOf(second, third), first);

  function logChance(first, second, third) {
    if (second === undefined) return wordChances[first];
    const pair = pairOf(first, second);
    if (third === undefined)
      return pair < 0 ? wordBackOffs[first] + wordChances[second] : pairChances[pairChanceAt[pair]];
    const triple = tripleOf(first, second, third);
    if (triple >= 0) return tripleChances[tripleChanceAt[triple]];
    return (pair < 0 ? 0 : pairBackOffs[pairBackOffAt[pair]]) + logChance(second, third);
  }

  function forEachRun(visit) {
    for (let last = 0; last < wordCount; last++) {
      for (let pair = firstPairs[last]; pair < firstPairs[last + 1]; pair++) {
        visit([pairWords[pair], last]);
        for (let triple = firstTriples[pair]; triple < firstTriples[pair + 1]; triple++)
          visit([tripleWords[triple], pairWords[pair], last]);
      }
    }
  }

  const isListed = (...ids) => (ids.length === 2 ? pairOf(...ids) : tripleOf(...ids)) >= 0;

  return { words, logChance, isListed, forEachRun };
}
