import * as fc from 'fast-check';

import { deriveShortcuts } from '../../../api/drafts/shortcuts.js';
import { drafts } from '../../../api/store/drafts.js';
import { makeDraft, storedValuesOf } from '../../support/drafts.js';
import { closeApps, launch } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { assertProperty } from '../../support/property.js';

const WORDS = { untitled: 'Untitled', newDraft: 'New draft', nameOfForm: (form) => form.toUpperCase() };

const diskWith = (...list) => createMemoryDisk(Object.fromEntries(storedValuesOf(list)));
const shortcutsOf = (app) => app.select(deriveShortcuts, WORDS);

afterEach(closeApps);

test('after any changes, the shortcuts are the four latest pinned drafts on Pro, then a new one, and none on Free', async () => {
  const id = fc.constantFrom(...'abcdefgh');
  const title = fc.string({ unit: 'binary', maxLength: 80, size: 'max' });
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ id, title, body: fc.string(), pinned: fc.boolean() }) },
    fc.record({ id, isDeleted: fc.constant(true) }),
    fc.record({ plan: fc.constantFrom('free', 'pro') }),
  );
  await assertProperty(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const app = await launch();
      let pinnedIds = [];
      let isPro = true;
      for (const [index, { plan, isDeleted, ...fields }] of steps.entries()) {
        if (plan) {
          app.setPlan(plan);
          isPro = plan === 'pro';
        } else {
          const put = isDeleted ? [] : [makeDraft(fields.id, { ...fields, age: -index })];
          app.dispatch(drafts.changed({ remove: [fields.id], put }));
          pinnedIds = [...(fields.pinned ? [fields.id] : []), ...pinnedIds.filter((each) => each !== fields.id)];
        }
        const shortcuts = shortcutsOf(app);
        expect(shortcuts.map((shortcut) => shortcut.id)).toEqual(isPro ? [...pinnedIds, ':new'].slice(0, 4) : []);
        for (const shortcut of shortcuts) expect(shortcut.title).toMatch(/^\S(.*\S)?$/);
      }
    }),
    { numRuns: 40 },
  );
});

test('a shortcut has the title, else the first line, else a word for untitled', async () => {
  const app = await launch(
    diskWith(
      makeDraft('a', { pinned: true, title: 'Rain', form: 'poem' }),
      makeDraft('b', { pinned: true, body: '\nThe long and winding road that leads\nhome', age: 1 }),
      makeDraft('c', { pinned: true, body: '', age: 2 }),
    ),
  );
  expect(shortcutsOf(app).map(({ title, subtitle }) => [title, subtitle])).toEqual([
    ['Rain', 'POEM'],
    ['The long and winding…', 'LYRICS'],
    ['Untitled', 'LYRICS'],
    ['New draft', undefined],
  ]);
});

test('long titles that would shorten alike keep their endings', async () => {
  const take = (number) =>
    makeDraft(`take${number}`, { pinned: true, title: `The long and winding road home, take ${number}` });
  const app = await launch(diskWith(take(1), take(2)));
  expect(shortcutsOf(app).map(({ title }) => title)).toEqual([
    'The long and…take 1',
    'The long and…take 2',
    'New draft',
  ]);
});

test('nothing is decided before the plan is known, or from drafts that are partly read', async () => {
  const disk = diskWith(makeDraft('a', { pinned: true }), makeDraft('b', { pinned: true }));
  disk.failsRead = (key) => key === 'drafts/b';
  const app = await launch(disk, { plan: null });
  expect(shortcutsOf(app)).toBeNull();
  app.setPlan('free');
  expect(shortcutsOf(app)).toEqual([]);
  app.setPlan('pro');
  expect(shortcutsOf(app)).toBeNull();
  disk.failsRead = () => false;
  await app.persistence.load();
  expect(shortcutsOf(app)).toHaveLength(3);
});
