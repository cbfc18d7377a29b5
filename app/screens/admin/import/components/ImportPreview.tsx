import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/CardGrid';
import { IconLine } from '@/components/IconLine';
import { Notice } from '@/components/Notice';
import { StatTiles } from '@/components/StatTiles';
import type {
  ImportProblem,
  ImportResult,
  ImportRow,
} from '@/contract/staffImport';
import type { Office } from '@/hooks/useOffice';
import { dueCount } from '../hooks/useStaffImport';
import { AddMissingDialog } from '../modals/AddMissingDialog';
import { groupProblems, type ProblemGroup } from '../problemGroups';
import { ProblemCard } from './ProblemCard';
import { RowCard } from './RowCard';

interface Props {
  result: ImportResult;
  office: Office;
  onSchoolChanged: () => void;
}

/** What could surprise comes first. */
const ORDER = ['change', 'skip', 'add', 'same'] as const;

export function ImportPreview({
  result,
  office,
  onSchoolChanged,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [missing, setMissing] = useState<ImportProblem | null>(null);
  const groups = useMemo(() => groupProblems(result.problems), [result]);
  const [changed, skipped, added, same] = ORDER.map(action =>
    result.rows.filter(row => row.action === action)
  );
  return (
    <>
      <CardGrid<ProblemGroup | ImportRow>
        items={[...groups, ...changed, ...skipped, ...added, ...same]}
        keyOf={item => ('problem' in item ? item.problem.message : item.email)}
        header={
          <>
            <StatTiles
              tiles={[
                {
                  label: t('staffImport.tiles.add'),
                  value: added.length,
                  icon: 'account-plus',
                  tone: 'success',
                },
                {
                  label: t('staffImport.tiles.change'),
                  value: changed.length,
                  icon: 'account-edit',
                },
                {
                  label: t('staffImport.tiles.same'),
                  value: same.length + skipped.length,
                  icon: 'account-check',
                  tone: 'neutral',
                },
                {
                  label: t('staffImport.tiles.problems'),
                  value: groups.length,
                  icon: 'alert',
                  tone: groups.length ? 'warning' : 'neutral',
                },
              ]}
            />
            {groups.length ? (
              <Notice tone="neutral">{t('staffImport.blocked')}</Notice>
            ) : (
              <Notice tone="success">
                {t(
                  dueCount(result)
                    ? 'staffImport.ready'
                    : 'staffImport.upToDate'
                )}
              </Notice>
            )}
            {result.ignoredColumns.length > 0 && (
              <IconLine icon="table-column-remove">
                {t('staffImport.ignored', {
                  columns: result.ignoredColumns.join(', '),
                })}
              </IconLine>
            )}
          </>
        }
      >
        {item =>
          'problem' in item ? (
            <ProblemCard {...item} onAdd={() => setMissing(item.problem)} />
          ) : (
            <RowCard row={item} office={office} />
          )
        }
      </CardGrid>
      {missing && (
        <AddMissingDialog
          problem={missing}
          office={office}
          onSaved={onSchoolChanged}
          onClose={() => setMissing(null)}
        />
      )}
    </>
  );
}
