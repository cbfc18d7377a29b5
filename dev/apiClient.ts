import type { EndpointKey, InputOf, ParamsOf, ReplyOf } from '@/contract/api';
import type { ErrorBody } from '@/contract/errors';

interface CallOptions<Key extends EndpointKey> {
  params?: ParamsOf<Key>;
  query?: Record<string, string>;
  body?: InputOf<Key, 'body'>;
}

/** Rejects with `Refused` unless the answer is a 2xx. */
export type ApiClient = <Key extends EndpointKey>(
  key: Key,
  options?: CallOptions<Key>
) => Promise<ReplyOf<Key>>;

export class Refused extends Error {
  readonly status: number;
  readonly error: ErrorBody['error'] | undefined;

  constructor(key: string, status: number, text: string) {
    super(`${key} answered ${status}: ${text.slice(0, 200)}`);
    this.status = status;
    this.error = (JSON.parse(text) as Partial<ErrorBody>).error;
  }
}

const PATIENCE_MS = 60_000;

/** Calls the API from Node, for the demo school, tests and benchmarks. */
export function createApiClient(origin: string, token?: string): ApiClient {
  return async (key, { params, query, body } = {}) => {
    const [method, pattern] = key.split(' ');
    const values: Record<string, string> = params ?? {};
    const path = pattern.replace(/:(\w+)/g, (_, name) => values[name]);
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const isCsv = typeof body === 'string';
    const response = await fetch(origin + path + search, {
      method,
      headers: {
        'content-type': isCsv ? 'text/csv' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isCsv ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Refused(key, response.status, text);
    const isJson = response.headers.get('content-type')?.includes('json');
    return isJson ? JSON.parse(text) : text;
  };
}
