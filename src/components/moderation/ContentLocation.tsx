import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet } from 'react-native';
import type { ReportedContent, ReportTargetKind } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { Icon, Row, Text, Touchable } from '../ui';

const kindLabels: Record<ReportTargetKind, string> = {
  thread: 'Thread',
  listing: 'Listing',
  reply: 'Reply',
  chatMessage: 'Message',
  fanPhoto: 'Photo',
};

/** Says where the content was posted, and opens its thread or show. */
export function ContentLocation({
  content: { kind, location, threadId, showId },
}: {
  content: ReportedContent;
}) {
  const { navigate } = useAppNavigation();

  function openLocation() {
    if (threadId) navigate('Thread', { threadId });
    else if (showId) navigate('Show', { showId });
    else navigate('FanPhotos');
  }

  return (
    <Touchable hitSlop={{ top: spacing.lg, bottom: spacing.md }} onPress={openLocation}>
      <Row gap="xs">
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.label}>
          {kindLabels[kind]} in {location}
        </Text>
        <Icon source={CaretRightIcon} size={12} color="muted" weight="bold" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
