import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Calendar,
  enGB,
  it,
  registerTranslation,
} from 'react-native-paper-dates';
import { SPACE } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { LOCALES, pad } from '@/locales/format';
import { Clock } from './Clock';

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
  const locale = LOCALES[useLanguage()];
  if (props.kind === 'time') return <Clock locale={locale} {...props} />;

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
  calendar: { flexBasis: 400, flexShrink: 1, marginHorizontal: -SPACE.lg },
});
