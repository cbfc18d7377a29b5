import type { ReactElement } from 'react';
import { DoNotDisturb } from '@/components/DoNotDisturb';
import { Fact } from '@/components/Fact';
import { Screen } from '@/components/Screen';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { DesktopHome } from './components/DesktopHome';
import { PhoneHome } from './components/PhoneHome';
import { useShiftStatus } from './hooks/useShiftStatus';
import { useSosDraft } from './hooks/useSosDraft';
import { CallDialog } from './modals/CallDialog';

export default function HomeScreen(): ReactElement {
  const shift = useShiftStatus();
  const draft = useSosDraft();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const callDialog = draft.card && (
    <CallDialog draft={draft} reason={draft.card} />
  );

  // The app bar's subtitle and switch move below the form, so the levels fit.
  if (isNarrow) {
    return (
      <Screen title={shift.title} scroll={false}>
        <PhoneHome draft={draft}>
          <Fact label={shift.title} value={shift.subtitle} />
          <DoNotDisturb />
        </PhoneHome>
        {callDialog}
      </Screen>
    );
  }
  return (
    <Screen {...shift} scroll={false} actions={<DoNotDisturb compact />}>
      {isWide ? <DesktopHome draft={draft} /> : <PhoneHome draft={draft} />}
      {callDialog}
    </Screen>
  );
}
