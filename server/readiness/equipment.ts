import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  EQUIPMENT_PER_SITE,
  type Equipment,
  type EquipmentRequest,
} from '@/contract/expiry';
import type { Member } from '@/contract/member';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { invalid, notFound } from '../http/refusal';
import { requireOpenSite } from '../sites/find';
import { expiryJudge } from './dated';

type EquipmentRow = Omit<Equipment, 'daysLeft' | 'standing'>;

const AT_OPEN_SITES = `
  SELECT equipment.id, siteId, sites.name AS siteName, kind, label, expiresOn
  FROM sites JOIN equipment ON siteId = sites.id
  WHERE schoolId = ? AND NOT archived`;

export function equipmentOf(ctx: ServerContext, schoolId: string): Equipment[] {
  const judge = expiryJudge(ctx, schoolId);
  return ctx.db
    .all<EquipmentRow>(
      `${AT_OPEN_SITES} ORDER BY expiresOn, equipment.rowid`,
      schoolId
    )
    .map(row => Object.assign(row, judge(row.expiresOn)));
}

export function findEquipment(
  ctx: ServerContext,
  schoolId: string,
  id: string
): Equipment {
  const row = ctx.db.get<EquipmentRow>(
    `${AT_OPEN_SITES} AND equipment.id = ?`,
    schoolId,
    id
  );
  if (!row) throw notFound();
  return { ...row, ...expiryJudge(ctx, schoolId)(row.expiresOn) };
}

/** Adds a piece of equipment, or changes the one given as `before`. */
export function saveEquipment(
  ctx: ServerContext,
  actor: Member,
  request: EquipmentRequest,
  before?: Equipment
): Equipment {
  const { db } = ctx;
  const id = before?.id ?? randomUUID();
  requireOpenSite(db, actor.schoolId, 'siteId', request.siteId);
  const { others } = db.get<{ others: number }>(
    'SELECT count(*) AS others FROM equipment WHERE siteId = ? AND id <> ?',
    request.siteId,
    id
  )!;
  if (others >= EQUIPMENT_PER_SITE) throw invalid({ siteId: 'tooMany' });

  db.run(
    `INSERT INTO equipment (id, siteId, kind, label, expiresOn)
     VALUES (@id, @siteId, @kind, @label, @expiresOn)
     ON CONFLICT DO UPDATE SET siteId = @siteId, kind = @kind, label = @label, expiresOn = @expiresOn`,
    { ...request, id }
  );
  const saved = findEquipment(ctx, actor.schoolId, id);
  if (!isDeepStrictEqual(saved, before)) {
    recordChange(ctx, actor, before ? 'equipmentEdited' : 'equipmentAdded', {
      subject: saved.siteName,
    });
  }
  return saved;
}

export function removeEquipment(
  ctx: ServerContext,
  actor: Member,
  id: string
): void {
  const { siteName } = findEquipment(ctx, actor.schoolId, id);
  ctx.db.run('DELETE FROM equipment WHERE id = ?', id);
  recordChange(ctx, actor, 'equipmentRemoved', { subject: siteName });
}
