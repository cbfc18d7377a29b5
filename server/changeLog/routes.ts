import type { Change } from '@/contract/privacy';
import type { ServerContext } from '../context';
import { iso } from '../database/instants';
import type { Api } from '../http/api';

const PAGE_SIZE = 50;

type ChangeRow = Omit<Change, 'values' | 'createdAt'> & {
  newValues: string;
  createdAt: number;
};

export function changeLogRoutes(api: Api, { db }: ServerContext): void {
  api.on('GET /changes', ({ member, query }) => {
    const found = db.all<ChangeRow>(
      `SELECT id, action, actorName, subject, newValues, count, emergencyId, createdAt
       FROM changes WHERE schoolId = ? AND id < ?
       ORDER BY id DESC LIMIT ${PAGE_SIZE + 1}`,
      member.schoolId,
      Number(query.cursor ?? Number.MAX_SAFE_INTEGER)
    );
    return {
      rows: found.slice(0, PAGE_SIZE).map(({ newValues, ...row }) => ({
        ...row,
        values: JSON.parse(newValues) as string[],
        createdAt: iso(row.createdAt),
      })),
      nextCursor:
        found.length > PAGE_SIZE ? String(found[PAGE_SIZE - 1].id) : null,
    };
  });
}
