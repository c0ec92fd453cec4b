import { FlashList } from '@shopify/flash-list';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet, View } from 'react-native';
import type { FanPhoto } from '../../api/schema';
import { useFanPhotoActions, useFanPhotos } from '../../hooks/media/useFanPhotos';
import { useSaveAction } from '../../hooks/media/useSaveMedia';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { spacing } from '../../styles';
import { MuteNotice } from '../community/MuteNotice';
import { Button, Column, EmptyState, OfflineNotice, QueryView } from '../ui';
import { FanPhotoTile } from './FanPhotoTile';
import { GallerySkeleton } from './PhotoSkeletons';

/** The grid of fan photos above its Add photo button. Use it in a `Screen` with `scrolls={false}`. */
export function FanPhotoGallery() {
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = usePlatform();
  const { query, photos, loadNextPage } = useFanPhotos();
  const refreshControl = usePullToRefresh(query.refetch);
  const buildSaveAction = useSaveAction();
  const listActions = useFanPhotoActions();

  function showMenu(photo: FanPhoto) {
    triggerHaptic('impact');
    dialogs.showActionSheet({ actions: [buildSaveAction(photo.media), ...listActions(photo)] });
  }

  const emptyState = (
    <EmptyState
      icon={CameraIcon}
      color="pink"
      title="No photos yet, add one"
      message="Share the view from your seat."
    />
  );

  const grid = (
    <View style={styles.grid}>
      <FlashList
        masonry
        numColumns={2}
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <FanPhotoTile
              photo={item}
              onPress={() => navigation.navigate('FanPhoto', { photoId: item.id })}
              onLongPress={() => showMenu(item)}
            />
          </View>
        )}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label="Load more"
              variant="plain"
              busy={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );

  return (
    <Column fill>
      <Column fill style={styles.content}>
        <QueryView query={query} skeleton={<GallerySkeleton />}>
          {() => (photos.length === 0 ? emptyState : grid)}
        </QueryView>
      </Column>
      <Column gap="sm" style={styles.footer}>
        <OfflineNotice action="add a photo" />
        <MuteNotice>
          <Button
            label="Add photo"
            icon={PlusIcon}
            requiresNetwork
            onPress={() => navigation.navigate('AddFanPhoto')}
          />
        </MuteNotice>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  grid: { flex: 1, marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.sm },
});
