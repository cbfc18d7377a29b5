import axios, { type AxiosResponse } from 'axios';
import type { EndpointKey, InputOf, ParamsOf, ReplyOf } from '@/contract/api';
import type { ErrorBody } from '@/contract/errors';
import { createChannel, type Channel, type Readable } from '../store';
import { ApiFailure } from './failure';
import type { ServerClock } from './serverClock';

const DEADLINE = 10_000;
const DOWNLOAD_DEADLINE = 120_000;

export type CallInput<Key extends EndpointKey> = {
  query?: InputOf<Key, 'query'>;
} & ([keyof ParamsOf<Key>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<Key> }) &
  (undefined extends InputOf<Key, 'body'>
    ? { body?: InputOf<Key, 'body'> }
    : { body: InputOf<Key, 'body'> });

interface CallOptions {
  /** For the whole exchange, in milliseconds. */
  deadline?: number;
  signal?: AbortSignal;
  /** In place of the present session's. */
  token?: string;
}

interface AnyCall extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface ApiClient {
  /** Sends once: nothing is queued or retried. Rejects with an `ApiFailure`. */
  call<Key extends EndpointKey>(
    key: Key,
    input: CallInput<Key> & CallOptions
  ): Promise<ReplyOf<Key>>;
  download<Key extends EndpointKey>(
    key: Key,
    input: CallInput<Key>
  ): Promise<Uint8Array>;
  /** Tokens that the server no longer knows. */
  refusedTokens: Channel<string>;
}

function errorOf({ data }: AxiosResponse): ErrorBody['error'] | undefined {
  if (data?.byteLength === undefined) return data?.error;
  try {
    return JSON.parse(new TextDecoder().decode(data)).error;
  } catch {
    return undefined;
  }
}

export function createApiClient(
  serverUrl: string,
  sessionToken: Readable<string | null>,
  clock: ServerClock
): ApiClient {
  const refusedTokens = createChannel<string>();

  async function exchange(
    key: EndpointKey,
    { params = {}, query, body, deadline = DEADLINE, signal, token }: AnyCall,
    responseType?: 'arraybuffer'
  ): Promise<AxiosResponse> {
    const [method, path] = key.split(' ');
    const isCsv = typeof body === 'string' || ArrayBuffer.isView(body);
    // On iOS the axios timeout only counts idle time.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, deadline);
    signal?.addEventListener('abort', abort);
    try {
      return await axios.request({
        baseURL: serverUrl,
        method,
        url: path.replace(/:(\w+)/g, (_, name) =>
          encodeURIComponent(params[name])
        ),
        params: query,
        // axios sends a view's whole buffer, so the bytes get their own.
        data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isCsv && { 'Content-Type': 'text/csv' }),
        },
        responseType,
        signal: controller.signal,
        validateStatus: null,
      });
    } catch {
      throw new ApiFailure(
        controller.signal.aborted ? 'timeout' : 'unreachable'
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function send<Reply>(
    key: EndpointKey,
    input: AnyCall,
    responseType?: 'arraybuffer'
  ): Promise<Reply> {
    const token = input.token ?? sessionToken.get() ?? undefined;
    const sentAt = Date.now();
    const response = await exchange(key, { ...input, token }, responseType);
    const refused = response.status >= 300;
    const error = refused ? errorOf(response) : undefined;
    const serverTime = (error ?? response.data)?.serverTime;
    if (serverTime) clock.learn(serverTime, sentAt);

    if (error?.code === 'unauthorised' && token) refusedTokens.emit(token);
    if (error?.code) throw new ApiFailure(error.code, error);
    // A proxy's error page, or a Wi-Fi login page, is not our server speaking.
    const isPage = String(response.headers['content-type']).includes('html');
    if (response.status === 413) throw new ApiFailure('tooLarge');
    if (refused || isPage) throw new ApiFailure('unreachable');
    return response.data;
  }

  return {
    refusedTokens,
    call: (key, input) => send(key, input),
    async download(key, input) {
      const call = { ...input, deadline: DOWNLOAD_DEADLINE };
      return new Uint8Array(await send<ArrayBuffer>(key, call, 'arraybuffer'));
    },
  };
}
