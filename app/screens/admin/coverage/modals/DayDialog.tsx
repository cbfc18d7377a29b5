import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useOpenSection } from '@/app/routes/useOpenSection';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Muted } from '@/components/Muted';
import { SPACE } from '@/constants/theme';
import type { CoverageDay } from '@/contract/coverage';
import type { Role } from '@/contract/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { someNames } from '../../readiness/someNames';
import { Stretch } from '../components/Stretch';

interface Props {
  role: Role;
  day: CoverageDay;
  onClose: () => void;
}

export function DayDialog({ role, day, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSection = useOpenSection();

  return (
    <Dialog
      title={t(`vocabulary.roleShort.${role}`)}
      onClose={onClose}
      actions={
        <>
          <Button mode="text" onPress={() => openSection('shifts')}>
            {t('coverage.editShifts')}
          </Button>
          <Button onPress={onClose}>{t('common.close')}</Button>
        </>
      }
    >
      <Muted variant="bodyLarge">
        {format.weekday(day.weekday, 'long')} {format.calendarDate(day.date)}
      </Muted>
      {day.spans.map(({ start, end, state, names, count }) => (
        <View key={start} accessible style={styles.span}>
          <Stretch state={state} />
          <View style={styles.text}>
            <Text variant="titleSmall">
              {start}–{end}
            </Text>
            <Muted>
              {count ? someNames(names, count) : t(`coverage.state.${state}`)}
            </Muted>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  span: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
});
