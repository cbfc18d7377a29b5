import { chromiumOptions } from '@/dev/chromium';
import { expect, test } from './support';
import { listenTo } from './support/listen';
import { alarmOn, shown } from './support/rescue';

const chromium = chromiumOptions();
const args = [
  ...chromium.args,
  '--autoplay-policy=document-user-activation-required',
];
test.use({ launchOptions: { ...chromium, args } });

async function openBlocked(world) {
  const school = await world.school();
  const page = await world.open(
    await school.hire('Bruno Galli', { roles: ['firstAid'] })
  );
  const problems = () =>
    world.server.context.db.get('SELECT problems FROM devices').problems;
  await expect.poll(problems).toBe('["soundBlocked"]');
  const body = { level: 'conscious', siteId: school.sites[0].id };
  const raise = () => school.head.api('POST /emergencies', { body });
  return { page, problems, raise, speakers: await listenTo(page) };
}

test('Home says that sound is blocked, and one click mends it', async ({
  world,
}) => {
  const { page, problems, raise, speakers } = await openBlocked(world);
  const warning = shown(page, 'Alarm sound is blocked');

  await warning.click();

  await expect(warning).toBeHidden();
  await expect.poll(problems).toBe('[]');
  await raise();
  await speakers.expectLoud();
});

test('an alarm that came while sound was blocked sounds at the first touch', async ({
  world,
}) => {
  const { page, raise, speakers } = await openBlocked(world);
  await raise();
  await alarmOn(page).getByText('Main building').click();
  await speakers.expectLoud();
});
