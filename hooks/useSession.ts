import { useServices } from '@/contexts/ServicesContext';
import type { Me } from '@/contract/account';
import type { Session, SessionStatus } from '@/services/session/session';
import type { ApiFailure } from './failure';
import { useStore } from './useStore';

interface SessionView extends Pick<
  Session,
  'requestCode' | 'signIn' | 'signOut'
> {
  status: SessionStatus;
  /** Null while signed out, and until the first answer after signing in. */
  me: Me | null;
  meFailure: ApiFailure | null;
  refreshMe(): Promise<void>;
}

export function useSession(): SessionView {
  const { session, profile } = useServices();
  return {
    status: useStore(session.status),
    me: useStore(profile.me),
    meFailure: useStore(profile.failure),
    refreshMe: profile.refresh,
    requestCode: session.requestCode,
    signIn: session.signIn,
    signOut: session.signOut,
  };
}
