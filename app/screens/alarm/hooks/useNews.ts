import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import type { NudgeKind } from '@/contract/push';
import { isUnanswered } from '@/contract/rescueRules';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useMe } from '@/hooks/useMe';
import { useNudge } from '@/hooks/useNudge';
import type { RingingAlarm } from '@/hooks/useRingingAlarms';

export interface News {
  key: string;
  emergencyId: string;
  /** `stopped`: an alarm fell silent without this person's answer. */
  kind: NudgeKind | 'stopped';
  /** Enough to say which one it was, once it has ended. */
  last: { siteName: string | null; note: string; drill: boolean };
}

/** The newest thing to tell this person, whichever screen they are on. */
export function useNews(
  alarms: RingingAlarm[]
): [News | undefined, (news: News) => void] {
  const { member } = useMe();
  const { emergencies } = useActiveEmergencies();
  const navigator = use(NavigationContainerRefContext);
  const [queue, setQueue] = useState<News[]>([]);
  const [rang, setRang] = useState(alarms);

  const tell = useCallback(
    (news: News) =>
      setQueue(all => [
        news,
        ...all.filter(old => old.emergencyId !== news.emergencyId),
      ]),
    []
  );

  function endedWithoutAnswer({
    key,
    emergency: { id },
  }: RingingAlarm): boolean {
    const now = emergencies.find(each => each.id === id);
    if (!now) return true;
    return (
      now.callOuts.some(
        call => call.id === key && !call.open && call.answeredById !== member.id
      ) &&
      now.alerts.some(
        alert =>
          alert.callOutId === key &&
          alert.memberId === member.id &&
          isUnanswered(alert)
      )
    );
  }

  // Decided while rendering, so no frame shows the screen below to a thumb.
  if (rang !== alarms) {
    setRang(alarms);
    const isRinging = (id: string): boolean =>
      alarms.some(({ emergency }) => emergency.id === id);
    for (const { key, emergency } of rang.filter(endedWithoutAnswer)) {
      tell({
        key,
        emergencyId: emergency.id,
        kind: 'stopped',
        last: emergency,
      });
    }
    const real = alarms.some(({ emergency }) => !emergency.drill);
    setQueue(all =>
      all.filter(
        news => !isRinging(news.emergencyId) && !(real && news.last.drill)
      )
    );
  }

  useNudge(
    useCallback(
      nudge => {
        const { emergencyId, kind } = nudge;
        const route = navigator?.getCurrentRoute();
        const params: { id?: string } = route?.params ?? {};
        // The live screen says all of this by itself.
        if (route?.name === 'Emergency' && params.id === emergencyId) return;
        tell({ key: nudge.id, emergencyId, kind, last: nudge });
      },
      [navigator, tell]
    )
  );

  const dismiss = (news: News): void =>
    setQueue(all => all.filter(old => old.emergencyId !== news.emergencyId));
  return [queue[0], dismiss];
}
