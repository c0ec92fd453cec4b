import type { AppIcon } from '../Platform';
import NativeAppIcon from './specs/NativeAppIcon';

const PRIMARY_ICON_ID = 'classic';

export const appIcon: AppIcon = {
  async getIconId() {
    return (await NativeAppIcon.getAlternateIconName()) ?? PRIMARY_ICON_ID;
  },

  async setIconId(iconId) {
    // iOS announces a change with an alert, so a redundant one is skipped.
    if (iconId === (await appIcon.getIconId())) return;
    await NativeAppIcon.setAlternateIconName(iconId === PRIMARY_ICON_ID ? null : iconId);
  },
};
