import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/TextField';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { LIMITS } from '@/contract/limits';
import { siteBody, type Site } from '@/contract/site';
import { useApiCommand } from '@/hooks/useApiCommand';
import { changedFields } from '../../changedFields';
import { SITE_DETAILS } from '../siteDetails';

interface Props {
  /** Without an id, the start of a new site. */
  site: Partial<Site>;
  onSaved?: () => void;
  onClose: () => void;
}

const schema = siteBody.extend({
  places: z
    .string()
    .transform(lines => lines.split('\n').filter(line => line.trim()))
    .pipe(siteBody.shape.places.unwrap()),
});

export function SiteDialog({ site, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const create = useApiCommand('POST /sites');
  const update = useApiCommand('PATCH /sites/:id');
  const {
    id,
    name = '',
    address = '',
    ambulanceEntrance = '',
    aedPlace = '',
    medicinePlace = '',
    places = [],
  } = site;
  return (
    <FormDialog
      title={t(id ? 'sites.edit' : 'sites.add')}
      schema={schema}
      initial={{
        name,
        address,
        ambulanceEntrance,
        aedPlace,
        medicinePlace,
        places: places.join('\n'),
      }}
      onClose={onClose}
      onSubmit={async body => {
        await (id
          ? update.mutateAsync({
              params: { id },
              body: changedFields(site, body),
            })
          : create.mutateAsync({ body }));
        say(t('sites.saved', { name: body.name }));
        onSaved?.();
      }}
    >
      {({ field }) => (
        <>
          <TextField
            label={t('sites.name')}
            maxLength={LIMITS.name}
            {...field('name')}
          />
          {SITE_DETAILS.map(detail => (
            <TextField
              key={detail.name}
              label={t(`sites.detail.${detail.name}`)}
              hint={t(`sites.help.${detail.name}`)}
              maxLength={LIMITS.siteDetail}
              {...field(detail.name)}
            />
          ))}
          <TextField
            multiline
            numberOfLines={5}
            label={t('sites.detail.places')}
            hint={t('sites.help.places', { most: LIMITS.places })}
            {...field('places')}
          />
        </>
      )}
    </FormDialog>
  );
}
