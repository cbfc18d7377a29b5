import type { Page } from '@playwright/test';
import type { World } from './world';

export const logRows = (page: Page) =>
  page.getByRole('button', { name: /\d{4}, \d\d:\d\d/ });

export const openLog = (page: Page) =>
  page.getByRole('tab', { name: 'Log' }).click();

export async function choose(page: Page, field: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** One closed emergency in the Main building, then two in the Annex. */
export async function schoolWithHistory(world: World) {
  const school = await world.school({ sites: ['Main building', 'Annex'] });
  const anna = await school.hire('Anna Conti');
  const [main, annex] = school.sites;

  for (const [site, level, note] of [
    [main, 'conscious', 'Gym, Marco Zanardi'],
    [annex, 'conscious', 'Yard'],
    [annex, 'medicine', 'Room 4'],
  ]) {
    const { id } = await anna.api('POST /emergencies', {
      body: { siteId: site.id, level, note },
    });
    const act = (action, body?) =>
      school.head.api(`POST /emergencies/:id/${action}`, {
        params: { id },
        body,
      });
    await act('accept');
    await act('steps', { type: 'arrived', text: 'Zanardi is awake' });
    await act('close', { outcome: 'returnedToClass' });
  }
  return school;
}
