import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver speak `message` when it appears or changes. On iOS, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
