import type { ArcadeOverview } from '../src/api/schema';
import { expectBalance } from './support/arcade';
import { answerShowdown, playShowdown, playShowdownAs } from './support/showdown';
import { expect, test } from './support/test';

const fan = { handle: 'card_fan1' };
const opponent = { handle: 'rival_fan' };

test.use({ hasSampleSeason: false });

test('a won quick match pays 25 coins and is not announced again', async ({ phone, server }) => {
  await playShowdownAs(server, opponent, 3);
  await phone.launch(fan, '/arcade');
  await phone.tap(/^Showdown/);

  await phone.tap('Quick match');
  await playShowdown(phone, [true, true, false, true, true]);
  await phone.tap('See results');

  await expect(phone.getText('You won')).toBeVisible();
  await expectBalance(phone, 25);
  await expect
    .poll(async () => (await server.sendAs<ArcadeOverview>(fan, 'GET', '/arcade')).announcements)
    .toEqual([]);
});

test('a challenge resumes mid-question after a reload and ends in a loss', async ({
  phone,
  server,
  openPhone,
}) => {
  const opponentPhone = await openPhone();
  await server.issueTokens(opponent);
  await phone.launch(fan, '/arcade/showdown');
  await phone.tap('Challenge a fan');
  await phone.getByLabel('Search by handle').fill('RIV');
  await phone.tap('Challenge rival_fan');
  await playShowdown(phone, [true]);
  await opponentPhone.launch(opponent, '/arcade/showdown');
  await opponentPhone.tap('Play card_fan1');
  await expect(opponentPhone.getControl('Start the clock')).toBeVisible();
  await playShowdownAs(server, opponent, 4);
  await phone.tap('Next question');
  await expect(phone.getByLabel(/seconds left$/)).toBeVisible();

  await phone.relaunch('/arcade/showdown/matches/showdown-2026-10-16');
  await answerShowdown(phone, 1, true);
  await playShowdown(phone, [false, false, false], 2);
  await phone.tap('See results');

  await expect(phone.getText('You lost')).toBeVisible();
  await expect(phone.getByLabel(/You, 2 right .* rival_fan, 4 right/)).toBeVisible();
  await expectBalance(phone, 0);
});

test("a move after midnight is refused, and the new day's showdown is offered", async ({ phone, server }) => {
  await phone.launch(fan, '/arcade/showdown');
  await phone.tap('Quick match');
  await phone.page.route(
    '**/answers',
    route => server.setTime('2026-10-17T00:00:05-04:00').then(() => route.continue()),
    { times: 1 },
  );

  await playShowdown(phone, [true]);
  await expect(phone.getText('That game has closed.')).toBeVisible();
  await phone.tap("Play today's game");

  await expect(phone.getControl('Quick match')).toBeEnabled();
});

test('the lobby is disabled offline, with the notice', async ({ phone }) => {
  await phone.launch(fan, '/arcade/showdown');
  await expect(phone.getControl('Quick match')).toBeEnabled();

  await phone.setOffline(true);

  await expect(phone.getControl('Quick match')).toBeDisabled();
  await expect(phone.getText("You're offline. Reconnect to play.")).toBeVisible();
});
