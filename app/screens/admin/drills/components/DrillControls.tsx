import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Timer } from '@/components/emergency/Timer';
import { SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { allowedActions } from '@/contract/rescueRules';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import { useMe } from '@/hooks/useMe';

export function DrillControls({ drill }: { drill: Emergency }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [ending, setEnding] = useState(false);
  const may = allowedActions(drill, useMe().member);
  const cancel = useEmergencyCommand('POST /emergencies/:id/cancel');
  const close = useEmergencyCommand('POST /emergencies/:id/close');
  const params = { id: drill.id };

  return (
    <View style={styles.controls}>
      <Timer emergency={drill} />
      <Button
        mode="outlined"
        onPress={() => navigation.navigate('Emergency', params)}
        style={styles.button}
      >
        {t('drills.openLive')}
      </Button>
      {(may.cancel || may.close) && (
        <Button onPress={() => setEnding(true)} style={styles.button}>
          {t('drills.end.action')}
        </Button>
      )}
      {ending && (
        <ConfirmDialog
          title={t('drills.end.title')}
          message={t('drills.end.message')}
          confirmLabel={t('drills.end.action')}
          onConfirm={() =>
            may.cancel
              ? cancel.mutateAsync({ params })
              : close.mutateAsync({ params, body: { outcome: 'other' } })
          }
          onClose={() => setEnding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  button: { flexGrow: 1 },
});
