import type { MediaKind, PickedMedia } from '../../platform';
import { errorMessages } from '../../utils/errorMessages';

export const MAX_PHOTO_COUNT = 4;
export const MAX_CLIP_DURATION_SEC = 60;
const MAX_SIZE_BYTES: Record<MediaKind, number> = { photo: 15 * 2 ** 20, clip: 100 * 2 ** 20 };

/** Returns how many more files of `kind` a post with attachments of `attachedKinds` accepts. */
export function countRemainingSlots(attachedKinds: MediaKind[], kind: MediaKind): number {
  if (attachedKinds.some(attachedKind => attachedKind !== kind)) return 0;
  return (kind === 'photo' ? MAX_PHOTO_COUNT : 1) - attachedKinds.length;
}

export function findLimitError({ kind, sizeBytes, durationSec = 0 }: PickedMedia): string | undefined {
  if (Math.round(durationSec) > MAX_CLIP_DURATION_SEC) return errorMessages.clip_too_long;
  return sizeBytes > MAX_SIZE_BYTES[kind] ? errorMessages[`${kind}_too_large`] : undefined;
}
