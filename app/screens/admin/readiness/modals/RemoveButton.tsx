import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSnackbar } from '@/contexts/SnackbarContext';

interface Props {
  remove: () => Promise<unknown>;
  onRemoved: () => void;
}

export function RemoveButton({ remove, onRemoved }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button mode="text" tone="danger" onPress={() => setAsking(true)}>
        {t('common.remove')}
      </Button>
      {asking && (
        <ConfirmDialog
          danger
          title={t('readiness.dates.removeTitle')}
          message={t('readiness.dates.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={async () => {
            await remove();
            say(t('readiness.dates.removed'));
            onRemoved();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
