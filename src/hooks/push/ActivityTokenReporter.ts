import type { ApiClient } from '../../api/createApiClient';
import type { PushGateway } from '../../platform';
import { hasErrorCode } from '../../utils/errors';
import { SECOND_MS } from '../../utils/time';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Sends each game's latest activity token to the server, retrying until the server answers. */
export class ActivityTokenReporter {
  private readonly tokensByGameId = new Map<string, string>();
  /** Requests run in sequence, so that an older token cannot replace a newer one. */
  private lastRequest = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    private readonly pushGateway: PushGateway,
  ) {}

  addToken(gameId: string, token: string): void {
    const previousToken = this.tokensByGameId.get(gameId);
    if (token === previousToken) return;
    // A retried start push can create a second activity. After a rotation, the previous token matches none.
    if (previousToken) void this.pushGateway.endActivity(previousToken);
    this.tokensByGameId.set(gameId, token);
    this.enqueueRequest(gameId);
  }

  endActivities(): void {
    this.tokensByGameId.forEach(token => this.pushGateway.endActivity(token));
  }

  stopReporting(): void {
    this.tokensByGameId.clear();
  }

  private enqueueRequest(gameId: string): void {
    this.lastRequest = this.lastRequest.then(() => this.sendToken(gameId));
  }

  private async sendToken(gameId: string): Promise<void> {
    const token = this.tokensByGameId.get(gameId);
    if (!token) return;
    try {
      await this.api.put('/games/{gameId}/follow/activity-token', { path: { gameId }, body: { token } });
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) void this.pushGateway.endActivity(token);
      else setTimeout(() => this.enqueueRequest(gameId), RETRY_DELAY_MS);
    }
  }
}
