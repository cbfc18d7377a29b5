import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { compileReport } from './compile';

export function reportRoutes(api: Api, ctx: ServerContext): void {
  api.on('GET /reports', ({ member, query }) =>
    compileReport(ctx, member, query)
  );

  api.on('POST /emergencies/:id/printouts', ({ member, params }) => {
    const emergency = ctx.rescues.read(params.id, member);
    if (emergency.visibility !== 'full') {
      throw new Refusal('forbidden', 'You cannot see this whole report.');
    }
    recordChange(ctx, member, 'reportPrinted', { emergencyId: emergency.id });
    return emergency;
  });
}
