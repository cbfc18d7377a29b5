import type { TFunction } from 'i18next';
import { toFailure } from '../api/failure';
import type { Message, NotificationResponse, Ringer } from '../device/types';
import type { Loader } from '../emergencies/loader';
import type { Session } from '../session/session';
import { createStore, type Store } from '../store';
import { messageAbout } from './wording';

export interface Responses {
  /** The emergency to show. It waits here until a screen takes it. */
  toOpen: Store<string | null>;
  /** Works with no screen mounted, and from a cold start. Never rejects. */
  respond(response: NotificationResponse): Promise<void>;
}

export function createResponses(
  session: Session,
  loader: Loader,
  ringer: Ringer,
  t: TFunction
): Responses {
  const toOpen = createStore<string | null>(null);

  function refusal(error: unknown, emergencyId: string): Message {
    const { code, emergency } = toFailure(error);
    if (!emergency) {
      const title = t('notifications.notSent.title');
      return { emergencyId, title, body: t('notifications.notSent.body') };
    }
    const title =
      code === 'taken'
        ? t('notifications.takenBy', { name: emergency.handlerName })
        : t('notifications.notNeeded');
    return messageAbout(t, emergencyId, emergency, title);
  }

  return {
    toOpen,
    async respond({ emergencyId: id, action }) {
      if (action !== 'decline') toOpen.set(id);
      await session.restore();
      const call = { params: { id } };
      try {
        if (action === 'accept') {
          const taken = await loader.call('POST /emergencies/:id/accept', call);
          ringer.nudge(messageAbout(t, id, taken, t('notifications.accepted')));
        } else if (action === 'decline') {
          await loader.call('POST /emergencies/:id/decline', call);
        } else {
          await loader.call('POST /emergencies/:id/seen', call);
        }
      } catch (error) {
        if (action !== 'open') ringer.nudge(refusal(error, id));
      }
    },
  };
}
