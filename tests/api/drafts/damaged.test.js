import * as fc from 'fast-check';

import { recoverDrafts, writeRecoveryCopy } from '../../../api/drafts/recovery.js';
import {
  damagedDrafts,
  discardDamagedDraft,
  keepDamagedDraft,
  restoreDamagedDraft,
} from '../../../api/store/damaged-drafts.js';
import { salvageText } from '../../../api/store/draft/salvage.js';
import { drafts } from '../../../api/store/drafts.js';
import { selectHasUnsavedChanges } from '../../../api/store/status.js';
import { createMemoryCopies, makeDraft, storedValuesOf } from '../../support/drafts.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { assertProperty } from '../../support/property.js';
import { closeApps, launch, open, restart } from '../../support/saved-work.js';

const WRITING = { title: 'Harbour', body: 'She said "go","now":\n\tthe café’s shut \\ 🌊' };
const SONG = makeDraft('song', WRITING);
const lineOf = (draft) => storedValuesOf([draft])[0][1];
const DAMAGED = lineOf(SONG).replace('"lyrics"', '7');

const damagedDisk = () => createMemoryDisk({ 'drafts/song': DAMAGED });
const shown = (app) => app.select(damagedDrafts.selectAll).map(({ text }) => salvageText(text));

afterEach(closeApps);

test('a damaged draft shows on every launch until it is deleted, which leaves none of its text', async () => {
  const first = await launch(damagedDisk());
  const second = await restart(first);
  expect([shown(first), shown(second)]).toEqual([[WRITING], [WRITING]]);

  second.dispatch(discardDamagedDraft(second.select(damagedDrafts.selectAll)[0].id));
  expect(shown(await restart(second))).toEqual([]);
  expect(JSON.stringify(second.disk.values)).not.toContain('Harbour');
});

test('its deletion can be undone, even once that is stored', async () => {
  const app = await launch(damagedDisk());
  const [record] = app.select(damagedDrafts.selectAll);
  app.dispatch(discardDamagedDraft(record.id));
  await app.persistence.save();
  app.dispatch(restoreDamagedDraft(record));
  expect(shown(await restart(app))).toEqual([WRITING]);
});

test('it shows when there is no room to set it aside, and when a write is the first to meet it', async () => {
  const full = Object.assign(damagedDisk(), { failsWrite: () => true });
  expect(shown(await launch(full))).toEqual([WRITING]);

  const app = open(damagedDisk());
  app.dispatch(drafts.changed({ put: [makeDraft('song')] }));
  await app.loading;
  expect(shown(app)).toEqual([WRITING]);
});

test('it travels in the backup file', async () => {
  const file = await open(damagedDisk()).exportText();
  const other = await launch();
  expect((await other.importText(file)).added.damagedDrafts).toBe(1);
  expect((await other.importText(file)).added.damagedDrafts).toBe(0);
  expect(shown(await restart(other))).toEqual([WRITING]);
});

test('keeping it makes one draft, and the damaged text stays until that is stored', async () => {
  const app = await launch(damagedDisk());
  const [record] = app.select(damagedDrafts.selectAll);
  app.disk.failsWrite = (key) => key.startsWith('drafts/');
  const keeping = [app.dispatch(keepDamagedDraft(record)), app.dispatch(keepDamagedDraft(record))];
  await app.persistence.save();
  expect(shown(await launch(createMemoryDisk(app.disk.values)))).toEqual([WRITING]);

  app.disk.failsWrite = () => false;
  await Promise.all([app.persistence.save(), ...keeping]);
  const next = await restart(app);
  expect([next.select(drafts.selectAll), shown(next)]).toMatchObject([[WRITING], []]);
});

test('one that is too long is kept as several drafts', async () => {
  const body = `${'🌊'.repeat(50000)}end`;
  const app = await launch(createMemoryDisk({ 'drafts/song': lineOf({ ...SONG, body }) }));
  await app.dispatch(keepDamagedDraft(app.select(damagedDrafts.selectAll)[0]));
  const bodies = (await restart(app)).select(drafts.selectAll).map((draft) => draft.body);
  expect(bodies.sort()).toEqual(['end', body.slice(0, -3)]);
});

test('a recovery copy that cannot be read is shown too', async () => {
  const copies = createMemoryCopies([['a', writeRecoveryCopy({ ...SONG, sortsAt: '+010000-01-01' }, [])]]);
  const app = await launch();
  await app.dispatch(recoverDrafts(copies));
  expect([shown(await restart(app)), copies.texts.size]).toEqual([[WRITING], 0]);
});

test('a change that could not be read back is reported as not saved, and replaces nothing', async () => {
  const app = await launch(createMemoryDisk({ 'drafts/song': lineOf(SONG) }));
  app.dispatch(drafts.changed({ put: [{ ...SONG, form: 'ode' }, makeDraft('other', { age: 1 })] }));
  const next = await restart(app);
  expect(app.select(selectHasUnsavedChanges)).toBe(true);
  expect([next.select(drafts.selectAll), shown(next)]).toMatchObject([[SONG, { id: 'other' }], []]);
});

test('a stored draft cut anywhere in its body gives the words before the cut', () => {
  const words = fc.array(fc.constantFrom('rain', '"go",', '\n', ' ', '\\', 'é', '}]'), { minLength: 1 });
  assertProperty(
    fc.property(words, words, (head, tail) => {
      const line = lineOf({ ...SONG, body: `${head.join('')}|${tail.join('')}` });
      expect(salvageText(line).body).toBe(`${head.join('')}|${tail.join('')}`);
      expect(salvageText(line.slice(0, line.indexOf('|') + 1)).body).toBe(`${head.join('')}|`);
    }),
  );
});

test('a stray quotation mark loses nothing, and text with no body to find is shown as it is', () => {
  expect(salvageText(lineOf(SONG).replace('She', 'S"e')).body).toBe(WRITING.body.replace('She', 'S"e'));
  expect(salvageText('ide is out')).toEqual({ title: '', body: 'ide is out' });
});
