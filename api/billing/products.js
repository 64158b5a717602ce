import { NO_ENTITLEMENT } from '../store/entitlement.js';

/** What is on sale, in the order shown. The product ids are the same in both stores. */
export const PRODUCTS = [
  { planId: 'monthly', productId: 'pro_monthly', isSubscription: true },
  { planId: 'annual', productId: 'pro_annual', isSubscription: true },
  { planId: 'lifetime', productId: 'pro_lifetime', isSubscription: false },
];

export const productOf = (planId) => PRODUCTS.find((product) => product.planId === planId);

export const isOurProduct = (productId) => PRODUCTS.some((product) => product.productId === productId);

/** The entitlement that valid purchases, `[{ productId, expiresAt?, inTrial? }]`, add up to. The longest plan counts. */
export function entitlementOf(purchases) {
  for (const { planId, productId } of [...PRODUCTS].reverse()) {
    const purchase = purchases.find((candidate) => candidate.productId === productId);
    if (!purchase) continue;
    const expiry = purchase.expiresAt ? { expiresAt: new Date(purchase.expiresAt).toISOString() } : {};
    return { tier: 'pro', source: planId, inTrial: Boolean(purchase.inTrial), ...expiry };
  }
  return NO_ENTITLEMENT;
}
