import { withoutAccents } from '../text/letters.js';

/** The filters that are saved as settings, switched off. The others belong to one search. */
export const NO_SAVED_FILTERS = { withDefinitionOnly: false, commonOnly: false };

/** The syllable filter's last choice stands for that many or more. */
export const MOST_SYLLABLES = 5;

/** How many of the last vowels can be asked to match. */
export const MATCH_CHOICES = [2, 3, 4];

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

/** Whether an online row fits the choices that the engine applies to its own rows as it finds them. */
export function createOnlineFilter(type, { sense, kinds, match }, deviceRows) {
  if (type === 'synonym') return (row) => !sense || row.sense === sense;
  if (type !== 'perfect' && type !== 'near') return () => true;
  // Only the engine can count matching vowels, so here a service can back a row but not add one.
  const matching = match && new Set(deviceRows.map(({ word }) => word));
  return (row) => (!kinds || kinds.includes(row.kind)) && (!matching || matching.has(row.word));
}

/** The letter that a word is filed under: 'tis under t, éclair under e. */
export const firstLetterOf = (word) => withoutAccents(word).match(/[a-z]/)?.[0];

/** Moves matches up by `relatedness(word)`, from 0 to 1. The unrelated ones keep their order. */
export const liftRelated = (matches, relatedness) =>
  matches
    .map((match, position) => ({
      match,
      place: (position + ABOUT_HEAD_START) * Math.exp(-ABOUT_PULL * relatedness(match.row.word)),
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ match }) => match);
