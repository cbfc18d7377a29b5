import { execFileSync } from 'node:child_process';
import { connectAll } from '@/bench/support/phone';
import { seedSchool } from '@/bench/support/seedSchool';
import { timeSos } from '@/bench/support/timeSos';
import {
  installAidbell,
  keep,
  outcomeOf,
  sosAt,
} from '../support/installation';
import { startTeam, states, timeline } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const WELL = {
  status: 200,
  database: 'ok',
  escalation: 'ok',
  mail: 'ok',
  push: 'ok',
};

function expectHealth({ origin }, expected) {
  return waitUntil(async () => {
    const response = await fetch(`${origin}/health`);
    expect({
      status: response.status,
      ...(await response.json()),
    }).toMatchObject(expected);
  });
}

async function startSchool() {
  const aidbell = await installAidbell();
  const { teacher, staff } = aidbell.seed(db => seedSchool(db, { staff: 2 }));
  await aidbell.start();
  const [requester, ...responders] = (
    await connectAll(aidbell.origin, [teacher, ...staff])
  ).map(keep);
  async function expectAlarmRings() {
    expect((await timeSos({ requester, responders })).times).toHaveLength(2);
  }
  return { aidbell, teacher, expectAlarmRings };
}

test.each(['throw', 'hang'])(
  'when the mail server is made to %s, sign-in says so and alarms go on',
  async fault => {
    const { aidbell, expectAlarmRings } = await startSchool();
    aidbell.mailbox.setFault(fault);
    const signIn = outcomeOf(aidbell.signIn('anna@school.example'));
    await expectAlarmRings();
    expect(await signIn).toBe('mailUnavailable');
    await expectHealth(aidbell, { ...WELL, mail: 'failing' });
    expect(aidbell.log.join()).not.toContain('anna@');

    aidbell.mailbox.setFault(null);
    await aidbell.signIn('anna@school.example');
    await expectHealth(aidbell, WELL);
  }
);

test.each(['throw', 'hang'])(
  'when the push gateway is made to %s, alerts show as failed until the resend',
  async fault => {
    const { world, teacher } = await startTeam();
    world.push.setFault(fault);
    const sos = await teacher.raise();
    await expectHealth(world, { ...WELL, push: 'failing' });
    await world.advance(10);
    expect(states(await teacher.read(sos))).toMatchObject({
      Bea: 'failed',
      Ben: 'failed',
    });

    world.push.setFault(null);
    await world.advance(50);
    expect(states(await teacher.read(sos))).toMatchObject({
      Bea: 'notified',
      Ben: 'notified',
    });
    await expectHealth(world, WELL);
  }
);

test.each([
  ['full', 'max_page_count = 1', 'max_page_count = 1000000'],
  ['read-only', 'query_only = ON', 'query_only = OFF'],
])(
  'a %s database refuses an SOS clearly, and catches up afterwards',
  async (_, spoil, mend) => {
    const { world, school, teacher } = await startTeam();
    const earlier = await teacher.raise();
    await world.settle();

    world.database.pragma(spoil);
    let saved = 0;
    let reply;
    do {
      // A full database still has some room in its pages.
      reply = await teacher.call('POST /emergencies', {
        level: 'conscious',
        siteId: school.site.id,
      });
    } while (++saved < 100 && reply.status === 201);
    expect(reply).toMatchObject({
      status: 503,
      body: { error: { code: 'storageUnavailable' } },
    });
    expect((await teacher.ok('GET /emergencies')).rows).toHaveLength(saved);
    await world.advance(60);
    await expectHealth(world, { status: 503, database: 'failing' });

    world.database.pragma(mend);
    await world.settle();
    await expectHealth(world, WELL);
    expect(timeline(await teacher.read(earlier))).toEqual(['resent']);
    await teacher.raise();
  }
);

const onLinux = process.platform === 'linux' ? test : test.skip;

onLinux(
  'when the system fails every write, the built server says so and recovers',
  async () => {
    const { aidbell, teacher, expectAlarmRings } = await startSchool();
    const limitFiles = size =>
      execFileSync('prlimit', [`--pid=${aidbell.pid()}`, `--fsize=${size}:`]);

    limitFiles(0);
    expect(
      await outcomeOf(aidbell.as(teacher)('POST /emergencies', sosAt(teacher)))
    ).toBe('storageUnavailable');
    await expectHealth(aidbell, { status: 503, database: 'failing' });

    limitFiles('unlimited');
    await expectHealth(aidbell, WELL);
    await expectAlarmRings();
    expect((await aidbell.as(teacher)('GET /emergencies')).rows).toHaveLength(
      1
    );
  }
);
