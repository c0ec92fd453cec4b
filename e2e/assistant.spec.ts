import { QUESTION_INPUT_LABEL, sendQuestion, spendQuestions } from './support/assistant';
import { expect, sampleUsers, test } from './support/test';

test('acceptance 8: an eleventh question shows the cap message and calls no model', async ({
  phone,
  server,
}) => {
  await spendQuestions(server, sampleUsers.fan, 10);
  await phone.launch(sampleUsers.fan, '/assistant');
  const refusal = phone.page.waitForResponse(response => response.status() === 429);

  await sendQuestion(phone, 'Will it rain?');
  await refusal;

  await expect(phone.getText(/used all 10 of today's questions/)).toBeVisible();
  const { modelRequests } = await server.send<{ modelRequests: unknown[] }>('GET', '/dev/outbox');
  expect(modelRequests).toHaveLength(10);
});

test('a first question gets an answer that links to its source', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/assistant');
  await phone.tap('Agree and continue');

  await phone.tap('Who leads us in receiving?');
  await expect(phone.getText('9 left today')).toBeVisible();
  await phone.tap('Marcus Oyelaran');

  await expect(phone.page).toHaveURL(/players\/marcus-oyelaran/);
});

test('a question is kept while the model is down and answered on retry', async ({ phone, server }) => {
  await phone.launch(sampleUsers.fan, '/assistant');
  await phone.useDevControls(panel => panel.getByText('Make the model fail').click());
  await phone.tap('Agree and continue');

  await sendQuestion(phone, 'What is the mascot called?');
  await expect(phone.getText('The assistant is unavailable, try again')).toBeVisible();
  await expect(phone.getByLabel(QUESTION_INPUT_LABEL)).toHaveValue('What is the mascot called?');
  await server.send('PUT', '/dev/model', { isFailing: false });
  await phone.tap('Retry');

  await expect(phone.getText(/The mascot, Rusty/)).toBeVisible();
  await expect(phone.getText('9 left today')).toBeVisible();
});

test('a catch-up bullet replaces the sheet with its source', async ({ phone }) => {
  await phone.launch(sampleUsers.fan);
  await phone.tap('Catch me up');

  await phone.tap(/Football leads Lakeview/, 'link');
  await expect(phone.page).toHaveURL(/games\/football-live/);
  await phone.tap('Back');

  await expect(phone.getControl('Catch me up')).toBeVisible();
  await expect(phone.getText('While you were out')).toHaveCount(0);
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a sheet route closes after its exit animation', async ({ phone }) => {
    await phone.launch(sampleUsers.fan, '/catch-up');

    await phone.tap('Done');

    await expect(phone.getText('While you were out')).toHaveCount(0);
    await expect(phone.page).not.toHaveURL(/catch-up/);
  });
});
