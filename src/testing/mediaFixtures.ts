import type { Media } from '../api/schema';
import type { PickedMedia } from '../platform';

export function buildPhoto(id: string): Media {
  const url = `http://localhost/media/${id}/photo.jpg`;
  const thumbnailUrl = `http://localhost/media/${id}/thumbnail.jpg`;
  return { id, ownerId: 'owner-id', kind: 'photo', url, thumbnailUrl, width: 400, height: 300 };
}

export function buildClip(id: string): Media {
  const url = `http://localhost/media/${id}/clip.mp4`;
  return { id, ownerId: 'owner-id', kind: 'clip', url, width: 640, height: 360, durationSec: 6 };
}

export function buildPickedMedia(overrides: Partial<PickedMedia> = {}): PickedMedia {
  return {
    kind: 'photo',
    uri: 'file:///picked.jpg',
    fileName: 'picked.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    ...overrides,
  };
}
