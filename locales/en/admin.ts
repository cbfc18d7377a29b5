export default {
  groups: { watch: 'Watch', setUp: 'Set up', review: 'Review' },
  sections: {
    overview: 'Overview',
    readiness: 'Readiness',
    coverage: 'Coverage',
    staff: 'Staff',
    sites: 'Sites',
    shifts: 'Shifts',
    coordinators: 'Coordinator group',
    school: 'School',
    drills: 'Drills',
    reports: 'Reports',
    privacy: 'Privacy',
  },
};
