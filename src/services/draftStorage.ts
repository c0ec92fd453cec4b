import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'draft:';

export async function loadDraft<Draft>(key: string): Promise<Draft | null> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + key);
  return json === null ? null : (JSON.parse(json) as Draft);
}

export function saveDraft(key: string, draft: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(draft));
}

export function deleteDraft(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}
