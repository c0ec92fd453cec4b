import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_HEIGHT = 700;

/** True on a phone as short as the iPhone SE, where art shrinks to keep the controls in view. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}
