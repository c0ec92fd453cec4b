import type { Billing } from '../Billing';
import NativeBilling from './specs/NativeBilling';

const SUBSCRIPTIONS = [
  { id: 'app.redcrest.premium.monthly', period: 'monthly' },
  { id: 'app.redcrest.premium.yearly', period: 'yearly' },
] as const;

export const billing: Billing = {
  async getProducts() {
    const storeProducts = await NativeBilling.getProducts(SUBSCRIPTIONS.map(({ id }) => id));
    return SUBSCRIPTIONS.flatMap(({ id, period }) => {
      const storeProduct = storeProducts.find(product => product.id === id);
      return storeProduct ? [{ ...storeProduct, period }] : [];
    });
  },

  async purchase(productId, userId) {
    const { transaction, isPending } = await NativeBilling.purchase(productId, userId);
    if (transaction) return { status: 'purchased', transaction };
    return { status: isPending ? 'pending' : 'canceled' };
  },

  async restore() {
    await NativeBilling.syncWithAppStore();
    return NativeBilling.getEntitlement();
  },

  entitlement() {
    return NativeBilling.getEntitlement();
  },

  finishTransaction(transactionId) {
    return NativeBilling.finishTransaction(transactionId);
  },

  subscribeToTransactions(listener) {
    const subscription = NativeBilling.onTransaction(listener);
    NativeBilling.observeTransactions();
    return () => subscription.remove();
  },
};
