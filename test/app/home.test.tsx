import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  aMe,
  anEmergency,
  MY_ID,
  SCHOOL_ID,
  SITE_ID,
  uuid,
} from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import {
  announce,
  button,
  holdSendButton,
  press,
  selectLevel,
} from './support/rescue';
import { refusal, unreachable } from './support/scriptedServer';

const mine = (fields = {}) =>
  anEmergency({ requesterId: MY_ID, alerts: [], ...fields });
const replies = {
  'POST /emergencies': ({ body }) =>
    mine({ level: body.level, requestId: body.requestId }),
};

function withAnnex() {
  const me = aMe();
  me.sites[0].places = ['Gym'];
  me.sites.push({ ...me.sites[0], id: uuid(20), name: 'Annex' });
  return me;
}

test('a tap and a 2-second hold send the level, site and place', async () => {
  const { server, device } = await renderApp({ me: withAnnex(), replies });
  await press('Gym');
  selectLevel('Unconscious');

  await holdSendButton(1900);
  await pass(5000);
  expect(server.calls('POST /emergencies')).toEqual([]);

  await holdSendButton(2000);
  expect(server.calls('POST /emergencies')).toMatchObject([
    { body: { level: 'unconscious', siteId: SITE_ID, note: 'Gym' } },
  ]);
  expect(
    screen.getByText('Alarm sent, waiting for an answer')
  ).toBeOnTheScreen();
  expect(device.tools.dial).not.toHaveBeenCalled();
});

test('a screen reader activates the button and confirms instead of holding', async () => {
  const { server } = await renderApp({ replies });
  selectLevel('Conscious');
  fireEvent(button(/^Hold to send/), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await pass(3000);
  expect(server.calls('POST /emergencies')).toEqual([]);

  await press('Send SOS');
  expect(server.calls('POST /emergencies')).toHaveLength(1);
});

test('without a network the first tap says to call 112, and nothing is sent later', async () => {
  const { server, device } = await renderApp({ replies });
  act(() => device.setNetwork(false));
  selectLevel('Conscious');
  await pass();

  expect(screen.getByText('No connection – call 112 now')).toBeOnTheScreen();
  expect(screen.getByText('North gate')).toBeOnTheScreen();
  await press('Call 112');
  expect(device.tools.dial).toHaveBeenCalledWith('112');

  act(() => device.setNetwork(true));
  await pass(60_000);
  expect(server.calls('POST /emergencies')).toEqual([]);
});

test('a server that cannot store the SOS also leads to 112, and the place is kept', async () => {
  await renderApp({
    replies: { 'POST /emergencies': refusal('storageUnavailable') },
  });
  fireEvent.changeText(screen.getByLabelText('Place'), 'Room 4');
  selectLevel('Conscious');
  await holdSendButton(2000);

  expect(screen.getByText('No connection – call 112 now')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByDisplayValue('Room 4')).toBeOnTheScreen();
});

test('after a lost reply, Home says that the alarm did go out', async () => {
  const { server } = await renderApp({
    replies: { 'POST /emergencies': unreachable },
  });
  selectLevel('Conscious');
  await holdSendButton(2000);
  const [{ body }] = server.calls('POST /emergencies');

  await announce(server, mine({ requestId: body.requestId }));

  expect(screen.getByText('The alarm did go out')).toBeOnTheScreen();
  expect(screen.queryByText('No connection – call 112 now')).toBeNull();
  await press('Open the emergency');
  expect(
    screen.getByText('Alarm sent, waiting for an answer')
  ).toBeOnTheScreen();
});

test('calling 112 first leaves the SOS one hold away', async () => {
  const { server } = await renderApp({ replies });
  selectLevel('Unconscious');
  await press('Call 112');
  expect(
    screen.getByText('Your colleagues have not been alerted yet.')
  ).toBeOnTheScreen();

  await holdSendButton(2000);
  expect(server.calls('POST /emergencies')).toHaveLength(1);
});

test('a site other than that of the shift is pointed out, and the main site is back the next day', async () => {
  const me = withAnnex();
  me.shifts = [
    {
      id: uuid(30),
      schoolId: SCHOOL_ID,
      siteId: SITE_ID,
      name: 'Morning',
      weekdays: [3],
      start: '08:00',
      end: '14:00',
    },
  ];
  me.duty = { shiftIds: [uuid(30)], changesAt: '2027-03-10T13:00:00.000Z' };
  await renderApp({ me });
  expect(screen.getByText('Until 14:00 · Morning')).toBeOnTheScreen();

  await press('Site: Main building');
  fireEvent.press(screen.getByRole('radio', { name: /Annex/ }));
  await pass(60_000);
  expect(screen.getByText('Not your shift’s site')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await pass(60_000);
  expect(button('Site: Main building')).toBeOnTheScreen();
});

test('denied notifications show a banner that leads to the remedy', async () => {
  const { device } = await renderApp({ problems: ['permission'] });
  await press(/You will not receive alarms/);
  expect(device.checkup.remedy).toHaveBeenCalledWith('permission');
});

test('a requester who is back on Home still learns that nobody has answered', async () => {
  const { server } = await renderApp({ emergencies: [mine()] });
  await announce(server, mine({ version: 2, notices: ['nobodyAnswered'] }));
  expect(screen.getByText('Nobody has answered – call 112')).toBeOnTheScreen();
});
