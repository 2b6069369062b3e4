import { TRIAL_DAYS } from '~/models/auth';
import type { Billing } from '~/services/billing';
import type { DeviceAdapters } from '~/services/dependencies';

/** Tests set the store's behaviour by writing a StoreState to this key. */
export const BILLING_STATE_KEY = 'dev.billing';

export interface StoreState {
  isSubscribed?: boolean;
  /** A subscription that only a restore finds. */
  isRestorable?: boolean;
  purchaseOutcome?: 'purchased' | 'cancelled' | 'failed';
}

export function createBillingStandIn({
  preferences: storage,
  readLocale,
}: Pick<DeviceAdapters, 'preferences' | 'readLocale'>): Billing {
  const readState = async () => JSON.parse((await storage.getItem(BILLING_STATE_KEY)) ?? '{}') as StoreState;
  const activateSubscription = () =>
    storage.setItem(BILLING_STATE_KEY, JSON.stringify({ isSubscribed: true }));

  return {
    getPlan: async () => ({
      id: 'lozana.monthly',
      price: readLocale().languageCodes[0] === 'es' ? '9,99 € al mes' : '€9.99 a month',
      trialDays: TRIAL_DAYS,
    }),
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
