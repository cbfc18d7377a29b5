import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import WebSocket from 'ws';
import { endpoints } from '@/contract/api';
import { ERROR_STATUS } from '@/contract/errors';
import { LIMITS } from '@/contract/limits';
import { badFrames, badHandshakes, badRequests } from '../support/badInput';
import { Person } from '../support/person';
import { SEED, scaled } from '../support/scale';
import { startTeam } from '../support/team';
import { startWorld } from '../support/world';

const ROUNDS = Number(process.env.ROUNDS ?? scaled(1, 25));
jest.setTimeout(60_000 * ROUNDS);

/** A school with one of everything, as a database image and its real values. */
async function prepare() {
  const { world, school, head, teacher, bea, ben, carla, mia } =
    await startTeam();
  const other = await world.createSchool();
  const newcomer = await world.signIn('new@school.example');
  const annex = await school.addSite('Annex');
  const closedSite = await school.addSite('Old wing');
  const shift = await school.addShift({ siteId: annex.id });
  await head.ok(`POST /sites/${closedSite.id}/archive`, {});
  await head.ok(`DELETE /members/${mia.id}`);
  await head.ok('POST /members/import', `name,email\nNew,${newcomer.email}`);
  const { invitations } = await newcomer.ok('GET /me');
  const kit = await head.ok('POST /equipment', {
    siteId: annex.id,
    kind: 'firstAidKit',
    expiresOn: '2028-01-01',
  });
  const drill = await head.ok('POST /drills', {
    level: 'coordinator',
    siteId: school.site.id,
  });
  const open = await head.raise('conscious', { requestId: 'first' });
  const accepted = await head.raise('unconscious', { note: 'Gym' });
  const closed = await teacher.raise('conscious', { note: 'Gym' });
  await head.act(drill, 'accept');
  await head.act(accepted, 'accept');
  await bea.act(closed, 'accept');
  await bea.act(closed, 'close', { outcome: 'other', note: 'Gym' });
  await world.settle();

  const ids = (...records) => records.map(({ id }) => id);
  const values = [
    [
      /siteIds?$|^sites$/i,
      ids(school.site, annex, annex, annex, closedSite, other.site),
    ],
    [/memberIds?$|^members$/i, ids(bea, bea, ben, ben, carla, teacher, mia)],
    [/shiftIds?$|^shifts$/i, ids(shift)],
    [/^emergencies$|^drills$/, ids(accepted, accepted, open, closed, drill)],
    [/^equipment$/, ids(kit)],
    [/^invitations$/, [invitations[0].memberId]],
    [/^sos-requests$/, ['first']],
    [
      /^email$/,
      [
        teacher.email,
        mia.email,
        newcomer.email,
        "o'neil@school.example",
        `${'a'.repeat(239)}@school.example`,
      ],
    ],
    [/^inviteCode$/, [school.inviteCode, 'WRONG']],
    [/^timeZone$/, ['Europe/Rome', 'utc', 'Etc/GMT-14', 'EST5EDT', '+01:00']],
    [/^pupilInitials$/, ['m. r.', 'ß', 'ΐΐΐ', '𐐀𐐀𐐀', 'ﬃ', '']],
    [/^words$/, ['Gym']],
    [/^preview$/, ['true', 'false']],
  ];
  return {
    image: world.database.serialize(),
    known: name => values.find(([pattern]) => pattern.test(name))?.[1],
    tokens: {
      head: head.token,
      responder: bea.token,
      newcomer: newcomer.token,
    },
    bystander: other.admin,
  };
}

let prepared;

/** Runs `work` on a fresh copy of the school, which must come out unharmed. */
async function onCopy(work) {
  const { image, bystander, ...rest } = await (prepared ??= prepare());
  const world = await startWorld();
  await world.stop();
  writeFileSync(world.path, image);
  await world.start();
  await world.settle();

  await work({ world, ...rest });

  await world.advance(200);
  expect(world.logLines.filter(line => JSON.parse(line).level >= 50)).toEqual(
    []
  );
  await world.stranger.ok('GET /health');
  await new Person(world, bystander.email, bystander.token).ok(
    'POST /emergencies',
    { level: 'conscious', siteId: bystander.member.mainSiteId }
  );
  await world.stop();
}

/** Each round starts afresh, since much can be done only once to a school. */
async function inRounds(propertyOn) {
  for (let round = 0; round < ROUNDS; round++) {
    const seed = crc32(`${SEED} ${round} ${expect.getState().currentTestName}`);
    // A request changes the school, so a failing one cannot be shrunk.
    const check = property =>
      fc.assert(property, { seed, numRuns: 30, endOnFailure: true });
    await onCopy(copy => propertyOn({ ...copy, check }));
  }
}

describe.each(Object.entries(endpoints))('%s', (key, endpoint) => {
  test('answers generated bad input as the contract says', () =>
    inRounds(async ({ world, known, tokens, check }) => {
      const usual = endpoint.access === 'user' ? 'newcomer' : 'head';
      const callers = fc.constantFrom(
        ...Array(7).fill(usual),
        ...Object.keys(tokens)
      );

      await check(
        fc.asyncProperty(
          callers,
          badRequests(key, endpoint, known),
          async (caller, { path, query, headers, ...request }) => {
            const before = world.database.serialize();
            const response = await fetch(world.origin + path + query, {
              ...request,
              headers: {
                authorization: `Bearer ${tokens[caller]}`,
                ...headers,
              },
            });
            const text = await response.text();

            if (response.ok) {
              // An empty id turns the path into that of another endpoint.
              if (!path.endsWith('/'))
                endpoint.reply?.parse?.(JSON.parse(text));
              return world.settle();
            }
            if (response.status >= 500) throw new Error(world.logLines.at(-1));
            const { error } = JSON.parse(text);
            expect(ERROR_STATUS[error.code]).toBe(response.status);
            if (error.code !== 'invalid') return;
            expect(Object.keys(error.fields)).not.toEqual([]);
            expect(world.database.serialize().equals(before)).toBe(true);
          }
        )
      );

      // Whatever was let in must not break the screens that read it back.
      const head = new Person(world, undefined, tokens.head);
      const lists = Object.keys(endpoints).filter(line =>
        /^GET [^:]*$/.test(line)
      );
      for (const line of endpoint.body ? lists : []) await head.call(line);
    }));
});

test('every endpoint refuses a body past its limit', () =>
  onCopy(async ({ world, tokens }) => {
    const head = new Person(world, undefined, tokens.head);
    for (const [key, { body }] of Object.entries(endpoints)) {
      if (!body) continue;
      const tooMuch =
        body === 'text/csv'
          ? 'x'.repeat(LIMITS.importBytes + 1)
          : { note: 'x'.repeat(LIMITS.jsonBytes) };
      const { status } = await head.call(key, tooMuch);
      expect([key, status]).toEqual([key, 413]);
    }
  }));

describe('the socket', () => {
  /** Answers with the server's first reply, unless it hangs up first. */
  async function converse(world, handshake, frames = []) {
    const socket = new WebSocket(
      `${world.origin}/socket.io/?EIO=4&transport=websocket`
    );
    const closed = once(socket, 'close').then(() => ['']);
    await once(socket, 'message');
    socket.send(`40${handshake}`);
    const [reply] = await Promise.race([once(socket, 'message'), closed]);
    for (const frame of frames)
      await new Promise(sent => socket.send(frame, sent));
    // The server drops the events of a socket that has already closed.
    socket.ping();
    await Promise.race([once(socket, 'pong'), closed]);
    socket.close();
    await closed;
    return String(reply);
  }

  test('admits no generated handshake', () =>
    inRounds(async ({ world, check }) => {
      await check(
        fc.asyncProperty(badHandshakes, async handshake => {
          expect(await converse(world, handshake)).not.toMatch(/^40/);
        })
      );
    }));

  test("survives a member's generated frames, and keeps the others' links", () =>
    inRounds(async ({ world, tokens, check }) => {
      const responder = new Person(world, undefined, tokens.responder);
      world.people.push(responder);
      await responder.connect();

      await check(
        fc.asyncProperty(
          fc.array(badFrames, { minLength: 1, maxLength: 3 }),
          async frames => {
            expect(
              await converse(
                world,
                JSON.stringify({ token: tokens.head }),
                frames
              )
            ).toMatch(/^40/);
          }
        )
      );
      await converse(world, JSON.stringify({ token: tokens.head }), [
        '42["error"]',
      ]);
      await world.settle();
      expect(responder.socket.connected).toBe(true);
    }));
});
