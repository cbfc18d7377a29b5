import * as z from 'zod';
import { staffMemberSchema } from './member';

const importProblemSchema = z.object({
  /** As a spreadsheet numbers it; null for a problem of the whole file. */
  row: z.int().nullable(),
  code: z.enum([
    'notUtf8',
    'noHeader',
    'noNameColumn',
    'columnRepeated',
    'badQuotes',
    'noRows',
    'extraCells',
    'emailMissing',
    'emailInvalid',
    'emailRepeated',
    'nameMissing',
    'nameInvalid',
    'roleUnknown',
    'siteUnknown',
    'shiftUnknown',
  ]),
  /** The text at fault, shortened if it is long. */
  value: z.string(),
  /** For an unknown shift: the site that lacks it. */
  siteName: z.string().optional(),
  /** In English. */
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importedDetailsSchema = staffMemberSchema.pick({
  displayName: true,
  roles: true,
  mainSiteId: true,
  shiftIds: true,
});
export type ImportedDetails = z.infer<typeof importedDetailsSchema>;

/** A person as the import leaves them. */
const importRowSchema = importedDetailsSchema.extend({
  row: z.int(),
  /** `skip` is a removed member, whom an import does not bring back. */
  action: z.enum(['add', 'change', 'same', 'skip']),
  email: z.string(),
  /** The present value of whatever changes. */
  was: importedDetailsSchema.partial(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export function altersStaff({ action }: ImportRow): boolean {
  return action === 'add' || action === 'change';
}

export const importResultSchema = z.object({
  rows: z.array(importRowSchema),
  problems: z.array(importProblemSchema),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importQuery = z.object({ preview: z.stringbool().default(false) });
