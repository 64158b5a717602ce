import { createAction, createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';

import { NO_SAVED_FILTERS } from '../search/filters.js';
import { defineCollection } from './define-collection.js';
import { proExpired, selectPlan } from './entitlement.js';
import { DEFAULT_THEME_ID, PLANS } from './plans.js';
import { findRecord } from './record-set.js';
import { timeSchema } from './stamp.js';

export const DEFAULT_SETTINGS = {
  uiLanguage: null,
  englishAccent: null,
  themeId: DEFAULT_THEME_ID,
  backgroundMode: 'images',
  staticImageId: null,
  accentId: null,
  textScale: 1,
  sortMode: 'best',
  filters: NO_SAVED_FILTERS,
  showExplicit: false,
  sourcesOff: [],
  lastBackupAt: null,
};

const VALUE_SCHEMAS = {
  uiLanguage: z.enum(['en', 'de', 'fr', 'nl']).nullable(),
  englishAccent: z.enum(['us', 'gb']).nullable(),
  themeId: z.string().max(100),
  backgroundMode: z.enum(['images', 'off', 'static']),
  staticImageId: z.string().max(200).nullable(),
  accentId: z.string().max(100).nullable(),
  textScale: z.number().min(0.85).max(2),
  sortMode: z.enum(['best', 'alpha']),
  filters: z.object({ withDefinitionOnly: z.boolean(), commonOnly: z.boolean() }),
  showExplicit: z.boolean(),
  sourcesOff: z.array(z.string().max(100)).max(100),
  lastBackupAt: timeSchema.nullable(),
};

/** Changes some settings. `filters` may be partial too. */
export const settingsChanged = createAction('settings/settingsChanged', (values) => ({
  payload: { values, changedAt: new Date().toISOString() },
}));

const valueIn = (set, id) => findRecord(set, id)?.value ?? DEFAULT_SETTINGS[id];

function changesFor(action, set) {
  if (settingsChanged.match(action)) {
    const { values, changedAt } = action.payload;
    const records = Object.entries(values).map(([id, value]) => ({
      id,
      value: id === 'filters' ? { ...valueIn(set, id), ...value } : value,
      changedAt,
    }));
    return { put: records.filter(({ id, value }) => !isEqual(value, findRecord(set, id)?.value)) };
  }
  if (proExpired.match(action)) {
    const hasProTheme = !PLANS.free.themeIds.includes(valueIn(set, 'themeId'));
    return { remove: ['backgroundMode', 'staticImageId', ...(hasProTheme ? ['themeId'] : [])] };
  }
}

const isPickedImage = ({ id, value }) => id === 'staticImageId' && Boolean(value?.startsWith('picked:'));

// The date of the last backup and a picked picture mean nothing on another device.
function portable(records) {
  const local = ['lastBackupAt', ...(records.some(isPickedImage) ? ['staticImageId', 'backgroundMode'] : [])];
  return records.filter(({ id }) => !local.includes(id));
}

function mergeImported(imported, existing) {
  // A time still to come shows only that a clock was wrong, and must not outrank what the writer has chosen since.
  const now = new Date().toISOString();
  if (imported.changedAt > now) return [existing ?? { ...imported, changedAt: now }];
  if (existing && existing.changedAt >= imported.changedAt) return [existing];
  // A file may switch a source off, but never on.
  const value =
    imported.id === 'sourcesOff' ? [...new Set([...(existing?.value ?? []), ...imported.value])] : imported.value;
  return [existing && isEqual(existing.value, value) ? existing : { ...imported, value }];
}

/** One record for each setting that was ever changed, so that two tabs, or an import, merge setting by setting. */
export const settings = defineCollection({
  name: 'settings',
  schema: z.discriminatedUnion(
    'id',
    Object.entries(VALUE_SCHEMAS).map(([id, value]) => z.object({ id: z.literal(id), value, changedAt: timeSchema })),
  ),
  timeOf: (record) => record.changedAt,
  pageCount: 1,
  isNeededAtLaunch: true,
  changesFor,
  // A change made without sight of the stored list must not switch a source back on.
  resolveConflict: ({ base, ours, theirs }) => {
    if (ours.id !== 'sourcesOff') return [ours];
    const unseen = theirs.value.filter((id) => !base?.value.includes(id));
    return [{ ...ours, value: [...new Set([...ours.value, ...unseen])] }];
  },
  backup: { portable, merge: mergeImported },
});

/** The settings as saved, whatever the plan. */
export const selectSettings = createSelector([settings.selectAll], (records) => ({
  ...DEFAULT_SETTINGS,
  ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
}));

const { backgroundMode, staticImageId, accentId, textScale, sortMode } = DEFAULT_SETTINGS;

/** The settings in effect: a choice that the plan does not allow reads as its default, and returns with Pro. */
export const selectEffectiveSettings = createSelector([selectSettings, selectPlan], (saved, plan) => ({
  ...saved,
  ...(!plan.themeIds.includes(saved.themeId) && { themeId: DEFAULT_THEME_ID }),
  ...(!plan.canCustomiseLook && { backgroundMode, staticImageId, accentId, textScale }),
  ...(!plan.canSortAlphabetically && { sortMode }),
  ...(!plan.canFilter && { filters: NO_SAVED_FILTERS }),
}));
