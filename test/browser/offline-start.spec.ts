import { expect, test } from './support';
import { level, shown } from './support/rescue';

const keptBy = page =>
  page.evaluate(async () => {
    const requests = await (await caches.open('aidbell-app')).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });

test('after one visit, the app opens with the server out of reach and says to call 112', async ({
  world,
}) => {
  const school = await world.school();
  const page = await world.open(school.head);
  await expect
    .poll(() => keptBy(page))
    .toContainEqual(expect.stringMatching(/index/));

  world.server.http.on('connection', socket => socket.destroy());
  world.server.http.closeAllConnections();
  await page.context().setOffline(true);
  await page.reload();
  await level(page, 'Conscious').click();

  await expect(shown(page, 'No connection – call 112 now')).toBeVisible();
  for (const path of await keptBy(page)) {
    expect(path).toMatch(/^\/app\/$|\.(js|bundle)$/);
  }
});
