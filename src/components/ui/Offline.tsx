import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from './Badge';
import { Text } from './Text';

export function OfflineBadge() {
  return useIsOnline() ? null : <Badge label="Offline" color="warning" icon={WifiSlashIcon} />;
}

/** Explains a disabled action while offline. `action` completes "Reconnect to …". */
export function OfflineNotice({ action }: { action: string }) {
  return useIsOnline() ? null : (
    <Text variant="caption" color="muted" align="center">
      You're offline. Reconnect to {action}.
    </Text>
  );
}
