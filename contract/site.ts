import * as z from 'zod';
import { id } from './fields';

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
