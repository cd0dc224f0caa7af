export type PlanId = 'monthly' | 'yearly';

export interface BillingPlan {
  id: PlanId;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** What the app needs of an app store. A call that fails rejects. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: PlanId): Promise<'purchased' | 'cancelled'>;
  /** Whether there was a purchase to restore. */
  restore(): Promise<boolean>;
  isPremium(): Promise<boolean>;
}
