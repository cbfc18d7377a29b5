import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCard } from '@/components/IconCard';
import { Tag } from '@/components/Tag';
import { ROLE_ICONS } from '@/constants/theme';
import type { Participant } from '@/contract/drill';
import { useFormat } from '@/hooks/useFormat';
import { RESPONSE_LOOKS } from '../looks';

export function ParticipantCard({
  person,
}: {
  person: Participant;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, role, response, seenSeconds, answeredSeconds } = person;
  const after = (seconds: number | null): { time: string } => ({
    time: format.duration((seconds ?? 0) * 1000),
  });
  const seen =
    answeredSeconds !== null && t('drills.seenAfter', after(seenSeconds));

  return (
    <IconCard
      icon={ROLE_ICONS[role]}
      tone="neutral"
      title={name}
      subtitle={[t(`vocabulary.roleShort.${role}`), seen]
        .filter(Boolean)
        .join(' · ')}
      style={styles.card}
    >
      <Tag
        {...RESPONSE_LOOKS[response]}
        label={t(
          `drills.response.${response}`,
          after(answeredSeconds ?? seenSeconds)
        )}
      />
    </IconCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
