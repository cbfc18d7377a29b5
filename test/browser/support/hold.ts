import type { Locator } from '@playwright/test';

/** Keeps the mouse button down on `button` until `expected` is visible. */
export async function holdUntilVisible(button: Locator, expected: Locator) {
  const page = button.page();
  await button.hover();
  await page.mouse.down();
  await expected.waitFor();
  await page.mouse.up();
}
