import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/IconAction';
import { Muted } from '@/components/Muted';
import { Title } from '@/components/Title';
import { SPACE, TARGET } from '@/constants/theme';
import type { RescueProps } from '../hooks/useRescue';

export function Place({ rescue }: RescueProps): ReactElement {
  const { t } = useTranslation();
  const { siteName, note } = rescue.emergency;
  return (
    <View style={styles.place}>
      <View style={styles.words}>
        <Title
          variant={note.length > 24 ? 'titleMedium' : 'titleLarge'}
          style={styles.note}
        >
          {note || siteName}
        </Title>
        {note ? <Muted>{siteName}</Muted> : null}
      </View>
      {rescue.can.correctNote && (
        <IconAction
          icon="pencil"
          label={t('emergency.note.correct')}
          onPress={() => rescue.start('correctNote')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  words: { flex: 1 },
  note: { letterSpacing: 0 },
});
