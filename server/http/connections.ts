import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Answers with a way to cut every connection. Node's own leaves WebSockets
 * open, and a silent one would hold up a restart for 30 seconds.
 */
export function trackConnections(http: Server): () => void {
  const open = new Set<Socket>();
  function forget(this: Socket): void {
    open.delete(this);
  }
  http.on('connection', socket => open.add(socket.on('close', forget)));
  return () => open.forEach(socket => socket.destroy());
}
