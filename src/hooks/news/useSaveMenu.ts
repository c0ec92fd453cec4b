import type { InsiderItem } from '../../api/schema';
import { usePlatform } from '../../platform';
import { resolveUrl } from '../../utils/resolveUrl';
import { useSaveAction } from '../media/useSaveMedia';

const VIDEO_FILE_PATTERN = /\.(mp4|mov)(\?|$)/i;

/** Returns a function that offers to save a video, or undefined for a stream and for any other item. */
export function useSaveMenu({ kind, title, mediaUrl }: InsiderItem): (() => void) | undefined {
  const { apiBaseUrl, dialogs } = usePlatform();
  const buildSaveAction = useSaveAction();
  if (kind !== 'video' || !mediaUrl || !VIDEO_FILE_PATTERN.test(mediaUrl)) return undefined;
  return () =>
    dialogs.showActionSheet({
      title,
      actions: [buildSaveAction({ url: resolveUrl(mediaUrl, apiBaseUrl), kind: 'clip' })],
    });
}
