import { createMemoryStorage } from '../testing/createTestPlatform';
import { FakeServer, ProblemResponse, type Responses } from '../testing/FakeServer';
import { buildProfile, testTokens } from '../testing/fixtures';
import { createApiClient } from './createApiClient';
import { REFRESH_TOKEN_KEY } from './Session';

const unauthenticated = new ProblemResponse(401, 'unauthenticated');

function createClient(responses: Responses = {}) {
  const server = new FakeServer({
    'POST /auth/refresh': testTokens,
    'POST /auth/sign-out': undefined,
    'GET /me': buildProfile(),
    ...responses,
  });
  const storage = createMemoryStorage({ [REFRESH_TOKEN_KEY]: 'stored' });
  return { server, storage, api: createApiClient({ baseUrl: 'http://localhost', secureStorage: storage }) };
}

async function createRestoredClient(responses?: Responses) {
  const client = createClient(responses);
  await client.api.session.restore();
  return client;
}

test('concurrent requests share one refresh', async () => {
  const { api, server } = await createRestoredClient();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a request with an expired access token is repeated after a refresh', async () => {
  const replies = [unauthenticated, buildProfile({ coins: 7 })];
  const { api } = await createRestoredClient({ 'GET /me': () => replies.shift() ?? 'networkError' });

  await expect(api.get('/me')).resolves.toMatchObject({ coins: 7 });
});

test('a 401 from refresh signs the user out', async () => {
  const { api, storage } = await createRestoredClient({ 'POST /auth/refresh': unauthenticated });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(api.session.status.getValue()).toBe('signedOut');
  expect(await storage.getItem(REFRESH_TOKEN_KEY)).toBeNull();
});

test.each(['networkError' as const, new ProblemResponse(500, 'internal_error')])(
  'a refresh that fails with %j keeps the session',
  async reply => {
    const { api } = await createRestoredClient({ 'POST /auth/refresh': reply });

    await expect(api.get('/me')).rejects.toBeDefined();

    expect(api.session.status.getValue()).toBe('signedIn');
  },
);

test('a Keychain read that fails once still restores the session', async () => {
  const { api, storage } = createClient();
  storage.getItem.mockRejectedValueOnce(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'));

  await Promise.all([api.session.restore(), jest.runAllTimersAsync()]);

  expect(api.session.status.getValue()).toBe('signedIn');
  expect(await storage.getItem(REFRESH_TOKEN_KEY)).toBe('stored');
});

test('a refresh token that could not be stored is never used', async () => {
  const { api, server, storage } = await createRestoredClient();
  storage.setItem.mockRejectedValueOnce(new Error('write failed'));

  await api.session.getAccessToken(await api.session.getAccessToken());

  expect(server.getRequests('POST /auth/refresh').at(-1)?.body).toEqual({ refreshToken: 'stored' });
});

test('a sign-out while offline reaches the server later', async () => {
  const { api, server } = await createRestoredClient({ 'POST /auth/sign-out': 'networkError' });
  await api.session.signOut();
  server.setResponses({ 'POST /auth/sign-out': undefined });

  await api.session.revokeEndedSession();

  expect(server.getRequests('POST /auth/sign-out')[1]?.body).toEqual({ refreshToken: 'stored' });
});

test('a refresh that completes after sign-out stores nothing', async () => {
  const { api, storage } = await createRestoredClient();

  await Promise.allSettled([api.session.getAccessToken(), api.session.signOut()]);

  expect(await storage.getItem(REFRESH_TOKEN_KEY)).toBeNull();
});

test('a response that arrives after sign-out is dropped', async () => {
  const { api, server } = await createRestoredClient();
  server.setResponses({
    'GET /me': () => {
      void api.session.signOut();
      return buildProfile();
    },
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
});
