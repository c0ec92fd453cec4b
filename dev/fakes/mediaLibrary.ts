import type { MediaLibrary } from '../../src/platform';

export const fakeMediaLibrary: MediaLibrary = {
  pickMedia: async () => [],
  createUploadBody: async () => new FormData(),
  saveToCameraRoll: async () => 'denied',
};
