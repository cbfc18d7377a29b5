import { createApiClient } from '@/dev/apiClient';
import { HEAD_TEACHER } from '@/dev/demo/school';
import { seedDemoSchool } from '@/dev/demo/seedDemoSchool';
import { addressOf } from '@/dev/foundSchool';
import admin from '@/locales/en/admin';
import { expect, expectAccessible, test } from './support';
import {
  accept,
  alarmOn,
  button,
  level,
  openPair,
  raise,
} from './support/rescue';

const PHONE = { width: 360, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

/** The dialogs to open within each section of Admin, one on top of the other. */
const DIALOGS = {
  Staff: [/^Invite$/],
  Sites: [/^Add site$/],
  Shifts: [/^Add shift$/, /^Start/],
  Drills: [/^Start a drill$/],
};

/** The fixture also fails a test on anything in the console. */
async function inspect(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0
  );
  await expectAccessible(page);
  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(
    page.viewportSize().width
  );
}

async function inspectDialogs(page, [name, ...inner]) {
  if (!name) return;
  await page.getByRole('button', { name }).last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(page);
  await inspectDialogs(page, inner);
  await page.keyboard.press('Escape');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} appearance, axe passes`, () => {
    test.use({ colorScheme });

    test('the entry screens', async ({ world }) => {
      const page = await world.visit();
      await button(page, 'Sign in').click();
      await inspect(page);
      await page.getByLabel('Email address').fill('helen@school.example');
      await button(page, 'Sign in').click();
      await expect(page.getByLabel('Sign-in code')).toBeVisible();
      await inspect(page);
      await page.goto(world.mailbox.linkFor('helen@school.example'));
      await button(page, 'Join school').click();
      await inspect(page);
      await page.getByRole('button', { name: 'Create school' }).click();
      for (const label of ['School name', 'First site name', 'Your name']) {
        await page.getByLabel(label).fill('Riverside');
      }
      await inspect(page);
      await inspectDialogs(page, ['Create school']);
    });

    test('a rescue', async ({ world }) => {
      const { anna, bruno } = await openPair(world);
      await level(anna, 'Conscious').click();
      await inspect(anna);
      await raise(anna, 'Unconscious', 'Gym');
      await inspect(anna);
      await expect(alarmOn(bruno)).toBeVisible();
      await inspect(bruno);
      await accept(bruno);
      await inspect(bruno);
      await inspectDialogs(bruno, [/^Add step$/]);
      await inspectDialogs(bruno, [/^Close$/]);
    });

    for (const viewport of [PHONE, DESKTOP]) {
      test(`a head teacher’s screens at ${viewport.width} px`, async ({
        world,
      }) => {
        test.slow();
        await seedDemoSchool(world.server);
        const email = addressOf(HEAD_TEACHER);
        const api = createApiClient(
          world.origin,
          await world.server.signIn(email)
        );
        const { rows } = await api('GET /log', { query: {} });
        const page = await world.open({ email }, { viewport });

        for (const name of ['Home', 'Log', 'Settings', 'Admin']) {
          await page.getByRole('tab', { name }).click();
          await test.step(name, () => inspect(page));
        }
        for (const name of Object.values(admin.sections)) {
          await test.step(name, async () => {
            await page
              .getByRole('button', { name, exact: true })
              .first()
              .click();
            await expect(
              page.getByRole('heading', { name, level: 1 })
            ).toBeVisible();
            await inspect(page);
            await inspectDialogs(page, DIALOGS[name] ?? []);
            if (viewport === PHONE) await button(page, 'Back').click();
          });
        }
        for (const path of [
          `/log/${rows.find(row => !row.drill).id}`,
          `/admin/drills/${rows.find(row => row.drill).id}`,
          '/admin/staff/import',
        ]) {
          await page.goto(`${world.origin}/app${path}`);
          await expect(button(page, 'Back')).toBeVisible();
          await test.step(path, () => inspect(page));
        }
      });
    }
  });
}
