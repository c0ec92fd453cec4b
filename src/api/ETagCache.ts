import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

const MAX_ENTRY_COUNT = 30;
const NOT_MODIFIED = 304;

/** Sends If-None-Match with a GET whose last response had an ETag, and answers a 304 with that response's data. */
export class ETagCache {
  private readonly entries = new Map<string, { etag: string; data: unknown }>();

  constructor(private readonly http: AxiosInstance) {}

  async sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    if (config.method !== 'get') return this.http.request(config);
    const url = this.http.getUri(config);
    const entry = this.entries.get(url);
    const response = await this.http.request<unknown>({
      ...config,
      headers: { ...config.headers, ...(entry && { 'If-None-Match': entry.etag }) },
      validateStatus: status => status < 300 || (status === NOT_MODIFIED && entry !== undefined),
    });
    if (response.status === NOT_MODIFIED) return { ...response, data: entry?.data };
    if (typeof response.headers.etag === 'string') this.storeEntry(url, response.headers.etag, response.data);
    return response;
  }

  clearEntries(): void {
    this.entries.clear();
  }

  private storeEntry(url: string, etag: string, data: unknown): void {
    this.entries.set(url, { etag, data });
    const [oldestUrl = url] = this.entries.keys();
    if (this.entries.size > MAX_ENTRY_COUNT) this.entries.delete(oldestUrl);
  }
}
