import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { usePushSync } from '../hooks/push/usePushSync';
import { useAppIconSync } from '../hooks/settings/useAppIconSync';
import { signedInRoutes } from './routes';
import type { RouteDefinition } from './routes/RouteDefinition';

function isSheetRoute(name: string): boolean {
  const routes: Partial<Record<string, RouteDefinition>> = signedInRoutes;
  return routes[name]?.presentation === 'sheet';
}

/** Runs the hooks that last as long as the signed-in session, inside the navigation container. */
export function SessionObservers() {
  useEntitlementSync();
  useAppIconSync();
  usePushSync(isSheetRoute);
  return null;
}
