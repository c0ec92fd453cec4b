import {
  NavigationContainerRefContext,
  StackActions,
  useLinkBuilder,
  type NavigationAction,
} from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { closeSheetRoutes } from '../../navigation/closeSheetRoutes';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';

interface Destination {
  name: string;
  params?: object;
  /** Set for a tab, which is reached by popping the stack. */
  pop?: boolean;
}

function hashDestination({ name, params = {} }: Destination): string {
  return hashKey([name, params]);
}

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useOpenedNotifications(isSheetRoute: (name: string) => boolean): void {
  const { pushGateway } = usePlatform();
  const navigation = useContext(NavigationContainerRefContext);
  const { buildAction } = useLinkBuilder();
  const queryClient = useQueryClient();
  if (!navigation) throw new Error('useOpenedNotifications requires a NavigationContainer');

  const openPath = useEffectEvent((path: string) => {
    let action: NavigationAction;
    try {
      action = buildAction(`/${path}`);
    } catch {
      showToast('Update Redcrest to open that notification.', 'error');
      return;
    }
    closeSheetRoutes(navigation, isSheetRoute);
    const topRoute = navigation.getRootState()?.routes.at(-1);

    const destination = action.payload as Destination;
    if (destination.pop) {
      navigation.dispatch(action);
    } else if (topRoute && hashDestination(topRoute) === hashDestination(destination)) {
      void queryClient.invalidateQueries();
    } else {
      // Navigating would reuse an open screen of the same name, with its state.
      navigation.dispatch(StackActions.push(destination.name, destination.params));
    }
  });

  useEffect(() => pushGateway.subscribeToOpenedNotifications(path => openPath(path)), [pushGateway]);
}
