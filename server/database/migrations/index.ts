import schools from './001-schools';
import emergencies from './002-emergencies';
import records from './003-records';
import readiness from './004-readiness';
import formerMembers from './005-formerMembers';

/** A file's format is how many of these it has run. Only ever append. */
export const migrations: string[] = [
  schools,
  emergencies,
  records,
  readiness,
  formerMembers,
];
