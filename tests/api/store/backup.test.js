import * as fc from 'fast-check';

import { readBackup } from '../../../api/store/backup/backup-file.js';
import { exportBackup, importBackup } from '../../../api/store/backup/backup.js';
import { MAX_BACKUP_BYTES, MAX_SKIPPED } from '../../../api/store/backup/limits.js';
import { drafts } from '../../../api/store/drafts.js';
import { selectPlan } from '../../../api/store/entitlement.js';
import { favourites } from '../../../api/store/favourites.js';
import { history } from '../../../api/store/history.js';
import { selectEffectiveSettings, selectSettings, settingsChanged } from '../../../api/store/settings.js';
import { selectHasUnsavedChanges } from '../../../api/store/status.js';
import { makeDraft } from '../../support/drafts.js';
import { closeApps, launch, open, restart } from '../../support/saved-work.js';
import { assertProperty } from '../../support/property.js';

const QUERIES = ['café', "o'er", 'let go', 'constructor', 'sea', 'blue', 'light'];
const WORDS = ['night', 'bright', 'naïve', 'kite'];

let source;
let text;

const owned = (app) => [app.select(history.selectAll), app.select(favourites.selectAll)];
const later = () => jest.advanceTimersByTime(60_000);
const edited = (change) => JSON.stringify({ ...JSON.parse(text), ...change });

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 6, 12) });
  source = await launch();
  source.search(...QUERIES);
  WORDS.forEach((word) => source.star(word));
  source.dispatch(settingsChanged({ uiLanguage: 'de', themeId: 'winter', sourcesOff: ['wiktionary'] }));
  text = await source.exportText();
  later();
});

afterEach(closeApps);

describe('export', () => {
  test('names the file by its date and notes when it was made', async () => {
    const saveFiles = jest.fn(() => 'saved');
    expect(await source.dispatch(exportBackup(saveFiles))).toMatchObject({ isComplete: true, fileCount: 1 });
    expect(saveFiles.mock.calls[0][0][0].name).toMatch(/^rhyme-search-backup-2027-01-0[67]\.json$/);
    expect(source.select(selectSettings).lastBackupAt).toBe('2027-01-06T12:01:00.000Z');
  });

  test('on Free holds the hidden history too, and waits for loading', async () => {
    await source.persistence.save();
    const file = JSON.parse(await open(source.disk).exportText());
    expect(file.history).toHaveLength(QUERIES.length);
  });

  test('that fails, is not known to be kept, or lacks unread records, is not noted as a backup', async () => {
    const app = await launch();
    expect(await app.dispatch(exportBackup(() => Promise.reject(new Error())))).toEqual({ error: 'exportFailed' });
    for (const delivery of ['cancelled', 'unknown']) {
      expect(await app.dispatch(exportBackup(() => delivery))).toMatchObject({ delivery });
    }

    app.disk.failsRead = (key) => key.startsWith('history/');
    const next = await restart(app);
    expect(await next.dispatch(exportBackup(() => 'saved'))).toMatchObject({ isComplete: false });
    expect(next.select(selectSettings).lastBackupAt).toBeNull();
  });
});

describe('import', () => {
  test('restores everything, reports it, and adds nothing a second time', async () => {
    const app = await launch();
    expect(await app.importText(text)).toMatchObject({ added: { history: 7, favourites: 4, settings: 3 } });
    const next = await restart(app);
    expect(owned(next)).toEqual(owned(source));
    expect(next.select(selectSettings)).toEqual({ ...source.select(selectSettings), lastBackupAt: null });

    const { added, updated } = await next.importText(text);
    expect(new Set([...Object.values(added), ...Object.values(updated)])).toEqual(new Set([0]));
  });

  test('never overwrites newer work, and brings older work up to date', async () => {
    const app = await launch();
    app.search('sea', 'blue');
    app.star('night', 'perfect', 'fight');
    app.dispatch(settingsChanged({ uiLanguage: 'fr', themeId: 'coast' }));
    later();
    source.search('sea');
    source.dispatch(settingsChanged({ themeId: 'stage' }));

    expect(await app.importText(await source.exportText())).toMatchObject({ updated: { history: 1, settings: 1 } });
    expect(app.allQueries()).toEqual(['sea', 'blue', 'light', 'constructor', 'let go', "o'er", 'café']);
    expect(app.select(favourites.selectAll)[0]).toMatchObject({ word: 'night', fromQuery: 'fight' });
    expect(app.select(selectSettings)).toMatchObject({ uiLanguage: 'fr', themeId: 'stage' });
  });

  test('takes a setting dated in the future only where the writer has made no choice', async () => {
    const app = await launch();
    app.dispatch(settingsChanged({ themeId: 'coast' }));
    later();
    const settings = JSON.parse(text).settings.map((record) => ({ ...record, changedAt: '2099-01-01T00:00:00.000Z' }));
    await app.importText(edited({ settings }));
    expect(app.select(selectSettings)).toMatchObject({ uiLanguage: 'de', themeId: 'coast' });

    later();
    source.dispatch(settingsChanged({ uiLanguage: 'nl' }));
    await app.importText(await source.exportText());
    expect(app.select(selectSettings).uiLanguage).toBe('nl');
  });

  test('on Free keeps what exceeds the limits, and grants nothing', async () => {
    const app = await launch(undefined, { plan: 'free' });
    const entitlement = [{ tier: 'pro', source: 'lifetime', inTrial: false, storeId: 'test' }];
    await app.importText(edited({ entitlement }));
    app.search(...'abcdef');

    expect(app.select(selectPlan).id).toBe('free');
    expect(app.select(selectEffectiveSettings).themeId).toBe('notebook');
    expect(app.shownQueries()).toHaveLength(5);
    expect(app.starredWords()).toHaveLength(4);
    expect(app.star('fifth')).toBe('limit');
    expect((await restart(app)).shownQueries()).toEqual(expect.arrayContaining(QUERIES));
  });

  test('never switches a source back on', async () => {
    const app = await launch();
    app.dispatch(settingsChanged({ sourcesOff: ['datamuse'] }));
    later();
    source.dispatch(settingsChanged({ sourcesOff: ['rhymebrain'] }));
    await app.importText(await source.exportText());
    expect(app.select(selectSettings).sourcesOff).toEqual(['datamuse', 'rhymebrain']);
  });

  test('leaves out a picture that is only on the other device', async () => {
    source.dispatch(settingsChanged({ backgroundMode: 'static', staticImageId: 'picked:sunset.jpg' }));
    const app = await launch();
    await app.importText(await source.exportText());
    expect(app.select(selectSettings)).toMatchObject({ backgroundMode: 'images', staticImageId: null });
  });

  test.each([
    ['a byte-order mark', () => `\uFEFF${text}`],
    ['Windows line ends', () => text.replaceAll('\n', '\r\n')],
    ['old Mac line ends', () => text.replaceAll('\n', '\r')],
    ['other indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
    ['times in another zone', () => text.replaceAll(/T12:00(:[\d.]+)Z/g, ' 17:30$1+0530')],
    ['times without milliseconds', () => text.replaceAll('.000Z', 'Z')],
    ['decomposed accents', () => text.normalize('NFD')],
    [
      'a search listed twice, once in capitals',
      () => {
        const entries = JSON.parse(text).history;
        return edited({ history: [...entries, { ...entries[0], id: 'LIGHT', query: 'LIGHT ' }] });
      },
    ],
  ])('is the same with %s', async (_, resave) => {
    const app = await launch();
    expect(await app.importText(resave())).toMatchObject({ added: { history: 7, favourites: 4 }, skippedCount: 0 });
    expect(owned(app)).toEqual(owned(source));
  });

  test('dates a record from the end of time by the file, so later work lists above it and is stored', async () => {
    const [entry] = JSON.parse(text).history;
    const app = await launch();
    await app.importText(edited({ history: [{ ...entry, createdAt: '9999-12-31T23:59:59.999Z' }] }));
    app.search('rain');
    expect((await restart(app)).select(history.selectAll)).toMatchObject([
      { query: 'rain' },
      { query: entry.query, createdAt: '2027-01-06T12:00:00.000Z' },
    ]);
  });

  test('takes a draft that is all brackets and quotation marks', async () => {
    const draft = makeDraft('song', { body: `\\"${'[{'.repeat(100)}\\` });
    const app = await launch();
    await app.importText(edited({ drafts: [draft] }));
    expect(app.select(drafts.selectAll)).toEqual([draft]);
  });

  test('skips and counts records that fail their checks', async () => {
    const [entry] = JSON.parse(text).history;
    const bad = [null, { ...entry, createdAt: 'yesterday' }, { ...entry, query: '<b>' }];
    const app = await launch();
    const report = await app.importText(edited({ history: [...bad, entry] }));
    expect(report).toMatchObject({ added: { history: 1, favourites: 4 }, skippedCount: 3 });
  });
});

describe('a refused import changes nothing', () => {
  async function expectRefusal(error, attempt) {
    const app = await launch();
    app.search('mine');
    await app.persistence.save();
    const before = [app.getState(), { ...app.disk.values }];
    expect(await attempt(app)).toEqual({ error });
    expect([app.getState(), app.disk.values]).toEqual(before);
    expect(app.select(selectHasUnsavedChanges)).toBe(false);
  }

  test.each([
    ['empty', () => ' \n'],
    ['damaged', () => text.slice(0, -40)],
    ['damaged', () => `{\\rtf1\\ansi ${text.replace(/[{}\n]/g, '\\$&')}}`],
    ['damaged', () => edited({ history: Array(MAX_SKIPPED + 1).fill({}) })],
    ['damaged', () => text.replace('"history":[', '"history":[,')],
    ['damaged', () => edited({ favourites: 'none' })],
    ['damaged', () => edited({ format: null })],
    ['foreign', () => '{"history":[]}'],
    ['foreign', () => 'null'],
    ['foreign', () => 'PK\u0003\u0004\0\0'],
    ['newerFormat', () => edited({ format: 999 })],
    ['encoding', () => Buffer.from(text, 'latin1').toString()],
  ])('%s', (error, makeText) => expectRefusal(error, (app) => app.importText(makeText())));

  test('over 50 MB, without reading it', async () => {
    const readText = jest.fn();
    await expectRefusal('tooLarge', (app) => app.dispatch(importBackup({ size: MAX_BACKUP_BYTES + 1, readText })));
    expect(readText).not.toHaveBeenCalled();
  });

  test.each(['[', '{},', '0,', '"field of junk":0,'])('49 MB of %s, without parsing it', async (junk) => {
    const file = `${text.slice(0, text.indexOf('[') + 1)}${junk.repeat(49e6 / junk.length)}0]}`;
    const parse = jest.spyOn(JSON, 'parse');
    const report = readBackup(file);
    const parses = parse.mock.calls.length;
    parse.mockRestore();
    expect([report, parses]).toEqual([{ error: 'damaged' }, 0]);
  });

  test('unreadable', () =>
    expectRefusal('unreadable', (app) => app.dispatch(importBackup({ size: 1, readText: () => Promise.reject() }))));

  test('too big for the space left', () =>
    expectRefusal('noSpace', (app) => {
      app.disk.capacity = app.disk.size() + 300;
      return app.importText(text);
    }));

  test('storage that fails', () =>
    expectRefusal('storageFailed', (app) => {
      app.disk.failsWrite = (key) => key.startsWith('history/');
      return app.importText(text);
    }));
});

test('a file cut anywhere is refused', () => {
  const lengths = fc.integer({ min: text.indexOf(','), max: text.trimEnd().length - 1 });
  assertProperty(fc.property(lengths, (length) => readBackup(text.slice(0, length)).error === 'damaged'));
});

test('whatever a file holds in place of a field, what is imported loads again', async () => {
  const file = JSON.parse(text);
  const change = fc.tuple(fc.constantFrom('history', 'favourites', 'settings'), fc.nat(), fc.jsonValue());
  await assertProperty(
    fc.asyncProperty(change, async ([name, index, value]) => {
      const [record, ...rest] = file[name];
      const fields = Object.keys(record);
      const app = await launch();
      await app.importText(edited({ [name]: [{ ...record, [fields[index % fields.length]]: value }, ...rest] }));
      const next = await restart(app);
      expect([...owned(next), next.select(selectSettings)]).toEqual([...owned(app), app.select(selectSettings)]);
    }),
    { numRuns: 100 },
  );
});

test('a backup too large for one file makes several, which all import', async () => {
  const app = await launch();
  const put = Array.from({ length: 360 }, (_, age) => makeDraft(`d${age}`, { body: '歌'.repeat(50000), age }));
  app.dispatch(drafts.synced({ put }));
  const saveFiles = jest.fn();
  await app.dispatch(exportBackup(saveFiles));
  const [[files]] = saveFiles.mock.calls;
  expect(files.map(({ name }) => name.slice(-12))).toEqual(['-1-of-2.json', '-2-of-2.json']);
  expect(Math.max(...files.map((file) => Buffer.byteLength(file.text)))).toBeLessThan(MAX_BACKUP_BYTES);
  expect(files.flatMap((file) => readBackup(file.text).records.get(drafts))).toEqual(put);
});
