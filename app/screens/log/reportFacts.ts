import type { TFunction } from 'i18next';
import type { Emergency } from '@/contract/emergency';
import type { Format } from '@/locales/format';

/** What heads a report, on screen and on paper. */
export function reportFacts(
  emergency: Emergency,
  t: TFunction,
  format: Format
): { label: string; value: string }[] {
  const { createdAt, outcome, steps } = emergency;
  const arrival = steps.find(({ type }) => type === 'arrived');
  const timeTo = (moment: string | null = null): string | null =>
    createdAt &&
    moment &&
    format.duration(Date.parse(moment) - Date.parse(createdAt));

  const facts: [label: string, value: string | null][] = [
    [t('log.detail.raised'), createdAt && format.dateTime(createdAt)],
    [t('log.detail.raisedBy'), emergency.requesterName],
    [t('log.column.site'), emergency.siteName],
    [t('log.detail.place'), emergency.note],
    [t('log.column.handler'), emergency.handlerName],
    [t('log.column.outcome'), outcome && t(`vocabulary.outcome.${outcome}`)],
    [t('reports.toAccept'), timeTo(emergency.acceptedAt)],
    [t('reports.toArrive'), timeTo(arrival?.createdAt)],
    [t('log.column.duration'), timeTo(emergency.closedAt)],
  ];
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
