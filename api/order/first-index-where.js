/** Binary search of a table that is read in place: the first index in [low, high) that passes, else `high`. */
export function firstIndexWhere(low, high, passes) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
