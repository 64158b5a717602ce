import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PLANS } from '../../api/store/plans.js';

export const CAPS = [PLANS.free.resultsPerType, PLANS.pro.resultsPerType];
export const RHYME_TYPES = ['perfect', 'near'];

/** A set's `[query, the word a writer chose]` pairs, from a tab-separated file. */
export const readPairs = (folder, set) =>
  readFileSync(join(folder, `${set}.tsv`), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));

/** For each plan's cap, the percent of pairs whose word is shown in one of `listsOf(query)`. */
export const percentsShown = (pairs, listsOf) =>
  CAPS.map((cap) => {
    const isShown = ([query, wanted]) =>
      listsOf(query).some((rows) => rows.slice(0, cap).some(({ word }) => word === wanted));
    return (100 * pairs.filter(isShown).length) / pairs.length;
  });

export const formatPercents = (percents) => percents.map((percent) => percent.toFixed(1)).join(' / ');
