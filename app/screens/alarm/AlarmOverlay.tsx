import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Layer } from '@/components/Layer';
import { useRingingAlarms } from '@/hooks/useRingingAlarms';
import { IncomingAlarm } from './components/IncomingAlarm';
import { NewsScreen } from './components/NewsScreen';
import { useNews } from './hooks/useNews';

/** Covers every screen and dialog while an alarm rings, then says why it stopped. */
export default function AlarmOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const alarms = useRingingAlarms();
  const [news, dismiss] = useNews(alarms);
  const [chosen, choose] = useState<string>();
  const alarm = alarms.find(({ key }) => key === chosen) ?? alarms[0];

  if (alarm) {
    return (
      <Layer key="alarm" urgent label={t('alarm.label')}>
        <IncomingAlarm
          key={alarm.key}
          alarm={alarm}
          alarms={alarms}
          onShow={choose}
        />
      </Layer>
    );
  }
  if (!news) return null;
  return (
    <Layer
      key="news"
      urgent
      label={t('alarm.news.label')}
      onClose={() => dismiss(news)}
    >
      <NewsScreen
        key={news.emergencyId}
        news={news}
        onDismiss={() => dismiss(news)}
      />
    </Layer>
  );
}
