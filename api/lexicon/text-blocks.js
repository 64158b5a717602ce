import { inflateSync, strFromU8 } from 'fflate';
import { firstIndexWhere } from './first-index-where.js';

const BLOCKS_KEPT = 16;
const asText = (bytes) => strFromU8(bytes, true);

/**
 * Reads a sorted table of `key<TAB>value` lines in Latin-1, deflated in small blocks against one shared dictionary.
 * Returns `(key) => value | undefined`.
 */
export function openTextBlocks({ blocks, blockStarts, blockKeys, blockKeyStarts, blockDictionary }) {
  const blockCount = blockStarts.length - 1;
  const firstKeyOf = (block) => asText(blockKeys.subarray(blockKeyStarts[block], blockKeyStarts[block + 1]));

  const recent = new Map();
  function linesOf(block) {
    if (!recent.has(block)) {
      if (recent.size === BLOCKS_KEPT) recent.delete(recent.keys().next().value);
      const deflated = blocks.subarray(blockStarts[block], blockStarts[block + 1]);
      recent.set(block, `\n${asText(inflateSync(deflated, { dictionary: blockDictionary }))}`);
    }
    return recent.get(block);
  }

  return function valueOf(key) {
    const block = firstIndexWhere(0, blockCount, (at) => firstKeyOf(at) > key) - 1;
    if (block < 0 || /[\t\n]/.test(key)) return undefined;
    const lines = linesOf(block);
    const start = lines.indexOf(`\n${key}\t`);
    return start < 0 ? undefined : lines.slice(start + key.length + 2, lines.indexOf('\n', start + 1));
  };
}
