export default {
  none: 'Ancora nessuna esercitazione',
  noneDetail:
    'Un’esercitazione fa suonare davvero i telefoni della squadra e mostra se l’aiuto arriva entro 3 minuti.',
  older: 'Mostra le precedenti',
  scorecard: 'Esito dell’esercitazione',
  start: {
    title: 'Avvia un’esercitazione',
    submit: 'Fai suonare',
    warning:
      'I telefoni suonano davvero, con la scritta ESERCITAZIONE. Un SOS reale la silenzia.',
    blocked:
      'È in corso un’emergenza reale. Finché non è chiusa non si può avviare un’esercitazione.',
    level: 'Livello',
    place: 'Luogo (facoltativo)',
  },
  end: {
    action: 'Termina',
    title: 'Terminare l’esercitazione?',
    message: 'Tutti gli allarmi si fermano e l’esito diventa definitivo.',
  },
  openLive: 'Segui',
  startedBy: '{{when}}, avviata da {{name}}',
  result: {
    running: 'ESERCITAZIONE in corso',
    met: 'Obiettivo raggiunto',
    missed: 'Obiettivo mancato',
    interrupted: 'Interrotta',
  },
  verdict: {
    running: 'I tempi compaiono man mano che la squadra li registra.',
    met: 'L’aiuto era sul posto entro 3 minuti.',
    missed: 'Non tutto è stato registrato entro 3 minuti.',
    interrupted:
      'Un SOS reale ha silenziato l’esercitazione, che non viene valutata.',
  },
  times: 'Tempi rispetto ai 3 minuti',
  stage: {
    seen: 'Visto',
    accepted: 'Accettato',
    arrived: 'Sul posto',
    aed: 'Arrivo DAE',
  },
  inTime: '{{time}}, in tempo',
  late: '{{time}}, in ritardo',
  notYet: 'Non ancora',
  never: 'Non registrato',
  reached: 'Raggiunti',
  whoWasReached: 'Persone raggiunte: {{reached}} su {{alerted}}',
  seenAfter: 'visto dopo {{time}}',
  response: {
    notReached: 'Non recapitato',
    reached: 'Recapitato, non visto',
    seen: 'Visto dopo {{time}}, senza risposta',
    declined: 'Rifiutato dopo {{time}}',
    accepted: 'Accettato dopo {{time}}',
  },
};
