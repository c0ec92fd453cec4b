import type { AxiosRequestConfig } from 'axios';
import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.yaml that define the method. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, unknown> ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : undefined;

/** The JSON of the operation's successful response, or undefined when it has no body. */
export type ResponseOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

/** The operation's `path`, `query` and `header` parameters. */
export type ParametersOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters } ? Parameters : never;

type BodyOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody: infer Body }
    ? { body: JsonOf<Body> extends undefined ? FormData : JsonOf<Body> }
    : { body?: never };

type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>;

/** Makes an argument optional when all of its properties are. */
type OptionalArgument<Value> = object extends Value ? [options?: Value] : [options: Value];

/** One function per HTTP method, each checked against the generated types. */
export type Requests = {
  [M in Method]: <P extends PathFor<M>>(
    path: P,
    ...options: OptionalArgument<ParametersOf<M, P> & BodyOf<M, P> & TransportOptions>
  ) => Promise<ResponseOf<M, P>>;
};

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

export function createRequests(sendRequest: (config: AxiosRequestConfig) => Promise<unknown>): Requests {
  function bindMethod(method: Method) {
    return (template: string, { path = {}, query, header, body, ...transport }: UntypedOptions = {}) => {
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name] ?? ''));
      return sendRequest({ method, url, params: query, headers: header, data: body, ...transport });
    };
  }
  const methods: Method[] = ['get', 'post', 'put', 'patch', 'delete'];
  // The server's tests validate its responses against the document that these types come from.
  return Object.fromEntries(methods.map(method => [method, bindMethod(method)])) as Requests;
}
