import type { FanPhoto } from '../../api/schema';
import { applyOpacity, createThemedStyles, fixedColors, radii, spacing } from '../../styles';
import { Avatar, Gradient, Row, Text, Touchable } from '../ui';
import { getPreviewAspectRatio } from './getPreviewAspectRatio';
import { Photo } from './Photo';

const CREDIT_GRADIENT = [0, 0.65, 0.85].map(opacity => applyOpacity(fixedColors.black, opacity));

interface FanPhotoTileProps {
  photo: FanPhoto;
  onPress(): void;
  onLongPress(): void;
}

export function FanPhotoTile({ photo: { author, caption, media }, onPress, onLongPress }: FanPhotoTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Photo by ${author.handle}${caption && `: ${caption}`}`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { aspectRatio: getPreviewAspectRatio(media) }]}
    >
      <Photo uris={[media.thumbnailUrl]} />
      <Row gap="sm" style={styles.credit}>
        <Gradient colors={CREDIT_GRADIENT} />
        <Avatar name={author.handle} size={22} />
        <Text variant="captionStrong" color="onDark" numberOfLines={1} style={styles.handle}>
          {author.handle}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: '100%',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    // Without a border, the credit's gradient merges with a dark background.
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  credit: { padding: spacing.sm, paddingTop: spacing.xl },
  handle: { flex: 1 },
}));
