import { createStore, type Store } from '../src/utils/createStore';

/** Returns a store that survives a reload. It uses sessionStorage, because signing out clears localStorage. */
export function createPreviewSetting<Value>(name: string, defaultValue: Value): Store<Value> {
  const key = `preview.${name}`;
  const storedJson = sessionStorage.getItem(key);
  const store = createStore<Value>(storedJson === null ? defaultValue : JSON.parse(storedJson));
  store.subscribe(() => sessionStorage.setItem(key, JSON.stringify(store.getValue())));
  return store;
}

export const apiBaseUrl = createPreviewSetting<string>(
  'apiBaseUrl',
  import.meta.env.VITE_API_BASE_URL,
).getValue();
export const isOffline = createPreviewSetting('isOffline', false);
export const deniesPermissions = createPreviewSetting('deniesPermissions', false);
