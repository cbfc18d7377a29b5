import { expect, test } from './support';
import { cardOf, dialogOn, press } from './support/office';

test('check 12: the last administrator cannot remove their own admin flag', async ({
  world,
}) => {
  const { head, hire } = await world.school();
  await hire('Anna Conti');
  const page = await world.open(head, { path: '/admin/staff' });

  await cardOf(page, head.name).click();
  await page.getByRole('switch', { name: /^Administrator/ }).click();
  await press(dialogOn(page), 'Save');

  await expect(dialogOn(page).getByRole('alert')).toContainText(
    'At least one administrator must remain'
  );
  await page.reload();
  await expect(cardOf(page, head.name)).toContainText('Administrator');
});
