import { expect, expectAccessible, test } from './support';
import {
  DESKTOP,
  cardOf,
  choose,
  dialHour,
  dialogOn,
  finish,
  press,
  tick,
} from './support/office';
import { alarmOn, raise, shown } from './support/rescue';

test('from an empty database to a working two-site school, by the screens alone', async ({
  world,
}) => {
  test.slow();
  await world.clock.set('2027-03-10T19:00:00Z');
  const head = await world.open(
    { email: 'head@school.example' },
    { ...DESKTOP, timezoneId: 'Europe/Rome' }
  );
  await press(head, /^Create school/);
  await head
    .getByRole('textbox', { name: 'School name' })
    .fill('Istituto Verdi');
  await head
    .getByRole('textbox', { name: 'First site name' })
    .fill('Main building');
  await head.getByRole('textbox', { name: 'Your name' }).fill('Elena Ferri');
  await press(head, 'Create school');
  await finish(head, 'Done');

  await head.getByRole('tab', { name: 'Admin' }).click();
  await press(head, 'Sites');
  await press(head, 'Add site');
  await head.getByRole('textbox', { name: 'Site name' }).fill('Annex');
  await head.getByRole('textbox', { name: 'Address' }).fill('Via Roma 1');
  await head.getByRole('textbox', { name: 'Place names' }).fill('Gym\nLab\n');
  await finish(head);

  await press(head, 'Staff');
  await press(head, 'Invite');
  const code = await dialogOn(head)
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
  await finish(head, 'Done');
  async function join(email, name) {
    const page = await world.open({ email });
    await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
    await page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await press(page, /^Join/);
    return page;
  }
  const anna = await join('anna@school.example', 'Anna Conti');
  const bruno = await join('bruno@school.example', 'Bruno Galli');
  await expect(head.getByText('2 new members to confirm')).toBeVisible();

  await cardOf(head, 'Anna Conti').click();
  await choose(head, 'Main site', 'Annex');
  await finish(head, 'Confirm');
  await cardOf(head, 'Bruno Galli').click();
  await tick(head, 'First aid');
  await finish(head, 'Confirm');

  await press(head, 'Shifts');
  await press(head, 'Add shift');
  await head.getByRole('textbox', { name: 'Shift name' }).fill('Night');
  await choose(head, 'Site', 'Annex');
  await dialHour(head, 'End', 8);
  await expect(dialogOn(head)).toContainText('24 hours');
  await dialHour(head, 'Start', 18);
  await press(dialogOn(head), /^People/);
  await tick(head, 'Bruno Galli');
  await press(dialogOn(head), 'Done');
  await finish(head);
  await expect(cardOf(head, 'Night')).toContainText(
    'Overnight: ends at 08:00 the next day'
  );

  await press(head, 'Coordinator group');
  await press(head, 'Edit Annex');
  await tick(head, 'Bruno Galli');
  await finish(head);
  await press(head, 'Staff');
  await expect(cardOf(head, 'Bruno Galli')).toContainText(
    /Night \(Annex\).*First aid.*Coordinator/
  );

  await expect(shown(bruno, /^On shift/)).toBeVisible();
  await raise(anna, 'Conscious', 'Gym');
  await expect(alarmOn(bruno)).toContainText('Annex');
  await expect(alarmOn(head)).toBeHidden();
});

test('a replaced invite is shared as a link that fills in the new code', async ({
  world,
}) => {
  const school = await world.school();
  const head = await world.open(school.head, {
    path: '/admin/staff',
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
  });
  await press(head, 'Invite');
  await press(head, 'Replace code');
  await press(dialogOn(head), 'Replace code');
  await expect(head.getByText('Replace the invite code?')).toBeHidden();
  await press(head, 'Share link');
  await expect(head.getByText('Link copied')).toBeVisible();
  await expectAccessible(head);

  const { inviteCode } = (await school.head.api('GET /me')).school;
  expect(inviteCode).not.toBe(school.inviteCode);
  const path = `/join?code=${inviteCode}`;
  expect(await head.evaluate(() => navigator.clipboard.readText())).toContain(
    `${world.origin}/app${path}`
  );
  await finish(head, 'Done');

  const nina = await world.open({ email: 'nina@school.example' }, { path });
  await nina.getByRole('textbox', { name: 'Your name' }).fill('Nina Bassi');
  await press(nina, /^Join/);
  await press(head, '1 new member to confirm');
  await tick(head, 'nina@school.example');
  await finish(head, 'Confirm');
  await expect(cardOf(head, 'Nina Bassi')).not.toContainText('New');
});

test('a removed member is signed out at once, and can be found and restored', async ({
  world,
}) => {
  const school = await world.school();
  const bruno = await world.open(
    await school.hire('Bruno Galli', { roles: ['aed'] })
  );
  const head = await world.open(school.head, { path: '/admin/staff' });
  await cardOf(head, 'Bruno Galli').click();
  await expectAccessible(head);
  await press(head, 'Remove from school');
  await finish(head, 'Remove');
  await expect(bruno.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(cardOf(head, 'Bruno Galli')).toBeHidden();

  await head.getByRole('searchbox').fill('galli');
  await cardOf(head, 'Bruno Galli').click();
  await finish(head, 'Restore');
  await expect(cardOf(head, 'Bruno Galli')).toContainText('AED');
});

test('archiving a site asks where its people move', async ({ world }) => {
  const school = await world.school({
    sites: ['Main building', 'Annex', 'Gym'],
  });
  const head = await world.open(school.head, {
    path: '/admin/sites',
    ...DESKTOP,
  });
  await press(head, 'Archive Main building');
  await press(dialogOn(head), 'Archive');
  await expect(dialogOn(head)).toContainText('This is required');
  await choose(head, 'Move its 1 person to', 'Gym');
  await finish(head, 'Archive');
  await expect(
    head.getByRole('button', { name: 'Restore Main building' })
  ).toBeVisible();
  await press(head, 'Staff');
  await expect(cardOf(head, school.head.name)).toContainText('Gym');
});

test('a save that fails offline keeps what was typed', async ({ world }) => {
  const school = await world.school();
  const head = await world.open(school.head, { path: '/admin/school' });
  await press(head, 'Edit');
  await head.getByRole('textbox', { name: 'School name' }).fill('Green School');
  await press(dialogOn(head), /^Time zone/);
  await head.getByRole('searchbox').fill('new york');
  await head.getByRole('radio', { name: 'America/New York' }).click();

  await head.context().setOffline(true);
  await press(dialogOn(head), 'Save');
  await expect(dialogOn(head).getByRole('alert')).toContainText(
    'cannot be reached'
  );
  await head.context().setOffline(false);
  await finish(head);
  await expect(shown(head, 'Green School')).toBeVisible();
  await expect(shown(head, 'America/New_York')).toBeVisible();
});
