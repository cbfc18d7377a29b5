import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import { FormDialog } from '@/components/FormDialog';
import { Select } from '@/components/Select';
import { TextField } from '@/components/TextField';
import { useSnackbar } from '@/contexts/SnackbarContext';
import {
  EQUIPMENT_KINDS,
  equipmentBody,
  type Equipment,
} from '@/contract/expiry';
import { LIMITS } from '@/contract/limits';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useMe } from '@/hooks/useMe';
import { useSiteOptions } from '@/hooks/useSiteOptions';
import { EQUIPMENT_ICONS } from '../looks';
import { RemoveButton } from './RemoveButton';

interface Props {
  item?: Equipment;
  onClose: () => void;
}

export function EquipmentDialog({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const { mainSiteId } = useMe().member;
  const sites = useSiteOptions();
  const add = useApiCommand('POST /equipment');
  const change = useApiCommand('PUT /equipment/:id');
  const remove = useApiCommand('DELETE /equipment/:id');
  const params = item && { id: item.id };

  return (
    <FormDialog
      title={t(item ? 'readiness.equipment.title' : 'readiness.equipment.add')}
      schema={equipmentBody}
      initial={{
        kind: item?.kind ?? 'aedPads',
        siteId: item?.siteId ?? mainSiteId,
        label: item?.label ?? '',
        expiresOn: item?.expiresOn ?? null,
      }}
      onSubmit={async body => {
        await (params
          ? change.mutateAsync({ params, body })
          : add.mutateAsync({ body }));
        say(t('common.saved'));
      }}
      onClose={onClose}
      extraAction={
        params && (
          <RemoveButton
            remove={() => remove.mutateAsync({ params })}
            onRemoved={onClose}
          />
        )
      }
    >
      {form => (
        <>
          <Select
            label={t('readiness.equipment.kind')}
            options={EQUIPMENT_KINDS.map(value => ({
              value,
              label: t(`readiness.equipment.kinds.${value}`),
              icon: EQUIPMENT_ICONS[value],
            }))}
            {...form.field('kind')}
          />
          <Select
            label={t('readiness.site')}
            options={sites}
            {...form.field('siteId')}
          />
          <TextField
            label={t(
              form.values.kind === 'other'
                ? 'readiness.equipment.name'
                : 'readiness.equipment.label'
            )}
            hint={t('emergency.noNames')}
            maxLength={LIMITS.name}
            {...form.field('label')}
          />
          <DateField
            label={t('readiness.dates.field')}
            {...form.field('expiresOn')}
          />
        </>
      )}
    </FormDialog>
  );
}
