import * as fc from 'fast-check';

import { FORMS } from '../../../api/store/draft/draft.js';
import { drafts } from '../../../api/store/drafts.js';
import { makeDraft } from '../../support/drafts.js';
import { closeApps, launch, restart } from '../../support/saved-work.js';
import { assertProperty } from '../../support/property.js';

async function deviceWith(...put) {
  const app = await launch();
  app.dispatch(drafts.changed({ put }));
  return app;
}

const allOf = (app) => app.select(drafts.selectAll);
const bodiesOf = (app) => allOf(app).map(({ body }) => body);

afterEach(closeApps);

test('any drafts come through a backup file and a restart unchanged', async () => {
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom('\n', '"', '\\'), fc.string({ unit: 'grapheme', size: '-2' })),
  });
  const fields = fc.record({ title: fc.string(), body: text, form: fc.constantFrom(...FORMS), pinned: fc.boolean() });
  await assertProperty(
    fc.asyncProperty(fc.array(fields), async (list) => {
      const old = await deviceWith(...list.map((each, age) => makeDraft(`d${age}`, { ...each, age })));
      const fresh = await launch(undefined, { plan: 'free' });
      await fresh.importText(await old.exportText());
      expect(allOf(await restart(fresh))).toEqual(allOf(old));
    }),
    { numRuns: 30 },
  );
});

test('an import keeps both versions of a draft that differs, once', async () => {
  const here = makeDraft('song', { body: 'here', pinned: true });
  const app = await deviceWith(here);
  const other = await deviceWith(makeDraft('song', { body: 'there', pinned: true, age: -1 }));
  const file = await other.exportText();

  expect((await app.importText(file)).added.drafts).toBe(1);
  expect(allOf(app)).toMatchObject([{ body: 'there', pinned: false, copyOf: 'song' }, here]);
  expect((await app.importText(file)).added.drafts).toBe(0);

  await other.importText(await app.exportText());
  expect(bodiesOf(other)).toEqual(['there', 'here']);
});

test('a second import does not overwrite a copy that has been edited', async () => {
  const app = await deviceWith(makeDraft('song', { body: 'here' }));
  const file = await (await deviceWith(makeDraft('song', { body: 'there', age: -1 }))).exportText();
  await app.importText(file);
  app.dispatch(drafts.changed({ put: [{ ...allOf(app)[0], body: 'reworked' }] }));
  await app.importText(file);
  expect(bodiesOf(app).sort()).toEqual(['here', 'reworked', 'there']);
});

test('a draft that breaks the rules is skipped and counted, and Windows line breaks are read as plain ones', async () => {
  const app = await launch();
  const list = [makeDraft('../a'), makeDraft('b', { body: 'a'.repeat(50001) }), makeDraft('c', { body: '1\r\n2' })];
  const report = await app.importText(JSON.stringify({ app: 'rhyme-search-backup', format: 1, drafts: list }));
  expect([report.skippedCount, bodiesOf(app)]).toEqual([2, ['1\n2']]);
});
