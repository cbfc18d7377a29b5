import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const REQUEST_LINE = /^[A-Z]+ \/\S*(?= HTTP\/1\.1\r\n)/;

/**
 * A TCP relay on loopback that can delay traffic without closing anything. It
 * reads `target.port` for each connection; null means that the server is down.
 */
export async function startFaultyProxy(target) {
  const sockets = new Set();
  let holds = [];
  let held = [];
  let isOffline = false;
  const requests = [];

  const relay = createServer({ noDelay: true }, client => {
    if (isOffline || target.port === null) return client.destroy();
    const server = connect({
      port: target.port,
      host: '127.0.0.1',
      noDelay: true,
    });
    let line = '';

    function pass(direction, deliver) {
      const caught = holds.some(
        hold => hold.direction === direction && hold.pattern.test(line)
      );
      if (caught) held.push(deliver);
      else deliver();
    }

    client.on('data', chunk => {
      const [start] = REQUEST_LINE.exec(chunk.toString('latin1')) ?? [];
      if (start) requests.push((line = start));
    });
    for (const [direction, from, to] of [
      ['request', client, server],
      ['reply', server, client],
    ]) {
      sockets.add(from);
      from.on('data', chunk => pass(direction, () => to.write(chunk)));
      from.on('error', () => {});
      from.on('close', () => {
        sockets.delete(from);
        pass(direction, () => to.end());
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    origin: `http://127.0.0.1:${relay.address().port}`,
    /** Each request so far, as `POST /emergencies`. */
    requests,
    holding: () => held.length,
    holdRequests: (pattern = /^/) =>
      holds.push({ direction: 'request', pattern }),
    holdReplies: (pattern = /^/) => holds.push({ direction: 'reply', pattern }),
    silence(pattern) {
      proxy.holdRequests(pattern);
      proxy.holdReplies(pattern);
    },
    /** New traffic passes again. The result delivers what was held. */
    mend() {
      const late = held;
      [holds, held] = [[], []];
      return () => late.forEach(deliver => deliver());
    },
    /** Closes every connection. */
    cut: () => sockets.forEach(socket => socket.destroy()),
    /** Closes all present and future connections, but keeps the port bound. */
    goOffline() {
      isOffline = true;
      proxy.cut();
    },
    close() {
      relay.close();
      proxy.cut();
    },
  };
  return proxy;
}
