import { i18n } from '@/locales/i18n';
import { createServices } from '@/services/createServices';
import { aMe } from './fixtures';
import { createScriptedServer } from './scriptedServer';

const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** The app's real services on that device, before a scripted server. */
export function startServices(
  device,
  { me = aMe(), emergencies = [], replies = {} } = {}
) {
  const server = createScriptedServer({ me, emergencies, replies });
  const serverUrl = 'https://school.example';
  const services = createServices({ device, serverUrl, t: i18n.t });
  stops.push(services.start());
  return { server, services };
}
