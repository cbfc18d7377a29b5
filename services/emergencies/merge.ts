import type { Alert, Emergency, EmergencySummary } from '@/contract/emergency';

export type Lists = Pick<Emergency, 'alerts' | 'steps' | 'milestones'>;

export const NO_LISTS: Lists = { alerts: [], steps: [], milestones: [] };

function mergeAlerts(known: Alert[], incoming: Alert[] = []): Alert[] {
  if (incoming.length === 0) return known;
  const alerts = new Map<string, Alert>();
  for (const alert of [...known, ...incoming]) {
    const key = `${alert.callOutId} ${alert.memberId}`;
    if (alert.version >= (alerts.get(key)?.version ?? 0))
      alerts.set(key, alert);
  }
  return [...alerts.values()];
}

function mergeEntries<Entry extends { id: string; createdAt: string }>(
  older: Entry[],
  newer: Entry[] = []
): Entry[] {
  if (newer.length === 0) return older;
  const replaced = new Set(newer.map(({ id }) => id));
  return [...older.filter(({ id }) => !replaced.has(id)), ...newer].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)
  );
}

export function mergeLists(older: Lists, newer: Partial<Lists>): Lists {
  return {
    alerts: mergeAlerts(older.alerts, newer.alerts),
    steps: mergeEntries(older.steps, newer.steps),
    milestones: mergeEntries(older.milestones, newer.milestones),
  };
}

/** Gives the same result in whichever order the two arrived. */
export function mergeEmergency(
  known: Emergency,
  update: EmergencySummary & Partial<Lists>
): Emergency {
  const incoming = { ...NO_LISTS, ...update };
  const [older, newer] =
    incoming.version < known.version ? [incoming, known] : [known, incoming];
  const mayKeepLists =
    newer.visibility === older.visibility || newer.visibility === 'full';
  return mayKeepLists ? { ...newer, ...mergeLists(older, newer) } : newer;
}
