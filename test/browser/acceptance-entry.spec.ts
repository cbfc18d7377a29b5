import { expect, test } from './support';
import { button, level } from './support/rescue';

test('check 1: a new user signs in and creates a school, and finds four SOS buttons and an empty Log', async ({
  world,
}) => {
  const page = await world.visit();
  await expect(button(page, 'Call 112')).toBeInViewport();
  await page.getByLabel('Email address').fill(' Helen@School.example ');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await page
    .getByLabel('Sign-in code')
    .fill(world.mailbox.codeFor('helen@school.example'));
  await button(page, 'Sign in').click();

  await expect(
    page.getByRole('heading', { name: 'Join school' })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Create school' }).click();
  await expect(page.getByText('erased after 24 months')).toBeVisible();
  await page.getByLabel('School name').fill('Riverside School');
  await page.getByLabel('First site name').fill('Main building');
  await page.getByLabel('Your name').fill('Helen Head');
  await button(page, 'Create school').click();

  const welcome = page.getByRole('dialog', { name: 'Your school is ready' });
  await expect(welcome).toBeVisible();
  const { inviteCode, timeZone } = world.server.context.db.get(
    'SELECT inviteCode, timeZone FROM schools'
  );
  await expect(welcome).toContainText(
    `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`
  );
  expect(timeZone).toBe('Europe/Rome');
  await button(page, 'Done').click();

  for (const name of [
    'Conscious',
    'Unconscious',
    'Life-saving medicine',
    'School emergency coordinator',
  ]) {
    await expect(level(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('No emergencies yet')).toBeVisible();
});
