export const DEFAULT_THEME_ID = 'notebook';

const FREE_THEME_IDS = [DEFAULT_THEME_ID, 'manuscript', 'midnight'];

/** Every difference between Free and Pro. Nothing else holds a plan number or tests a plan's name. */
export const PLANS = {
  free: {
    id: 'free',
    resultsPerType: 18,
    historyEntries: 5,
    favourites: 3,
    definitionsInAll: 3,
    definitionsPerPartOfSpeech: 3,
    shortcuts: 0,
    hasDefinitionExtras: false,
    hasAttribution: true,
    hasLocks: true,
    canSortAlphabetically: false,
    canFilter: false,
    canEditDrafts: false,
    themeIds: FREE_THEME_IDS,
    canCustomiseLook: false,
  },
  pro: {
    id: 'pro',
    resultsPerType: 96,
    historyEntries: Infinity,
    favourites: Infinity,
    definitionsInAll: Infinity,
    definitionsPerPartOfSpeech: 3,
    shortcuts: 4,
    hasDefinitionExtras: true,
    hasAttribution: false,
    hasLocks: false,
    canSortAlphabetically: true,
    canFilter: true,
    canEditDrafts: true,
    themeIds: [...FREE_THEME_IDS, 'winter', 'spring', 'autumn', 'coast', 'stage'],
    canCustomiseLook: true,
  },
};
