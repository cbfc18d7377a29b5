import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { calendarDate } from '@/contract/fields';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useServerNow } from '@/hooks/useServerNow';
import { ChoiceChips } from './ChoiceChips';
import { DateField } from './DateField';
import { FormDialog } from './FormDialog';

const ENDS = ['tomorrow', 'date', 'never'] as const;
type End = (typeof ENDS)[number];

const schema = z.object({ end: z.enum(ENDS), doNotDisturbUntil: calendarDate });

function dayAfter(day: string): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + 1);
  return date.toISOString().slice(0, 10);
}

export function DoNotDisturbEndDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const until = useMe().member.doNotDisturbUntil;
  const update = useApiCommand('PATCH /me');
  const tomorrow = dayAfter(format.day(useServerNow(60_000)));
  const initial: { end: End; doNotDisturbUntil: string | null } = {
    end: until ? 'date' : 'tomorrow',
    doNotDisturbUntil: until ? format.day(until) : tomorrow,
  };
  return (
    <FormDialog
      title={t('settings.dnd.label')}
      schema={schema}
      initial={initial}
      onSubmit={({ end, doNotDisturbUntil: date }) =>
        update.mutateAsync({
          body: {
            doNotDisturb: true,
            doNotDisturbUntil: { tomorrow, date, never: null }[end],
          },
        })
      }
      onClose={onClose}
    >
      {form => (
        <>
          <ChoiceChips
            label={t('settings.dnd.howLong')}
            options={ENDS.map(value => ({
              value,
              label: t(`settings.dnd.ends.${value}`),
            }))}
            {...form.field('end')}
          />
          {form.values.end === 'date' && (
            <DateField
              label={t('settings.dnd.backOn')}
              hint={t('settings.dnd.backOnHint')}
              min={tomorrow}
              {...form.field('doNotDisturbUntil')}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
