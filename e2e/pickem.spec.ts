import { expectBalance } from './support/arcade';
import type { Phone } from './support/Phone';
import {
  finishGame,
  getAnswerOption,
  getTeamOption,
  listRankedMatchups,
  resolvePrediction,
  savePick,
} from './support/pickem';
import { expect, sampleUsers, test } from './support/test';

const fan = { handle: 'card_fan1' };

/** Moves the server's clock while the next request to `urlPattern` is on its way. */
async function delayRequestUntil(phone: Phone, urlPattern: string, arrivalTime: string): Promise<void> {
  await phone.page.route(
    urlPattern,
    route => phone.server.setTime(arrivalTime).then(() => route.continue()),
    { times: 1 },
  );
}

test('picks survive a reload, and the winning one pays 15 coins', async ({ phone, server }) => {
  const [{ game: wonGame }, { game: lostGame }] = await listRankedMatchups(server);
  await phone.launch(fan, '/arcade/pickem');
  for (const team of [wonGame.away, wonGame.home, lostGame.away])
    await savePick(phone, getTeamOption(phone, team));

  await phone.launch(fan, '/arcade/pickem');
  await expect(phone.getText('2 of 10 picked')).toBeVisible();
  await finishGame(server, wonGame.id);
  await finishGame(server, lostGame.id);

  await expect(phone.getControl(new RegExp(`^${wonGame.homeTeam}, your pick, right`))).toBeVisible();
  await expect(phone.getControl(new RegExp(`^${lostGame.awayTeam}, your pick, wrong`))).toBeVisible();
  await expectBalance(phone, 15);
});

test('settled coins are announced once, on the next Arcade visit', async ({ phone, server }) => {
  const [{ id, game }] = await listRankedMatchups(server);
  await server.sendAs(fan, 'PUT', `/arcade/pickem/${id}/pick`, { teamId: game.home.id });
  await finishGame(server, game.id);

  const dismissal = phone.page.waitForResponse('**/arcade/announcements/dismissals');
  await phone.launch(fan, '/arcade');
  await expect(phone.getText('+15 coins')).toBeVisible();
  await dismissal;

  await phone.launch(fan, '/arcade');
  await phone.getControl(/^Pick'em, 1 of 10 picked/).click({ trial: true });
  await expect(phone.getText('+15 coins')).toHaveCount(0);
});

test('a pick that arrives after the lock is refused and rolled back', async ({ phone, server }) => {
  const [{ game, locksAt }] = await listRankedMatchups(server);
  await phone.launch(fan, '/arcade/pickem');
  await delayRequestUntil(phone, '**/pick', locksAt);

  await getTeamOption(phone, game.home).click();

  await expect(phone.getText('That game has closed.')).toBeVisible();
  await expect(phone.getControl(/your pick/)).toHaveCount(0);
});

test('predictions survive a reload, and the right one pays 50 coins', async ({ phone, server }) => {
  await phone.launch(fan, '/arcade/predictions');
  for (const label of ['8 or fewer', '11 or more', 'In the playoff'])
    await savePick(phone, getAnswerOption(phone, label));

  await phone.launch(fan, '/arcade/predictions');
  await expect(phone.getControl('11 or more, your choice')).toBeVisible();
  await resolvePrediction(server, '11 or more');
  await resolvePrediction(server, 'In another bowl');
  await phone.launch(fan, '/arcade/predictions');

  await expect(phone.getControl(/^11 or more, right answer/)).toBeVisible();
  await expect(phone.getControl(/^In the playoff, wrong answer/)).toBeVisible();
  await expectBalance(phone, 50);
});

test('a prediction that arrives after the lock is refused and rolled back', async ({ phone }) => {
  await phone.launch(fan, '/arcade/predictions');
  await delayRequestUntil(phone, '**/answer', '2026-10-19T12:00:00-04:00');

  await phone.tap('11 or more');

  await expect(phone.getText('That game has closed.')).toBeVisible();
  await expect(phone.getControl(/your choice/)).toHaveCount(0);
});

test('picks and predictions are disabled offline', async ({ phone, server }) => {
  const [{ game }] = await listRankedMatchups(server);
  const optionsByPath = {
    '/arcade/pickem': getTeamOption(phone, game.home),
    '/arcade/predictions': getAnswerOption(phone, '11 or more'),
  };
  for (const [path, option] of Object.entries(optionsByPath)) {
    await phone.launch(fan, path);
    await expect(option).toBeEnabled();

    await phone.setOffline(true);

    await expect(option).toBeDisabled();
    await expect(phone.getText("You're offline. Reconnect to play.")).toBeVisible();
    await phone.setOffline(false);
  }
});

test('staff publish, edit, resolve and correct a prediction', async ({ phone }) => {
  const question = 'Who wins the rivalry game?';
  await phone.launch(sampleUsers.insider, '/manage-predictions');
  await phone.tap('New question');
  await phone.getByLabel('Question').fill(question);
  await phone.getByLabel('Option 1').fill('Cardinals');
  await phone.getByLabel('Option 2').fill('Mesa');
  await phone.tap('Publish question');

  await phone.tap(`Edit: ${question}`);
  await phone.getByLabel('Option 2').fill('Bayou');
  await phone.tap('Save changes');

  await phone.tap(`Resolve: ${question}`);
  await phone.tap('Cardinals');
  await phone.tap('Confirm and pay out');
  await phone.tap(`Change result: ${question}`);
  await phone.tap('Bayou');
  await phone.tap('Correct the result');

  await expect(phone.getText('Result: Bayou')).toBeVisible();
});
