import { DeviceEventEmitter } from 'react-native';
import { billing } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  syncWithAppStore: jest.fn(),
  getEntitlement: jest.fn(),
  observeTransactions: jest.fn(),
  onTransaction: jest.fn(),
}));

const nativeModule = jest.mocked(NativeBilling);
const monthlyProduct = { id: 'app.redcrest.premium.monthly', price: 9.99, displayPrice: '$9.99' };
const yearlyProduct = { id: 'app.redcrest.premium.yearly', price: 79.99, displayPrice: '$79.99' };
const transaction = { id: '1001', signedTransaction: 'jws' };

function emitTransaction() {
  DeviceEventEmitter.emit('transaction', transaction);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.onTransaction.mockImplementation(listener =>
    DeviceEventEmitter.addListener('transaction', listener),
  );
});

test('assigns each product its period, whatever the order of the store', async () => {
  nativeModule.getProducts.mockResolvedValue([yearlyProduct, monthlyProduct]);
  await expect(billing.getProducts()).resolves.toEqual([
    { ...monthlyProduct, period: 'monthly' },
    { ...yearlyProduct, period: 'yearly' },
  ]);
});

test('omits a product that the store does not sell', async () => {
  nativeModule.getProducts.mockResolvedValue([yearlyProduct]);
  await expect(billing.getProducts()).resolves.toEqual([{ ...yearlyProduct, period: 'yearly' }]);
});

test.each([
  { nativeResult: { isPending: false, transaction }, expected: { status: 'purchased', transaction } },
  { nativeResult: { isPending: true }, expected: { status: 'pending' } },
  { nativeResult: { isPending: false }, expected: { status: 'canceled' } },
])('reports a purchase as $expected.status', async ({ nativeResult, expected }) => {
  nativeModule.purchase.mockResolvedValue(nativeResult);
  await expect(billing.purchase(yearlyProduct.id, 'user-id')).resolves.toEqual(expected);
});

test('restore reads the entitlement after synchronizing', async () => {
  nativeModule.getEntitlement.mockResolvedValue(null);
  nativeModule.syncWithAppStore.mockImplementation(async () => {
    nativeModule.getEntitlement.mockResolvedValue(transaction);
  });
  await expect(billing.restore()).resolves.toEqual(transaction);
});

test('a new subscriber receives the unfinished transactions', () => {
  nativeModule.observeTransactions.mockImplementation(emitTransaction);
  const listener = jest.fn();
  billing.subscribeToTransactions(listener);
  expect(listener).toHaveBeenCalledWith(transaction);
});

test('reports no transaction after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToTransactions(listener);
  unsubscribe();
  emitTransaction();
  expect(listener).not.toHaveBeenCalled();
});
