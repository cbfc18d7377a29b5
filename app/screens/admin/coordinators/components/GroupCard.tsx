import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { ROLE_ICONS } from '@/constants/theme';
import type { StaffMember } from '@/contract/member';
import type { Site } from '@/contract/site';
import { STANDING_LOOKS } from '../../staff/standing';

interface Props {
  site: Site;
  group: StaffMember[];
  onEdit: () => void;
}

const NAMES_SHOWN = 8;

export function GroupCard({ site, group, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const joined = group.filter(person => person.active);
  return (
    <Panel
      icon={ROLE_ICONS.coordinator}
      title={site.name}
      style={styles.card}
      action={
        <Button
          mode="text"
          aria-label={`${t('common.edit')} ${site.name}`}
          onPress={onEdit}
        >
          {t('common.edit')}
        </Button>
      }
    >
      {joined.length === 0 && (
        <IconLine icon="alert" tone="warning">
          {t('sites.coordinators.nobody')}
        </IconLine>
      )}
      {joined.slice(0, NAMES_SHOWN).map(person => (
        <IconLine key={person.id} icon="account">
          {person.displayName}
        </IconLine>
      ))}
      {joined.length > NAMES_SHOWN && (
        <Muted>
          {t('sites.coordinators.more', { count: joined.length - NAMES_SHOWN })}
        </Muted>
      )}
      {group.length > joined.length && (
        <Tag
          {...STANDING_LOOKS.invited}
          label={t('staff.invited', { count: group.length - joined.length })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
