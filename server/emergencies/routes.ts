import type { Emergency } from '@/contract/emergency';
import type { Member } from '@/contract/member';
import type { ServerContext } from '../context';
import { iso } from '../database/instants';
import type { Api } from '../http/api';
import { notFound } from '../http/refusal';
import type { Draft } from './draft';
import { accept, comeToo, decline, takeJob, takeOver } from './rules/answers';
import { callForHelp, needNoHelp } from './rules/calls';
import {
  addStep,
  cancel,
  close,
  correctNote,
  giveAllClear,
  recordAedArrival,
} from './rules/report';
import { activeIds, idOfRequest } from './sql';

interface Action<Body> {
  member: Member;
  params: { id: string };
  body: Body;
}

export function emergencyRoutes(
  api: Api,
  { db, clock, rescues }: ServerContext
): void {
  function by<Body>(
    rule: (draft: Draft, member: Member, body: Body) => void
  ): (action: Action<Body>) => Promise<Emergency> {
    return ({ member, params, body }) =>
      rescues.act(params.id, member, draft => rule(draft, member, body));
  }

  api.on('POST /emergencies', ({ member, body }) =>
    rescues.raise(member, body)
  );
  api.on('POST /emergencies/:id/seen', ({ member, params }) =>
    rescues.see(params.id, member)
  );
  api.on('POST /emergencies/:id/accept', by(accept));
  api.on('POST /emergencies/:id/decline', by(decline));
  api.on('POST /emergencies/:id/coming', by(comeToo));
  api.on('POST /emergencies/:id/take-over', by(takeOver));
  api.on('POST /emergencies/:id/no-help-needed', by(needNoHelp));
  api.on('POST /emergencies/:id/call-outs', by(callForHelp));
  api.on('POST /emergencies/:id/jobs', by(takeJob));
  api.on('POST /emergencies/:id/aed-arrived', by(recordAedArrival));
  api.on('POST /emergencies/:id/steps', by(addStep));
  api.on('POST /emergencies/:id/all-clear', by(giveAllClear));
  api.on('POST /emergencies/:id/cancel', by(cancel));
  api.on('POST /emergencies/:id/close', by(close));
  api.on('PATCH /emergencies/:id', by(correctNote));

  api.on('GET /emergencies', ({ member }) => ({
    rows: activeIds(db, member.schoolId).map(id => rescues.read(id, member)),
    serverTime: iso(clock.now()),
  }));
  api.on('GET /emergencies/:id', ({ member, params }) =>
    rescues.read(params.id, member)
  );
  api.on('GET /sos-requests/:requestId', ({ member, params }) => {
    const id = idOfRequest(db, member.id, params.requestId);
    if (!id) throw notFound();
    return rescues.read(id, member);
  });
}
