import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useLinkingURL } from 'expo-linking';
import { toFailure, type ApiFailure } from '@/hooks/failure';
import { useSession } from '@/hooks/useSession';
import { credentialsIn, wipeAddress, type Credentials } from '../links';

export type FailedLink = Credentials & { failure: ApiFailure };

interface EntryLink {
  signingIn: boolean;
  /** A link for someone other than the person who is signed in. */
  pending?: Credentials;
  failed?: FailedLink;
  dismiss: () => void;
}

/** Signs in with the link that opened the app, if it is a sign-in link. */
export function useEntryLink(): EntryLink {
  const { status, me, signIn } = useSession();
  const url = useLinkingURL();
  const link = useMemo(() => credentialsIn(url), [url]);
  const [done, setDone] = useState<{
    link?: Credentials;
    failure?: ApiFailure;
  }>({});
  const open = done.link === link ? undefined : link;
  // A stranger's link must not quietly take a responder out of their school.
  const safe =
    status === 'signedOut' || me?.user.email === link?.email.toLowerCase();
  const [started, setStarted] = useState<Credentials>();
  if (open && safe && started !== open) setStarted(open);
  if (done.failure && status === 'signedIn') setDone({ link });

  useEffect(() => {
    if (link) wipeAddress();
  }, [link]);

  const follow = useEffectEvent((followed: Credentials) =>
    signIn(followed.email, followed.code).then(
      () => setDone({ link: followed }),
      error => setDone({ link: followed, failure: toFailure(error) })
    )
  );
  useEffect(() => {
    if (started) void follow(started);
  }, [started]);

  return {
    signingIn: !!open && status === 'signedOut',
    pending: started === open ? undefined : open,
    failed: done.link &&
      done.failure && { ...done.link, failure: done.failure },
    dismiss: () => setDone({ link }),
  };
}
