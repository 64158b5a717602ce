import { entitlementOf, isOurProduct, PRODUCTS, productOf } from './products.js';
import { ANSWER_LIMIT_MS, withTimeLimits } from './time-limit.js';

/** Restoring can ask the writer to sign in. */
export const SIGN_IN_LIMIT_MS = 120_000;

// An expiry date in the past is not checked: StoreKit lists such a subscription only during its billing grace period.
const isValid = ({ isVerified, revokedAt }) => isVerified && !revokedAt;

const entitlementFrom = (transactions) =>
  entitlementOf(
    transactions
      .filter(isValid)
      .map(({ productId, expiresAt, isIntroductory }) => ({ productId, expiresAt, inTrial: isIntroductory })),
  );

function trialOf({ introductoryOffer: offer, isEligibleForIntroOffer }) {
  if (!offer?.isFreeTrial || !isEligibleForIntroOffer) return null;
  return { unit: offer.periodUnit, count: offer.periodValue * offer.periodCount };
}

/** `Entitlements` on StoreKit 2. `bridge` is store-billing/ios. */
export function createAppStore(bridge) {
  const timed = withTimeLimits(bridge, {
    getProducts: ANSWER_LIMIT_MS,
    getCurrentEntitlements: ANSWER_LIMIT_MS,
    isInBillingRetry: ANSWER_LIMIT_MS,
    sync: SIGN_IN_LIMIT_MS,
  });

  async function getProducts() {
    const listed = await timed.getProducts(PRODUCTS.map(({ productId }) => productId));
    const products = PRODUCTS.flatMap(({ planId, productId }) =>
      listed
        .filter(({ id }) => id === productId)
        .map((product) => ({ planId, price: product.displayPrice, trial: trialOf(product) })),
    );
    if (products.length === 0) throw new Error('The App Store listed no products');
    return products;
  }

  // Covers renewals and purchases made outside the app too. One that fails is listed again at the next check.
  async function finishDelivered() {
    const unfinished = await bridge.getUnfinishedTransactions();
    const delivered = unfinished.filter(({ isVerified, productId }) => isVerified && isOurProduct(productId));
    await Promise.all(delivered.map(({ id }) => bridge.finish(id)));
  }

  async function current() {
    const transactions = await timed.getCurrentEntitlements();
    finishDelivered().catch(() => {});
    const entitlement = entitlementFrom(transactions);
    if (entitlement.tier === 'pro') return entitlement;

    // Neither a failed signature check nor an offline cache, which has missed any renewal, proves that Pro has ended.
    if (transactions.some(({ isVerified }) => !isVerified)) throw new Error('A transaction could not be verified');
    await getProducts();
    // The state is that of the subscription group, so either subscription gives it.
    return { ...entitlement, isSuspended: await timed.isInBillingRetry(productOf('annual').productId) };
  }

  return {
    id: 'appStore',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    getProducts,
    current,

    async purchase(planId) {
      // The payment sheet has no time limit, so the store must first show that it answers.
      await getProducts();
      const { status, transaction } = await bridge.purchase(productOf(planId).productId);
      if (status === 'userCancelled') return { outcome: 'cancelled' };
      if (status === 'pending') return { outcome: 'pending' };
      if (status !== 'success' || !isValid(transaction)) throw new Error('The App Store did not confirm the purchase');
      finishDelivered().catch(() => {});

      // StoreKit can hand back an old, unfinished transaction in place of a new one. Only the store can say if it stands.
      const isOld = transaction.expiresAt && transaction.expiresAt < Date.now();
      const entitlement = isOld ? await current() : entitlementFrom([transaction]);
      if (entitlement.tier !== 'pro') throw new Error('The App Store returned an expired purchase');
      return { outcome: 'purchased', entitlement };
    },

    async restore() {
      // With no signal, StoreKit is reported to call a sync cancelled, which would show nothing.
      await getProducts();
      return (await timed.sync()) === 'userCancelled' ? null : current();
    },

    subscribe(listener) {
      const subscription = bridge.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
