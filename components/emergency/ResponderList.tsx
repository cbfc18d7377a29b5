import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ROLE_ICONS, SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { Muted } from '../Muted';
import { RoundIcon } from '../RoundIcon';
import { SplitRow } from '../SplitRow';
import { Tag } from '../Tag';
import { respondersOf, STATE_LOOKS } from './responders';
import { ShowMore } from './ShowMore';

const SHOWN_AT_FIRST = 12;

/** Everyone who was alerted, those who are coming first. */
export function ResponderList({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const people = respondersOf(emergency);
  if (people.length === 0)
    return <Muted>{t('emergency.responders.nobody')}</Muted>;

  const shown = people.slice(0, limit);
  return (
    <>
      <View
        role="list"
        aria-label={t('emergency.responders.title')}
        style={styles.list}
      >
        {shown.map(({ memberId, memberName, role, state }) => {
          const inCharge = memberId === emergency.handlerId;
          const stateTag = (
            <View>
              <Tag
                {...STATE_LOOKS[state]}
                label={t(`vocabulary.alertState.${state}`)}
              />
            </View>
          );
          return (
            <View key={memberId} role="listitem" style={styles.row}>
              <RoundIcon
                icon={ROLE_ICONS[role]}
                tone={inCharge ? 'success' : 'neutral'}
                solid={inCharge}
                size={36}
              />
              <SplitRow trailing={stateTag}>
                <Text variant="titleSmall">{memberName}</Text>
                <Muted variant="bodySmall">
                  {inCharge && `${t('emergency.responders.inCharge')} · `}
                  {t(`vocabulary.role.${role}`)}
                </Muted>
              </SplitRow>
            </View>
          );
        })}
      </View>
      <ShowMore total={people.length} limit={limit} onLimit={setLimit} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
