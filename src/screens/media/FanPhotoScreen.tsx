import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { StyleSheet } from 'react-native';
import { MediaViewer } from '../../components/media/MediaViewer';
import { PhotoSkeleton } from '../../components/media/PhotoSkeletons';
import { UserAvatar } from '../../components/profile/UserAvatar';
import { UserLabel } from '../../components/profile/UserLabel';
import { Age, Column, EmptyState, IconButton, QueryView, Row, Screen, Text } from '../../components/ui';
import { useFanPhotoActions, useFanPhotos } from '../../hooks/media/useFanPhotos';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { textVariants } from '../../styles';

/** The next page is requested when this many loaded photos remain. */
const PREFETCH_DISTANCE = 5;

export function FanPhotoScreen({ navigation, route }: ScreenProps<'FanPhoto'>) {
  const { dialogs } = usePlatform();
  const { query, photos, loadNextPage } = useFanPhotos();
  const listActions = useFanPhotoActions(navigation.goBack);
  const photo = photos.find(({ id }) => id === route.params.photoId);

  function selectPhoto(index: number) {
    navigation.setParams({ photoId: photos[index]?.id });
    if (photos.length - index <= PREFETCH_DISTANCE) loadNextPage();
  }

  if (!photo) {
    return (
      <Screen kind="cover">
        <QueryView query={query} skeleton={<PhotoSkeleton />}>
          {() => (
            <EmptyState
              icon={EyeSlashIcon}
              color="muted"
              title="We can't find that photo"
              message="It may have been removed."
              action={{ label: 'See fan photos', onPress: () => navigation.popTo('FanPhotos') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <MediaViewer media={photos.map(({ media }) => media)} current={photo.media} onIndexChange={selectPhoto}>
      <Row gap="md">
        <UserAvatar user={photo.author} />
        <Column fill>
          <UserLabel user={photo.author} />
          <Text variant="caption" color="muted">
            <Age timestamp={photo.createdAt} />
          </Text>
        </Column>
        <IconButton
          icon={DotsThreeIcon}
          label="Photo options"
          fill="raised"
          onPress={() => dialogs.showActionSheet({ actions: listActions(photo) })}
        />
      </Row>
      <Text style={styles.caption}>{photo.caption}</Text>
    </MediaViewer>
  );
}

const styles = StyleSheet.create({
  // Two reserved lines keep the photo from shifting between pages.
  caption: { minHeight: 2 * textVariants.body.lineHeight },
});
