import { ringing, startTeam } from '../support/team';

/** Bea is the handler, and Mia has accepted a call for medicine. */
async function createAnsweredMedicineCall() {
  const team = await startTeam();
  const sos = await team.teacher.raise();
  await team.bea.act(sos, 'accept');
  await team.bea.act(sos, 'call-outs', { kind: 'medicine' });
  await team.mia.act(sos, 'accept');
  return { ...team, sos };
}

describe('when the only medicine officer who was coming', () => {
  test('withdraws, the other medicine officers ring', async () => {
    const { school, mia, sos } = await createAnsweredMedicineCall();
    await school.add('Max', { roles: ['medicine'] });

    expect(ringing(await mia.act(sos, 'decline'))).toEqual(['Max']);
  });

  test('withdraws and no other exists, the requester is warned', async () => {
    const { teacher, mia, sos } = await createAnsweredMedicineCall();

    await mia.act(sos, 'decline');

    expect((await teacher.read(sos)).notices).toEqual(['noResponderOnDuty']);
  });

  test('is removed and no other exists, administrators ring', async () => {
    const { world, head, mia, sos } = await createAnsweredMedicineCall();

    await head.ok(`DELETE /members/${mia.id}`);
    await world.advance(0);

    expect(ringing(await head.read(sos))).toEqual(['Head']);
  });

  test('withdraws after the medicine was given, nobody rings', async () => {
    const { mia, sos } = await createAnsweredMedicineCall();
    await mia.act(sos, 'steps', { type: 'medicineGiven' });

    expect(ringing(await mia.act(sos, 'decline'))).toEqual([]);
  });
});

describe('when a first aider withdraws from a call for backup', () => {
  async function createAnsweredBackupCall() {
    const { school, teacher, bea, ben } = await startTeam();
    const bill = await school.add('Bill', { roles: ['firstAid'] });
    const sos = await bea.act(await teacher.raise(), 'accept');
    await bea.act(sos, 'call-outs', { kind: 'backup' });
    await ben.act(sos, 'accept');
    return { ben, bill, sos };
  }

  test('the others ring if none of them is coming', async () => {
    const { ben, sos } = await createAnsweredBackupCall();

    expect(ringing(await ben.act(sos, 'decline'))).toEqual(['Bill']);
  });

  test('nobody rings if another is coming', async () => {
    const { ben, bill, sos } = await createAnsweredBackupCall();
    await bill.act(sos, 'coming');

    expect(ringing(await ben.act(sos, 'decline'))).toEqual([]);
  });
});

describe('when the only colleague who was coming too withdraws', () => {
  test('the SOS rings again if the requester is the handler', async () => {
    const { school, bea, ben } = await startTeam();
    await school.add('Bill', { roles: ['firstAid'] });
    const sos = await bea.act(await bea.raise(), 'accept');
    await ben.act(sos, 'coming');

    expect(ringing(await ben.act(sos, 'decline'))).toEqual(['Bill']);
  });

  test('nobody rings if a responder is the handler', async () => {
    const { head, teacher, ben } = await startTeam();
    const sos = await head.act(await teacher.raise(), 'accept');
    await ben.act(sos, 'coming');

    expect(ringing(await ben.act(sos, 'decline'))).toEqual([]);
  });

  test('nobody rings after "No help needed"', async () => {
    const { bea, ben } = await startTeam();
    const sos = await bea.act(await bea.raise(), 'accept');
    await bea.act(sos, 'no-help-needed');
    await ben.act(sos, 'coming');

    expect(ringing(await ben.act(sos, 'decline'))).toEqual([]);
  });
});
