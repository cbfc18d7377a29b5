import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';
import { seedDemoSchool } from './demo/seedDemoSchool';
import { startMetro } from './metro';
import { proxyToMetro } from './metroProxy';
import { drawOverview } from './pictures/overview';
import { photographRescue } from './pictures/rescue';
import { startDevServer } from './startDevServer';

const IMAGES = join(__dirname, '..', 'docs', 'images');

// The demo school takes this zone, and so the pictures show a school morning.
process.env.TZ = 'Europe/Rome';

function tomorrowMorning(): number {
  const day = new Date();
  day.setDate(day.getDate() + 1);
  return day.setHours(10, 40, 0);
}

async function remakeScreenshots(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'aidbell-screenshots-'));
  const server = await startDevServer({
    databasePath: join(folder, 'aidbell.sqlite'),
  });
  const browser = await chromium.launch(chromiumOptions());
  try {
    proxyToMetro(
      server,
      process.env.METRO_URL ?? (await startMetro({ lan: false }))
    );
    await seedDemoSchool(server);
    server.clock.set(tomorrowMorning());
    await photographRescue(browser, server, IMAGES);
    await drawOverview(browser, IMAGES);
  } finally {
    await browser.close();
    await server.close();
    rmSync(folder, { recursive: true });
  }
}

// Exiting is what stops the bundler.
void remakeScreenshots().then(() => process.exit());
