import { fireEvent, screen } from '@testing-library/react-native';
import { aMe, NOW, SITE_ID, uuid } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { unreachable } from './support/scriptedServer';
import { openTab } from './support/tabs';

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(10_000);
}

async function openSection(name, replies) {
  const app = await renderApp({ me: aMe({ isAdmin: true }), replies });
  await openTab('Admin');
  await pass(10_000);
  await press(name);
  await pass(1000);
  return app;
}

test('a gap opens to its people and what is wrong with their devices', async () => {
  const device = {
    id: uuid(91),
    platform: 'ios',
    reach: 'silent',
    problems: ['permission'],
    lastContactAt: NOW,
    testedAt: null,
  };
  const bea = {
    id: uuid(90),
    displayName: 'Bea',
    roles: ['aed'],
    reach: 'silent',
    devices: [device],
  };
  const cover = {
    role: 'aed',
    state: 'unreachable',
    tier: 'onShift',
    memberIds: [bea.id],
    reachable: 0,
  };
  await openSection(/^Readiness/, {
    'GET /readiness': {
      sites: [{ id: SITE_ID, name: 'Annex', covers: [cover] }],
      responders: [bea],
    },
    'GET /expiries': { training: [], equipment: [] },
  });

  await press(/Nobody reachable/);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(
    screen.getByText('Rings only while Aidbell is open')
  ).toBeOnTheScreen();
});

test('a screen reader hears five uncovered minutes', async () => {
  const spans = [
    { start: '00:00', end: '23:55', state: 'one', count: 1, names: ['Bea'] },
    { start: '23:55', end: '24:00', state: 'gap', count: 0, names: [] },
  ];
  await openSection(/^Coverage/, {
    'GET /sites/:id/coverage': {
      rows: [
        { role: 'aed', days: [{ date: '2027-03-10', weekday: 3, spans }] },
      ],
    },
  });

  expect(screen.getByText('5 min of shift time uncovered')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Wednesday, AED.*23:55 to 24:00: Nobody covers$/)
  ).toBeOnTheScreen();
});

test('trying again to start a drill repeats the same request', async () => {
  const { server } = await openSection(/^Drills/, {
    'GET /drills': { rows: [], nextCursor: null },
    'POST /drills': unreachable,
  });
  await press('Start a drill');
  await press('Ring now');
  await press('Ring now');

  const [first, second] = server
    .calls('POST /drills')
    .map(({ body }) => body.requestId);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});
