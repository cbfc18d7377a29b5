import { createInstance } from 'i18next';
import notifications from '@/locales/en/notifications';
import { createServices } from '@/services/createServices';
import { createFakeDevice } from './fakeDevice';
import { startFaultyProxy } from './faultyProxy';
import { waitUntil } from './waitUntil';

export const LINK = /^GET \/socket\.io/;
export const SOS = /^POST \/emergencies$/;

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: { notifications } } },
  interpolation: { escapeValue: false },
});

const running = [];
afterEach(() => running.splice(0).forEach(phone => phone.switchOff()));

/** The app's real services, reaching the world through a proxy of their own. */
export async function switchOn(world, device, prepareProxy = () => {}) {
  const proxy = await startFaultyProxy(world);
  prepareProxy(proxy);
  const services = createServices({
    device,
    serverUrl: proxy.origin,
    t: i18n.t,
  });
  const stop = services.start();
  const phone = {
    ...services,
    proxy,
    raise: (note = 'Gym') =>
      services.raiseSos({
        level: 'conscious',
        siteId: services.profile.member().mainSiteId,
        note,
      }),
    knows: ({ id }) => services.board.entries.get().get(id)?.emergency,
    /** Waits until exactly these emergencies ring. */
    rings: (...emergencies) =>
      waitUntil(() =>
        expect(device.ringing.map(alarm => alarm.emergencyId).sort()).toEqual(
          emergencies.map(({ id }) => id).sort()
        )
      ),
    linkIs: state =>
      waitUntil(() => expect(services.link.state.get()).toBe(state)),
    switchOff() {
      stop();
      proxy.close();
    },
  };
  running.push(phone);
  return phone;
}

/** That person's phone, connected and up to date. */
export async function phoneOf(person, platform?) {
  const device = createFakeDevice({ token: person.token, platform });
  const phone = await switchOn(person.world, device);
  await phone.linkIs('live');
  await phone.profile.refresh();
  await phone.loader.sync();
  return phone;
}
