// The files in tests/fixtures are what the releases of each format wrote. Every later release must open them whole.
import merge from 'lodash/merge.js';
import range from 'lodash/range.js';
import { readFileSync } from 'node:fs';

import { recoverDrafts } from '../../../api/drafts/recovery.js';
import { COLLECTIONS } from '../../../api/store/collections.js';
import { drafts } from '../../../api/store/drafts.js';
import { selectSavedEntitlement } from '../../../api/store/entitlement.js';
import { FORMAT, migrate } from '../../../api/store/persistence/format.js';
import { selectPickedImageUri } from '../../../api/store/pictures.js';
import { selectSettings } from '../../../api/store/settings.js';
import { selectSetAsideCount } from '../../../api/store/status.js';
import { createMemoryCopies } from '../../support/drafts.js';
import { closeApps, launch, restart } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';

const fixture = (format, name) => readFileSync(`tests/fixtures/format-${format}/${name}.json`, 'utf8');

const counts = (perfect, near, synonym, soundAlike, homophone) => ({ perfect, near, synonym, soundAlike, homophone });

const RECORDS = {
  history: [
    { query: 'constructor', createdAt: '2027-01-05T19:58:00.000Z', counts: counts(18, 18, 12, 7, 1) },
    { query: "o'er", createdAt: '2027-01-05T19:59:00.000Z', counts: counts(18, 18, 12, 7, 1) },
    { query: 'let go', createdAt: '2027-01-04T23:00:00.000Z', counts: counts(96, 96, 21, 4, 0), isKept: true },
    { query: 'café', createdAt: '2027-01-04T16:00:00.000Z', counts: counts(96, 80, 12, 9, 0), isKept: true },
    { query: 'light', createdAt: '2027-01-04T09:00:00.000Z', counts: counts(96, 96, 64, 40, 1), isKept: true },
  ],
  favourites: [
    { word: 'give up', type: 'synonym', fromQuery: 'let go', createdAt: '2027-01-05T12:59:00.000Z' },
    { word: 'naïve', type: 'near', fromQuery: 'believe', createdAt: '2027-01-05T13:00:00.000Z' },
    { word: 'night', type: 'perfect', fromQuery: 'light', createdAt: '2027-01-05T06:00:00.000Z' },
  ],
  drafts: [
    {
      title: 'Harbour “lights”',
      form: 'lyrics',
      body: '[Verse]\nThe café’s shut, the tide is out 🌊\n\n\tand I’m still here',
      pinned: true,
      updatedAt: '2027-01-05T10:00:00.000Z',
    },
    {
      title: 'Harbour “lights”',
      form: 'poem',
      body: 'The café’s shut',
      pinned: false,
      updatedAt: '2027-01-05T11:00:00.000Z',
      copyOf: 'V1StGXR8_Z5jdHi6B-myT',
    },
    {
      title: '',
      form: 'haiku',
      body: 'first frost on the rail\nthe night bus empty and lit\nsomeone’s glove waves on\n',
      pinned: false,
      updatedAt: '2027-01-02T07:05:00.000Z',
    },
    { title: 'Notes', form: 'free', body: '', pinned: false, updatedAt: '2027-01-01T07:00:00.000Z' },
  ],
};

const SETTINGS = {
  uiLanguage: 'nl',
  themeId: 'winter',
  backgroundMode: 'static',
  staticImageId: 'coast-2',
  accentId: 'violet',
  textScale: 1.3,
  sortMode: 'alpha',
  filters: { withDefinitionOnly: true, commonOnly: true },
  showExplicit: true,
  sourcesOff: ['rhymebrain'],
};

// What format 2's files hold besides.
const DETAILS = {
  history: [
    { counts: null },
    {},
    {},
    {},
    {
      choices: {
        reading: 0,
        sense: 'n11494354',
        filters: { syllables: 2, stress: '01', about: 'sea', kinds: ['sameVowels'], match: 2, firstLetter: 'b' },
      },
    },
  ],
  favourites: [
    { sense: 'v02003548', partOfSpeech: 'verb' },
    { display: 'Naïve', variant: 1, reading: 0, kind: 'sameVowels' },
    { note: 'for the “bridge”', draftIds: ['V1StGXR8_Z5jdHi6B-myT', 'f0Qe2LwN7c_uYp4sRb8Ja'] },
  ],
  drafts: [{ caret: 23 }, {}, {}, {}],
  damagedDrafts: [{ text: '[1,"lost",{"id":"lost","title":"Ferry","form":"poem","body":"the last boat' }],
};

const EXPECTED = {
  1: { records: { ...RECORDS, damagedDrafts: [] }, settings: { ...SETTINGS, englishAccent: null } },
  2: { records: merge({}, RECORDS, DETAILS), settings: { ...SETTINGS, englishAccent: 'gb' } },
};

afterEach(closeApps);

describe.each(range(1, FORMAT + 1))('format %i', (format) => {
  const openStorage = () => launch(createMemoryDisk(JSON.parse(fixture(format, 'storage'))), { plan: null });

  function expectWhole(app) {
    const records = Object.fromEntries(COLLECTIONS.map(({ name, selectAll }) => [name, app.select(selectAll)]));
    expect(records).toMatchObject(EXPECTED[format].records);
    expect(app.select(selectSettings)).toEqual({
      ...EXPECTED[format].settings,
      lastBackupAt: app.select(selectSettings).lastBackupAt,
    });
  }

  test('storage opens whole', async () => {
    const app = await openStorage();
    expectWhole(app);
    expect(app.select(selectSettings).lastBackupAt).toBe('2027-01-06T02:58:00.000Z');
    expect(app.select(selectSavedEntitlement)).toMatchObject({ tier: 'free', storeId: 'test' });
    expect(app.select(selectPickedImageUri)).toBe('data:image/jpeg;base64,/9j/2Q==');
    expect(app.select(selectSetAsideCount)).toBe(0);
  });

  test('a backup file imports whole, and what storage holds comes whole through a new one', async () => {
    for (const text of [fixture(format, 'backup'), await (await openStorage()).exportText()]) {
      const app = await launch();
      expect(await app.importText(text)).toMatchObject({ skippedCount: 0 });
      expectWhole(await restart(app));
    }
  });

  test('recovery copies are applied', async () => {
    const app = await openStorage();
    await app.dispatch(recoverDrafts(createMemoryCopies(Object.entries(JSON.parse(fixture(format, 'recovery'))))));
    const [harbour, ...others] = RECORDS.drafts;
    expect(app.select(drafts.selectAll)).toMatchObject([
      { body: `${harbour.body}\nwaiting`, pinned: true },
      // Format 2 also has a note that the last draft was deleted.
      ...(format === 1 ? others : others.slice(0, -1)),
    ]);
  });
});

test('the five zeros of a search that format 1 saved too early become unknown counts', () => {
  const entries = [counts(0, 0, 0, 0, 0), counts(0, 0, 1, 0, 0)].map((each) => ({ counts: each }));
  expect(entries.map((entry) => migrate('history', entry, 1))).toEqual([{ counts: null }, entries[1]]);
  expect(migrate('history', entries[0], 2)).toEqual(entries[0]);
});

test('a record passes through each migration after its own format, in order', () => {
  const migrations = [2, 3].map((format) => (name, steps) => [...steps, `${name} ${format}`]);
  expect([1, 2, 3].map((format) => migrate('history', [], format, migrations))).toEqual([
    ['history 2', 'history 3'],
    ['history 3'],
    [],
  ]);
});
