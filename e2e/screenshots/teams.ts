import { sampleUsers, test } from '../support/screenshotTest';

test('rosters and players', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/teams');
  await camera.capture('teams-roster');
  await phone.getByLabel('Search the roster').fill('zzz');
  await camera.capture('teams-roster-no-match');
  await phone.tap('Depth chart', 'tab');
  await camera.capture('teams-depth-chart');
  await phone
    .getControl(/Starter/)
    .first()
    .click();
  await camera.capture('teams-player-quarterback');

  await phone.relaunch('/players/marcus-oyelaran');
  await camera.capture('teams-player');
  await phone.getByLabel(/^Hometown/).scrollIntoViewIfNeeded();
  await camera.capture('teams-player-bio');

  await phone.relaunch('/teams');
  await phone.getByLabel('Search the roster').fill('rb 36');
  await phone.tap(/Running Back/);
  await camera.capture('teams-player-no-stats');
});

test('recruiting board', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/recruiting');
  await camera.capture('teams-recruiting-locked');

  await phone.launch(sampleUsers.insider, '/recruiting');
  await camera.capture('teams-recruiting-insider');
  await phone.tap('Edit Jaylen Thornquist');
  await phone.getControl('Remove from the board').scrollIntoViewIfNeeded();
  await camera.capture('teams-recruiting-edit');
  await phone.tap('Back');
  await phone.tap('Add prospect');
  await phone.tap('Add to the board');
  await camera.capture('teams-recruiting-new-invalid');
});

test('query states', async ({ phone, camera }) => {
  const playerPath = '/players/marcus-oyelaran';
  await camera.captureQueryStates('teams-roster', sampleUsers.fan, '/teams', '/sports/football/roster');
  await camera.captureQueryStates('teams-player', sampleUsers.fan, playerPath, playerPath);
  await camera.captureQueryStates('teams-recruiting', sampleUsers.premium, '/recruiting', '/prospects');
  await camera.captureQueryStates(
    'teams-recruiting-edit',
    sampleUsers.insider,
    '/recruiting',
    /^\/prospects\//,
    () => phone.tap('Edit Jaylen Thornquist'),
  );

  await phone.setOffline(true);
  await phone.relaunch(playerPath);
  await camera.capture('teams-player-offline-uncached');
});

test.describe('without data', () => {
  test.use({ hasSampleSeason: false });

  test('empty states', async ({ phone, camera }) => {
    await phone.launch(sampleUsers.fan, '/teams');
    await camera.capture('teams-roster-empty');
    await phone.tap('Recruiting board');
    await camera.capture('teams-recruiting-empty');
  });
});
