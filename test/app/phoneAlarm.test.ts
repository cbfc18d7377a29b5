import { moveApp, system } from './support/nativeModules';
import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { ON_DUTY_MODE } from '@/services/alarm/standby';
import { createDevice } from '@/services/device/createDevice';
import { aMe, anEmergency, MY_ID } from './support/fixtures';
import { startServices } from './support/startServices';

jest.useFakeTimers();

const pass = (time = 0) => jest.advanceTimersByTimeAsync(time);
const titles = () => [...system.shown.values()].map(({ title }) => title);
const alarms = () =>
  [...system.shown.values()].filter(({ android }) => android?.loopSound);
const isRinging = () => alarms().length > 0 || system.looping !== null;

async function startPhone(script?) {
  const phone = startServices(createDevice(), script);
  await pass();
  async function tell(name, ...payload) {
    phone.server.emit(name, ...payload);
    await pass();
  }
  return {
    ...phone,
    tell,
    alert: ({ alerts, ...emergency } = anEmergency()) =>
      tell('alert.created', { emergency, ...alerts[0] }),
    cancel: (number?) =>
      tell('emergency.updated', {
        emergency: anEmergency({ status: 'cancelled', version: 2 }, number),
      }),
  };
}

test('rings with no screen mounted, until the last of two emergencies ends', async () => {
  const phone = await startPhone();
  expect(isRinging()).toBe(false);
  await phone.alert();
  await phone.alert(anEmergency({}, 200));
  await phone.cancel();
  await pass(300_000);
  expect(isRinging()).toBe(true);

  await phone.cancel(200);
  expect(isRinging()).toBe(false);
  await pass(60_000);
  expect(isRinging()).toBe(false);
});

test('an alert that arrives after its cancellation does not ring', async () => {
  const phone = await startPhone();
  await phone.cancel();
  await phone.alert();
  expect(isRinging()).toBe(false);
});

test('a tap that started the app opens that emergency', async () => {
  const { id } = anEmergency();
  system.tapped = { data: { emergencyId: id } };
  const { services, server } = await startPhone();
  expect(services.responses.toOpen.get()).toBe(id);
  expect(server.calls('POST /emergencies/:id/seen')).toHaveLength(1);
});

test('the system warns a responder a minute after the last heartbeat, until the link is back', async () => {
  const phone = await startPhone();
  for (let beat = 0; beat < 40; beat++) {
    await pass(5_000);
    await phone.tell('ping');
  }
  await pass(59_000);
  expect(system.shown.has('warning')).toBe(false);
  await pass(1_000);
  expect(system.shown.get('warning').title).toMatch(/^Alarms cannot/);

  await phone.tell('connect');
  expect(system.shown.has('warning')).toBe(false);
});

test('staff with no role get no service and no warning', async () => {
  const phone = await startPhone({ me: aMe({ roles: [] }) });
  moveApp('background');
  await phone.tell('disconnect');
  await pass(120_000);
  expect(titles()).toEqual([]);
});

test('asks for permission once, then leads to the settings, and reports each change', async () => {
  system.permission = 'undetermined';
  const { services, server } = await startPhone();
  const reported = async () => {
    await pass();
    return server.calls('POST /devices').at(-1).body;
  };
  expect(await reported()).toEqual({
    platform: Platform.OS,
    problems: ['permission'],
  });

  await services.health.remedy('permission');
  expect((await reported()).problems).toEqual([]);

  system.muted = true;
  moveApp('active');
  expect((await reported()).problems).toEqual(['channelMuted']);

  system.permission = 'denied';
  await services.health.remedy('permission');
  expect(system.settingsOpened).toEqual(['app']);
});

test('follows changes of network but not of signal strength, and never probes', () => {
  const heard = [];
  createDevice().surroundings.onNetwork(state => heard.push(state));
  const [[report]] = NetInfo.addEventListener.mock.calls;
  for (const type of ['wifi', 'wifi', 'cellular', 'none']) {
    report({ type, isConnected: type !== 'none' });
  }
  expect(heard).toEqual([true, false]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false
  );
});

test('the compression beat sounds 110 times a minute, until stopped', async () => {
  const stop = createDevice().tools.startBeat();
  await pass(59_900);
  stop();
  await pass(5_000);
  expect(system.shortSounds).toBe(110);
});

test('Call 112 opens the dialer directly', () => {
  createDevice().tools.dial('112');
  expect(openURL).toHaveBeenCalledWith('tel:112');
});

if (Platform.OS === 'android') {
  test('a foreground service runs despite do-not-disturb, until sign-out', async () => {
    const { services } = await startPhone({ me: aMe({ doNotDisturb: true }) });
    expect(system.shown.get('standby').android.asForegroundService).toBe(true);
    expect(system.processorAwake).toBe(true);
    await services.session.signOut();
    await pass(120_000);
    expect(system.processorAwake).toBe(false);
    expect(titles()).toEqual([]);
  });

  test('the alarm uses the alarm stream, and covers the lock screen only until Accept', async () => {
    const background = jest.spyOn(notifee, 'onBackgroundEvent');
    const taken = anEmergency({
      status: 'accepted',
      handlerId: MY_ID,
      version: 2,
    });
    const phone = await startPhone({
      replies: { 'POST /emergencies/:id/accept': taken },
    });
    await phone.alert();
    const [notification] = alarms();
    const { channelId, actions, fullScreenAction } = notification.android;
    expect(system.channels[channelId]).toMatchObject({
      sound: 'alarm.wav',
      importance: 7,
      audioAttributes: { usage: 4 },
      bypassDnd: true,
    });
    expect(actions.map(({ title }) => title)).toEqual(['Accept', 'Decline']);
    expect(fullScreenAction.launchActivity).toBe('default');
    expect(system.overLockScreen).toBe(true);

    await background.mock.lastCall[0]({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: actions[0].pressAction },
    });
    await pass();

    expect(isRinging()).toBe(false);
    expect(system.overLockScreen).toBe(false);
    expect(titles()).toContain('You accepted. Tap to open.');
  });

  test('battery optimisation and a revoked full-screen intent are reported', async () => {
    system.restricted = true;
    const { server } = await startPhone();
    expect(server.calls('POST /devices').at(-1).body.problems).toEqual([
      'batteryOptimised',
      'fullScreenBlocked',
    ]);
  });

  test('an alarm that was swiped away comes back', async () => {
    await (await startPhone()).alert();
    system.shown.clear();
    await pass(10_000);
    expect(alarms()).toHaveLength(1);
  });

  test('a place note stays text', async () => {
    await (await startPhone()).alert(anEmergency({ note: '<b>R&D' }));
    expect(alarms()[0].body).toBe('Main building · &lt;b>R&amp;D');
  });

  test('the app sounds by itself when the channel is muted', async () => {
    system.muted = true;
    await (await startPhone()).alert();
    expect(system.looping).not.toBeNull();
  });
} else {
  test('an open app rings in silent mode, and one just left rings by notification', async () => {
    const phone = await startPhone();
    await phone.alert();
    expect(system.looping.playsInSilentMode).toBe(true);

    moveApp('background');
    await pass();
    expect([...system.shown.values()]).toMatchObject([
      { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
    ]);
    await phone.cancel();
    expect(titles()).toEqual([]);
  });

  test('on-duty mode keeps the screen awake, until sign-out', async () => {
    const { services } = await startPhone();
    services.values.write(ON_DUTY_MODE, true);
    await pass();
    expect(system.keptAwake).toBe(true);
    await services.session.signOut();
    await pass();
    expect(system.keptAwake).toBe(false);
  });
}
