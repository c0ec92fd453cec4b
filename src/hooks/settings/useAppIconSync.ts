import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../platform';
import { useProfile } from '../profile/useProfile';

/** Keeps the Home Screen icon equal to the profile's, which also reverts it when premium lapses. */
export function useAppIconSync(): void {
  const { appIcon } = usePlatform();
  const { iconId } = useProfile();
  useEffect(() => {
    // iOS rejects the change unless the app is active, so each activation retries.
    const applyIcon = () => void appIcon.setIconId(iconId).catch(() => {});
    applyIcon();
    const subscription = AppState.addEventListener('change', state => state === 'active' && applyIcon());
    return () => subscription.remove();
  }, [appIcon, iconId]);
}
