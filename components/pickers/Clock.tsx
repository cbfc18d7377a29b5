import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { TimePicker } from 'react-native-paper-dates';
import { useAppTheme } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { pad } from '@/locales/format';

export function Clock({
  locale,
  value,
  onChange,
}: FieldBinding<string> & { locale: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  // The dial has a fixed size, so its numbers overlap in large text.
  const inputType = useIsNarrow() ? 'keyboard' : 'picker';
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const [hours, minutes] = value.split(':').map(Number);
  // The hand passes behind the inner hours, which must stay readable.
  const colors = {
    ...theme.colors,
    primary: theme.colors.inversePrimary,
    onPrimary: theme.colors.onSurface,
  };

  // The picker's two inputs have no name, and lose their selection on focus.
  function mendInputs(clock: unknown): void {
    if (Platform.OS !== 'web' || !(clock instanceof HTMLElement)) return;
    const names = [t('common.hours'), t('common.minutes')];
    clock.querySelectorAll('input').forEach((input, index) => {
      input.ariaLabel = names[index];
      input.onkeyup = ({ key }) => key === 'Tab' && input.select();
    });
  }

  return (
    <ThemeProvider theme={{ ...theme, colors }}>
      <View ref={mendInputs} style={styles.clock}>
        <TimePicker
          locale={locale}
          use24HourClock
          inputType={inputType}
          focused={hand}
          hours={hours}
          minutes={minutes}
          onFocusInput={setHand}
          onChange={next => {
            if (next.focused) setHand(next.focused);
            // The picker can call midnight 24.
            onChange(`${pad(next.hours % 24)}:${pad(next.minutes % 60)}`);
          }}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ clock: { alignItems: 'center' } });
