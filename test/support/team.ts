import { ringingAlerts } from '@/contract/rescueRules';
import { startWorld } from './world';

/** A head teacher, a teacher, two first aiders, an AED and a medicine officer. */
export async function startTeam(options?) {
  const world = await startWorld(options);
  const school = await world.createSchool();
  return {
    world,
    school,
    head: school.admin,
    teacher: await school.add('Teacher'),
    bea: await school.add('Bea', { roles: ['firstAid'] }),
    ben: await school.add('Ben', { roles: ['firstAid'] }),
    carla: await school.add('Carla', { roles: ['aed'] }),
    mia: await school.add('Mia', { roles: ['medicine'] }),
  };
}

/** Who a call-out alerted, by name: the latest one, unless told which. */
export function alerted(emergency, callOut = emergency.callOuts.at(-1)) {
  return emergency.alerts
    .filter(alert => alert.callOutId === callOut.id)
    .map(alert => alert.memberName)
    .sort();
}

export function states(emergency) {
  return Object.fromEntries(
    emergency.alerts.map(alert => [alert.memberName, alert.state])
  );
}

/** Whose devices ring now, by name. */
export function ringing(emergency) {
  const names = emergency.alerts
    .filter(alert => ringingAlerts(emergency, alert.memberId).length)
    .map(alert => alert.memberName);
  return [...new Set(names)].sort();
}

export function timeline(emergency) {
  return emergency.milestones.map(({ type, actorName }) =>
    actorName ? `${type} ${actorName}` : type
  );
}
