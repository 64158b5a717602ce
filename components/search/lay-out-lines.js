import { firstIndexWhere } from '../../api/order/first-index-where.js';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { SPACE, TARGET, TYPE } from '../theme/tokens';

export const RULE_WIDTH = 1;
const STAR_WIDTH = 16;
const SHORTEST_COLUMN_EMS = 4.2;
const NARROW_LETTERS = "fijlrt' -";
const WIDE_LETTERS = /[mwA-Z]/;

export const marginWidthAt = (scale) => 26 * Math.sqrt(scale);

/** A row's word as it is shown. */
export const textOf = ({ word, display = word, isUnchecked }) => (isUnchecked ? `${display} ?` : display);

// Lines are laid out before they are drawn, so that the list can jump to any group. These widths of the
// serif's letters err on the wide side.
function widthInEms(word) {
  let ems = 0;
  for (const letter of word) ems += NARROW_LETTERS.includes(letter) ? 0.35 : WIDE_LETTERS.test(letter) ? 0.8 : 0.51;
  return ems;
}

/**
 * Lays the groups out as the ruled lines of one list: a heading, then words side by side, in rank order.
 * A word too long for a column has a line to itself. Each line knows its height and offset.
 */
export function layOutLines(groups, { width, scale, hasSenses }) {
  const fontSize = TYPE.word.fontSize * scale;
  const lineHeight = TYPE.word.lineHeight * scale;
  const furniture = marginWidthAt(scale) + SPACE.sm + STAR_WIDTH + TARGET;
  const columns = Math.max(1, Math.min(3, Math.floor(width / (furniture + SHORTEST_COLUMN_EMS * fontSize))));
  const heightOf = (textLines) => Math.max(TARGET + RULE_WIDTH, Math.ceil(textLines * lineHeight + SPACE.md));

  const lines = [];
  let offset = 0;
  function add(line, height = heightOf(1)) {
    lines.push({ ...line, height, offset });
    offset += height;
    return lines.at(-1);
  }

  for (const type of RESULT_TYPES) {
    const { rows, total } = groups[type];
    add({ kind: 'heading', type, shown: rows.length, total });
    if (type === 'synonym' && hasSenses) add({ kind: 'senses', type });
    if (rows.length === 0) add({ kind: 'empty', type }, heightOf(columns > 1 ? 1 : 2));
    let open = null;
    for (const row of rows) {
      const wordWidth = widthInEms(textOf(row)) * fontSize;
      if (wordWidth > width / columns - furniture) {
        const fullLines = wordWidth / (width - furniture);
        // Wrapping at spaces leaves part of each line unused.
        add({ kind: 'words', type, columns: 1, rows: [row] }, heightOf(fullLines > 1 ? Math.ceil(fullLines * 1.3) : 1));
        open = null;
      } else if (open && open.rows.length < columns) open.rows.push(row);
      else open = add({ kind: 'words', type, columns, rows: [row] });
    }
  }
  return lines;
}

/** The line that a distance from the top falls in, as an index with the share of that line that lies above it. */
export function indexAt(lines, offset) {
  const index = Math.max(0, firstIndexWhere(0, lines.length, (at) => lines[at].offset > offset) - 1);
  return index + Math.max(0, Math.min(0.99, (offset - lines[index].offset) / lines[index].height));
}

const headingOf = (lines, type) => lines.find((line) => line.type === type);

/** A place in the list that outlasts a change in other groups: a group, and how far `within` it. */
export function placeAt(lines, offset) {
  const { type } = lines[Math.floor(indexAt(lines, offset + 1))];
  return { type, within: Math.max(0, offset - headingOf(lines, type).offset) };
}

/** Where a place lies, or its group's start if the group no longer reaches that far. */
export function offsetOf(lines, { type, within }) {
  const start = headingOf(lines, type).offset;
  const last = lines.findLast((line) => line.type === type);
  return start + within < last.offset + last.height ? start + within : start;
}
