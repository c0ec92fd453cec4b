import { ActionSheetIOS, Alert } from 'react-native';
import type { Dialogs } from '../Platform';

export const dialogs: Dialogs = {
  confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) {
    return new Promise(resolve => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ]);
    });
  },

  showActionSheet({ title, actions }) {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(action => action.label), 'Cancel'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.destructive ? [index] : [])),
      },
      selectedIndex => actions[selectedIndex]?.onSelect(),
    );
  },
};
