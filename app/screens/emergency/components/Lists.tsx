import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResponderList } from '@/components/emergency/ResponderList';
import { Timeline } from '@/components/emergency/Timeline';
import { Panel } from '@/components/Panel';
import type { Emergency } from '@/contract/emergency';
import { useIsWide } from '@/hooks/useIsWide';

export function Lists({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement | null {
  const { t } = useTranslation();
  const style = useIsWide() && styles.column;
  // Those who may not see the lists are not told when it began either.
  if (!emergency.createdAt) return null;
  const people = emergency.level === 'coordinator' ? 'rollCall' : 'title';
  return (
    <>
      <Panel
        icon="account-group"
        title={t(`emergency.responders.${people}`)}
        style={style}
      >
        <ResponderList emergency={emergency} />
      </Panel>
      <Panel
        icon="clipboard-text-clock"
        title={t('emergency.timeline.title')}
        style={style}
      >
        <Timeline emergency={emergency} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 3 } });
