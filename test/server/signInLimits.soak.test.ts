import { foundSchool } from '@/dev/foundSchool';
import { installAidbell, outcomeOf } from '../support/installation';

const EMAIL = 'anna@school.example';

async function start() {
  const aidbell = await installAidbell();
  await aidbell.start();
  return aidbell;
}

test('180 staff behind one address all sign in and join, each with a slip', async () => {
  const aidbell = await start();
  const { head, inviteCode } = await foundSchool(aidbell);

  async function arrive(index) {
    const email = `teacher${index}@school.example`;
    expect(
      await outcomeOf(
        aidbell.as()('POST /auth/session', { body: { email, code: '000000' } })
      )
    ).toBe('codeNotValid');
    const api = aidbell.as({ token: await aidbell.signIn(email) });
    const join = code =>
      api('POST /schools/join', {
        body: { inviteCode: code, displayName: `Teacher ${index}` },
      });
    expect(await outcomeOf(join('MISTYPED'))).toBe('inviteNotValid');
    await join(inviteCode);
  }

  for (let first = 0; first < 180; first += 30) {
    await Promise.all(
      Array.from({ length: 30 }, (_, index) => arrive(first + index))
    );
  }
  expect((await head.api('GET /members')).rows).toHaveLength(181);
}, 300_000);

test('one mailbox cannot be flooded, and others still get their code', async () => {
  const aidbell = await start();
  const outcomes = await Promise.all(
    Array.from({ length: 40 }, () => outcomeOf(aidbell.requestLink(EMAIL)))
  );
  expect(aidbell.mailbox.messages).toHaveLength(10);
  expect(outcomes.filter(code => code === 'tooManyTries')).toHaveLength(30);
  await aidbell.signIn('bruno@school.example');
});

test('wrong codes sent all at once use the right one up', async () => {
  const aidbell = await start();
  await aidbell.requestLink(EMAIL);
  const right = aidbell.mailbox.codeFor(EMAIL);
  const enter = code =>
    outcomeOf(
      aidbell.as()('POST /auth/session', { body: { email: EMAIL, code } })
    );

  const wrong = Array.from({ length: 40 }, (_, index) =>
    String(100_000 + index)
  ).filter(code => code !== right);
  expect(await Promise.all(wrong.map(enter))).not.toContain('ok');
  expect(await enter(right)).toBe('codeNotValid');
});
