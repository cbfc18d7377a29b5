import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '@/bench/support/random';
import { seedSchool } from '@/bench/support/seedSchool';
import { isActive } from '@/contract/rescueRules';
import { Refused } from '@/dev/apiClient';
import { createFakeDevice } from '../support/fakeDevice';
import { installAidbell, sosAt } from '../support/installation';
import { switchOn } from '../support/phone';
import { SEED, scaled } from '../support/scale';
import { waitUntil } from '../support/waitUntil';

const KILLS = scaled(5, 200);
const OUTAGE_MS = 45_000;

/** Repeats a call only while it gets no reply, so a lost write stays lost. */
async function untilAnswered(call) {
  for (let tries = 0; tries < 2000; tries++) {
    try {
      return await call();
    } catch (failure) {
      // The first try may have been saved, with only its reply lost.
      if (failure.status === 409 && tries) return failure.error.emergency;
      if (failure instanceof Refused) throw failure;
      await sleep(30);
    }
  }
  throw new Error('The server never came back.');
}

function listPendingEscalations(db) {
  return db.all(
    'SELECT id FROM callOuts WHERE endedAt IS NULL AND escalationDueAt IS NOT NULL'
  );
}

test(
  `${KILLS} kills under traffic lose nothing and double nothing`,
  async () => {
    const random = createRandom(SEED);
    const aidbell = await installAidbell();
    const schools = aidbell.seed(db =>
      Array.from({ length: 6 }, () => seedSchool(db, { staff: 4 }))
    );
    const stories = [];
    let busy = true;
    let ahead = 0;

    async function killAndRestart() {
      await aidbell.stop('SIGKILL');
      aidbell.settings.CLOCK_AHEAD_MS = String((ahead += OUTAGE_MS));
      aidbell.settings.NODE_OPTIONS = `--require "${require.resolve('../support/clockAhead')}"`;
      await aidbell.start();
    }

    async function raise(school) {
      const sos = sosAt(school.teacher, { requestId: randomUUID() });
      const { id } = await untilAnswered(() =>
        aidbell.as(school.teacher)('POST /emergencies', sos)
      );
      const expected = { id, status: 'open', handlerId: null, steps: [] };
      stories.push({ school, expected });
      return expected;
    }

    async function keepRescuing(school) {
      while (busy) {
        const story = await raise(school);
        const handler = random.pick(school.staff);
        const act = (action, body?) =>
          untilAnswered(() =>
            aidbell.as(handler)(`POST /emergencies/:id/${action}`, {
              params: story,
              body,
            })
          );
        await act('accept');
        for (const type of ['arrived', 'firstAidGiven']) {
          story.steps.push({ type, requestId: randomUUID() });
          await act('steps', story.steps.at(-1));
        }
        await act('close', { outcome: 'returnedToClass' });
        Object.assign(story, { status: 'closed', handlerId: handler.id });
      }
    }

    /** Ensures that traffic flows between two kills, however slow the machine. */
    function waitForClosedEmergency() {
      const countClosed = () =>
        stories.filter(({ expected }) => expected.status === 'closed').length;
      const initialCount = countClosed();
      return waitUntil(() =>
        expect(countClosed()).toBeGreaterThan(initialCount)
      );
    }

    async function runKillLoop() {
      try {
        for (let kill = 0; kill < KILLS; kill++) {
          await waitForClosedEmergency();
          const unanswered = raise(schools[kill % schools.length]);
          await sleep(random.below(600));
          await killAndRestart();
          await unanswered;
        }
      } finally {
        busy = false;
      }
    }

    await aidbell.start();
    const [watcher] = schools[0].staff;
    const phone = await switchOn(
      { port: Number(aidbell.settings.PORT) },
      createFakeDevice(watcher)
    );
    await Promise.all([runKillLoop(), ...schools.map(keepRescuing)]);
    // Enough further outages for the last SOS to reach the administrators.
    for (let outage = 0; outage < 3; outage++) await killAndRestart();

    for (const { school, expected } of stories) {
      const read = () =>
        aidbell.as(school.admin)('GET /emergencies/:id', { params: expected });
      expect(await read()).toMatchObject(expected);
      if (expected.status !== 'open') continue;
      await waitUntil(async () => {
        const { milestones, alerts } = await read();
        expect(milestones.filter(({ type }) => type === 'resent')).toHaveLength(
          1
        );
        expect(
          alerts.filter(({ role }) => role === 'administrator')
        ).toHaveLength(1);
      });
    }

    const { rows } = await aidbell.as(watcher)('GET /emergencies');
    expect(rows.length).toBeGreaterThan(0);
    await phone.rings(...rows);
    // It may ring for the right ones while it is still waiting to reconnect.
    await waitUntil(() => {
      expect(phone.link.state.get()).toBe('live');
      const onPhone = [...phone.board.entries.get().values()].map(
        entry => entry.emergency
      );
      expect(onPhone.filter(isActive)).toHaveLength(rows.length);
    });

    // The last escalations are saved at the scheduler's first tick.
    await waitUntil(() =>
      expect(aidbell.seed(listPendingEscalations)).toEqual([])
    );

    await aidbell.stop('SIGKILL');
    aidbell.seed(db => {
      expect(db.all('SELECT id FROM emergencies')).toHaveLength(stories.length);
      expect(listPendingEscalations(db)).toEqual([]);
      expect(db.all('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect(db.all('PRAGMA foreign_key_check')).toEqual([]);
    });
    expect(stories.length).toBeGreaterThan(KILLS + schools.length);
  },
  scaled(180_000, 1_200_000)
);
