import { createContext, useContext } from 'react';

/** The height of the home indicator's inset when it directly follows a `Screen`'s content, and otherwise 0. */
export const BottomEdgeInsetContext = createContext(0);

/** Returns the props that let a screen's list scroll under the home indicator, and come to rest above it. */
export function useBottomEdgeScroll() {
  const inset = useContext(BottomEdgeInsetContext);
  return { style: { marginBottom: -inset }, contentContainerStyle: { paddingBottom: inset } };
}
