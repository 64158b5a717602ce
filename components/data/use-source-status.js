import { useSyncExternalStore } from 'react';

import { restOf, subscribeToRests } from '../../api/providers/rests.js';

const isDatamuseKeyNeeded = () => restOf('datamuse') === 'needsKey';

/** `isDatamuseKeyNeeded` is true once Datamuse has refused this build for having no key, and so counts as off. */
export const useSourceStatus = () => ({
  isDatamuseKeyNeeded: useSyncExternalStore(subscribeToRests, isDatamuseKeyNeeded),
});
