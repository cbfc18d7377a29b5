import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '@/app/routes/useOpenSection';
import { Button } from '@/components/Button';
import { InviteCode } from '@/components/InviteCode';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';

/** An import sends no mail, so the next step is to pass the link on. */
export function ImportDone({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const openSection = useOpenSection();
  return (
    <Screen
      back
      title={t('staffImport.title')}
      footer={
        <Button onPress={() => openSection('staff')}>{t('common.done')}</Button>
      }
    >
      <Notice tone="success" title={t('staffImport.done', { count })}>
        {t('staffImport.next')}
      </Notice>
      {school.inviteCode && (
        <InviteCode code={school.inviteCode} schoolName={school.name} />
      )}
    </Screen>
  );
}
