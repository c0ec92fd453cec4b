import axios from 'axios';
import { ETagCache } from './ETagCache';

const footballRequest = { method: 'get', url: '/games', params: { sportId: 'football' } };

async function createFilledCache(): Promise<ETagCache> {
  const http = axios.create({
    adapter: async config => ({
      ...(config.headers['If-None-Match'] === '"a"'
        ? { status: 304, data: '' }
        : { status: 200, data: 'games' }),
      statusText: '',
      headers: { etag: '"a"' },
      config,
    }),
  });
  const cache = new ETagCache(http);
  await cache.sendRequest(footballRequest);
  return cache;
}

test('a 304 yields the data of the earlier response', async () => {
  const cache = await createFilledCache();

  await expect(cache.sendRequest(footballRequest)).resolves.toMatchObject({ status: 304, data: 'games' });
});

test('an ETag is not sent with another query', async () => {
  const cache = await createFilledCache();

  const response = await cache.sendRequest({ ...footballRequest, params: { sportId: 'soccer' } });

  expect(response.status).toBe(200);
});
