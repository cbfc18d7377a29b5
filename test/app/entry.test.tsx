import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { useLinkingURL } from 'expo-linking';
import { aMe } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { refusal, unreachable } from './support/scriptedServer';
import { queryTab } from './support/tabs';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));
beforeEach(() => useLinkingURL.mockReturnValue(null));

const signInReplies = {
  'POST /auth/codes': '',
  'POST /auth/session': { token: 'token' },
};
const outsider = () => ({ ...aMe(), member: null, school: null, sites: [] });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(100);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

test('Sign-in can call 112, and names a mistyped address without sending it', async () => {
  const { server, device } = await renderApp({ signedIn: false });
  await type('Email address', 'bea@school');
  await press('Sign in');
  expect(screen.getByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(server.calls('POST /auth/codes')).toEqual([]);

  await press('Call 112');
  expect(device.tools.dial).toHaveBeenCalledWith('112');
});

test('a slow sign-in shows progress, gives up after 10 seconds and offers a retry', async () => {
  await renderApp({ signedIn: false, replies: signInReplies });
  axios.request.mockImplementationOnce(
    ({ signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('canceled')))
      )
  );
  await type('Email address', 'bea@school.example');
  await press('Sign in');
  await pass(9_000);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();

  await pass(1_000);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  await press('Retry');
  await type('Sign-in code', '123 456');
  await press('Sign in');
  await pass(1_000);
  expect(queryTab('Home')).toBeOnTheScreen();
});

test('a refused session returns to Sign-in', async () => {
  await renderApp({ me: refusal('unauthorised') });
  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

test('a sign-in link that met no connection keeps its code for the retry', async () => {
  useLinkingURL.mockReturnValue(
    'aidbell://app/sign-in#email=bea%2Bx%40school.example&code=123456'
  );
  const { server } = await renderApp({
    signedIn: false,
    replies: { 'POST /auth/session': unreachable },
  });
  Object.assign(server.replies, signInReplies);
  await press('Retry');
  await pass(1_000);

  const body = { email: 'bea+x@school.example', code: '123456' };
  expect(server.calls('POST /auth/session')).toMatchObject([
    { body },
    { body },
  ]);
  expect(queryTab('Home')).toBeOnTheScreen();
});

test('Join school keeps its text across Create school and a refusal', async () => {
  await renderApp({
    me: outsider(),
    replies: { 'POST /schools/join': refusal('inviteNotValid') },
  });
  await type('Invite code', 'abcd-efgh');
  await type('Your name', 'Bea Rossi');
  await press(/Create school/);
  await press('I have an invite code');
  await press('Join school');
  expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Bea Rossi');
});
