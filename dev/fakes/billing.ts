import {DAY_MS, formatTimestamp, TRIAL_PRODUCT_ID} from '../../models';
import type {Api} from '../../services/api/endpoints';
import {createApiBilling} from '../../services/api-billing';
import type {Billing, Product} from '../../services/interfaces';
import {getDeviceTime, type FakeDevice} from './device-state';

const MONTHLY_PRODUCT: Product = {
  id: 'isvak.monthly',
  kind: 'monthly',
  priceText: '29 kr',
};
const BILLING_PERIOD_MS = 30 * DAY_MS;

function saveSubscription(device: FakeDevice, api: Api, remainingMs: number) {
  const claim = {
    productId: MONTHLY_PRODUCT.id,
    expiresAt: formatTimestamp(getDeviceTime(device) + remainingMs),
    isTrial: false,
  };
  device.setState({subscription: {...claim, isRenewing: remainingMs > 0}});
  return api.claimEntitlement(claim);
}

/** Ends the trial or subscription now. */
export async function lapseSubscription(
  device: FakeDevice,
  api: Api,
): Promise<void> {
  await saveSubscription(device, api, 0);
}

/** The subscription runs to its expiry, and is not renewed. */
export function cancelSubscription(device: FakeDevice): void {
  const {subscription} = device.getState();
  device.setState({
    subscription: subscription && {...subscription, isRenewing: false},
  });
}

/** Adds a simulated store subscription to the production trial. */
export function createFakeBilling(device: FakeDevice, api: Api): Billing {
  const apiBilling = createApiBilling(api);

  async function getCurrentEntitlement() {
    const {subscription, billingMode} = device.getState();
    if (subscription && billingMode !== 'production') {
      if (Date.parse(subscription.expiresAt) > getDeviceTime(device)) {
        return api.claimEntitlement(subscription);
      }
      if (subscription.isRenewing) {
        return saveSubscription(device, api, BILLING_PERIOD_MS);
      }
    }
    return apiBilling.currentEntitlement();
  }

  return {
    async getProducts() {
      const products = await apiBilling.getProducts();
      return device.getState().billingMode === 'production'
        ? products
        : [...products, MONTHLY_PRODUCT];
    },
    async purchase(productId) {
      if (device.getState().billingMode === 'refusing') {
        throw new Error(`The fake store refused the purchase of ${productId}`);
      }
      return productId === TRIAL_PRODUCT_ID
        ? apiBilling.purchase(productId)
        : saveSubscription(device, api, BILLING_PERIOD_MS);
    },
    restore: async () =>
      device.getState().billingMode === 'emptyRestore'
        ? null
        : getCurrentEntitlement(),
    currentEntitlement: getCurrentEntitlement,
  };
}
