import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser } from '@playwright/test';

const CAPTIONS = {
  home: 'A teacher holds one button',
  alarm: 'The right phones ring',
  live: 'Everyone sees who is coming',
};

const STYLE = `
  body { margin: 0; height: 100vh; display: flex; gap: 40px; justify-content: center;
    align-items: center; font: 700 23px Roboto, system-ui, sans-serif;
    background: linear-gradient(173deg, #9A1515 50%, #F2F7FA 50.1%); }
  figure { margin: 0; color: white; text-align: center; }
  img { display: block; width: 330px; margin-top: 20px; border: 8px solid #16202A;
    border-radius: 28px; box-shadow: 0 12px 32px #0004; }`;

/** Sets three phone pictures side by side, for the README. */
export async function drawOverview(
  browser: Browser,
  folder: string
): Promise<void> {
  const figures = Object.entries(CAPTIONS).map(([name, caption]) => {
    const picture = readFileSync(join(folder, `${name}.png`), 'base64');
    return `<figure>${caption}<img src="data:image/png;base64,${picture}"></figure>`;
  });
  const page = await browser.newPage({
    viewport: { width: 1240, height: 800 },
    deviceScaleFactor: 1.5,
  });
  await page.setContent(`<style>${STYLE}</style>${figures.join('')}`);
  await page.screenshot({ path: join(folder, 'overview.png') });
}
