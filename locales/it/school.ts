export default {
  title: 'La tua scuola',
  edit: 'Modifica scuola',
  name: 'Nome della scuola',
  timeZone: 'Fuso orario',
  timeNow: 'Ora attuale a scuola',
  zoneHelp:
    'Turni, Registro e statistiche seguono questo orologio. Deve coincidere con quello sulla parete.',
  zoneWarning:
    'I turni mantengono gli orari, nel nuovo fuso. Chi è in servizio può cambiare subito.',
  invite: 'Codice di invito',
  inviteHelp: 'Mostralo, condividilo o cambialo',
  close: {
    action: 'Chiudi la scuola',
    help: 'L’hai creata per errore? Chiudila per entrare in un’altra scuola.',
    title: 'Chiudere {{name}}?',
    message:
      'Lasci la scuola e nessuno potrà più entrarvi né leggerne il Registro. Non si può annullare.',
  },
};
