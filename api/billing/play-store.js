import { entitlementOf, isOurProduct, PRODUCTS, productOf } from './products.js';
import { ANSWER_LIMIT_MS, withTimeLimits } from './time-limit.js';

// BillingClient.BillingResponseCode, Purchase.PurchaseState and BillingClient.ProductType.
const OK = 0;
const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;
const PURCHASED = 1;
const PENDING = 2;
const PRODUCT_TYPES = ['subs', 'inapp'];

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const typeOf = ({ isSubscription }) => (isSubscription ? 'subs' : 'inapp');
const isOurs = ({ productIds }) => productIds.some(isOurProduct);
// A subscription that is paused or on hold keeps the state PURCHASED.
const isSuspended = (purchase) => purchase.isSuspended;
const isPaid = (purchase) => purchase.purchaseState === PURCHASED && !isSuspended(purchase);
const isPending = ({ purchaseState }) => purchaseState === PENDING;

function checked(reply) {
  if (reply.responseCode !== OK) throw new Error(`Google Play answered with code ${reply.responseCode}`);
  return reply;
}

// Play tells the device neither the expiry date nor whether a subscription is in its trial.
function entitlementFrom(purchases) {
  const paid = purchases.filter(isPaid).flatMap(({ productIds }) => productIds.map((productId) => ({ productId })));
  const entitlement = entitlementOf(paid);
  if (entitlement.tier === 'pro') return entitlement;
  return { ...entitlement, isSuspended: purchases.some(isSuspended), isPending: purchases.some(isPending) };
}

/** The trial in an offer that is one free period and then the full price, which is all that the screen can word. */
function trialOf({ pricingPhases }) {
  const [first] = pricingPhases;
  const period = /^P(\d+)([DWMY])$/.exec(first.billingPeriod);
  if (pricingPhases.length !== 2 || first.priceAmountMicros !== 0 || !period) return null;
  return { unit: PERIOD_UNITS[period[2]], count: Number(period[1]) * (first.billingCycleCount || 1) };
}

/** Play lists only the offers that this account may take: the trial if it is there, else the base plan. */
function termsOf({ oneTimePrice, subscriptionOffers }) {
  if (oneTimePrice) return { price: oneTimePrice, trial: null, offerToken: null };
  const offer = subscriptionOffers?.find(trialOf) ?? subscriptionOffers?.find(({ offerId }) => !offerId);
  if (!offer) return null;
  const { formattedPrice } = offer.pricingPhases[offer.pricingPhases.length - 1];
  return { price: formattedPrice, trial: trialOf(offer), offerToken: offer.offerToken };
}

/** `Entitlements` on Google Play Billing. `bridge` is store-billing/android. */
export function createPlayStore(bridge) {
  const timed = withTimeLimits(bridge, {
    connect: ANSWER_LIMIT_MS,
    queryProducts: ANSWER_LIMIT_MS,
    queryPurchases: ANSWER_LIMIT_MS,
  });

  // Play refuses a second attempt to connect while one is under way.
  let connecting = null;
  const connect = () =>
    (connecting ??= timed
      .connect()
      .then(checked)
      .finally(() => (connecting = null)));

  async function queryBothTypes(query) {
    await connect();
    return (await Promise.all(PRODUCT_TYPES.map(query))).map(checked);
  }

  async function getOffers() {
    const idsOf = (type) => PRODUCTS.filter((product) => typeOf(product) === type).map(({ productId }) => productId);
    const replies = await queryBothTypes((type) => timed.queryProducts(type, idsOf(type)));
    const listed = replies.flatMap(({ products }) => products);
    const offers = PRODUCTS.flatMap(({ planId, productId }) => {
      const terms = termsOf(listed.find((product) => product.productId === productId) ?? {});
      return terms ? [{ planId, ...terms }] : [];
    });
    if (offers.length === 0) throw new Error('Google Play listed no products');
    return offers;
  }

  // Play refunds what is not acknowledged in three days. A failure here is tried again at the next check.
  function acknowledge(purchases) {
    for (const purchase of purchases.filter(isPaid)) {
      if (!purchase.isAcknowledged) bridge.acknowledge(purchase.purchaseToken).catch(() => {});
    }
  }

  async function getPurchases() {
    const replies = await queryBothTypes((type) => timed.queryPurchases(type));
    return replies.flatMap(({ purchases }) => purchases).filter(isOurs);
  }

  async function current() {
    const purchases = await getPurchases();
    acknowledge(purchases);
    const entitlement = entitlementFrom(purchases);
    // An offline cache has missed any renewal, so "nothing owned" counts only if Play can be reached.
    if (entitlement.tier === 'free') await getOffers();
    return entitlement;
  }

  // Launching only opens Play's sheet. What the writer did there arrives as an event.
  async function runPurchaseFlow(productId, offerToken) {
    let subscription;
    const update = new Promise((resolve) => (subscription = bridge.addListener('onPurchasesUpdated', resolve)));
    try {
      const launch = await bridge.launchPurchase(productId, offerToken);
      return launch.responseCode === OK ? await update : launch;
    } finally {
      subscription.remove();
    }
  }

  return {
    id: 'playStore',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
    current,
    restore: current,

    getProducts: async () => (await getOffers()).map(({ planId, price, trial }) => ({ planId, price, trial })),

    async purchase(planId) {
      // Play would sell a second subscription beside the first, and the screen's last answer may be old.
      const entitlement = await current();
      if (entitlement.tier === 'pro') return { outcome: 'purchased', entitlement };
      if (entitlement.isSuspended) return { outcome: 'suspended', entitlement };

      // Asked again, since Play can refuse product details that have grown stale.
      const offer = (await getOffers()).find((candidate) => candidate.planId === planId);
      if (!offer) throw new Error('Google Play does not list this plan');

      const reply = await runPurchaseFlow(productOf(planId).productId, offer.offerToken);
      if (reply.responseCode === USER_CANCELED) return { outcome: 'cancelled' };
      const purchases =
        reply.responseCode === ITEM_ALREADY_OWNED ? await getPurchases() : checked(reply).purchases.filter(isOurs);

      acknowledge(purchases);
      if (purchases.some(isPaid)) return { outcome: 'purchased', entitlement: entitlementFrom(purchases) };
      if (purchases.some(isPending)) return { outcome: 'pending' };
      throw new Error('Google Play did not confirm the purchase');
    },

    subscribe(listener) {
      const subscription = bridge.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
