import type { TFunction } from 'i18next';
import type { Change, ChangeAction } from '@/contract/privacy';
import type { Role } from '@/contract/vocabulary';
import type { Format } from '@/locales/format';

const MAY_BE_EMPTIED: ChangeAction[] = ['rolesSet', 'shiftsSet'];

function describeValues(
  { action, subject, values }: Change,
  t: TFunction,
  format: Format
): string {
  if (subject && !values.length && MAY_BE_EMPTIED.includes(action))
    return t('common.none');
  if (action === 'rolesSet')
    return values
      .map(role => t(`vocabulary.roleShort.${role as Role}`))
      .join(', ');
  if (action === 'logExported')
    return values
      .map(day => (day ? format.calendarDate(day) : '…'))
      .join(' – ');
  return values.join(', ');
}

export function describeChange(
  change: Change,
  t: TFunction,
  format: Format
): string {
  const count = change.count ?? 0;
  const people = t('privacy.changes.people', { count });
  const action = t(`privacy.action.${change.action}`, {
    subject: change.subject ?? people,
    people,
    count,
  });
  const values = describeValues(change, t, format);
  return values ? `${action}: ${values}` : action;
}
