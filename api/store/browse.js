// How History, Favourites and the Workspace list what is stored.
import { createSelector } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { titleOf } from './draft/draft.js';
import { drafts } from './drafts.js';
import { favourites } from './favourites.js';
import { createFinder, findKeyOf, findKeyOfAll } from './find.js';

export const spellingOf = ({ word, display }) => display ?? word;

/** A Map from each key that `keysOf` gives to the items that have it, all in the order of `items`. */
function gather(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** A Map from a query to the favourites that were starred from it, newest first. */
export const selectStarredByQuery = createSelector([favourites.selectAll], (all) =>
  gather(all, ({ fromQuery }) => [fromQuery]),
);

/** A Map from a draft's id to the favourites that are filed under it. */
export const selectStarredByDraft = createSelector([favourites.selectAll], (all) =>
  gather(all, ({ draftIds = [] }) => draftIds),
);

/** Finds by the query, or by a word that was starred from it. */
export const createSearchFinder = (entries, starredByQuery) =>
  createFinder(entries, ({ query }) => ({
    name: findKeyOf(query),
    rest: starredByQuery.has(query) ? findKeyOfAll(starredByQuery.get(query).map(({ word }) => word)) : '',
  }));

/** Each of some favourites' words once, led by those that match what was typed in a find field. */
export function listWords(starred, typed = '') {
  const matches = createFinder(starred, ({ word }) => ({ name: findKeyOf(word), rest: '' }))(typed);
  return uniq([...matches, ...starred].map(spellingOf));
}

/** The pinned drafts and then the others, each by last edit. */
export const selectListedDrafts = createSelector([drafts.selectAll], (all) => partition(all, 'pinned').flat());

// A draft's text is long, so it is read again only once it has changed.
const draftKeys = new WeakMap();

/** Finds by the title, or by the text. */
export const createDraftFinder = (listed) =>
  createFinder(listed, (draft) => {
    if (!draftKeys.has(draft)) {
      draftKeys.set(draft, { name: findKeyOf(titleOf(draft)), rest: findKeyOfAll([draft.body]) });
    }
    return draftKeys.get(draft);
  });

// Folded keys stand in for a collator, which on Hermes calls into the system for every comparison.
const alphabetically = (items, textOf) =>
  items
    .map((item) => ({ item, key: findKeyOf(textOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

const byWord = (starred) => alphabetically(starred, ({ word }) => word);

// Each gives `[heading, favourites]` pairs.
const SECTIONS = {
  newest: (starred) => [[undefined, starred]],
  alphabetical: (starred) => [[undefined, byWord(starred)]],
  source(starred) {
    const byQuery = gather(starred, ({ fromQuery }) => [fromQuery]);
    return alphabetically([...byQuery], ([query]) => query).map(([query, own]) => [
      query ? { query } : undefined,
      byWord(own),
    ]);
  },
  draft(starred, listedDrafts) {
    const ids = new Set(listedDrafts.map(({ id }) => id));
    const byDraft = gather(starred, ({ draftIds = [] }) => {
      const filed = draftIds.filter((id) => ids.has(id));
      return filed.length > 0 ? filed : [null];
    });
    return [...listedDrafts, null].map((draft) => [{ draft }, byDraft.get(draft && draft.id) ?? []]);
  },
};

export const FAVOURITE_ORDERS = ['newest', 'draft', 'source', 'alphabetical'];

/**
 * Takes favourites newest first, and gives `{ favourite, heading }` lines for those of `type` (null for all), in one of
 * `FAVOURITE_ORDERS`. Lines in one section share their heading: `{ query }`, `{ draft }` or none. A word is listed
 * under each of its drafts, and under the draft `null` if it has none.
 */
export function arrangeFavourites(starred, { type, order }, listedDrafts = []) {
  const chosen = type ? starred.filter((favourite) => favourite.type === type) : starred;
  return SECTIONS[order](chosen, listedDrafts).flatMap(([heading, own]) =>
    own.map((favourite) => ({ favourite, heading })),
  );
}

const sectionsOf = (lines) => [...gather(lines, ({ heading }) => [heading])];

/** Finds lines by their word, search, note or heading. Sections stay whole, led by the one with the best match. */
export function createFavouriteFinder(lines) {
  const titleOnce = memoize(titleOf);
  const find = createFinder(lines, ({ favourite: { word, fromQuery, note = '' }, heading }) => ({
    name: findKeyOf(word),
    rest: findKeyOfAll([fromQuery, note, heading?.draft ? titleOnce(heading.draft) : '']),
  }));
  return (typed) => {
    const found = find(typed);
    return found === lines ? lines : sectionsOf(found).flatMap(([, own]) => own);
  };
}

/** Lines as text: a word to a line, under `nameOf(heading)`. A word saved under two types is listed once. */
export const writeLines = (lines, nameOf) =>
  sectionsOf(lines)
    .map(([heading, own]) => [...(heading ? [nameOf(heading)] : []), ...listWords(own.map((line) => line.favourite))])
    .map((section) => section.join('\n'))
    .join('\n\n');

/** The starred words to offer beside a draft, each once: `[those filed under it, the others]`. */
export function starredFor(starred, draftId) {
  const offered = new Set();
  const isNew = ({ word }) => !offered.has(word) && offered.add(word);
  return partition(starred, ({ draftIds }) => draftIds?.includes(draftId)).map((group) => group.filter(isNew));
}
