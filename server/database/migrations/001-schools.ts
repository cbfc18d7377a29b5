export default `
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE signInCodes (
  email TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY, -- the token's SHA-256
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE schools (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  inviteCode TEXT NOT NULL UNIQUE CHECK (length(inviteCode) = 8),
  timeZone TEXT NOT NULL,
  retentionMonths INTEGER NOT NULL CHECK (retentionMonths > 0),
  rosterStamp INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  schoolId TEXT NOT NULL REFERENCES schools,
  name TEXT NOT NULL CHECK (name <> ''),
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  address TEXT NOT NULL DEFAULT '',
  ambulanceEntrance TEXT NOT NULL DEFAULT '',
  aedPlace TEXT NOT NULL DEFAULT '',
  medicinePlace TEXT NOT NULL DEFAULT '',
  places TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(places))
) STRICT;
CREATE INDEX sitesBySchool ON sites (schoolId);

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  schoolId TEXT NOT NULL REFERENCES schools,
  userId TEXT REFERENCES users ON DELETE SET NULL,
  invitedEmail TEXT, -- until an imported person confirms
  joined INTEGER NOT NULL DEFAULT 1 CHECK (joined IN (0, 1)), -- ever
  barKey TEXT, -- a hash of a removed member's address, which outlasts their account
  status TEXT NOT NULL CHECK (status IN ('active', 'invited', 'removed', 'left')),
  displayName TEXT NOT NULL CHECK (displayName <> ''),
  isAdmin INTEGER NOT NULL DEFAULT 0 CHECK (isAdmin IN (0, 1)),
  isNew INTEGER NOT NULL DEFAULT 0 CHECK (isNew IN (0, 1)),
  -- The coordinator role is not listed here: it is a row in coordinators.
  roles TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(roles)),
  mainSiteId TEXT NOT NULL REFERENCES sites,
  doNotDisturb INTEGER NOT NULL DEFAULT 0 CHECK (doNotDisturb IN (0, 1)),
  doNotDisturbUntil INTEGER,
  createdAt INTEGER NOT NULL,
  UNIQUE (schoolId, userId),
  CHECK (status <> 'active' OR userId IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX oneSchoolPerUser ON members (userId) WHERE status = 'active';
CREATE INDEX membersByUser ON members (userId);
CREATE INDEX membersByInvitation ON members (invitedEmail) WHERE invitedEmail IS NOT NULL;
CREATE INDEX membersByQuietEnd ON members (doNotDisturbUntil) WHERE doNotDisturbUntil IS NOT NULL;

CREATE TABLE coordinators (
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  siteId TEXT NOT NULL REFERENCES sites,
  PRIMARY KEY (memberId, siteId)
) STRICT, WITHOUT ROWID;
CREATE INDEX coordinatorsBySite ON coordinators (siteId);

CREATE TABLE shifts (
  id TEXT PRIMARY KEY,
  schoolId TEXT NOT NULL REFERENCES schools,
  siteId TEXT NOT NULL REFERENCES sites,
  name TEXT NOT NULL CHECK (name <> ''),
  weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
  start TEXT NOT NULL CHECK (start GLOB '[0-2][0-9]:[0-5][0-9]'),
  end TEXT NOT NULL CHECK (end GLOB '[0-2][0-9]:[0-5][0-9]')
) STRICT;
CREATE INDEX shiftsBySchool ON shifts (schoolId);

CREATE TABLE shiftAssignments (
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  shiftId TEXT NOT NULL REFERENCES shifts ON DELETE CASCADE,
  PRIMARY KEY (memberId, shiftId)
) STRICT, WITHOUT ROWID;
CREATE INDEX assignmentsByShift ON shiftAssignments (shiftId);

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members,
  sessionId TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  pushHandle TEXT NOT NULL UNIQUE,
  platform TEXT NOT NULL CHECK (platform IN ('android', 'ios', 'web')),
  problems TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(problems)),
  updatedAt INTEGER NOT NULL, -- last contact
  testDueAt INTEGER,
  testedAt INTEGER,
  testHeard INTEGER CHECK (testHeard IN (0, 1))
) STRICT;
CREATE INDEX devicesByMember ON devices (memberId);
CREATE INDEX devicesByTest ON devices (testDueAt) WHERE testDueAt IS NOT NULL;

-- A roster is kept in memory for as long as its school's stamp stays the same.
${[
  ['members', 'ROW.schoolId AND ROW.joined'],
  ['shifts', 'ROW.schoolId'],
  [
    'coordinators',
    '(SELECT schoolId FROM members WHERE id = ROW.memberId AND joined)',
  ],
  [
    'shiftAssignments',
    '(SELECT schoolId FROM members WHERE id = ROW.memberId AND joined)',
  ],
]
  .flatMap(([table, school]) =>
    ['Insert', 'Update', 'Delete'].map(
      change => `CREATE TRIGGER ${table}${change} AFTER ${change} ON ${table} BEGIN
        UPDATE schools SET rosterStamp = random() >> 11
        WHERE id = ${school.replaceAll('ROW', change === 'Delete' ? 'OLD' : 'NEW')};
      END;`
    )
  )
  .join('\n')}
`;
