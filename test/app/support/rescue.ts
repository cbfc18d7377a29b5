import { act, fireEvent, screen } from '@testing-library/react-native';
import { TIMING } from '@/contract/limits';
import { pass, renderApp } from './renderApp';

export const button = name => screen.getAllByRole('button', { name }).at(-1);

export const hasButton = name =>
  screen.queryAllByRole('button', { name }).length > 0;

/** Waits first, as buttons that have just appeared ignore a tap. */
export async function press(name) {
  await pass(600);
  fireEvent.press(button(name));
  await pass();
  await pass(100);
}

/** Tells the app of an emergency's new state, as the live link would. */
export async function announce(server, emergency) {
  const { id: emergencyId, alerts, milestones } = emergency;
  act(() => {
    server.emit('emergency.updated', { emergencyId, emergency, milestones });
    server.emit('alert.updated', { emergencyId, alerts });
  });
  await pass(600);
}

export function selectLevel(name) {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${name}`) }));
}

/** A completed hold navigates away, so only a shorter one is released. */
export async function holdSendButton(durationMs) {
  const sendButton = button(/^Hold to send/);
  const touchEvent = { nativeEvent: {} };
  fireEvent(sendButton, 'pressIn', touchEvent);
  await pass(durationMs);
  if (durationMs < TIMING.hold) fireEvent(sendButton, 'pressOut', touchEvent);
  await pass(100);
}

/** Renders the app and opens `emergency` from its banner on Home. */
export async function renderLiveScreen(emergency, replies = {}) {
  const app = await renderApp({ emergencies: [emergency], replies });
  await press(/conscious|coordinator/i);
  return app;
}
