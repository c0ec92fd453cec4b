import type { LegalDocumentId } from '../../assets/legalDocuments';
import { EmailCodeScreen } from '../../screens/auth/EmailCodeScreen';
import { EmailScreen } from '../../screens/auth/EmailScreen';
import { OnboardingScreen } from '../../screens/auth/OnboardingScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { LegalScreen } from '../../screens/legal/LegalScreen';

export type AuthParamList = {
  SignIn: undefined;
  Email: undefined;
  EmailCode: { email: string };
  Onboarding: undefined;
  Legal: { documentId: LegalDocumentId };
};

export const legalRoutes = {
  Legal: { component: LegalScreen, path: 'legal/:documentId' },
};

export const signedOutRoutes = {
  SignIn: { component: SignInScreen, path: '' },
  Email: { component: EmailScreen, path: 'email' },
  EmailCode: { component: EmailCodeScreen },
  ...legalRoutes,
};

export const onboardingRoutes = {
  Onboarding: { component: OnboardingScreen, path: '' },
};
