import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { FieldFrame, type FieldProps } from '@/components/FieldFrame';
import { Muted } from '@/components/Muted';
import { toggled } from '@/components/toggled';
import type { Shift } from '@/contract/shift';
import type { Office } from '@/hooks/useOffice';
import { useShiftHours } from '../../shifts/useShiftHours';

interface Props extends FieldProps<string[]> {
  office: Office;
  among?: Shift[];
  /** Shifts of other sites stay folded away until asked for. */
  siteIds?: string[];
}

export function ShiftChoices({
  office,
  among = office.shifts,
  siteIds,
  label,
  value,
  onChange,
  error,
  hint,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const hours = useShiftHours();
  const [held] = useState(value);
  const [unfolded, setUnfolded] = useState(false);
  const shown = among.filter(
    ({ id, siteId }) =>
      unfolded ||
      !siteIds ||
      siteIds.includes(siteId) ||
      held.includes(id) ||
      value.includes(id)
  );
  if (!among.length) return null;
  return (
    <FieldFrame error={error} hint={hint}>
      <Muted variant="labelLarge">{label}</Muted>
      <View role="group" aria-label={label}>
        {shown.map(shift => (
          <ChoiceRow
            key={shift.id}
            role="checkbox"
            label={shift.name}
            description={`${office.siteName(shift.siteId)} · ${hours(shift)}`}
            checked={value.includes(shift.id)}
            onPress={() => onChange(toggled(value, shift.id))}
          />
        ))}
      </View>
      {shown.length < among.length && (
        <Button
          mode="text"
          icon="chevron-down"
          onPress={() => setUnfolded(true)}
          style={styles.more}
        >
          {t('staff.otherShifts')}
        </Button>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
