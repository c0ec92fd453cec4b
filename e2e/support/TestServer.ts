import { startApiServer, type ApiServer } from '../../dev/apiServer';
import type { FlairId, Role, Tokens } from '../../src/api/schema';

export interface TestUser {
  handle: string;
  role?: Role;
  flairId?: FlairId;
  favoriteSportIds?: string[];
  isPremium?: boolean;
  coins?: number;
  streakDays?: number;
  lastPlayDate?: string;
}

/** One running dev server. */
export class TestServer {
  private readonly otherInstances: TestServer[] = [];

  private constructor(
    private readonly process: ApiServer,
    private readonly settings: Record<string, string>,
  ) {}

  static async start(settings: Record<string, string>): Promise<TestServer> {
    const process = await startApiServer(settings);
    if (!process) throw new Error('the dev server did not start');
    return new TestServer(process, settings);
  }

  get url(): string {
    return this.process.url;
  }

  /** Starts another instance on the same database. It stops with this one. */
  async startInstance(): Promise<TestServer> {
    const instance = await TestServer.start({ ...this.settings, DROP_DATABASE_ON_EXIT: 'false' });
    this.otherInstances.push(instance);
    return instance;
  }

  async stop(): Promise<void> {
    await Promise.all(this.otherInstances.map(instance => instance.stop()));
    await this.process.stop();
  }

  async send<Result>(method: string, path: string, body?: object, accessToken?: string): Promise<Result> {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` };
    const response = await fetch(this.url + path, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  /** Signs the user in, creating it when the handle is new. */
  issueTokens(user: TestUser): Promise<Tokens> {
    return this.send('POST', '/dev/users', user);
  }

  async sendAs<Result>(user: TestUser, method: string, path: string, body?: object): Promise<Result> {
    return this.send(method, path, body, (await this.issueTokens(user)).accessToken);
  }

  async setTime(currentTime: string): Promise<void> {
    await this.send('PUT', '/dev/clock', { currentTime });
  }

  async runJobs(): Promise<void> {
    await this.send('POST', '/dev/jobs/run');
  }
}
