import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { OutgoingMessage } from '../../services/ChatRoom';
import { spacing } from '../../styles';
import { getErrorMessage } from '../../utils/errors';
import { Button, Column, Icon, Row, Text } from '../ui';
import { ChatBubble } from './ChatBubble';

interface OutgoingMessageRowProps {
  message: OutgoingMessage;
  /** False once the user is muted or the show has ended. */
  canResend: boolean;
  onRetry(): void;
  onEdit(): void;
}

export function OutgoingMessageRow({ message, canResend, onRetry, onEdit }: OutgoingMessageRowProps) {
  const failure = message.error === undefined ? undefined : `Not sent. ${getErrorMessage(message.error)}`;
  useAnnouncement(failure);

  return (
    <Column gap="xs" align="flex-end" style={styles.row}>
      <ChatBubble text={message.text} isOwn />
      {failure ? (
        <Text variant="caption" color="danger" align="right" style={styles.failure}>
          {failure}
        </Text>
      ) : (
        <Row gap="xs">
          <Icon source={ClockIcon} size={12} color="muted" />
          <Text variant="badge" color="muted">
            Sending
          </Text>
        </Row>
      )}
      {failure && canResend ? (
        <Row gap="sm">
          <Button label="Edit" variant="secondary" size="small" onPress={onEdit} />
          <Button label="Retry" variant="secondary" size="small" requiresNetwork onPress={onRetry} />
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  failure: { maxWidth: '80%' },
});
