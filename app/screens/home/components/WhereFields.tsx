import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceNames } from '@/components/emergency/PlaceNames';
import { Select } from '@/components/Select';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/theme';
import { LIMITS } from '@/contract/limits';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useHeightClass } from '../hooks/useHeightClass';
import type { SosDraft } from '../hooks/useSosDraft';

export function WhereFields({
  draft: { sites, siteId, shiftSite, choose, note, setNote },
}: {
  draft: SosDraft;
}): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const isTallPhone = useHeightClass() === 'large' && !isWide;
  const stacked = isNarrow || isTallPhone;
  return (
    <>
      <View style={[styles.fields, !stacked && styles.row]}>
        <Select
          label={t('home.site')}
          options={sites.map(({ id, name }) => ({
            value: id,
            label: name,
            description: id === shiftSite?.id ? t('home.shiftHere') : undefined,
          }))}
          value={siteId}
          onChange={choose}
          error={shiftSite && t('home.shiftElsewhere')}
          style={!stacked && styles.half}
        />
        <TextField
          label={t('home.note')}
          hint={t('home.noteHint')}
          maxLength={LIMITS.placeNote}
          autoComplete="off"
          returnKeyType="done"
          value={note}
          onChange={setNote}
          style={!stacked && styles.half}
        />
      </View>
      <PlaceNames siteId={siteId} note={note} onChange={setNote} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
