import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Call112Button } from '@/components/emergency/Call112Button';
import { OperatorCard } from '@/components/emergency/OperatorCard';
import { FailureNotice } from '@/components/FailureNotice';
import { Notice } from '@/components/Notice';
import { HoldButton } from '../components/HoldButton';
import type { CardReason, SosDraft } from '../hooks/useSosDraft';

interface Props {
  draft: SosDraft;
  reason: CardReason;
}

/** Says what became of the SOS, so that a call never passes for an alarm. */
function SosState({ draft, reason }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { wentOut, level, follow } = draft;
  if (wentOut) {
    return (
      <Notice
        tone="success"
        title={t('home.banner.wentOut')}
        action={{ label: t('emergency.open'), onPress: () => follow(wentOut) }}
      >
        {t('home.banner.wentOutDetail')}
      </Notice>
    );
  }
  if (reason.failed) {
    return (
      <>
        <Notice tone="danger" icon="wifi-off">
          {t('home.call.notQueued')}
        </Notice>
        <FailureNotice error={reason.refusal} />
      </>
    );
  }
  return level && <Notice tone="warning">{t('home.call.notSentYet')}</Notice>;
}

export function CallDialog({ draft, reason }: Props): ReactElement {
  const { t } = useTranslation();
  const failed = reason.failed && !draft.wentOut;
  const unsent = draft.level && !reason.failed && !draft.wentOut;
  const close = (): void => draft.showCard(null);
  return (
    <Dialog
      title={t(failed ? 'home.call.offline' : 'emergency.call112.card')}
      onClose={close}
      actions={
        <>
          {unsent && (
            <View style={styles.hold}>
              <HoldButton draft={draft} />
            </View>
          )}
          <Button mode="text" onPress={close}>
            {t('emergency.action.back')}
          </Button>
        </>
      }
    >
      <SosState draft={draft} reason={reason} />
      <Call112Button urgent={failed} large={failed} />
      <OperatorCard siteId={draft.siteId} note={draft.note} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hold: { width: '100%' } });
