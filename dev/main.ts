import { seedDemoSchool } from './demo/seedDemoSchool';
import { startMetro } from './metro';
import { proxyToMetro } from './metroProxy';
import { pageRoutes } from './page/routes';
import { exitWith, runDevServer } from './runDevServer';

async function main(): Promise<void> {
  const server = await runDevServer('data/dev.sqlite');
  console.log('Preparing the app. The first time takes a minute or two.');
  const [metroUrl] = await Promise.all([
    process.env.METRO_URL ??
      startMetro({ lan: process.env.HOST === '0.0.0.0' }),
    seedDemoSchool(server),
  ]);
  server.pages.use(pageRoutes(server));
  proxyToMetro(server, metroUrl);
  console.log(`\nAidbell is ready. Open ${server.context.publicUrl()}`);
  console.log('Ctrl-C stops it.');
}

main().catch(exitWith);
