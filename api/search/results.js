import { createDeviceProvider } from '../providers/device.js';
import { DEVICE_SOURCE_ID } from '../providers/sources.js';
import { byType, GROUP_LIMIT, SHOWN_DEPTH } from '../words/result-types.js';
import { cleanQuery } from '../text/clean-query.js';
import { ABOUT_DEPTH, createOnlineFilter, createRowFilter, firstLetterOf, liftRelated } from './filters.js';
import { mergeLists } from './merge.js';
import { vetReply } from './vet-reply.js';

/** A word is in only the first of these that lists it. */
const EXCLUSIVE_TYPES = ['homophone', 'perfect', 'near'];

// The engine keeps its own lists apart, but services can disagree about a word that it does not know.
function keepGroupsApart(matches) {
  const listed = new Set();
  for (const type of EXCLUSIVE_TYPES) {
    matches[type] = matches[type].filter(({ row }) => !listed.has(row.word));
    matches[type].forEach(({ row }) => listed.add(row.word));
  }
}

/** A wider search can turn up a word that the first passed over. It goes after the first's rows, so that none moves. */
const extended = (firstRows, widerRows) =>
  byType((type) => {
    const listed = new Set(firstRows[type].map(({ word }) => word));
    return firstRows[type].concat(widerRows[type].filter(({ word }) => !listed.has(word)));
  });

// Made when first needed, since it takes as long as several searches.
let collator;

function sortAlphabetically(matches) {
  const { compare } = (collator ??= new Intl.Collator('en'));
  return matches.sort((a, b) => compare(a.row.word, b.row.word));
}

/**
 * Searches the lexicon, and returns a function that merges in whichever replies (`{ [sourceId]: reply }`) have come:
 * `groupsWith(replies)` → `{ [type]: { rows: WordResult[], total, letters? } }`, filtered, then sorted, then capped.
 * Past `SHOWN_DEPTH`, `total` says only that there are more.
 * From A to Z, `letters` are the first letters of the whole group. A second argument sorts another way, or picks
 * another first letter, without searching again.
 *
 * "Only words with definitions" asks `options.isDefinedOnDevice(word)` about the phrases and other rows that the word
 * table does not flag, and takes the online dictionaries' answers from `isDefined`.
 */
export function startSearch(engine, query, options, isDefined = new Map()) {
  const { cap, filters = {}, showExplicit, reading, sense, isDefinedOnDevice } = options;
  const { kinds = null, match = null } = filters;
  const accepts = createRowFilter({ filters, showExplicit }, isDefined);
  const about = cleanQuery(filters.about ?? '').query;
  const relatedness = about && engine.relatedTo(about);

  const isStrict = Boolean(filters.syllables || filters.stress || filters.commonOnly);

  function findDeviceRows(limit) {
    const device = createDeviceProvider(engine, { reading, sense, kinds, match, accepts, isStrict, limit });
    return byType((type) => device.fetchType(query, type));
  }

  const firstRows = findDeviceRows(SHOWN_DEPTH);
  let allRows;

  /** Rows far past the cap can show only if something reorders them, so they are not ranked until then. */
  function deviceRowsFor(online, { sortMode, firstLetter }) {
    const isReordered = online.length > 0 || sortMode === 'alpha' || firstLetter || relatedness;
    if (cap < SHOWN_DEPTH && !isReordered) return firstRows;
    return (allRows ??= extended(firstRows, findDeviceRows(relatedness ? ABOUT_DEPTH : GROUP_LIMIT)));
  }

  function resultOf({ row, score, sources }, type) {
    const { word, display, kind, variant, sense, partOfSpeech, syllables, frequency } = row;
    const hasDefinition = row.hasDefinition || isDefinedOnDevice?.(word) || isDefined.get(word);
    const result = {
      word,
      display,
      type,
      kind,
      variant,
      sense,
      partOfSpeech,
      score,
      sources,
      syllables,
      frequency,
      hasDefinition,
    };
    if (filters.withDefinitionOnly && !hasDefinition) result.isUnchecked = true;
    return result;
  }

  function groupOf(matches, type, { sortMode, firstLetter }) {
    const best = (relatedness ? liftRelated(matches, relatedness) : matches).slice(0, GROUP_LIMIT);
    const kept = firstLetter ? best.filter(({ row }) => firstLetterOf(row.word) === firstLetter) : best;
    const isAlphabetical = sortMode === 'alpha';
    return {
      rows: (isAlphabetical ? sortAlphabetically(kept) : kept).slice(0, cap).map((one) => resultOf(one, type)),
      total: kept.length,
      ...(isAlphabetical && { letters: [...new Set(best.map(({ row }) => firstLetterOf(row.word)))] }),
    };
  }

  return function groupsWith(replies = {}, order = { sortMode: options.sortMode, firstLetter: filters.firstLetter }) {
    const vet = (reply) => vetReply(engine, query, reply, { reading, sense });
    const online = Object.entries(replies).map(([source, reply]) => [source, vet(reply)]);
    const deviceRows = deviceRowsFor(online, order);
    const matches = byType((type) => {
      const fits = createOnlineFilter(type, { sense, kinds, match }, deviceRows[type]);
      const lists = online.map(([source, rows]) => ({ source, rows: rows[type].filter(accepts).filter(fits) }));
      return mergeLists([{ source: DEVICE_SOURCE_ID, rows: deviceRows[type] }, ...lists], type);
    });
    if (online.length > 0) keepGroupsApart(matches);
    return byType((type) => groupOf(matches[type], type, order));
  };
}
