/** The syllable filter's last choice stands for that many or more. */
export const MOST_SYLLABLES = 5;

/** How far down the lexicon's lists "about" looks for related words. */
export const ABOUT_DEPTH = 2000;
// A fully related word's place in the list is divided by e^ABOUT_PULL. The head start stops the first few places
// from being out of reach.
const ABOUT_PULL = 8;
const ABOUT_HEAD_START = 5;

/**
 * Whether a row may show. `isDefined` maps a word to what the online dictionaries said of it; a word that neither they
 * nor the lexicon have settled is kept.
 */
export function createRowFilter({ filters, showExplicit }, isDefined) {
  const { withDefinitionOnly, commonOnly, syllables, stress } = filters;
  return (row) =>
    (showExplicit || !row.isExplicit) &&
    (!commonOnly || row.isCommon === true) &&
    (!syllables || Math.min(row.syllables, MOST_SYLLABLES) === syllables) &&
    (!stress || row.stress === stress) &&
    (!withDefinitionOnly || row.hasDefinition === true || isDefined.get(row.word) !== false);
}

/** Moves matches up by `relatedness(word)`, from 0 to 1. The unrelated ones keep their order. */
export const liftRelated = (matches, relatedness) =>
  matches
    .map((match, position) => ({
      match,
      place: (position + ABOUT_HEAD_START) * Math.exp(-ABOUT_PULL * relatedness(match.row.word)),
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ match }) => match);
