import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { IconCard } from '@/components/IconCard';
import { Muted } from '@/components/Muted';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { ImportRow, ImportedDetails } from '@/contract/staffImport';
import type { Office } from '@/hooks/useOffice';

const ACTION_LOOKS: Record<
  ImportRow['action'],
  { icon: IconName; tone: Tone }
> = {
  add: { icon: 'account-plus', tone: 'success' },
  change: { icon: 'account-edit', tone: 'primary' },
  same: { icon: 'account-check', tone: 'neutral' },
  skip: { icon: 'account-off', tone: 'neutral' },
};

const FIELDS = ['displayName', 'roles', 'mainSiteId', 'shiftIds'] as const;

export function RowCard({
  row,
  office,
}: {
  row: ImportRow;
  office: Office;
}): ReactElement {
  const { t } = useTranslation();

  function word(
    details: ImportedDetails
  ): Record<keyof ImportedDetails, string> {
    return {
      displayName: details.displayName,
      roles: details.roles
        .map(role => t(`vocabulary.roleShort.${role}`))
        .join(', '),
      mainSiteId: office.siteName(details.mainSiteId),
      shiftIds: office
        .shiftNames({ ...details, mainSiteId: row.mainSiteId })
        .join(', '),
    };
  }

  const before = word({ ...row, ...row.was });
  const after = word(row);
  const none = t('staffImport.none');
  return (
    <IconCard
      {...ACTION_LOOKS[row.action]}
      title={row.displayName}
      subtitle={row.email}
      style={styles.card}
    >
      {row.action === 'change' ? (
        FIELDS.filter(field => field in row.was).map(field => (
          <Text key={field} variant="bodyMedium">
            {t('staffImport.becomes', {
              field: t(`staffImport.field.${field}`),
              before: before[field] || none,
              after: after[field] || none,
            })}
          </Text>
        ))
      ) : (
        <Text variant="bodyMedium">
          {[after.mainSiteId, after.roles, after.shiftIds]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
      <Muted variant="labelMedium">{`${t('staffImport.row', { row: row.row })} · ${t(`staffImport.action.${row.action}`)}`}</Muted>
    </IconCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
