import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrillBadge } from '@/components/emergency/DrillBadge';
import { ResponderList } from '@/components/emergency/ResponderList';
import { StatusChip } from '@/components/emergency/StatusChip';
import { Timeline } from '@/components/emergency/Timeline';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { LEVEL_ICONS, SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { reportFacts } from '../reportFacts';
import { ReportActions } from './ReportActions';

export function Report({ emergency }: { emergency: Emergency }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useIsWide();
  const factWidth = useIsNarrow() ? '100%' : '50%';
  const navigation = useNavigation();
  const { id, level, status, drill, closedAt, visibility } = emergency;

  if (visibility !== 'full' || !level) {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('log.detail.private')}
        message={t('log.detail.privateHint')}
      />
    );
  }
  const column = [styles.stack, wide && styles.half];
  const responders = (
    <Panel icon="account-group" title={t('emergency.responders.title')}>
      <ResponderList emergency={emergency} />
    </Panel>
  );

  return (
    <Page wide>
      {!closedAt && (
        <Notice
          tone="warning"
          action={{
            label: t('log.detail.follow'),
            onPress: () => navigation.navigate('Emergency', { id }),
          }}
        >
          {t('log.detail.stillActive')}
        </Notice>
      )}
      <View style={[styles.stack, wide && styles.sideBySide]}>
        <View style={column}>
          <Panel
            icon={LEVEL_ICONS[level]}
            tone={level}
            title={t(`vocabulary.level.${level}`)}
            action={<StatusChip status={status} />}
          >
            {drill && <DrillBadge />}
            <View style={styles.facts}>
              {reportFacts(emergency, t, format).map(fact => (
                <View
                  key={fact.label}
                  style={[styles.fact, { width: factWidth }]}
                >
                  <Fact {...fact} />
                </View>
              ))}
            </View>
          </Panel>
          <ReportActions emergency={emergency} />
          {wide && responders}
        </View>
        <View style={column}>
          <Panel
            icon="timeline-clock-outline"
            title={t('emergency.timeline.title')}
          >
            <Timeline emergency={emergency} />
          </Panel>
          {!wide && responders}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  fact: { paddingRight: SPACE.md },
});
