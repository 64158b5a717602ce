import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

const isOnWorkspace = ({ state }) => state?.routes[state.index]?.name === 'workspace';

/**
 * Leaves only the Workspace beneath this screen, so that Back leads there however the writer arrived. Returns a number
 * that rises whenever a shortcut or link names this screen again.
 */
export function useArrival() {
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const [arrival, setArrival] = useState({ params, count: 0 });
  if (arrival.params !== params) setArrival({ params, count: arrival.count + 1 });

  useEffect(() => {
    const state = navigation.getState();
    const [tabs] = state.routes;
    const top = state.routes[state.index];
    // Two taps during a launch open two drafts at once, and the later one stays.
    if (top.key !== key || (state.routes.length === 2 && isOnWorkspace(tabs))) return;
    const routes = [{ ...tabs, params: { screen: 'workspace' } }, top];
    navigation.reset({ ...state, routes, index: 1 });
  }, [navigation, key]);

  return arrival.count;
}
