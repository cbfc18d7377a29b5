import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

export function DrillBadge(): ReactElement {
  const { t } = useTranslation();
  return <Tag icon="bullhorn" label={t('common.drill')} tone="drill" solid />;
}
