import { useLinkTo } from '@react-navigation/native';
import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { RankingIcon } from 'phosphor-react-native/src/icons/Ranking';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StyleSheet } from 'react-native';
import type { AssistantSource, AssistantSourceKind } from '../../api/schema';
import { spacing } from '../../styles';
import { getServerTime } from '../../utils/serverClock';
import { formatDate } from '../../utils/time';
import { Chip, Column, Row, Text, type IconSource } from '../ui';

const sourceKinds: Record<AssistantSourceKind, { name: string; icon: IconSource }> = {
  schedule: { name: 'Schedule', icon: CalendarDotsIcon },
  weather: { name: 'Forecast', icon: CloudSunIcon },
  standings: { name: 'Standings', icon: ListNumbersIcon },
  rankings: { name: 'Rankings', icon: RankingIcon },
  roster: { name: 'Roster', icon: UserIcon },
  statistics: { name: 'Stats', icon: ChartBarIcon },
  recruiting: { name: 'Recruiting', icon: BinocularsIcon },
  news: { name: 'News', icon: NewspaperIcon },
  history: { name: 'History', icon: TrophyIcon },
};

function formatAsOf({ kind, asOf }: AssistantSource): string {
  const isCurrentYear = asOf.startsWith(String(new Date(getServerTime()).getFullYear()));
  return `${sourceKinds[kind].name} as of ${formatDate(asOf, isCurrentYear ? 'monthDay' : 'fullDate')}`;
}

export function AnswerSources({ sources }: { sources: AssistantSource[] }) {
  const linkTo = useLinkTo();
  const sourcesByPath = new Map(sources.map(source => [source.path, source]));
  return (
    <Column gap="xxs">
      <Text variant="caption" color="muted">
        {[...new Set(sources.map(formatAsOf))].join(' · ')}
      </Text>
      <Row wrap style={styles.links}>
        {[...sourcesByPath.values()].map(({ kind, label, path }) => (
          <Chip key={path} label={label} icon={sourceKinds[kind].icon} onPress={() => linkTo(`/${path}`)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.sm },
});
