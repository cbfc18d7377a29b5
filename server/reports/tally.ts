import type { Figures, ResponseTimes } from '@/contract/reports';
import { secondsTo, type Entry } from '../log/entries';

/** Counts each distinct number of seconds, so no long list is ever sorted. */
class Times {
  private readonly counts = new Map<number, number>();
  private total = 0;

  add(seconds: number | null): void {
    if (seconds === null) return;
    this.counts.set(seconds, (this.counts.get(seconds) ?? 0) + 1);
    this.total++;
  }

  summary(): ResponseTimes {
    if (!this.total) return { count: 0, median: null, p90: null };
    const values = Float64Array.from(this.counts.keys()).sort();

    const valueAt = (rank: number): number => {
      let passed = 0;
      return values.find(value => (passed += this.counts.get(value)!) > rank)!;
    };
    // Interpolated as a spreadsheet's PERCENTILE is, so the export agrees.
    const percentile = (share: number): number => {
      const rank = (this.total - 1) * share;
      const below = valueAt(Math.floor(rank));
      return Math.round(
        below + (valueAt(Math.ceil(rank)) - below) * (rank % 1)
      );
    };
    return { count: this.total, median: percentile(0.5), p90: percentile(0.9) };
  }
}

export class Tally {
  private readonly counts = { count: 0, cancelled: 0, escalated: 0 };
  private readonly toAccept = new Times();
  private readonly toArrive = new Times();

  add(entry: Entry): void {
    this.counts.count++;
    if (entry.status === 'cancelled') this.counts.cancelled++;
    if (entry.escalatedAt !== null) this.counts.escalated++;
    this.toAccept.add(secondsTo(entry, entry.acceptedAt));
    this.toArrive.add(secondsTo(entry, entry.arrivedAt));
  }

  figures(): Figures {
    return {
      ...this.counts,
      toAccept: this.toAccept.summary(),
      toArrive: this.toArrive.summary(),
    };
  }
}
