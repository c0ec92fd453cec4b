import type { InsiderItem } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useProfile } from '../profile/useProfile';
import { useTogglePublication } from './useItemMutations';

/** Returns a function that shows the item's staff actions, or undefined when the user has none. */
export function useItemMenu(item: InsiderItem | undefined): (() => void) | undefined {
  const { dialogs } = usePlatform();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const togglePublication = useTogglePublication();
  const canEdit = profile.role === 'insider' && item?.author?.id === profile.id;
  if (!item || !(canEdit || profile.role === 'moderator')) return undefined;

  const changePublication = async () => {
    const isConfirmed =
      !item.published ||
      (await dialogs.confirm({
        title: 'Unpublish this?',
        message: 'Fans will no longer see it. You can publish it again from the insider desk.',
        confirmLabel: 'Unpublish',
        destructive: true,
      }));
    if (!isConfirmed) return;
    togglePublication.mutate(item, {
      onSuccess: ({ published }) => showToast(published ? 'Published' : 'Hidden from fans'),
    });
  };
  const editAction = {
    label: 'Edit',
    onSelect: () => navigation.navigate('InsiderEditor', { itemId: item.id }),
  };
  const publicationAction = {
    label: item.published ? 'Unpublish' : 'Publish again',
    destructive: item.published,
    onSelect: changePublication,
  };
  return () =>
    dialogs.showActionSheet({
      title: item.title,
      actions: canEdit ? [editAction, publicationAction] : [publicationAction],
    });
}
