export default {
  add: 'Aggiungi sede',
  edit: 'Modifica sede',
  name: 'Nome della sede',
  saved: 'Sede salvata: {{name}}',
  noAddress: 'Manca l’indirizzo. Il personale lo legge quando chiama il 112.',
  detail: {
    address: 'Indirizzo',
    ambulanceEntrance: 'Ingresso per l’ambulanza',
    aedPlace: 'Dove si trova il DAE',
    medicinePlace: 'Armadietto dei farmaci',
    places: 'Nomi dei luoghi',
  },
  help: {
    address: 'Da leggere all’operatore del 112',
    ambulanceEntrance: 'Per esempio «Cancello nord, lato palestra»',
    aedPlace: 'Mostrato a chi va a prenderlo',
    medicinePlace: 'Dove si trova. Mai il nome di un alunno',
    places:
      'Uno per riga, fino a {{most}}. Un tocco lo inserisce nella nota dell’SOS.',
  },
  archive: {
    action: 'Archivia',
    title: 'Archiviare {{name}}?',
    message:
      'Non vi si potranno inviare nuovi SOS. Le sue emergenze restano nel Registro.',
    moveTo_one: 'Sposta {{count}} persona in',
    moveTo_other: 'Sposta {{count}} persone in',
    moveHelp: 'I ruoli restano. Poi assegna i turni nella nuova sede.',
    shifts_one: 'Il suo turno viene eliminato.',
    shifts_other: 'I suoi {{count}} turni vengono eliminati.',
    done: 'Sede archiviata: {{name}}',
  },
  archived: 'Archiviata',
  restore: 'Ripristina',
  restored: 'Sede di nuovo in uso: {{name}}',
  nameTaken: 'Un’altra sede si chiama {{name}}. Prima rinomina quella.',
  coordinators: {
    group: 'Gruppo dei coordinatori',
    intro:
      'Il gruppo di ogni sede riceve i suoi allarmi Coordinatore emergenze, per eventi come incendi o terremoti.',
    nobody: 'Ancora nessuno. Questi allarmi arrivano agli amministratori.',
    more_one: 'e {{count}} altra persona',
    more_other: 'e altre {{count}} persone',
    saved: 'Gruppo dei coordinatori salvato',
  },
};
