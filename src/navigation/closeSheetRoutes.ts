import { StackActions, type NavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Call it before opening a screen from outside the app: iOS would present one over a sheet as a second modal. */
export function closeSheetRoutes(
  navigation: NavigationContainerRef<ParamListBase>,
  isSheetRoute: (name: string) => boolean,
): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const sheetIndex = routes.findIndex(route => isSheetRoute(route.name));
  if (sheetIndex >= 0) navigation.dispatch(StackActions.pop(routes.length - sheetIndex));
}
