import { act, fireEvent, screen } from '@testing-library/react-native';
import { pass } from './renderApp';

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
