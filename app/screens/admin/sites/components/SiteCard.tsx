import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { IconLine } from '@/components/IconLine';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/theme';
import type { Site } from '@/contract/site';
import type { Office } from '@/hooks/useOffice';
import { SITE_DETAILS } from '../siteDetails';

interface Props {
  site: Site;
  office: Office;
  onEdit: () => void;
  onArchive: () => void;
}

export function SiteCard({
  site,
  office,
  onEdit,
  onArchive,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name } = site;
  const people = office.staff.filter(person => person.mainSiteId === id).length;
  const shifts = office.shifts.filter(shift => shift.siteId === id).length;
  return (
    <Panel icon="office-building" title={name} style={styles.card}>
      <View style={styles.row}>
        <Tag
          icon="account-group"
          label={t('staff.people', { count: people })}
        />
        <Tag
          icon="clock-outline"
          label={t('shifts.count', { count: shifts })}
        />
      </View>
      {!site.address && (
        <IconLine icon="alert" tone="warning">
          {t('sites.noAddress')}
        </IconLine>
      )}
      {SITE_DETAILS.filter(detail => site[detail.name]).map(detail => (
        <Fact
          key={detail.name}
          icon={detail.icon}
          label={t(`sites.detail.${detail.name}`)}
          value={site[detail.name]}
        />
      ))}
      {site.places.length > 0 && (
        <Fact
          icon="door"
          label={t('sites.detail.places')}
          value={site.places.join(' · ')}
        />
      )}
      <View style={[styles.row, styles.actions]}>
        <Button
          mode="text"
          aria-label={`${t('sites.archive.action')} ${name}`}
          onPress={onArchive}
        >
          {t('sites.archive.action')}
        </Button>
        <Button
          mode="contained-tonal"
          icon="pencil"
          aria-label={`${t('common.edit')} ${name}`}
          onPress={onEdit}
        >
          {t('common.edit')}
        </Button>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  actions: { justifyContent: 'flex-end', marginTop: 'auto' },
});
