import {
  addFavourite,
  favourites,
  fileFavourite,
  noteFavourite,
  removeFavourite,
  restoreFavourite,
  selectFavourite,
  selectIsFavourite,
} from '../../../api/store/favourites.js';
import { closeApps, launch, restart } from '../../support/saved-work.js';

const NIGHT = { word: 'night', type: 'perfect', fromQuery: 'light' };

afterEach(() => {
  closeApps();
  jest.useRealTimers();
});

test('a word is saved once for each type, with the search it came from', async () => {
  const app = await launch();
  const outcomes = [app.star('night'), app.star('night', 'near', 'mind'), app.star('night')];
  expect(outcomes).toEqual(['added', 'added', 'removed']);

  const next = await restart(app);
  expect(next.select(favourites.selectAll)).toMatchObject([{ word: 'night', type: 'near', fromQuery: 'mind' }]);
  expect(next.select(selectIsFavourite, 'night', 'near')).toBe(true);
  expect(next.select(selectIsFavourite, 'night', 'perfect')).toBe(false);
});

test('Free refuses a fourth favourite and saves nothing', async () => {
  const app = await launch(undefined, { plan: 'free' });
  expect([...'abcd'].map((word) => app.star(word))).toEqual(['added', 'added', 'added', 'limit']);
  expect((await restart(app)).starredWords()).toEqual([...'cba']);
});

test('after a downgrade all stay, and none can be added until fewer than three are left', async () => {
  const app = await launch();
  [...'abcd'].forEach((word) => app.star(word));
  app.setPlan('free');
  expect(app.starredWords()).toHaveLength(4);
  expect([...'eaebe'].map((word) => app.star(word))).toEqual(['limit', 'removed', 'limit', 'removed', 'added']);
});

test('undo works above the limit, but not once another word has taken the place', async () => {
  const app = await launch();
  [...'abcd'].forEach((word) => app.star(word));
  app.setPlan('free');
  const removeSecond = () => app.dispatch(removeFavourite(app.select(favourites.selectAll)[1]));

  expect(app.dispatch(restoreFavourite(removeSecond()))).toBe('added');
  expect(app.starredWords()).toEqual([...'dcba']);

  removeSecond();
  const removal = removeSecond();
  app.star('e');
  expect(app.dispatch(restoreFavourite(removal))).toBe('limit');
  expect(app.starredWords()).toEqual([...'eda']);
});

test('a star is not refused while the plan is unknown', async () => {
  const app = await launch(undefined, { plan: null });
  expect([...'abcd'].map((word) => app.star(word))).not.toContain('limit');
});

test('a word keeps how it was shown, its drafts and its note, in storage and in a backup', async () => {
  const shownAs = { display: 'Paris', variant: 1, reading: 0, sense: 'n08951077', partOfSpeech: 'noun', kind: 'exact' };
  const row = { word: 'paris', type: 'perfect', fromQuery: 'harass', ...shownAs };
  const app = await launch();
  app.dispatch(addFavourite({ ...row, score: 1, sources: ['device'], draftId: 'song' }));
  app.dispatch(addFavourite({ ...row, fromQuery: 'other', draftId: 'poem' }));
  app.dispatch(noteFavourite(row, '  for the\nbridge '));

  const expected = [
    { ...row, id: 'perfect:paris', draftIds: ['song', 'poem'], note: 'for the bridge', createdAt: expect.any(String) },
  ];
  expect((await restart(app)).select(favourites.selectAll)).toEqual(expected);
  const other = await launch();
  await other.importText(await app.exportText());
  expect(other.select(favourites.selectAll)).toEqual(expected);
});

test('starring again after a slip brings the word back whole, even above the limit, but not a day later', async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const app = await launch();
  app.dispatch(addFavourite({ ...NIGHT, draftId: 'song' }));
  app.dispatch(noteFavourite(NIGHT, 'chorus'));
  [...'abcd'].forEach((word) => app.star(word));
  const before = app.select(selectFavourite, NIGHT);

  app.setPlan('free');
  jest.advanceTimersByTime(30000);
  expect([app.star('night'), app.star('night', 'perfect', 'kite')]).toEqual(['removed', 'added']);
  expect(app.select(selectFavourite, NIGHT)).toEqual(before);

  app.setPlan('pro');
  app.star('night');
  jest.setSystemTime(Date.UTC(2027, 0, 2));
  app.star('night', 'perfect', 'kite');
  expect(app.select(favourites.selectAll)[0]).toMatchObject({ word: 'night', fromQuery: 'kite' });
});

test('an import adds the drafts and the note that are lacking here, and only once', async () => {
  const [here, there] = [await launch(), await launch()];
  for (const [app, draftId, note] of [
    [here, 'song', 'chorus'],
    [there, 'poem', 'last line'],
  ]) {
    app.dispatch(addFavourite({ ...NIGHT, draftId }));
    app.dispatch(noteFavourite(NIGHT, note));
  }
  await here.importText(await there.exportText());
  expect((await here.importText(await there.exportText())).updated.favourites).toBe(0);
  await there.importText(await here.exportText());
  await here.importText(await there.exportText());
  expect(here.select(selectFavourite, NIGHT)).toMatchObject({ draftIds: ['song', 'poem'], note: 'chorus / last line' });
  expect(there.select(selectFavourite, NIGHT).note).toBe('chorus / last line');
});

test.each([null, ''])('a word whose note is %j in a backup is imported without one', async (note) => {
  const [here, there] = [await launch(), await launch()];
  there.dispatch(addFavourite(NIGHT));
  const file = JSON.parse(await there.exportText());
  Object.assign(file.favourites[0], { note, draftIds: null });
  await here.importText(JSON.stringify(file));
  expect(here.select(favourites.selectAll)).toEqual(there.select(favourites.selectAll));
});

test('changes to one word in two tabs are both kept', async () => {
  const left = await launch();
  left.dispatch(addFavourite({ ...NIGHT, draftId: 'song' }));
  await left.persistence.save();
  const right = await launch(left.disk);
  left.dispatch(noteFavourite(NIGHT, 'chorus'));
  left.dispatch(fileFavourite(NIGHT, 'poem', true));
  right.dispatch(fileFavourite(NIGHT, 'song', false));
  await left.persistence.save();
  expect((await restart(right)).select(selectFavourite, NIGHT)).toMatchObject({ draftIds: ['poem'], note: 'chorus' });
});
