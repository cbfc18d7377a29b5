import type { Member } from '@/contract/member';
import type { Report, ReportFilter } from '@/contract/reports';
import { LEVELS } from '@/contract/vocabulary';
import type { ServerContext } from '../context';
import { searchFor, walkEntries } from '../log/entries';
import { MonthCounts } from './months';
import { Tally } from './tally';

export async function compileReport(
  ctx: ServerContext,
  reader: Member,
  filter: ReportFilter
): Promise<Report> {
  const search = searchFor(ctx, reader, filter);
  const whole = new Tally();
  const months = new MonthCounts(search.timeZone);
  const levels = new Map(LEVELS.map(level => [level, new Tally()]));
  const sites = new Map<string, { siteName: string; tally: Tally }>();
  let drills = 0;

  for await (const chunk of walkEntries(ctx.db, search)) {
    for (const entry of chunk) {
      if (entry.drill) {
        drills++;
        continue;
      }
      const { siteId, siteName } = entry;
      if (!sites.has(siteId))
        sites.set(siteId, { siteName, tally: new Tally() });
      sites.get(siteId)!.tally.add(entry);
      levels.get(entry.level)!.add(entry);
      months.add(entry.createdAt);
      whole.add(entry);
    }
  }

  return {
    ...whole.figures(),
    drills,
    byMonth: months.list(filter, ctx.clock.now()),
    bySite: [...sites]
      .map(([siteId, { siteName, tally }]) => ({
        siteId,
        siteName,
        ...tally.figures(),
      }))
      .sort((a, b) => b.count - a.count),
    byLevel: [...levels].map(([level, tally]) => ({
      level,
      ...tally.figures(),
    })),
  };
}
