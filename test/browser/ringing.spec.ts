import { expect, test } from './support';
import { listenTo } from './support/listen';
import { alarmOn, button, shown } from './support/rescue';

async function openResponder(world, options?) {
  const school = await world.school();
  const bruno = await school.hire('Bruno Galli', { roles: ['firstAid'] });
  const page = await world.open(bruno, options);
  const body = { level: 'conscious', siteId: school.sites[0].id, note: 'Gym' };
  return {
    page,
    head: school.head,
    speakers: await listenTo(page),
    raise: () => school.head.api('POST /emergencies', { body }),
  };
}

const notificationsOn = page => () =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    const shown = await worker.getNotifications();
    return shown.map(({ title, body }) => `${title}: ${body}`);
  });

test('an untouched tab sounds, notifies and flashes its title, until the SOS is cancelled', async ({
  world,
}) => {
  const { page, head, speakers, raise } = await openResponder(world);
  const { held } = await page.evaluate(() => navigator.locks.query());
  expect(held).toHaveLength(1);

  const { id } = await raise();
  await speakers.expectLoud();
  await expect
    .poll(notificationsOn(page))
    .toEqual(['SOS: Conscious: Main building · Gym']);
  for (const face of ['🔴', '⚪']) {
    await page.waitForFunction(
      face => document.title === `${face} SOS: Conscious`,
      face
    );
  }

  await head.api('POST /emergencies/:id/cancel', { params: { id } });
  await speakers.expectSilent();
  await expect.poll(notificationsOn(page)).toEqual([]);
  await expect(page).toHaveTitle(/Aidbell$/);
});

test('Accept on the system notification takes the emergency and opens it', async ({
  world,
}) => {
  const { page, speakers, raise } = await openResponder(world);
  await raise();
  await expect.poll(notificationsOn(page)).toHaveLength(1);

  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      // Only a real click may raise a window or extend the event.
      WindowClient.prototype.focus = ExtendableEvent.prototype.waitUntil =
        () => {};
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(
        new NotificationEvent('notificationclick', {
          notification,
          action: 'accept',
        })
      );
    });

  await expect(shown(page, 'You are in charge')).toBeVisible();
  await speakers.expectSilent();
});

test('an alarm missed while offline rings when the network returns, and after a reload', async ({
  world,
}) => {
  const { page, speakers, raise } = await openResponder(world);
  await page.context().setOffline(true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await raise();

  await page.context().setOffline(false);
  await speakers.expectLoud();

  await page.reload();
  await expect(alarmOn(page)).toBeVisible();
});

test('Test my alarm rings through the server, and asks whether it was heard', async ({
  world,
}) => {
  const { page, speakers } = await openResponder(world, { path: '/settings' });
  await button(page, 'Test my alarm').click();
  await expect(shown(page, /It rings in/)).toBeVisible();

  await world.clock.advance(10_000);
  await speakers.expectLoud();
  await button(page, 'Yes, I heard it').click();

  await speakers.expectSilent();
  await expect(shown(page, 'Your alarm works on this device')).toBeVisible();
});

test('allowing notifications in the browser lifts the warning without a reload', async ({
  world,
}) => {
  const { page } = await openResponder(world, { permissions: [] });
  const warning = shown(page, 'You will not receive alarms');
  await expect(warning).toBeVisible();
  await page.context().grantPermissions(['notifications']);
  await expect(warning).toBeHidden();
});
