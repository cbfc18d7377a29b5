import type { CallOut, Emergency } from '@/contract/emergency';
import { ringingAlerts } from '@/contract/rescueRules';
import type { AlertRole } from '@/contract/vocabulary';
import type { Board } from '../emergencies/board';
import type { Loader } from '../emergencies/loader';
import type { Profile } from '../session/profile';
import { createStore, type Readable } from '../store';

export interface RingingAlarm {
  /** The call-out's id: a later call for help is a new alarm. */
  key: string;
  emergency: Emergency;
  callOut: CallOut;
  role: AlertRole;
}

/** What rings follows from the server's state, never from a message arriving. */
export interface Ringing {
  alarms: Readable<RingingAlarm[]>;
  /** Quiets an alarm that cannot be answered, until the server is reached. */
  setAside(emergencyId: string): void;
}

function alarmsOf(emergency: Emergency, memberId: string): RingingAlarm[] {
  const alerts = ringingAlerts(emergency, memberId);
  return emergency.callOuts
    .flatMap(callOut =>
      alerts
        .filter(alert => alert.callOutId === callOut.id)
        .map(({ role }) => ({ key: callOut.id, emergency, callOut, role }))
    )
    .slice(0, 1);
}

export function createRinging(
  board: Board,
  loader: Loader,
  profile: Profile
): Ringing {
  const alarms = createStore<RingingAlarm[]>([]);
  const aside = new Set<string>();

  function update(): void {
    const memberId = profile.member()?.id ?? '';
    const all = board.active
      .get()
      .filter(({ id }) => !aside.has(id))
      .flatMap(emergency => alarmsOf(emergency, memberId));
    if (all.length === 0 && alarms.get().length === 0) return;
    const real = all.filter(({ emergency }) => !emergency.drill);
    alarms.set(real.length > 0 ? real : all);
  }

  board.active.subscribe(update);
  loader.state.subscribe(({ failure }) => {
    if (failure || aside.size === 0) return;
    aside.clear();
    update();
  });

  return {
    alarms,
    setAside(emergencyId) {
      aside.add(emergencyId);
      update();
      void loader.sync();
    },
  };
}
