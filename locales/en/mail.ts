export default {
  signInSubject: 'Your Aidbell sign-in code',
  signInCode: 'Your code for Aidbell is {{code}}.',
  signInLink: 'Or sign in with this link:',
  signInLimit:
    'Code and link work once, for {{minutes}} minutes. If you did not ask for them, ignore this mail.',
};
