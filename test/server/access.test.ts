import { copyFileSync, readFileSync } from 'node:fs';
import { endpoints } from '@/contract/api';
import { CALLERS, accessTable } from '../support/accessTable';
import { waitUntil } from '../support/waitUntil';
import { startWorld } from '../support/world';

/**
 * Connections reach administrators as a `school.changed` that is batched on a
 * real timer. A marker topic joins the pending batch and shows when it arrived.
 */
async function discardConnectionEvents(world) {
  await world.settle();
  const administrators = world.people.filter(({ member }) => member.isAdmin);
  const { live } = world.server.context;
  for (const { member } of administrators)
    live.changed(member.schoolId, ['log'], 'administrators');
  for (const administrator of administrators) {
    await waitUntil(() =>
      expect(administrator.heard('school.changed').at(-1)?.topics).toContain(
        'log'
      )
    );
    administrator.events = [];
  }
}

async function createCallers() {
  const world = await startWorld();
  const school = await world.createSchool({
    name: 'Our school',
    siteName: 'Our site',
  });
  const roles = ['firstAid', 'coordinator'];
  const callers = {
    signedOut: world.stranger,
    removed: await school.add('Our leaver', { roles, isAdmin: true }),
    otherSchool: (await world.createSchool()).admin,
    plain: await school.add('Our colleague'),
    alerted: await school.add('Our responder', { roles }),
    handler: await school.add('Our handler', { roles }),
    requester: await school.add('Our requester'),
    administrator: school.admin,
  };
  // No event from the set-up outlives a restart.
  await world.restart();
  await Promise.all(world.people.map(person => person.connect()));
  await discardConnectionEvents(world);
  await school.admin.ok(`DELETE /members/${callers.removed.id}`);
  return { world, school, callers };
}

async function makeRecords({ world, school, callers }) {
  const { handler, requester, administrator } = callers;
  const site = school.site.id;
  const taken = async sos => (await handler.act(await sos, 'accept')).id;
  await world.stranger.ok('POST /auth/codes', { email: 'new@school.example' });
  return {
    site,
    code: world.mailbox.codeFor('new@school.example'),
    thirdInviteCode: (await world.createSchool()).inviteCode,
    annexe: (await school.addSite('Our annexe')).id,
    shift: (await school.addShift()).id,
    member: callers.alerted.id,
    removed: callers.removed.id,
    equipment: (
      await administrator.ok('POST /equipment', {
        siteId: site,
        kind: 'other',
        label: 'Our kit',
        expiresOn: '2027-04-01',
      })
    ).id,
    drill: (
      await administrator.ok('POST /drills', {
        level: 'conscious',
        siteId: site,
      })
    ).id,
    open: (await requester.raise('conscious', { requestId: 'request-1' })).id,
    accepted: await taken(
      requester.raise('unconscious', { note: 'Gymnasium' })
    ),
    fire: await taken(requester.raise('coordinator')),
    handlersOwn: await taken(handler.raise()),
  };
}

test('the table, the contract and the router list the same routes', async () => {
  const world = await startWorld();
  const served = world.app.router.stack
    .filter(layer => layer.route)
    .map(
      ({ route }) =>
        `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`
    )
    .sort();
  expect(Object.keys(endpoints).sort()).toEqual(served);
  expect(Object.keys(accessTable({})).sort()).toEqual(served);
});

test('every route answers each kind of caller as the table says', async () => {
  const fixture = await createCallers();
  const { world, callers } = fixture;
  const table = accessTable(await makeRecords(fixture));
  await world.settle();
  await world.stop();
  copyFileSync(world.path, `${world.path}.start`);
  await world.start();

  const [actual, expected] = [{}, {}];
  for (const [key, [statuses, id, body, query = '']] of Object.entries(table)) {
    const answers = [];
    for (const name of CALLERS) {
      const reply = await callers[name].call(
        key.replace(/:\w+/, id) + query,
        body
      );
      const text = JSON.stringify(reply.body);
      answers.push(reply.status < 300 ? 'ok' : reply.status);

      if (name === 'otherSchool')
        expect(key + text).not.toMatch(/Our |Gymnasium/);
      if (name === 'plain') expect(key + text).not.toContain('Gymnasium');
      if (name !== 'administrator') {
        expect(key + text).not.toContain(callers.administrator.email);
        expect(key + text).not.toContain(fixture.school.inviteCode);
      }
      if (reply.status >= 300) continue;
      // Parsing drops what the contract does not name, so nothing extra leaks.
      if (endpoints[key].reply?.parse)
        expect(endpoints[key].reply.parse(reply.body)).toEqual(reply.body);
      if (key.startsWith('GET')) continue;
      await world.stop();
      copyFileSync(`${world.path}.start`, world.path);
      await world.restart();
    }
    [actual[key], expected[key]] = [answers.join(' '), statuses];
  }
  expect(actual).toEqual(expected);
}, 240_000);

test('every event reaches only those it is for', async () => {
  const { world, school, callers } = await createCallers();
  const { alerted, handler, requester } = callers;
  await expect(callers.signedOut.connect()).rejects.toThrow('unauthorised');

  await school.addSite('Our annexe');
  const sos = await handler.act(await requester.raise(), 'accept');
  await handler.act(sos, 'steps', { type: 'arrived' });
  await alerted.act(sos, 'take-over');
  await world.server.deviceLinks.deliver(
    alerted.device.pushHandle,
    { type: 'test', id: '1' },
    1
  );
  await world.settle();

  const staff = CALLERS.slice(3);
  const audiences = {
    'alert.created': ['alerted', 'handler'],
    'alert.updated': staff,
    'emergency.updated': staff,
    'step.added': staff,
    'school.changed': staff,
    signal: ['handler'],
    push: ['alerted'],
    'session.ended': ['removed'],
  };

  const events = readFileSync('contract/events.ts', 'utf8').match(
    /(?<=^ {2}'?)[\w.]+(?='?: \()/gm
  );
  const heardBy = event =>
    CALLERS.filter(name => callers[name].heard(event).length);
  expect(
    Object.fromEntries(events.map(event => [event, heardBy(event)]))
  ).toEqual(audiences);
});
