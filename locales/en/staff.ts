export default {
  search: 'Search by name or email',
  select: 'Select',
  stopSelecting: 'Stop selecting',
  import: 'Import',
  showEveryone: 'Show everyone',
  alone:
    'You are the only member so far. Invite your colleagues, or import your staff list with their roles.',
  tiles: {
    members: 'Members',
    responders: 'Responders',
    invited: 'Not joined',
  },
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  invited_one: '{{count}} not joined yet',
  invited_other: '{{count}} not joined yet',
  standing: { new: 'New', invited: 'Not joined yet', removed: 'Removed' },
  standingHelp: {
    new: 'Joined with the invite code. Until confirmed, they can raise an SOS but see little of other emergencies.',
    invited:
      'Gets no alarms until they sign in with this address and confirm the school.',
    removed:
      'They get their roles and shifts back, but not administrator rights, and must sign in again.',
  },
  filter: {
    action: 'Filter',
    active: 'Filter ({{filters}})',
    title: 'Filter staff',
    standing: 'Status',
    role: 'Role',
    allSites: 'All sites',
  },
  roles: 'Roles',
  coordinatorAt: 'Coordinator group: {{sites}}',
  mainSite: 'Main site',
  shifts: 'Shifts',
  otherShifts: 'Shifts at other sites',
  noShift: 'No shift',
  noShiftHelp:
    'Without a shift, they are alerted only when nobody is on shift.',
  noShiftsYet: 'The school has no shifts yet. Add them under Shifts.',
  adminHelp:
    'Sets up the school, sees every emergency, and is alerted when nobody answers.',
  saved: '{{name}} saved',
  confirm: 'Confirm',
  confirmed: '{{name}} confirmed',
  newcomers: {
    waiting_one: '{{count}} new member to confirm',
    waiting_other: '{{count}} new members to confirm',
    title: 'New members',
    help: 'Anyone with the invite code can join. Tick the colleagues you recognise.',
    done_one: '{{count}} member confirmed',
    done_other: '{{count}} members confirmed',
  },
  remove: {
    action: 'Remove from school',
    title: 'Remove {{name}}?',
    message:
      'They are signed out at once and get no more alarms. Their name stays in past reports. Only an administrator can let them back in.',
    done: '{{name}} removed',
  },
  restore: {
    action: 'Restore',
    title: 'Restore {{name}}?',
    noAccount:
      'They have deleted their account. Restoring lets them use the invite code again.',
    done: '{{name}} restored',
    mayJoin: '{{name}} can join the school again',
  },
  bulk: {
    title_one: 'Edit {{count}} person',
    title_other: 'Edit {{count}} people',
    help: 'Only what you choose here changes.',
    keepSite: 'Leave as it is',
    addRoles: 'Give roles',
    removeRoles: 'Take away roles',
    addShifts: 'Put on shifts',
    removeShifts: 'Take off shifts',
    done_one: '{{count}} person saved',
    done_other: '{{count}} people saved',
  },
  invite: {
    action: 'Invite',
    title: 'Invite colleagues',
    help: 'They sign in, then type the code. The link and the QR code fill it in for them.',
    qr: 'QR code of the invite link',
    share: 'Share link',
    copy: 'Copy code',
    copied: { link: 'Link copied', code: 'Code copied' },
    copyByHand:
      'This device would not copy it. Select the code or the link, and copy it by hand.',
    message:
      'Join {{schoolName}} on Aidbell, our first-aid alarm. The invite code is {{code}}.',
    replace: 'Replace code',
    replaceTitle: 'Replace the invite code?',
    replaceMessage:
      'The present code, link and QR code stop working. Those who have joined stay.',
  },
};
