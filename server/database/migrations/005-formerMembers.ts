const DELETED_ACCOUNTS = `
  SELECT id FROM members
  WHERE status IN ('removed', 'left') AND userId IS NULL AND invitedEmail IS NULL`;

// Applies eraseMemberData to members whose account is already deleted. That
// function also does the work of the trigger dropped here.
export default `
DROP TRIGGER forgetTraining;

DELETE FROM trainings WHERE memberId IN (${DELETED_ACCOUNTS});
DELETE FROM shiftAssignments WHERE memberId IN (${DELETED_ACCOUNTS});
DELETE FROM coordinators WHERE memberId IN (${DELETED_ACCOUNTS});
UPDATE members SET roles = '[]', doNotDisturb = 0, doNotDisturbUntil = NULL
WHERE id IN (${DELETED_ACCOUNTS});
`;
