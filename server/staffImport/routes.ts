import { altersStaff, type ImportProblem } from '@/contract/staffImport';
import { activeMember } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { announceStaffChange } from '../schools/announce';
import { applyImport } from './apply';
import { planImport } from './plan';
import { readEntries } from './readEntries';

function refuse([first, ...others]: ImportProblem[]): Refusal {
  const place = first.row ? `Row ${first.row}: ` : '';
  const rest = others.length ? ` A preview lists ${others.length} more.` : '';
  return new Refusal(
    'invalid',
    `Nothing was imported. ${place}${first.message}${rest}`,
    { fields: { body: 'invalid' } }
  );
}

export function staffImportRoutes(api: Api, ctx: ServerContext): void {
  api.on('POST /members/import', async ({ userId, member, body, query }) => {
    const list = await readEntries(body);
    const { rows, problems } = await planImport(ctx.db, member.schoolId, list);

    // Other calls ran while the file was read.
    const actor = activeMember(ctx.db, userId);
    if (actor?.id !== member.id || !actor.isAdmin) {
      throw new Refusal('forbidden', 'You are no longer an administrator.');
    }

    if (!query.preview) {
      if (problems.length) throw refuse(problems);
      const due = rows.filter(({ shown }) => altersStaff(shown));
      if (due.length) applyImport(ctx, actor, due);
      announceStaffChange(
        ctx,
        actor.schoolId,
        due.flatMap(({ person }) => person?.id ?? [])
      );
    }
    return {
      rows: rows.map(({ shown }) => shown),
      problems,
      ignoredColumns: list.ignoredColumns,
    };
  });
}
