import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { HANDSHAKE_REFUSED, type ServerEvents } from '@/contract/events';
import { TIMING } from '@/contract/limits';
import { bearerToken, type Caller } from '../accounts/sessions';
import { createAdmission } from './admission';

export type Identity = Pick<Caller, 'sessionId' | 'userId'>;
export type SocketServer = Server<
  DefaultEventsMap,
  ServerEvents,
  DefaultEventsMap,
  Identity
>;
export type LiveSocket = Socket<
  DefaultEventsMap,
  ServerEvents,
  DefaultEventsMap,
  Identity
>;

const MAX_UNSENT_PACKETS = 200;

/** Without this, a client that never reads would grow the server's memory. */
function dropWhenBackedUp({ conn }: LiveSocket): void {
  let unsent = 0;
  conn.on('flush', () => {
    unsent = 0;
  });
  conn.on('packetCreate', () => {
    if (++unsent > MAX_UNSENT_PACKETS) conn.request.socket.destroy();
  });
}

/** Accepts WebSockets from signed-in users. */
export function createSocketServer(
  http: HttpServer,
  identify: (token: string | undefined) => Caller | undefined
): SocketServer {
  const io: SocketServer = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: TIMING.pingInterval,
    pingTimeout: TIMING.pingTimeout,

    maxHttpBufferSize: 4096,
  });

  const admit = createAdmission(http);
  io.use((_socket, next) => admit(next));
  io.use((socket, next) => {
    const { headers, auth } = socket.handshake;
    // Browsers cannot set a header on a WebSocket.
    const token =
      bearerToken(headers.authorization) ??
      (typeof auth.token === 'string' ? auth.token : undefined);
    try {
      const caller = identify(token);
      if (!caller) return next(new Error(HANDSHAKE_REFUSED));
      socket.data = { sessionId: caller.sessionId, userId: caller.userId };
      next();
    } catch {
      next(new Error('storageUnavailable'));
    }
  });
  io.on('connection', dropWhenBackedUp);
  return io;
}
