import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { checkEntitlement } from '../../api/billing/actions.js';
import { entitlements } from '../../api/billing/index.js';
import { selectStanding } from '../../api/store/entitlement.js';
import { selectIsLoaded } from '../../api/store/status.js';

const RECHECK_MS = 30_000;

/** Asks the store for the plan at launch, on return to the foreground, and when the store reports a change. */
export function useEntitlementSync() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsLoaded);
  const isUnconfirmed = useSelector((state) => selectStanding(state) === 'unconfirmed');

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

  // The writer is told that going online restores Pro, and a signal can return while the app stays open.
  useEffect(() => {
    if (!isUnconfirmed) return undefined;
    const timer = setInterval(() => dispatch(checkEntitlement(entitlements)), RECHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, isUnconfirmed]);
}
