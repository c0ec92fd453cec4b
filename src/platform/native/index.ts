import { Appearance, StatusBar } from 'react-native';
import type { Platform } from '../Platform';
import { getApiBaseUrl } from './apiBaseUrl';
import { appIcon } from './appIcon';
import { appleSignIn } from './appleSignIn';
import { billing } from './billing';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { triggerHaptic } from './haptics';
import { LinearGradient } from './LinearGradient';
import { mediaLibrary } from './mediaLibrary';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { openSettings } from './settings';
import { shareText } from './share';
import { hideSplashScreen } from './splashScreen';

export const nativePlatform: Platform = {
  apiBaseUrl: getApiBaseUrl(),
  appIcon,
  appleSignIn,
  billing,
  connectivity: createConnectivity(),
  dialogs,
  mediaLibrary,
  pushGateway,
  secureStorage,
  hideSplashScreen,
  openSettings,
  setColorScheme: scheme => Appearance.setColorScheme(scheme),
  shareText,
  triggerHaptic,
  DatePicker,
  LinearGradient,
  StatusBar,
};
