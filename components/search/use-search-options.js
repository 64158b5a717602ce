import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createDeviceCheck } from '../../api/search/check-definitions.js';
import { selectPlan } from '../../api/store/entitlement.js';
import { selectEffectiveSettings } from '../../api/store/settings.js';
import { useDictionary } from '../data/use-dictionary.js';

const deviceCheckOf = lruMemoize(createDeviceCheck);

/** `{ options, sortMode }` for `startSearch`, from the writer's plan and settings. */
export function useSearchOptions({ reading, isFiltered = true } = {}) {
  const cap = useSelector(selectPlan).resultsPerType;
  const settings = useSelector(selectEffectiveSettings);
  const { showExplicit } = settings;
  const { sortMode, filters } = isFiltered ? settings : {};
  const isNeeded = Boolean(filters?.withDefinitionOnly);
  const { dictionary, isBroken } = useDictionary({ isNeeded });
  // The on-device dictionary settles all that it can before any word is sent.
  const canCheckOnline = isNeeded && (isBroken || dictionary !== null);
  const filterDictionary = isNeeded ? dictionary : null;

  const options = useMemo(() => {
    const isDefinedOnDevice = filterDictionary && deviceCheckOf(filterDictionary);
    return { cap, filters, showExplicit, reading, isDefinedOnDevice, canCheckOnline };
  }, [cap, filters, showExplicit, reading, filterDictionary, canCheckOnline]);
  return { options, sortMode };
}
