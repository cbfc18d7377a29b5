import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes/types';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useEmergency } from '@/hooks/useEmergency';
import { Report } from './components/Report';

export default function LogDetailScreen({
  route,
}: ScreenProps<'LogDetail'>): ReactElement {
  const { t } = useTranslation();
  const { emergency, complete, failure, retry } = useEmergency(route.params.id);
  return (
    <Screen back title={t('log.detail.title')} scroll={false}>
      <QueryView
        query={{
          data: complete ? emergency : undefined,
          error: failure,
          refetch: retry,
        }}
      >
        {loaded => <Report emergency={loaded} />}
      </QueryView>
    </Screen>
  );
}
