import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useDeviceHealth } from '@/hooks/useDeviceHealth';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { DoNotDisturbEndDialog } from './DoNotDisturbEndDialog';
import { Notice } from './Notice';
import { SwitchRow } from './SwitchRow';

/** Shows only what the server has confirmed. `compact` fits an app bar. */
export function DoNotDisturb({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { say, sayFailure } = useSnackbar();
  const {
    doNotDisturb: on,
    doNotDisturbUntil: until,
    roles,
    isAdmin,
  } = useMe().member;
  const { notificationsAllowed } = useDeviceHealth();
  const update = useApiCommand('PATCH /me');
  const [choosingEnd, setChoosingEnd] = useState(false);

  const locked = on && roles.length > 0 && !notificationsAllowed;
  const meaning = t(
    isAdmin ? 'settings.dnd.lastResort' : 'settings.dnd.meaning'
  );
  const ending = until
    ? t('settings.dnd.until', { date: format.date(until) })
    : t('settings.dnd.noEnd');
  const chooseEnd = {
    label: t(until ? 'settings.dnd.changeEnd' : 'settings.dnd.setEnd'),
    onPress: () => setChoosingEnd(true),
  };

  function change(doNotDisturb: boolean): void {
    if (locked) return say(t('settings.dnd.locked'));
    update.mutate(
      { body: { doNotDisturb } },
      {
        onSuccess: () => compact && doNotDisturb && say(meaning, chooseEnd),
        onError: sayFailure,
      }
    );
  }

  const shortHint = isAdmin ? t('settings.dnd.lastResortShort') : ending;
  return (
    <>
      <SwitchRow
        compact={compact}
        label={t('settings.dnd.label')}
        hint={compact ? (on ? shortHint : undefined) : meaning}
        value={on}
        locked={locked}
        busy={update.isPending}
        onChange={change}
      />
      {on &&
        !compact &&
        (locked ? (
          <Notice tone="warning" icon="lock">
            {t('settings.dnd.locked')}
          </Notice>
        ) : (
          <Notice
            tone={until ? 'primary' : 'warning'}
            icon="bell-sleep"
            title={ending}
            action={chooseEnd}
          >
            {t(until ? 'settings.dnd.endsIfAllowed' : 'settings.dnd.staysOn')}
          </Notice>
        ))}
      {choosingEnd && (
        <DoNotDisturbEndDialog onClose={() => setChoosingEnd(false)} />
      )}
    </>
  );
}
