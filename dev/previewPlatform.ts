import type { AppleSignIn, Connectivity, Platform } from '../src/platform';
import { fakeAppIcon } from './fakes/appIcon';
import { fakeBilling } from './fakes/billing';
import { fakeDialogs, showSystemAlert } from './fakes/dialogs';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeLinearGradient } from './fakes/FakeLinearGradient';
import { FakeStatusBar } from './fakes/FakeStatusBar';
import { fakeMediaLibrary } from './fakes/mediaLibrary';
import { fakePushGateway } from './fakes/pushGateway';
import { fakeSecureStorage } from './fakes/secureStorage';
import { apiBaseUrl, isOffline } from './previewSettings';

const fakeAppleSignIn: AppleSignIn = {
  async requestCredential() {
    const isConfirmed = await fakeDialogs.confirm({
      title: 'Sign in with Apple',
      message: "Use the preview's Apple Account for Redcrest?",
      confirmLabel: 'Continue',
    });
    return isConfirmed
      ? { identityToken: 'preview-account', authorizationCode: 'preview-code', nonce: 'preview-nonce' }
      : null;
  },
};

const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine && !isOffline.getValue());
    const subscription = new AbortController();
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    subscription.signal.addEventListener('abort', isOffline.subscribe(reportState));
    reportState();
    return () => subscription.abort();
  },
};

export const previewPlatform: Platform = {
  apiBaseUrl,
  appIcon: fakeAppIcon,
  appleSignIn: fakeAppleSignIn,
  billing: fakeBilling,
  connectivity: fakeConnectivity,
  dialogs: fakeDialogs,
  mediaLibrary: fakeMediaLibrary,
  pushGateway: fakePushGateway,
  secureStorage: fakeSecureStorage,
  hideSplashScreen() {},
  openSettings: () => showSystemAlert('Settings', "On a phone, this opens Redcrest's page in Settings."),
  setColorScheme(scheme) {
    document.body.dataset.colorScheme = scheme;
  },
  shareText: message => showSystemAlert('Share', message),
  triggerHaptic() {},
  DatePicker: FakeDatePicker,
  LinearGradient: FakeLinearGradient,
  StatusBar: FakeStatusBar,
};
