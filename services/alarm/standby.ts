import type { TFunction } from 'i18next';
import type { Device, Message } from '../device/types';
import type { LiveLink } from '../liveLink';
import type { Profile } from '../session/profile';
import type { UserValues } from '../session/userValues';
import { onChange, type Release } from '../store';
import { createTimer } from '../timer';

const WARN_AFTER = 60_000;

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
  const warning = createTimer();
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

  onChange([profile.me], mayBeAlerted, needed => {
    const name = tools.platform === 'ios' ? 'suspended' : 'listening';
    ringer.standBy(needed ? message(name) : null);
    if (needed) void values.read(ON_DUTY_MODE);
  });

  onChange(
    [profile.me, link.state],
    () => mayBeAlerted() && link.state.get() !== 'live',
    cutOff => {
      warning.clear();
      if (!cutOff) return ringer.warn(null);
      warning.set(WARN_AFTER, () => ringer.warn(message('linkDown')));
    }
  );

  onChange(
    [values.loaded],
    () => values.loaded.get()[ON_DUTY_MODE] === true,
    onDuty => {
      letSleep?.();
      letSleep = onDuty ? tools.keepAwake() : undefined;
    }
  );
}
