import { screen } from '@testing-library/react-native';
import { useEntitlementSync } from '../../hooks/billing/useEntitlementSync';
import { useAppIconSync } from '../../hooks/settings/useAppIconSync';
import type { Billing, Product } from '../../platform';
import {
  advanceTime,
  buildProfile,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  setAppState,
  setOnline,
  testOnPhone,
  type RenderOptions,
} from '../../testing';
import { MINUTE_MS } from '../../utils/time';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

const products: Product[] = [
  { id: 'monthly-id', period: 'monthly', price: 9.99, displayPrice: '$9.99' },
  { id: 'yearly-id', period: 'yearly', price: 79.99, displayPrice: '$79.99' },
];
const transaction = { id: 'transaction-id', signedTransaction: 'jws' };
const premiumProfile = buildProfile({ isPremium: true, premiumUntil: '2027-10-14T16:00:00Z' });

/** Returns options under which a purchase succeeds, unless `billing` or `options` overrides a step. */
function buildOptions(billing: Partial<Billing> = {}, options: RenderOptions = {}): RenderOptions {
  return {
    ...options,
    responses: {
      'POST /billing/transactions': premiumProfile,
      'GET /me/subscription': { state: 'inactive' },
      ...options.responses,
    },
    configurePlatform(platform) {
      jest.mocked(platform.billing.getProducts).mockResolvedValue(products);
      jest.mocked(platform.billing.purchase).mockResolvedValue({ status: 'purchased', transaction });
      Object.assign(platform.billing, billing);
    },
  };
}

describe('paywall', () => {
  testOnPhone(PaywallScreen, buildOptions());

  test('the yearly plan is preselected and shows its saving', async () => {
    await renderScreen(PaywallScreen, buildOptions());

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*Save 33%.*\$79\.99/);
  });

  test('the selected plan is purchased for the signed-in account', async () => {
    const { platform } = await renderScreen(PaywallScreen, buildOptions());

    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe for $9.99 a month');

    expect(platform.billing.purchase).toHaveBeenCalledWith('monthly-id', premiumProfile.id);
  });

  test('a verified purchase is finished and shows the success state', async () => {
    const { platform } = await renderScreen(PaywallScreen, buildOptions());

    await pressControl(/^Subscribe/);

    expect(platform.billing.finishTransaction).toHaveBeenCalledWith(transaction.id);
    expect(screen.getByText("You're in")).toBeVisible();
  });

  test('a purchase closes the paywall even when nextPath is invalid', async () => {
    await renderScreen(PaywallScreen, buildOptions({}, { params: { nextPath: 'not a path' } }));

    await pressControl(/^Subscribe/);

    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeVisible();
  });

  test('the button is busy during a purchase', async () => {
    await renderScreen(PaywallScreen, buildOptions({ purchase: () => new Promise(() => {}) }));

    await pressControl(/^Subscribe/);

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeBusy();
  });

  test.each<[string, Billing['purchase'], RegExp]>([
    ['pending', async () => ({ status: 'pending' }), /waiting for approval/],
    ['canceled', async () => ({ status: 'canceled' }), /weren't charged/],
    ['failed', () => Promise.reject(new Error('store error')), /couldn't complete/],
  ])('a %s purchase is explained', async (_, purchase, expectedMessage) => {
    await renderScreen(PaywallScreen, buildOptions({ purchase }));

    await pressControl(/^Subscribe/);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a purchase that the server did not record stays unfinished', async () => {
    const { platform } = await renderScreen(
      PaywallScreen,
      buildOptions({}, { responses: { 'POST /billing/transactions': 'networkError' } }),
    );

    await pressControl(/^Subscribe/);

    expect(screen.getByText(/couldn't confirm it yet/)).toBeVisible();
    expect(platform.billing.finishTransaction).not.toHaveBeenCalled();
  });

  test('prices that failed to load can be retried', async () => {
    const getProducts = jest.fn().mockResolvedValue([]);
    await renderScreen(PaywallScreen, buildOptions({ getProducts }));
    await advanceTime(2000);
    getProducts.mockResolvedValue(products);

    await pressControl('Retry');

    expect(screen.getByText('$79.99')).toBeVisible();
  });

  test('subscribing is disabled while offline', async () => {
    await renderScreen(PaywallScreen, buildOptions());

    await setOnline(false);

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });
});

describe('subscription', () => {
  testOnPhone(SubscriptionScreen, buildOptions());

  test.each([
    ['renewing', 'Renews Oct 14, 2027'],
    ['expiring', 'Ends Oct 14, 2027'],
    ['gracePeriod', /payment didn't go through/],
  ] as const)('the %s state is described', async (state, expectedText) => {
    await renderScreen(SubscriptionScreen, {
      profile: premiumProfile,
      responses: { 'GET /me/subscription': { state, period: 'yearly' } },
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('restoring without a subscription says so', async () => {
    await renderScreen(SubscriptionScreen, buildOptions());

    await pressControl('Restore purchases');

    expect(screen.getByText(/no active subscription/)).toBeVisible();
  });

  test('restoring a subscription unlocks premium', async () => {
    await renderScreen(SubscriptionScreen, buildOptions({ restore: async () => transaction }));

    await pressControl('Restore purchases');

    expect(screen.getByText('Your benefits')).toBeVisible();
  });
});

describe('entitlement sync', () => {
  function EntitlementObservers() {
    useEntitlementSync();
    useAppIconSync();
    return null;
  }

  test('a transaction from the store is submitted and finished', async () => {
    const { platform } = await renderScreen(EntitlementObservers, buildOptions());

    jest.mocked(platform.billing.subscribeToTransactions).mock.lastCall?.[0](transaction);
    await advanceTime();

    expect(platform.billing.finishTransaction).toHaveBeenCalledWith(transaction.id);
  });

  test('an entitlement that the server lacks is submitted at launch', async () => {
    const { server } = await renderScreen(
      EntitlementObservers,
      buildOptions({ entitlement: async () => transaction }),
    );

    expect(server.getRequests('POST /billing/transactions')).toMatchObject([
      { body: { signedTransaction: 'jws' } },
    ]);
  });

  test('unfinished transactions are requested again on return to the foreground', async () => {
    const { platform } = await renderScreen(EntitlementObservers, buildOptions());

    await setAppState('background');
    await setAppState('active');

    expect(platform.billing.subscribeToTransactions).toHaveBeenCalledTimes(2);
  });

  test('the icon reverts when premium lapses while the app is open', async () => {
    const profile = { isPremium: true, premiumUntil: '2026-10-14T16:01:00Z', iconId: 'gold' } as const;
    const { server, platform } = await renderScreen(EntitlementObservers, { profile });
    server.setResponses({ 'GET /me': buildProfile() });

    await advanceTime(2 * MINUTE_MS);

    expect(jest.mocked(platform.appIcon.setIconId).mock.calls).toEqual([['gold'], ['classic']]);
  });
});
