import { StyleSheet } from 'react-native';
import type { Show } from '../../api/schema';
import { useIsKeyboardVisible } from '../../hooks/chat/useIsKeyboardVisible';
import { useCanManageShow } from '../../hooks/shows/useShows';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import type { ChatRoom } from '../../services/ChatRoom';
import { spacing } from '../../styles';
import { formatNumber } from '../../utils/text';
import { getDisplayName } from '../profile/UserLabel';
import { Column, Divider, Row, Text } from '../ui';
import { ShowStateButton } from './ShowStateButton';
import { ShowStatus } from './ShowStatus';

/** The title, host and connection state. The first two give their space to the chat while the keyboard is open. */
export function ShowDetails({ show, room }: { show: Show; room: ChatRoom }) {
  const { viewerCount, isReconnecting } = useStore(room.state);
  const canManage = useCanManageShow(show);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOnline = useIsOnline();
  const isLive = show.state === 'live';
  const connectionWarning = isLive && isOnline && isReconnecting ? 'Reconnecting to chat…' : undefined;
  useAnnouncement(connectionWarning);
  return (
    <>
      {!isKeyboardVisible && (
        <Row gap="md" style={styles.details}>
          <Column fill gap="xxs">
            {!isLive && <ShowStatus show={show} />}
            <Text variant="subtitle" role="heading" numberOfLines={2}>
              {show.title}
            </Text>
            <Text variant="caption" color="muted">
              with {getDisplayName(show.host)}
              {isLive && isOnline && viewerCount ? ` · ${formatNumber(viewerCount)} watching` : ''}
            </Text>
            {!isLive && show.description !== '' && (
              <Text variant="caption" numberOfLines={show.state === 'ended' ? 2 : undefined}>
                {show.description}
              </Text>
            )}
          </Column>
          {canManage && <ShowStateButton show={show} />}
        </Row>
      )}
      <Divider />
      {connectionWarning !== undefined && (
        <Text variant="captionStrong" color="warning" align="center" style={styles.reconnecting}>
          {connectionWarning}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  reconnecting: { padding: spacing.sm },
});
