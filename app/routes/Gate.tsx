import { useState, type ReactElement } from 'react';
import { useEntryLink } from '@/app/screens/entry/hooks/useEntryLink';
import { useInviteCode } from '@/app/screens/entry/hooks/useInviteCode';
import { NewSchoolDialog } from '@/app/screens/entry/modals/NewSchoolDialog';
import { SwitchAccountDialog } from '@/app/screens/entry/modals/SwitchAccountDialog';
import { NoSchoolScreen } from '@/app/screens/entry/NoSchoolScreen';
import { SignInScreen } from '@/app/screens/entry/SignInScreen';
import { WaitingScreen } from '@/app/screens/entry/WaitingScreen';
import { useSession } from '@/hooks/useSession';
import { MemberRoutes } from './MemberRoutes';

/** Sign-in, then a school, then the app itself. */
export function Gate(): ReactElement {
  const { status, me } = useSession();
  const link = useEntryLink();
  const inviteCode = useInviteCode();
  const [founded, setFounded] = useState(false);
  const question = link.pending && (
    <SwitchAccountDialog link={link.pending} onClose={link.dismiss} />
  );

  if (link.signingIn) return <WaitingScreen />;
  if (status === 'signedOut') return <SignInScreen failedLink={link.failed} />;
  if (!me || inviteCode === undefined) return <WaitingScreen />;
  if (!me.member) {
    return (
      <>
        <NoSchoolScreen
          key={inviteCode}
          me={me}
          inviteCode={inviteCode}
          onFounding={setFounded}
        />
        {question}
      </>
    );
  }
  return (
    <MemberRoutes key={me.member.id}>
      {founded && <NewSchoolDialog onClose={() => setFounded(false)} />}
      {question}
    </MemberRoutes>
  );
}
