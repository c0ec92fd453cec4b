import { FlashList } from '@shopify/flash-list';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Game } from '../../api/schema';
import { useToday } from '../../hooks/gameDay/useToday';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { EmptyState, RowGroupItem, SectionHeader } from '../ui';
import { GameRow } from './GameRow';
import { groupSchedule, sectionTitles, type ScheduleItem } from './groupSchedule';

interface ScheduleListProps {
  sportId: string;
  games: Game[];
  onRefresh(): Promise<unknown>;
}

export function ScheduleList({ sportId, games, onRefresh }: ScheduleListProps) {
  const navigation = useAppNavigation();
  const refreshControl = usePullToRefresh(onRefresh);
  const items = groupSchedule(games, useToday());
  const university = games.flatMap(game => [game.home, game.away]).find(team => team.isUniversity);
  const headerDetails = {
    today: {},
    upcoming: {},
    results: { detail: university?.record },
    others: { detail: 'See all', onPressDetail: () => navigation.navigate('AllGames', { sportId }) },
  };

  function renderItem({ item }: { item: ScheduleItem }) {
    return item.kind === 'header' ? (
      <View style={styles.header}>
        <SectionHeader title={sectionTitles[item.section]} {...headerDetails[item.section]} />
      </View>
    ) : (
      <View style={item.index === item.count - 1 && styles.lastRow}>
        <RowGroupItem index={item.index} count={item.count}>
          <GameRow game={item.game} />
        </RowGroupItem>
      </View>
    );
  }

  return items.length === 0 ? (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
      <EmptyState
        icon={CalendarBlankIcon}
        title="No games scheduled"
        message="Check back when the schedule is out."
        action={{ label: 'Meet the teams', onPress: () => navigation.navigate('Teams') }}
      />
    </ScrollView>
  ) : (
    <FlashList
      data={items}
      keyExtractor={item => (item.kind === 'header' ? `section:${item.section}` : item.game.id)}
      getItemType={item => item.kind}
      renderItem={renderItem}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
});
