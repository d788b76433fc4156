/** A subscription as the store reports it. */
export interface Subscription {
  /** The store's identifier, which stays the same across renewals. */
  subscriptionId: string;
  plan: 'monthly' | 'annual';
  expiresAt: string;
  inTrial: boolean;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store does not recognize `receipt`. */
  verifyReceipt(receipt: string): Promise<Subscription | null>;
}

/** Grants Pro to nobody. A release replaces it with an adapter for its stores. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
