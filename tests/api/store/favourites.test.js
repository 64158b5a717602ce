import { favourites, removeFavourite, restoreFavourite, selectIsFavourite } from '../../../api/store/favourites.js';
import { closeApps, launch, restart } from '../../support/saved-work.js';

afterEach(closeApps);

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
