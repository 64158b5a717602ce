import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { restorePurchases } from '../../api/billing/actions.js';
import { entitlements } from '../../api/billing/index.js';
import { selectStanding } from '../../api/store/entitlement.js';

/** `restore()` resolves to the outcome. `messageKey` is the translation to show for it until the plan changes, or null. */
export function useRestore() {
  const store = useStore();
  const standing = useSelector(selectStanding);
  const [isRestoring, setIsRestoring] = useState(false);
  const [result, setResult] = useState(null);
  if (result && result.standing !== standing) setResult(null);

  async function restore() {
    setResult(null);
    setIsRestoring(true);
    const outcome = await store.dispatch(restorePurchases(entitlements));
    setIsRestoring(false);
    if (outcome !== 'cancelled') setResult({ outcome, standing: selectStanding(store.getState()) });
    return outcome;
  }

  return { restore, isRestoring, messageKey: result && `upgrade:restored.${result.outcome}` };
}
