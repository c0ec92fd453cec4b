import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { usePushCapability, useRequestPermission } from '../../hooks/push/useDeviceRegistration';
import { usePlatform } from '../../platform';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

/** Asks for notification permission, or links to Settings once it is denied. Renders nothing when it is granted. */
export function PermissionCard({ benefit }: { benefit: string }) {
  const { openSettings } = usePlatform();
  const capability = usePushCapability();
  const request = useRequestPermission();
  const isDenied = capability === 'denied';
  if (!isDenied && capability !== 'undetermined') return null;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile
            icon={isDenied ? BellSlashIcon : BellRingingIcon}
            color={isDenied ? 'warning' : 'accent'}
          />
          <Column fill>
            <Text variant="bodyStrong">{isDenied ? 'Notifications are off' : 'Never miss a moment'}</Text>
            <Text variant="caption" color="muted">
              {isDenied ? 'Turn them on in Settings to get these.' : benefit}
            </Text>
          </Column>
        </Row>
        {isDenied ? (
          <Button label="Open Settings" onPress={openSettings} />
        ) : (
          <Button
            label="Turn on notifications"
            requiresNetwork
            busy={request.isPending}
            onPress={request.mutate}
          />
        )}
      </Column>
    </Card>
  );
}

/** Offers notifications where they are useful, until the user has answered the system's prompt. */
export function PermissionOffer({ benefit }: { benefit: string }) {
  return usePushCapability() === 'undetermined' ? <PermissionCard benefit={benefit} /> : null;
}
