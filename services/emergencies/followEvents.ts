import type { Alert } from '@/contract/emergency';
import type { AlertCreated } from '@/contract/events';
import type { Member } from '@/contract/member';
import type { LiveLink } from '../liveLink';
import type { Profile } from '../session/profile';
import type { Board } from './board';

/** Version 0 gives way to whatever the server says about the alert itself. */
function impliedAlert(event: AlertCreated, member: Member): Alert {
  return {
    id: event.callOutId,
    emergencyId: event.emergencyId,
    callOutId: event.callOutId,
    memberId: member.id,
    memberName: member.displayName,
    role: event.role,
    state: 'notified',
    updatedAt: event.emergency.createdAt ?? '',
    version: 0,
  };
}

export function followEvents(
  { events }: LiveLink,
  board: Board,
  profile: Profile
): void {
  events.on('alert.created', event => {
    const member = profile.member();
    const alerts = member ? [impliedAlert(event, member)] : [];
    board.takeSummary({ ...event.emergency, alerts });
  });
  events.on('emergency.updated', ({ emergency, milestones }) =>
    board.takeSummary({ ...emergency, milestones })
  );
  events.on('alert.updated', ({ emergencyId, alerts }) =>
    board.takeLists(emergencyId, { alerts })
  );
  events.on('step.added', ({ emergencyId, step }) =>
    board.takeLists(emergencyId, { steps: [step] })
  );
}
