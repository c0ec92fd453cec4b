import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

const STORAGE_KEY = 'word:highContrast';

/** Passes the setting to every tile and key. */
export const HighContrastContext = createContext(false);

export function useStoredHighContrast(): boolean {
  const { data } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
    networkMode: 'always',
  });
  return data ?? false;
}

export function useSaveHighContrast() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) => AsyncStorage.setItem(STORAGE_KEY, String(isEnabled)),
    onMutate: isEnabled => void queryClient.setQueryData([STORAGE_KEY], isEnabled),
  });
}
