import { createThemedStyles, radii } from '../../styles';
import { Column, Text } from '../ui';

const TILE_SIZE = 40;

export function JerseyNumber({ number, isSubdued }: { number: string; isSubdued?: boolean }) {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={[styles.tile, isSubdued && styles.subdued]}>
      <Text variant="scoreSmall" color={isSubdued ? 'text' : 'onDark'} maxFontSizeMultiplier={1.3}>
        {number || '–'}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.accentSurface,
  },
  subdued: { backgroundColor: colors.raised },
}));
