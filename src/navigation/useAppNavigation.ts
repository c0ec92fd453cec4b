import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from './types';

/** From a `sheet` route, go onward with `replace`: iOS would present a pushed screen as a second modal. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
