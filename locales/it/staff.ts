export default {
  search: 'Cerca per nome o email',
  select: 'Scegli',
  stopSelecting: 'Termina la selezione',
  import: 'Importa',
  showEveryone: 'Mostra tutti',
  alone:
    'Per ora ci sei solo tu. Invita i colleghi o importa l’elenco del personale con i ruoli.',
  tiles: { members: 'Membri', responders: 'Addetti', invited: 'In attesa' },
  people_one: '{{count}} persona',
  people_other: '{{count}} persone',
  invited_one: '{{count}} in attesa di accesso',
  invited_other: '{{count}} in attesa di accesso',
  standing: {
    new: 'Nuovo',
    invited: 'In attesa di accesso',
    removed: 'Rimosso',
  },
  standingHelp: {
    new: 'Ha usato il codice di invito. Fino alla conferma può inviare un SOS, ma vede poco delle altre emergenze.',
    invited:
      'Non riceve allarmi finché non accede con questo indirizzo e conferma la scuola.',
    removed:
      'Riavrà ruoli e turni, ma non i diritti di amministratore, e dovrà accedere di nuovo.',
  },
  filter: {
    action: 'Filtri',
    active: 'Filtri ({{filters}})',
    title: 'Filtra il personale',
    standing: 'Stato',
    role: 'Ruolo',
    allSites: 'Tutte le sedi',
  },
  roles: 'Ruoli',
  coordinatorAt: 'Gruppo dei coordinatori: {{sites}}',
  mainSite: 'Sede principale',
  shifts: 'Turni',
  otherShifts: 'Turni di altre sedi',
  noShift: 'Senza turno',
  noShiftHelp:
    'Senza un turno riceve l’allarme solo quando nessuno è in turno.',
  noShiftsYet: 'La scuola non ha ancora turni. Aggiungili in Turni.',
  adminHelp:
    'Configura la scuola, vede ogni emergenza e riceve l’allarme quando nessuno risponde.',
  saved: '{{name}}: modifiche salvate',
  confirm: 'Conferma',
  confirmed: 'Hai confermato {{name}}',
  newcomers: {
    waiting_one: '{{count}} nuovo membro da confermare',
    waiting_other: '{{count}} nuovi membri da confermare',
    title: 'Nuovi membri',
    help: 'Chiunque abbia il codice di invito può entrare. Spunta i colleghi che riconosci.',
    done_one: '{{count}} membro confermato',
    done_other: '{{count}} membri confermati',
  },
  remove: {
    action: 'Rimuovi dalla scuola',
    title: 'Rimuovere {{name}}?',
    message:
      'La sua sessione termina subito e non riceve più allarmi. Il nome resta nei rapporti passati. Solo un amministratore può consentirne il rientro.',
    done: 'Hai rimosso {{name}}',
  },
  restore: {
    action: 'Ripristina',
    title: 'Ripristinare {{name}}?',
    noAccount:
      'Ha eliminato il proprio account. Dopo il ripristino potrà usare di nuovo il codice di invito.',
    done: 'Hai ripristinato {{name}}',
    mayJoin: '{{name}} può entrare di nuovo nella scuola',
  },
  bulk: {
    title_one: 'Modifica {{count}} persona',
    title_other: 'Modifica {{count}} persone',
    help: 'Cambia solo ciò che scegli qui.',
    keepSite: 'Lascia com’è',
    addRoles: 'Assegna ruoli',
    removeRoles: 'Togli ruoli',
    addShifts: 'Aggiungi ai turni',
    removeShifts: 'Togli dai turni',
    done_one: '{{count}} persona aggiornata',
    done_other: '{{count}} persone aggiornate',
  },
  invite: {
    action: 'Invita',
    title: 'Invita i colleghi',
    help: 'Accedono e digitano il codice. Con il link o il codice QR lo trovano già inserito.',
    qr: 'Codice QR del link di invito',
    share: 'Condividi il link',
    copy: 'Copia il codice',
    copied: { link: 'Link copiato', code: 'Codice copiato' },
    copyByHand:
      'Il dispositivo non ha permesso la copia. Seleziona il codice o il link e copialo a mano.',
    message:
      'Entra in {{schoolName}} su Aidbell, il nostro allarme di primo soccorso. Il codice di invito è {{code}}.',
    replace: 'Cambia codice',
    replaceTitle: 'Cambiare il codice di invito?',
    replaceMessage:
      'Il codice, il link e il codice QR attuali smettono di funzionare. Chi è già entrato resta.',
  },
};
