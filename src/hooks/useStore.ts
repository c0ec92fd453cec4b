import { useSyncExternalStore } from 'react';
import type { Store } from '../utils/createStore';

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
