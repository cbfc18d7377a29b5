import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './freePort';

/** Where a development build on a phone looks first. */
const USUAL_PORT = 8081;

/**
 * Starts Expo's bundler, which ends with this process, and answers with its
 * address once it has bundled the web app.
 */
export async function startMetro({ lan }: { lan: boolean }): Promise<string> {
  const port = await freePort(USUAL_PORT);
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      `--port=${port}`,
      lan ? '--lan' : '--localhost',
    ],
    {
      stdio: ['ignore', lan ? 'inherit' : 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    }
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', code => {
    process.exitCode = code ?? 0;
    process.kill(process.pid, 'SIGTERM');
  });

  const url = `http://127.0.0.1:${port}`;
  let page: Response | undefined;
  while (!(page = await fetch(url).catch(() => undefined))) await sleep(200);
  const bundle = (await page.text()).match(/src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (bundle) await (await fetch(url + bundle)).arrayBuffer();
  return url;
}
