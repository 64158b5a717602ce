import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { checkEntitlement } from '../../api/billing/actions.js';
import { entitlements } from '../../api/billing/index.js';
import { selectIsLoaded } from '../../api/store/status.js';

/** Asks the store for the plan at launch, on return to the foreground, and when the store reports a change. */
export function useEntitlementSync() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsLoaded);

  // A layout effect, so that a writer in grace never sees a frame of Free.
  useLayoutEffect(() => {
    if (!isLoaded) return undefined;
    const check = () => dispatch(checkEntitlement(entitlements));
    check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    const unsubscribe = entitlements.subscribe(check);
    return () => {
      appState.remove();
      unsubscribe();
    };
  }, [dispatch, isLoaded]);
}
