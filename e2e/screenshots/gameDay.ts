import { expect, sampleUsers, test } from '../support/screenshotTest';

test('Game Day tab', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/game-day');
  await camera.capture('gameDay-schedule');
  await phone.getText('Coming up').hover();
  await phone.page.mouse.wheel(0, 800);
  await camera.capture('gameDay-results');
  await phone.tap('See all');
  await phone.tap('Results', 'tab');
  await camera.capture('gameDay-all-games');
  await phone.tap('Back');
  await phone.tap('AP Top 25', 'tab');
  await camera.capture('gameDay-poll');
  await phone.tap('Volleyball');
  await camera.capture('gameDay-poll-empty');
  await camera.captureQueryStates('gameDay-schedule', sampleUsers.fan, '/game-day', '/game-day');
});

test('game page', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/games/football-live');
  await camera.capture('gameDay-game-live');
  await phone.tap('Weather', 'tab');
  await camera.capture('gameDay-game-weather');
  for (const name of ['next', 'tba', 'last', 'postponed', 'canceled']) {
    await phone.relaunch(`/games/football-${name}`);
    await phone.tap(name === 'tba' ? 'Weather' : 'Standings', 'tab');
    await camera.capture(`gameDay-game-${name}`);
  }
  await camera.captureQueryStates(
    'gameDay-game',
    sampleUsers.fan,
    '/games/football-live',
    '/games/football-live',
  );
});

test('scorekeeping', async ({ phone, camera, server }) => {
  await phone.launch(sampleUsers.insider, '/games/mens-basketball-9/score');
  await camera.capture('gameDay-score-basketball');
  await phone.relaunch('/games/football-live');
  await phone.tap('Keep score');
  await phone.tap('Add 6 for Cardinals');
  await camera.capture('gameDay-score-football');
  await phone.tap('Publish');
  await phone.tap('Release to the feed');
  await camera.capture('gameDay-score-release');
  await server.setTime('2026-10-16T19:12:00Z');
  await phone.relaunch('/games/football-live');
  await expect(phone.getText(/^Updated \d+m ago/)).toBeVisible();
  await camera.capture('gameDay-game-stale');
});

test('query states', async ({ phone, camera }) => {
  const { fan, insider } = sampleUsers;
  const gamePath = '/games/football-next';
  await camera.captureQueryStates('gameDay-all-games', fan, '/sports/football/games', '/games');
  await camera.captureQueryStates(
    'gameDay-standings',
    fan,
    `${gamePath}?segment=Standings`,
    `${gamePath}/preview`,
  );
  await camera.captureQueryStates(
    'gameDay-weather',
    fan,
    `${gamePath}?segment=Weather`,
    `${gamePath}/preview`,
  );
  await camera.captureQueryStates('gameDay-score', insider, `${gamePath}/score`, gamePath);
  await camera.captureQueryStates('gameDay-poll', fan, '/game-day', '/game-day', () =>
    phone.tap('AP Top 25', 'tab'),
  );
  await phone.launch(fan, `${gamePath}/score`);
  await camera.capture('gameDay-score-locked');
});

test.describe('without a season', () => {
  test.use({ hasSampleSeason: false });

  test('empty Game Day tab', async ({ phone, camera }) => {
    await phone.launch({ handle: 'new_fan' }, '/game-day');
    await camera.capture('gameDay-schedule-empty');
    await phone.relaunch('/sports/football/games');
    await camera.capture('gameDay-all-games-empty');
  });
});
