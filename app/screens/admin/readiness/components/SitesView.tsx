import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGrid } from '@/components/CardGrid';
import { Panel } from '@/components/Panel';
import { SPACE } from '@/constants/theme';
import {
  isGap,
  type Cover,
  type Readiness,
  type Responder,
  type SiteCover,
} from '@/contract/readiness';
import type { Role } from '@/contract/vocabulary';
import { CoverDialog } from '../modals/CoverDialog';
import { CoverRow } from './CoverRow';

interface Props {
  readiness: Readiness;
  header: ReactElement;
}

function gapsFirst(a: SiteCover, b: SiteCover): number {
  return Number(b.covers.some(isGap)) - Number(a.covers.some(isGap));
}

export function SitesView({
  readiness: { sites, responders },
  header,
}: Props): ReactElement {
  const [opened, open] = useState<{ siteId: string; role: Role }>();
  const byId = useMemo(
    () => new Map(responders.map(person => [person.id, person])),
    [responders]
  );
  const peopleOf = (cover: Cover): Responder[] =>
    cover.memberIds.map(id => byId.get(id)!);
  const site = sites.find(({ id }) => id === opened?.siteId);
  const shown = site?.covers.find(({ role }) => role === opened?.role);

  return (
    <>
      <CardGrid
        items={[...sites].sort(gapsFirst)}
        keyOf={({ id }) => id}
        header={header}
      >
        {({ id: siteId, name, covers }) => (
          <Panel icon="office-building" title={name} style={styles.site}>
            <View role="group" aria-label={name} style={styles.covers}>
              {covers.map(cover => (
                <CoverRow
                  key={cover.role}
                  cover={cover}
                  people={peopleOf(cover)}
                  onPress={() => open({ siteId, role: cover.role })}
                />
              ))}
            </View>
          </Panel>
        )}
      </CardGrid>
      {site && shown && (
        <CoverDialog
          siteName={site.name}
          cover={shown}
          people={peopleOf(shown)}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  site: { flexGrow: 1, paddingBottom: SPACE.sm },
  covers: { gap: SPACE.xs, marginHorizontal: -SPACE.sm },
});
