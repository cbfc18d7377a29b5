import admin from './admin';
import alarm from './alarm';
import common from './common';
import coverage from './coverage';
import drills from './drills';
import emergency from './emergency';
import entry from './entry';
import errors from './errors';
import home from './home';
import log from './log';
import notifications from './notifications';
import overview from './overview';
import privacy from './privacy';
import readiness from './readiness';
import reports from './reports';
import school from './school';
import settings from './settings';
import shifts from './shifts';
import sites from './sites';
import staff from './staff';
import staffImport from './staffImport';
import validation from './validation';
import vocabulary from './vocabulary';

export default {
  admin,
  alarm,
  common,
  coverage,
  drills,
  emergency,
  entry,
  errors,
  home,
  log,
  notifications,
  overview,
  privacy,
  readiness,
  reports,
  school,
  settings,
  shifts,
  sites,
  staff,
  staffImport,
  validation,
  vocabulary,
};
