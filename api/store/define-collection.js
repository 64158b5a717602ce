import { createAction } from '@reduxjs/toolkit';

import { changeRecords, differences, EMPTY_RECORD_SET, findRecord, recordsOnPage } from './record-set.js';

/**
 * Declares a kind of record that the writer owns. The result holds its reducer, action and selectors, and all that
 * persistence and the backup file need to know. docs/storage.md describes each field of the declaration.
 */
export function defineCollection(declaration) {
  const { name, timeOf, pageCount, changesFor } = declaration;
  const changed = createAction(`${name}/changed`);
  const synced = createAction(`${name}/synced`);

  return {
    ...declaration,

    /** `changed({ put: records, remove: ids })` changes memory at once, and storage follows. */
    changed,
    selectAll: (state) => state[name].newestFirst,
    selectById: (state, id) => findRecord(state[name], id),

    reducer(set = EMPTY_RECORD_SET, action) {
      const changes = changed.match(action) || synced.match(action) ? action.payload : changesFor?.(action, set);
      return changes ? changeRecords(set, changes, timeOf) : set;
    },

    // For persistence.
    synced,
    isSync: synced.match,
    idOf: (record) => record.id,
    selectPage: (state, page) => recordsOnPage(state[name], page, pageCount),
    differences: (before, after) => differences(before[name], after[name]),
  };
}
