import { entitlementRequested, GRACE_MS, selectPlan } from '../../../api/store/entitlement.js';
import {
  DEFAULT_SETTINGS,
  selectEffectiveSettings,
  selectSettings,
  settingsChanged,
} from '../../../api/store/settings.js';
import { closeApps, launch, restart } from '../../support/saved-work.js';

const PRO_CHOICES = {
  themeId: 'winter',
  backgroundMode: 'static',
  staticImageId: 'coast-2',
  accentId: 'violet',
  textScale: 1.5,
  sortMode: 'alpha',
  filters: { withDefinitionOnly: true, commonOnly: true },
};
const FREE_CHOICES = { uiLanguage: 'de', englishAccent: 'gb', showExplicit: true, sourcesOff: ['datamuse'] };
const EVERYTHING = { ...DEFAULT_SETTINGS, ...PRO_CHOICES, ...FREE_CHOICES };

async function launchWithChoices() {
  const app = await launch();
  app.dispatch(settingsChanged({ ...PRO_CHOICES, ...FREE_CHOICES }));
  return app;
}

afterEach(() => {
  closeApps();
  jest.useRealTimers();
});

test('settings outlast a restart', async () => {
  expect((await restart(await launchWithChoices())).select(selectEffectiveSettings)).toEqual(EVERYTHING);
});

test('changing one filter keeps the others', async () => {
  const app = await launch();
  app.dispatch(settingsChanged({ filters: { withDefinitionOnly: true } }));
  app.dispatch(settingsChanged({ filters: { commonOnly: true } }));
  expect(app.select(selectSettings).filters).toEqual({ withDefinitionOnly: true, commonOnly: true });
});

test('a confirmed expiry clears the Pro theme and the background, and only masks the rest', async () => {
  const app = await launchWithChoices();
  app.setPlan('free');
  expect(app.select(selectEffectiveSettings)).toEqual({ ...DEFAULT_SETTINGS, ...FREE_CHOICES });

  const { themeId, backgroundMode, staticImageId } = DEFAULT_SETTINGS;
  const renewed = await restart(app);
  expect(renewed.select(selectEffectiveSettings)).toEqual({ ...EVERYTHING, themeId, backgroundMode, staticImageId });
});

test('a free theme stays through a downgrade', async () => {
  const app = await launch();
  app.dispatch(settingsChanged({ themeId: 'midnight' }));
  app.setPlan('free');
  expect(app.select(selectEffectiveSettings).themeId).toBe('midnight');
});

test('a silent store leaves Pro for seven days, then acts as Free and clears nothing', async () => {
  let app = await restart(await launchWithChoices(), { plan: null });
  app.dispatch(entitlementRequested('test'));
  expect(app.select(selectPlan).id).toBe('pro');

  jest.useFakeTimers({ now: Date.now() + GRACE_MS + 1000 });
  app = await restart(app, { plan: null });
  app.dispatch(entitlementRequested('test'));
  expect(app.select(selectEffectiveSettings)).toEqual({ ...DEFAULT_SETTINGS, ...FREE_CHOICES });
  expect(app.select(selectSettings)).toEqual(EVERYTHING);
});
