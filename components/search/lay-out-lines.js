import { firstIndexWhere } from '../../api/order/first-index-where.js';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { SPACE, TARGET, TYPE } from '../theme/tokens';

export const RULE_WIDTH = 1;
// Tighter than other text, so that a phrase on two lines reads as one row.
export const WORD_LEADING = 1.1;
const ACCENT_TAG_EMS = 1.2;
const SHORTEST_COLUMN_EMS = 4.2;

// Lines are laid out before they are drawn, so that the list can jump to any group. These are the widths of
// Newsreader's letters in ems, rounded up. Any other letter is at most an em wide.
const LETTER_EMS = new Map(
  Object.entries({
    "ijl'. ": 0.28,
    'ft-': 0.35,
    rs: 0.39,
    'acez?': 0.46,
    gxyov: 0.53,
    bdhknpqu: 0.57,
    mw: 0.83,
  }).flatMap(([letters, ems]) => [...letters].map((letter) => [letter, ems])),
);

export const marginWidthAt = (scale) => 26 * Math.sqrt(scale);

export const endOf = (line) => line.offset + line.height;

/** A row's word as it is shown. */
export const textOf = ({ word, display = word, isUnchecked }) => (isUnchecked ? `${display} ?` : display);

function widthInEms(word) {
  let ems = 0;
  for (const letter of word) ems += LETTER_EMS.get(letter) ?? 1;
  return ems;
}

/** How many lines of text a row takes in `room` ems, and whether one of its words must be broken. */
function wrap(row, room) {
  const textRoom = room - (row.kind === 'otherAccent' ? ACCENT_TAG_EMS : 0);
  const widths = textOf(row).split(' ').map(widthInEms);
  let textLines = 0;
  let used = Infinity;
  for (const width of widths) {
    used += widthInEms(' ') + width;
    if (used <= textRoom) continue;
    textLines += Math.ceil(width / textRoom);
    used = width;
  }
  return { textLines, isBroken: Math.max(...widths) > textRoom };
}

/**
 * Lays the groups out as the ruled lines of one list: a heading, then words side by side, in rank order.
 * A phrase may wrap once in its column, and anything longer has a line to itself. Each line knows its height and offset.
 */
export function layOutLines(groups, { width, scale, hasSenses }) {
  const fontSize = TYPE.word.fontSize * scale;
  const lineHeight = fontSize * WORD_LEADING;
  const furniture = marginWidthAt(scale) + SPACE.sm + TARGET;
  const columns = Math.max(1, Math.min(3, Math.floor(width / (furniture + SHORTEST_COLUMN_EMS * fontSize))));
  const heightOf = (textLines) => Math.max(TARGET + RULE_WIDTH, Math.ceil(textLines * lineHeight + SPACE.md * scale));

  const lines = [];
  function add(line, textLines = 1) {
    lines.push({ ...line, height: heightOf(textLines), offset: lines.length > 0 ? endOf(lines.at(-1)) : 0 });
    return lines.at(-1);
  }

  for (const type of RESULT_TYPES) {
    const { rows, total } = groups[type];
    add({ kind: 'heading', type, shown: rows.length, total });
    if (type === 'synonym' && hasSenses) add({ kind: 'senses', type });
    if (rows.length === 0) add({ kind: 'empty', type }, columns > 1 ? 1 : 2);
    let open = null;
    for (const row of rows) {
      const { textLines, isBroken } = wrap(row, (width / columns - furniture) / fontSize);
      if (isBroken || textLines > 2) {
        add({ kind: 'words', type, columns: 1, rows: [row] }, wrap(row, (width - furniture) / fontSize).textLines);
        // A word that is left alone above it is as wide, so that their buttons line up.
        if (open?.rows.length === 1) open.columns = 1;
        open = null;
      } else if (open && open.rows.length < columns) {
        open.rows.push(row);
        open.height = Math.max(open.height, heightOf(textLines));
      } else open = add({ kind: 'words', type, columns, rows: [row] }, textLines);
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
  return start + within < endOf(last) ? start + within : start;
}
