import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { canSound } from '@/contract/canSound';
import type { DeviceProblem } from '@/contract/vocabulary';
import { useDeviceHealth } from '@/hooks/useDeviceHealth';

export function ProblemNotice({
  problem,
}: {
  problem: DeviceProblem;
}): ReactElement {
  const { t } = useTranslation();
  const { platform, remedy } = useDeviceHealth();
  const [byHand, setByHand] = useState(false);
  const action = {
    label: t(`settings.problems.${problem}.remedy`),
    onPress: () =>
      remedy(problem).then(
        helped => setByHand(!helped),
        () => setByHand(true)
      ),
  };
  return (
    <Notice
      tone={canSound({ platform, problems: [problem] }) ? 'warning' : 'danger'}
      title={t(`vocabulary.deviceProblem.${problem}`)}
      action={action}
    >
      {byHand
        ? t(
            platform === 'web'
              ? 'settings.byHandInBrowser'
              : 'settings.byHandOnPhone'
          )
        : t(`settings.problems.${problem}.effect`)}
    </Notice>
  );
}
