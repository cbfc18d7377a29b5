import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Title } from '@/components/Title';
import { isJobKind } from '@/contract/vocabulary';
import { useSite } from '@/hooks/useSite';
import type { RingingAlarm } from '@/hooks/useRingingAlarms';

/** What this person is called for, and who asks. */
export function AlarmTask({
  alarm: { emergency, callOut, role },
  color,
}: {
  alarm: RingingAlarm;
  color: string;
}): ReactElement {
  const { t } = useTranslation();
  const place = useSite(emergency.siteId)?.aedPlace;
  const { kind } = callOut;
  const job = isJobKind(kind) ? kind : role;
  const noAedOfficer =
    job !== 'aed' && emergency.notices.includes('noAedOfficer');
  const details = [
    kind !== 'sos' &&
      t(`alarm.callOut.${kind}`, { name: emergency.handlerName }),
    noAedOfficer && t('emergency.notice.noAedOfficer'),
    (job === 'aed' || noAedOfficer) &&
      place &&
      t('emergency.job.aedPlace', { place }),
    t('alarm.from', { name: emergency.requesterName }),
  ];
  return (
    <View>
      <Title style={[styles.line, styles.job, { color }]}>
        {t(`alarm.role.${job}`)}
      </Title>
      {details.map(detail =>
        detail ? (
          <Text
            key={detail}
            variant="bodyLarge"
            style={[styles.line, { color }]}
          >
            {detail}
          </Text>
        ) : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', letterSpacing: 0 },
  job: { fontSize: 20 },
});
