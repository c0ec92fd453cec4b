import { sendQuestion, spendQuestions } from '../support/assistant';
import { expect, sampleUsers, test } from '../support/screenshotTest';

test('assistant', async ({ phone, server, camera }) => {
  await phone.launch(sampleUsers.fan, '/assistant');
  await camera.capture('assistant-first-use');
  await phone.tap('Agree and continue');
  await camera.capture('assistant-empty');
  await phone.tap('What should I know about Lakeview?');
  await expect(phone.getText('9 left today')).toBeVisible();
  await camera.capture('assistant-answer');

  await server.send('PUT', '/dev/model', { isFailing: true });
  await sendQuestion(phone, 'What is the Copper Kettle rivalry?');
  await expect(phone.getControl('Retry')).toBeVisible();
  await camera.capture('assistant-unavailable');

  await server.send('PUT', '/dev/model', { isFailing: false });
  await phone.page.route(
    `${server.url}/assistant/messages`,
    route => camera.capture('assistant-typing').then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap('Retry');
  await expect(phone.getText('8 left today')).toBeVisible();
  await phone.tap('The Lakeview rivalry');
  await camera.capture('assistant-history-note');

  await camera.captureQueryStates(
    'assistant-history-note',
    sampleUsers.fan,
    '/assistant',
    /^\/history-notes\//,
    () => phone.tap('The Lakeview rivalry'),
  );
  await camera.captureQueryStates('assistant', sampleUsers.fan, '/assistant', '/assistant/messages');
  await spendQuestions(server, sampleUsers.fan, 8);
  await phone.launch(sampleUsers.fan, '/assistant');
  await camera.capture('assistant-limit');
});

test('catch-up', async ({ phone, server, camera }) => {
  await phone.launch(sampleUsers.fan);
  await phone.tap('Catch me up');
  await camera.capture('assistant-catch-up');
  await phone.tap('Done');

  await phone.page.route(
    `${server.url}/catch-up`,
    route => camera.captureSkeleton('assistant-catch-up-loading').then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Catch me up');
  await expect(phone.getControl('Retry')).toBeVisible();
  await camera.capture('assistant-catch-up-error');
  await phone.setOffline(true);
  await phone.relaunch('/catch-up');
  await expect(phone.getText("You're offline")).toBeVisible();
  await camera.capture('assistant-catch-up-offline');
  await phone.setOffline(false);

  // Two steps end the live game, which would otherwise be listed.
  await server.send('POST', '/dev/games/football-live/advance');
  await server.send('POST', '/dev/games/football-live/advance');
  await server.sendAs(sampleUsers.fan, 'POST', '/me/activity');
  await server.setTime('2026-10-16T17:00:00-04:00');
  await phone.launch(sampleUsers.fan);
  await phone.tap('Catch me up');
  await expect(phone.getText("You're all caught up")).toBeVisible();
  await camera.capture('assistant-catch-up-empty');
});
