import { spawnSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  statfsSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { Phone } from '@/bench/support/phone';
import { seedSchool } from '@/bench/support/seedSchool';
import { installAidbell, keep, sosAt } from '../support/installation';
import { states } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const testAsRoot = process.getuid?.() === 0 ? test : test.skip;

function run(aidbell, script, args = [], env = aidbell.settings) {
  return spawnSync(
    process.execPath,
    [resolve(`dist/server/${script}.js`), ...args],
    { cwd: aidbell.folder, env, encoding: 'utf8', timeout: 30_000 }
  );
}

async function startSchool() {
  const aidbell = await installAidbell();
  const school = aidbell.seed(db => seedSchool(db, { staff: 3 }));
  await aidbell.start();
  await aidbell.logged('backup taken');
  const teacher = aidbell.as(school.teacher);
  return {
    aidbell,
    school,
    backups: join(aidbell.folder, 'backups'),
    raise: note =>
      teacher('POST /emergencies', sosAt(school.teacher, { note })),
    active: async () => (await teacher('GET /emergencies')).rows,
  };
}

describe('settings', () => {
  test('every missing one is named, and nothing is created', async () => {
    const aidbell = await installAidbell();
    const { status, stderr } = run(aidbell, 'main', [], {});
    expect(status).toBe(1);
    expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
      'PUBLIC_URL',
      'SMTP_HOST',
      'MAIL_FROM',
    ]);
    expect(readdirSync(aidbell.folder)).toEqual([]);
  });

  test.each([
    ['PUBLIC_URL', 'http://aidbell.school.example'],
    ['PUBLIC_URL', 'https://school.example/aidbell'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['SMTP_USER', 'without-a-password'],
    ['BACKUP_KEEP', '0'],
  ])('%s=%s is refused by name', async (name, value) => {
    const aidbell = await installAidbell();
    delete aidbell.settings[name];
    writeFileSync(join(aidbell.folder, '.env'), `\uFEFF${name}=${value}\r\n`);
    const { status, stderr } = run(aidbell, 'main');
    expect(status).toBe(1);
    expect(stderr).toMatch(new RegExp(`${name} (must|is set)`));
  });

  test('a database that cannot be opened is reported with its path', async () => {
    const aidbell = await installAidbell();
    writeFileSync(aidbell.databasePath, 'This is not a SQLite file.');
    expect(run(aidbell, 'main')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        `DATABASE_PATH (${aidbell.databasePath})`
      ),
    });
  });
});

test('an alert fails when a device is gone, or gives no receipt', async () => {
  const { aidbell, school, raise, active } = await startSchool();
  keep(await new Phone(aidbell.origin, school.staff[0]).connect());
  keep(
    await new Phone(aidbell.origin, school.staff[1]).connect()
  ).socket.pause();
  await raise('Gym');
  await waitUntil(async () =>
    expect(states((await active())[0])).toEqual({
      'Colleague 1': 'notified',
      'Colleague 2': 'failed',
      'Colleague 3': 'failed',
    })
  );
});

test('a stop is clean, and the log is JSON with nothing personal in it', async () => {
  const { aidbell, school, raise } = await startSchool();
  keep(await new Phone(aidbell.origin, school.admin).connect());
  const token = await aidbell.signIn('anna@school.example');
  await raise('Behind the gym');

  expect(await aidbell.stop('SIGTERM')).toBe(0);
  expect(existsSync(`${aidbell.databasePath}-wal`)).toBe(false);
  expect(aidbell.log.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: 'POST /emergencies', status: 201 })
  );
  expect(aidbell.log.join()).not.toMatch(
    new RegExp(`anna@|Behind the gym|${token}`)
  );
});

test.each([
  ['loopback', 0],
  ['127.0.0.2', 1],
])(
  'with TRUST_PROXY=%s, a forwarded address counts only from that proxy',
  async (proxy, shared) => {
    const aidbell = await installAidbell();
    aidbell.settings.TRUST_PROXY = proxy;
    await aidbell.start();
    async function triesLeft(address) {
      const { headers } = await fetch(`${aidbell.origin}/auth/session`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': address,
        },
        body: JSON.stringify({ email: 'anna@school.example', code: '000000' }),
      });
      return parseInt(headers.get('ratelimit-remaining'));
    }
    expect(
      (await triesLeft('127.0.0.8')) - (await triesLeft('127.0.0.9'))
    ).toBe(shared);
  }
);

test('the web app is served compressed and guarded, and /dev is not there', async () => {
  const { aidbell } = await startSchool();
  const get = (path, method?) => fetch(aidbell.origin + path, { method });

  expect((await get('/')).url).toBe(`${aidbell.origin}/app/`);
  const page = await get('/app/log');
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self'"
  );
  const script = await get(
    (await page.text()).match(/src="([^"]+index-[^"]+\.js)"/)[1]
  );
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(script.headers.get('content-encoding')).toMatch(/gzip|br/);

  for (const path of [
    '/dev/mail?to=a@school.example',
    '/dev/pushes',
    '/dev/overview',
    '/app/gone.js',
  ]) {
    expect((await get(path)).status).toBe(404);
  }
  expect((await get('/dev/clock', 'PUT')).status).toBe(404);
});

test('no build holds development code', () => {
  const scripts = readdirSync('dist', { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => join('dist', name));
  const traces =
    /^\/\/ (dev|test|bench)\/|\/dev\/(mail|clock|sign-in)|failHandle|codeFor|Ada Negri/m;
  expect(scripts.length).toBeGreaterThan(4);
  expect(
    scripts.filter(path => traces.test(readFileSync(path, 'utf8')))
  ).toEqual([]);
});

describe('backups', () => {
  test('are taken unasked, kept private, and rotated', async () => {
    const { aidbell, backups } = await startSchool();
    const [first] = readdirSync(backups);
    expect(statSync(join(backups, first)).mode & 0o777).toBe(0o600);
    writeFileSync(join(backups, 'a-copy.sqlite'), '');
    writeFileSync(join(backups, `${first}.partial`), '');

    aidbell.settings.BACKUP_KEEP = '2';
    const taken = [1, 2, 3].map(() =>
      basename(run(aidbell, 'backup').stdout.trim())
    );
    expect(readdirSync(backups).sort()).toEqual([
      'a-copy.sqlite',
      ...taken.slice(1),
    ]);
  });

  test.each(['whole', 'ruined'])(
    'bring the school back over a %s database',
    async state => {
      const { aidbell, raise, active } = await startSchool();
      await raise('Before the backup');
      const backup = run(aidbell, 'backup').stdout.trim();
      await raise('After the backup');
      expect(run(aidbell, 'restore', [backup]).stderr).toContain(
        'Stop Aidbell first'
      );

      await aidbell.stop(state === 'whole' ? 'SIGKILL' : 'SIGTERM');
      if (state === 'ruined')
        writeFileSync(aidbell.databasePath, 'x'.repeat(9000));
      expect(run(aidbell, 'restore', [backup]).status).toBe(0);
      await aidbell.start();
      expect(await active()).toMatchObject([{ note: 'Before the backup' }]);
      await raise('After the restore');
    }
  );

  testAsRoot("restored by root keep the database's owner", async () => {
    const { aidbell } = await startSchool();
    const backupPath = run(aidbell, 'backup').stdout.trim();
    await aidbell.stop();
    const serviceAccount = { uid: 1234, gid: 1234 };
    chownSync(aidbell.databasePath, serviceAccount.uid, serviceAccount.gid);

    expect(run(aidbell, 'restore', [backupPath]).status).toBe(0);
    expect(statSync(aidbell.databasePath)).toMatchObject(serviceAccount);
  });

  test('are not taken where they would fill the disk', async () => {
    const { aidbell, backups } = await startSchool();
    await aidbell.stop();
    const { blocks, bsize } = statfsSync(backups);
    // The added length is a hole, which takes no room.
    truncateSync(aidbell.databasePath, blocks * bsize);
    expect(run(aidbell, 'backup').stderr).toContain('too little room');
    expect(readdirSync(backups)).toHaveLength(1);
  });

  test('that are cut short or empty replace nothing', async () => {
    const { aidbell } = await startSchool();
    await aidbell.stop();
    const backup = run(aidbell, 'backup').stdout.trim();
    const before = readFileSync(aidbell.databasePath);

    for (const length of [20_000, 0]) {
      writeFileSync(backup, readFileSync(backup).subarray(0, length));
      expect(run(aidbell, 'restore', [backup])).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('was not restored'),
      });
    }
    expect(readFileSync(aidbell.databasePath).equals(before)).toBe(true);
  });
});
