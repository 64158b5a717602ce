// The cheapest way to turn one run of sounds into another, by swapping, adding and dropping.

/**
 * Aligns candidates with `sounds` one sound at a time, so that candidates which start alike share the work. Each
 * candidate so far has a row, and row 0 is the empty one. `swaps` holds a row of the cost tables for each of `sounds`.
 */
export function createAlignment(sounds, swaps, gaps, rowCount) {
  const width = sounds.length + 1;
  const drops = sounds.map((sound) => gaps[sound]);
  const table = new Int16Array(width * rowCount);
  for (let at = 1; at < width; at++) table[at] = table[at - 1] + drops[at - 1];
  return { width, swaps, drops, gaps, table };
}

/** Fills row `to` with row `from` plus one sound. */
export function extend({ width, swaps, drops, gaps, table }, from, to, sound) {
  const addition = gaps[sound];
  let above = from * width;
  let here = to * width;
  let diagonal = table[above];
  let cost = diagonal + addition;
  table[here] = cost;
  for (let at = 0, end = width - 1; at < end; at++) {
    const swapped = diagonal + swaps[at][sound];
    diagonal = table[++above];
    cost += drops[at];
    if (swapped < cost) cost = swapped;
    if (diagonal + addition < cost) cost = diagonal + addition;
    table[++here] = cost;
  }
}

/** The cost of a row's candidate as a whole. */
export const costOfRow = ({ width, table }, row) => table[row * width + width - 1];
