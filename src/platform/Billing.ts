export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  price: number;
  /** The price in the storefront's currency and format, such as "$9.99". */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  /** The App Store's JWS, which the server verifies. */
  signedTransaction: string;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' } | { status: 'canceled' };

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `userId` becomes the transaction's appAccountToken. Rejects when the purchase fails. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Synchronizes with the App Store, then returns `entitlement()`. */
  restore(): Promise<StoreTransaction | null>;
  entitlement(): Promise<StoreTransaction | null>;
  /** Call after the server has recorded the transaction; until then the store delivers it again. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports renewals, approved pending purchases and unfinished transactions. Returns the unsubscribe function. */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void;
}
