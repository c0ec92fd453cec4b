import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useReportedContent } from '../../hooks/moderation/useReports';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { ActionCardsSkeleton, Chip, EmptyState, OfflineNotice, PagedList, Row } from '../ui';
import { ReportedContentCard } from './ReportedContentCard';

/** The reported content, under links to the other tools. Use it in a `Screen` with `scrolls={false}`. */
export function ReportQueue() {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Row wrap style={{ columnGap: spacing.sm, marginVertical: -spacing.xs }}>
        <Chip label="Muted" icon={SpeakerSlashIcon} onPress={() => navigate('MutedUsers')} />
        <Chip label="Blocked terms" icon={ProhibitIcon} onPress={() => navigate('BlockedTerms')} />
        <Chip label="Log" icon={ClockCounterClockwiseIcon} onPress={() => navigate('ActionLog')} />
      </Row>
      <OfflineNotice action="review reports" />
      <PagedList
        query={useReportedContent()}
        appearance="spaced"
        getKey={content => content.targetId}
        // The key drops a pending review's spinner when the list reuses a cell.
        renderItem={content => <ReportedContentCard key={content.targetId} content={content} />}
        skeleton={<ActionCardsSkeleton buttonCount={3} />}
        empty={
          <EmptyState
            icon={ShieldCheckIcon}
            color="success"
            title="No open reports"
            message="Posts, messages and photos that fans report show up here."
          />
        }
      />
    </>
  );
}
