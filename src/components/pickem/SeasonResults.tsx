import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { PickemWeekSummary } from '../../api/schema';
import { usePickemHistory } from '../../hooks/pickem/usePickem';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/text';
import {
  Card,
  CoinAmount,
  Column,
  EmptyState,
  Icon,
  ProgressBar,
  QueryView,
  Row,
  SectionHeader,
  Text,
} from '../ui';
import { formatAccuracy, formatPickRecord, formatWeekRange, getAccuracy } from './pickemFormat';
import { SeasonResultsSkeleton } from './PickemSkeletons';
import { RecordStats } from './RecordStats';

interface WeekCardProps extends Pick<PickemWeekSummary, 'record'> {
  title: string;
  onPress(): void;
}

function WeekCard({ title, record, onPress }: WeekCardProps) {
  const accuracy = getAccuracy(record);
  const accuracyLabel = accuracy === undefined ? 'No results yet' : `${formatAccuracy(record)} right`;
  return (
    <Card
      aria-label={`${title}, ${record.correctCount} right, ${record.wrongCount} wrong, ${record.coins} coins`}
      onPress={onPress}
    >
      <Column gap="md">
        <Row gap="md">
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {formatCount(record.pickCount, 'pick')} · {accuracyLabel}
            </Text>
          </Column>
          <Column align="flex-end">
            <Text variant="scoreSmall">{formatPickRecord(record)}</Text>
            <CoinAmount amount={record.coins} signed variant="captionStrong" />
          </Column>
          <Icon source={CaretRightIcon} size={16} color="muted" />
        </Row>
        <ProgressBar fraction={accuracy ?? 0} label={accuracyLabel} color="success" />
      </Column>
    </Card>
  );
}

interface SeasonResultsProps {
  currentWeekStart: string;
  onOpenCurrentWeek(): void;
}

/** The season's record, and a card for each week in which the fan picked. */
export function SeasonResults({ currentWeekStart, onOpenCurrentWeek }: SeasonResultsProps) {
  const navigation = useAppNavigation();
  const query = usePickemHistory();

  function renderWeek({ weekStart, record }: PickemWeekSummary) {
    const isCurrent = weekStart === currentWeekStart;
    return (
      <WeekCard
        key={weekStart}
        title={isCurrent ? 'This week' : formatWeekRange(weekStart)}
        record={record}
        onPress={isCurrent ? onOpenCurrentWeek : () => navigation.navigate('PickemWeek', { weekStart })}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<SeasonResultsSkeleton />}>
      {({ seasonRecord, weeks }) =>
        weeks.length === 0 ? (
          <EmptyState
            icon={CalendarCheckIcon}
            color="blue"
            title="No picks yet this season"
            message="Your record builds here, week by week."
            action={{ label: "See this week's games", onPress: onOpenCurrentWeek }}
          />
        ) : (
          <>
            <SectionHeader title="Your season" />
            <RecordStats record={seasonRecord} />
            <SectionHeader title="Week by week" />
            {weeks.map(renderWeek)}
          </>
        )
      }
    </QueryView>
  );
}
