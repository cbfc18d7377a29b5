import { expect, expectAccessible, test } from './support';
import { button, level, shown } from './support/rescue';

async function askForMail(page, email) {
  await page.getByLabel('Email address').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
}

test('an invite link survives signing in through the mail in another tab', async ({
  world,
}) => {
  const { inviteCode } = await world.school();
  const first = await world.visit(`/join?code=${inviteCode}`);
  await askForMail(first, 'anna+work@school.example');

  const page = await first.context().newPage();
  await page.goto(world.mailbox.linkFor('anna+work@school.example'));
  await expect(page.getByLabel('Invite code')).toHaveValue(inviteCode);
  expect(page.url()).toBe(`${world.origin}/app/home`);

  await page.getByLabel('Your name').fill('Anna Conti');
  await button(page, 'Join school').click();
  await expect(level(page, 'Conscious')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'Log', 'Settings']);
});

test('a wrong invite code is refused, and the right one is taken however it is typed', async ({
  world,
}) => {
  const { inviteCode } = await world.school();
  const page = await world.open({ email: 'anna@school.example' });
  await page.getByLabel('Invite code').fill('AAAA-AAAA');
  await page.getByLabel('Your name').fill('Anna Conti');
  await button(page, 'Join school').click();
  await expect(page.getByRole('alert')).toHaveText('Code not valid');

  await page
    .getByLabel('Invite code')
    .fill([...inviteCode.toLowerCase()].join(' '));
  await expect(page.getByRole('alert')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(level(page, 'Conscious')).toBeVisible();
});

test('an expired link says so, and offers a new one to the same address', async ({
  world,
}) => {
  const link = await world.server.requestLink('anna@school.example');
  await world.clock.advance(11 * 60_000);
  const page = await world.visit(link.split('/app')[1]);
  await expect(page.getByText('That link has expired')).toBeVisible();
  await expect(page.getByLabel('Email address')).toHaveValue(
    'anna@school.example'
  );
});

test('somebody else’s link asks before it signs a responder out', async ({
  world,
}) => {
  const school = await world.school();
  const page = await world.open(
    await school.hire('Bruno Galli', { roles: ['firstAid'] })
  );
  const link = await world.server.requestLink('stranger@school.example');

  await page.goto(link);
  await expect(page.getByRole('dialog')).toContainText(
    'stop ringing for bruno.galli@'
  );
  await button(page, 'Cancel').click();
  await expect(level(page, 'Conscious')).toBeVisible();

  await page.goto(link);
  await button(page, 'Switch account').click();
  await expect(page.getByText('Signed in as stranger@')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link to an emergency opens it after signing in, with Home behind it', async ({
  world,
}) => {
  const { head, sites } = await world.school();
  const { id } = await head.api('POST /emergencies', {
    body: { level: 'conscious', siteId: sites[0].id, note: 'Library' },
  });
  const page = await world.visit(`/emergencies/${id}`);
  await askForMail(page, head.email);
  await page.keyboard.type(world.mailbox.codeFor(head.email));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('timer')).toBeVisible();
  await expect(shown(page, 'Library')).toBeVisible();
  await button(page, 'Back').click();
  await expect(level(page, 'Conscious')).toBeVisible();
});

test('an address that leads nowhere, or to Admin for other staff, opens a screen that works', async ({
  world,
}) => {
  const school = await world.school();
  const head = await world.open(school.head, { path: '/admin/constructor' });
  await expect(button(head, 'Staff')).toBeVisible();
  const anna = await world.open(await school.hire('Anna Conti'), {
    path: '/admin/staff',
  });
  await expect(level(anna, 'Conscious')).toBeVisible();
  await anna.goto(`${world.origin}/app/admin/staff/import`);
  await expect(level(anna, 'Conscious')).toBeVisible();
});

test('an imported person confirms the school and has their role', async ({
  world,
}) => {
  const { head } = await world.school();
  await fetch(`${world.origin}/members/import`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${head.token}`,
      'content-type': 'text/csv',
    },
    body: 'name,email,roles\nChiara Riva,chiara@school.example,AED',
  });
  const page = await world.open({ email: 'chiara@school.example' });
  await expect(
    page.getByRole('heading', { name: 'Riverside School' })
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Yes, I work here').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, 'AED officer')).toBeVisible();
});

test('a removed member is signed out at once, and told why on return', async ({
  world,
}) => {
  const school = await world.school();
  const anna = await school.hire('Anna Conti');
  const page = await world.open(anna);
  await school.head.api('DELETE /members/:id', { params: { id: anna.id } });
  await expect(page.getByLabel('Email address')).toBeVisible();

  const later = await world.open(anna);
  await expect(
    later.getByText('You were removed from Riverside School')
  ).toBeVisible();
  await expectAccessible(later);
});

test('closing a school that was created by mistake leads to Join school', async ({
  world,
}) => {
  const { head } = await world.school();
  const page = await world.open(head, { path: '/admin/school' });

  await page.getByRole('button', { name: /^Close school/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close school' })
    .click();

  await expect(page.getByLabel('Invite code')).toBeVisible();
});
