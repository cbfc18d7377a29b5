import type { TFunction } from 'i18next';
import type { Topic } from '@/contract/events';
import { connectRinger } from './alarm/connectRinger';
import { createResponses, type Responses } from './alarm/responses';
import { createRinging, type Ringing } from './alarm/ringing';
import { createSignals, type Signals } from './alarm/signals';
import { keepStandingBy } from './alarm/standby';
import { createTestAlarm, type TestAlarm } from './alarm/testAlarm';
import { createApiClient, type ApiClient } from './api/client';
import { createServerClock, type ServerClock } from './api/serverClock';
import type { Device } from './device/types';
import { createDeviceHealth, type DeviceHealth } from './deviceHealth';
import { createBoard, type Board } from './emergencies/board';
import { followEvents } from './emergencies/followEvents';
import { createLoader, type Loader } from './emergencies/loader';
import { createLostReplies, type LostReplies } from './emergencies/lostReplies';
import { createSos, type RaiseSos } from './emergencies/sos';
import { createLiveLink, type LiveLink } from './liveLink';
import { watchForOutdated } from './outdated';
import { createProfile, type Profile } from './session/profile';
import { createSession, type Session } from './session/session';
import { createUserValues, type UserValues } from './session/userValues';
import { createStore } from './store';
import type { Channel, Readable, Release } from './store';

export interface Services {
  device: Device;
  api: ApiClient;
  clock: ServerClock;
  session: Session;
  profile: Profile;
  values: UserValues;
  link: LiveLink;
  hasNetwork: Readable<boolean>;
  outdated: Channel<Topic[]>;
  board: Board;
  loader: Loader;
  raiseSos: RaiseSos;
  lostReplies: LostReplies;
  ringing: Ringing;
  signals: Signals;
  responses: Responses;
  testAlarm: TestAlarm;
  health: DeviceHealth;
  /** Goes live. The result stops everything, without signing out. */
  start(): Release;
}

interface Setting {
  device: Device;
  serverUrl: string;
  t: TFunction;
}

export function createServices({ device, serverUrl, t }: Setting): Services {
  const { tools, ringer, surroundings, checkup } = device;
  const token = createStore<string | null>(null);
  const hasNetwork = createStore(true);
  const clock = createServerClock();
  const api = createApiClient(serverUrl, token, clock);
  const values = createUserValues(tools.storage, token);
  const session = createSession(api, token, device.vault, values);
  const profile = createProfile(api, token, clock, values);
  const health = createDeviceHealth(api, profile, device);
  const link = createLiveLink(serverUrl, tools.platform, token, session.forget);

  const board = createBoard(() => profile.member()?.schoolId);
  const loader = createLoader(api, board, profile);
  const lostReplies = createLostReplies(api, board, token);
  const raiseSos = createSos(api, clock, board, lostReplies, tools.newId);
  followEvents(link, board, profile);

  const ringing = createRinging(board, loader, profile);
  const signals = createSignals(link, board, loader, profile);
  const testAlarm = createTestAlarm(api, signals, token);
  const responses = createResponses(session, loader, ringer, t);
  keepStandingBy(device, link, profile, values, t);
  connectRinger(ringer, ringing, testAlarm, signals, t);

  const outdated = watchForOutdated(link);
  outdated.subscribe(topics => {
    if (topics.includes('emergencies')) void loader.sync();
    if (topics.some(topic => ['me', 'sites', 'shifts'].includes(topic))) {
      void profile.refresh();
    }
  });

  // Events sent while the link was down are lost for good.
  const catchUp = (): void => outdated.emit(['me', 'emergencies']);
  link.events.on('connect', catchUp);

  function onNetwork(connected: boolean): void {
    hasNetwork.set(connected);
    link.reconnect();
  }

  function onForeground(): void {
    void session.restore();
    void health.check();
    if (link.state.get() !== 'live') link.reconnect();
    catchUp();
  }

  function start(): Release {
    const releases = [
      surroundings.onNetwork(onNetwork),
      surroundings.onForeground(onForeground),
      checkup.onChange?.(health.check),
    ];
    const channelNames = {
      alarm: t('notifications.channel.alarm'),
      nudge: t('notifications.channel.nudge'),
      warning: t('notifications.channel.warning'),
      standby: t('notifications.channel.standby'),
    };
    ringer.prepare(channelNames, responses.respond);
    void session.restore();
    void health.check();
    return () => {
      releases.forEach(release => release?.());
      token.set(null);
    };
  }

  return {
    device,
    api,
    clock,
    session,
    profile,
    values,
    link,
    hasNetwork,
    outdated,
    board,
    loader,
    raiseSos,
    lostReplies,
    ringing,
    signals,
    responses,
    testAlarm,
    health,
    start,
  };
}
