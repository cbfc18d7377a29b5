import { DateTime } from 'luxon';
import type { Period } from '@/contract/log';
import type { Report } from '@/contract/reports';

/** Counts by the school's calendar months, from instants given newest first. */
export class MonthCounts {
  private readonly counts = new Map<number, number>();
  private readonly zone: string;
  private oldest = Infinity;

  constructor(zone: string) {
    this.zone = zone;
  }

  private monthOf(moment: number | string): DateTime {
    const { zone } = this;
    const local =
      typeof moment === 'string'
        ? DateTime.fromISO(moment, { zone })
        : DateTime.fromMillis(moment, { zone });
    return local.startOf('month');
  }

  add(instant: number): void {
    if (instant < this.oldest) this.oldest = this.monthOf(instant).toMillis();
    this.counts.set(this.oldest, (this.counts.get(this.oldest) ?? 0) + 1);
  }

  /**
   * The period's months up to now, empty ones included. It goes back a year, or
   * to the first emergency if that is earlier.
   */
  list({ from, to }: Period, now: number): Report['byMonth'] {
    const last = DateTime.min(this.monthOf(now), this.monthOf(to ?? now));
    const first = Math.max(
      from ? this.monthOf(from).toMillis() : 0,
      Math.min(this.oldest, last.minus({ months: 11 }).toMillis())
    );
    const months: Report['byMonth'] = [];
    for (
      let month = last;
      month.toMillis() >= first;
      month = month.minus({ months: 1 }).startOf('month')
    ) {
      months.unshift({
        month: month.toFormat('yyyy-MM'),
        count: this.counts.get(month.toMillis()) ?? 0,
      });
    }
    return months;
  }
}
