import { useEffect } from 'react';
import type { StatusBarProps } from 'react-native';
import { createStore } from '../../src/utils/createStore';

/** The props of each mounted status bar, in mount order. */
export const statusBarStack = createStore<StatusBarProps[]>([]);

export function FakeStatusBar({ barStyle }: StatusBarProps) {
  useEffect(() => {
    const entry = { barStyle };
    statusBarStack.setValue([...statusBarStack.getValue(), entry]);
    return () => statusBarStack.setValue(statusBarStack.getValue().filter(other => other !== entry));
  }, [barStyle]);
  return null;
}
