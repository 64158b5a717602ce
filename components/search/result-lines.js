import { RESULT_TYPES } from '../../api/words/result-types.js';
import { SPACE, TARGET, TYPE } from '../theme/tokens';

export const RULE_WIDTH = 1;
const STAR_WIDTH = 16;
const SHORTEST_COLUMN_EMS = 4.2;
const NARROW_LETTERS = "fijlrt' -";
const WIDE_LETTERS = 'mw';

export const marginWidthAt = (scale) => 26 * Math.sqrt(scale);

// Lines are laid out before they are drawn, so that the list can jump to any group. These widths of the
// serif's letters err on the wide side.
function widthInEms(word) {
  let ems = 0;
  for (const letter of word) ems += NARROW_LETTERS.includes(letter) ? 0.35 : WIDE_LETTERS.includes(letter) ? 0.8 : 0.51;
  return ems;
}

/**
 * Lays the groups out as the ruled lines of one list: a heading, then words side by side, in rank order.
 * A word too long for a column has a line to itself. Each line knows its height and offset.
 */
export function layOutLines(groups, { width, scale }) {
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
    if (rows.length === 0) add({ kind: 'empty', type });
    let open = null;
    for (const row of rows) {
      const wordWidth = widthInEms(row.word) * fontSize;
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
