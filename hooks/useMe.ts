import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Me } from '@/contract/account';
import type { Member } from '@/contract/member';
import type { School } from '@/contract/school';
import { useStore } from './useStore';

export type Membership = Me & { member: Member; school: School };

function isMembership(me: Me | null): me is Membership {
  return !!me?.member && !!me.school;
}

/** For screens that only members reach. */
export function useMe(): Membership {
  const me = useStore(useServices().profile.me);
  // A dialog in a portal renders once more after its screen has gone.
  const [atMount] = useState(me);
  const shown = isMembership(me) ? me : atMount;
  if (!isMembership(shown)) throw new Error('useMe needs a school member.');
  return shown;
}
