import { screen } from '@testing-library/react-native';
import {
  buildProfile,
  pressControl,
  ProblemResponse,
  renderScreen,
  testOnPhone,
  testTokens,
  typeText,
} from '../../testing';
import { LegalScreen } from '../legal/LegalScreen';
import { EmailCodeScreen } from './EmailCodeScreen';
import { EmailScreen } from './EmailScreen';
import { LaunchScreen } from './LaunchScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInScreen } from './SignInScreen';

const email = 'fan@example.com';

testOnPhone(LaunchScreen);
testOnPhone(SignInScreen);
testOnPhone(EmailScreen);
testOnPhone(EmailCodeScreen, { params: { email } });
testOnPhone(OnboardingScreen);
testOnPhone(LegalScreen, { params: { documentId: 'terms' } });

test('an Apple credential is sent to the server', async () => {
  const credential = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };
  const { server, platform } = await renderScreen(SignInScreen, {
    responses: { 'POST /auth/apple': testTokens },
  });
  jest.mocked(platform.appleSignIn.requestCredential).mockResolvedValue(credential);

  await pressControl('Sign in with Apple');

  expect(server.getRequests('POST /auth/apple')[0]?.body).toEqual(credential);
});

test('a malformed email is flagged beside the field', async () => {
  await renderScreen(EmailScreen);

  await typeText('Email', 'fan@example');
  await pressControl('Send code');

  expect(screen.getByText("That doesn't look like an email address.")).toBeOnTheScreen();
});

test('a failed code request keeps the typed email', async () => {
  await renderScreen(EmailScreen, { responses: { 'POST /auth/email/request': 'networkError' } });

  await typeText('Email', email);
  await pressControl('Send code');

  expect(screen.getByText(/can't reach Redcrest/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

test('the sixth digit submits the code', async () => {
  const { server } = await renderScreen(EmailCodeScreen, {
    params: { email },
    responses: { 'POST /auth/email/verify': testTokens },
  });

  await typeText('Sign-in code', '12345');
  await typeText('Sign-in code', '123456');

  expect(server.getRequests('POST /auth/email/verify').map(({ body }) => body)).toEqual([
    { email, code: '123456' },
  ]);
});

test('an unavailable handle blocks the first step', async () => {
  await renderScreen(OnboardingScreen, { responses: { 'GET /handles/{handle}': { available: false } } });

  await typeText('Handle', 'card_fan1');

  expect(screen.getByText("That handle isn't available.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

async function completeOnboarding(reply: ProblemResponse | ReturnType<typeof buildProfile>) {
  const view = await renderScreen(OnboardingScreen, {
    responses: { 'GET /handles/{handle}': { available: true }, 'PATCH /me': reply },
  });
  await typeText('Handle', 'card_fan1');
  await pressControl('Continue');
  await pressControl('Volleyball', 'checkbox');
  await pressControl('Continue');
  await pressControl('Alum', 'radio');
  await pressControl("Let's go");
  return view;
}

test('onboarding saves all three choices at once', async () => {
  const { server } = await completeOnboarding(buildProfile());

  expect(server.getRequests('PATCH /me')[0]?.body).toEqual({
    handle: 'card_fan1',
    favoriteSportIds: ['volleyball'],
    flairId: 'alum',
  });
});

test('a handle taken during onboarding returns to the first step', async () => {
  await completeOnboarding(new ProblemResponse(409, 'handle_taken'));

  expect(screen.getByDisplayValue('card_fan1')).toBeOnTheScreen();
});
