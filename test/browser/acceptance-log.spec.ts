import { expect, expectAccessible, test } from './support';
import { choose, logRows, openLog, schoolWithHistory } from './support/records';

test('check 10: an administrator filters the Log by the second site and sees only its rows', async ({
  world,
}) => {
  const page = await world.open((await schoolWithHistory(world)).head);
  await openLog(page);
  await expect(logRows(page)).toHaveText([/Annex/, /Annex/, /Main building/]);

  await page.getByRole('button', { name: 'Filters' }).click();
  await choose(page, 'Site', 'Annex');

  await expect(logRows(page)).toHaveText([/Annex/, /Annex/]);
  await expectAccessible(page);
});
