import { useEffect, useState } from 'react';
import { useLinkingURL } from 'expo-linking';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { inviteCodeIn, wipeAddress } from '../links';

const KEY = 'aidbell.inviteCode';

/**
 * The code of the last invite link: empty without one, undefined while loading.
 * It is stored, because the sign-in mail's link opens another tab.
 */
export function useInviteCode(): string | undefined {
  const { storage } = useDevice();
  const joined = !!useSession().me?.member;
  const linked = inviteCodeIn(useLinkingURL());
  const [stored, setStored] = useState<string>();

  useEffect(() => {
    if (!linked) return;
    wipeAddress();
    void storage.setItem(KEY, linked);
  }, [storage, linked]);

  useEffect(() => {
    if (joined) void storage.removeItem(KEY);
    storage.getItem(KEY).then(
      code => setStored(code ?? ''),
      () => setStored('')
    );
  }, [storage, joined]);

  return linked ?? stored;
}
