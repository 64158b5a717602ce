import { createDeviceProvider } from '../providers/device.js';
import { byType, GROUP_LIMIT } from '../words/result-types.js';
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

// Made when first needed, since it takes as long as several searches.
let collator;

function sortAlphabetically(matches) {
  const { compare } = (collator ??= new Intl.Collator('en'));
  return matches.sort((a, b) => compare(a.row.word, b.row.word));
}

/**
 * Searches the lexicon, and returns a function that merges in whichever replies (`{ [sourceId]: reply }`) have come:
 * `groupsWith(replies)` → `{ [type]: { rows: WordResult[], total, letters? } }`, filtered, then sorted, then capped.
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

  const limit = relatedness ? ABOUT_DEPTH : GROUP_LIMIT;
  const isStrict = Boolean(filters.syllables || filters.stress || filters.commonOnly);
  const device = createDeviceProvider(engine, { reading, sense, kinds, match, accepts, isStrict, limit });
  const deviceRows = byType((type) => device.fetchType(query, type));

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
    const matches = byType((type) => {
      const fits = createOnlineFilter(type, { sense, kinds, match }, deviceRows[type]);
      const lists = online.map(([source, rows]) => ({ source, rows: rows[type].filter(accepts).filter(fits) }));
      return mergeLists([{ source: device.id, rows: deviceRows[type] }, ...lists], type);
    });
    if (online.length > 0) keepGroupsApart(matches);
    return byType((type) => groupOf(matches[type], type, order));
  };
}
