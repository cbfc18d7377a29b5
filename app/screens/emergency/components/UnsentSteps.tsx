import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconAction } from '@/components/IconAction';
import { isConnectionFailure } from '@/hooks/failure';
import { useFailureText } from '@/hooks/useFailureText';
import { useSettled } from '@/hooks/useSettled';
import type { StepOutbox } from '../hooks/useStepOutbox';
import { Line } from './Line';

/** Shows only for a slow step, or the screen would jump with every quick one. */
function Sending({ title }: { title: string }): ReactElement | null {
  return useSettled() ? (
    <Line icon="progress-upload" tone="neutral" title={title} />
  ) : null;
}

export function UnsentSteps({ outbox }: { outbox: StepOutbox }): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [discarding, setDiscarding] = useState<string | null>(null);
  return (
    <>
      {outbox.unsent.map(({ step, failure }) => {
        const named = { step: t(`vocabulary.step.${step.type}`) };
        if (!failure)
          return (
            <Sending
              key={step.requestId}
              title={t('emergency.step.sending', named)}
            />
          );
        return (
          <View key={step.requestId} style={styles.row}>
            <View style={styles.fill}>
              <Line
                icon="alert-circle"
                tone="danger"
                title={t('emergency.step.notSent', named)}
                detail={[
                  step.text,
                  isConnectionFailure(failure)
                    ? t('common.offline')
                    : failureText(failure),
                ]
                  .filter(Boolean)
                  .join('\n')}
                action={{
                  label: t('emergency.step.retry'),
                  onPress: () => outbox.send(step),
                }}
              />
            </View>
            <IconAction
              icon="delete-outline"
              label={t('emergency.step.discard')}
              onPress={() => setDiscarding(step.requestId)}
            />
          </View>
        );
      })}
      {discarding && (
        <ConfirmDialog
          danger
          title={t('emergency.step.discardQuestion')}
          message={t('emergency.step.discardEffect')}
          confirmLabel={t('emergency.step.discard')}
          onConfirm={() => outbox.discard(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
