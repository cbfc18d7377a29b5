import { createChannel } from '../../store';
import { problemsAmong } from '../problems';
import type { Checkup } from '../types';
import { notificationPermission } from './notifications';
import type { Speaker } from './speaker';

export function createBrowserCheckup(speaker: Speaker): Checkup {
  const changes = createChannel();
  const changed = (): void => changes.emit();
  speaker.blocked.subscribe(changed);
  navigator.permissions
    ?.query({ name: 'notifications' })
    .then(status => status.addEventListener('change', changed))
    // Where this is missing, a return to the tab still checks again.
    .catch(() => {});

  return {
    openSystemSettings: null,
    onChange: changes.subscribe,
    problems: async () =>
      problemsAmong({
        permission: notificationPermission() !== 'granted',
        soundBlocked: speaker.blocked.get(),
      }),
    async remedy(problem) {
      speaker.unblock();
      if (problem === 'soundBlocked') return true;
      if (notificationPermission() === 'denied') return false;
      return (await Notification.requestPermission()) !== 'denied';
    },
  };
}
