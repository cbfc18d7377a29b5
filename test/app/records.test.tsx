import { fireEvent, screen } from '@testing-library/react-native';
import { aMe, NOW, SITE_ID, uuid } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { unreachable } from './support/scriptedServer';
import { openTab } from './support/tabs';

const row = {
  id: uuid(100),
  siteId: SITE_ID,
  siteName: 'Main building',
  level: 'conscious',
  status: 'closed',
  drill: true,
  handlerName: 'Bea',
  outcome: 'collectedByParents',
  createdAt: NOW,
  durationSeconds: 245,
};

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(10_000);
}

test('a Log that never loaded offers Retry, then lists its rows with drills marked', async () => {
  const { server } = await renderApp({ replies: { 'GET /log': unreachable } });
  await openTab('Log');
  await pass(10_000);
  expect(screen.queryByText('No emergencies yet')).toBeNull();

  server.replies['GET /log'] = { rows: [row], nextCursor: null };
  await press('Retry');
  expect(
    screen.getByRole('button', { name: /10 Mar 2027, 10:00/ })
  ).toHaveTextContent(/DRILL.*Collected by parents4 min 05 s/);
  expect(screen.queryByText('Export CSV')).toBeNull();
});

test('Reports chart years once the months no longer fit the phone', async () => {
  const times = { count: 36, median: 20, p90: 75 };
  const figures = {
    count: 36,
    cancelled: 0,
    escalated: 0,
    toAccept: times,
    toArrive: times,
  };
  const byMonth = Array.from({ length: 36 }, (_, n) => ({
    month: new Date(Date.UTC(2024, n)).toISOString().slice(0, 7),
    count: 1,
  }));
  await renderApp({
    me: aMe({ isAdmin: true }),
    replies: {
      'GET /reports': {
        ...figures,
        drills: 0,
        byMonth,
        bySite: [],
        byLevel: [],
      },
    },
  });
  await openTab('Admin');
  await press(/^Reports/);
  await pass(1000);
  fireEvent(screen.getByTestId('chart-area'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(
    screen.getByLabelText('2024: 12, 2025: 12, 2026: 12')
  ).toBeOnTheScreen();
});
