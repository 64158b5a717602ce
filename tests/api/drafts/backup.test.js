import * as fc from 'fast-check';

import { openDraft } from '../../../api/drafts/open-draft.js';
import { FORMS } from '../../../api/store/draft/draft.js';
import { drafts } from '../../../api/store/drafts.js';
import { createMemoryCopies, makeDraft } from '../../support/drafts.js';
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

describe('a draft that is on two devices', () => {
  const transfer = async (from, to) => to.importText(await from.exportText());
  const edit = (app, body) => {
    const editor = openDraft(app, 'song', createMemoryCopies());
    editor.edit('body', body);
    editor.close();
  };

  test('stays one pinned draft as it is extended on each in turn', async () => {
    const devices = [await deviceWith(makeDraft('song', { body: 'the tide is out', pinned: true })), await launch()];
    await transfer(...devices);
    const bodies = [
      'the tide is out\nand I am here',
      'the tide is far out,\nand I am here',
      '[Verse]\n  the tide is far out,\n\nand I am still here',
      'and I am still here\n[Verse]\nthe tide is far out,\nla',
      'and I am still here\n[Verse]\nthe tide is far out,\nlast',
    ];
    for (const body of bodies) {
      devices.reverse();
      edit(devices[0], body);
      expect(await transfer(...devices)).toMatchObject({ added: { drafts: 0 }, updated: { drafts: 1 } });
      expect(allOf(devices[1])).toMatchObject([{ id: 'song', body, pinned: true }]);
    }
  });

  test('gives the newer text the id and the pin, and keeps an older one that has more, once', async () => {
    const app = await deviceWith(makeDraft('song', { body: 'here', pinned: true }));
    const other = await deviceWith(makeDraft('song', { body: 'there', age: -1 }));
    const oldFile = await app.exportText();
    for (const [from, to] of [
      [other, app],
      [other, app],
      [app, other],
      [other, app],
    ])
      await transfer(from, to);
    await app.importText(oldFile);

    expect(allOf(app)).toMatchObject([
      { id: 'song', body: 'there', pinned: true },
      { body: 'here', pinned: false, copyOf: 'song' },
    ]);
    expect(bodiesOf(other)).toEqual(['there', 'here']);
  });

  test('loses no word, whatever the edits and transfers', async () => {
    const step = fc.record({ side: fc.nat(1), action: fc.constantFrom('add', 'replace', 'send') });
    await assertProperty(
      fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
        const devices = [await deviceWith(makeDraft('song')), await deviceWith(makeDraft('song'))];
        const wordsOn = (app) => bodiesOf(app).flatMap((body) => body.split(/\s/));
        for (const [index, { side, action }] of steps.entries()) {
          const [app, other] = [devices[side], devices[1 - side]];
          const { body } = app.select(drafts.selectById, 'song');
          if (action !== 'send') edit(app, `${action === 'add' ? `${body}\n` : ''}<${index}>`);
          else {
            const words = devices.flatMap(wordsOn);
            await transfer(app, other);
            expect(wordsOn(other)).toEqual(expect.arrayContaining(words));
          }
        }
      }),
      { numRuns: 60 },
    );
  });
});

test('a second import does not overwrite a copy that has been edited', async () => {
  const app = await deviceWith(makeDraft('song', { body: 'here' }));
  const file = await (await deviceWith(makeDraft('song', { body: 'there', age: 1 }))).exportText();
  await app.importText(file);
  app.dispatch(drafts.changed({ put: [{ ...allOf(app)[1], body: 'reworked' }] }));
  await app.importText(file);
  expect(bodiesOf(app).sort()).toEqual(['here', 'reworked', 'there']);
});

test('a draft that breaks the rules is skipped and counted, and Windows line breaks are read as plain ones', async () => {
  const app = await launch();
  const list = [makeDraft('../a'), makeDraft('b', { body: 'a'.repeat(50001) }), makeDraft('c', { body: '1\r\n2' })];
  const report = await app.importText(JSON.stringify({ app: 'rhyme-search-backup', format: 1, drafts: list }));
  expect([report.skippedCount, bodiesOf(app)]).toEqual([2, ['1\n2']]);
});
