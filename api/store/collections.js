import { damagedDrafts } from './damaged-drafts.js';
import { drafts } from './drafts.js';
import { entitlementLoaded, savedEntitlementSchema, selectSavedEntitlement } from './entitlement.js';
import { favourites } from './favourites.js';
import { history } from './history.js';
import { pictures } from './pictures.js';
import { settings } from './settings.js';

/** What the writer owns. Each has a place in the state and in storage, and with `backup` in the backup file. */
export const COLLECTIONS = [settings, pictures, favourites, history, drafts, damagedDrafts];

const ENTITLEMENT_ID = 'current';

/** The store's last answer is stored like any record, but stays out of the backup file. */
export const savedEntitlement = {
  name: 'entitlement',
  schema: savedEntitlementSchema,
  isNeededAtLaunch: true,
  // Each browser tab asks the store for itself.
  ignoresOtherTabs: true,
  idOf: () => ENTITLEMENT_ID,
  selectById: (state) => selectSavedEntitlement(state) ?? undefined,
  synced: ({ put: [saved] }) => entitlementLoaded(saved),
  isSync: entitlementLoaded.match,
  differences(before, after) {
    const old = selectSavedEntitlement(before);
    return old === selectSavedEntitlement(after) ? [] : [[ENTITLEMENT_ID, old ?? undefined]];
  },
};
