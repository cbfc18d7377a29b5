export default {
  tagline: 'Allarmi di primo soccorso a scuola',
  emergencyNow: 'Qualcuno ha bisogno di aiuto adesso?',
  yourName: 'Il tuo nome',
  yourNameHint: 'I colleghi lo vedono negli allarmi e nei rapporti.',
  signedInAs: 'Hai effettuato l’accesso come {{email}}',
  signIn: {
    title: 'Accedi',
    lead: 'Ti mandiamo un codice per email. Non serve una password.',
    email: 'Indirizzo email',
    submit: 'Accedi',
    linkExpired:
      'Il link è scaduto o è già stato usato. Accedi per riceverne uno nuovo.',
  },
  code: {
    title: 'Controlla la posta',
    lead: 'Abbiamo inviato un codice di 6 cifre a {{email}}. Inseriscilo qui oppure apri il link nell’email.',
    label: 'Codice di accesso',
    resend: 'Invia un nuovo codice',
    resent: 'Il nuovo codice è in arrivo',
    otherAddress: 'Usa un altro indirizzo',
  },
  join: {
    title: 'Entra nella scuola',
    code: 'Codice di invito',
    codeHint: 'Chiedilo all’amministratore della tua scuola.',
  },
  create: {
    title: 'Crea la scuola',
    offer: 'Se la tua scuola non usa ancora Aidbell',
    lead: 'Ne diventi amministratore.',
    name: 'Nome della scuola',
    site: 'Nome della prima sede',
    siteHint: 'Ad esempio «Sede centrale». Potrai aggiungerne altre.',
    timeZone: 'Fuso orario, da questo dispositivo',
    retention:
      'Le note e le iniziali degli alunni vengono cancellate dopo {{months}} mesi. Orari ed esiti restano. Potrai cambiare il periodo.',
    joinInstead: 'Ho un codice di invito',
  },
  created: {
    title: 'La scuola è pronta',
    message:
      'Il personale entra con questo codice di invito. Poi assegna ruoli e turni in Gestione, dove ritrovi anche il codice.',
  },
  invitation: {
    message: 'Questa scuola ti ha inserito nel personale come {{name}}.',
    confirm: 'Sì, lavoro qui',
  },
  removed: {
    title: 'Non fai più parte di {{school}}',
    message:
      'Non ricevi allarmi e non puoi lanciare un SOS. Solo un amministratore può riammetterti.',
  },
  switch: {
    title: 'Cambiare account?',
    message:
      'Con questo link accedi come {{email}}. Il dispositivo smetterebbe di suonare per {{current}}.',
    confirm: 'Cambia account',
  },
};
