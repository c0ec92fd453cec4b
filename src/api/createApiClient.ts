import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { SecureStorage } from '../platform';
import { synchronizeServerClock } from '../utils/serverClock';
import { ApiError, convertToApiError } from './ApiError';
import { ETagCache } from './ETagCache';
import { createRequests, type Requests } from './requests';
import { Session } from './Session';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient extends Requests {
  /** Sends requests without an access token. */
  anonymous: Requests;
  session: Session;
}

interface ApiClientOptions {
  baseUrl: string;
  secureStorage: SecureStorage;
}

function readServerTime(response: AxiosResponse): AxiosResponse {
  synchronizeServerClock(String(response.headers.date));
  return response;
}

export function createApiClient({ baseUrl, secureStorage }: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
  http.interceptors.response.use(readServerTime, (error: AxiosError) => {
    if (error.response) readServerTime(error.response);
    throw error;
  });
  const etagCache = new ETagCache(http);

  async function sendRequest(config: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
    try {
      const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
      const response = await etagCache.sendRequest({ ...config, headers });
      return response.data;
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  const anonymous = createRequests(sendRequest);
  const session = new Session(secureStorage, anonymous);
  let sessionNumber = 0;
  session.status.subscribe(() => {
    sessionNumber += 1;
    etagCache.clearEntries();
  });

  async function sendAuthenticatedRequest(config: AxiosRequestConfig): Promise<unknown> {
    const accessToken = await session.getAccessToken();
    try {
      return await sendRequest(config, accessToken);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return sendRequest(config, await session.getAccessToken(accessToken));
    }
  }

  /** Drops a response that outlives its session, so that it cannot reach the next user's cache. */
  async function sendSessionRequest(config: AxiosRequestConfig): Promise<unknown> {
    const initialSessionNumber = sessionNumber;
    const data = await sendAuthenticatedRequest(config);
    if (sessionNumber !== initialSessionNumber)
      throw new ApiError('unauthenticated', 401, 'the session has ended');
    return data;
  }

  return { ...createRequests(sendSessionRequest), anonymous, session };
}
