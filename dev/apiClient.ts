import type { EndpointKey, InputOf, ParamsOf, ReplyOf } from '@/contract/api';
import type { ErrorBody } from '@/contract/errors';

const REQUEST_TIMEOUT_MS = 60_000;

interface RequestOptions {
  origin: string;
  token?: string;
  /** A string or bytes are sent as CSV, and anything else as JSON. */
  body?: unknown;
}

interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and text otherwise. */
  body: unknown;
}

/** The error for a response whose status is not 2xx. */
export class Refused extends Error {
  readonly status: number;
  readonly error: ErrorBody['error'] | undefined;

  constructor(requestLine: string, { status, body }: ApiResponse) {
    const excerpt = JSON.stringify(body).slice(0, 200);
    super(`${requestLine} returned status ${status}: ${excerpt}`);
    this.status = status;
    this.error = (body as Partial<ErrorBody>).error;
  }
}

/** Sends a `requestLine` such as `GET /log?status=open`. Accepts any status. */
export async function sendRequest(
  requestLine: string,
  { origin, token, body }: RequestOptions
): Promise<ApiResponse> {
  const [method, path] = requestLine.split(' ');
  const isCsv = typeof body === 'string' || ArrayBuffer.isView(body);
  const response = await fetch(origin + path, {
    method,
    headers: {
      'content-type': isCsv ? 'text/csv' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: isCsv ? (body as BodyInit) : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // `response.text()` would drop a CSV file's byte-order mark.
  const text = Buffer.from(await response.arrayBuffer()).toString();
  const { status, headers } = response;
  const isJson = headers.get('content-type')?.includes('json');
  return { status, headers, body: isJson ? JSON.parse(text) : text };
}

/** Like `sendRequest`, but returns the body of a 2xx and throws `Refused` otherwise. */
export async function fetchBody<Body>(
  requestLine: string,
  options: RequestOptions
): Promise<Body> {
  const response = await sendRequest(requestLine, options);
  if (response.status >= 300) throw new Refused(requestLine, response);
  return response.body as Body;
}

interface CallOptions<Key extends EndpointKey> {
  params?: ParamsOf<Key>;
  query?: Record<string, string>;
  body?: InputOf<Key, 'body'>;
}

/** Rejects with `Refused` unless the status is 2xx. */
export type ApiClient = <Key extends EndpointKey>(
  key: Key,
  options?: CallOptions<Key>
) => Promise<ReplyOf<Key>>;

/** Calls the API from Node, for the demo school, tests and benchmarks. */
export function createApiClient(origin: string, token?: string): ApiClient {
  return (key, { params, query, body } = {}) => {
    const values: Record<string, string> = params ?? {};
    const requestLine = key.replace(/:(\w+)/g, (_, name) => values[name]);
    const search = query ? `?${new URLSearchParams(query)}` : '';
    return fetchBody(requestLine + search, { origin, token, body });
  };
}
