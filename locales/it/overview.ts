export default {
  unanswered: 'In attesa',
  inHand: 'In carico',
  quietSites: 'Sedi tranquille',
  none: 'Nessuna emergenza in corso',
  noneDetail: 'Un SOS da qualsiasi sede compare qui da solo.',
  noneKnown: 'All’ultimo contatto non c’erano emergenze in corso',
  notLive: 'Questa schermata non è aggiornata',
  notLiveDetail:
    'Un nuovo SOS non può comparire finché non torna la connessione.',
  nobodyInCharge: 'Nessuno l’ha presa in carico',
  sites: 'Sedi',
  quiet: 'Tutto tranquillo',
  drill: 'Esercitazione in corso',
  active_one: '1 emergenza',
  active_other: '{{count}} emergenze',
  gaps_one: '1 ruolo scoperto',
  gaps_other: '{{count}} ruoli scoperti',
};
