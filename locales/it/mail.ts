export default {
  signInSubject: 'Il tuo codice di accesso ad Aidbell',
  signInCode: 'Il tuo codice per Aidbell è {{code}}.',
  signInLink: 'Oppure accedi con questo link:',
  signInLimit:
    'Codice e link valgono una sola volta, per {{minutes}} minuti. Se non li hai richiesti, ignora questa email.',
};
