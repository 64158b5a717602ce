import * as fc from 'fast-check';

import { openDraft } from '../../../api/drafts/open-draft.js';
import { recoverDrafts } from '../../../api/drafts/recovery.js';
import { createDraft, drafts, restoreDraft } from '../../../api/store/drafts.js';
import { createMemoryCopies, makeDraft, storedValuesOf } from '../../support/drafts.js';
import { closeApps, launch } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { assertProperty } from '../../support/property.js';

const SONG = makeDraft('song', { body: 'one' });

const diskWith = (...list) => createMemoryDisk(Object.fromEntries(storedValuesOf(list)));
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const storedBody = (disk) => JSON.parse(disk.values['drafts/song'])[2].body;
const bodiesOf = (app) => app.select(drafts.selectAll).map(({ body }) => body);

async function openTab(disk = diskWith(SONG), { copies = createMemoryCopies(), ...options } = {}) {
  const app = await launch(disk, options);
  await app.dispatch(recoverDrafts(copies));
  const editor = openDraft(app, 'song', copies);
  return { ...app, copies, editor, type: (text) => editor.edit('body', editor.current().body + text) };
}

/** Starts again from exactly what storage holds now, as after a kill. */
async function afterKill({ disk, copies }, options) {
  const app = await openTab(createMemoryDisk(disk.values), { copies: createMemoryCopies(copies.texts), ...options });
  await wait();
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(closeApps);

describe('autosave', () => {
  test('runs 1 second after typing stops, and then drops the recovery copy', async () => {
    const { disk, copies, type } = await openTab();
    type(' two');
    await wait(999);
    expect([storedBody(disk), copies.texts.size]).toEqual(['one', 1]);
    await wait(1);
    expect([storedBody(disk), copies.texts.size]).toEqual(['one two', 0]);
  });

  test('is never more than 2 seconds behind, whatever the pace', async () => {
    await assertProperty(
      fc.asyncProperty(fc.array(fc.integer({ min: 20, max: 1400 }), { minLength: 20 }), async (pauses) => {
        const { disk, type } = await openTab();
        const typedAt = [];
        for (const pause of pauses) {
          type('x');
          typedAt.push(Date.now());
          await wait(pause);
          const due = typedAt.filter((time) => time <= Date.now() - 2000);
          expect(storedBody(disk).length - 'one'.length).toBeGreaterThanOrEqual(due.length);
        }
      }),
      { numRuns: 20 },
    );
  });

  test('refuses text past a limit whole, and keeps what was there', async () => {
    const { editor } = await openTab();
    expect([editor.edit('body', 'a'.repeat(50001)), editor.edit('title', 'a'.repeat(81))]).toEqual([false, false]);
    expect(editor.current()).toEqual(SONG);
  });

  test('puts the draft first even when the clock was set back, which pinning does not', async () => {
    const tab = await openTab(diskWith(SONG, makeDraft('later', { body: 'later', age: -5 })));
    jest.setSystemTime(Date.UTC(2020, 0, 1));
    tab.editor.setPinned(true);
    expect(bodiesOf(tab)).toEqual(['later', 'one']);
    tab.type('!');
    tab.editor.save();
    expect(bodiesOf(tab)).toEqual(['one!', 'later']);
    expect(tab.editor.current().updatedAt).toBe('2020-01-01T00:00:00.000Z');
  });

  test('leaves no empty draft behind, and never brings back a deleted one', async () => {
    const tab = await openTab();
    openDraft(tab, tab.dispatch(createDraft()), tab.copies).close();
    tab.type(' two');
    tab.editor.remove();
    tab.editor.close();
    await wait(3000);
    expect(bodiesOf(await afterKill(tab))).toEqual([]);
  });
});

describe('recovery', () => {
  test('gives exactly the last text after a kill at any moment, with storage failing or not', async () => {
    const step = fc.record({
      body: fc.string().filter((text) => text.trim()),
      pause: fc.nat(2500),
      isFailing: fc.boolean(),
    });
    await assertProperty(
      fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
        const tab = await openTab();
        for (const { body, pause, isFailing } of steps) {
          tab.disk.failsWrite = () => isFailing;
          tab.editor.edit('body', body);
          await wait(pause);
        }
        const next = await afterKill(tab);
        expect([bodiesOf(next), next.copies.texts.size]).toEqual([[steps.at(-1).body], 0]);
        closeApps();
      }),
      { numRuns: 60 },
    );
  });

  test('works after Pro has ended, and for a draft that storage never had', async () => {
    const tab = await openTab();
    tab.disk.failsWrite = () => true;
    openDraft(tab, tab.dispatch(createDraft()), tab.copies).edit('body', 'new');
    expect(bodiesOf(await afterKill(tab, { plan: 'free' }))).toEqual(['new', 'one']);
  });

  test('keeps both texts when the draft was edited since', async () => {
    const closed = await openTab();
    const other = await openTab(closed.disk);
    closed.type(' closed');
    await wait(10);
    other.type(' other');
    other.editor.save();
    await wait();
    expect(bodiesOf(await afterKill(closed))).toEqual(['one other', 'one closed']);
  });

  test('leaves a copy in place when it is from a newer release, or its draft cannot be read', async () => {
    const tab = await openTab();
    tab.type(' two');
    tab.copies.write('newer', '{"format":99}');
    const disk = createMemoryDisk(tab.disk.values);
    disk.failsRead = (key) => key === 'drafts/song';
    const next = await openTab(disk, { copies: createMemoryCopies(tab.copies.texts) });
    await wait();
    expect([bodiesOf(next), next.copies.texts.size]).toEqual([[], 2]);
    expect(bodiesOf(await afterKill(next))).toEqual(['one two']);
  });
});

describe('a deletion', () => {
  test.each([0, 500, 1000])('stands after a kill at any moment, %i ms after typing', async (pause) => {
    const tab = await openTab();
    tab.type(' two');
    await wait(pause);
    tab.editor.remove();
    const atOnce = { disk: createMemoryDisk(tab.disk.values), copies: createMemoryCopies(tab.copies.texts) };
    await wait();
    for (const left of [atOnce, { ...atOnce, disk: tab.disk }, tab]) {
      const next = await afterKill(left);
      expect([bodiesOf(next), next.copies.texts.size]).toEqual([[], 0]);
    }
  });

  test.each([true, false])('is undone for good, unsaved words included (storage failing: %s)', async (isFailing) => {
    const tab = await openTab(diskWith({ ...SONG, pinned: true }));
    tab.disk.failsWrite = () => isFailing;
    tab.type(' two');
    const removed = tab.editor.remove();
    await wait();
    tab.dispatch(restoreDraft(removed));
    await wait();
    expect((await afterKill(tab)).select(drafts.selectAll)).toMatchObject([
      { id: 'song', body: 'one two', pinned: true },
    ]);
  });
});

describe('an empty draft', () => {
  const body = 'first line\nsecond line';
  const keyByKey = [...body].map((_, index) => body.slice(0, -index - 1));

  test.each([
    ['at one stroke', ['']],
    ['key by key', keyByKey],
    ['by typing over it', ['x', 'xy', 'x', '']],
    ['down to spaces', [' ', ' \n']],
  ])('that was emptied %s comes back with Undo, or after a kill', async (_, bodies) => {
    for (const fields of [{}, { title: 'Song' }, { pinned: true }]) {
      const tab = await openTab(diskWith(makeDraft('song', { body, ...fields })));
      bodies.forEach((each) => tab.editor.edit('body', each));
      await wait(3000);
      const isKept = Object.keys(fields).length > 0;
      expect(bodiesOf(await afterKill(tab))).toEqual([isKept ? bodies.at(-1) : body]);

      const emptied = tab.editor.close();
      await wait();
      expect([tab.editor.close(), bodiesOf(await afterKill(tab)).length]).toEqual([undefined, Number(isKept)]);
      tab.dispatch(restoreDraft(emptied));
      await wait();
      expect((await afterKill(tab)).select(drafts.selectAll)).toMatchObject([{ id: 'song', body, ...fields }]);
    }
  });

  test.each([
    ['is gone after a kill', () => {}, 1],
    ['is gone after a kill, though its form was chosen', (editor) => editor.edit('form', 'haiku'), 1],
    ['stays if it was pinned', (editor) => editor.setPinned(true), 2],
    ['stays once it has a word', (editor) => editor.edit('body', 'a'), 2],
  ])('that is new %s', async (_, act, count) => {
    const tab = await openTab();
    const editor = openDraft(tab, tab.dispatch(createDraft()), tab.copies);
    act(editor);
    for (const pause of [0, 3000]) {
      await wait(pause);
      expect(bodiesOf(await afterKill(tab))).toHaveLength(count);
    }
    expect(editor.close()).toBeUndefined();
  });
});

test('a draft remembers where its last edit ended', async () => {
  const part = fc.string({ unit: fc.constantFrom(...'ab\n') });
  await assertProperty(
    fc.asyncProperty(part, part, part, fc.constantFrom('', 'x', 'xyz'), async (head, cut, tail, typed) => {
      const tab = await openTab(diskWith(makeDraft('song', { title: 'Song', body: `${head}(${cut})${tail}` })));
      tab.editor.edit('body', head + typed + tail);
      tab.editor.edit('title', 'Tune');
      expect((await afterKill(tab)).editor.current().caret).toBe(head.length + typed.length);
    }),
    { numRuns: 50 },
  );
});

test('a draft dated at the end of time spoils no later edit', async () => {
  const tab = await openTab(diskWith(SONG, makeDraft('last', { updatedAt: '9999-12-31T23:59:59.999Z' })));
  tab.type(' two');
  await wait(1000);
  expect(bodiesOf(await afterKill(tab))).toContain('one two');
});

describe.each([true, false])('two tabs (hearing each other: %s)', (hearsOtherTabs) => {
  async function openTwo() {
    const disk = diskWith(SONG);
    return [await openTab(disk, { hearsOtherTabs }), await openTab(disk, { hearsOtherTabs })];
  }

  test('lose no word, however their typing and saving interleave', async () => {
    const step = fc.record({ tab: fc.nat(1), pause: fc.nat(1500) });
    await assertProperty(
      fc.asyncProperty(fc.array(step), async (steps) => {
        const tabs = await openTwo();
        for (const [index, { tab, pause }] of steps.entries()) {
          tabs[tab].type(` <${index}>`);
          await wait(pause);
        }
        await wait(2000);
        const everything = bodiesOf(await afterKill(tabs[0])).join();
        steps.forEach((each, index) => expect(everything).toContain(`<${index}>`));
      }),
      { numRuns: 60 },
    );
  });

  test('join a pin and a title from one with text from the other, making no copy', async () => {
    const [first, second] = await openTwo();
    second.type(' two');
    first.editor.edit('title', 'Song');
    first.editor.setPinned(true);
    await wait(1000);
    expect((await afterKill(first)).select(drafts.selectAll)).toMatchObject([
      { title: 'Song', body: 'one two', pinned: true },
    ]);
  });

  test('keep text typed in one while the other deletes the draft', async () => {
    const [first, second] = await openTwo();
    second.type(' two');
    first.editor.remove();
    await wait(1000);
    expect(bodiesOf(await afterKill(first))).toEqual(['one two']);
  });
});
