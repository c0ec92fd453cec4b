import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { StyleSheet } from 'react-native';
import { useFollowWithAlerts } from '../../hooks/push/useFollows';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles';
import { Button, Column } from '../ui';
import { limitationMessages, LockScreenNotice, type LimitedCapability } from './LockScreenNotice';

interface FollowHintProps {
  gameId: string;
  capability: LimitedCapability;
  isFollowing: boolean;
}

/** Explains why a game cannot show on the lock screen, and offers plain score alerts. */
export function FollowHint({ gameId, capability, isFollowing }: FollowHintProps) {
  const followWithAlerts = useFollowWithAlerts(gameId);

  // VoiceOver would otherwise report only that the switch went back off.
  useAnnouncement(isFollowing ? undefined : limitationMessages[capability]);

  return (
    <Column gap="sm" style={styles.hint}>
      <LockScreenNotice capability={capability} />
      {!isFollowing && (
        <Button
          label="Get score alerts instead"
          icon={BellRingingIcon}
          variant="secondary"
          size="small"
          requiresNetwork
          busy={followWithAlerts.isPending}
          onPress={followWithAlerts.mutate}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.lg },
});
