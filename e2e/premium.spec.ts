import { expect, sampleUsers, test } from './support/test';

test('acceptance 3: a free fan can select exactly three icons, and the others show a lock', async ({
  phone,
}) => {
  await phone.launch(sampleUsers.fan, '/more');

  await phone.tap('Appearance');
  await phone.tap('Garnet icon', 'radio');

  await expect(phone.getControl(/ icon$/, 'radio')).toHaveCount(3);
  await expect(phone.getControl(/ icon, locked$/).locator('svg')).toHaveCount(3);
  await phone.useDevControls(panel => expect(panel).toContainText('Home Screen icon: garnet'));
});

test('a purchase continues to the gated item', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/premium?nextPath=/appearance');

  await phone.tap('Subscribe for $79.99 a year');

  await expect(phone.getControl(/ icon$/, 'radio')).toHaveCount(6);
  await phone.tap('Back');
  await expect(phone.getControl('Home', 'tab')).toBeVisible();
});

test('a pending purchase unlocks premium when it is approved', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/premium');
  await phone.useDevControls(panel => panel.getByLabel('Purchase outcome').selectOption('pending'));
  await phone.tap(/^Subscribe for/);
  await expect(phone.getText(/waiting for approval/)).toBeVisible();

  await phone.useDevControls(panel => panel.getByText('Approve purchase').click());

  await expect(phone.getText("You're in")).toBeVisible();
});

test('an expired subscription reverts the premium icon', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/appearance');
  await phone.tap('Turf icon, locked');
  await phone.tap(/^Subscribe for/);
  await phone.tap('Turf icon', 'radio');
  await phone.useDevControls(panel => expect(panel).toContainText('Home Screen icon: turf'));

  const notification = await phone.server.send<object>('DELETE', '/dev/app-store/entitlement');
  await phone.server.send('POST', '/billing/app-store-notifications', notification);
  await phone.launch(sampleUsers.fan, '/appearance');

  await expect(phone.getControl('Turf icon, locked')).toBeVisible();
  await phone.useDevControls(panel => expect(panel).toContainText('Home Screen icon: classic'));
});

test("restoring another account's purchase is refused with the reason", async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/premium');
  await phone.tap(/^Subscribe for/);
  await expect(phone.getText("You're in")).toBeVisible();

  await phone.launch({ handle: 'second_account' }, '/premium');
  await phone.tap('Restore purchases');

  await expect(phone.getText(/already unlocks another Redcrest account/)).toBeVisible();
});

test('deleting an account with history signs it out everywhere', async ({ phone, server }) => {
  const { accessToken } = await server.issueTokens(sampleUsers.fan);
  await phone.launch(sampleUsers.fan, '/account');

  await phone.tap('Delete account');
  await phone.getByLabel('Also delete my posts').check();
  await phone.tap('Delete my account');
  await phone.tap('Delete');

  await expect(phone.getControl('Continue with email')).toBeVisible();
  await expect(server.send('GET', '/me', undefined, accessToken)).rejects.toThrow('401');
});
