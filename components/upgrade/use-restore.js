import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { restorePurchases } from '../../api/billing/actions.js';
import { entitlements } from '../../api/billing/index.js';

/** `restore()` resolves to the outcome. `messageKey` is the translation to show for it, or null. */
export function useRestore() {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('idle');

  async function restore() {
    setStatus('restoring');
    const outcome = await dispatch(restorePurchases(entitlements));
    setStatus(outcome);
    return outcome;
  }

  const isQuiet = ['idle', 'restoring', 'cancelled'].includes(status);
  return { restore, isRestoring: status === 'restoring', messageKey: isQuiet ? null : `upgrade:restored.${status}` };
}
