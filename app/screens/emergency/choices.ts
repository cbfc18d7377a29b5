import type { TFunction } from 'i18next';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import type { RescueAction } from '@/contract/rescueRules';
import type words from '@/locales/en/emergency';

interface Offer {
  action: RescueAction;
  word: keyof typeof words.effect;
  icon: IconName;
  tone: Tone;
  /** Asks before it acts. */
  confirm?: boolean;
  /** For those that are never pinned. */
  place?: 'besideCall' | 'more';
}

export interface Choice extends Offer {
  label: string;
  effect: string;
}

/** Most needed first: the first ones that a person may use are pinned. */
const OFFERS: Offer[] = [
  { action: 'accept', word: 'accept', icon: 'check-bold', tone: 'success' },
  { action: 'coming', word: 'coming', icon: 'run-fast', tone: 'success' },
  { action: 'addStep', word: 'addStep', icon: 'plus', tone: 'primary' },
  { action: 'close', word: 'close', icon: 'check-circle', tone: 'primary' },
  {
    action: 'cancel',
    word: 'cancel',
    icon: 'cancel',
    tone: 'danger',
    confirm: true,
  },
  {
    action: 'call.worse',
    word: 'worse',
    icon: 'heart-pulse',
    tone: 'danger',
    confirm: true,
    place: 'besideCall',
  },
  {
    action: 'call.backup',
    word: 'backup',
    icon: 'account-multiple-plus',
    tone: 'primary',
    confirm: true,
  },
  {
    action: 'call.medicine',
    word: 'medicine',
    icon: 'needle',
    tone: 'medicine',
    confirm: true,
  },
  {
    action: 'call.relief',
    word: 'relief',
    icon: 'account-switch',
    tone: 'warning',
    confirm: true,
  },
  {
    action: 'takeOver',
    word: 'takeOver',
    icon: 'account-switch',
    tone: 'primary',
    confirm: true,
  },
  { action: 'decline', word: 'decline', icon: 'close', tone: 'neutral' },
  {
    action: 'noHelpNeeded',
    word: 'noHelpNeeded',
    icon: 'bell-off',
    tone: 'warning',
    confirm: true,
  },
  {
    action: 'allClear',
    word: 'allClear',
    icon: 'shield-check',
    tone: 'success',
    confirm: true,
    place: 'besideCall',
  },
  {
    action: 'record112',
    word: 'record112',
    icon: 'phone-check',
    tone: 'primary',
    place: 'more',
  },
  {
    action: 'aedArrived',
    word: 'aedArrived',
    icon: 'heart-flash',
    tone: 'success',
    place: 'more',
  },
];

/** The allowed actions as this person is offered them. */
export function choicesFor(
  emergency: Emergency,
  memberId: string,
  can: Record<RescueAction, boolean>,
  t: TFunction
): Choice[] {
  function labelOf({ action, word }: Offer): string {
    if (action === 'accept' && emergency.requesterId === memberId)
      return t('emergency.action.acceptOwn');
    if (action === 'decline' && !can.accept)
      return t('emergency.action.withdraw');
    return t(`emergency.action.${word}`);
  }
  return OFFERS.filter(({ action }) => can[action]).map(offer => ({
    ...offer,
    label: labelOf(offer),
    effect: t(`emergency.effect.${offer.word}`),
  }));
}
