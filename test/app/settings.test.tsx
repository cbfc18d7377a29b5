import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aMe } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { refusal, unreachable } from './support/scriptedServer';
import { openTab, queryTab } from './support/tabs';

const quiet = () => screen.getByRole('switch', { name: /Do not disturb/ });

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test('denied notifications keep a responder from switching do-not-disturb off', async () => {
  const { server } = await openSettings({
    me: aMe({ roles: ['firstAid'], doNotDisturb: true }),
    problems: ['permission'],
  });
  expect(screen.getByText('Notifications not allowed')).toBeOnTheScreen();
  expect(screen.getByText(/Allow notifications before/)).toBeOnTheScreen();
  await press(/Do not disturb/, 'switch');
  expect(quiet()).toBeChecked();
  expect(server.calls('PATCH /me')).toEqual([]);
});

test('denied notifications never switch do-not-disturb on', async () => {
  const { server } = await openSettings({ problems: ['permission'] });
  expect(quiet()).not.toBeChecked();
  expect(server.calls('PATCH /me')).toEqual([]);
});

test('do-not-disturb shows only once the server has confirmed it', async () => {
  let confirm;
  const { server } = await openSettings({
    replies: { 'PATCH /me': () => new Promise(resolve => (confirm = resolve)) },
  });
  await press(/Do not disturb/, 'switch');
  expect(quiet()).not.toBeChecked();

  confirm((server.replies['GET /me'] = aMe({ doNotDisturb: true })));
  await pass(100);
  expect(quiet()).toBeChecked();
});

test('the end of do-not-disturb can be typed, but not in the past', async () => {
  const me = aMe({ doNotDisturb: true });
  const { server } = await openSettings({ me, replies: { 'PATCH /me': me } });
  await press('Set an end');
  await press('Until a date', 'radio');
  await press('Back on: 11 Mar 2027');
  fireEvent.changeText(screen.getByLabelText('Date'), '10032027');
  await press('Done');
  expect(screen.getByText('Choose 11 Mar 2027 or later')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Date'), '01042027');
  await press('Done');
  await press('Save');
  expect(server.calls('PATCH /me')).toMatchObject([
    { body: { doNotDisturb: true, doNotDisturbUntil: '2027-04-01' } },
  ]);
});

test('an administrator’s switch says that they remain the last resort', async () => {
  await openSettings({ me: aMe({ isAdmin: true }) });
  expect(quiet()).toHaveTextContent(/except as an administrator/);
});

test('a device problem comes with its remedy, and goes once it is mended', async () => {
  const { device } = await openSettings({ problems: ['batteryOptimised'] });
  expect(screen.getByText('Battery optimisation is on')).toBeOnTheScreen();
  device.problems = [];
  await press('Open battery settings');
  expect(device.checkup.remedy).toHaveBeenCalledWith('batteryOptimised');
  expect(screen.queryByText('Battery optimisation is on')).toBeNull();

  await press('Open system settings');
  expect(device.checkup.openSystemSettings).toHaveBeenCalled();
});

test('only an iPhone states its limit and offers on-duty mode', async () => {
  await openSettings();
  const iPhone = Platform.OS === 'ios';
  expect(!!screen.queryByText(/A locked iPhone cannot ring/)).toBe(iPhone);
  expect(!!screen.queryByRole('switch', { name: /On-duty mode/ })).toBe(iPhone);
});

test('a form shows a failed save and a refused field, and asks before losing text', async () => {
  const { server } = await openSettings({
    replies: { 'PATCH /me': unreachable },
  });
  await press('Change your name');
  expect(queryTab('Home')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Beatrice');
  await press('Save');
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();

  server.replies['PATCH /me'] = refusal('invalid', {
    fields: { displayName: 'duplicate' },
  });
  await press('Save');
  expect(screen.getByText('This is already in use')).toBeOnTheScreen();

  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Beatrice');
});
