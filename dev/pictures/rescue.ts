import { join } from 'node:path';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { TIMING } from '@/contract/limits';
import { HEAD_TEACHER } from '../demo/school';
import { addressOf } from '../foundSchool';
import type { DevServer } from '../startDevServer';

const PHONE = { viewport: { width: 375, height: 740 }, deviceScaleFactor: 2 };
const DESKTOP = { viewport: { width: 1280, height: 800 } };
const SECTIONS = ['Overview', 'Readiness', 'Coverage', 'Staff', 'Reports'];

function press(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Plays one rescue at the demo school, and saves a picture of each moment. */
export async function photographRescue(
  browser: Browser,
  server: DevServer,
  folder: string
): Promise<void> {
  async function open(
    name: string,
    screen: BrowserContextOptions = PHONE
  ): Promise<Page> {
    const page = await browser.newPage({
      ...screen,
      locale: 'en-GB',
      reducedMotion: 'reduce',
      permissions: ['notifications'],
    });
    await page.goto(await server.requestLink(addressOf(name)));
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    return page;
  }

  async function photograph(page: Page, name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1500);
    await page
      .getByRole('progressbar', { name: 'Loading' })
      .first()
      .waitFor({ state: 'hidden' });
    await page.screenshot({ path: join(folder, `${name}.png`) });
  }

  const teacher = await open('Anna Conti');
  const firstAider = await open('Bruno Galli');
  const aedOfficer = await open('Chiara Riva');
  const head = await open(HEAD_TEACHER, DESKTOP);
  for (const name of [
    'Fatima Amrani',
    'Dario Okafor',
    'Giorgio Sala',
    'Luca Moretti',
  ])
    await open(name);

  await teacher.getByRole('textbox', { name: 'Place' }).fill('Gym');
  await teacher.getByRole('radio', { name: /^Unconscious/ }).click();
  await photograph(teacher, 'home');
  await teacher
    .getByRole('button', { name: 'Hold to send' })
    .click({ delay: TIMING.hold + 1000 });

  await firstAider.getByRole('button', { name: 'Accept' }).waitFor();
  await photograph(firstAider, 'alarm');
  await press(firstAider, 'Accept');
  await press(aedOfficer, 'bringing it');
  await press(firstAider, 'Arrived');
  await photograph(teacher, 'live');

  await head.getByRole('tab', { name: 'Log' }).click();
  await photograph(head, 'log');
  await head.getByRole('tab', { name: 'Admin' }).click();
  for (const section of SECTIONS) {
    await press(head, section);
    await photograph(head, `admin-${section.toLowerCase()}`);
  }
}
