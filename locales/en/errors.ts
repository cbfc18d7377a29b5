export default {
  invalid: 'Check what you entered.',
  unauthorised: 'Your session has ended. Sign in again.',
  codeNotValid: 'That code is wrong or has expired.',
  forbidden: 'You are not allowed to do that.',
  noSchool: 'Join a school first.',
  removed:
    'You were removed from this school. Only an administrator can restore you.',
  notFound: 'This does not exist, or you cannot see it.',
  inviteNotValid: 'Code not valid',
  alreadyMember: 'This account already belongs to a school.',
  taken: 'Someone else has already taken this.',
  finished: 'This emergency has already ended.',
  conflict: 'Things changed in the meantime. Check and try again.',
  lastAdministrator:
    'At least one administrator must remain. Make someone else an administrator first.',
  lastSite: 'The last site cannot be archived.',
  siteInEmergency: 'This site has an active emergency. Close it first.',
  schoolHasStaff: 'A school with other staff cannot be closed.',
  schoolInEmergency: 'An emergency is still active. End it first.',
  expired: 'The request arrived too late and was not carried out.',
  tooLarge: 'That is too large to send.',
  tooManyTries: 'Too many tries. Wait a few minutes, then try again.',
  internal: 'Something went wrong. Try again.',
  storageUnavailable:
    'The server cannot save anything right now. Try again shortly.',
  mailUnavailable: 'The mail could not be sent. Try again shortly.',
  pushUnavailable:
    'The server cannot reach devices right now. Try again shortly.',
  unreachable:
    'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
};
