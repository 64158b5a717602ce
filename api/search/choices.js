import pickBy from 'lodash/pickBy.js';

const isSet = (value) => value !== undefined && value !== null && value !== false && value.length !== 0;

/** One search's `{ reading, sense, filters }` after a change to some of them. Only those that are set are kept. */
export function withChoices(choices, changes) {
  const filters = pickBy(changes.filters === null ? {} : { ...choices.filters, ...changes.filters }, isSet);
  return pickBy({ ...choices, ...changes, filters: Object.keys(filters).length > 0 && filters }, isSet);
}

/** What the engine hears in a query, and the chosen reading and sense if it still offers them. */
export function analyse(engine, query, choices) {
  const offered = (options, id) => (options.length > 1 ? options.find((option) => option.id === id)?.id : undefined);
  const reading = offered(engine.analyse(query).readings, choices.reading);
  const { readings, isGuess, senses = [] } = engine.analyse(query, { reading });
  return { readings, isGuess, senses, reading, sense: offered(senses, choices.sense) };
}

/** The filters that act: the saved ones and the search's own, where the plan has them. A letter needs A to Z. */
export function filtersInEffect(choices, { canFilter, savedFilters, sortMode }) {
  if (!canFilter) return {};
  const { firstLetter, ...own } = choices.filters ?? {};
  return pickBy({ ...own, ...savedFilters, firstLetter: sortMode === 'alpha' && firstLetter }, isSet);
}
