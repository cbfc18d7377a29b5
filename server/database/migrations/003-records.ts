const indexForItsReaders = `
  INSERT INTO logIndex
  SELECT readerId, NEW.siteId, NEW.level, NEW.status, NEW.createdAt, NEW.seq
  FROM (
    SELECT NEW.schoolId AS readerId
    UNION SELECT NEW.requesterId
    UNION SELECT NEW.handlerId WHERE NEW.handlerId IS NOT NULL
    UNION SELECT memberId FROM handlers WHERE emergencyId = NEW.id
  );`;

export default `
-- A finished emergency, once for each reader: its school (which stands for the
-- administrators), its requester and its handlers. Its row is final by then,
-- and an SOS has nothing to write here.
CREATE TABLE logIndex (
  readerId TEXT NOT NULL,
  siteId TEXT NOT NULL,
  level TEXT NOT NULL,
  status TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  PRIMARY KEY (readerId, siteId, level, status, createdAt, seq)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER emergencyFinished AFTER UPDATE OF closedAt ON emergencies
WHEN OLD.closedAt IS NULL AND NEW.closedAt IS NOT NULL
BEGIN ${indexForItsReaders} END;

CREATE TRIGGER finishedEmergencyAdded AFTER INSERT ON emergencies
WHEN NEW.closedAt IS NOT NULL
BEGIN ${indexForItsReaders} END;

ALTER TABLE emergencies ADD COLUMN erased INTEGER NOT NULL DEFAULT 0;
CREATE INDEX unerasedEmergencies ON emergencies (schoolId, createdAt)
WHERE closedAt IS NOT NULL AND erased = 0;

CREATE TABLE changes (
  id INTEGER PRIMARY KEY,
  schoolId TEXT NOT NULL REFERENCES schools,
  actorId TEXT REFERENCES members,
  actorName TEXT, -- at the time, so that a new name does not rewrite history
  action TEXT NOT NULL,
  subject TEXT,
  newValues TEXT NOT NULL CHECK (json_valid(newValues)),
  count INTEGER,
  emergencyId TEXT REFERENCES emergencies (id),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX changesBySchool ON changes (schoolId);
`;
