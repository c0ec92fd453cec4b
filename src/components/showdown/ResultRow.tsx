import type { ShowdownSummary } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/time';
import { Avatar, Badge, Column, ListRow } from '../ui';
import { describeScore, getOpponentName, outcomeBadges } from './showdownText';

export function ResultRow({ summary, showsDate }: { summary: ShowdownSummary; showsDate?: boolean }) {
  const navigation = useAppNavigation();
  const { gameId, date, opponent, outcome } = summary;
  return (
    <ListRow
      leading={<Avatar name={opponent?.handle} frameId={opponent?.frameId} />}
      title={getOpponentName(summary)}
      titleLineCount={1}
      subtitle={(showsDate ? `${formatDate(date, 'monthDay')} · ` : '') + describeScore(summary)}
      trailing={<Column>{outcome && <Badge {...outcomeBadges[outcome]} />}</Column>}
      onPress={() => navigation.navigate('ShowdownMatch', { gameId })}
    />
  );
}
