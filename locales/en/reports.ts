export default {
  count: 'Emergencies',
  escalated: 'Escalated to administrators',
  cancelled: 'Cancelled',
  times: 'Response times',
  toAccept: 'Time to accept',
  toArrive: 'Time to arrive',
  median: 'Median',
  p90: '90th percentile',
  measured_one: '1 emergency',
  measured_other: '{{count}} emergencies',
  timesHelp:
    'Counted from the SOS. Half took no longer than the median, and nine in ten no longer than the 90th percentile.',
  byMonth: 'By month',
  byYear: 'By year',
  bySite: 'By site',
  byLevel: 'By level',
  medians: 'Median: accept {{accept}} · arrive {{arrive}}',
  drills: 'Drills, not counted',
  empty: 'No emergencies to report',
  emptyHint:
    'Figures appear once there is a real emergency at the chosen site and dates.',
};
