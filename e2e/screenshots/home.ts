import type { HomeFeed } from '../../src/api/schema';
import { sampleUsers, test } from '../support/screenshotTest';

test('Home through the season', async ({ phone, server, camera }) => {
  await phone.launch(sampleUsers.fan);
  await camera.capture('home-live');
  await phone.getText('Latest').evaluate(heading => heading.scrollIntoView());
  await camera.capture('home-latest');

  const readFeed = () => server.sendAs<HomeFeed>(sampleUsers.fan, 'GET', '/home');
  while ((await readFeed()).game?.id === 'football-live')
    await server.send('POST', '/dev/games/football-live/advance');
  await phone.launch(sampleUsers.fan);
  await camera.capture('home-next-game');

  await server.setTime('2026-10-23T15:00:00-04:00');
  await phone.launch(sampleUsers.insider);
  await camera.capture('home-football-tomorrow');

  await server.setTime('2027-07-01T12:00:00-04:00');
  await phone.launch(sampleUsers.premium);
  await camera.capture('home-off-season');
  await camera.captureQueryStates('home', sampleUsers.fan, '/', '/home');
});

test.describe('empty database', () => {
  test.use({ hasSampleSeason: false });

  test('Home without content', async ({ phone, camera }) => {
    await phone.launch({ handle: 'first_fan' });
    await camera.capture('home-empty');
  });
});
