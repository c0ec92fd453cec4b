import type { Media } from '../../api/schema';
import { AddFanPhotoScreen } from '../../screens/media/AddFanPhotoScreen';
import { FanPhotoScreen } from '../../screens/media/FanPhotoScreen';
import { FanPhotosScreen } from '../../screens/media/FanPhotosScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import type { Routes } from './RouteDefinition';

export type MediaParamList = {
  AddFanPhoto: undefined;
  FanPhoto: { photoId: string };
  FanPhotos: undefined;
  MediaViewer: { media: Media[]; initialIndex: number };
};

export const mediaRoutes: Routes<MediaParamList> = {
  AddFanPhoto: { component: AddFanPhotoScreen, path: 'fan-photos/new', presentation: 'cover' },
  FanPhoto: { component: FanPhotoScreen, path: 'fan-photos/:photoId', presentation: 'cover' },
  FanPhotos: { component: FanPhotosScreen, path: 'fan-photos' },
  MediaViewer: { component: MediaViewerScreen, presentation: 'cover' },
};
