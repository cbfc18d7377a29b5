import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Calendar,
  enGB,
  it,
  registerTranslation,
  TimePicker,
} from 'react-native-paper-dates';
import { SPACE } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { LOCALES, pad } from '@/locales/format';

registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.it, it);

/** A calendar day such as 2027-07-02. */
type Day = string | null;

export interface DayRange {
  from: Day;
  to: Day;
}

type Props =
  | ({ kind: 'day'; min?: string } & FieldBinding<Day>)
  | ({ kind: 'range' } & FieldBinding<DayRange>)
  | ({ kind: 'time' } & FieldBinding<string>);

// The calendar works in the device's zone, so days go in and out as local noon.
function toDate(day: Day | undefined): Date | undefined {
  return day ? new Date(`${day}T12:00:00`) : undefined;
}

function toDay(date: Date | undefined): Day {
  return date
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(pad)
        .join('-')
    : null;
}

export default function Picker(props: Props): ReactElement {
  const { t } = useTranslation();
  const locale = LOCALES[useLanguage()];
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');

  // The picker has no way to name its two inputs for a screen reader.
  function nameInputs(clock: unknown): void {
    if (Platform.OS !== 'web' || !(clock instanceof HTMLElement)) return;
    const names = [t('common.hours'), t('common.minutes')];
    clock
      .querySelectorAll('input')
      .forEach((input, index) =>
        input.setAttribute('aria-label', names[index])
      );
  }

  if (props.kind === 'time') {
    const [hours, minutes] = props.value.split(':').map(Number);
    return (
      <View ref={nameInputs} style={styles.clock}>
        <TimePicker
          locale={locale}
          use24HourClock
          inputType="picker"
          focused={hand}
          hours={hours}
          minutes={minutes}
          onFocusInput={setHand}
          onChange={next => {
            if (next.focused) setHand(next.focused);
            // The dial calls midnight 24.
            props.onChange(`${pad(next.hours % 24)}:${pad(next.minutes % 60)}`);
          }}
        />
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      {props.kind === 'day' ? (
        <Calendar
          locale={locale}
          startWeekOnMonday
          mode="single"
          date={toDate(props.value)}
          validRange={{ startDate: toDate(props.min) }}
          onChange={({ date }) => props.onChange(toDay(date))}
        />
      ) : (
        <Calendar
          locale={locale}
          startWeekOnMonday
          mode="range"
          startDate={toDate(props.value.from)}
          endDate={toDate(props.value.to)}
          onChange={({ startDate, endDate }) =>
            props.onChange({ from: toDay(startDate), to: toDay(endDate) })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
  calendar: { flexBasis: 400, flexShrink: 1, marginHorizontal: -SPACE.lg },
});
