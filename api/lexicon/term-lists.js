/** Only every so many lists' starts are stored; the rest are summed from the lengths. */
export const LISTS_PER_START = 16;

/** `(list) => where it starts`, for lists that are stored end to end. */
export const openStarts = (lengths, starts) => (list) => {
  let start = starts[Math.floor(list / LISTS_PER_START)];
  for (let before = list - (list % LISTS_PER_START); before < list; before++) start += lengths[before];
  return start;
};

/**
 * Reads lists of terms in place. Close words have much the same lists, so an item with a high byte of 0 is a position
 * in the list's model, another list; any other is a term plus 256. That, and keeping the high and low bytes apart,
 * makes the download a quarter smaller. Returns `(list, from, to) => terms`.
 */
export function openTermLists({ listHighBytes, listLowBytes, listLengths, listStarts, listModels }) {
  const startOf = openStarts(listLengths, listStarts);

  return function slice(list, from, to) {
    const starts = [startOf(list)];
    let deepest = list;
    const terms = [];
    for (let position = from, end = Math.min(to, listLengths[list]); position < end; position++) {
      let at = starts[0] + position;
      for (let depth = 1; listHighBytes[at] === 0; depth++) {
        if (depth === starts.length) starts.push(startOf((deepest = listModels[deepest])));
        at = starts[depth] + listLowBytes[at];
      }
      terms.push((listHighBytes[at] - 1) * 256 + listLowBytes[at]);
    }
    return terms;
  };
}
