export default {
  state: {
    several: 'Due o più persone',
    one: 'Una persona',
    gap: 'Nessuno copre',
    noShift: 'Nessun turno',
  },
  span: 'Dalle {{start}} alle {{end}}: {{state}}',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  uncovered: '{{length}} di turno senza copertura',
  covered: 'Tutti i turni sono coperti',
  explained:
    'I prossimi sette giorni. Chi ha attivato Non disturbare conta solo dal giorno in cui termina. Se nessuno copre, un SOS va agli addetti fuori turno oppure agli amministratori.',
  noShifts: 'Nessuno copre questa sede',
  noShiftsDetail: 'Non ha turni. Aggiungine uno e scegli le persone.',
  editShifts: 'Modifica i turni',
};
