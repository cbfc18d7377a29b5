export default {
  groups: { watch: 'Controlla', setUp: 'Organizza', review: 'Verifica' },
  sections: {
    overview: 'Panoramica',
    readiness: 'Prontezza',
    coverage: 'Copertura',
    staff: 'Personale',
    sites: 'Sedi',
    shifts: 'Turni',
    coordinators: 'Coordinatori',
    school: 'Scuola',
    drills: 'Esercitazioni',
    reports: 'Statistiche',
    privacy: 'Privacy',
  },
};
