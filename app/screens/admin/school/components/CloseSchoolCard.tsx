import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconCard } from '@/components/IconCard';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useMe } from '@/hooks/useMe';
import { useOffice } from '@/hooks/useOffice';

/** Renders only for a school's sole member. */
export function CloseSchoolCard(): ReactElement | null {
  const { t } = useTranslation();
  const { school } = useMe();
  const staffCount = useOffice().data?.staff.length;
  const closeSchool = useApiCommand('DELETE /school');
  const [isConfirming, setIsConfirming] = useState(false);
  if (staffCount !== 1) return null;
  return (
    <>
      <IconCard
        icon="door-closed"
        tone="neutral"
        title={t('school.close.action')}
        subtitle={t('school.close.help')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          danger
          title={t('school.close.title', { name: school.name })}
          message={t('school.close.message')}
          confirmLabel={t('school.close.action')}
          onConfirm={() => closeSchool.mutateAsync({})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
