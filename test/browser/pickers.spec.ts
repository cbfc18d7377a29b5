import { expect, expectAccessible, test } from './support';
import { DESKTOP } from './support/office';
import { button } from './support/rescue';

test('a date range can be typed by keyboard alone, and a wrong one is refused', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head, {
    path: '/admin/reports',
  });
  const dates = page.getByRole('button', { name: /^Dates/ });
  await dates.press('Enter');
  await expect(page.getByLabel('First day')).toBeVisible();

  for (const [last, problem] of [
    ['31/2/2027', 'Write a date such as'],
    ['1.2.2027', 'before the first'],
  ]) {
    await page.getByLabel('First day').fill('2/3/2027');
    await page.keyboard.press('Tab');
    await page.keyboard.type(`${last}\n`);
    await expect(page.getByRole('alert')).toContainText(problem);
  }
  await expectAccessible(page);

  await page.getByLabel('Last day').fill('05042027');
  // Past the calendar and Cancel.
  for (let stop = 0; stop < 3; stop++) await page.keyboard.press('Tab');
  await expect(button(page, 'Done')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(dates).toContainText('2 Mar 2027 – 5 Apr 2027');
  await expect(dates).toBeFocused();
});

test('a time can be typed instead of dialled', async ({ world }) => {
  const page = await world.open((await world.school()).head, {
    path: '/admin/shifts',
  });
  await button(page, 'Add shift').click();
  await page.getByRole('button', { name: /^Start/ }).press('Enter');
  await expect(page.getByLabel('Hours', { exact: true })).toBeVisible();
  for (const digits of ['17', '', '05']) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(digits, { delay: 50 });
  }
  await button(page, 'Done').press('Enter');
  await expect(button(page, 'Start: 17:05')).toBeVisible();
});

test('the time picker fits its dialog in a landscape window', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head, {
    ...DESKTOP,
    path: '/admin/shifts',
  });

  await button(page, 'Add shift').click();
  await page.getByRole('button', { name: /^Start/ }).click();

  const hoursInput = page.getByLabel('Hours', { exact: true });
  await expect(hoursInput).toBeInViewport({ ratio: 1 });
});
