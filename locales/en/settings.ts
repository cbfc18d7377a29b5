export default {
  device: {
    title: 'Alarms on this device',
    allowed: 'Notifications allowed',
    denied: 'Notifications not allowed',
    system: 'Open system settings',
    onDuty: 'On-duty mode',
    onDutyHint:
      'Keeps the screen awake while Aidbell is open. Uses more battery.',
    limit: {
      android: 'With a role, this phone rings even when locked.',
      ios: 'A locked iPhone cannot ring without Apple’s push service, which Aidbell does not use. It rings only while Aidbell is on screen.',
      web: 'This browser rings only while Aidbell is open in a tab and the device is awake.',
    },
  },
  problems: {
    permission: {
      effect: 'You can miss an alarm while Aidbell is out of sight.',
      remedy: 'Allow notifications',
    },
    channelMuted: {
      effect: 'Switch the alarm channel back on, with its sound.',
      remedy: 'Open channel settings',
    },
    soundBlocked: {
      effect: 'The browser stays silent until you click this page.',
      remedy: 'Switch sound on',
    },
    batteryOptimised: {
      effect:
        'Android may cut the connection while the screen is off. Let Aidbell run unrestricted.',
      remedy: 'Open battery settings',
    },
    fullScreenBlocked: {
      effect: 'An alarm will ring, but will not light up the lock screen.',
      remedy: 'Allow full screen',
    },
    dndNotBypassed: {
      effect: 'Give Aidbell access, so that it rings in every mode.',
      remedy: 'Give access',
    },
  },
  byHandInBrowser:
    'Click the icon beside the address bar, open this site’s settings and allow notifications and sound.',
  byHandOnPhone: 'Change this under Aidbell in the system settings.',
  test: {
    start: 'Test my alarm',
    waiting:
      'It rings in {{seconds}} seconds. Lock your phone or switch to another window now.',
    waitingOpen: 'It rings in {{seconds}} seconds. Keep Aidbell on screen.',
    question: 'Did you hear it?',
    ringing: 'This is your test alarm. Nobody else was alerted.',
    missed: 'The test alarm did not reach the app in time.',
    heard: 'Yes, I heard it',
    passed: 'Your alarm works on this device',
    failed: 'Check the volume and any warning in Settings, then test again.',
  },
  away: 'When you are away',
  dnd: {
    label: 'Do not disturb',
    meaning: 'You get no alarms while this is on.',
    lastResort:
      'You get no alarms, except as an administrator when nobody else is available or answers.',
    lastResortShort: 'Last resort only',
    locked: 'Allow notifications before you switch off do not disturb.',
    until: 'Until {{date}}',
    noEnd: 'No end set',
    staysOn: 'It stays on until you switch it off.',
    endsIfAllowed: 'It ends by itself, as long as notifications are allowed.',
    setEnd: 'Set an end',
    changeEnd: 'Change the end',
    howLong: 'For how long?',
    ends: {
      tomorrow: 'Until tomorrow',
      date: 'Until a date',
      never: 'Until I switch it off',
    },
    backOn: 'Back on',
    backOnHint: 'Alarms return at the start of that day.',
  },
  rename: 'Change your name',
  mainSite: 'Main site',
  display: 'Display',
  appearance: 'Appearance',
  language: 'Language',
  choices: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    en: 'English',
    it: 'Italiano',
  },
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'This device will not ring or raise an SOS until you sign in again.',
  leave: 'Leave school',
  leaveTitle: 'Leave the school?',
  leaveMessage:
    'You lose your roles and shifts at {{school}} and get no more alarms. Your name stays in past logs.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your mail address, devices and place in the school are deleted. Your name stays in past logs. This cannot be undone.',
};
