// An emergency's rows are keyed by its id first, so that they share a few
// pages: a commit writes little, however many people are alerted.
export default `
-- When SQLite moves a row between pages it can leave a copy behind, which no
-- erasure reaches. So free text lives only here and in steps: rowid tables whose
-- rows are appended, never grow and are never deleted, and therefore never move.
CREATE TABLE notes (
  id INTEGER PRIMARY KEY,
  text TEXT NOT NULL CHECK (length(text) <= 300)
) STRICT;

CREATE TABLE emergencies (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  schoolId TEXT NOT NULL REFERENCES schools,
  siteId TEXT NOT NULL REFERENCES sites,
  level TEXT NOT NULL CHECK (level IN ('conscious', 'unconscious', 'medicine', 'coordinator')),
  status TEXT NOT NULL CHECK (status IN ('open', 'accepted', 'closed', 'cancelled')),
  drill INTEGER NOT NULL DEFAULT 0 CHECK (drill IN (0, 1)),
  medicine INTEGER NOT NULL DEFAULT 0 CHECK (medicine IN (0, 1)),
  noteId INTEGER REFERENCES notes,
  requestId TEXT,
  requesterId TEXT NOT NULL REFERENCES members,
  handlerId TEXT REFERENCES members,
  outcome TEXT CHECK (outcome IN ('leftByAmbulance', 'collectedByParents', 'returnedToClass', 'other')),
  closeNoteId INTEGER REFERENCES notes,
  version INTEGER NOT NULL DEFAULT 1,
  createdAt INTEGER NOT NULL,
  acceptedAt INTEGER,
  arrivedAt INTEGER, -- the first "arrived" step
  escalatedAt INTEGER, -- when administrators were first alerted
  allClearAt INTEGER,
  closedAt INTEGER, -- closed or cancelled
  arrivalDueAt INTEGER,
  arrivalOverdue INTEGER NOT NULL DEFAULT 0 CHECK (arrivalOverdue IN (0, 1)),
  nextDueAt INTEGER, -- the earliest due time here, in callOuts and in jobs
  CHECK ((handlerId IS NOT NULL) = (status IN ('accepted', 'closed'))),
  CHECK ((outcome IS NOT NULL) = (status = 'closed')),
  CHECK ((closedAt IS NOT NULL) = (status IN ('closed', 'cancelled')))
) STRICT;
CREATE UNIQUE INDEX emergenciesByRequest ON emergencies (requesterId, requestId) WHERE requestId IS NOT NULL;
CREATE INDEX activeEmergencies ON emergencies (schoolId, nextDueAt) WHERE closedAt IS NULL;

-- Everyone who has been in charge, former handlers included.
CREATE TABLE handlers (
  emergencyId TEXT NOT NULL REFERENCES emergencies (id),
  memberId TEXT NOT NULL REFERENCES members,
  PRIMARY KEY (emergencyId, memberId)
) STRICT, WITHOUT ROWID;

CREATE TABLE callOuts (
  emergencyId TEXT NOT NULL REFERENCES emergencies (id),
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('sos', 'worse', 'medicine', 'backup', 'relief', 'aed', 'firstAid')),
  tier TEXT NOT NULL CHECK (tier IN ('onShift', 'offShift', 'administrators', 'nobody')),
  callerId TEXT NOT NULL REFERENCES members,
  answeredById TEXT REFERENCES members,
  createdAt INTEGER NOT NULL,
  endedAt INTEGER,
  resendDueAt INTEGER,
  escalationDueAt INTEGER,
  PRIMARY KEY (emergencyId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE alerts (
  emergencyId TEXT NOT NULL,
  callOutId TEXT NOT NULL,
  memberId TEXT NOT NULL REFERENCES members,
  id TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role = 'firstAid' OR role = 'aed' OR role = 'medicine' OR role = 'coordinator' OR role = 'administrator'),
  state TEXT NOT NULL CHECK (state = 'notified' OR state = 'seen' OR state = 'accepted' OR state = 'declined' OR state = 'failed'),
  version INTEGER NOT NULL DEFAULT 1,
  updatedAt INTEGER NOT NULL,
  reachedAt INTEGER, -- the first receipt or touch
  seenAt INTEGER,
  answeredAt INTEGER,
  -- Set until the push has a result, so that a restart sends it again.
  pushOwed INTEGER NOT NULL DEFAULT 0 CHECK (pushOwed IN (0, 1)),
  PRIMARY KEY (emergencyId, callOutId, memberId),
  FOREIGN KEY (emergencyId, callOutId) REFERENCES callOuts
) STRICT, WITHOUT ROWID;

CREATE TABLE jobs (
  emergencyId TEXT NOT NULL REFERENCES emergencies (id),
  kind TEXT NOT NULL CHECK (kind IN ('aed', 'firstAid')),
  takenById TEXT REFERENCES members,
  takenAt INTEGER,
  doneAt INTEGER, -- the AED is at the pupil, or was used
  reminderDueAt INTEGER,
  escalationDueAt INTEGER,
  escalatedAt INTEGER,
  PRIMARY KEY (emergencyId, kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE steps (
  emergencyId TEXT NOT NULL REFERENCES emergencies (id),
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  requestId TEXT,
  authorId TEXT NOT NULL REFERENCES members,
  type TEXT NOT NULL CHECK (type IN ('arrived', 'firstAidGiven', 'aedUsed', 'medicineGiven', 'called112', 'ambulanceArrived', 'parentArrived', 'note')),
  text TEXT NOT NULL DEFAULT '' CHECK (length(text) <= 300),
  pupilInitials TEXT CHECK (length(pupilInitials) BETWEEN 1 AND 9), -- 3 letters with their marks
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (emergencyId, position)
) STRICT;

CREATE TABLE milestones (
  emergencyId TEXT NOT NULL REFERENCES emergencies (id),
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  type TEXT NOT NULL,
  actorId TEXT REFERENCES members,
  subjectId TEXT REFERENCES members,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (emergencyId, position)
) STRICT, WITHOUT ROWID;

-- /health writes here to learn whether the disk would take an SOS.
CREATE TABLE writeProbe (id INTEGER PRIMARY KEY, filler BLOB NOT NULL) STRICT;
`;
