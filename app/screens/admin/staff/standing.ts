import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { StaffMember } from '@/contract/member';

/** What sets a person apart from an ordinary member. */
export const STANDINGS = ['new', 'invited', 'removed'] as const;
export type Standing = (typeof STANDINGS)[number];

export const STANDING_LOOKS: Record<Standing, { icon: IconName; tone: Tone }> =
  {
    new: { icon: 'account-question', tone: 'warning' },
    invited: { icon: 'account-clock', tone: 'neutral' },
    removed: { icon: 'account-off', tone: 'neutral' },
  };

export function standingOf({ status, isNew }: StaffMember): Standing | null {
  if (status === 'invited' || status === 'removed') return status;
  return isNew ? 'new' : null;
}
