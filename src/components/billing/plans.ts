import { Linking } from 'react-native';
import type { Product } from '../../platform';
import { showToast } from '../../services/toast';

const MONTHS_PER_YEAR = 12;

export const planLabels: Record<Product['period'], { name: string; unit: string }> = {
  monthly: { name: 'Monthly', unit: 'month' },
  yearly: { name: 'Yearly', unit: 'year' },
};

/** Returns how much less the yearly plan costs than twelve months, rounded down, or 0 without both plans. */
export function getYearlySavingPercent(products: Product[]): number {
  const [monthly, yearly] = ['monthly', 'yearly'].map(period =>
    products.find(product => product.period === period),
  );
  return monthly && yearly ? Math.floor(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR))) : 0;
}

export function openStoreSubscriptions(): void {
  Linking.openURL('https://apps.apple.com/account/subscriptions').catch(() =>
    showToast('Open Settings, tap your name, then Subscriptions.', 'error'),
  );
}
