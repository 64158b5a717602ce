// Finds the weights under which the options that people chose are likeliest (a conditional logit, by Newton's method).

// An option that costs this many points more is e times less likely.
const POINTS_PER_E = 100;
// How far a weight is expected to stray from its prior, in points.
const PRIOR_SPREAD = 70;
const MOST_STEPS = 8;
const SETTLED = 0.5;
const SOLVER_SWEEPS = 500;

/** Adds one choice's share of the loss's gradient and curvature, with the weights moved by `moves`. */
function addChoice(options, moves, { gradient, curvature }) {
  const size = moves.length;
  const odds = options.map(({ cost, standsFor, weights, slopes }) => {
    const moved = weights.reduce((sum, weight, at) => sum + slopes[at] * moves[weight], cost);
    return standsFor * Math.exp(-moved / POINTS_PER_E);
  });
  const allOdds = odds.reduce((sum, one) => sum + one);
  const allChosen = options.reduce((sum, { chosen }) => sum + chosen, 0);
  const means = new Float64Array(size);
  options.forEach(({ chosen, weights, slopes }, option) => {
    const chance = odds[option] / allOdds;
    for (let a = 0; a < weights.length; a++) {
      const slope = slopes[a] / POINTS_PER_E;
      means[weights[a]] += chance * slope;
      gradient[weights[a]] += (chosen - allChosen * chance) * slope;
      const row = curvature[weights[a]];
      const share = (allChosen * chance * slope) / POINTS_PER_E;
      for (let b = 0; b < weights.length; b++) row[weights[b]] += share * slopes[b];
    }
  });
  for (let a = 0; a < size; a++) for (let b = 0; b < size; b++) curvature[a][b] -= allChosen * means[a] * means[b];
}

/** The step that minimises the loss's quadratic model, one weight at a time, with no part of it below `lowest`. */
function stepFor({ gradient, curvature }, lowest) {
  const step = new Float64Array(gradient.length);
  for (let sweep = 0; sweep < SOLVER_SWEEPS; sweep++) {
    curvature.forEach((row, at) => {
      const slope = row.reduce((sum, bend, other) => sum + bend * step[other], gradient[at]);
      step[at] = Math.max(lowest[at], step[at] - slope / row[at]);
    });
  }
  return step;
}

/**
 * The fitted value of each of `weights` (`{ value, prior, least }`).
 *
 * A choice is a list of options, each `{ cost, chosen, standsFor, weights, slopes }`: its cost at the present values,
 * how often it was chosen, how many options it is a sample of, and how its cost moves with the weights of those numbers.
 */
export function fitChoices(choices, weights) {
  let values = weights.map(({ value }) => value);
  for (let round = 0; round < MOST_STEPS; round++) {
    const loss = {
      gradient: values.map((value, at) => (value - weights[at].prior) / PRIOR_SPREAD ** 2),
      curvature: values.map((_, at) => new Float64Array(values.length).fill(PRIOR_SPREAD ** -2, at, at + 1)),
    };
    const moves = values.map((value, at) => value - weights[at].value);
    for (const options of choices) addChoice(options, moves, loss);
    const step = stepFor(
      loss,
      values.map((value, at) => weights[at].least - value),
    );
    values = values.map((value, at) => value + step[at]);
    if (step.every((move) => Math.abs(move) < SETTLED)) break;
  }
  return values;
}
