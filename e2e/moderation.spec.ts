import type { Thread } from '../src/api/schema';
import { expect, sampleUsers, test } from './support/test';
import type { TestServer, TestUser } from './support/TestServer';

const THREAD_TITLE = 'Cheap jerseys';

const author: TestUser = { handle: 'jersey_seller' };
const reader: TestUser = { handle: 'card_fan1' };
const moderator: TestUser = { handle: 'test_mod', role: 'moderator' };

// The end of a mute is shown in the phone's time zone.
test.use({ timezoneId: 'America/New_York' });

/** Returns the thread's deep link. */
async function createThread(server: TestServer, title: string, reportCount = 0): Promise<string> {
  const { id } = await server.sendAs<Thread>(author, 'POST', '/boards/tailgate/threads', { title, body: '' });
  for (let index = 0; index < reportCount; index++) {
    await server.sendAs({ handle: `reporter_${index}` }, 'POST', '/reports', {
      targetId: id,
      reason: 'Spam',
    });
  }
  return `/threads/${id}`;
}

test.describe('on an empty board', () => {
  test.use({ hasSampleSeason: false });

  test('acceptance 11: a thread with three reports is not listed', async ({ phone, server }) => {
    await createThread(server, 'Parking tips');
    await phone.launch({ handle: 'third_reporter' }, await createThread(server, THREAD_TITLE, 2));
    await phone.tap('Thread options');
    await phone.tap('Report');
    await phone.tap('Spam or scam', 'radio');
    await phone.tap('Send report');
    await expect(phone.getText('Thanks. A moderator will take a look.')).toBeVisible();

    await phone.launch(reader, '/boards/tailgate');

    await expect(phone.getText('Parking tips')).toBeVisible();
    await expect(phone.getText(THREAD_TITLE)).toHaveCount(0);
  });

  test('approving a hidden thread lists it again', async ({ phone, server }) => {
    await createThread(server, THREAD_TITLE, 3);
    await phone.launch(moderator, '/moderation');
    await expect(phone.getText('Hidden from fans')).toBeVisible();
    await phone.tap('Approve');
    await expect(phone.getControl('Reports, 0 waiting', 'tab')).toBeVisible();

    await phone.launch(reader, '/boards/tailgate');

    await expect(phone.getText(THREAD_TITLE)).toBeVisible();
  });

  test('a moderator removes a thread and mutes its author, who sees until when', async ({
    phone,
    server,
  }) => {
    const otherThreadPath = await createThread(server, 'Parking tips');
    const reportedThreadPath = await createThread(server, THREAD_TITLE, 1);
    await phone.launch(moderator, '/moderation');
    await phone.tap('Mute');
    await phone.tap('7 days');
    await phone.tap(/^Mute until Oct 23/);
    await expect(phone.getText(/^Muted until Oct 23/)).toBeVisible();
    await phone.tap('Remove');
    await phone.tap('Remove for everyone');
    await expect(phone.getText('No open reports')).toBeVisible();

    await phone.launch(author, otherThreadPath);
    await expect(phone.getText(/^You're muted until Oct 23/)).toBeVisible();
    await phone.relaunch(reportedThreadPath);
    await expect(phone.getText('Not available')).toBeVisible();
  });

  test('a moderator blocks a term and allows it again, and the log has both', async ({ phone }) => {
    await phone.launch(moderator, '/moderation');
    await phone.tap('Blocked terms');
    await phone.getByLabel('Word or phrase').fill('Promo Code');
    await phone.tap('Block');
    await phone.tap('Allow promo code');
    await phone.tap('Allow it');
    await expect(phone.getText('No blocked terms')).toBeVisible();

    await phone.tap('Back');
    await phone.tap('Log');

    await expect(phone.getText(/^test_mod (blocked a term|allowed a term again)$/)).toHaveCount(2);
  });
});

test('a moderator approves a listing in the queue', async ({ phone, server }) => {
  const { items } = await server.sendAs<{ items: Thread[] }>(moderator, 'GET', '/pending-ticket-listings');
  await phone.launch(moderator, '/moderation');
  await phone.tap(`Listings, ${items.length} waiting`, 'tab');
  await expect(phone.getControl('Reject').first()).toBeVisible();
  await phone.getControl('Approve').first().click();
  await expect(phone.getControl(`Listings, ${items.length - 1} waiting`, 'tab')).toBeVisible();

  await phone.launch(sampleUsers.insider, `/threads/${items[0].id}`);

  await expect(phone.getText(items[0].listing?.faceValueNote ?? '')).toBeVisible();
});
