import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { useSession } from '@/hooks/useSession';
import { EntryFrame } from './components/EntryFrame';

/** Shown until the app knows who is signed in. */
export function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const { meFailure, refreshMe, signOut } = useSession();
  return (
    <EntryFrame>
      {meFailure ? (
        <>
          <ErrorState error={meFailure} onRetry={refreshMe} />
          <Button mode="text" onPress={signOut}>
            {t('settings.signOut')}
          </Button>
        </>
      ) : (
        <Loading />
      )}
    </EntryFrame>
  );
}
