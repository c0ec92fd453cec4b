import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Method, PathFor, ResponseOf } from '../api/requests';
import type { ProblemCode } from '../api/schema';

export interface RecordedRequest {
  url: string;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

export class ProblemResponse {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
  ) {}
}

type Reply<Result> = Result | ProblemResponse | 'networkError' | 'noResponse';

/** Replies by operation, such as `'GET /games/{gameId}'`. A function computes the reply per request. */
export type Responses = {
  [
    Operation in {
      [M in Method]: { [P in PathFor<M>]: [M, P] }[PathFor<M>];
    }[Method] as `${Uppercase<Operation[0]>} ${Operation[1]}`
  ]?:
    | Reply<ResponseOf<Operation[0], Operation[1]>>
    | ((request: RecordedRequest) => Reply<ResponseOf<Operation[0], Operation[1]>>);
};

/** Answers the requests of every axios instance that is created after it. */
export class FakeServer {
  readonly requests: (RecordedRequest & { operation: string })[] = [];

  constructor(private responses: Responses) {
    axios.defaults.adapter = config => this.answerRequest(config);
  }

  setResponses(responses: Responses): void {
    this.responses = { ...this.responses, ...responses };
  }

  getRequests(operation: keyof Responses): RecordedRequest[] {
    return this.requests.filter(request => request.operation === operation);
  }

  private async answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const target = `${config.method?.toUpperCase()} ${config.url}`;
    const operation =
      target in this.responses
        ? target
        : Object.keys(this.responses).find(key =>
            new RegExp(`^${key.replace(/\{\w+\}/g, '[^/]+')}$`).test(target),
          );
    if (!operation) {
      console.error(`FakeServer has no response for ${target}`);
      throw new AxiosError('Network Error');
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      operation,
      url: config.url ?? '',
      query: config.params ?? {},
      headers: { ...config.headers },
      body,
    };
    this.requests.push(request);

    const responder: unknown = this.responses[operation as keyof Responses];
    const reply = typeof responder === 'function' ? responder(request) : responder;
    if (reply === 'noResponse') return new Promise(() => {});
    if (reply === 'networkError') throw new AxiosError('Network Error');
    const response = { data: reply, status: 200, statusText: '', headers: {}, config };
    if (reply instanceof ProblemResponse) {
      throw new AxiosError('Request failed', undefined, config, undefined, {
        ...response,
        status: reply.status,
      });
    }
    return response;
  }
}
