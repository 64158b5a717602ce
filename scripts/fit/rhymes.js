// Fits the weights of rhymes, and measures them on queries that the fit has not seen.
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { packSections } from '../../api/lexicon/sections.js';
import { firstSlotOf } from '../../api/lexicon/word-table.js';
import { createEngine } from '../../api/words/engine.js';
import { CAPS, RHYME_TYPES, percentsShown } from '../gold/pairs.js';
import { readRhymeSets, withItsG } from '../gold/rhyme-sets.js';
import { buildWordRhymeSections } from '../lexicon/rhymes/index.js';
import { priceWords } from '../lexicon/rhymes/usability.js';
import { fitChoices } from './choice-model.js';
import { gatherChoices } from './rhyme-choices.js';
import { listWeights, setWeights } from './rhyme-weights.js';

export const FOLDS = 4;
const foldOf = (query) => firstSlotOf(query, FOLDS);

// How many pairs each set counts as, whatever its size. Poems are many, and mostly perfect rhymes.
const SET_SIZES = { poems: 3000, pop: 2500, rap: 3000, multis: 3000, phrases: 500 };

function answersIn(sets) {
  const answers = new Map();
  for (const [set, pairs] of Object.entries(sets)) {
    for (const [query, word] of pairs) {
      const chosen = answers.get(query) ?? answers.set(query, new Map()).get(query);
      chosen.set(word, (chosen.get(word) ?? 0) + SET_SIZES[set] / pairs.length);
    }
  }
  return answers;
}

/**
 * `sections` are the built lexicon's and `rhymeWords` are from describeRhymeWords. `fit()` sets the weights to the best
 * for every pair, and gives how far each moved. `crossValidate()` gives each set's percents, with each query's from a
 * fit on the other folds.
 */
export function createRhymeFitter(folder, sections, rhymeWords) {
  const rebuilt = () => ({ ...sections, ...buildWordRhymeSections(priceWords(rhymeWords)) });
  const sets = readRhymeSets(folder, createEngine(packSections(rebuilt())));
  const weights = listWeights();
  const choices = gatherChoices(answersIn(sets), weights, rebuilt(), rhymeWords);

  function fit(isSeen = () => true) {
    const seen = choices.filter(({ text }) => isSeen(text)).map(({ options }) => options);
    const values = fitChoices(seen, weights);
    setWeights(values);
    return values.map((value, at) => Math.abs(Math.round(value) - weights[at].value));
  }

  function listsInFold(fold) {
    fit((query) => foldOf(query) !== fold);
    const engine = createEngine(packSections(rebuilt()));
    const accepts = ({ isExplicit }) => !isExplicit;
    const listsOf = memoize((query) =>
      RHYME_TYPES.map((type) =>
        engine
          .find(query, type, { accepts })
          .slice(0, Math.max(...CAPS))
          .map(({ word }) => ({ word: withItsG(word) })),
      ),
    );
    const queries = Object.values(sets).flatMap((pairs) => pairs.map(([query]) => query));
    return queries.filter((query) => foldOf(query) === fold).map((query) => [query, listsOf(query)]);
  }

  function crossValidate() {
    const lists = new Map(Array.from({ length: FOLDS }, (_, fold) => listsInFold(fold)).flat());
    return mapValues(sets, (pairs) => ({
      pairs: pairs.length,
      percents: percentsShown(pairs, (query) => lists.get(query)),
    }));
  }

  return { fit, crossValidate };
}
