import { createStore } from '../utils/createStore';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const currentToast = createStore<Toast | null>(null);

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  currentToast.setValue({ message, tone });
}
