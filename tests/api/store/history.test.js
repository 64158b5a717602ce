import {
  clearHistory,
  deleteSearch,
  history,
  recordSearch,
  restoreSearch,
  restoreSearches,
  selectHiddenHistoryCount,
  selectRecentQueries,
  selectReturningHistoryCount,
  updateSearch,
} from '../../../api/store/history.js';
import { closeApps, COUNTS, createFilledDisk, launch, restart } from '../../support/saved-work.js';

afterEach(() => {
  closeApps();
  jest.useRealTimers();
});

test('Free keeps the last five searches, and a repeat moves to the top', async () => {
  const app = await launch(undefined, { plan: 'free' });
  app.search('one', 'two', 'three', 'four', 'five', 'six', 'three');
  expect((await restart(app)).allQueries()).toEqual(['three', 'six', 'five', 'four', 'two']);
});

test('Pro history is hidden on Free and returns whole, even when it was repeated meanwhile', async () => {
  const app = await launch();
  app.search(...'abcdefg');
  app.setPlan('free');
  expect(app.shownQueries()).toEqual([...'gfedc']);
  expect(app.select(selectHiddenHistoryCount)).toBe(2);

  app.search(...'atuvwxyz');
  expect(app.shownQueries()).toEqual([...'zyxwv']);
  expect((await restart(app)).shownQueries()).toEqual([...'zyxwvagfedcb']);
});

test('searches carried from Free into Pro outlast a downgrade', async () => {
  const app = await launch(undefined, { plan: 'free' });
  app.search('early');
  app.setPlan('pro');
  app.setPlan('free');
  app.search(...'abcdef');
  expect(app.allQueries()).toEqual([...'fedcb', 'early']);
});

test.each([
  ['pro', [...'gfedcba']],
  ['free', [...'gfedc']],
])('searches made while the plan is unknown are settled once it proves to be %s', async (plan, expected) => {
  const app = await launch(undefined, { plan: null });
  app.search(...'abcdefg');
  expect(app.allQueries()).toHaveLength(7);
  app.setPlan(plan);
  expect((await restart(app, { plan: 'free' })).allQueries()).toEqual(expected);
});

test('a search goes to the top, with its true time, after the clock is set back', async () => {
  const app = await launch(undefined, { plan: 'free' });
  jest.useFakeTimers({ now: Date.UTC(2030, 0, 1) });
  app.search(...'abcde');
  jest.setSystemTime(Date.UTC(2027, 0, 1));
  app.search('now');
  const [newest] = (await restart(app)).select(history.selectAll);
  expect(newest).toMatchObject({ query: 'now', createdAt: '2027-01-01T00:00:00.000Z' });
});

test('late counts change an entry in place, and never bring back a deleted one', async () => {
  const app = await launch();
  app.search('rain', 'gone', 'snow');
  app.dispatch(deleteSearch('gone'));
  for (const query of ['rain', 'gone']) app.dispatch(updateSearch({ query, counts: { ...COUNTS, near: 96 } }));
  const entries = (await restart(app)).select(history.selectAll);
  expect(entries.map(({ query, counts }) => `${query} ${counts.near}`)).toEqual(['snow 18', 'rain 96']);
});

test('a search has no counts until they are known', async () => {
  const app = await launch();
  app.dispatch(recordSearch({ query: 'rain' }));
  expect((await restart(app)).select(history.selectById, 'rain').counts).toBeNull();
});

test('an entry keeps the choices that it was left with, until it is searched afresh', async () => {
  const app = await launch();
  const filters = { syllables: 2, stress: null, about: 'sea', kinds: ['close'], commonOnly: true };
  app.dispatch(recordSearch({ query: 'lead', choices: { reading: 0 } }));
  app.dispatch(updateSearch({ query: 'lead', choices: { reading: 0, sense: 'n14667645', filters } }));
  app.dispatch(updateSearch({ query: 'lead', counts: COUNTS }));

  const next = await restart(app);
  const { counts, choices } = next.select(history.selectById, 'lead');
  expect(counts).toEqual(COUNTS);
  expect(choices).toEqual({
    reading: 0,
    sense: 'n14667645',
    filters: { syllables: 2, about: 'sea', kinds: ['close'] },
  });

  next.dispatch(recordSearch({ query: 'lead', choices: { reading: undefined, filters: { about: '' } } }));
  expect(next.select(history.selectById, 'lead')).not.toHaveProperty('choices');
});

test('only the hidden searches that Free will not trim are said to return with Pro', async () => {
  const app = await launch();
  app.search(...'abcde');
  app.setPlan('free');
  app.search(...'xyabcde');
  expect(app.select(selectHiddenHistoryCount)).toBe(2);
  expect(app.select(selectReturningHistoryCount)).toBe(0);

  app.search(...'mnopq');
  expect(app.select(selectReturningHistoryCount)).toBe(5);
  app.setPlan('pro');
  expect(app.shownQueries()).toHaveLength(5 + 5);
});

test('undo puts an entry back in its place, and leaves a later repeat on top', async () => {
  const app = await launch();
  app.search(...'abc');
  const [, b, a] = app.select(history.selectAll);
  app.dispatch(deleteSearch('a'));
  app.dispatch(deleteSearch('b'));
  app.search('a');
  app.dispatch(restoreSearch(a));
  app.dispatch(restoreSearch(b));
  expect(app.shownQueries()).toEqual([...'acb']);
});

test('undo on a full Free history brings the entry into view, with its true time', async () => {
  const app = await launch(undefined, { plan: 'free' });
  app.search(...'abcde');
  const oldest = app.select(history.selectById, 'a');
  app.dispatch(deleteSearch('a'));
  app.search('f');
  app.dispatch(restoreSearch(oldest));
  expect(app.shownQueries()).toEqual([...'afedc']);
  expect(app.select(history.selectById, 'a').createdAt).toBe(oldest.createdAt);
});

test('deleting all can be undone, hidden entries too', async () => {
  const app = await launch();
  app.search(...'abcdefg');
  app.setPlan('free');
  const entries = app.select(history.selectAll);
  await app.dispatch(clearHistory());
  app.dispatch(restoreSearches(entries));
  expect((await restart(app)).allQueries()).toEqual([...'gfedcba']);
});

test('deleting all clears hidden entries and cached replies, and nothing else', async () => {
  const app = await launch();
  app.search(...'abcdefg');
  app.star('night');
  await app.caches.replies.set('datamuse:a', ['day']);
  app.setPlan('free');
  await app.dispatch(clearHistory());

  const next = await restart(app);
  expect(next.allQueries()).toEqual([]);
  expect(await next.caches.replies.get('datamuse:a')).toBeUndefined();
  expect(next.starredWords()).toEqual(['night']);
});

test('suggestions are the latest five matches that the plan shows', async () => {
  const app = await launch();
  app.search('late', "o'er", 'lid', 'lie', 'lip', 'lit', 'live', 'constructor');
  expect(app.select(selectRecentQueries, ' L')).toEqual(['live', 'lit', 'lip', 'lie', 'lid']);
  expect(app.select(selectRecentQueries, 'O’')).toEqual(["o'er"]);
  app.setPlan('free');
  expect(app.select(selectRecentQueries, 'la')).toEqual([]);
  expect(app.select(selectRecentQueries, '')).toEqual(['constructor', 'live', 'lit', 'lip', 'lie']);
});

test('among 20,000 searches, a new one and three updates of its counts write under 20 KB', async () => {
  const app = await launch(await createFilledDisk({ searches: 20000, starred: 0 }));
  expect(app.allQueries()).toHaveLength(20000);
  const largestPage = Math.max(...Object.values(app.disk.values).map((text) => text.length));
  expect(4 * largestPage).toBeLessThan(20000);

  app.disk.charactersWritten = 0;
  app.search('light');
  await app.persistence.save();
  expect(app.disk.charactersWritten).toBeLessThan(largestPage + 100);
});
