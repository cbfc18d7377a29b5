import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

interface ShiftStatus {
  title: string;
  subtitle: string;
}

export function useShiftStatus(): ShiftStatus {
  const { t } = useTranslation();
  const format = useFormat();
  const { school, shifts, duty } = useMe();
  const present = shifts.filter(({ id }) => duty.shiftIds.includes(id));
  const [shift] = present;

  if (shift) {
    const names = present.map(({ name }) => name).join(', ');
    const ends = present.length === 1 && duty.changesAt;
    return {
      title: t('home.shift.on'),
      subtitle: ends
        ? t('home.shift.until', { shift: names, time: shift.end })
        : names,
    };
  }
  return duty.changesAt
    ? {
        title: t('home.shift.off'),
        subtitle: t('home.shift.next', {
          when: format.dateTime(duty.changesAt),
        }),
      }
    : { title: t('home.shift.none'), subtitle: school.name };
}
