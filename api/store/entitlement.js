import { createSlice } from '@reduxjs/toolkit';
import omit from 'lodash/omit.js';
import { z } from 'zod';

import { PLANS } from './plans.js';

/** How long the store's last answer stands while the store cannot be reached. */
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = { tier: 'free', source: 'none', inTrial: false };

/** The store's last answer as it is kept on the device. */
export const savedEntitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  source: z.enum(['monthly', 'annual', 'lifetime', 'none']),
  expiresAt: z.iso.datetime().optional(),
  inTrial: z.boolean(),
  checkedAt: z.iso.datetime(),
  storeId: z.string(),
  // The clock when it was last read, and how far it had moved since `checkedAt`.
  seenAt: z.iso.datetime(),
  graceUsedMs: z.number().nonnegative(),
});

const isInGrace = (saved) => saved?.tier === 'pro' && saved.graceUsedMs <= GRACE_MS;

function obstacleIn({ tier, isSuspended, isPending }, earlier) {
  if (tier === 'pro') return null;
  if (isSuspended) return 'suspended';
  // The App Store does not list pending purchases, so its silence is no news.
  return (isPending ?? earlier === 'pending') ? 'pending' : null;
}

const slice = createSlice({
  name: 'entitlement',
  // `saved` grants nothing by itself: `isPro` is set only by a store's answer or by that same store's grace.
  initialState: { saved: null, isPro: false, isKnown: false, obstacle: null },
  reducers: {
    entitlementLoaded(state, { payload: saved }) {
      // A read that had to be retried can arrive after the store's newer answer.
      state.saved ??= saved ?? null;
    },

    /** The store answered. */
    entitlementConfirmed: {
      prepare: (entitlement, storeId) => ({
        payload: { ...NO_ENTITLEMENT, ...entitlement, storeId, checkedAt: new Date().toISOString() },
      }),
      reducer: (state, { payload }) => ({
        saved: { ...omit(payload, 'isPending', 'isSuspended'), seenAt: payload.checkedAt, graceUsedMs: 0 },
        obstacle: obstacleIn(payload, state.obstacle),
        isPro: payload.tier === 'pro',
        isKnown: true,
      }),
    },

    /** The store is being asked. Until it answers, its last answer stands for what is left of the grace. */
    entitlementRequested: {
      prepare: (storeId) => ({ payload: { storeId, now: new Date().toISOString() } }),
      reducer(state, { payload: { storeId, now } }) {
        const { saved } = state;
        if (!saved || saved.storeId !== storeId) return;
        if (saved.tier === 'pro') {
          // Movement counts in both directions, so setting the clock back spends the grace too.
          saved.graceUsedMs += Math.abs(Date.parse(now) - Date.parse(saved.seenAt));
          saved.seenAt = now;
          if (!isInGrace(saved)) state.obstacle = 'unconfirmed';
        }
        state.isPro ||= isInGrace(saved);
        state.isKnown ||= state.isPro || saved.tier === 'free';
      },
    },

    /** The store failed, is slow, or does not exist in this build. */
    storeWentUnanswered(state) {
      state.isPro &&= isInGrace(state.saved);
      state.isKnown = true;
    },

    /** The payment sheet closed on a purchase that awaits approval or payment. */
    purchaseLeftPending(state) {
      if (!state.isPro) state.obstacle = 'pending';
    },

    /** The store confirmed that Pro has ended. Running out of grace is not this event. */
    proExpired(state) {
      state.isPro = false;
    },
  },
});

export const entitlementReducer = slice.reducer;
export const {
  entitlementLoaded,
  entitlementConfirmed,
  entitlementRequested,
  storeWentUnanswered,
  purchaseLeftPending,
  proExpired,
} = slice.actions;

export const selectPlan = ({ entitlement }) => (entitlement.isPro ? PLANS.pro : PLANS.free);

/** The entitlement in effect: `{ tier, source, expiresAt?, inTrial, checkedAt? }`. */
export const selectEntitlement = ({ entitlement }) => (entitlement.isPro && entitlement.saved) || NO_ENTITLEMENT;

/** False only for the moment after launch in which the plan reads as Free and may yet prove to be Pro. */
export const selectIsEntitlementKnown = ({ entitlement }) => entitlement.isKnown;

/**
 * 'pro', 'free', or what keeps a buyer on Free: a 'pending' purchase, a 'suspended' subscription, or one that is
 * 'unconfirmed' because the store has been out of reach for longer than the grace.
 */
export const selectStanding = ({ entitlement: { isPro, isKnown, obstacle } }) =>
  isPro ? 'pro' : (isKnown && obstacle) || 'free';

/** What to persist, or null. It never belongs in a backup file. */
export const selectSavedEntitlement = ({ entitlement }) => entitlement.saved;

/** Takes a store's answer, and announces the end of Pro if that is what it means. */
export const confirmEntitlement = (entitlement, storeId) => (dispatch, getState) => {
  if (entitlement.tier === 'free' && selectSavedEntitlement(getState())?.tier === 'pro') dispatch(proExpired());
  dispatch(entitlementConfirmed(entitlement, storeId));
};
