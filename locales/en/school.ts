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
  close: {
    action: 'Close school',
    help: 'Created by mistake? Close it to join another school.',
    title: 'Close {{name}}?',
    message:
      'You leave the school, and nobody can join it or read its Log again. This cannot be undone.',
  },
};
