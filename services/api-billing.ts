import {TRIAL_PRODUCT_ID} from '../models';
import type {Api} from './api/endpoints';
import type {Billing} from './interfaces';

/** Billing without an app store: the server's trial is the only product. */
export function createApiBilling(api: Api): Billing {
  async function getCurrentEntitlement() {
    return (await api.getUser()).tier === 'paid' ? api.getEntitlement() : null;
  }

  return {
    async getProducts() {
      return (await api.getUser()).trialEndsAt === null
        ? [{id: TRIAL_PRODUCT_ID, kind: 'trial'}]
        : [];
    },
    async purchase(productId) {
      if (productId !== TRIAL_PRODUCT_ID) {
        throw new Error(`productId ${productId} is not available`);
      }
      return api.startTrial();
    },
    restore: getCurrentEntitlement,
    currentEntitlement: getCurrentEntitlement,
  };
}
