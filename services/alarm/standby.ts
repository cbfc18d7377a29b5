import type { TFunction } from 'i18next';
import type { Device, Message } from '../device/types';
import type { LiveLink } from '../liveLink';
import type { Profile } from '../session/profile';
import type { UserValues } from '../session/userValues';
import { onChange, type Release } from '../store';

const WARN_AFTER = 60_000;
/** Every second heartbeat, to spare the system's scheduler. */
const POSTPONE_EVERY = 9_000;

/** The stored choice to keep the screen on, since an iPhone rings only then. */
export const ON_DUTY_MODE = 'onDutyMode';

/** Keeps a responder's device listening, and tells them when it is not. */
export function keepStandingBy(
  { ringer, tools }: Device,
  link: LiveLink,
  profile: Profile,
  values: UserValues,
  t: TFunction
): void {
  let postponedAt = 0;
  let letSleep: Release | undefined;

  // Shift and do-not-disturb play no part: the fallbacks reach past both.
  function mayBeAlerted(): boolean {
    const member = profile.member();
    return !!member && (member.isAdmin || member.roles.length > 0);
  }

  function message(name: 'listening' | 'suspended' | 'linkDown'): Message {
    return {
      title: t(`notifications.${name}.title`),
      body: t(`notifications.${name}.body`),
    };
  }

  // The warning is always on its way, and only a sign of life puts it off. So
  // it comes even when the app has been suspended or killed.
  function postponeWarning(): void {
    const name = tools.platform === 'ios' ? 'suspended' : 'linkDown';
    postponedAt = Date.now();
    ringer.warnLater({ ...message(name), delay: WARN_AFTER });
  }

  onChange([profile.me], mayBeAlerted, needed => {
    ringer.standBy?.(needed ? message('listening') : null);
    if (!needed) return ringer.warnLater(null);
    postponeWarning();
    void values.read(ON_DUTY_MODE);
  });

  link.onSignOfLife(() => {
    const due = Math.abs(Date.now() - postponedAt) >= POSTPONE_EVERY;
    if (due && mayBeAlerted()) postponeWarning();
  });

  onChange(
    [values.loaded],
    () => values.loaded.get()[ON_DUTY_MODE] === true,
    onDuty => {
      letSleep?.();
      letSleep = onDuty ? tools.keepAwake() : undefined;
    }
  );
}
