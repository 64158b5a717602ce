// While it is built, every sense has a `weight`, and a borrowed meaning the `share` of those weights that its word has.
import sortBy from 'lodash/sortBy.js';
import { LEADING_PLACES, MOST_SENSES } from '../../../api/lexicon/entry-format.js';
import { NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { isSlur } from '../../../api/text/offensive.js';
import { antonymsOf } from './exclusions.js';
import { definitionOf, exampleFor } from './glosses.js';
import { sensesOfForm, weightOfSense } from './lemmas.js';
import { readAddedSenses } from './own-entries.js';
import { inTurn } from './sense-turns.js';

const COMMON_RANK = 15000;
const RARE_RANK = 25000;
const RARE_SENSES = 3;
const ANTONYMS_SHOWN = 3;
const LEAST_READING_SHARE = 0.03;
// A word that the project defines keeps a WordNet class only if that is really used: "will" the noun, not "are" the unit.
const LEAST_WEIGHT_BESIDE_OWN = 4;
const NEXT_OWN_SENSE = 0.4;
const JUST_ABOVE = 1.01;
const LAST_WEIGHT = 0.01;

const byWeight = (a, b) => b.weight - a.weight;
const totalWeightOf = (senses) => senses.reduce((sum, { weight }) => sum + weight, 0);
const ownMeaningIn = (meanings, part) => meanings?.find((meaning) => meaning.senses && meaning.part === part);

/** An insult is defined only where the word means nothing else. */
function politeSensesOf({ lemma, senses }) {
  const polite = senses.filter(({ synset }) => !synset.isOffensive);
  return polite.length && !isSlur(lemma.text) ? polite : senses;
}

function meaningsOfLemma({ terms, rank, familyRank }, words) {
  const ordered = inTurn(terms.flatMap(politeSensesOf));
  return terms
    .filter(({ senses }) => senses.length > 0)
    .map((term) => ({
      part: term.part,
      senses: ordered
        .filter((sense) => sense.term === term)
        .slice(0, familyRank < RARE_RANK ? MOST_SENSES : RARE_SENSES)
        .map((sense, at) => ({
          synset: sense.synset,
          weight: sense.weight,
          example: at < (rank < COMMON_RANK ? LEADING_PLACES.length : 1) ? exampleFor(sense) : undefined,
        })),
      antonyms: [...new Set(antonymsOf(term).map(words.listedSpellingOf))]
        .filter((word) => !isSlur(word))
        .slice(0, ANTONYMS_SHOWN),
    }));
}

/**
 * A capitalised sense counts where the word is offered as a name (Paris), has no other (Monday), or is often used so
 * (March). Abbreviations never do: "me" is not Maine.
 */
function nameSensesOf({ word, isOffered, isProper }, otherWeight, { sensesOf }) {
  const capitalised = word[0].toUpperCase() + word.slice(1);
  const isWanted = ({ synset, count }) =>
    synset.words.includes(capitalised) &&
    !synset.words.some((name) => name.startsWith('genus ')) &&
    (isProper || (isOffered && otherWeight === 0) || (isOffered && count > 2 && count > otherWeight / 8));
  return (
    (sensesOf.get(word) ?? [])
      .filter((sense) => sense.isName && isWanted(sense))
      // After the first, the uncounted ones are small towns and forgotten surnames.
      .filter(({ count }, at) => at === 0 || count > 0)
      .map((sense) => ({ ...sense, weight: weightOfSense(sense), example: exampleFor({ ...sense, spelling: word }) }))
  );
}

/** Stores a definition that several words share in the commonest one's entry, which the others point to. */
function shareSenses(entries, rankOf) {
  const homes = new Map();
  for (const [lemma, meanings] of [...entries].sort((a, b) => rankOf(a[0]) - rankOf(b[0]))) {
    for (const { senses = [] } of meanings) {
      senses.forEach((sense, position) => {
        const { synset } = sense;
        if (!synset) return;
        if (homes.has(synset)) return Object.assign(sense, homes.get(synset));
        homes.set(synset, { lemma, position });
        Object.assign(sense, { text: definitionOf(synset), offset: Number(synset.id.slice(1)) });
      });
    }
  }
}

/** Maps each word to its meanings, commonest first, in the shape of api/lexicon/entry-format.js. */
export function buildEntries({ words, wordNet, ownEntries, lemmas, readingsOf }) {
  const entries = new Map();
  const meaningsOf = (word) => entries.get(word) ?? entries.set(word, []).get(word);

  /** A meaning's senses as its word has them: `{ meaning, position, weight }`. */
  function weighedSensesOf(meaning) {
    const { senses = [] } = meaning.lemma ? (ownMeaningIn(entries.get(meaning.lemma), meaning.part) ?? {}) : meaning;
    return senses.flatMap(({ synset, weight }, position) =>
      meaning.synsets && synset && !meaning.synsets.has(synset)
        ? []
        : [{ meaning, position, weight: weight * (meaning.share ?? 1) }],
    );
  }
  const rankedSensesOf = (word) => meaningsOf(word).flatMap(weighedSensesOf).sort(byWeight);

  function addSense(word, part, sense) {
    if (!ownMeaningIn(meaningsOf(word), part)) meaningsOf(word).push({ part, senses: [] });
    const meaning = ownMeaningIn(meaningsOf(word), part);
    meaning.senses = [...meaning.senses, sense].sort(byWeight).slice(0, MOST_SENSES);
  }

  for (const lemma of lemmas.values()) meaningsOf(lemma.text).push(...meaningsOfLemma(lemma, words));

  for (const [form, readings] of readingsOf) {
    for (const { term, weight } of readings.filter(({ share }) => share >= LEAST_READING_SHARE)) {
      const senses = sensesOfForm(term, form);
      const synsets = senses.length < term.senses.length && new Set(senses.map(({ synset }) => synset));
      meaningsOf(form).push({
        part: term.part,
        lemma: term.lemma.text,
        share: weight / totalWeightOf(senses),
        synsets,
      });
    }
  }

  for (const entry of words.entries) {
    if (!(entry.isOffered || entry.isProper) || ownEntries.has(entry.word)) continue;
    for (const { synset, weight, example } of nameSensesOf(entry, totalWeightOf(rankedSensesOf(entry.word)), wordNet))
      addSense(entry.word, synset.part, { synset, weight, example });
  }
  for (const { word, isOffered } of words.entries) {
    const stem = word.slice(0, -1);
    const isPluralOfName = isOffered && word.endsWith('s') && !entries.get(word)?.length && words.isProper(stem);
    if (isPluralOfName) meaningsOf(word).push({ part: NOUN, lemma: stem });
  }

  // The project's own classes come first, and replace WordNet's.
  for (const [word, own] of ownEntries) {
    const isKept = (meaning) =>
      !own.some(({ part }) => part === meaning.part) &&
      (meaning.part !== NOUN || word.length > 2) &&
      totalWeightOf(weighedSensesOf(meaning)) >= LEAST_WEIGHT_BESIDE_OWN;
    entries.set(word, meaningsOf(word).filter(isKept));
    const top = JUST_ABOVE * (rankedSensesOf(word)[0]?.weight ?? 1);
    const weighed = (senses) => senses.map((sense, at) => ({ ...sense, weight: top * NEXT_OWN_SENSE ** at }));
    meaningsOf(word).unshift(
      ...own.map((meaning) =>
        meaning.senses ? { ...meaning, senses: weighed(meaning.senses) } : { ...meaning, share: 1e6 },
      ),
    );
  }

  // A word before its longer inflections, and higher places first, so that no sense is pushed out of its place.
  for (const { word, place, part, text, example } of sortBy(readAddedSenses(), 'word.length', 'place')) {
    const [above, below = 0] = [place - 2, place - 1].map((at) => rankedSensesOf(word)[at]?.weight);
    const weight = above ? (above + below) / 2 : below * JUST_ABOVE || LAST_WEIGHT;
    addSense(word, part, { text, example, weight });
  }

  // Another spelling borrows every meaning of the listed one.
  for (const spelling of new Set([...words.entries.map(({ word }) => word), ...wordNet.sensesOf.keys()])) {
    const listed = words.listedSpellingOf(spelling);
    if (listed === spelling || !entries.get(listed)?.length || ownEntries.has(spelling)) continue;
    entries.set(
      spelling,
      entries.get(listed).map(({ senses, antonyms, lemma = listed, ...rest }) => ({ ...rest, lemma })),
    );
  }

  const whole = new Map();
  for (const word of entries.keys()) {
    const ranked = rankedSensesOf(word);
    const meanings = [...new Set(ranked.map(({ meaning }) => meaning))].map((meaning) => ({
      ...meaning,
      leads: LEADING_PLACES.filter((place) => ranked[place]?.meaning === meaning),
      positions: meaning.synsets ? weighedSensesOf(meaning).map(({ position }) => position) : undefined,
    }));
    if (meanings.length > 0) whole.set(word, meanings);
  }
  shareSenses(whole, words.rankOf);
  return whole;
}
