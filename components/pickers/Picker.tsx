import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Calendar,
  enGB,
  it,
  registerTranslation,
} from 'react-native-paper-dates';
import { SPACE } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { LOCALES } from '@/locales/format';
import { FieldFrame } from '../FieldFrame';
import { Clock } from './Clock';
import { DayInput } from './DayInput';
import { toDate, toDay, type Day, type DayRange } from './days';

registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.it, it);

type Props =
  | ({ kind: 'day'; min?: string } & FieldBinding<Day>)
  | ({ kind: 'range' } & FieldBinding<DayRange>)
  | ({ kind: 'time' } & FieldBinding<string>);

/** The calendar's months never end, so Tab stops only where it scrolls. */
function skipDaysOnTab(calendar: unknown): (() => void) | undefined {
  if (Platform.OS !== 'web' || !(calendar instanceof HTMLElement))
    return undefined;
  const skip = (): void => {
    for (const part of calendar.querySelectorAll<HTMLElement>('*')) {
      const scrolls =
        part.tagName === 'DIV' && getComputedStyle(part).overflowY === 'auto';
      if (scrolls) part.tabIndex = 0;
      else if (part.tabIndex === 0) part.tabIndex = -1;
    }
  };
  const observer = new MutationObserver(skip);
  observer.observe(calendar, { childList: true, subtree: true });
  skip();
  return () => observer.disconnect();
}

export default function Picker(props: Props): ReactElement {
  const { t } = useTranslation();
  const locale = LOCALES[useLanguage()];
  const { error, onSubmit } = props;

  const layOut = (inputs: ReactNode, calendar: ReactNode): ReactElement => (
    <View style={styles.picker}>
      <FieldFrame error={error}>
        <View style={styles.inputs}>{inputs}</View>
      </FieldFrame>
      <View ref={skipDaysOnTab} style={styles.calendar}>
        {calendar}
      </View>
    </View>
  );

  switch (props.kind) {
    case 'time':
      return <Clock locale={locale} {...props} />;
    case 'day':
      return layOut(
        <DayInput
          label={t('common.date')}
          value={props.value}
          onChange={props.onChange}
          onSubmit={onSubmit}
        />,
        <Calendar
          // It turns to the month that was typed.
          key={toDay(toDate(props.value))?.slice(0, 7)}
          locale={locale}
          startWeekOnMonday
          mode="single"
          date={toDate(props.value)}
          validRange={{ startDate: toDate(props.min) }}
          onChange={({ date }) => props.onChange(toDay(date))}
        />
      );
    case 'range':
      return layOut(
        (['from', 'to'] as const).map(end => (
          <DayInput
            key={end}
            label={t(`common.range.${end}`)}
            value={props.value[end]}
            onChange={day => props.onChange({ ...props.value, [end]: day })}
            onSubmit={onSubmit}
          />
        )),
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
      );
  }
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  calendar: {
    height: 428,
    marginTop: SPACE.xs,
    flexShrink: 1,
    marginHorizontal: -SPACE.lg,
  },
});
