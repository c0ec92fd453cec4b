import { useMutation } from '@tanstack/react-query';
import type { Media } from '../../api/schema';
import { usePlatform, type MenuAction } from '../../platform';
import { showToast } from '../../services/toast';

export const PERMISSION_DENIED_MESSAGE = 'Allow Redcrest to add to your photos.';

type SavableMedia = Pick<Media, 'url' | 'kind'>;

/** Saves to the camera roll. The caller reports a result of `denied`. */
export function useSaveMedia() {
  const { mediaLibrary, triggerHaptic } = usePlatform();
  return useMutation({
    mutationFn: ({ url, kind }: SavableMedia) => mediaLibrary.saveToCameraRoll(url, kind),
    meta: { showsOwnError: true },
    onSuccess(result) {
      triggerHaptic(result === 'saved' ? 'success' : 'error');
      if (result === 'saved') showToast('Saved to your camera roll');
    },
    onError: (_, { kind }) =>
      showToast(`We couldn't save that ${kind}. Check your connection and try again.`, 'error'),
  });
}

/** Returns a function that builds the "Save to camera roll" item of a menu. */
export function useSaveAction(): (media: SavableMedia) => MenuAction {
  const { dialogs, openSettings } = usePlatform();
  const saveMedia = useSaveMedia();

  async function reportDenial(result: 'saved' | 'denied') {
    if (result !== 'denied') return;
    const shouldOpenSettings = await dialogs.confirm({
      title: "Couldn't save",
      message: PERMISSION_DENIED_MESSAGE,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSettings();
  }

  return media => ({
    label: 'Save to camera roll',
    onSelect: () => saveMedia.mutate(media, { onSuccess: reportDenial }),
  });
}
