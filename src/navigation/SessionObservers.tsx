import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { usePushSync } from '../hooks/push/usePushSync';
import { useAppIconSync } from '../hooks/settings/useAppIconSync';
import { isSheetRoute } from './routes';

/** Runs the hooks that last as long as the signed-in session, inside the navigation container. */
export function SessionObservers() {
  useEntitlementSync();
  useAppIconSync();
  usePushSync(isSheetRoute);
  return null;
}
