import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import type { Roster } from '../../api/schema';
import { useBottomEdgeScroll } from '../../hooks/useBottomEdgeScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles';
import { Column, SectionHeader } from '../ui';
import { DepthChartCard } from './DepthChartCard';

export function DepthChart({ roster, onRefresh }: { roster: Roster; onRefresh(): Promise<unknown> }) {
  const bottomEdgeProps = useBottomEdgeScroll();
  const refreshControl = usePullToRefresh(onRefresh);
  const playersById = new Map(roster.players.map(player => [player.id, player]));
  return (
    <FlashList
      data={roster.depthChart}
      {...bottomEdgeProps}
      keyExtractor={({ position }) => position}
      renderItem={({ item, index }) => {
        const startsUnit = item.unit !== '' && item.unit !== roster.depthChart[index - 1]?.unit;
        return (
          <Column gap="md" style={styles.position}>
            {startsUnit && <SectionHeader title={item.unit} />}
            <DepthChartCard
              position={item}
              players={item.playerIds.flatMap(id => playersById.get(id) ?? [])}
            />
          </Column>
        );
      }}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  position: { paddingBottom: spacing.md },
});
