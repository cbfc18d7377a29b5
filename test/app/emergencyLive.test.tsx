import { fireEvent, screen, within } from '@testing-library/react-native';
import * as rules from '@/contract/rescueRules';
import { anEmergency, MY_ID, NOW, uuid } from './support/fixtures';
import { pass } from './support/renderApp';
import { announce, button, press, renderLiveScreen } from './support/rescue';
import { unreachable } from './support/scriptedServer';

const STEPS = 'POST /emergencies/:id/steps';
const handled = (fields = {}) =>
  anEmergency({
    status: 'accepted',
    handlerId: MY_ID,
    handlerName: 'Bea',
    ...fields,
  });
const raised = (fields = {}) =>
  anEmergency({ requesterId: MY_ID, alerts: [], ...fields });
const withStep = ({ body }) =>
  handled({
    version: 2,
    steps: [
      {
        id: uuid(50),
        authorId: MY_ID,
        authorName: 'Bea',
        text: '',
        pupilInitials: null,
        createdAt: NOW,
        ...body,
      },
    ],
  });

test('the timer ticks without redrawing its screen', async () => {
  const renders = jest.spyOn(rules, 'allowedActions');
  await renderLiveScreen(handled());
  expect(renders).toHaveBeenCalled();
  renders.mockClear();

  await pass(10_000);

  expect(screen.getByRole('timer')).toHaveTextContent(/^00:1\d$/);
  expect(renders).not.toHaveBeenCalled();
  renders.mockRestore();
});

test('a double tap on a likely step records only that step', async () => {
  const { server } = await renderLiveScreen(handled(), { [STEPS]: withStep });
  await press('Record: Arrived');
  fireEvent.press(button('Record: First aid given'));
  await pass(1000);
  expect(server.calls(STEPS)).toMatchObject([{ body: { type: 'arrived' } }]);
});

test('a step form names a wrong field, and a failed step keeps its text for Retry', async () => {
  const { server } = await renderLiveScreen(handled(), {
    [STEPS]: unreachable,
  });
  await press('Add step');
  fireEvent.press(screen.getByRole('radio', { name: 'Note' }));
  fireEvent.changeText(screen.getByLabelText(/^Details/), 'Ice pack');
  fireEvent.changeText(screen.getByLabelText(/initials/), 'Mario');
  await press('Add step');
  expect(server.calls(STEPS)).toEqual([]);

  fireEvent.changeText(screen.getByLabelText(/initials/), 'm. r.');
  await press('Add step');
  expect(screen.getByText('Not sent: Note')).toBeOnTheScreen();
  expect(screen.getByText(/Ice pack/)).toBeOnTheScreen();

  server.replies[STEPS] = withStep;
  await press('Retry');
  const [first, second] = server.calls(STEPS);
  expect(second.body).toEqual(first.body);
  expect(screen.getByText('Pupil MR · Ice pack')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent: Note')).toBeNull();
});

test('on return from the dialer the requester records "112 called" with one tap', async () => {
  const { server, device } = await renderLiveScreen(raised(), {
    [STEPS]: raised(),
  });
  await press('Call 112');
  expect(device.tools.dial).toHaveBeenCalledWith('112');
  const card = within(screen.getByLabelText('What to tell 112'));
  expect(card.getByText('Via Roma 1')).toBeOnTheScreen();
  expect(server.calls(STEPS)).toEqual([]);

  await press('112 called');
  expect(server.calls(STEPS)).toMatchObject([{ body: { type: 'called112' } }]);
});

test.each([
  ['nobodyAlerted', 'Nobody could be alerted – call 112'],
  ['nobodyAnswered', 'Nobody has answered – call 112'],
  ['noResponderOnDuty', 'No responder on duty – call 112'],
  ['noAedOfficer', 'No AED officer on duty – send someone for the AED'],
  ['sendForAed', 'Nobody is bringing the AED – send someone for it'],
  ['noFirstAider', 'No first-aid officer on duty – send someone for help'],
  ['offShiftOnly', 'Only off-shift staff were alerted'],
])('the requester is told of %s', async (notice, words) => {
  const jobs = ['aed', 'firstAid'].map(kind => ({
    kind,
    takenById: null,
    takenByName: null,
    doneAt: null,
  }));
  const emergency = raised({ level: 'unconscious', jobs });
  const { server } = await renderLiveScreen(emergency);

  await announce(server, { ...emergency, version: 2, notices: [notice] });

  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a drill never offers to dial 112, even when nobody answers', async () => {
  const drill = raised({ drill: true, level: 'unconscious' });
  const { server } = await renderLiveScreen(drill);

  await announce(server, { ...drill, version: 2, notices: ['nobodyAnswered'] });

  expect(screen.getByText(/^DRILL/)).toBeOnTheScreen();
  expect(screen.getByText('Nobody has answered')).toBeOnTheScreen();
  expect(screen.queryByText(/112/)).toBeNull();
});

test('the requester corrects the place, and cancels only after a question', async () => {
  const { server } = await renderLiveScreen(raised(), {
    'PATCH /emergencies/:id': ({ body }) => raised({ version: 2, ...body }),
    'POST /emergencies/:id/cancel': raised({
      version: 3,
      status: 'cancelled',
      closedAt: NOW,
    }),
  });
  await press('Correct the place');
  fireEvent.changeText(screen.getByDisplayValue('Gym'), 'Canteen');
  await press('Save');
  expect(screen.getAllByText('Canteen')).not.toEqual([]);

  await press('Cancel SOS');
  expect(server.calls('POST /emergencies/:id/cancel')).toEqual([]);
  await press('Confirm');
  expect(screen.getByText('This SOS was cancelled')).toBeOnTheScreen();
});

test('when the handler does not arrive, the requester is offered more help', async () => {
  const late = raised({
    status: 'accepted',
    handlerId: uuid(9),
    handlerName: 'Carlo',
    arrivalOverdue: true,
  });
  const { server } = await renderLiveScreen(late, {
    'POST /emergencies/:id/call-outs': late,
  });
  expect(screen.getByText('Carlo has not reported arriving')).toBeOnTheScreen();
  await press('Call for more help');
  expect(server.calls('POST /emergencies/:id/call-outs')).toMatchObject([
    { body: { kind: 'backup' } },
  ]);
});

test('a responder who takes their own emergency decides when the ringing stops', async () => {
  const own = {
    ...raised(),
    version: 2,
    status: 'accepted',
    handlerId: MY_ID,
    handlerName: 'Bea',
  };
  const { server } = await renderLiveScreen(raised(), {
    'POST /emergencies/:id/accept': own,
    'POST /emergencies/:id/no-help-needed': own,
  });
  await press("I'll take it");
  expect(screen.getByText(/still ringing/)).toBeOnTheScreen();

  await press('No help needed');
  await press('Confirm');
  expect(server.calls('POST /emergencies/:id/no-help-needed')).toHaveLength(1);
});

test('a coordinator has a roll call, and is warned that closing gives no all-clear', async () => {
  const level = 'coordinator';
  await renderLiveScreen(handled({ level }), {
    'POST /emergencies/:id/all-clear': handled({
      level,
      version: 2,
      allClearAt: NOW,
    }),
  });
  expect(screen.getByText('Roll call')).toBeOnTheScreen();
  await press('Close');
  expect(
    screen.getByText('Closing does not give the all-clear.')
  ).toBeOnTheScreen();
  await press('Cancel');

  await press('Give all-clear');
  await press('Confirm');
  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('the compression beat stops when the emergency ends', async () => {
  const level = 'unconscious';
  const { server, device } = await renderLiveScreen(raised({ level }));
  await press(/Start compression beat/);
  const stop = device.tools.startBeat.mock.results[0].value;
  expect(stop).not.toHaveBeenCalled();

  await announce(
    server,
    raised({ level, version: 2, status: 'closed', closedAt: NOW })
  );
  expect(stop).toHaveBeenCalled();
});

test('help is not reported as on the way while relief is being called', async () => {
  const accepted = raised({
    status: 'accepted',
    handlerId: uuid(40),
    handlerName: 'Ben',
  });
  const { server } = await renderLiveScreen(accepted);
  expect(screen.getByText('Help is on the way.')).toBeOnTheScreen();

  const reliefCallOut = { ...accepted.callOuts[0], kind: 'relief', open: true };
  await announce(server, {
    ...accepted,
    version: 2,
    callOuts: [reliefCallOut],
  });

  expect(screen.getByText('Calling someone to take over…')).toBeOnTheScreen();
  expect(screen.queryByText('Help is on the way.')).toBeNull();
});
