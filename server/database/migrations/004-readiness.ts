export default `
CREATE TABLE trainings (
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('firstAid', 'aed', 'medicine', 'coordinator')),
  expiresOn TEXT NOT NULL CHECK (date(expiresOn) IS NOT NULL),
  PRIMARY KEY (memberId, role)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER forgetTraining AFTER UPDATE OF status ON members
WHEN NEW.status = 'left'
BEGIN DELETE FROM trainings WHERE memberId = NEW.id; END;

CREATE TABLE equipment (
  id TEXT PRIMARY KEY,
  siteId TEXT NOT NULL REFERENCES sites,
  kind TEXT NOT NULL CHECK (kind IN ('aedPads', 'aedBattery', 'firstAidKit', 'other')),
  label TEXT NOT NULL,
  expiresOn TEXT NOT NULL CHECK (date(expiresOn) IS NOT NULL)
) STRICT;
CREATE INDEX equipmentBySite ON equipment (siteId);

CREATE INDEX drillsBySchool ON emergencies (schoolId) WHERE drill = 1;
`;
