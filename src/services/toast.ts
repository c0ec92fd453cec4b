import { createStore } from '../utils/createStore';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const currentToast = createStore<Toast | null>(null);

/** The mounted `ToastOutlet`s of the focused route, topmost last. */
export const toastOutletIds = createStore<string[]>([]);

/** Returns a function that unregisters `outletId`. */
export function registerToastOutlet(outletId: string): () => void {
  toastOutletIds.setValue([...toastOutletIds.getValue(), outletId]);
  return () => toastOutletIds.setValue(toastOutletIds.getValue().filter(id => id !== outletId));
}

export function dismissErrorToast(): void {
  if (currentToast.getValue()?.tone === 'error') currentToast.setValue(null);
}

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  currentToast.setValue({ message, tone });
}
