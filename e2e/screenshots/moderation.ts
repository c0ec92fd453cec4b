import { expect, sampleUsers, test } from '../support/screenshotTest';

const { fan, moderator } = sampleUsers;

test('queue', async ({ phone, camera }) => {
  await phone.launch(moderator, '/moderation');
  await camera.capture('moderation-reports');
  await phone.getControl('Mute').first().click();
  await camera.capture('moderation-mute');
  await phone.tap('Close sheet');
  await phone
    .getText(/LotCLarry/)
    .last()
    .scrollIntoViewIfNeeded();
  await camera.capture('moderation-reports-photo');
  await phone.tap("jersey_deals_24's profile");
  await expect(phone.getText('Can post and chat')).toBeVisible();
  await camera.capture('moderation-profile');
  await phone.tap('Back');
  for (const [label, name] of Object.entries({ Muted: 'muted', 'Blocked terms': 'terms', Log: 'log' })) {
    await phone.tap(label);
    await camera.capture(`moderation-${name}`);
    await phone.tap('Back');
  }
  await phone.tap(/^Listings/, 'tab');
  await camera.capture('moderation-listings');
  await phone.getControl('Reject').first().click();
  await camera.capture('moderation-listings-reject');
});

test('report sheet', async ({ phone, camera }) => {
  await phone.launch(fan, '/boards/tailgate');
  await phone.getText('The view from 114').click();
  await phone.tap('Thread options');
  await phone.tap('Report');
  await phone.tap('Spam or scam', 'radio');
  await camera.capture('moderation-report');
  await phone.tap('Something else', 'radio');
  await camera.capture('moderation-report-other');
});

test('query states of the other lists', async ({ phone, camera }) => {
  await camera.captureQueryStates(
    'moderation-listings',
    moderator,
    '/moderation?section=listings',
    '/pending-ticket-listings',
  );
  await camera.captureQueryStates('moderation-muted', moderator, '/moderation/muted', '/moderation/mutes');
  await camera.captureQueryStates(
    'moderation-terms',
    moderator,
    '/moderation/terms',
    '/moderation/blocked-terms',
  );
  await camera.captureQueryStates('moderation-log', moderator, '/moderation/log', '/moderation/actions');
  await phone.launch(fan, '/moderation');
  await camera.capture('moderation-locked');
});

test.describe('without content', () => {
  const newModerator = { ...moderator, role: 'moderator' } as const;
  test.use({ hasSampleSeason: false });

  test('empty states', async ({ phone, camera }) => {
    for (const path of ['', '/muted', '/terms', '/log']) {
      await phone.launch(newModerator, `/moderation${path}`);
      await camera.capture(`moderation${path.replace('/', '-')}-empty`);
    }
    await phone.relaunch('/moderation?section=listings');
    await camera.capture('moderation-listings-empty');
  });

  test('query states', async ({ camera }) => {
    await camera.captureQueryStates('moderation', newModerator, '/moderation', '/moderation/reports');
  });
});
