import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { useSos } from '@/hooks/useSos';
import { createFakeDevice } from '../support/fakeDevice';
import { anEmergency, COLLEAGUE_ID, SITE_ID } from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { unreachable } from './support/scriptedServer';
import { startServices } from './support/startServices';

afterEach(() => onlineManager.setOnline(true));

test('the query library neither holds back an SOS nor sends it later', async () => {
  const { server, services } = startServices(
    createFakeDevice({ token: 'token' }),
    { replies: { 'POST /emergencies': unreachable } }
  );
  const { result } = renderHook(useSos, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });
  await pass();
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
