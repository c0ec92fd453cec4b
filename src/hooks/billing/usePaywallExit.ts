import { useIsFocused, useLinkTo, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useInvalidateQueries } from '../api';
import { useProfile } from '../profile/useProfile';

/** Continues to `nextPath` when the user becomes premium. Returns the function that does so on request. */
export function usePaywallExit(nextPath: string | undefined): () => void {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const isFocused = useIsFocused();
  const invalidateQueries = useInvalidateQueries();
  const { triggerHaptic } = usePlatform();
  const { isPremium } = useProfile();
  const wasPremium = useRef(isPremium);

  const exitPaywall = useCallback(() => {
    navigation.goBack();
    try {
      if (nextPath) linkTo(nextPath);
    } catch {
      // A deep link can supply a `nextPath` that matches no route. The previous screen then stays open.
    }
  }, [navigation, linkTo, nextPath]);

  useEffect(() => {
    // The paywall opens for a premium profile only when that profile may be out of date.
    if (wasPremium.current) void invalidateQueries('/me');
  }, [invalidateQueries]);

  useEffect(() => {
    if (!isFocused || wasPremium.current === isPremium) return;
    wasPremium.current = isPremium;
    if (!isPremium) return;
    triggerHaptic('success');
    if (!nextPath) return;
    showToast('Welcome to Premium');
    exitPaywall();
  }, [isFocused, isPremium, nextPath, exitPaywall, triggerHaptic]);

  return exitPaywall;
}
