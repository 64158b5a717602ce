/** Where each of several runs starts when they are laid end to end, and where the last one ends. */
export function startsOf(lengths) {
  const starts = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, at) => (starts[at + 1] = starts[at] + length));
  return starts;
}
