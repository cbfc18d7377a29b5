import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { toggled } from '@/components/toggled';
import type { StaffMember } from '@/contract/member';
import { useOffice, type Office } from '@/hooks/useOffice';
import { Newcomers } from './components/Newcomers';
import { SelectionBar } from './components/SelectionBar';
import { StaffCard } from './components/StaffCard';
import { StaffTiles } from './components/StaffTiles';
import { StaffTools } from './components/StaffTools';
import { BulkEditDialog } from './modals/BulkEditDialog';
import { InviteDialog } from './modals/InviteDialog';
import { MemberDialog } from './modals/MemberDialog';
import { RestoreDialog } from './modals/RestoreDialog';
import { NO_FILTER, filterStaff } from './staffFilter';

function StaffList({ office }: { office: Office }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const [opened, setOpened] = useState<
    StaffMember | 'invite' | 'selection' | null
  >(null);
  const close = (): void => setOpened(null);

  const among = selection ? office.staff : office.everyone;
  const sought = query.trim();
  const shown = useMemo(
    () => filterStaff(among, filter, sought),
    [among, filter, sought]
  );
  const chosen = office.staff.filter(({ id }) => selection?.has(id));
  const allShownSelected =
    shown.length > 0 && shown.every(({ id }) => selection?.has(id));

  const selecting = selection !== null;
  const press = useCallback(
    (person: StaffMember) => {
      if (selecting)
        setSelection(ids => new Set(toggled([...(ids ?? [])], person.id)));
      else setOpened(person);
    },
    [selecting]
  );

  function toggleShown(): void {
    const ids = new Set(selection);
    for (const { id } of shown) {
      if (allShownSelected) ids.delete(id);
      else ids.add(id);
    }
    setSelection(ids);
  }

  function showEveryone(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  return (
    <>
      <CardGrid
        hasFab
        minWidth={290}
        items={shown}
        keyOf={person => person.id}
        header={
          <>
            <StaffTiles staff={office.staff} />
            <Newcomers staff={office.staff} />
            <StaffTools
              sites={office.sites}
              query={query}
              filter={filter}
              onQuery={setQuery}
              onFilter={setFilter}
              onSelect={() => setSelection(selection ? null : new Set())}
            />
            {office.everyone.length === 1 && (
              <Notice tone="primary">{t('staff.alone')}</Notice>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="account-search"
            title={t('common.noMatches')}
            action={{ label: t('staff.showEveryone'), onPress: showEveryone }}
          />
        }
      >
        {person => (
          <StaffCard
            person={person}
            office={office}
            selected={selection?.has(person.id)}
            onPress={press}
          />
        )}
      </CardGrid>
      {selection ? (
        <SelectionBar
          count={chosen.length}
          allShownSelected={allShownSelected}
          onToggleAll={toggleShown}
          onEdit={() => setOpened('selection')}
          onStop={() => setSelection(null)}
        />
      ) : (
        <Fab
          icon="account-plus"
          label={t('staff.invite.action')}
          onPress={() => setOpened('invite')}
        />
      )}
      {opened === 'invite' && <InviteDialog onClose={close} />}
      {opened === 'selection' && (
        <BulkEditDialog
          people={chosen}
          office={office}
          onSaved={() => setSelection(null)}
          onClose={close}
        />
      )}
      {opened &&
        typeof opened === 'object' &&
        (opened.status === 'removed' ? (
          <RestoreDialog person={opened} onClose={close} />
        ) : (
          <MemberDialog person={opened} office={office} onClose={close} />
        ))}
    </>
  );
}

export default function StaffSection(): ReactElement {
  return (
    <QueryView query={useOffice()}>
      {office => <StaffList office={office} />}
    </QueryView>
  );
}
