import { z } from 'zod';
import { isValidTimeZone } from '../rules/local-date';
import { idSchema, nameSchema, timestampSchema } from './primitives';

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  logoId: idSchema.nullable().describe('Changes with the logo, so that clients can cache it.'),
  omitNamesInPush: z.boolean(),
  createdAt: timestampSchema,
});
export type Company = z.infer<typeof companySchema>;

export const updateCompanySchema = z
  .object({
    name: nameSchema,
    timeZone: z.string().refine(isValidTimeZone, 'expected an IANA time zone such as Europe/Berlin'),
    omitNamesInPush: z.boolean(),
  })
  .partial();
export type UpdateCompanyInput = z.infer<typeof updateCompanySchema>;
