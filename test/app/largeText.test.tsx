import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { aMe, anEmergency, MY_ID } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import {
  button,
  holdSendButton,
  press,
  renderLiveScreen,
  selectLevel,
} from './support/rescue';

const ADD_STEP = 'POST /emergencies/:id/steps';
const ownEmergency = anEmergency({ requesterId: MY_ID, alerts: [] });
const acceptedEmergency = anEmergency({ status: 'accepted', handlerId: MY_ID });

function setFontScale(fontScale) {
  const window = { width: 360, height: 640, scale: 2, fontScale };
  act(() => Dimensions.set({ window, screen: window }));
}

describe('Home at a font scale of 2', () => {
  beforeEach(() => setFontScale(2));

  test('sends an SOS', async () => {
    const { server } = await renderApp({
      replies: { 'POST /emergencies': () => ownEmergency },
    });

    selectLevel('Conscious');
    await holdSendButton(2000);

    expect(server.calls('POST /emergencies')).toHaveLength(1);
  });

  test('switches do-not-disturb on', async () => {
    const { server } = await renderApp({
      replies: { 'PATCH /me': () => aMe() },
    });

    fireEvent.press(screen.getByRole('switch', { name: /Do not disturb/ }));
    await pass(100);

    expect(server.calls('PATCH /me')).toMatchObject([
      { body: { doNotDisturb: true } },
    ]);
  });

  test('opens the address for 112', async () => {
    await renderApp();

    await press('Address');

    expect(screen.getByText('What to tell 112')).toBeOnTheScreen();
  });

  test('warns the requester that nobody has answered', async () => {
    await renderApp({
      emergencies: [{ ...ownEmergency, notices: ['nobodyAnswered'] }],
    });

    expect(
      screen.getByText('Nobody has answered – call 112')
    ).toBeOnTheScreen();
  });

  test('shows a banner’s detail in a dialog', async () => {
    await renderApp({ problems: ['permission'] });

    await press('You will not receive alarms');

    expect(screen.getByText('Tap to allow notifications.')).toBeOnTheScreen();
  });
});

describe('when the font scale changes from 1 to 2', () => {
  beforeEach(() => setFontScale(1));

  test('Home keeps the typed place', async () => {
    await renderApp();
    fireEvent.changeText(screen.getByLabelText('Place'), 'Gym');

    setFontScale(2);

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Gym');
  });

  test('the live screen moves Close into More', async () => {
    await renderLiveScreen(acceptedEmergency);
    setFontScale(2);

    await press('More');

    expect(button(/End the report with its outcome/)).toBeOnTheScreen();
  });

  test('the live screen still records a step with one tap', async () => {
    const { server } = await renderLiveScreen(acceptedEmergency, {
      [ADD_STEP]: () => acceptedEmergency,
    });
    setFontScale(2);

    await press('Record: Arrived');

    expect(server.calls(ADD_STEP)).toMatchObject([
      { body: { type: 'arrived' } },
    ]);
  });
});
