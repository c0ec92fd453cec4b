import type { AppIcon } from '../../src/platform';
import { createPreviewSetting } from '../previewSettings';

export const currentIconId = createPreviewSetting('iconId', 'classic');

export const fakeAppIcon: AppIcon = {
  getIconId: async () => currentIconId.getValue(),
  setIconId: async iconId => currentIconId.setValue(iconId),
};
