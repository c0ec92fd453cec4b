/** An observable value. Components read it with `useStore`. */
export interface Store<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
