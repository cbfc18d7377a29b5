import type { TFunction } from 'i18next';
import type { CoverageDay, Span } from '@/contract/coverage';

function minutesOf(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function lengthOf({ start, end }: Span): number {
  return minutesOf(end) - minutesOf(start);
}

export function gapMinutes(days: CoverageDay[]): number {
  return days
    .flatMap(day => day.spans)
    .filter(span => span.state === 'gap')
    .reduce((sum, span) => sum + lengthOf(span), 0);
}

export function describeLength(total: number, t: TFunction): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [
    hours && t('coverage.hours', { hours }),
    minutes && t('coverage.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What the picture of a day says, for those who cannot see it. */
export function describeDay({ spans }: CoverageDay, t: TFunction): string {
  return spans
    .map(({ start, end, state }) =>
      t('coverage.span', { start, end, state: t(`coverage.state.${state}`) })
    )
    .join('. ');
}
