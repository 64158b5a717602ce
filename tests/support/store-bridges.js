// Stand-ins for the two halves of api/billing/store-billing, returning the plain data that they are written to return.

function createEvents() {
  const listeners = new Set();
  return {
    listeners,
    emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
    addListener(name, listener) {
      if (name === 'onPurchasesUpdated') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export const transaction = (productId, fields) => ({
  id: `${productId}-1`,
  productId,
  isVerified: true,
  isIntroductory: false,
  ...fields,
});

/** A subscription in billing retry is not among the current entitlements, so it is never in `owned`. */
export function createStoreKitBridge({
  owned = [],
  unfinished = [],
  isInBillingRetry = false,
  isEligibleForIntroOffer = true,
} = {}) {
  const introductoryOffer = { isFreeTrial: true, periodUnit: 'week', periodValue: 1, periodCount: 1 };
  return {
    ...createEvents(),
    getProducts: jest.fn(async () => [
      { id: 'pro_lifetime', displayPrice: '59,99 €' },
      { id: 'pro_annual', displayPrice: '22,99 €', introductoryOffer, isEligibleForIntroOffer },
      { id: 'pro_monthly', displayPrice: '2,99 €', introductoryOffer, isEligibleForIntroOffer },
    ]),
    purchase: jest.fn(async (productId) => ({ status: 'success', transaction: transaction(productId) })),
    getCurrentEntitlements: jest.fn(async () => owned),
    isInBillingRetry: jest.fn(async (productId) => productId !== 'pro_lifetime' && isInBillingRetry),
    getUnfinishedTransactions: jest.fn(async () => unfinished),
    finish: jest.fn(async () => {}),
    sync: jest.fn(async () => 'synced'),
  };
}

export const playPurchase = (productId, fields) => ({
  productIds: [productId],
  purchaseState: 1,
  purchaseToken: `${productId}-token`,
  isAcknowledged: false,
  isSuspended: false,
  ...fields,
});

const phase = (formattedPrice, priceAmountMicros, billingPeriod, billingCycleCount) => ({
  formattedPrice,
  priceAmountMicros,
  billingPeriod,
  billingCycleCount,
});

function playSubscription(productId, fullPrice, hasTrial) {
  const offer = (offerId, ...firstPhases) => ({
    offerId,
    offerToken: `${productId}-${offerId ?? 'base'}`,
    pricingPhases: [...firstPhases, fullPrice],
  });
  const offers = [offer('discount', phase('£0.99', 990000, 'P1M', 3)), offer(null)];
  if (hasTrial) offers.push(offer('trial', phase('Free', 0, 'P7D', 1)));
  return { productId, oneTimePrice: null, subscriptionOffers: offers };
}

/** `sheetResult` is what Play reports when its payment sheet closes. */
export function createPlayBridge({ owned = [], hasTrial = true, sheetResult } = {}) {
  const events = createEvents();
  const products = {
    subs: [
      playSubscription('pro_annual', phase('£19.99', 19990000, 'P1Y', 0), hasTrial),
      playSubscription('pro_monthly', phase('£2.49', 2490000, 'P1M', 0), hasTrial),
    ],
    inapp: [{ productId: 'pro_lifetime', oneTimePrice: '£44.99', subscriptionOffers: null }],
  };
  const typeOf = ({ productIds }) => (productIds[0] === 'pro_lifetime' ? 'inapp' : 'subs');
  return {
    ...events,
    connect: jest.fn(async () => ({ responseCode: 0 })),
    queryProducts: jest.fn(async (type, ids) => ({
      responseCode: 0,
      products: products[type].filter(({ productId }) => ids.includes(productId)),
    })),
    queryPurchases: jest.fn(async (type) => ({
      responseCode: 0,
      purchases: owned.filter((purchase) => typeOf(purchase) === type),
    })),
    launchPurchase: jest.fn(async (productId) => {
      setTimeout(() => events.emit(sheetResult ?? { responseCode: 0, purchases: [playPurchase(productId)] }));
      return { responseCode: 0 };
    }),
    acknowledge: jest.fn(async () => ({ responseCode: 0 })),
  };
}
