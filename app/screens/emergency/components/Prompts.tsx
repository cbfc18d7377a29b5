import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RescueProps } from '../hooks/useRescue';
import { Line } from './Line';

/** Speaks up when the rescue is about to stall. */
export function Prompts({ rescue }: RescueProps): ReactElement | null {
  const { t } = useTranslation();
  const { emergency, memberId, can, outbox, start } = rescue;

  if (can.noHelpNeeded) {
    const action = {
      label: t('emergency.action.noHelpNeeded'),
      onPress: () => start('noHelpNeeded'),
    };
    return (
      <Line
        icon="bell-ring"
        tone="warning"
        title={t('emergency.prompt.stillRinging')}
        action={action}
      />
    );
  }
  if (!emergency.arrivalOverdue) return null;
  if (emergency.handlerId === memberId) {
    const action = outbox.unsent.length === 0 && {
      label: t('common.yes'),
      onPress: () => outbox.send({ type: 'arrived' }),
    };
    return (
      <Line
        icon="clock-alert"
        tone="warning"
        title={t('emergency.prompt.haveYouArrived')}
        action={action}
      />
    );
  }
  const action = can['call.backup'] && {
    label: t('emergency.prompt.callForMore'),
    loading: rescue.isSending('call.backup'),
    onPress: () => rescue.actions.mutate('call.backup'),
  };
  return (
    <Line
      icon="clock-alert"
      tone="danger"
      title={t('emergency.prompt.noArrival', { name: emergency.handlerName })}
      action={action}
    />
  );
}
