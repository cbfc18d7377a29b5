import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OperatorCard } from '@/components/emergency/OperatorCard';
import { pageStyle } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { FORM_WIDTH, SPACE } from '@/constants/theme';
import { isActive } from '@/contract/rescueRules';
import { useIsWide } from '@/hooks/useIsWide';
import type { RescueProps } from '../hooks/useRescue';
import { Lists } from './Lists';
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
  const { siteId, note, drill, notices } = emergency;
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
      {waiting ?? <Lists emergency={emergency} />}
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
});
