export default {
  count: 'Emergenze',
  escalated: 'Inoltrate agli amministratori',
  cancelled: 'Annullate',
  times: 'Tempi di intervento',
  toAccept: 'Tempo di risposta',
  toArrive: 'Tempo di arrivo',
  median: 'Mediana',
  p90: '90º percentile',
  measured_one: '1 emergenza',
  measured_other: '{{count}} emergenze',
  timesHelp:
    'Contati dall’SOS. Metà dei casi non supera la mediana, e nove su dieci non superano il 90º percentile.',
  byMonth: 'Per mese',
  byYear: 'Per anno',
  bySite: 'Per sede',
  byLevel: 'Per livello',
  medians: 'Mediana: risposta {{accept}} · arrivo {{arrive}}',
  drills: 'Esercitazioni, escluse dai dati',
  empty: 'Nessuna emergenza da mostrare',
  emptyHint:
    'I dati compaiono quando c’è un’emergenza reale nella sede e nelle date scelte.',
};
