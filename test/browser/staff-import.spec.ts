import { readFileSync } from 'node:fs';
import { expect, expectAccessible, test } from './support';
import {
  DESKTOP,
  SITES,
  cardOf,
  choose,
  chooseFile,
  dialHour,
  dialogOn,
  finish,
  press,
  staffSheet,
  tick,
} from './support/office';
import { level } from './support/rescue';

test('a new school sets up 180 staff on 5 sites from its own spreadsheet', async ({
  world,
}) => {
  test.slow();
  const school = await world.school({ sites: [SITES[0]] });
  const head = await world.open(school.head, {
    path: '/admin/staff',
    ...DESKTOP,
  });
  await press(head, 'Import');
  await chooseFile(head, staffSheet(180));

  const problem = text => head.getByRole('status').filter({ hasText: text });
  await expect(problem('“Manzoni”')).toContainText('Rows 5, 10, 15');
  await expect(
    head.getByRole('button', { name: 'Import', exact: true })
  ).toBeDisabled();
  await expectAccessible(head);
  for (const site of SITES.slice(1)) {
    await press(problem(`“${site}”`), 'Add this site');
    await finish(head);
  }
  for (const site of SITES) {
    for (const shift of ['Mattina', 'Sera']) {
      await press(problem(`“${shift}” at ${site}`), 'Add this shift');
      if (shift === 'Sera' && site === SITES[0]) {
        await dialHour(head, 'Start', 17);
        await dialHour(head, 'End', 22);
      }
      await finish(head);
    }
  }
  await press(head, 'Import 180 people');
  await expect(head.getByText('180 people imported')).toBeVisible();
  await press(head, 'Done');
  const { rows: shifts } = await school.head.api('GET /shifts');
  expect(
    shifts.filter(({ start, end }) => start === '17:00' && end === '22:00')
  ).toHaveLength(5);

  await head.getByRole('searchbox').fill('niccolo dangelo');
  await expect(cardOf(head, "Niccolò D'Angelo")).toContainText(
    'Not joined yet'
  );
  const niccolo = await world.open({ email: 'p0@school.example' });
  await press(niccolo, 'Yes, I work here');
  await expect(level(niccolo, 'Conscious')).toBeVisible();
  await expect(cardOf(head, "Niccolò D'Angelo")).toContainText(
    /Mattina · SeraFirst aidAED$/
  );
  await head.getByRole('searchbox').clear();

  await press(head, 'Filter');
  await choose(head, 'Main site', 'Rodari');
  await finish(head, 'Done');
  await press(head, 'Select');
  await press(head, 'Select all');
  await expectAccessible(head);
  await press(head, 'Edit');
  await expect(dialogOn(head)).toContainText('Edit 36 people');
  await tick(head.getByRole('group', { name: 'Give roles' }), 'AED');
  await finish(head);
  const { rows } = await school.head.api('GET /members');
  expect(rows).toHaveLength(181);
  expect(rows.filter(row => row.roles.includes('aed'))).toHaveLength(60);
});

test('the template, filled in and pasted, previews what it would change', async ({
  world,
}) => {
  const school = await world.school();
  const bruno = await school.hire('Bruno Galli', { roles: ['firstAid'] });
  const head = await world.open(school.head, { path: '/admin/staff/import' });
  const download = head.waitForEvent('download');
  await press(head, 'Download the template');
  const template = readFileSync(await (await download).path(), 'utf8');

  await head
    .getByRole('textbox')
    .fill(`${template}Bruno Galli,${bruno.email},AED,,`.replaceAll(',', '\t'));
  await press(head, 'Back');
  await expect(dialogOn(head)).toContainText('have not been imported');
  await finish(head, 'Cancel');

  await press(head, 'Preview');
  await expect(head.getByText('Roles: First aid → AED')).toBeVisible();
  await press(head, 'Import 1 person');
  await press(head, 'Done');
  await expect(cardOf(head, 'Bruno Galli')).toContainText('AED');
});

test('a file that is not UTF-8, or too large, is refused with the remedy', async ({
  world,
}) => {
  const head = await world.open((await world.school()).head, {
    path: '/admin/staff/import',
  });
  const sheet = staffSheet(3);
  await chooseFile(head, {
    ...sheet,
    buffer: Buffer.from(sheet.buffer.toString().slice(1), 'latin1'),
  });
  await expect(head.getByText('“CSV UTF-8”')).toBeVisible();
  await press(head, 'Change list');
  await chooseFile(head, staffSheet(5001));
  await expect(head.getByText('over 2 MB or 5,000 rows')).toBeVisible();
});
