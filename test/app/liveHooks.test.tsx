import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { useEmergency } from '@/hooks/useEmergency';
import { useSos } from '@/hooks/useSos';
import { createFakeDevice } from '../support/fakeDevice';
import { anEmergency, COLLEAGUE_ID, SITE_ID } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { unreachable } from './support/scriptedServer';
import { startServices } from './support/startServices';

afterEach(() => onlineManager.setOnline(true));

const useTheEmergency = () => useEmergency(anEmergency().id);

async function mount(useHook, script) {
  const { server, services } = startServices(
    createFakeDevice({ token: 'token' }),
    script
  );
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });
  await pass(1000);
  return { server, result };
}

test('an open emergency is fetched again once its viewer may see more', async () => {
  const whole = anEmergency({ version: 2 });
  const { alerts, steps, ...summary } = whole;
  const { server, result } = await mount(useTheEmergency, {
    emergencies: [anEmergency({ visibility: 'medicine', alerts: [] })],
  });
  expect(result.current.emergency.alerts).toEqual([]);

  server.replies['GET /emergencies/:id'] = whole;
  act(() => server.emit('emergency.updated', { emergency: summary }));
  await pass();

  expect(result.current).toMatchObject({
    complete: true,
    emergency: { alerts },
  });
});

test('an emergency that closed while the link was down shows so after the reconnect', async () => {
  const open = anEmergency();
  const { server, result } = await mount(useTheEmergency, {
    emergencies: [open],
  });

  server.replies['GET /emergencies'] = { rows: [] };
  server.replies['GET /emergencies/:id'] = anEmergency({
    status: 'closed',
    version: 5,
  });
  act(() => server.emit('connect'));
  await pass(1000);

  expect(result.current.emergency.status).toBe('closed');
});

test('the query library neither holds back an SOS nor sends it later', async () => {
  const { server, result } = await mount(useSos, {
    replies: { 'POST /emergencies': unreachable },
  });
  onlineManager.setOnline(false);

  await act(() =>
    expect(
      result.current.raise({ level: 'conscious', siteId: SITE_ID })
    ).rejects.toMatchObject({ code: 'unreachable' })
  );
  server.replies['POST /emergencies'] = anEmergency();
  onlineManager.setOnline(true);
  await pass(600_000);

  expect(server.calls('POST /emergencies')).toHaveLength(1);
});

test('a tapped notification opens its emergency and marks it seen', async () => {
  const emergency = anEmergency({
    status: 'accepted',
    handlerId: COLLEAGUE_ID,
    handlerName: 'Ben',
  });
  const { device, server } = await renderApp({ emergencies: [emergency] });
  expect(screen.queryByText('SOS raised')).toBeNull();

  await act(() =>
    device.respond({ emergencyId: emergency.id, action: 'open' })
  );
  await pass(1000);

  expect(screen.getByText('SOS raised')).toBeOnTheScreen();
  expect(server.calls('POST /emergencies/:id/seen')).not.toHaveLength(0);
});
