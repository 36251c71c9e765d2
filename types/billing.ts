// The app store's billing, as the app needs it. docs/release.md says what an adapter must do.
export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, with its currency. */
  price: string;
  /** 0 when this store account has had its trial. */
  trialDays: number;
}

export interface Subscription {
  planId: string;
  /** The store's signed proof. Only the server's reading of it grants premium. */
  receipt: string;
  expiresAt: string;
  inTrial: boolean;
  renews: boolean;
  /** The store's page for changing or cancelling it. */
  manageUrl: string;
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Null when the person backs out. Rejects when the purchase fails. */
  purchase(planId: string): Promise<Subscription | null>;
  /** Like `status`, but it may ask the person to sign in to the store. */
  restore(): Promise<Subscription | null>;
  /** The latest subscription, even if it has ended. */
  status(): Promise<Subscription | null>;
}
