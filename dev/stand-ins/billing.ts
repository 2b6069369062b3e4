import { TRIAL_DAYS } from '~/models/auth';
import type { Billing } from '~/services/billing';
import type { KeyValueStore } from '~/services/platform';

/** Tests set the store's behaviour by writing a StoreState to this key. */
export const BILLING_STATE_KEY = 'dev.billing';

export interface StoreState {
  isSubscribed?: boolean;
  /** A subscription that only a restore finds. */
  isRestorable?: boolean;
  purchaseOutcome?: 'purchased' | 'cancelled' | 'failed';
}

export function createBillingStandIn(storage: KeyValueStore): Billing {
  const readState = async () => JSON.parse((await storage.getItem(BILLING_STATE_KEY)) ?? '{}') as StoreState;
  const activateSubscription = () =>
    storage.setItem(BILLING_STATE_KEY, JSON.stringify({ isSubscribed: true }));

  return {
    getPlan: async () => ({ id: 'lozana.monthly', price: '€9.99 / 30 d', trialDays: TRIAL_DAYS }),
    getEntitlement: async () => ((await readState()).isSubscribed ? 'active' : 'expired'),
    async purchase() {
      const { purchaseOutcome = 'purchased' } = await readState();
      if (purchaseOutcome === 'failed') throw new Error('The payment was declined');
      if (purchaseOutcome === 'purchased') await activateSubscription();
      return purchaseOutcome;
    },
    async restore() {
      if ((await readState()).isRestorable) await activateSubscription();
    },
  };
}
