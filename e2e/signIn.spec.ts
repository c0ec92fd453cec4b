import { requestEmailCode } from './support/signIn';
import { expect, sampleUsers, test } from './support/test';

test('acceptance 1: a new fan signs in, picks a handle and starts with 0 coins and no streak', async ({
  phone,
}) => {
  await phone.launch(null);
  await phone.getByLabel('Sign-in code').fill(await requestEmailCode(phone, 'new.fan@example.com'));
  await phone.getByLabel('Handle').fill('card_fan1');
  await phone.tap('Continue');
  await phone.tap('Football', 'checkbox');
  await phone.tap('Continue');
  await phone.tap('Alum', 'radio');
  await phone.tap("Let's go");

  await expect(phone.getControl('Home', 'tab')).toHaveAttribute('aria-selected', 'true');
  await phone.tap('More', 'tab');
  await expect(phone.getText('card_fan1')).toBeVisible();
  await expect(phone.getText('0 coins · 0 day streak')).toBeVisible();
});

test('Sign in with Apple leads a new fan to onboarding', async ({ phone }) => {
  await phone.launch(null);

  await phone.tap('Sign in with Apple');
  await phone.tap('Continue');

  await expect(phone.getText('Pick your handle')).toBeVisible();
});

test('the session survives a restart months later', async ({ phone, server }) => {
  await phone.launch(sampleUsers.fan, '/more');
  await expect(phone.getText(sampleUsers.fan.handle)).toBeVisible();

  await server.setTime('2027-02-01T12:00:00-05:00');
  await phone.relaunch('/more');

  await expect(phone.getText(/ · 0 day streak$/)).toBeVisible();
});
