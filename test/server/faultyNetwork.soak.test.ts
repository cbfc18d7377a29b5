import fc from 'fast-check';
import { ringingAlerts } from '@/contract/rescueRules';
import { LINK, phoneOf } from '../support/phone';
import { scaled, SEED } from '../support/scale';
import { startTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const ROUNDS = scaled(8, 200);

const FAULTS = {
  none: () => {},
  slowRequests: proxy => proxy.holdRequests(),
  slowReplies: proxy => proxy.holdReplies(/^(?!GET \/socket)/),
  slowEvents: proxy => proxy.holdReplies(LINK),
  silence: proxy => proxy.silence(),
  cut: proxy => proxy.cut(),
};

const DEEDS = [
  ['POST /emergencies/:id/accept'],
  ['POST /emergencies/:id/accept'],
  ['POST /emergencies/:id/decline'],
  ['POST /emergencies/:id/seen'],
  ['POST /emergencies/:id/coming'],
  ['POST /emergencies/:id/cancel'],
  ['POST /emergencies/:id/call-outs', { kind: 'worse' }],
  ['POST /emergencies/:id/call-outs', { kind: 'medicine' }],
  ['POST /emergencies/:id/steps', { type: 'note', text: 'Resting' }],
  ['POST /emergencies/:id/close', { outcome: 'other' }],
  ['GET /emergencies/:id'],
];

const forEachPerson = each => fc.array(each, { minLength: 5, maxLength: 5 });
const round = fc.record({
  level: fc.constantFrom('conscious', 'unconscious', 'medicine'),
  faults: forEachPerson(fc.constantFrom(...Object.keys(FAULTS))),
  heldTrafficArrives: forEachPerson(fc.boolean()),
  deeds: fc.array(fc.tuple(fc.nat(4), fc.constantFrom(...DEEDS)), {
    minLength: 8,
  }),
});

const byId = list => list.toSorted((a, b) => a.id.localeCompare(b.id));
const inAnyOrder = emergencies =>
  byId(emergencies).map(({ alerts, steps, milestones, version, ...rest }) => ({
    ...rest,
    alerts: byId(alerts),
    steps: byId(steps),
    milestones: byId(milestones),
  }));

async function expectServerState(phone, person) {
  const { rows } = await person.ok('GET /emergencies');
  const due = rows.filter(row => ringingAlerts(row, person.id).length);
  expect(phone.device.ringing.map(alarm => alarm.emergencyId).sort()).toEqual(
    due.map(({ id }) => id).sort()
  );

  // As the live screen does, once a later call-out lets someone see more.
  for (const { id } of phone.board.active.get()) {
    if (phone.board.entries.get().get(id).complete) continue;
    await phone.loader.call('GET /emergencies/:id', { params: { id } });
  }
  expect(inAnyOrder(phone.board.active.get())).toEqual(inAnyOrder(rows));
}

test(
  `after delays, losses and cuts, every phone ends in the server's state (${ROUNDS} rounds, seed ${SEED})`,
  async () => {
    const { world, head, teacher, bea, ben, carla, mia } = await startTeam();
    const people = [teacher, bea, ben, carla, mia];
    const phones = await Promise.all(people.map(person => phoneOf(person)));

    for (const plan of fc.sample(round, { seed: SEED, numRuns: ROUNDS })) {
      const sos = await teacher.raise(plan.level);
      const params = { id: sos.id };
      await Promise.all(phones.map(phone => phone.loader.sync()));
      phones.forEach(({ proxy }, who) => FAULTS[plan.faults[who]](proxy));

      const calls = [];
      for (const [who, [key, body]] of plan.deeds) {
        calls.push(
          phones[who].loader.call(key, { params, body }).catch(() => {})
        );
        await world.advance(1);
      }
      phones.forEach(({ proxy }, who) => {
        const deliverLate = proxy.mend();
        if (plan.heldTrafficArrives[who]) deliverLate();
        else proxy.cut();
      });
      await Promise.all(calls);

      for (const [who, phone] of phones.entries()) {
        await waitUntil(() => expectServerState(phone, people[who]));
        await phone.linkIs('live');
      }
      await head.attempt(sos, 'accept');
      await head.attempt(sos, 'close', { outcome: 'other' });
    }
  },
  60_000 + ROUNDS * 15_000
);
