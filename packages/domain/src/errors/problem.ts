import { z } from 'zod';
import { ERROR_STATUS_BY_CODE, type ErrorCode } from './error-codes';

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS_BY_CODE) as [ErrorCode, ...ErrorCode[]]);

const fieldErrorSchema = z.object({
  field: z.string().describe('Path of the field, such as `tags.2`.'),
  code: z.enum([
    'required',
    'too_short',
    'too_long',
    'too_many',
    'too_small',
    'too_large',
    'too_deep',
    'duplicate',
    'invalid_email',
    'unknown_reference',
    'invalid',
  ]),
  limit: z.number().optional(),
  message: z.string(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.number(),
  code: errorCodeSchema,
  detail: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
  parameters: z
    .record(z.string(), z.union([z.string(), z.number()]))
    .optional()
    .describe('Values for the translated message, such as `limit` or `name`.'),
});
export type Problem = z.infer<typeof problemSchema>;
