import type { Entitlement } from '~/models/entitlement';

export interface Plan {
  id: string;
  /** As the store formats it, with the billing period. */
  price: string;
  trialDays: number;
}

/** The app store's billing. Every method rejects when the store cannot be reached. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /** Rejects when the payment fails. */
  purchase(): Promise<'purchased' | 'cancelled'>;
  /** Asks the store for earlier purchases. `getEntitlement` then reports the result. */
  restore(): Promise<void>;
  /** Only 'active' has an effect, because the server decides when the trial ends. */
  getEntitlement(): Promise<Entitlement>;
}
