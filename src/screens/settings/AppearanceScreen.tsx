import type { ProfileInput } from '../../api/schema';
import { AppIconPicker } from '../../components/settings/AppIconPicker';
import { FramePicker } from '../../components/settings/FramePicker';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { OfflineNotice, Screen, SectionHeader } from '../../components/ui';
import { useProfile, useUpdateProfile } from '../../hooks/profile/useProfile';
import { usePlatform } from '../../platform';

export function AppearanceScreen() {
  const { triggerHaptic } = usePlatform();
  const updateProfile = useUpdateProfile();
  const pendingChange = updateProfile.isPending ? updateProfile.variables : undefined;
  const { isPremium, iconId, themeId, frameId = null } = { ...useProfile(), ...pendingChange };

  function saveAppearance(change: ProfileInput) {
    // Overlapping responses could arrive out of order and leave the earlier choice on screen.
    if (updateProfile.isPending) return;
    triggerHaptic('selection');
    updateProfile.mutate(change);
  }

  return (
    <Screen title="Appearance">
      <OfflineNotice action="change your appearance" />
      <SectionHeader title="App icon" />
      <AppIconPicker value={iconId} isPremium={isPremium} onChange={id => saveAppearance({ iconId: id })} />
      <SectionHeader title="Theme" />
      <ThemePicker value={themeId} isPremium={isPremium} onChange={id => saveAppearance({ themeId: id })} />
      <SectionHeader title="Profile frame" />
      <FramePicker value={frameId} isPremium={isPremium} onChange={id => saveAppearance({ frameId: id })} />
    </Screen>
  );
}
