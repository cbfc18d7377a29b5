import { test as base, expect } from '@playwright/test';
import { createWindows, type Windows } from './windows';
import { startWorld, type World } from './world';

export { expect };
export { expectAccessible } from './accessibility';
export { holdUntilVisible } from './hold';
export type { World };

export const test = base.extend<{ windows: Windows; world: World }>({
  windows: async ({ browser }, provide) => {
    const windows = createWindows(browser);
    await provide(windows);
    await windows.closeAll();
    expect(windows.complaints, 'the console and the network log').toEqual([]);
  },
  world: async ({ windows }, provide) => {
    const world = await startWorld(windows);
    await provide(world);
    await windows.closeAll();
    await world.end();
  },
});
