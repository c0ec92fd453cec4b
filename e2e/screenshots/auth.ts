import { expect, sampleUsers, test } from '../support/screenshotTest';
import { requestEmailCode } from '../support/signIn';

test('sign-in and onboarding', async ({ phone, camera }) => {
  await phone.launch(null);
  await camera.capture('auth-sign-in');
  await phone.tap('Terms', 'link');
  await camera.capture('auth-terms');
  await phone.tap('Back');

  await phone.tap('Continue with email');
  await phone.getByLabel('Email').fill('casey@example');
  await phone.tap('Send code');
  await camera.capture('auth-email-invalid');
  await phone.getByLabel('Email').fill('casey@example.com');
  await camera.captureSubmitStates('auth-email', /^\/auth\//, () => phone.tap('Send code'));
  await phone.tap('Back');

  const code = await requestEmailCode(phone, 'new.fan@example.com');
  await camera.capture('auth-code');
  await phone.getByLabel('Sign-in code').fill(code === '123456' ? '654321' : '123456');
  await expect(phone.getText(/isn't right/)).toBeVisible();
  await camera.capture('auth-code-wrong');
  await phone.getByLabel('Sign-in code').fill(code);

  await phone.getByLabel('Handle').fill('card_fan1');
  await expect(phone.getText('Available')).toBeVisible();
  await camera.capture('auth-onboarding-handle');
  await phone.tap('Continue');
  await phone.tap('Football', 'checkbox');
  await phone.tap('Volleyball', 'checkbox');
  await camera.capture('auth-onboarding-sports');
  await phone.tap('Continue');
  await phone.tap('Alum', 'radio');
  await camera.capture('auth-onboarding-flair');
});

test('launch', async ({ phone, server, camera }) => {
  await phone.page.route(`${server.url}/me`, route => route.abort());
  await phone.page.route(
    `${server.url}/me`,
    route => camera.captureSkeleton('auth-launch-loading').then(() => route.abort()),
    { times: 1 },
  );
  await phone.launch(sampleUsers.fan);
  await expect(phone.getControl('Retry')).toBeVisible();
  await camera.capture('auth-launch-error');
});
