import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { matchesSearch } from '@/components/matchesSearch';
import { SearchField } from '@/components/SearchField';
import { StatTiles } from '@/components/StatTiles';
import { SPACE } from '@/constants/theme';
import type { Responder } from '@/contract/readiness';
import { useMe } from '@/hooks/useMe';
import { isResting, mostWorryingFirst } from '../concern';
import { ResponderDetails } from './ResponderDetails';

export function PeopleView({
  responders,
}: {
  responders: Responder[];
}): ReactElement {
  const { t } = useTranslation();
  const { sites } = useMe();
  const [search, setSearch] = useState('');

  const people = useMemo(
    () =>
      mostWorryingFirst(responders).map(person => {
        const roles = [
          ...person.roles,
          ...(person.isAdmin ? (['administrator'] as const) : []),
        ].map(role => t(`vocabulary.roleShort.${role}`));
        const site = sites.find(({ id }) => id === person.mainSiteId);
        return {
          person,
          subtitle: [roles.join(', '), site?.name].filter(Boolean).join(' · '),
        };
      }),
    [responders, sites, t]
  );
  const reachable = responders.filter(
    person => person.reach === 'reachable' && !isResting(person)
  ).length;
  const untested = responders.filter(
    ({ devices }) => !devices.some(device => device.testedAt)
  ).length;

  return (
    <CardGrid
      items={people.filter(({ person, subtitle }) =>
        matchesSearch(`${person.displayName} ${subtitle}`, search)
      )}
      keyOf={({ person }) => person.id}
      header={
        <>
          <StatTiles
            tiles={[
              {
                label: t('readiness.people.reachable'),
                value: reachable,
                icon: 'check-circle',
                tone: 'success',
              },
              {
                label: t('readiness.people.unreachable'),
                value: responders.length - reachable,
                icon: 'cellphone-off',
                tone: reachable < responders.length ? 'danger' : 'neutral',
              },
              {
                label: t('readiness.people.untested'),
                value: untested,
                icon: 'help-circle',
                tone: 'neutral',
              },
            ]}
          />
          <SearchField
            label={t('readiness.people.search')}
            value={search}
            onChange={setSearch}
          />
        </>
      }
      empty={
        <EmptyState
          icon="magnify"
          title={t('common.noMatches')}
          message={t('readiness.people.onlyResponders')}
        />
      }
    >
      {entry => (
        <Card style={styles.card}>
          <ResponderDetails {...entry} />
        </Card>
      )}
    </CardGrid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: SPACE.md } });
