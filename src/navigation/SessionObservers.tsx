import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { useAppIconSync } from '../hooks/settings/useAppIconSync';

/** Runs the hooks that last as long as the signed-in session, inside the navigation container. */
export function SessionObservers() {
  useEntitlementSync();
  useAppIconSync();
  return null;
}
