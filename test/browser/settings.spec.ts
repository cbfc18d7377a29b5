import { expect, expectAccessible, test } from './support';
import { accept, alarmOn, button, level, shown } from './support/rescue';

const quiet = page => page.getByRole('switch', { name: 'Do not disturb' });

async function openSettings(world, options = {}) {
  const school = await world.school();
  const bruno = await school.hire('Bruno Galli', { roles: ['firstAid'] });
  const page = await world.open(bruno, options);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Test my alarm')).toBeVisible();
  return { school, bruno, page };
}

test('do-not-disturb until tomorrow ends as the school’s day starts', async ({
  world,
}) => {
  await world.clock.set('2027-07-01T22:30:00Z');
  const { page } = await openSettings(world, {
    timezoneId: 'America/New_York',
  });
  await quiet(page).press('Space');
  await expect(
    shown(page, 'It stays on until you switch it off')
  ).toBeVisible();
  await button(page, 'Set an end').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Until 3 Jul 2027')).toBeVisible();

  await world.clock.set('2027-07-02T22:00:01Z');
  await expect(quiet(page)).not.toBeChecked();
});

test('do-not-disturb can end on a day picked from the calendar', async ({
  world,
}) => {
  await world.clock.set('2031-07-10T08:00:00Z');
  const { page, bruno } = await openSettings(world);
  await quiet(page).click();
  await button(page, 'Set an end').click();
  await page.getByRole('radio', { name: 'Until a date' }).click();
  await button(page, 'Back on: 11 Jul 2031').click();
  await page.getByTestId('react-native-paper-dates-day-2031-6-21').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Until 21 Jul 2031')).toBeVisible();
  expect((await bruno.api('GET /me')).member.doNotDisturbUntil).toBe(
    '2031-07-20T22:00:00.000Z'
  );
});

test('a switch that the server never heard of stays as it was', async ({
  world,
}) => {
  const { page } = await openSettings(world);
  await page.context().setOffline(true);
  await quiet(page).click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expect(quiet(page)).not.toBeChecked();
});

test('language and appearance are remembered', async ({ world }) => {
  const { page } = await openSettings(world);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Scuro' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('an alarm covers a form, is not answered by typing, and gives the text back', async ({
  world,
}) => {
  const { page, school } = await openSettings(world);
  await button(page, 'Change your name').click();
  await page.getByRole('textbox').fill('Bruno M. Galli');
  await school.head.api('POST /emergencies', {
    body: { level: 'conscious', siteId: school.sites[0].id },
  });
  await expect(alarmOn(page)).toBeVisible();
  await page.keyboard.type(' a b\n');
  await accept(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();

  await expect(
    page.getByRole('dialog', { name: 'Change your name' })
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: 'Bruno M. Galli', exact: true })
  ).toBeVisible();
});

test('Reconnecting shows without moving a button', async ({ world }) => {
  const school = await world.school();
  const page = await world.open(await school.hire('Anna Conti'));
  const before = await level(page, 'Conscious').boundingBox();
  await page.context().setOffline(true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  expect(await level(page, 'Conscious').boundingBox()).toEqual(before);
});

test('a part of the app that cannot be downloaded offers a retry', async ({
  world,
}) => {
  test.skip(!!process.env.METRO_URL, 'only a build is split into parts');
  const page = await world.open((await world.school()).head);
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(button(page, 'Staff')).toBeVisible();
});

test('signing out leaves the next person at Sign-in, bound for Home', async ({
  world,
}) => {
  const { page } = await openSettings(world);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Email address')).toHaveValue('');
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a member leaves the school, then deletes their account', async ({
  world,
}) => {
  const { page, bruno } = await openSettings(world);
  for (const action of ['Leave school', 'Delete account']) {
    await button(page, action).click();
    await button(page.getByRole('dialog'), action).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(page.getByLabel('Email address')).toBeVisible();
  expect(
    world.server.context.db.get(
      'SELECT 1 FROM users WHERE email = ?',
      bruno.email
    )
  ).toBeUndefined();
});

test('the last administrator is told why they cannot leave', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head, {
    path: '/settings',
  });
  await button(page, 'Leave school').click();
  await button(page.getByRole('dialog'), 'Leave school').click();
  await expect(
    page.getByText('At least one administrator must remain')
  ).toBeVisible();
});
