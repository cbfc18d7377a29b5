import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { Notice } from '@/components/Notice';
import { Select } from '@/components/Select';
import { TextField } from '@/components/TextField';
import { LEVEL_ICONS } from '@/constants/theme';
import { sosBody } from '@/contract/emergency';
import { LIMITS } from '@/contract/limits';
import { LEVELS } from '@/contract/vocabulary';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useDevice } from '@/hooks/useDevice';
import { useMe } from '@/hooks/useMe';
import { useSiteOptions } from '@/hooks/useSiteOptions';

export function StartDrillDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sites = useSiteOptions();
  const { mainSiteId } = useMe().member;
  const start = useApiCommand('POST /drills');
  // Kept across attempts, so that trying again never starts a second drill.
  const [requestId] = useState(useDevice().newId);
  const blocked = useActiveEmergencies().emergencies.some(
    ({ drill }) => !drill
  );

  return (
    <FormDialog
      title={t('drills.start.title')}
      submitLabel={t('drills.start.submit')}
      schema={sosBody}
      initial={{
        level: 'unconscious',
        siteId: mainSiteId,
        note: '',
        requestId,
      }}
      onSubmit={async body => {
        const { id } = await start.mutateAsync({ body });
        navigation.navigate('Scorecard', { id });
      }}
      onClose={onClose}
    >
      {form => (
        <>
          {blocked ? (
            <Notice tone="danger">{t('drills.start.blocked')}</Notice>
          ) : (
            <Notice tone="drill" icon="bullhorn">
              {t('drills.start.warning')}
            </Notice>
          )}
          <Select
            label={t('drills.start.level')}
            options={LEVELS.map(value => ({
              value,
              label: t(`vocabulary.level.${value}`),
              icon: LEVEL_ICONS[value],
            }))}
            {...form.field('level')}
          />
          <Select
            label={t('readiness.site')}
            options={sites}
            {...form.field('siteId')}
          />
          <TextField
            label={t('drills.start.place')}
            hint={t('emergency.noNames')}
            maxLength={LIMITS.placeNote}
            {...form.field('note')}
          />
        </>
      )}
    </FormDialog>
  );
}
