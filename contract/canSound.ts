import type { DevicePlatform, DeviceProblem } from './vocabulary';

/** A browser rings through the page; a phone through its notifications. */
export function canSound(device: {
  platform: DevicePlatform;
  problems: DeviceProblem[];
}): boolean {
  const silencing: DeviceProblem[] =
    device.platform === 'web'
      ? ['soundBlocked']
      : ['permission', 'channelMuted', 'soundBlocked'];
  return !device.problems.some(problem => silencing.includes(problem));
}
