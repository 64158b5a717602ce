import { deflateSync, strToU8 } from 'fflate';
import { sharedStartOf } from '../../../api/lexicon/entry-format.js';
import { CODE_COUNT, codeOf, NOTHING_SHARED } from '../../../api/lexicon/text-blocks.js';

// Small enough that a phone inflates one in about a millisecond.
const BLOCK_BYTES = 6000;
const DICTIONARY_BYTES = 30000;
const WORD = /[a-z\xe0-\xff]+/g;
const SPACED_WORD = new RegExp(`( ?)(${WORD.source})`, 'g');
const LEAST_USES = 4;

const asBytes = (text) => strToU8(text, true);

function startsOf(pieces) {
  const starts = new Uint32Array(pieces.length + 1);
  pieces.forEach((piece, at) => (starts[at + 1] = starts[at] + piece.length));
  return starts;
}

/** The words that get a code, commonest first. An accented word needs one, since codes use the accents' bytes. */
function commonWordsOf(texts) {
  const counts = new Map();
  for (const text of texts) for (const word of text.match(WORD) ?? []) counts.set(word, (counts.get(word) ?? 0) + 1);
  const accented = [...counts.keys()].filter((word) => /[^a-z]/.test(word));
  const common = [...counts]
    .filter(([word, count]) => count >= LEAST_USES && !/[^a-z]/.test(word))
    .sort((a, b) => b[1] - a[1])
    .map(([word]) => word);
  return [...common.slice(0, CODE_COUNT - accented.length), ...accented];
}

/** Replaces words by their codes, dropping the space between two codes. */
function encode(text, codes) {
  if (/[^\t -~\xe0-\xff]/.test(text)) throw new Error(`Not one line of plain text: ${text}`);
  let codedEnd = -1;
  return text.replace(SPACED_WORD, (whole, space, word, at) => {
    if (!codes.has(word)) return whole;
    const isAfterCode = at === codedEnd;
    codedEnd = at + whole.length;
    return (isAfterCode ? '' : space) + codes.get(word);
  });
}

/** Pieces from all through the table, so that deflate knows its turns of phrase from a block's first byte. */
function sampleOf(texts) {
  const pieceLength = Math.ceil(DICTIONARY_BYTES / texts.length);
  return texts
    .map((text) => text.slice(-pieceLength))
    .join('')
    .slice(0, DICTIONARY_BYTES);
}

/** Packs a Map of one-line texts into the sections that api/lexicon/text-blocks.js reads. */
export function packTextBlocks(values) {
  const codedWords = commonWordsOf(values.values());
  const codes = new Map(codedWords.map((word, number) => [word, codeOf(number)]));
  const firstKeys = [];
  const texts = [];
  [...values.keys()].sort().forEach((key, at, keys) => {
    const hasRoom = at > 0 && texts.at(-1).length < BLOCK_BYTES;
    const shared = hasRoom ? sharedStartOf(key, keys[at - 1]) : 0;
    const line = `${String.fromCharCode(NOTHING_SHARED + shared)}${key.slice(shared)}\t${encode(values.get(key), codes)}`;
    if (hasRoom) {
      texts[texts.length - 1] += `\n${line}`;
    } else {
      firstKeys.push(key);
      texts.push(line);
    }
  });
  const blockDictionary = asBytes(sampleOf(texts));
  const blocks = texts.map((text) => deflateSync(asBytes(text), { level: 9, dictionary: blockDictionary }));
  return {
    blocks: new Uint8Array(Buffer.concat(blocks)),
    blockStarts: startsOf(blocks),
    blockKeys: asBytes(firstKeys.join('\n')),
    blockDictionary,
    codedWords: asBytes(codedWords.join('\n')),
  };
}
