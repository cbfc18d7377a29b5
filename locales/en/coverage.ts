export default {
  state: {
    several: 'Two or more people',
    one: 'One person',
    gap: 'Nobody covers',
    noShift: 'No shift, no cover',
  },
  span: '{{start}} to {{end}}: {{state}}',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  uncovered: '{{length}} of shift time uncovered',
  covered: 'Every shift is covered',
  explained:
    'The next seven days. Someone on do-not-disturb counts only from the day it ends. When nobody covers, an SOS goes to off-shift staff with the role, or else to the administrators.',
  noShifts: 'Nobody covers this site',
  noShiftsDetail: 'It has no shifts. Add one and choose its people.',
  editShifts: 'Edit shifts',
};
