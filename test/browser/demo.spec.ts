import { seedDemoSchool } from '@/dev/demo/seedDemoSchool';
import { pageRoutes } from '@/dev/page/routes';
import { expect, expectAccessible, test } from './support';
import { accept, level, raise, shown } from './support/rescue';

test('the start page opens two people side by side in one browser', async ({
  world,
  page,
  context,
}) => {
  await seedDemoSchool(world.server);
  world.server.pages.use(pageRoutes(world.server));
  await context.grantPermissions(['notifications']);
  await page.goto(`${world.origin}/index.html`);

  async function open(name) {
    const [window] = await Promise.all([
      context.waitForEvent('page'),
      page.getByRole('link', { name }).click(),
    ]);
    await level(window, 'Conscious').waitFor({ timeout: 45_000 });
    return window;
  }
  const bruno = await open('Bruno Galli');
  const anna = await open('Anna Conti');
  await raise(anna, 'Conscious');
  await accept(bruno);
  await expect(shown(anna, /Bruno Galli/)).toBeVisible();

  await world.server.requestLink('new@school.example');
  await expect(
    page.getByText(world.mailbox.codeFor('new@school.example'))
  ).toBeVisible();
  await expectAccessible(page);
});
