export default {
  title: 'Importa il personale',
  howTitle: 'L’elenco del personale',
  how: 'Una persona per riga, sotto le intestazioni Nome, Email, Ruoli, Sede e Turni. Bastano nome ed email. Vedrai che cosa cambia prima di salvare.',
  chooseFile: 'Scegli un file CSV',
  template: 'Scarica il modello',
  templateName: 'aidbell-personale.csv',
  templateHeader: 'Nome;Email;Ruoli;Sede;Turni',
  guideTitle: 'Che cosa scrivere',
  guideMissing:
    'Le sedi e i turni che mancano si possono aggiungere dall’anteprima.',
  pasteTitle: 'Oppure incolla da un foglio di calcolo',
  pasteLabel: 'Righe, intestazioni comprese',
  preview: 'Anteprima',
  pasted: 'Righe incollate',
  tooLarge:
    'L’elenco supera i 2 MB o le 5.000 righe. Dividilo e importa una parte alla volta.',
  unreadable: 'Impossibile aprire il file. Sceglilo di nuovo.',
  another: 'Cambia elenco',
  apply_one: 'Importa {{count}} persona',
  apply_other: 'Importa {{count}} persone',
  applyBlocked: 'Importa',
  done_one: '{{count}} persona importata',
  done_other: '{{count}} persone importate',
  next: 'Ora invia loro questo link. Accedono con l’indirizzo dell’elenco, confermano la scuola e hanno i loro ruoli.',
  discard: 'Le righe incollate non sono state importate.',
  blocked: 'Non viene importato nulla finché resta un problema.',
  upToDate:
    'La scuola corrisponde già a questo elenco. Non c’è nulla da importare.',
  ready:
    'Nessuno viene rimosso. Le nuove persone ricevono gli allarmi dopo l’accesso e la conferma della scuola.',
  ignored: 'Colonne ignorate: {{columns}}',
  tiles: {
    add: 'Da aggiungere',
    change: 'Da modificare',
    same: 'Invariati',
    problems: 'Problemi',
  },
  action: {
    add: 'Aggiunta',
    change: 'Modifica',
    same: 'Invariato',
    skip: 'Resta rimosso',
  },
  field: {
    displayName: 'Nome',
    roles: 'Ruoli',
    mainSiteId: 'Sede',
    shiftIds: 'Turni',
  },
  becomes: '{{field}}: {{before}} → {{after}}',
  none: 'nessuno',
  row: 'Riga {{row}}',
  rows: 'Righe {{rows}}',
  rowsAndMore: 'Righe {{rows}} e altre {{more}}',
  wholeFile: 'Tutto il file',
  addSite: 'Aggiungi questa sede',
  addShift: 'Aggiungi questo turno',
  problem: {
    notUtf8:
      'Questo non è un file CSV UTF-8. In Excel scegli Salva con nome e poi «CSV UTF-8». Puoi anche copiare le righe e incollarle.',
    noHeader:
      'Manca la riga delle intestazioni. Scrivi «Nome» ed «Email» sopra quelle colonne e separa le colonne con virgole, punti e virgola o tabulazioni.',
    noNameColumn: 'Nessuna colonna ha l’intestazione «Nome».',
    columnRepeated:
      'La colonna «{{value}}» ha lo stesso significato di una precedente. Tienine una sola.',
    badQuotes: 'Ci sono virgolette fuori posto o mai chiuse.',
    noRows: 'Sotto le intestazioni non c’è nessuno.',
    extraCells:
      '«{{value}}» è oltre l’ultima intestazione. Metti tra virgolette le celle che contengono una virgola o un punto e virgola.',
    emailMissing: 'Manca l’indirizzo email.',
    emailInvalid: '«{{value}}» non è un indirizzo email.',
    emailRepeated:
      '{{value}} compare anche in una riga precedente. Tieni una sola riga per persona.',
    nameMissing: 'Manca il nome.',
    nameInvalid:
      'Il nome «{{value}}» supera gli 80 caratteri o ne contiene uno danneggiato.',
    roleUnknown:
      '«{{value}}» non è un ruolo. Usa Primo soccorso, DAE, Farmaci o Coordinatore.',
    siteUnknown: 'La scuola non ha una sede in uso chiamata «{{value}}».',
    shiftUnknown: 'Non esiste un turno chiamato «{{value}}» in: {{siteName}}.',
  },
};
