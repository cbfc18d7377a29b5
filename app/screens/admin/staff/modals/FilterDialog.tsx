import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Dialog } from '@/components/Dialog';
import type { Site } from '@/contract/site';
import { ALERT_ROLES } from '@/contract/vocabulary';
import { SiteSelect } from '../../sites/SiteSelect';
import { NO_FILTER, type StaffFilter } from '../staffFilter';
import { STANDINGS } from '../standing';

interface Props {
  filter: StaffFilter;
  sites: Site[];
  onChange: (filter: StaffFilter) => void;
  onClose: () => void;
}

export function FilterDialog({
  filter,
  sites,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const all = { value: null, label: t('common.all') };
  return (
    <Dialog
      title={t('staff.filter.title')}
      onClose={onClose}
      actions={
        <>
          <Button mode="text" onPress={() => onChange(NO_FILTER)}>
            {t('common.clear')}
          </Button>
          <Button onPress={onClose}>{t('common.done')}</Button>
        </>
      }
    >
      <ChoiceChips
        label={t('staff.filter.standing')}
        options={[
          all,
          ...STANDINGS.map(value => ({
            value,
            label: t(`staff.standing.${value}`),
          })),
        ]}
        value={filter.standing}
        onChange={standing => onChange({ ...filter, standing })}
      />
      <ChoiceChips
        label={t('staff.filter.role')}
        options={[
          all,
          ...ALERT_ROLES.map(value => ({
            value,
            label: t(`vocabulary.roleShort.${value}`),
          })),
        ]}
        value={filter.role}
        onChange={role => onChange({ ...filter, role })}
      />
      <SiteSelect
        label={t('staff.mainSite')}
        sites={sites}
        blankLabel={t('staff.filter.allSites')}
        value={filter.siteId ?? ''}
        onChange={siteId => onChange({ ...filter, siteId: siteId || null })}
      />
    </Dialog>
  );
}
