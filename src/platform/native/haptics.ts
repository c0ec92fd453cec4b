import { trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../Platform';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
