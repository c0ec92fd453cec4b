import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../styles';

export const SHEET_EXIT_DURATION_MS = durations.medium;

/** True while the `Sheet` below plays its exit animation. */
export const IsSheetClosingContext = createContext(false);

/** Wraps a conditionally rendered sheet, and keeps it mounted with its last props until it has slid out. */
export function SheetPresence({ children }: { children: ReactNode }) {
  const reducesMotion = useReducedMotion();
  const [lastSheet, setLastSheet] = useState<ReactNode>(null);
  if (children && children !== lastSheet && !reducesMotion) setLastSheet(children);
  const isClosing = !children && lastSheet !== null;

  useEffect(() => {
    if (!isClosing) return;
    const timeout = setTimeout(() => setLastSheet(null), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return <IsSheetClosingContext value={isClosing}>{children || lastSheet}</IsSheetClosingContext>;
}

/**
 * Wraps a `sheet` route, and defers its `goBack` until the sheet has slid out.
 * `pop` and `replace` are not deferred, so that the next screen never opens over the sheet.
 */
export function SheetRoute({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const reducesMotion = useReducedMotion();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();

  useEffect(() => {
    if (reducesMotion) return;
    return navigation.addListener('beforeRemove', event => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      // With a target, the action removes this route even if another one opens during the animation.
      setDeferredAction({ ...event.data.action, target: navigation.getState()?.key });
    });
  }, [navigation, reducesMotion]);

  useEffect(() => {
    if (!deferredAction) return;
    const timeout = setTimeout(() => navigation.dispatch(deferredAction), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [deferredAction, navigation]);

  return <IsSheetClosingContext value={deferredAction !== undefined}>{children}</IsSheetClosingContext>;
}
