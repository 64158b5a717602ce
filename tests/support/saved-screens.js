import { screen, waitFor } from 'expo-router/testing-library';
import { createStore } from '../../api/store/create-store.js';
import { addFavourite } from '../../api/store/favourites.js';
import { history } from '../../api/store/history.js';
import { createDeviceStorage } from '../../api/store/persistence/device-storage';
import { COUNTS } from './saved-work.js';

/** Saves Pro searches and favourites, each newest first, before the app starts. `searches` may map queries to dates. */
export async function fillStorage({ searches = [], starred = [] }) {
  const dated = Array.isArray(searches)
    ? searches.map((query, index) => [query, new Date(Date.now() - 1000 * (index + 1))])
    : Object.entries(searches);
  const entries = dated.map(([query, date]) => ({
    id: query,
    query,
    counts: COUNTS,
    isKept: true,
    createdAt: date.toISOString(),
  }));
  const store = createStore(createDeviceStorage());
  store.dispatch(history.changed({ put: entries }));
  for (const favourite of [...starred].reverse()) store.dispatch(addFavourite(favourite));
  await store.persistence.save();
}

/** Waits until the rows with `testID` announce exactly `words`, in order. */
export const expectRows = (testID, words) =>
  waitFor(
    () =>
      expect(screen.queryAllByTestId(testID).map((row) => row.props.accessibilityLabel.split(', ')[0])).toEqual(words),
    { timeout: 20000 },
  );
