import { screen } from '@testing-library/react-native';
import type { Game } from '../../api/schema';
import {
  pressControl,
  renderScreen,
  testOnPhone,
  typeText,
  type FakeServer,
  type RenderOptions,
} from '../../testing';
import { buildGame } from '../../testing/gameFixtures';
import { ScorekeepingScreen } from './ScorekeepingScreen';

function buildOptions(overrides: Partial<Game> = {}): RenderOptions {
  const game = buildGame({ status: 'live', ...overrides });
  return {
    params: { gameId: game.id },
    profile: { role: 'insider' },
    responses: {
      'GET /games/{gameId}': game,
      'PUT /games/{gameId}/override': ({ body }) => ({ ...game, ...(body as object), isOverridden: true }),
      'DELETE /games/{gameId}/override': { ...game, isOverridden: false },
    },
  };
}

async function publishChanges(server: FakeServer): Promise<unknown[]> {
  await pressControl('Publish');
  return server.getRequests('PUT /games/{gameId}/override').map(request => request.body);
}

testOnPhone(ScorekeepingScreen, buildOptions({ isOverridden: true }));

test('publishing sends the whole scoreboard', async () => {
  const { server } = await renderScreen(ScorekeepingScreen, buildOptions({ awayScore: 1 }));
  await pressControl('Add 6 for Cardinals');
  await pressControl('Take 1 from Lakeview');
  await pressControl('Q2');
  await typeText('Clock', '842');
  await pressControl('Lakeview ball', 'tab');

  expect(await publishChanges(server)).toEqual([
    {
      status: 'live',
      homeScore: 6,
      awayScore: 0,
      period: 'Q2',
      clock: '8:42',
      down: 1,
      distance: 10,
      possession: 'away',
    },
  ]);
});

test('scoring in a scheduled game starts it', async () => {
  const { server } = await renderScreen(ScorekeepingScreen, buildOptions({ status: 'scheduled' }));

  await pressControl('Add 3 for Cardinals');

  expect(await publishChanges(server)).toMatchObject([{ status: 'live' }]);
});

test('a final is not published when the confirmation is declined', async () => {
  const { server, platform } = await renderScreen(ScorekeepingScreen, buildOptions());
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Final');

  expect(await publishChanges(server)).toEqual([]);
});

test('a clock with more than 59 seconds cannot be published', async () => {
  await renderScreen(ScorekeepingScreen, buildOptions());

  await typeText('Clock', '875');

  expect(screen.getByText('Seconds go up to 59.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a failed publish keeps the changes', async () => {
  const { server } = await renderScreen(ScorekeepingScreen, buildOptions());
  server.setResponses({ 'PUT /games/{gameId}/override': 'networkError' });
  await pressControl('Add 6 for Cardinals');

  await publishChanges(server);

  expect(screen.getByLabelText('Cardinals 6')).toBeVisible();
});

test('releasing hands the game back to the feed', async () => {
  await renderScreen(ScorekeepingScreen, buildOptions({ isOverridden: true }));

  await pressControl('Release to the feed');

  expect(screen.getByText('Publishing pauses the feed for this game.')).toBeVisible();
});

test('a fan who follows a link here gets no controls', async () => {
  await renderScreen(ScorekeepingScreen, { ...buildOptions(), profile: { role: 'fan' } });

  expect(screen.getByText('Staff only')).toBeVisible();
});
