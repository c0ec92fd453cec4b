import { FlashList } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RosterPlayer } from '../../api/schema';
import { useBottomEdgeScroll } from '../../hooks/useBottomEdgeScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { EmptyState, RowGroupItem, SearchField, Text } from '../ui';
import { searchPlayers } from './playerText';
import { RosterRow } from './RosterRow';

interface RosterListProps {
  players: RosterPlayer[];
  onRefresh(): Promise<unknown>;
}

export function RosterList({ players, onRefresh }: RosterListProps) {
  const [searchText, setSearchText] = useState('');
  const bottomEdgeProps = useBottomEdgeScroll();
  const refreshControl = usePullToRefresh(onRefresh);
  const matches = searchPlayers(players, searchText);
  return (
    <>
      <SearchField
        label="Search the roster"
        placeholder="Name, number or position"
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon={MagnifyingGlassIcon}
            title="No players found"
            message="Try a name, jersey number, position or hometown."
            action={{ label: 'Clear search', onPress: () => setSearchText('') }}
          />
        </ScrollView>
      ) : (
        <FlashList
          // Each search starts at the top of its results.
          key={searchText}
          data={matches}
          {...bottomEdgeProps}
          keyExtractor={player => player.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} count={matches.length}>
              <RosterRow player={item} />
            </RowGroupItem>
          )}
          ListFooterComponent={
            <Text variant="caption" color="muted" align="center" style={styles.count}>
              {formatCount(matches.length, 'player')}
            </Text>
          }
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.md },
});
