// A lexicon file is a set of named typed arrays that are read where they lie:
// magic (4 bytes), table length (4 bytes), the table as ASCII JSON, then each array on a 4-byte boundary.
const MAGIC = 0x314c5352; // "RSL1", little-endian like every platform the app runs on
const PREAMBLE_BYTES = 8;
const ARRAY_TYPES = { Uint8Array, Int8Array, Uint16Array, Int16Array, Uint32Array, Int32Array, Float32Array };

const aligned = (byteCount) => Math.ceil(byteCount / 4) * 4;

/** Packs `{ name: typed array }` into the bytes of one file. */
export function packSections(sections) {
  const table = {};
  let bodyBytes = 0;
  for (const [name, array] of Object.entries(sections)) {
    table[name] = [array[Symbol.toStringTag], bodyBytes, array.length];
    bodyBytes += aligned(array.byteLength);
  }
  const tableBytes = Uint8Array.from(JSON.stringify(table), (character) => character.charCodeAt(0));
  const bodyStart = PREAMBLE_BYTES + aligned(tableBytes.length);
  const bytes = new Uint8Array(bodyStart + bodyBytes);
  new Uint32Array(bytes.buffer, 0, 2).set([MAGIC, tableBytes.length]);
  bytes.set(tableBytes, PREAMBLE_BYTES);
  for (const [name, array] of Object.entries(sections)) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), bodyStart + table[name][1]);
  }
  return bytes;
}

function readFile({ buffer, byteOffset, byteLength }) {
  const [magic, tableLength] = byteLength < PREAMBLE_BYTES ? [] : new Uint32Array(buffer, byteOffset, 2);
  if (magic !== MAGIC) throw new Error('Not a lexicon file');
  const view = (Type, start, length) => {
    if (start + aligned(length * Type.BYTES_PER_ELEMENT) > byteLength) throw new Error('The lexicon file is cut short');
    return new Type(buffer, byteOffset + start, length);
  };
  const table = JSON.parse(String.fromCharCode.apply(null, view(Uint8Array, PREAMBLE_BYTES, tableLength)));
  const bodyStart = PREAMBLE_BYTES + aligned(tableLength);
  const sections = {};
  for (const [name, [type, start, length]] of Object.entries(table)) {
    sections[name] = view(ARRAY_TYPES[type], bodyStart + start, length);
  }
  return sections;
}

/** Views the arrays of one or more files by name, copying nothing. Throws if a file is foreign or cut short. */
export const readSections = (...files) => Object.assign({}, ...files.map(readFile));
