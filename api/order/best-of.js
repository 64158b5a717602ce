/** The first of the items with the highest `scoreOf`, or undefined if there are none. */
export const bestOf = (items, scoreOf) =>
  items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best), items[0]);
