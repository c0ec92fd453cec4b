import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

/** Removes every cached response, draft and local setting. */
export function clearUserData(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  return AsyncStorage.clear();
}
