import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`
    )
  );
}

/** Looks again for a while, since text that is fading in lacks contrast. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(() => violationsOn(page), { intervals: [500, 1000, 5000] })
    .toEqual([]);
}
