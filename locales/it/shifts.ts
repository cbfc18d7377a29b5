export default {
  intro:
    'Un SOS chiama chi è in turno in quella sede. Gli orari seguono il fuso {{timeZone}}.',
  emptyTitle: 'Ancora nessun turno',
  emptyMessage:
    'Aggiungine uno, come Mattina o Sera. Fino ad allora un SOS chiama a qualsiasi ora tutti gli addetti competenti di quella sede.',
  count_one: '{{count}} turno',
  count_other: '{{count}} turni',
  add: 'Aggiungi turno',
  edit: 'Modifica turno',
  copy: 'Duplica {{name}}, {{site}}',
  name: 'Nome del turno',
  site: 'Sede',
  weekdays: 'Giorni',
  startDays: 'Giorni in cui inizia',
  start: 'Inizio',
  end: 'Fine',
  people: 'Persone',
  overnight: 'Notturno: finisce alle {{end}} del giorno dopo',
  wholeDay: '24 ore: finisce alle {{end}} del giorno dopo',
  nobody: 'Nessuno assegnato',
  saved: 'Turno salvato: {{name}}',
  deleteTitle: 'Eliminare {{name}}?',
  deleteMessage:
    'Le persone mantengono i ruoli, ma non sono più in turno in questi orari.',
  deleted: 'Turno eliminato: {{name}}',
};
