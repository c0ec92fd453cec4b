import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { REFRESH_TOKEN_KEY } from '../api/Session';
import { App } from '../App';
import {
  advanceTime,
  buildProfile,
  createMemoryStorage,
  createTestPlatform,
  FakeServer,
  testTokens,
} from '../testing';

async function openLink(path: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: `redcrest://${path}` }));
  await advanceTime();
}

test('a link closes an open sheet before it opens its screen', async () => {
  new FakeServer({
    'POST /auth/refresh': testTokens,
    'GET /me': buildProfile(),
    'GET /home': 'noResponse',
    'POST /catch-up': 'noResponse',
    'POST /me/activity': 'noResponse',
  });
  const secureStorage = createMemoryStorage({ [REFRESH_TOKEN_KEY]: 'stored' });
  render(<App platform={{ ...createTestPlatform(), secureStorage }} />);
  await advanceTime();
  await openLink('catch-up');
  expect(screen.getByText('While you were out')).toBeOnTheScreen();

  await openLink('arcade/rules');

  expect(screen.getByText('Arcade rules')).toBeOnTheScreen();
  expect(screen.queryByText('While you were out', { includeHiddenElements: true })).toBeNull();
});
