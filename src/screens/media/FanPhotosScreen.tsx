import { FanPhotoGallery } from '../../components/media/FanPhotoGallery';
import { Screen } from '../../components/ui';

export function FanPhotosScreen() {
  return (
    <Screen title="Fan photos" scrolls={false}>
      <FanPhotoGallery />
    </Screen>
  );
}
