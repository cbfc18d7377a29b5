import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useMutation } from '@tanstack/react-query';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FailureNotice } from './FailureNotice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog closes once this succeeds, and shows why if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useMutation({
    mutationFn: async () => {
      await onConfirm();
      onClose();
    },
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button mode="text" onPress={onClose}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            tone={danger ? 'danger' : 'primary'}
            loading={confirm.isPending}
            onPress={confirm.mutate}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      <Text variant="bodyLarge">{message}</Text>
      {children}
      <FailureNotice error={confirm.error} />
    </Dialog>
  );
}
