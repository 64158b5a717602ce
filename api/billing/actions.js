import {
  confirmEntitlement,
  entitlementRequested,
  purchaseLeftPending,
  storeWentUnanswered,
} from '../store/entitlement.js';

/** How long the plan stays unknown for a slow store. A later answer is still taken. */
export const STORE_PATIENCE_MS = 3000;

// Answers can overtake each other: closing a payment sheet starts a check that may predate the purchase.
let lastTurnGiven = 0;
let lastTurnAnswered = 0;

function takeAnswer(dispatch, store, entitlement, turn = ++lastTurnGiven) {
  if (turn < lastTurnAnswered) return;
  lastTurnAnswered = turn;
  dispatch(confirmEntitlement(entitlement, store.id));
}

/** Asks `store`, an `Entitlements`, for the plan. The saved answer applies at once if it is in grace. */
export const checkEntitlement = (store) => async (dispatch) => {
  const turn = ++lastTurnGiven;
  // With no store there is no grace either, whatever is saved.
  if (store.id !== 'none') dispatch(entitlementRequested(store.id));
  const patience = setTimeout(() => dispatch(storeWentUnanswered()), STORE_PATIENCE_MS);
  const entitlement = await store.current().catch(() => null);
  clearTimeout(patience);
  if (entitlement) takeAnswer(dispatch, store, entitlement, turn);
  else dispatch(storeWentUnanswered());
};

/** Resolves to 'purchased', 'cancelled', 'pending', 'suspended' or 'failed'. */
export const buyPlan = (store, planId) => async (dispatch) => {
  const { outcome, entitlement } = await store.purchase(planId).catch(() => ({ outcome: 'failed' }));
  if (entitlement) takeAnswer(dispatch, store, entitlement);
  if (outcome === 'pending') {
    lastTurnAnswered = ++lastTurnGiven;
    dispatch(purchaseLeftPending());
  }
  return outcome;
};

/** Resolves to 'restored', 'nothing', 'cancelled', 'failed' or 'unavailable'. */
export const restorePurchases = (store) => async (dispatch) => {
  if (store.id === 'none') return 'unavailable';
  try {
    const entitlement = await store.restore();
    if (!entitlement) return 'cancelled';
    takeAnswer(dispatch, store, entitlement);
    return entitlement.tier === 'pro' ? 'restored' : 'nothing';
  } catch {
    return 'failed';
  }
};
