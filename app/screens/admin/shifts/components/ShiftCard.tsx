import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/IconAction';
import { IconCard } from '@/components/IconCard';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/theme';
import type { Shift } from '@/contract/shift';
import type { Office } from '@/hooks/useOffice';
import { STANDING_LOOKS } from '../../staff/standing';
import { useShiftHours } from '../useShiftHours';
import { ShiftSpan } from './ShiftSpan';

interface Props {
  shift: Shift;
  office: Office;
  onEdit: () => void;
  onCopy: () => void;
}

export function ShiftCard({
  shift,
  office,
  onEdit,
  onCopy,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hours = useShiftHours();
  const site = office.siteName(shift.siteId);
  const assigned = office.staff.filter(person =>
    person.shiftIds.includes(shift.id)
  );
  const joined = assigned.filter(person => person.active).length;
  return (
    <IconCard
      icon="clock-outline"
      title={shift.name}
      subtitle={`${site}\n${hours(shift)}`}
      onPress={onEdit}
      trailing={
        <IconAction
          icon="content-copy"
          label={t('shifts.copy', { name: shift.name, site })}
          onPress={onCopy}
        />
      }
      style={styles.card}
    >
      <ShiftSpan {...shift} />
      <View style={styles.tags}>
        {assigned.length === 0 && (
          <Tag icon="alert" tone="warning" label={t('shifts.nobody')} />
        )}
        {joined > 0 && (
          <Tag
            icon="account-group"
            tone="primary"
            label={t('staff.people', { count: joined })}
          />
        )}
        {assigned.length > joined && (
          <Tag
            {...STANDING_LOOKS.invited}
            label={t('staff.invited', { count: assigned.length - joined })}
          />
        )}
      </View>
    </IconCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tags: {
    flexGrow: 1,
    alignContent: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
  },
});
