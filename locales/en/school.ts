export default {
  title: 'Your school',
  edit: 'Edit school',
  name: 'School name',
  timeZone: 'Time zone',
  timeNow: 'Time at the school now',
  zoneHelp:
    'Shifts, the Log and reports follow this clock. It should match the one on your wall.',
  zoneWarning:
    'Shifts keep their hours, in the new zone. Who is on duty may change at once.',
  invite: 'Invite code',
  inviteHelp: 'Show, share or replace it',
};
