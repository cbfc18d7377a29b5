import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { ProblemGroup } from '../problemGroups';

interface Props extends ProblemGroup {
  onAdd: () => void;
}

const ROWS_SHOWN = 12;

export function ProblemCard({
  problem: { code, value, siteName },
  rows,
  onAdd,
}: Props): ReactElement {
  const { t } = useTranslation();

  function where(): string {
    if (rows.length === 0) return t('staffImport.wholeFile');
    if (rows.length === 1) return t('staffImport.row', { row: rows[0] });
    const more = rows.length - ROWS_SHOWN;
    return t(more > 0 ? 'staffImport.rowsAndMore' : 'staffImport.rows', {
      rows: rows.slice(0, ROWS_SHOWN).join(', '),
      more,
    });
  }

  return (
    <Notice
      tone="warning"
      title={t(`staffImport.problem.${code}`, { value, siteName })}
      action={
        code === 'siteUnknown' || code === 'shiftUnknown'
          ? {
              label: t(
                code === 'siteUnknown'
                  ? 'staffImport.addSite'
                  : 'staffImport.addShift'
              ),
              icon: 'plus',
              onPress: onAdd,
            }
          : undefined
      }
    >
      {where()}
    </Notice>
  );
}
