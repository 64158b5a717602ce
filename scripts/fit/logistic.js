const STEPS = 12;

/** Solves `matrix · x = vector` by elimination, using both up. The matrix is positive definite, so needs no pivoting. */
function solve(matrix, vector) {
  matrix.forEach((pivotRow, pivot) => {
    matrix.forEach((row, at) => {
      if (at === pivot) return;
      const factor = row[pivot] / pivotRow[pivot];
      row.forEach((_, column) => (row[column] -= factor * pivotRow[column]));
      vector[at] -= factor * vector[pivot];
    });
  });
  return vector.map((value, at) => value / matrix[at][at]);
}

/**
 * Logistic regression by Newton's method. An example is `{ row, label, weight }`, with a label from 0 to 1. Each
 * weight is drawn towards its value in `prior` with the strength `pull`.
 */
export function fitLogistic(examples, prior, pull) {
  const weights = Float64Array.from(prior);
  for (let step = 0; step < STEPS; step++) {
    const slopes = weights.map((weight, at) => pull * (prior[at] - weight));
    const curvatures = Array.from(weights, (_, at) => weights.map((_, other) => (at === other ? pull : 0)));
    for (const { row, label, weight } of examples) {
      let score = 0;
      for (let at = 0; at < row.length; at++) score += weights[at] * row[at];
      const chance = 1 / (1 + Math.exp(-score));
      for (let at = 0; at < row.length; at++) {
        if (row[at] === 0) continue;
        slopes[at] += weight * (label - chance) * row[at];
        const curvature = weight * chance * (1 - chance) * row[at];
        for (let other = 0; other < row.length; other++) curvatures[at][other] += curvature * row[other];
      }
    }
    solve(curvatures, slopes).forEach((change, at) => (weights[at] += change));
  }
  return Array.from(weights);
}
