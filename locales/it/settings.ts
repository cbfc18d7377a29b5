export default {
  device: {
    title: 'Allarmi su questo dispositivo',
    allowed: 'Notifiche consentite',
    denied: 'Notifiche non consentite',
    system: 'Apri le impostazioni di sistema',
    onDuty: 'Modalità in servizio',
    onDutyHint:
      'Tiene acceso lo schermo mentre Aidbell è aperta. Consuma più batteria.',
    limit: {
      android: 'Se hai un ruolo, questo telefono suona anche da bloccato.',
      ios: 'Un iPhone bloccato non può suonare senza il servizio push di Apple, che Aidbell non usa. Suona solo mentre Aidbell è sullo schermo.',
      web: 'Questo browser suona solo se Aidbell è aperta in una scheda e il dispositivo è attivo.',
    },
  },
  problems: {
    permission: {
      effect: 'Puoi perdere un allarme quando Aidbell non è in primo piano.',
      remedy: 'Consenti le notifiche',
    },
    channelMuted: {
      effect: 'Riattiva il canale degli allarmi, con il suo suono.',
      remedy: 'Apri il canale',
    },
    soundBlocked: {
      effect: 'Il browser resta muto finché non fai clic su questa pagina.',
      remedy: 'Attiva l’audio',
    },
    batteryOptimised: {
      effect:
        'A schermo spento Android può chiudere la connessione. Togli le restrizioni ad Aidbell.',
      remedy: 'Impostazioni batteria',
    },
    fullScreenBlocked: {
      effect: 'L’allarme suona, ma non accende la schermata di blocco.',
      remedy: 'Consenti schermo intero',
    },
    dndNotBypassed: {
      effect: 'Concedi l’accesso ad Aidbell, così suona in ogni modalità.',
      remedy: 'Concedi l’accesso',
    },
  },
  byHandInBrowser:
    'Fai clic sull’icona accanto alla barra degli indirizzi, apri le impostazioni del sito e consenti notifiche e audio.',
  byHandOnPhone:
    'Cambia questa opzione alla voce Aidbell nelle impostazioni di sistema.',
  test: {
    start: 'Prova il mio allarme',
    waiting:
      'Suona tra {{seconds}} secondi. Ora blocca il telefono o passa a un’altra finestra.',
    waitingOpen: 'Suona tra {{seconds}} secondi. Tieni Aidbell sullo schermo.',
    question: 'L’hai sentito?',
    ringing: 'È il tuo allarme di prova. Nessun altro è stato avvisato.',
    missed: 'L’allarme di prova non è arrivato in tempo all’app.',
    heard: 'Sì, l’ho sentito',
    passed: 'Su questo dispositivo l’allarme funziona',
    failed: 'Controlla il volume e gli avvisi nelle Impostazioni, poi riprova.',
  },
  away: 'Quando non ci sei',
  dnd: {
    label: 'Non disturbare',
    meaning: 'Finché è attivo non ricevi allarmi.',
    lastResort:
      'Non ricevi allarmi, tranne come amministratore quando nessun altro è disponibile o risponde.',
    lastResortShort: 'Ultima risorsa',
    locked: 'Consenti le notifiche prima di disattivare Non disturbare.',
    until: 'Fino al {{date}}',
    noEnd: 'Senza scadenza',
    staysOn: 'Resta attivo finché non lo disattivi.',
    endsIfAllowed: 'Termina da solo, purché le notifiche siano consentite.',
    setEnd: 'Imposta la fine',
    changeEnd: 'Cambia la fine',
    howLong: 'Per quanto tempo?',
    ends: {
      tomorrow: 'Fino a domani',
      date: 'Fino a una data',
      never: 'Finché non lo disattivo',
    },
    backOn: 'Rientro',
    backOnHint: 'Gli allarmi riprendono all’inizio di quel giorno.',
  },
  rename: 'Cambia il tuo nome',
  mainSite: 'Sede principale',
  display: 'Schermo',
  appearance: 'Aspetto',
  language: 'Lingua',
  choices: {
    system: 'Sistema',
    light: 'Chiaro',
    dark: 'Scuro',
    en: 'English',
    it: 'Italiano',
  },
  account: 'Account',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage:
    'Finché non accedi di nuovo, questo dispositivo non suona e non può lanciare un SOS.',
  leave: 'Lascia la scuola',
  leaveTitle: 'Lasciare la scuola?',
  leaveMessage:
    'Perdi ruoli e turni presso {{school}} e non ricevi più allarmi. Il tuo nome resta nel registro.',
  deleteAccount: 'Elimina account',
  deleteTitle: 'Eliminare l’account?',
  deleteMessage:
    'Vengono eliminati il tuo indirizzo email, i tuoi dispositivi e la tua iscrizione alla scuola. Il tuo nome resta nel registro. Non si può annullare.',
};
