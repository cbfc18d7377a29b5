import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Root } from '@/app/Root';
import { createFakeDevice } from '../../support/fakeDevice';
import { startServices } from './startServices';

beforeEach(() => jest.useFakeTimers());

/** Lets that many milliseconds pass, with all the work that falls due. */
export function pass(time = 0) {
  return act(() => jest.advanceTimersByTimeAsync(time));
}

/** The whole app on a fake device, opened as Bea unless told otherwise. */
export async function renderApp({
  signedIn = true,
  problems = [],
  ...script
} = {}) {
  const token = signedIn ? 'token' : undefined;
  const device = createFakeDevice({ platform: Platform.OS, token });
  device.problems = problems;
  const { server, services } = startServices(device, script);
  render(<Root services={services} />);
  await pass(1000);
  return { device, server, services };
}
