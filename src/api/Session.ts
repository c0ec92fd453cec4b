import type { SecureStorage } from '../platform';
import { createStore } from '../utils/createStore';
import { ApiError } from './ApiError';
import type { Requests } from './requests';
import type { Tokens } from './schema';

export const REFRESH_TOKEN_KEY = 'refreshToken';
/** Holds the token of a session that was signed out while the server was unreachable. */
const UNREVOKED_TOKEN_KEY = 'unrevokedRefreshToken';
const STORAGE_RETRY_DELAY_MS = 500;

export type SessionStatus = 'restoring' | 'signedIn' | 'signedOut';

/** Holds the tokens. Only `signOut` and a 401 from refresh end a session; network and Keychain errors never do. */
export class Session {
  readonly status = createStore<SessionStatus>('restoring');
  private accessToken: string | null = null;
  private refreshToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly storage: SecureStorage,
    private readonly anonymousRequests: Requests,
  ) {}

  async restore(): Promise<void> {
    while (this.status.getValue() === 'restoring') {
      try {
        this.refreshToken = await this.storage.getItem(REFRESH_TOKEN_KEY);
        this.status.setValue(this.refreshToken ? 'signedIn' : 'signedOut');
      } catch {
        // The Keychain is unreadable until the first unlock after a reboot.
        await new Promise<void>(resolve => setTimeout(resolve, STORAGE_RETRY_DELAY_MS));
      }
    }
  }

  async signIn(tokens: Tokens): Promise<void> {
    await this.storage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
    this.accessToken = tokens.accessToken;
    this.refreshToken = tokens.refreshToken;
    this.status.setValue('signedIn');
  }

  async signOut(): Promise<void> {
    const { refreshToken } = this;
    if (!refreshToken) return;
    this.accessToken = this.refreshToken = this.pendingRefresh = null;
    this.status.setValue('signedOut');
    await this.storage.removeItem(REFRESH_TOKEN_KEY);
    await this.storage.setItem(UNREVOKED_TOKEN_KEY, refreshToken);
    await this.revokeEndedSession();
  }

  /** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh. */
  async getAccessToken(rejectedToken?: string): Promise<string> {
    if (this.accessToken && this.accessToken !== rejectedToken) return this.accessToken;
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Tells the server about a sign-out. After a failure the token stays stored for the next call. */
  async revokeEndedSession(): Promise<void> {
    try {
      const refreshToken = await this.storage.getItem(UNREVOKED_TOKEN_KEY);
      if (!refreshToken) return;
      await this.anonymousRequests.post('/auth/sign-out', { body: { refreshToken } });
      await this.storage.removeItem(UNREVOKED_TOKEN_KEY);
    } catch {
      // The next launch or reconnection retries.
    }
  }

  private async refreshTokens(): Promise<string> {
    const { refreshToken } = this;
    const signedOutError = new ApiError('unauthenticated', 401, 'the session has ended');
    if (!refreshToken) throw signedOutError;

    const tokens = await this.anonymousRequests
      .post('/auth/refresh', { body: { refreshToken } })
      .catch(async error => {
        const isRefused = error instanceof ApiError && error.code === 'unauthenticated';
        if (isRefused && this.refreshToken === refreshToken) await this.signOut();
        throw error;
      });
    if (this.refreshToken !== refreshToken) throw signedOutError;

    this.accessToken = tokens.accessToken;
    try {
      await this.storage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
      if (this.refreshToken === refreshToken) this.refreshToken = tokens.refreshToken;
    } catch {
      // The stored token stays valid as long as its unsaved successor is never used.
    }
    return tokens.accessToken;
  }
}
