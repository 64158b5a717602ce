import * as fc from 'fast-check';

import { favourites, removeFavourite, restoreFavourite } from '../../../api/store/favourites.js';
import { clearHistory, deleteSearch, restoreSearch, selectVisibleHistory } from '../../../api/store/history.js';
import { closeApps, launch, open, restart } from '../../support/saved-work.js';
import { assertProperty } from '../../support/property.js';

const WORDS = [
  'light',
  'rain',
  'heart',
  'café',
  "o'er",
  'let go',
  'constructor',
  'sea',
  'blue',
  'home',
  'fire',
  'gold',
];

const newestFirst = (map) => [...map].sort(([, a], [, b]) => b.time - a.time).map(([key]) => key);

/** The rules as plainly as they can be put, with no storage. */
function createModel() {
  const model = { isPro: false, searches: new Map(), stars: new Map(), slips: new Map() };

  function applyPlan() {
    const loose = newestFirst(model.searches).filter((query) => !model.searches.get(query).isKept);
    if (model.isPro)
      loose.forEach((query) => model.searches.set(query, { ...model.searches.get(query), isKept: true }));
    else loose.slice(5).forEach((query) => model.searches.delete(query));
  }

  return Object.assign(model, {
    shown: () => newestFirst(model.searches).slice(0, model.isPro ? Infinity : 5),
    hasRoom: () => model.isPro || model.stars.size < 3,
    unstar(id) {
      const slip = { star: model.stars.get(id), countBefore: model.stars.size };
      model.slips.set(id, slip);
      model.stars.delete(id);
      return slip;
    },
    restar(id, { star, countBefore }) {
      if (!model.stars.has(id) && (model.hasRoom() || model.stars.size < countBefore)) model.stars.set(id, star);
    },
    setPlan(plan) {
      model.isPro = plan === 'pro';
      applyPlan();
    },
    addSearch(query, { time, isKept }) {
      const old = model.searches.get(query);
      model.searches.set(query, { time: Math.max(time, old?.time ?? 0), isKept: isKept || Boolean(old?.isKept) });
      applyPlan();
    },
  });
}

const word = fc.constantFrom(...WORDS);
const step = (name, argument = fc.constant(), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const steps = fc.array(
  fc.oneof(
    step('search', word, 12),
    step('star', fc.tuple(word, fc.constantFrom('perfect', 'near')), 6),
    step('deleteSearch', fc.nat(), 2),
    step('removeFavourite', fc.nat(), 2),
    step('undo', undefined, 3),
    step('deleteAll'),
    step('setPlan', fc.constantFrom('free', 'free', 'pro'), 3),
    step('export', undefined, 2),
    step('import', undefined, 2),
    step('restart', undefined, 2),
    step('restartAndSearchAtOnce', word, 2),
    step('reinstall'),
    step('wait', undefined, 4),
  ),
  { maxLength: 70, size: 'max' },
);

async function run(sequence) {
  const model = createModel();
  const plan = () => (model.isPro ? 'pro' : 'free');
  let app = await launch(undefined, { plan: 'free' });
  let undo;
  let backup;

  const actions = {
    search(query) {
      app.search(query);
      model.addSearch(query, { time: Date.now(), isKept: false });
    },
    star([starred, type]) {
      const id = `${type}:${starred}`;
      const wasStarred = model.stars.has(id);
      if (wasStarred) model.unstar(id);
      else model.restar(id, model.slips.get(id) ?? { star: { time: Date.now() }, countBefore: 0 });
      expect(app.star(starred, type)).toBe(wasStarred ? 'removed' : model.stars.has(id) ? 'added' : 'limit');
    },
    deleteSearch(index) {
      const entry = app.select(selectVisibleHistory)[index % model.shown().length];
      if (!entry) return;
      const modelEntry = model.searches.get(entry.query);
      app.dispatch(deleteSearch(entry.id));
      model.searches.delete(entry.query);
      undo = () => {
        app.dispatch(restoreSearch(entry));
        const lastShown = !model.isPro && model.searches.get(model.shown()[4]);
        const isOutOfView = lastShown && lastShown.time > modelEntry.time;
        model.addSearch(entry.query, isOutOfView ? { ...modelEntry, time: Date.now() } : modelEntry);
      };
    },
    removeFavourite(index) {
      const favourite = app.select(favourites.selectAll)[index % model.stars.size];
      if (!favourite) return;
      const removal = app.dispatch(removeFavourite(favourite));
      const slip = model.unstar(favourite.id);
      undo = () => {
        app.dispatch(restoreFavourite(removal));
        model.restar(favourite.id, slip);
      };
    },
    undo() {
      undo?.();
      undo = undefined;
    },
    async deleteAll() {
      await app.dispatch(clearHistory());
      model.searches.clear();
    },
    setPlan(name) {
      app.setPlan(name);
      model.setPlan(name);
    },
    async export() {
      backup = { text: await app.exportText(), searches: [...model.searches], stars: [...model.stars] };
    },
    async import() {
      if (!backup) return;
      const newSearches = backup.searches.filter(([query]) => !model.searches.has(query));
      const newStars = backup.stars.filter(([id]) => !model.stars.has(id));
      const { added } = await app.importText(backup.text);
      expect(added).toMatchObject({ history: newSearches.length, favourites: newStars.length });
      newSearches.forEach(([query, { time }]) => model.addSearch(query, { time, isKept: true }));
      backup.searches.forEach(([query, entry]) => model.addSearch(query, entry));
      newStars.forEach(([id, star]) => model.stars.set(id, star));
    },
    async restart() {
      app = await restart(app, { plan: plan() });
    },
    async restartAndSearchAtOnce(query) {
      await app.persistence.save();
      app.persistence.stop();
      app = open(app.disk);
      actions.search(query);
      await app.loading;
      app.setPlan(plan());
    },
    async reinstall() {
      app = await launch(undefined, { plan: plan() });
      model.searches.clear();
      model.stars.clear();
    },
    wait: () => app.persistence.save(),
  };

  for (const [name, argument] of [...sequence, ['restart']]) {
    jest.advanceTimersByTime(1000);
    const before = app;
    await actions[name](argument);
    if (app !== before) model.slips.clear();
    expect(app.shownQueries()).toEqual(model.shown());
    expect(app.allQueries()).toEqual(newestFirst(model.searches));
    expect(app.select(favourites.selectAll).map(({ id }) => id)).toEqual(newestFirst(model.stars));
  }
}

test('any sequence of use agrees with a simple model', async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  await assertProperty(fc.asyncProperty(steps, run).afterEach(closeApps), { numRuns: 150 });
});
