import type { Billing, Product, StoreTransaction } from '../../src/platform';
import { callDevRoute } from '../devApi';
import { apiBaseUrl, createPreviewSetting } from '../previewSettings';

interface PurchaseRequest {
  productId: string;
  userId: string;
}

const products: Product[] = [
  { id: 'app.redcrest.premium.monthly', period: 'monthly', price: 9.99, displayPrice: '$9.99' },
  { id: 'app.redcrest.premium.yearly', period: 'yearly', price: 79.99, displayPrice: '$79.99' },
];

export const ENTITLEMENT_PATH = '/dev/app-store/entitlement';
export const purchaseOutcomes = ['success', 'pending', 'canceled', 'failed'] as const;
type PurchaseOutcome = (typeof purchaseOutcomes)[number];
export const purchaseOutcome = createPreviewSetting<PurchaseOutcome>('purchaseOutcome', 'success');
export const priceOutcomes = ['success', 'pending', 'failed'] as const;
type PriceOutcome = (typeof priceOutcomes)[number];
export const priceOutcome = createPreviewSetting<PriceOutcome>('priceOutcome', 'success');
export const pendingPurchase = createPreviewSetting<PurchaseRequest | null>('pendingPurchase', null);

const transactionListeners = new Set<(transaction: StoreTransaction) => void>();

/** The dev server signs the transaction, so the API verifies it as it would one from Apple. */
function createTransaction(request: PurchaseRequest): Promise<StoreTransaction> {
  return callDevRoute('POST', '/dev/app-store/purchases', request);
}

export async function approvePendingPurchase(request: PurchaseRequest): Promise<void> {
  pendingPurchase.setValue(null);
  const transaction = await createTransaction(request);
  transactionListeners.forEach(listener => listener(transaction));
}

/** Ends the latest purchase, and posts the App Store's notification about it to the API. */
export async function expireSubscription(): Promise<void> {
  await fetch(`${apiBaseUrl}/billing/app-store-notifications`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(await callDevRoute('DELETE', ENTITLEMENT_PATH)),
  });
}

export const fakeBilling: Billing = {
  async getProducts() {
    if (priceOutcome.getValue() === 'failed') throw new Error('priceOutcome is set to failed');
    return priceOutcome.getValue() === 'pending' ? new Promise<never>(() => {}) : products;
  },
  async purchase(productId, userId) {
    const outcome = purchaseOutcome.getValue();
    if (outcome === 'failed') throw new Error('purchaseOutcome is set to failed');
    if (outcome === 'pending') pendingPurchase.setValue({ productId, userId });
    if (outcome !== 'success') return { status: outcome };
    return { status: 'purchased', transaction: await createTransaction({ productId, userId }) };
  },
  restore: () => fakeBilling.entitlement(),
  entitlement: () => callDevRoute('GET', ENTITLEMENT_PATH),
  finishTransaction: async () => {},
  subscribeToTransactions(listener) {
    transactionListeners.add(listener);
    return () => transactionListeners.delete(listener);
  },
};
