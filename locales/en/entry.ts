export default {
  tagline: 'First-aid alarms for schools',
  emergencyNow: 'Does someone need help right now?',
  yourName: 'Your name',
  yourNameHint: 'Colleagues see it in alarms and reports.',
  signedInAs: 'Signed in as {{email}}',
  signIn: {
    title: 'Sign in',
    lead: 'We will mail you a code. There is no password.',
    email: 'Email address',
    submit: 'Sign in',
    linkExpired:
      'That link has expired or was already used. Sign in to get a new one.',
  },
  code: {
    title: 'Check your mail',
    lead: 'We sent a 6-digit code to {{email}}. Enter it here, or open the link in the mail.',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    otherAddress: 'Use another address',
  },
  join: {
    title: 'Join school',
    code: 'Invite code',
    codeHint: 'Ask your school’s administrator for it.',
  },
  create: {
    title: 'Create school',
    offer: 'If you are the first at your school',
    lead: 'You become its administrator.',
    name: 'School name',
    site: 'First site name',
    siteHint: 'Such as “Main building”. You can add more later.',
    timeZone: 'Time zone, from this device',
    retention:
      'Notes and pupils’ initials are erased after {{months}} months. Times and outcomes stay. You can change the period later.',
    joinInstead: 'I have an invite code',
  },
  created: {
    title: 'Your school is ready',
    message:
      'Staff join with this invite code. Then give them roles and shifts in Admin, where you can also find the code again.',
  },
  invitation: {
    message: 'This school added you to its staff as {{name}}.',
    confirm: 'Yes, I work here',
  },
  removed: {
    title: 'You were removed from {{school}}',
    message:
      'You get no alarms and cannot raise an SOS there. Only an administrator can restore you.',
  },
  switch: {
    title: 'Switch account?',
    message:
      'This link signs in as {{email}}. This device would stop ringing for {{current}}.',
    confirm: 'Switch account',
  },
};
