import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useOpenSection } from '@/app/routes/useOpenSection';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/theme';
import type { Cover, Responder } from '@/contract/readiness';
import { ResponderDetails } from '../components/ResponderDetails';
import { COVER_LOOKS } from '../looks';

interface Props {
  siteName: string;
  cover: Cover;
  people: Responder[];
  onClose: () => void;
}

/** The section in which an administrator can mend this. */
function remedyFor({
  state,
  role,
}: Cover): 'shifts' | 'coordinators' | 'staff' | null {
  if (state === 'offShift') return 'shifts';
  if (state !== 'uncovered') return null;
  return role === 'coordinator' ? 'coordinators' : 'staff';
}

export function CoverDialog({
  siteName,
  cover,
  people,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const remedy = remedyFor(cover);

  return (
    <Dialog
      title={`${t(`vocabulary.roleShort.${cover.role}`)} · ${siteName}`}
      scroll={false}
      tall={false}
      onClose={onClose}
      actions={
        <>
          {remedy && (
            <Button mode="text" onPress={() => openSection(remedy)}>
              {t(`readiness.remedy.${remedy}`)}
            </Button>
          )}
          <Button onPress={onClose}>{t('common.close')}</Button>
        </>
      }
    >
      <FlatList
        data={people}
        tabIndex={0}
        contentContainerStyle={styles.people}
        ListHeaderComponent={
          <Notice {...COVER_LOOKS[cover.state]}>
            {t(`readiness.explained.${cover.state}`)}
          </Notice>
        }
        renderItem={({ item }) => (
          <ResponderDetails
            person={item}
            asLastResort={cover.tier === 'administrators'}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ people: { gap: SPACE.lg } });
