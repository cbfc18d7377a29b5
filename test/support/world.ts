import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { createMailbox } from '@/dev/mailbox';
import { createMovableClock } from '@/dev/movableClock';
import { createRecordingPush } from '@/dev/recordingPush';
import { createServer } from '@/server/createServer';
import { openDatabase } from '@/server/database/open';
import { Person } from './person';
import { School } from './school';

/** 10:00 on a Wednesday in Rome. */
const START = '2027-03-10T09:00:00Z';

const running = [];
afterEach(() => Promise.all(running.splice(0).map(world => world.end())));

/** The real server on loopback, with a real database file. */
class World {
  directory = mkdtempSync(join(tmpdir(), 'aidbell-'));
  path = join(this.directory, 'aidbell.sqlite');
  mailbox = createMailbox();
  logLines = [];
  people = [];
  /** Null while stopped. Each start binds a new port: the old one may be taken. */
  port = null;

  constructor(clock) {
    this.clock = clock;
  }

  get origin() {
    return `http://127.0.0.1:${this.port}`;
  }

  get db() {
    return this.server.context.db;
  }

  /** Someone who is not signed in. */
  get stranger() {
    return new Person(this);
  }

  async start() {
    this.database = openDatabase(this.path);
    this.push = createRecordingPush();
    this.server = createServer({
      database: this.database,
      mailer: this.mailbox,
      push: this.push,
      clock: this.clock,
      afterApi: app => (this.app = app),
      log: pino({}, { write: line => this.logLines.push(line) }),
    });
    await once(this.server.http.listen(0, '127.0.0.1'), 'listening');
    this.port = this.server.http.address().port;
  }

  async stop() {
    if (!this.database.open) return;
    this.port = null;
    await this.server.close();
    this.database.close();
  }

  /** `push` is a new gateway afterwards, and sockets must connect again. */
  async restart() {
    await this.stop();
    await this.start();
    await this.settle();
  }

  async end() {
    this.people.forEach(person => person.disconnect());
    await this.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  /** Waits until due work is done, and every event has reached its socket. */
  async settle() {
    const { scheduler, rescues, live } = this.server.context;
    // A push's result may call for another push, which has a result in turn.
    for (let round = 0; round < 3; round++) {
      await scheduler.tick();
      for (let turn = 0; turn < 12; turn++) await new Promise(setImmediate);
      rescues.drain();
    }
    const sockets = this.people
      .filter(person => person.socket?.connected)
      .flatMap(person =>
        live
          .socketsOf(person.sessionId)
          .filter(({ id }) => id === person.socket.id)
      );
    await Promise.allSettled(
      sockets.map(socket => socket.timeout(5000).emitWithAck('settled'))
    );
  }

  async advance(seconds) {
    await this.setTime(this.clock.now() + seconds * 1000);
  }

  async setTime(instant) {
    await this.settle();
    this.clock.set(instant);
    await this.settle();
  }

  async signIn(email) {
    await this.stranger.ok('POST /auth/codes', { email });
    const { token } = await this.stranger.ok('POST /auth/session', {
      email,
      code: this.mailbox.codeFor(email),
    });
    const person = new Person(this, email, token);
    this.people.push(person);
    return person;
  }

  createSchool(options) {
    return School.create(this, options);
  }
}

/** Stops by itself after the test. The default `clock` is frozen at `now`. */
export async function startWorld({
  now = START,
  clock = createMovableClock({ start: now, frozen: true }),
} = {}) {
  const world = new World(clock);
  running.push(world);
  await world.start();
  return world;
}
