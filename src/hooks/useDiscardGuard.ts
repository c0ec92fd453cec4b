import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePlatform } from '../platform';

/** Asks before leaving a screen with unsaved changes. Returns a function that goes back without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = usePlatform();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isSaved.current ||
      (await dialogs.confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSaved.current = true;
    navigation.goBack();
  };
}
