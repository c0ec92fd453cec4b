import type { Media } from '../../api/schema';
import { useSaveAction } from '../../hooks/media/useSaveMedia';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { createThemedStyles, radii } from '../../styles';
import { Column, Row, Touchable } from '../ui';
import { getPreviewAspectRatio } from './getPreviewAspectRatio';
import { InlineClip } from './InlineClip';
import { Photo } from './Photo';

const MOSAIC_ASPECT_RATIO = 3 / 2;

/** The photos or the clip of a post. Its tiles are controls, so render it outside any `Touchable`. */
export function MediaGrid({ media }: { media: Media[] }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = usePlatform();
  const buildSaveAction = useSaveAction();
  const [first] = media;
  if (!first) return null;

  function openViewer(item: Media) {
    navigation.navigate('MediaViewer', { media, initialIndex: media.indexOf(item) });
  }

  function showMenu(item: Media) {
    triggerHaptic('impact');
    dialogs.showActionSheet({ actions: [buildSaveAction(item)] });
  }

  if (first.kind === 'clip') {
    return (
      <InlineClip
        key={first.id}
        clip={first}
        onExpand={() => openViewer(first)}
        onLongPress={() => showMenu(first)}
      />
    );
  }

  const leftCount = Math.floor(media.length / 2);
  const columns = [media.slice(0, leftCount), media.slice(leftCount)].filter(photos => photos.length > 0);
  const aspectRatio = media.length === 1 ? getPreviewAspectRatio(first) : MOSAIC_ASPECT_RATIO;
  return (
    <Row gap="xxs" align="stretch" style={[styles.grid, { aspectRatio }]}>
      {columns.map((photos, columnIndex) => (
        <Column key={columnIndex} fill gap="xxs">
          {photos.map(photo => (
            <Touchable
              key={photo.id}
              aria-label={
                media.length === 1 ? 'Photo' : `Photo ${media.indexOf(photo) + 1} of ${media.length}`
              }
              onPress={() => openViewer(photo)}
              onLongPress={() => showMenu(photo)}
              style={styles.tile}
            >
              <Photo uris={[photo.thumbnailUrl]} />
            </Touchable>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { width: '100%', borderRadius: radii.card, overflow: 'hidden' },
  tile: { flex: 1, backgroundColor: colors.raised },
}));
