import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useSite } from '@/hooks/useSite';
import { Fact } from '../Fact';
import { Muted } from '../Muted';

interface Props {
  siteId: string | null;
  note: string;
}

/** What to read out to the 112 operator. */
export function OperatorCard({ siteId, note }: Props): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const site = useSite(siteId);
  return (
    <View style={styles.card}>
      <Fact
        icon="school"
        label={t('emergency.call112.school')}
        value={site ? `${school.name}, ${site.name}` : school.name}
      />
      {site?.address ? (
        <Fact
          icon="map-marker"
          label={t('emergency.call112.address')}
          value={site.address}
        />
      ) : (
        <Muted>{t('emergency.call112.noAddress')}</Muted>
      )}
      {site?.ambulanceEntrance ? (
        <Fact
          icon="ambulance"
          label={t('emergency.call112.entrance')}
          value={site.ambulanceEntrance}
        />
      ) : null}
      {note ? (
        <Fact
          icon="door-open"
          label={t('emergency.call112.place')}
          value={note}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
