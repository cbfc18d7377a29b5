import { act, fireEvent, screen } from '@testing-library/react-native';
import { anEmergency, MY_ID, uuid } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { announce, hasButton, press } from './support/rescue';
import { refusal, unreachable } from './support/scriptedServer';

const takenByCarlo = (fields = {}) =>
  anEmergency({
    version: 2,
    status: 'accepted',
    handlerId: uuid(9),
    handlerName: 'Carlo',
    ...fields,
  });
const takenByMe = () => takenByCarlo({ handlerId: MY_ID, handlerName: 'Bea' });

test('an alarm counts as seen only once it is touched', async () => {
  const { server } = await renderApp({ emergencies: [anEmergency()] });
  await pass(10_000);
  expect(server.calls('POST /emergencies/:id/seen')).toEqual([]);

  fireEvent(screen.getByText('Gym'), 'startShouldSetResponderCapture');
  fireEvent(screen.getByText('Gym'), 'startShouldSetResponderCapture');
  await pass();
  expect(server.calls('POST /emergencies/:id/seen')).toHaveLength(1);
});

test('Accept shows as taken only once the server confirms it', async () => {
  let confirm;
  const { device } = await renderApp({
    emergencies: [anEmergency()],
    replies: {
      'POST /emergencies/:id/accept': () =>
        new Promise(resolve => (confirm = resolve)),
    },
  });
  await press('Accept');
  expect(device.ringing).toHaveLength(1);
  expect(screen.queryByText('You are in charge')).toBeNull();

  confirm(takenByMe());
  await pass(100);
  expect(screen.getByText('You are in charge')).toBeOnTheScreen();
});

test('losing the race to accept shows who won, and the job that is left', async () => {
  const jobs = [
    { kind: 'aed', takenById: null, takenByName: null, doneAt: null },
  ];
  await renderApp({
    emergencies: [anEmergency({ level: 'unconscious', jobs })],
    replies: {
      'POST /emergencies/:id/accept': refusal('taken', {
        emergency: takenByCarlo({ level: 'unconscious', jobs }),
      }),
    },
  });
  await press('Accept');

  expect(screen.getByText('Taken by Carlo')).toBeOnTheScreen();
  expect(screen.getByText('AED still needed')).toBeOnTheScreen();
  expect(screen.getByText('AED: Front hall')).toBeOnTheScreen();
  expect(hasButton('Accept')).toBe(false);
});

test('accepting on another device leaves no "Taken by" on this one', async () => {
  const { server } = await renderApp({ emergencies: [anEmergency()] });
  const emergency = takenByMe();
  emergency.callOuts[0].answeredById = MY_ID;
  act(() =>
    server.emit('emergency.updated', {
      emergency: { ...emergency, alerts: [] },
      milestones: [],
    })
  );
  await pass();
  expect(hasButton('Dismiss')).toBe(false);
  expect(hasButton('Accept')).toBe(false);
});

test('a cancelled alarm says that it has ended, then clears the screen by itself', async () => {
  const { server } = await renderApp({ emergencies: [anEmergency()] });
  await announce(
    server,
    anEmergency({
      version: 2,
      status: 'cancelled',
      visibility: 'ended',
      note: '',
      alerts: [],
      callOuts: [],
    })
  );
  expect(screen.getByText('This emergency has ended')).toBeOnTheScreen();
  expect(screen.queryByText(/Gym/)).toBeNull();

  await pass(60_000);
  expect(screen.getByText('No emergency in progress')).toBeOnTheScreen();
});

test('once medicine is involved, the alarm holds the site and note alone, whatever the level', async () => {
  await renderApp({
    emergencies: [anEmergency({ level: 'unconscious', medicine: true })],
  });
  expect(screen.getByText('Main building')).toBeOnTheScreen();
  expect(screen.getByText('Gym')).toBeOnTheScreen();
  expect(screen.queryByText(/Unconscious|medicine|Anna|first aid/i)).toBeNull();
});

test('a drill says so, and offers no call to 112', async () => {
  await renderApp({ emergencies: [anEmergency({ drill: true })] });
  expect(screen.getByText(/^DRILL/)).toBeOnTheScreen();
  expect(screen.queryByText(/112/)).toBeNull();
});

test('an answer that cannot be sent says so, and the alarm can be silenced', async () => {
  const { server, device } = await renderApp({
    emergencies: [anEmergency()],
    replies: { 'POST /emergencies/:id/accept': unreachable },
  });
  server.replies['GET /emergencies'] = unreachable;
  await press('Accept');
  expect(screen.getByText('Your answer was not sent')).toBeOnTheScreen();
  expect(device.ringing).toHaveLength(1);

  await press('Silence');
  expect(device.ringing).toEqual([]);
  expect(hasButton(/Conscious/)).toBe(true);
});

test('a former handler is told on any screen', async () => {
  const emergency = takenByCarlo();
  const { server } = await renderApp({ emergencies: [emergency] });
  act(() =>
    server.emit('signal', {
      ...emergency,
      type: 'nudge',
      id: 'n1',
      kind: 'takenOver',
      emergencyId: emergency.id,
    })
  );
  await pass(100);
  expect(screen.getByText('Taken by Carlo')).toBeOnTheScreen();
  expect(screen.getByText('You are no longer in charge.')).toBeOnTheScreen();
});
