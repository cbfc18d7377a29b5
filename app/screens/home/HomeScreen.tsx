import type { ReactElement } from 'react';
import { DoNotDisturb } from '@/components/DoNotDisturb';
import { Screen } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { DesktopHome } from './components/DesktopHome';
import { PhoneHome } from './components/PhoneHome';
import { useShiftStatus } from './hooks/useShiftStatus';
import { useSosDraft } from './hooks/useSosDraft';
import { CallDialog } from './modals/CallDialog';

export default function HomeScreen(): ReactElement {
  const shift = useShiftStatus();
  const draft = useSosDraft();
  const wide = useIsWide();
  return (
    <Screen {...shift} scroll={false} actions={<DoNotDisturb compact />}>
      {wide ? <DesktopHome draft={draft} /> : <PhoneHome draft={draft} />}
      {draft.card && <CallDialog draft={draft} reason={draft.card} />}
    </Screen>
  );
}
