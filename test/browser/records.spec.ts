import { readFileSync } from 'node:fs';
import { expect, expectAccessible, test } from './support';
import { choose, logRows, openLog, schoolWithHistory } from './support/records';
import { button, shown } from './support/rescue';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

test('the Log shows its saved copy as stale when offline, also after a cold start', async ({
  world,
}) => {
  const page = await world.open((await schoolWithHistory(world)).head, DESKTOP);
  await openLog(page);
  await expect(logRows(page)).toHaveCount(3);
  await expect(page.getByText('stale')).toBeHidden();

  await page.context().setOffline(true);
  await expect(page.getByText('stale')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('stale')).toBeHidden();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await expect(logRows(page)).toHaveCount(3);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('stale')).toBeVisible();
  await expect(logRows(page)).toHaveCount(3);
  await choose(page, 'Site', 'Annex');
  await expect(logRows(page)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(page.getByText('stale')).toBeHidden();
});

test("the Log, its date filter and its export keep the school's time, wherever the reader is", async ({
  world,
}) => {
  await world.clock.set('2027-07-01T22:30:00Z');
  const { head } = await schoolWithHistory(world);
  const page = await world.open(head, {
    ...DESKTOP,
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.setSystemTime('2027-07-01T22:31:00Z');
  await page.goto(`${world.origin}/app/log`);
  await expect(logRows(page).first()).toContainText('2 Jul 2027, 00:30');

  async function pickDay(day) {
    await page.getByRole('button', { name: /^Dates/ }).click();
    await page
      .getByTestId(`react-native-paper-dates-day-2027-6-${day}`)
      .click();
    await button(page, 'Done').click();
  }
  await pickDay(1);
  await expect(page.getByText('No emergencies match')).toBeVisible();
  await pickDay(2);
  await choose(page, 'Level', 'Life-saving medicine');
  await expect(logRows(page)).toHaveCount(1);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('aidbell-log-2027-07-02.csv');
  expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFDate,Site,Level/),
    expect.stringMatching(/^2027-07-02 00:30:\d\d,Annex,Life-saving medicine/),
    '',
  ]);
});

test('scrolling the Log loads its older pages, and a new SOS appears by itself', async ({
  world,
}) => {
  const { head, sites } = await schoolWithHistory(world);
  const raise = () =>
    head.api('POST /emergencies', {
      body: { level: 'coordinator', siteId: sites[1].id },
    });
  for (let n = 0; n < 55; n++) {
    await head.api('POST /emergencies/:id/cancel', { params: await raise() });
  }
  const page = await world.open(head, DESKTOP);
  await openLog(page);
  await logRows(page).first().hover();

  await raise();
  await expect(logRows(page).first()).toContainText('Open');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(logRows(page).last()).toContainText('Main building', {
      timeout: 500,
    });
  }).toPass();
});

test('an administrator redacts a name from a whole report, and the change log says so', async ({
  world,
}) => {
  const page = await world.open((await schoolWithHistory(world)).head);
  await openLog(page);
  await logRows(page).filter({ hasText: 'Main building' }).click();
  await button(page, 'Redact a name').click();
  await page.getByRole('checkbox', { name: 'Marco' }).click();
  await page.getByRole('checkbox', { name: 'Zanardi' }).first().click();
  await expectAccessible(page);
  await button(page, 'Redact').click();

  await expect(page.getByText(/Marco|Zanardi/)).toHaveCount(0);
  await expect(page.getByText('*** is awake')).toBeVisible();
  await page.goto(`${world.origin}/app/admin/privacy`);
  await expect(page.getByText('Words redacted from a report')).toBeVisible();
});

test('shortening the retention period asks first, with the count affected', async ({
  world,
}) => {
  const { head } = await schoolWithHistory(world);
  await world.clock.advance(40 * 86_400_000);
  const page = await world.open(head, { path: '/admin/privacy' });

  await choose(page, 'Erase after', '1 month');
  await expect(shown(page, /of 3 emergencies will be erased/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Erase after: 24 months')).toBeVisible();

  await choose(page, 'Erase after', '1 month');
  await button(page, 'Shorten and erase').click();
  await expect(page.getByText('Text of 3 emergencies erased')).toBeVisible();
  await expect(button(page, 'Erase after: 1 month')).toBeVisible();
});

test('a long report prints on one page, with typed markup shown as text', async ({
  world,
}) => {
  const school = await world.school();
  const anna = await school.hire('Anna Conti');
  const params = await anna.api('POST /emergencies', {
    body: {
      level: 'conscious',
      siteId: school.sites[0].id,
      note: '<b>Gym</b>',
    },
  });
  await school.head.api('POST /emergencies/:id/accept', { params });
  for (let n = 0; n < 20; n++) {
    const body = {
      type: 'note',
      text: 'Breathing steadily. '.repeat(1 + (n % 10)),
    };
    await school.head.api('POST /emergencies/:id/steps', { params, body });
  }
  const page = await world.open(school.head, { path: `/log/${params.id}` });

  await button(page, 'Print report').click();
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html);

  await expect(paper.getByText('<b>Gym</b>')).toBeVisible();
  await expect(paper.getByRole('row')).toHaveCount(22);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('Reports chart the emergencies, and follow the site filter', async ({
  world,
}) => {
  const page = await world.open((await schoolWithHistory(world)).head, {
    path: '/admin/reports',
  });
  await expect(page.getByRole('img', { name: /\d{4}: 3$/ })).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Site', 'Annex');
  await expect(page.getByRole('img', { name: /\d{4}: 2$/ })).toBeVisible();
});
