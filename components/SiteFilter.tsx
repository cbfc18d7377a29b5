import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { Select } from './Select';

interface Props {
  value: string | undefined;
  onChange: (siteId: string | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

/** Narrows past emergencies to one site, which may be archived by now. */
export function SiteFilter(field: Props): ReactElement {
  const { t } = useTranslation();
  const { sites } = useMe();
  return (
    <Select
      {...field}
      label={t('log.column.site')}
      options={[
        { value: undefined, label: t('log.allSites') },
        ...sites.map(({ id, name, archived }) => ({
          value: id,
          label: name,
          description: archived ? t('log.archived') : undefined,
        })),
      ]}
    />
  );
}
