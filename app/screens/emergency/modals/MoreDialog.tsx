import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconCard } from '@/components/IconCard';
import { SPACE } from '@/constants/theme';
import type { RescueAction } from '@/contract/rescueRules';
import type { RescueProps } from '../hooks/useRescue';

export function MoreDialog({
  rescue: { choices, show, start, dialogTitle },
  actions,
}: RescueProps & { actions: RescueAction[] }): ReactElement {
  const { t } = useTranslation();
  const close = (): void => show(null);
  return (
    <Dialog
      title={dialogTitle(t('emergency.action.more'))}
      onClose={close}
      actions={
        <Button mode="text" onPress={close}>
          {t('emergency.action.back')}
        </Button>
      }
    >
      <View style={styles.list}>
        {choices
          .filter(({ action }) => actions.includes(action))
          .map(({ action, icon, tone, label, effect }) => (
            <IconCard
              key={action}
              icon={icon}
              tone={tone}
              title={label}
              subtitle={effect}
              onPress={() => start(action)}
            />
          ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
