/** Sums amounts by index, and empties in time proportional to what was touched. */
export function createTally(size) {
  const sums = new Float64Array(size);
  const touched = [];
  return {
    sums,
    touched,
    add(index, amount) {
      if (sums[index] === 0) touched.push(index);
      sums[index] += amount;
    },
    clear() {
      for (const index of touched) sums[index] = 0;
      touched.length = 0;
    },
  };
}
