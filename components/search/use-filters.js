import { useDispatch } from 'react-redux';
import { NO_SAVED_FILTERS } from '../../api/search/filters.js';
import { settingsChanged } from '../../api/store/settings.js';
import { useStableCallback } from '../ui/use-stable-callback';

// A stress pattern has its own syllable count, so choosing either clears the other.
const ALSO_CHANGES = { syllables: { stress: null }, stress: { syllables: null } };

/** The filters in effect as one set, though two are saved settings and the rest belong to the search. */
export function useFilters({ filters, choose }) {
  const dispatch = useDispatch();
  const save = (values) => dispatch(settingsChanged({ filters: values }));
  // The first letter has its own strip.
  const { firstLetter, ...values } = filters;
  return {
    values,

    /** Null takes a filter off. */
    set: useStableCallback((name, value) => {
      if (name in NO_SAVED_FILTERS) save({ [name]: Boolean(value) });
      else choose({ filters: { ...ALSO_CHANGES[name], [name]: value } });
    }),

    clear: useStableCallback(() => {
      choose({ filters: null });
      save(NO_SAVED_FILTERS);
    }),
  };
}
