export default {
  intro:
    'An SOS rings those who are on shift at its site. Times are in {{timeZone}}.',
  emptyTitle: 'No shifts yet',
  emptyMessage:
    'Add one, such as Morning or Evening. Until then, an SOS rings everyone with the right role at that site, at any hour.',
  count_one: '{{count}} shift',
  count_other: '{{count}} shifts',
  add: 'Add shift',
  edit: 'Edit shift',
  copy: 'Copy {{name}}, {{site}}',
  name: 'Shift name',
  site: 'Site',
  weekdays: 'Days',
  startDays: 'Days on which it starts',
  start: 'Start',
  end: 'End',
  people: 'People',
  overnight: 'Overnight: ends at {{end}} the next day',
  wholeDay: '24 hours: ends at {{end}} the next day',
  nobody: 'Nobody on it',
  saved: '{{name}} saved',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'Its people keep their roles, but are no longer on shift at these hours.',
  deleted: '{{name}} deleted',
};
