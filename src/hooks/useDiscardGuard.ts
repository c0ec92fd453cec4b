import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePlatform } from '../platform';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialogs } = usePlatform();
  return () =>
    dialogs.confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/** Returns a function that asks whether to delete a stored draft. */
export function useConfirmDraftDiscard(): () => Promise<boolean> {
  const { dialogs } = usePlatform();
  return () => dialogs.confirm({ title: 'Discard this draft?', confirmLabel: 'Discard', destructive: true });
}

/** Asks before leaving a screen with unsaved changes. Returns a function that goes back without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSaved.current = true;
    navigation.goBack();
  };
}
