import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '@/bench/support/random';
import { seedSchool } from '@/bench/support/seedSchool';
import { installAidbell, outcomeOf, sosAt } from '../support/installation';
import { SEED, scaled } from '../support/scale';

const ROUNDS = scaled(12, 1000);
const random = createRandom(SEED);
jest.setTimeout(scaled(120_000, 900_000));

async function startSchool(staff) {
  const aidbell = await installAidbell();
  const school = aidbell.seed(db => seedSchool(db, { staff }));
  await aidbell.start();
  const teacher = aidbell.as(school.teacher);
  return {
    school,
    raise: () => teacher('POST /emergencies', sosAt(school.teacher)),
    read: params => teacher('GET /emergencies/:id', { params }),
    act: (person, action, params, body?) =>
      aidbell.as(person)(`POST /emergencies/:id/${action}`, { params, body }),
  };
}

/** Starts the calls within two milliseconds, in no fixed order. */
function race(...calls) {
  return Promise.all(
    calls.map(call => outcomeOf(sleep(1 + random.below(2)).then(call)))
  );
}

test(`of 50 accepts at once exactly one wins, ${ROUNDS} times`, async () => {
  const { school, raise, read, act } = await startSchool(50);
  for (let round = 0; round < ROUNDS; round++) {
    const sos = await raise();
    const outcomes = await race(
      ...school.staff.map(person => () => act(person, 'accept', sos))
    );
    const winners = school.staff.filter((_, index) => outcomes[index] === 'ok');
    expect(winners).toHaveLength(1);
    expect(outcomes.filter(code => code === 'taken')).toHaveLength(49);

    const { handlerId, alerts } = await read(sos);
    expect(handlerId).toBe(winners[0].id);
    expect(alerts.filter(alert => alert.state === 'accepted')).toMatchObject([
      { memberId: handlerId },
    ]);
    await act(winners[0], 'close', sos, { outcome: 'other' });
  }
});

test(`of an accept and a cancel exactly one wins, ${ROUNDS} times`, async () => {
  const { school, raise, read, act } = await startSchool(1);
  for (let round = 0; round < ROUNDS; round++) {
    const sos = await raise();
    const outcomes = await race(
      () => act(school.staff[0], 'accept', sos),
      () => act(school.teacher, 'cancel', sos)
    );
    expect([
      ['ok', 'taken', 'accepted'],
      ['finished', 'ok', 'cancelled'],
    ]).toContainEqual([...outcomes, (await read(sos)).status]);
  }
});

test(`a step is in a closing report only if it was acknowledged, ${ROUNDS} times`, async () => {
  const { school, raise, read, act } = await startSchool(1);
  const [handler] = school.staff;
  for (let round = 0; round < ROUNDS; round++) {
    const sos = await raise();
    await act(handler, 'accept', sos);
    const outcomes = await race(
      () => act(handler, 'steps', sos, { type: 'arrived' }),
      () => act(school.admin, 'close', sos, { outcome: 'other' })
    );
    expect([
      ['ok', 'ok', 1],
      ['finished', 'ok', 0],
    ]).toContainEqual([...outcomes, (await read(sos)).steps.length]);
  }
});

test(`of the last two administrators one always remains, ${ROUNDS} times`, async () => {
  const aidbell = await installAidbell();
  const schools = aidbell.seed(db =>
    Array.from({ length: ROUNDS }, () => seedSchool(db, { staff: 0 }))
  );
  await aidbell.start();

  function stepDown(self, other) {
    const api = aidbell.as(self);
    return random.pick([
      () =>
        api('PATCH /members/:id', { params: self, body: { isAdmin: false } }),
      () =>
        api('PATCH /members/:id', { params: other, body: { isAdmin: false } }),
      () => api('DELETE /members/:id', { params: other }),
      () => api('DELETE /me/membership'),
      () => api('DELETE /me'),
    ]);
  }

  for (const { admin, teacher } of schools) {
    await aidbell.as(admin)('PATCH /members/:id', {
      params: teacher,
      body: { isAdmin: true },
    });
    expect(
      await race(stepDown(admin, teacher), stepDown(teacher, admin))
    ).toContain('ok');
  }

  await aidbell.stop();
  const counts = aidbell.seed(db =>
    db.all(
      "SELECT count(*) AS left FROM members WHERE isAdmin AND status = 'active' GROUP BY schoolId"
    )
  );
  expect(counts).toEqual(schools.map(() => ({ left: 1 })));
});
