import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StyleSheet } from 'react-native';
import type { ReportedContent } from '../../api/schema';
import { useApproveContent, useRemoveContent } from '../../hooks/moderation/useReports';
import { radii, spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { PostByline } from '../community/PostByline';
import { MediaGrid } from '../media/MediaGrid';
import { UserAvatar } from '../profile/UserAvatar';
import { getDisplayName } from '../profile/UserLabel';
import { Badge, Button, Card, Column, Row, Text } from '../ui';
import { ContentLocation } from './ContentLocation';
import { MuteButton } from './MuteButton';

function ReportReasons({ content }: { content: ReportedContent }) {
  return (
    <Card raised style={styles.reasons}>
      <Row gap="xs" wrap>
        <Badge label={formatCount(content.reportCount, 'report')} color="danger" icon={FlagIcon} />
        {content.isHidden && <Badge label="Hidden from fans" color="warning" icon={EyeSlashIcon} />}
        {content.authorMutedUntil ? (
          <Badge
            label={`Muted until ${formatDate(content.authorMutedUntil, 'monthDayTime')}`}
            color="warning"
            icon={SpeakerSlashIcon}
          />
        ) : null}
      </Row>
      {content.reports.map(({ id, reason, reporter }) => (
        <Text key={id} variant="caption">
          <Text variant="caption" color="muted">{`${getDisplayName(reporter)}: `}</Text>
          {reason}
        </Text>
      ))}
    </Card>
  );
}

function ReviewActions({ content: { targetId, author } }: { content: ReportedContent }) {
  const approval = useApproveContent(targetId);
  const removal = useRemoveContent(targetId);
  const buttonProps = { size: 'small', requiresNetwork: true, style: styles.action } as const;
  return (
    <Row gap="sm" wrap>
      <MuteButton user={author} style={styles.action} />
      <Button
        {...buttonProps}
        label="Remove"
        variant="danger"
        busy={removal.isPending}
        disabled={approval.isPending}
        onPress={removal.mutate}
      />
      <Button
        {...buttonProps}
        label="Approve"
        busy={approval.isPending}
        disabled={removal.isPending}
        onPress={approval.mutate}
      />
    </Row>
  );
}

export function ReportedContentCard({ content }: { content: ReportedContent }) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <UserAvatar user={content.author} />
        <Column fill>
          <PostByline author={content.author} timestamp={content.createdAt} />
          <ContentLocation content={content} />
        </Column>
      </Row>
      <Column gap="sm">
        {content.title ? <Text variant="headline">{content.title}</Text> : null}
        {content.body ? <Text>{content.body}</Text> : null}
        <MediaGrid media={content.media} />
      </Column>
      <ReportReasons content={content} />
      <ReviewActions content={content} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reasons: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  action: { flexGrow: 1 },
});
