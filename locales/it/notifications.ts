export default {
  channel: {
    alarm: 'Allarmi SOS',
    nudge: 'Promemoria durante un’emergenza',
    warning: 'Avvisi sulla connessione',
    standby: 'In ascolto degli allarmi',
  },
  alarm: {
    plain: 'SOS',
    conscious: 'SOS: Cosciente',
    unconscious: 'SOS: Incosciente',
    coordinator: 'SOS: Coordinatore delle emergenze',
  },
  drill: 'ESERCITAZIONE – {{title}}',
  accept: 'Accetta',
  decline: 'Rifiuta',
  accepted: 'Hai accettato. Tocca per aprire.',
  takenBy: 'Presa in carico da {{name}}',
  notNeeded: 'La tua risposta non serve più',
  notSent: {
    title: 'La tua risposta non è stata inviata',
    body: 'Apri Aidbell e riprova.',
  },
  nudge: {
    aedNeeded: 'Serve ancora il DAE',
    firstAidNeeded: 'Serve ancora un addetto al primo soccorso',
    noArrival: 'Sei sul posto? Aggiorna il rapporto',
    takenOver: 'Un collega è subentrato al tuo posto',
    allClear: 'Cessato allarme',
  },
  test: {
    title: 'Allarme di prova',
    body: 'Apri Aidbell e indica se lo hai sentito.',
  },
  listening: {
    title: 'Aidbell è in funzione',
    body: 'Resta attiva perché un SOS possa suonare a schermo spento.',
  },
  suspended: {
    title: 'Ora gli allarmi non possono suonare su questo iPhone',
    body: 'Mentre sei in servizio, tieni Aidbell sullo schermo e connessa.',
  },
  linkDown: {
    title: 'Gli allarmi non possono raggiungerti',
    body: 'Aidbell è senza connessione da un minuto. Aprila e controlla il Wi-Fi o i dati mobili.',
  },
};
