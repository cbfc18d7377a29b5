import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { WARNING_DAYS, type Expiries } from '@/contract/expiry';
import { isGap, type Readiness } from '@/contract/readiness';
import { isQuietForGood } from '../concern';
import type { ViewName } from '../views';

interface Props {
  readiness: Readiness;
  expiries?: Expiries;
  onOpen: (view: ViewName) => void;
}

export function Summary({ readiness, expiries, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const gaps = readiness.sites
    .flatMap(site => site.covers)
    .filter(isGap).length;
  const quiet = readiness.responders.filter(isQuietForGood);
  const dates = expiries ? [...expiries.training, ...expiries.equipment] : [];
  const expired = dates.filter(date => date.standing === 'expired').length;
  const soon = dates.filter(date => date.standing === 'soon').length;

  return (
    <>
      {gaps ? (
        <Notice
          solid
          tone="danger"
          title={t('readiness.banner', { count: gaps })}
        />
      ) : (
        <Notice tone="success" title={t('readiness.noGaps')} />
      )}
      {quiet.length > 0 && (
        <Notice tone="warning" icon="bell-off" onPress={() => onOpen('people')}>
          {t('readiness.quietForGood', {
            count: quiet.length,
            name: quiet[0].displayName,
          })}
        </Notice>
      )}
      {expired + soon > 0 && (
        <Notice
          tone="warning"
          icon="calendar-alert"
          onPress={() => onOpen('dates')}
        >
          {[
            expired && t('readiness.dates.expiredCount', { count: expired }),
            soon &&
              t('readiness.dates.soonCount', {
                count: soon,
                days: WARNING_DAYS,
              }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Notice>
      )}
    </>
  );
}
