import type { Billing } from '../../src/platform';

export const fakeBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'canceled' }),
  restore: async () => null,
  entitlement: async () => null,
  finishTransaction: async () => {},
  subscribeToTransactions: () => () => {},
};
