import { firstIndexWhere } from '../order/first-index-where.js';

/** A list restarts from nothing every this many items, so that any item is a short walk from a stored start. */
export const BLOCK_SIZE = 16;

/** A byte below this opens an item and says how many bytes it shares with the one before. The rest are its own. */
export const FIRST_CHARACTER = 32;

/** Parts one pronunciation from the next. Phone codes are stored raised by FIRST_CHARACTER. */
export const PRONUNCIATION_BREAK = '\xff';

// The items of one block, up to and including the one at `last`.
function readBlock(bytes, start, last) {
  const items = [];
  for (let at = start, item = ''; items.length <= last && at < bytes.length; items.push(item)) {
    item = item.slice(0, bytes[at++]);
    while (bytes[at] >= FIRST_CHARACTER) item += String.fromCharCode(bytes[at++]);
  }
  return items;
}

const itemAt = (bytes, starts, index) =>
  readBlock(bytes, starts[Math.floor(index / BLOCK_SIZE)], index % BLOCK_SIZE).pop();

/** The words that are never offered, from A to Z. They are many and seldom read, so they are packed for size. */
export function openQueryOnlyWords({ queryTexts, queryTextStarts, querySounds, querySoundStarts }) {
  const textAt = (index) => itemAt(queryTexts, queryTextStarts, index);

  const firstTexts = new Array(queryTextStarts.length);
  const firstTextOf = (block) => (firstTexts[block] ??= textAt(block * BLOCK_SIZE));
  // An unknown word is looked for many times over in one search, and its stems are in the same block.
  let open;

  function indexOf(text) {
    const block = firstIndexWhere(1, queryTextStarts.length, (next) => text < firstTextOf(next)) - 1;
    if (open?.block !== block) open = { block, texts: readBlock(queryTexts, queryTextStarts[block], BLOCK_SIZE - 1) };
    const place = open.texts.indexOf(text);
    return place < 0 ? -1 : block * BLOCK_SIZE + place;
  }

  const pronunciationsAt = (index) =>
    itemAt(querySounds, querySoundStarts, index)
      .split(PRONUNCIATION_BREAK)
      .map((sounds) => Uint8Array.from(sounds, (character) => character.charCodeAt(0) - FIRST_CHARACTER));

  return { indexOf, textAt, pronunciationsAt };
}
