import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OperatorCard } from '@/components/emergency/OperatorCard';
import { ResponderList } from '@/components/emergency/ResponderList';
import { Timeline } from '@/components/emergency/Timeline';
import { pageStyle } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { FORM_WIDTH, SPACE } from '@/constants/theme';
import { isActive } from '@/contract/rescueRules';
import { useIsWide } from '@/hooks/useIsWide';
import type { RescueProps } from '../hooks/useRescue';
import { Situation } from './Situation';

interface Props extends RescueProps {
  /** Stands in for the lists until they have loaded. */
  waiting: ReactElement | null;
}

export function RescueBody({ rescue, waiting }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const { emergency, outbox } = rescue;
  const { siteId, note, level, drill, createdAt, notices } = emergency;
  const troubles =
    notices.length + outbox.unsent.filter(({ failure }) => failure).length;

  useEffect(() => {
    if (troubles > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [troubles]);

  const operator = isActive(emergency) && !drill && (
    <Panel icon="phone" tone="danger" title={t('emergency.call112.card')}>
      <OperatorCard siteId={siteId} note={note} />
    </Panel>
  );
  // Those who may not see the lists are not told when it began either.
  const lists = createdAt && (
    <>
      <Panel
        icon="account-group"
        title={t(
          `emergency.responders.${level === 'coordinator' ? 'rollCall' : 'title'}`
        )}
        style={wide && styles.column}
      >
        <ResponderList emergency={emergency} />
      </Panel>
      <Panel
        icon="clipboard-text-clock"
        title={t('emergency.timeline.title')}
        style={wide && styles.column}
      >
        <Timeline emergency={emergency} />
      </Panel>
    </>
  );
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={wide ? styles.columns : styles.tight}
    >
      <View style={wide && styles.first}>
        <Situation rescue={rescue} />
        {wide && operator}
      </View>
      {waiting ?? lists}
      {!wide && operator}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tight: { ...pageStyle(), paddingTop: SPACE.md },
  columns: {
    ...pageStyle({ wide: true }),
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  first: { flex: 4, maxWidth: FORM_WIDTH, gap: SPACE.lg },
  column: { flex: 3 },
});
