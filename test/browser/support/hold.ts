import type { Locator } from '@playwright/test';

/** Keeps a button pressed for some milliseconds, or until something shows. */
export async function hold(button: Locator, until: number | Locator) {
  const page = button.page();
  await button.hover();
  await page.mouse.down();
  await (typeof until === 'number'
    ? page.waitForTimeout(until)
    : until.waitFor());
  await page.mouse.up();
}
