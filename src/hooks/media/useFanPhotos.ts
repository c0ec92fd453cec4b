import { useMutation } from '@tanstack/react-query';
import type { FanPhoto } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform, type MenuAction } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useInvalidateQueries, usePagedQuery } from '../api';
import { useRefreshMute } from '../community/useMute';
import { useBlockUser } from '../profile/useBlockedUsers';
import { useProfile } from '../profile/useProfile';
import type { AttachmentUploads } from './useAttachmentUploads';

export function useFanPhotos() {
  const query = usePagedQuery('/fan-photos', {});
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return { query, photos: query.data?.pages.flatMap(page => page.items) ?? [], loadNextPage };
}

/** Publishes the single attachment of `uploads` with a caption. */
export function useAddFanPhoto(uploads: AttachmentUploads) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (caption: string) =>
      uploads.submitPost(([mediaId]) => {
        if (!mediaId) throw new Error('useAddFanPhoto requires one attachment');
        const header = { 'Idempotency-Key': uploads.attachments[0]?.id };
        return api.post('/fan-photos', { header, body: { mediaId, caption } });
      }),
    onSuccess() {
      showToast('Photo shared');
      return invalidateQueries('/fan-photos');
    },
    onError: useRefreshMute(),
  });
}

/** Asks for confirmation, then deletes. The mutation's result is false when the user cancels. */
function useDeleteFanPhoto() {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn(fanPhotoId: string) {
      const isConfirmed = await dialogs.confirm({
        title: 'Delete this photo?',
        message: 'It will be removed for everyone.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isConfirmed) return false;
      await api.delete('/fan-photos/{fanPhotoId}', { path: { fanPhotoId } });
      showToast('Photo deleted');
      void invalidateQueries('/fan-photos');
      return true;
    },
  });
}

/** Returns a function that lists a photo's menu items. `onHidden` runs when one takes the photo out of the gallery. */
export function useFanPhotoActions(onHidden?: () => void): (photo: FanPhoto) => MenuAction[] {
  const navigation = useAppNavigation();
  const ownUserId = useProfile().id;
  const deletePhoto = useDeleteFanPhoto();
  const blockUser = useBlockUser();
  const callbacks = { onSuccess: (isHidden: boolean) => isHidden && onHidden?.() };

  return ({ id, author }) =>
    author.id === ownUserId
      ? [{ label: 'Delete photo', destructive: true, onSelect: () => deletePhoto.mutate(id, callbacks) }]
      : [
          { label: 'Report photo', onSelect: () => navigation.navigate('Report', { targetId: id }) },
          {
            label: `Block ${author.handle}`,
            destructive: true,
            onSelect: () => blockUser.mutate(author, callbacks),
          },
        ];
}
