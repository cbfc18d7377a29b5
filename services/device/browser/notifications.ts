import { WEB_APP_URL } from '@/constants/configuration';
import { createTurns } from '../../turns';
import type { AlarmMessage, Message, NotificationResponse } from '../types';
import { startServiceWorker } from './serviceWorker';

type Kind = 'alarm' | 'nudge' | 'warning';

interface SystemNotifications {
  onResponse(listener: (response: NotificationResponse) => void): void;
  /** Replaces all those of that kind. */
  show(kind: Kind, messages: (Message & Partial<AlarmMessage>)[]): void;
}

export function notificationPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

/** Mobile browsers show notifications only through a service worker. */
export function createSystemNotifications(): SystemNotifications {
  const registering = startServiceWorker();
  const inTurn = createTurns();

  return {
    onResponse: listener =>
      navigator.serviceWorker?.addEventListener('message', ({ data }) =>
        listener(data)
      ),
    show: (kind, messages) =>
      inTurn(async () => {
        const worker = await registering;
        if (!worker || notificationPermission() !== 'granted') return;
        for (const shown of await worker.getNotifications()) {
          if (shown.tag.startsWith(kind)) shown.close();
        }
        for (const { key, title, body, emergencyId, actions } of messages) {
          const options = {
            tag: `${kind} ${key ?? ''}`,
            body,
            icon: `${WEB_APP_URL}/icon-192.png`,
            requireInteraction: kind !== 'nudge',
            data: { emergencyId },
            actions: actions?.map(({ id, title }) => ({ action: id, title })),
          };
          await worker.showNotification(title, options);
        }
      }),
  };
}
