import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { StyleSheet } from 'react-native';
import type { Board } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { Age, Column, Icon, IconTile, Row, Text, Touchable } from '../ui';
import { getBoardAppearance } from './boardAppearance';

function getPreviewText({ listingCount, latestThread, description }: Board): string {
  return listingCount
    ? `${formatCount(listingCount, 'listing')} available`
    : (latestThread?.title ?? description);
}

export function BoardRow({ board }: { board: Board }) {
  const navigation = useAppNavigation();

  function openBoard() {
    if (board.locked) navigation.navigate('Paywall', { nextPath: `/boards/${board.id}` });
    else navigation.navigate('Board', { boardId: board.id });
  }

  return (
    <Touchable
      aria-label={`${board.name}, ${board.locked ? 'Premium, locked' : getPreviewText(board)}`}
      onPress={openBoard}
    >
      <Row gap="md" style={styles.row}>
        <IconTile {...getBoardAppearance(board)} />
        <Column fill>
          <Text variant="bodyStrong">{board.name}</Text>
          <Row gap="xs">
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.preview}>
              {getPreviewText(board)}
            </Text>
            {board.latestThread && (
              <Text variant="caption" color="muted" style={styles.age}>
                · <Age timestamp={board.latestThread.lastActivityAt} />
              </Text>
            )}
          </Row>
        </Column>
        {board.locked ? (
          <Icon source={LockKeyIcon} size={18} color="coin" weight="fill" highContrast />
        ) : (
          <Icon source={CaretRightIcon} size={16} color="muted" />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 1 },
  preview: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
