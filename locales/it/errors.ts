export default {
  invalid: 'Controlla i dati inseriti.',
  unauthorised: 'La sessione è terminata. Accedi di nuovo.',
  codeNotValid: 'Il codice è errato o scaduto.',
  forbidden: 'Non hai il permesso di farlo.',
  noSchool: 'Prima entra in una scuola.',
  removed:
    'Non fai più parte di questa scuola. Solo un amministratore può riammetterti.',
  notFound: 'Non esiste, oppure non puoi vederlo.',
  inviteNotValid: 'Codice non valido',
  alreadyMember: 'Questo account fa già parte di una scuola.',
  taken: 'Se ne sta già occupando qualcun altro.',
  finished: 'Questa emergenza è già terminata.',
  conflict: 'Nel frattempo qualcosa è cambiato. Controlla e riprova.',
  lastAdministrator:
    'Deve restare almeno un amministratore. Prima nominane un altro.',
  lastSite: 'L’ultima sede non può essere archiviata.',
  siteInEmergency: 'In questa sede c’è un’emergenza in corso. Prima chiudila.',
  schoolHasStaff: 'Una scuola con altro personale non può essere chiusa.',
  schoolInEmergency: 'C’è ancora un’emergenza in corso. Prima concludila.',
  expired: 'La richiesta è arrivata troppo tardi e non è stata eseguita.',
  tooLarge: 'È troppo grande per essere inviato.',
  tooManyTries: 'Troppi tentativi. Aspetta qualche minuto e riprova.',
  internal: 'Qualcosa non ha funzionato. Riprova.',
  storageUnavailable:
    'Al momento il server non riesce a salvare. Riprova tra poco.',
  mailUnavailable: 'Non è stato possibile inviare l’email. Riprova tra poco.',
  pushUnavailable:
    'Al momento il server non raggiunge i dispositivi. Riprova tra poco.',
  unreachable:
    'Il server non è raggiungibile. Controlla la connessione e riprova.',
  timeout: 'Il server non ha risposto in tempo. Riprova.',
};
