import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { OperatorCard } from '@/components/emergency/OperatorCard';
import { Muted } from '@/components/Muted';
import type { RescueProps } from '../hooks/useRescue';

/** Opens with the dialer, so it is what the caller finds on their return. */
export function OperatorDialog({
  rescue: { emergency, can, show, start, dialogTitle },
}: RescueProps): ReactElement {
  const { t } = useTranslation();
  const close = (): void => show(null);

  function record(): void {
    start('record112');
    close();
  }

  return (
    <Dialog
      title={dialogTitle(t('emergency.call112.card'))}
      onClose={close}
      actions={
        <Button mode="text" onPress={close}>
          {t('emergency.action.back')}
        </Button>
      }
    >
      <OperatorCard siteId={emergency.siteId} note={emergency.note} />
      {can.record112 && (
        <>
          <Muted>{t('emergency.call112.didYouCall')}</Muted>
          <Button large icon="phone-check" onPress={record}>
            {t('vocabulary.step.called112')}
          </Button>
        </>
      )}
    </Dialog>
  );
}
