import { act, fireEvent, screen } from '@testing-library/react-native';
import { pass } from './renderApp';

export const button = name => screen.getAllByRole('button', { name }).at(-1);

export const hasButton = name =>
  screen.queryAllByRole('button', { name }).length > 0;

export async function press(name) {
  fireEvent.press(button(name));
  await pass();
  await pass(600);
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
