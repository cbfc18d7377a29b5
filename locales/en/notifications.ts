export default {
  channel: {
    alarm: 'SOS alarms',
    nudge: 'Reminders during an emergency',
    warning: 'Connection warnings',
    standby: 'Listening for alarms',
  },
  alarm: {
    plain: 'SOS',
    conscious: 'SOS: Conscious',
    unconscious: 'SOS: Unconscious',
    coordinator: 'SOS: School emergency coordinator',
  },
  drill: 'DRILL – {{title}}',
  accept: 'Accept',
  decline: 'Decline',
  accepted: 'You accepted. Tap to open.',
  takenBy: 'Taken by {{name}}',
  notNeeded: 'Your answer is no longer needed',
  notSent: {
    title: 'Your answer was not sent',
    body: 'Open Aidbell and try again.',
  },
  nudge: {
    aedNeeded: 'AED still needed',
    firstAidNeeded: 'First aider still needed',
    noArrival: 'Have you arrived? Add a step to the report',
    takenOver: 'A colleague has taken over from you',
    allClear: 'All clear',
  },
  test: {
    title: 'Test alarm',
    body: 'Open Aidbell and say whether you heard it.',
  },
  listening: {
    title: 'Aidbell is running',
    body: 'It stays on so that an SOS can ring with the screen off.',
  },
  suspended: {
    title: 'Alarms cannot ring on this iPhone now',
    body: 'While you are on duty, keep Aidbell on screen and connected.',
  },
  linkDown: {
    title: 'Alarms cannot reach you',
    body: 'Aidbell has had no connection for a minute. Open it, and check Wi-Fi or mobile data.',
  },
};
