import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '@/components/Card';
import { Muted } from '@/components/Muted';
import { RoundIcon } from '@/components/RoundIcon';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { RADIUS, ROLE_ICONS, SPACE, useAppTheme } from '@/constants/theme';
import type { StaffMember } from '@/contract/member';
import type { Office } from '@/hooks/useOffice';
import { rolesOf } from '../staffFilter';
import { STANDING_LOOKS, standingOf } from '../standing';

interface Props {
  person: StaffMember;
  office: Office;
  /** Given while people are being selected, when the card is a checkbox. */
  selected?: boolean;
  onPress: (person: StaffMember) => void;
}

export const StaffCard = memo(function StaffCard({
  person,
  office,
  selected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const standing = standingOf(person);
  const look = standing && STANDING_LOOKS[standing];
  const roles = standing === 'removed' ? [] : rolesOf(person);
  const lacksShift =
    standing !== 'removed' &&
    !person.shiftIds.length &&
    person.roles.some(role => role !== 'coordinator');
  return (
    <Card style={[styles.card, selected && { borderColor: colors.primary }]}>
      {/* The key makes a new element, as a browser's button cannot be a checkbox. */}
      <Touchable
        key={typeof selected}
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        onPress={() => onPress(person)}
        style={styles.main}
      >
        {selected === undefined ? (
          <RoundIcon icon="account" {...look} />
        ) : (
          <RoundIcon
            icon={selected ? 'check' : 'checkbox-blank-outline'}
            tone={selected ? 'primary' : 'neutral'}
            solid={selected}
          />
        )}
        <View style={styles.body}>
          <Text variant="titleMedium" style={styles.name}>
            {person.displayName}
          </Text>
          {standing === 'new' && <Muted>{person.email}</Muted>}
          <Muted>
            {[
              office.siteName(person.mainSiteId),
              ...office.shiftNames(person),
            ].join(' · ')}
          </Muted>
          {(standing || roles.length > 0) && (
            <View style={styles.tags}>
              {standing && (
                <Tag
                  {...STANDING_LOOKS[standing]}
                  label={t(`staff.standing.${standing}`)}
                />
              )}
              {roles.map(role => (
                <Tag
                  key={role}
                  icon={ROLE_ICONS[role]}
                  tone="primary"
                  label={t(`vocabulary.roleShort.${role}`)}
                />
              ))}
              {lacksShift && (
                <Tag
                  icon="clock-alert-outline"
                  tone="warning"
                  label={t('staff.noShift')}
                />
              )}
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  main: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS,
  },
  body: { flex: 1 },
  name: { fontWeight: '700' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    marginTop: SPACE.sm,
  },
});
