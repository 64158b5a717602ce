// Of the sources that list a word, the one that places it best gives it a score in this band, from its position.
// The others each add a supporting score.
const TOP = 0.77;
const FLOOR = 0.63;
/** The place that scores halfway down the band. */
const HALFWAY = 400;

/**
 * How a position in a list converts to a place on one common scale, by the row's `standing`. The lexicon ranks best,
 * so a service's order counts for less, and least where the lexicon has judged the word for itself.
 */
const PLACES = {
  lexicon: { first: 1, step: 1 },
  newToLexicon: { first: 8, step: 5 },
  knownToLexicon: { first: 100, step: 10 },
  movedFromAnotherGroup: { first: 300, step: 10 },
};

export const bonusFor = (sourceCount) => 1 + 0.1 * (sourceCount - 1);

export function scoreAt(position, standing = 'lexicon') {
  const { first, step } = PLACES[standing];
  const place = first + position * step;
  return TOP - ((TOP - FLOOR) * place) / (place + HALFWAY);
}

/**
 * The sum of the supporting scores (0.63, 0.525, 0.444, …), set so that a word at the top of the band would stay
 * exactly there. Any other word then gains from each source: two lift it to about 55% of its place, three to 40%.
 * Higher ones would put every word that a weak source lists above the best word that it leaves out.
 */
export const supportFor = (sourceCount) => TOP * (sourceCount / bonusFor(sourceCount) - 1);
