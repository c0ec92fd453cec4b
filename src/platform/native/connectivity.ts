import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../Platform';

export function createConnectivity(): Connectivity {
  // The reachability probe polls a Google URL. With it disabled, isInternetReachable is always false.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // A null isConnected means unknown, which must not disable the app.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state => listener(state.isConnected !== false));
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
