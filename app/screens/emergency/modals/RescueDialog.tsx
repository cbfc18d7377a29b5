import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { RescueProps } from '../hooks/useRescue';
import { AddStepDialog } from './AddStepDialog';
import { CloseDialog } from './CloseDialog';
import { MoreDialog } from './MoreDialog';
import { NoteDialog } from './NoteDialog';
import { OperatorDialog } from './OperatorDialog';

/** Whichever of the live screen's dialogs is open. */
export function RescueDialog({ rescue }: RescueProps): ReactElement | null {
  const { t } = useTranslation();
  const { dialog } = rescue;
  if (!dialog) return null;
  switch (dialog.kind) {
    case 'addStep':
      return <AddStepDialog rescue={rescue} />;
    case 'close':
      return <CloseDialog rescue={rescue} />;
    case 'correctNote':
      return <NoteDialog rescue={rescue} />;
    case 'operator':
      return <OperatorDialog rescue={rescue} />;
    case 'more':
      return <MoreDialog rescue={rescue} actions={dialog.actions} />;
    case 'confirm':
      return (
        <ConfirmDialog
          title={rescue.dialogTitle(dialog.choice.label)}
          message={dialog.choice.effect}
          confirmLabel={t('emergency.action.confirm')}
          cancelLabel={t('emergency.action.back')}
          danger={dialog.choice.tone === 'danger'}
          onConfirm={() => rescue.actions.mutateAsync(dialog.action)}
          onClose={() => rescue.show(null)}
        />
      );
  }
}
