import { expect, expectAccessible, test } from './support';
import { alarmOn, button, shown } from './support/rescue';

const DESKTOP = { width: 1280, height: 800 };

test('the overview puts unanswered emergencies first, and admits when it is not live', async ({
  world,
}) => {
  const school = await world.school({ sites: ['Main building', 'Annex'] });
  const [main, annex] = school.sites;
  const anna = await school.hire('Anna Conti');
  const bruno = await school.hire('Bruno Galli', { roles: ['firstAid'] });
  const chiara = await school.hire('Chiara Riva', {
    roles: ['firstAid'],
    site: annex,
  });
  for (const person of [bruno, chiara])
    await person.api('POST /devices', { body: { platform: 'android' } });
  const raise = async ({ id: siteId }, note) => {
    const { id } = await anna.api('POST /emergencies', {
      body: { level: 'conscious', siteId, note },
    });
    return { params: { id } };
  };

  const page = await world.open(school.head, {
    path: '/admin/overview',
    viewport: DESKTOP,
  });
  const cards = page.getByRole('button', { name: /^Conscious/ });
  await expect(shown(page, 'No active emergencies')).toBeVisible();

  const gym = await raise(main, 'Gym');
  const yard = await raise(annex, 'Yard');
  await expect(cards).toHaveText([/Gym.*Nobody has taken/, /Annex.*Yard/]);
  await bruno.api('POST /emergencies/:id/accept', gym);
  await bruno.api('POST /emergencies/:id/steps', {
    ...gym,
    body: { type: 'arrived', text: 'Nosebleed' },
  });
  await expect(cards).toHaveText([
    /Yard/,
    /Gym.*Taken by Bruno Galli.*Arrived/,
  ]);
  await expect(page.getByText('Nosebleed')).toHaveCount(0);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(shown(page, 'This screen is not live')).toBeVisible();
  await anna.api('POST /emergencies/:id/cancel', yard);
  await raise(annex, 'Canteen');
  await page.context().setOffline(false);
  await expect(cards).toHaveText([/Canteen/, /Gym/]);
  await expect(page.getByText('This screen is not live')).toHaveCount(0);

  await cards.first().press('Enter');
  await expect(button(page, 'Accept')).toBeVisible();
});

test('a gap appears when a window closes, shows on Home, and clears by itself', async ({
  world,
}) => {
  const school = await world.school();
  const bruno = await school.hire('Bruno Galli', {
    roles: ['firstAid', 'aed', 'medicine', 'coordinator'],
  });
  const window = await world.open(bruno);
  const page = await world.open(school.head);
  const banner = page.getByRole('button', { name: /4 gaps in alarm cover/ });
  await expect(page.getByRole('radio', { name: /^Conscious/ })).toBeVisible();
  await expect(banner).toHaveCount(0);

  await window.close();
  await banner.click();
  const firstAid = page.getByRole('button', { name: /^First aid/ });
  await expect(firstAid).toHaveText(/Nobody reachable.*On shift: Bruno Galli/);
  await expectAccessible(page);
  await firstAid.click();
  await expect(page.getByRole('dialog')).toHaveText(
    /Not connected.*Browser: last contact .*never tested/
  );
  await expectAccessible(page);
  await button(page, 'Close').click();

  await world.open(bruno);
  await expect(firstAid).toContainText('1 of 1 reachable');
  await expect(
    shown(page, 'Every role is reachable at every site')
  ).toBeVisible();

  await bruno.api('PATCH /me', { body: { doNotDisturb: true } });
  await expect(firstAid).toContainText('Only administrators would ring');
  await page
    .getByRole('button', { name: /Bruno Galli has do-not-disturb on/ })
    .click();
  await expect(shown(page, 'Do-not-disturb with no end date')).toBeVisible();
  await expectAccessible(page);
});

test('expiry dates are added, warned of and removed', async ({ world }) => {
  const school = await world.school();
  await school.hire('Bruno Galli', { roles: ['firstAid'] });
  const page = await world.open(school.head, {
    path: '/admin/readiness',
    colorScheme: 'dark',
  });
  async function saveAsOfToday() {
    const today = await page.evaluate(() => {
      const now = new Date();
      return [now.getFullYear(), now.getMonth(), now.getDate()].join('-');
    });
    await page.getByRole('button', { name: /^Valid until/ }).click();
    await page.getByTestId(`react-native-paper-dates-day-${today}`).click();
    await button(page, 'Done').click();
    await expectAccessible(page);
    await button(page, 'Save').click();
  }

  await page.getByRole('radio', { name: 'Expiry dates' }).click();
  await expect(shown(page, 'No expiry dates yet')).toBeVisible();
  await button(page, 'Add equipment').click();
  await saveAsOfToday();
  const pads = page.getByRole('button', { name: /^AED pads Main building/ });
  await expect(pads).toContainText('Expires today');

  await button(page, 'Add training').click();
  await page.getByRole('button', { name: /^People/ }).click();
  await page.getByRole('checkbox', { name: 'Bruno Galli' }).click();
  await button(page, 'Done').click();
  await saveAsOfToday();
  await expect(
    page.getByRole('button', { name: /^Bruno Galli First-aid training/ })
  ).toBeVisible();

  await page.getByRole('radio', { name: 'By site' }).click();
  await button(page, '2 expiry dates are within 60 days.').click();
  await pads.click();
  await button(page, 'Remove').click();
  await page
    .getByRole('dialog', { name: 'Remove this date?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(pads).toHaveCount(0);
  await expectAccessible(page);
});

test('coverage reads out the hours that nobody covers, and follows a change', async ({
  world,
}) => {
  const school = await world.school({ sites: ['Main building', 'Annex'] });
  const addShift = (name, start, end) =>
    school.head.api('POST /shifts', {
      body: { name, siteId: school.sites[0].id, weekdays: [1, 2], start, end },
    });
  const morning = await addShift('Morning', '08:00', '14:00');
  const afternoon = await addShift('Afternoon', '14:00', '18:15');
  await school.hire('Bruno Galli', { roles: ['firstAid'], shifts: [morning] });

  const page = await world.open(school.head, { path: '/admin/coverage' });
  const monday = page.getByRole('button', { name: /^Monday, First aid/ });
  await expect(monday).toHaveAccessibleName(
    /08:00 to 14:00: One person. 14:00 to 18:15: Nobody covers/
  );
  await expect(shown(page, '8 h 30 min of shift time uncovered')).toBeVisible();
  await expectAccessible(page);

  await school.hire('Chiara Riva', {
    roles: ['firstAid'],
    shifts: [afternoon],
  });
  await expect(shown(page, 'Every shift is covered')).toBeVisible();
  await monday.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(
    '14:00–18:15Chiara Riva'
  );
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Site/ }).click();
  await page.getByRole('radio', { name: 'Annex' }).click();
  await expect(shown(page, 'Nobody covers this site')).toBeVisible();
  await button(page, 'Edit shifts').click();
  await expect(shown(page, 'Afternoon')).toBeVisible();
});

test('a drill rings as a drill, never offers 112, and ends with its scorecard', async ({
  world,
}) => {
  const school = await world.school();
  await school.hire('Nora Sala', { roles: ['firstAid'] });
  const bruno = await world.open(
    await school.hire('Bruno Galli', { roles: ['firstAid', 'aed'] })
  );
  const page = await world.open(school.head, { path: '/admin/drills' });
  const stage = name =>
    page.getByRole('group').filter({ hasText: new RegExp(`^${name}`) });

  await expect(shown(page, 'No drills yet')).toBeVisible();
  await button(page, 'Start a drill').click();
  await expectAccessible(page);
  await button(page, 'Ring now').click();
  await expect(stage('Arrived')).toContainText('Not yet');

  const dial = bruno.getByRole('button', { name: /Call 112/ });
  await expect(alarmOn(bruno)).toContainText('DRILL');
  await expect(alarmOn(bruno)).not.toContainText('112');
  await alarmOn(bruno).getByRole('button', { name: 'Accept' }).click();
  await button(bruno, 'Record: Arrived').click();
  await expect(dial).toHaveCount(0);
  await expect(stage('Arrived')).toContainText('in time');
  await world.clock.advance(200_000);
  await button(bruno, "I'm bringing it").click();
  await button(bruno, 'AED is here').click();
  await expect(stage('AED there')).toContainText('late');

  await button(page, 'End drill').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'End drill' })
    .click();
  await expect(shown(page, 'Target missed')).toBeVisible();
  await expect(shown(page, 'Reached: 1 of 2')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(
    'Nora SalaFirst aidNot reached'
  );
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(
    page.getByRole('button', { name: /^Unconscious/ })
  ).toContainText('Target missed');
});
