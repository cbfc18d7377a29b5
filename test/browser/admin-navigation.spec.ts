import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { button } from './support/rescue';

function getScreenTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

test('browser back returns from a section to the Admin menu', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await button(page, 'Shifts').click();
  await expect(page).toHaveURL(/\/admin\/shifts$/);

  await page.goBack();

  await expect(getScreenTitle(page)).toHaveText('Admin');
});

test('the Back button opens the Admin menu after a deep link', async ({
  world,
}) => {
  const { head } = await world.school();
  const page = await world.open(head, { path: '/admin/shifts' });

  await button(page, 'Back').click();

  await expect(getScreenTitle(page)).toHaveText('Admin');
  await expect(page).toHaveURL(/\/admin$/);
});

test('the gap banner opens Readiness while another section is open', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await button(page, 'Shifts').click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await button(page, '4 gaps in alarm cover').click();

  await expect(getScreenTitle(page)).toHaveText('Readiness');
});

test('the Admin tab keeps its section across a tab switch', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head);
  await button(page, '4 gaps in alarm cover').click();
  await button(page, 'Back').click();
  await button(page, 'Shifts').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Admin' }).click();

  await expect(getScreenTitle(page)).toHaveText('Shifts');
});
