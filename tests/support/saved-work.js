import { exportBackup, importBackup } from '../../api/store/backup/backup.js';
import { createStore } from '../../api/store/create-store.js';
import { confirmEntitlement, NO_ENTITLEMENT } from '../../api/store/entitlement.js';
import { addFavourite, favourites, removeFavourite, selectFavourite } from '../../api/store/favourites.js';
import { history, recordSearch, selectVisibleHistory } from '../../api/store/history.js';
import { createMemoryDisk } from './memory-storage.js';

const ENTITLEMENTS = { free: NO_ENTITLEMENT, pro: { tier: 'pro', source: 'annual' } };

export const COUNTS = { perfect: 18, near: 18, synonym: 12, soundAlike: 7, homophone: 1 };

const running = [];

/** For `afterEach`: stops every app's retry timers. */
export const closeApps = () => running.splice(0).forEach((store) => store.persistence.stop());

/** A store over `disk` that has only just begun to load, with shorthands for what a writer does and sees. */
export function open(disk, { collections, ...connection } = {}) {
  const store = createStore(disk.connect(connection), collections);
  running.push(store);
  const select = (selector, ...rest) => selector(store.getState(), ...rest);

  return {
    ...store,
    disk,
    select,
    loading: store.persistence.start(),
    setPlan: (plan) => store.dispatch(confirmEntitlement(ENTITLEMENTS[plan], 'test')),
    search: (...queries) => queries.forEach((query) => store.dispatch(recordSearch({ query, counts: COUNTS }))),
    star(word, type = 'perfect', fromQuery = 'light') {
      const starred = select(selectFavourite, { word, type });
      if (!starred) return store.dispatch(addFavourite({ word, type, fromQuery }));
      store.dispatch(removeFavourite(starred));
      return 'removed';
    },
    shownQueries: () => select(selectVisibleHistory).map(({ query }) => query),
    allQueries: () => select(history.selectAll).map(({ query }) => query),
    starredWords: () => select(favourites.selectAll).map(({ word }) => word),
    importText: (text) => store.dispatch(importBackup({ size: text.length, readText: async () => text }, collections)),
    async exportText() {
      let exported;
      await store.dispatch(
        exportBackup(([{ text }]) => {
          exported = text;
          return 'saved';
        }),
      );
      return exported;
    },
  };
}

/** A loaded store on `plan`, or with the plan still unknown when that is null. */
export async function launch(disk = createMemoryDisk(), { plan = 'pro', ...options } = {}) {
  const app = open(disk, options);
  await app.loading;
  if (plan) app.setPlan(plan);
  await app.persistence.save();
  return app;
}

/** Lets pending writes end, closes the app and launches it again. */
export async function restart(app, options) {
  await app.persistence.save();
  app.persistence.stop();
  return launch(app.disk, options);
}

/** The nth of an endless list of distinct made-up words. */
export const nthWord = (n) =>
  `la${[...n.toString(26)].map((digit) => String.fromCharCode(97 + parseInt(digit, 26))).join('')}`;

/** Years of use: records as the store holds them, newest first and two hours apart, the last at `endsAt`. */
export function manyRecords({ searches, starred, wordAt = nthWord, endsAt = Date.UTC(2027, 0, 1) }) {
  const createdAt = (index) => new Date(endsAt - index * 2 * 3600 * 1000).toISOString();
  const types = Object.keys(COUNTS);
  return {
    history: Array.from({ length: searches }, (_, index) => {
      const query = wordAt(index);
      return { id: query, query, counts: COUNTS, isKept: true, createdAt: createdAt(index) };
    }),
    favourites: Array.from({ length: starred }, (_, index) => {
      const [word, type] = [wordAt(index), types[index % types.length]];
      return { id: `${type}:${word}`, word, type, fromQuery: wordAt(index >> 2), createdAt: createdAt(index) };
    }),
  };
}

/** A disk that holds `manyRecords(sizes)`. */
export async function createFilledDisk(sizes) {
  const app = await launch(createMemoryDisk(), { plan: null });
  const records = manyRecords(sizes);
  app.dispatch(history.changed({ put: records.history }));
  app.dispatch(favourites.changed({ put: records.favourites }));
  await app.persistence.save();
  app.persistence.stop();
  return app.disk;
}
