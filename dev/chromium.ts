import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    COMMANDS.flatMap(command =>
      folders.map(folder => join(folder, command))
    ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  return found;
}

/** The system's Chromium, allowed to sound an alarm without a click. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
