import { io, type Socket } from 'socket.io-client';
import { HANDSHAKE_REFUSED, type ServerEvents } from '@/contract/events';
import type { DevicePlatform } from '@/contract/vocabulary';
import { createStore, type Readable } from './store';
import { createTimer } from './timer';

const FIRST_RETRY = 500;
const SLOWEST_RETRY = 5_000;
const CONNECT_DEADLINE = 8_000;

export type LinkState = 'connecting' | 'live' | 'reconnecting';

/** The WebSocket of whoever is signed in. It only listens. */
export interface LiveLink {
  state: Readable<LinkState>;
  /** Listeners outlast reconnects and changes of session. */
  events: Pick<Socket<ServerEvents>, 'on'>;
  /** Calls back on each connect and each heartbeat. */
  onSignOfLife(listener: () => void): void;
  /** Starts over without waiting for the backoff or a heartbeat. */
  reconnect(): void;
}

export function createLiveLink(
  serverUrl: string,
  platform: DevicePlatform,
  token: Readable<string | null>,
  onSessionEnded: (token: string) => void
): LiveLink {
  const state = createStore<LinkState>('connecting');
  const retry = createTimer();
  const socket: Socket<ServerEvents> = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelay: FIRST_RETRY,
    reconnectionDelayMax: SLOWEST_RETRY,
    timeout: CONNECT_DEADLINE,
  });

  function reconnect(): void {
    socket.disconnect();
    retry.clear();
    const current = token.get();
    if (!current) return;
    // A browser cannot set a header on a WebSocket.
    if (platform === 'web') socket.auth = { token: current };
    else socket.io.opts.extraHeaders = { Authorization: `Bearer ${current}` };
    socket.connect();
  }

  function lost(): void {
    state.set('reconnecting');
    // Socket.IO gives up for good once the server itself has said no.
    if (socket.active) return;
    retry.set(FIRST_RETRY + Math.random() * SLOWEST_RETRY, reconnect);
  }

  function ended(): void {
    const current = token.get();
    if (current) onSessionEnded(current);
  }

  socket.on('connect', () => state.set('live'));
  socket.on('disconnect', lost);
  socket.on('connect_error', ({ message }) =>
    message === HANDSHAKE_REFUSED ? ended() : lost()
  );
  socket.on('session.ended', ended);

  token.subscribe(() => {
    reconnect();
    state.set('connecting');
  });

  return {
    state,
    events: socket,
    reconnect,
    onSignOfLife(listener) {
      socket.on('connect', listener);
      socket.io.on('ping', listener);
    },
  };
}
