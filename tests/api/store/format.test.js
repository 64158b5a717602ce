// The files in tests/fixtures/format-1 are what the first release wrote. Every later release must open them whole.
import { readFileSync } from 'node:fs';

import { COLLECTIONS } from '../../../api/store/collections.js';
import { selectSavedEntitlement } from '../../../api/store/entitlement.js';
import { migrate } from '../../../api/store/persistence/format.js';
import { selectPickedImageUri } from '../../../api/store/pictures.js';
import { selectSettings } from '../../../api/store/settings.js';
import { selectSetAsideCount } from '../../../api/store/status.js';
import { closeApps, launch } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';

const fixture = (name) => readFileSync(`tests/fixtures/format-1/${name}.json`, 'utf8');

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
  filters: { withDefinitionOnly: true, commonOnly: true, syllables: 2, stress: '01', about: 'sea' },
  showExplicit: true,
  sourcesOff: ['rhymebrain'],
};

function expectWhole(app) {
  const records = Object.fromEntries(COLLECTIONS.map(({ name, selectAll }) => [name, app.select(selectAll)]));
  expect(records).toMatchObject(RECORDS);
  expect(app.select(selectSettings)).toMatchObject(SETTINGS);
}

afterEach(closeApps);

test('storage of format 1 opens whole', async () => {
  const app = await launch(createMemoryDisk(JSON.parse(fixture('storage'))), { plan: null });
  expectWhole(app);
  expect(app.select(selectSettings).lastBackupAt).toBe('2027-01-06T02:58:00.000Z');
  expect(app.select(selectSavedEntitlement)).toMatchObject({ tier: 'free', storeId: 'test' });
  expect(app.select(selectPickedImageUri)).toBe('data:image/jpeg;base64,/9j/2Q==');
  expect(app.select(selectSetAsideCount)).toBe(0);
});

test('a backup file of format 1 imports whole', async () => {
  const app = await launch();
  expect(await app.importText(fixture('backup'))).toMatchObject({ skippedCount: 0 });
  expectWhole(app);
});

test('a record passes through each migration after its own format, in order', () => {
  const migrations = [2, 3].map((format) => (name, steps) => [...steps, `${name} ${format}`]);
  expect([1, 2, 3].map((format) => migrate('history', [], format, migrations))).toEqual([
    ['history 2', 'history 3'],
    ['history 3'],
    [],
  ]);
});
