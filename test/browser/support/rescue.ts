import { expect, type Page } from '@playwright/test';
import { holdUntilVisible } from './hold';
import type { World } from './world';

export const alarmOn = (page: Page) =>
  page.getByRole('dialog', { name: 'Incoming alarm' });

export const newsOn = (page: Page) =>
  page.getByRole('dialog', { name: 'News of an emergency' });

export const respondersOn = (page: Page) =>
  page.getByRole('list', { name: 'Responders' }).getByRole('listitem');

export const reportOn = (page: Page) =>
  page.getByRole('list', { name: 'Report' });

export const holdButton = (page: Page) =>
  page.getByRole('button', { name: /^Hold to send/ });

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

export const level = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** Text that is on show: the tabs stay mounted under the live screen. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** Taps a level on Home, and holds until the live screen opens. */
export async function raise(page: Page, levelName: string, note?: string) {
  if (note) await page.getByRole('textbox', { name: 'Place' }).fill(note);
  await level(page, levelName).click();
  await holdUntilVisible(holdButton(page), page.getByRole('timer'));
}

export async function accept(page: Page) {
  await alarmOn(page).getByRole('button', { name: 'Accept' }).click();
  await expect(shown(page, 'You are in charge')).toBeVisible();
}

/** Picks one of the live screen's rarer actions, and confirms it. */
export async function chooseMore(page: Page, name: string) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await button(page, 'Confirm').click();
}

/** A teacher and a first-aid officer, each with a window. */
export async function openPair(world: World) {
  const school = await world.school();
  const [anna, bruno] = await Promise.all([
    world.open(await school.hire('Anna Conti')),
    world.open(await school.hire('Bruno Galli', { roles: ['firstAid'] })),
  ]);
  return { school, anna, bruno };
}

/** The pair, and an AED officer. */
export async function openTeam(world: World) {
  const pair = await openPair(world);
  const officer = await pair.school.hire('Chiara Riva', { roles: ['aed'] });
  return { ...pair, chiara: await world.open(officer) };
}

export async function acceptedEmergency(world: World) {
  const pair = await openPair(world);
  await raise(pair.anna, 'Conscious', 'Gym');
  await accept(pair.bruno);
  return pair;
}
