import { Linking } from 'react-native';

export function openSettings(): Promise<void> {
  return Linking.openSettings();
}
