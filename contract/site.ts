import * as z from 'zod';
import { id, name, text } from './fields';
import { LIMITS } from './limits';
import { memberIds } from './member';

export const siteSchema = z.object({
  id,
  schoolId: id,
  name: z.string(),
  archived: z.boolean(),
  address: z.string(),
  ambulanceEntrance: z.string(),
  aedPlace: z.string(),
  medicinePlace: z.string(),
  places: z.array(z.string()),
});
export type Site = z.infer<typeof siteSchema>;

const detail = text(LIMITS.siteDetail).optional();

export const siteBody = z.object({
  name,
  address: detail,
  ambulanceEntrance: detail,
  aedPlace: detail,
  medicinePlace: detail,
  places: z
    .array(text(LIMITS.placeNote).min(1, 'required'))
    .max(LIMITS.places, 'tooMany')
    .overwrite(places => [...new Set(places)])
    .optional(),
});

export const archiveBody = z.object({
  /** The new main site of the site's people. Required if it has any. */
  moveToSiteId: id.optional(),
});

export const coordinatorsBody = z.object({ memberIds });
