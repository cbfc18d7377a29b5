import type { TFunction } from 'i18next';
import { STATE_ORDER, respondersOf } from '@/components/emergency/responders';
import { timelineEntries } from '@/components/emergency/timelineEntries';
import type { Emergency } from '@/contract/emergency';
import type { Membership } from '@/hooks/useMe';
import type { Format } from '@/locales/format';
import { reportFacts } from './reportFacts';

interface Printing {
  me: Membership;
  now: number;
  t: TFunction;
  format: Format;
}

const STYLE = `
  @page { size: A4; margin: 14mm }
  body { margin: 0; font: 10pt/1.3 system-ui, sans-serif; color: black; overflow-wrap: anywhere }
  h1 { margin: 0; padding-bottom: 6pt; font-size: 18pt; border-bottom: 2pt solid }
  h2 { margin: 12pt 0 4pt; font-size: 11pt }
  p, dd { margin: 0 }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt 12pt }
  dt, footer { font-size: 8pt; color: dimgray }
  dd, b { font-weight: 600 }
  table { width: 100%; border-collapse: collapse; font-size: inherit }
  td { padding: 0.2em 0.8em 0.2em 0; border-top: 0.5pt solid silver; vertical-align: top }
  td:nth-child(-n + 2) { width: 1%; white-space: nowrap; font-variant-numeric: tabular-nums }
  td:last-child { width: 22% }
  footer { margin-top: 12pt }`;

/** In points: what A4 leaves for the lists, and the width of their main column. */
const ROOM = { height: 470, width: 310 };

/** The largest type at which the lists fit the page, while it stays legible. */
function fittingSize(lines: string[]): number {
  const heightAt = (size: number): number =>
    lines.reduce(
      (sum, line) =>
        sum +
        size *
          (0.5 + 1.3 * Math.ceil((line.length * size * 0.55) / ROOM.width)),
      0
    );
  return [10, 9, 8, 7].find(size => heightAt(size) <= ROOM.height) ?? 6;
}

function tag(name: string, text: string | null): string {
  const escaped = (text ?? '').replace(
    /[&<>]/g,
    sign => `&#${sign.charCodeAt(0)};`
  );
  return `<${name}>${escaped}</${name}>`;
}

/** An emergency's report as one A4 page of HTML. */
export function printout(
  emergency: Emergency,
  { me, now, t, format }: Printing
): string {
  const { id, level, status, drill } = emergency;
  const title =
    t('log.detail.title') + (drill ? ` – ${t('common.drill')}` : '');
  const summary = [
    {
      label: t('log.column.level'),
      value: level && t(`vocabulary.level.${level}`),
    },
    { label: t('log.status'), value: t(`vocabulary.status.${status}`) },
    ...reportFacts(emergency, t, format),
  ];
  const entries = timelineEntries(emergency, t);
  const responders = respondersOf(emergency);
  const answers = STATE_ORDER.map(state => ({
    label: t(`vocabulary.alertState.${state}`),
    names: responders
      .filter(alert => alert.state === state)
      .map(alert => alert.memberName)
      .join(', '),
  })).filter(({ names }) => names);
  const size = fittingSize([
    ...entries.map(entry => `${entry.title} ${entry.detail}`),
    ...answers.map(({ names }) => names),
  ]);

  const rows = entries.map(entry =>
    [
      '<tr>',
      tag('td', format.time(entry.at)),
      tag(
        'td',
        `+${format.stopwatch(Date.parse(entry.at) - Date.parse(entries[0].at))}`
      ),
      `<td>${tag('b', entry.title)} ${tag('span', entry.detail)}</td>`,
      tag('td', entry.who),
      '</tr>',
    ].join('')
  );

  return [
    '<!doctype html><meta charset="utf-8">',
    tag('title', title),
    `<style>${STYLE}</style>`,
    tag('p', me.school.name),
    tag('h1', title),
    '<dl>',
    ...summary.map(
      ({ label, value }) => `<div>${tag('dt', label)}${tag('dd', value)}</div>`
    ),
    `</dl><main style="font-size: ${size}pt">`,
    tag('h2', t('emergency.timeline.title')),
    `<table>${rows.join('')}</table>`,
    answers.length ? tag('h2', t('emergency.responders.title')) : '',
    ...answers.map(
      ({ label, names }) =>
        `<p>${tag('b', `${label}:`)} ${tag('span', names)}</p>`
    ),
    '</main>',
    tag(
      'footer',
      t('log.printout.footer', {
        when: format.dateTime(now),
        name: me.member.displayName,
        zone: me.school.timeZone,
        id,
      })
    ),
  ].join('\n');
}
