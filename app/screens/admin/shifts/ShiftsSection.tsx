import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { Muted } from '@/components/Muted';
import { QueryView } from '@/components/QueryView';
import type { Shift } from '@/contract/shift';
import { useMe } from '@/hooks/useMe';
import { useOffice } from '@/hooks/useOffice';
import { ShiftCard } from './components/ShiftCard';
import { ShiftDialog } from './modals/ShiftDialog';

export default function ShiftsSection(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe().school;
  const [editing, setEditing] = useState<Partial<Shift> | null>(null);
  return (
    <QueryView query={useOffice()}>
      {office => (
        <>
          <CardGrid
            hasFab
            items={office.shifts}
            keyOf={shift => shift.id}
            header={
              office.shifts.length ? (
                <Muted>{t('shifts.intro', { timeZone })}</Muted>
              ) : undefined
            }
            empty={
              <EmptyState
                icon="clock-outline"
                title={t('shifts.emptyTitle')}
                message={t('shifts.emptyMessage')}
              />
            }
          >
            {shift => (
              <ShiftCard
                shift={shift}
                office={office}
                onEdit={() => setEditing(shift)}
                onCopy={() => setEditing({ ...shift, id: undefined })}
              />
            )}
          </CardGrid>
          <Fab label={t('shifts.add')} onPress={() => setEditing({})} />
          {editing && (
            <ShiftDialog
              shift={editing}
              office={office}
              onClose={() => setEditing(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
