import { z } from 'zod';
import { errorCodeSchema } from '../errors/problem';
import { LIMITS } from '../limits';
import { editOperationSchema } from './edit-operations';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const memoVersionSchema = z.object({
  id: idSchema,
  memoId: idSchema,
  number: z.int(),
  fileKey: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
  signed: z.boolean(),
  capturedAt: z
    .string()
    .nullable()
    .describe('Local time of the capture, followed by its UTC offset when that is known.'),
  width: z.int().nullable().describe('Pixels as displayed, after orientation.'),
  height: z.int().nullable(),
  durationSeconds: z.number().nullable(),
  pageCount: z.int().nullable(),
  formFieldCount: z.int().nullable(),
  editRestriction: z
    .enum(['password', 'damaged', 'certified'])
    .nullable()
    .describe('`password` and `damaged` files cannot be edited. Editing a `certified` one voids its certification.'),
  previewState: z.enum(['pending', 'ready', 'unavailable']),
  thumbhash: z.string().nullable().describe('Base64.'),
  sourceVersionId: idSchema
    .nullable()
    .describe('For an edit of a file: the uploaded version that it is rendered from.'),
  operations: z.array(editOperationSchema).describe('The operations that this version added. Empty for an upload.'),
  createdBy: idSchema,
  createdAt: timestampSchema.describe("The server's receipt time."),
});
export type MemoVersion = z.infer<typeof memoVersionSchema>;

export const fileNameSchema = createTextSchema(1, LIMITS.maxFileNameLength);

export const createUploadSchema = z.object({
  id: idSchema.optional().describe('Becomes the id of the version. Repeating the call with it renews the token.'),
  fileName: fileNameSchema,
  sizeBytes: z.int().min(0),
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  capturedAt: timestampSchema.optional().describe('Local time with its UTC offset. Used when the file holds no time.'),
  baseVersionId: idSchema.optional().describe('For a replacement: the version that the author saw.'),
});
export type CreateUploadInput = z.infer<typeof createUploadSchema>;

export const uploadStatusSchema = z.object({
  id: idSchema,
  memoId: idSchema.describe('Differs from the requested memo when a replacement became a conflict copy.'),
  state: z.enum(['uploading', 'done', 'failed']),
  offsetBytes: z.int(),
  sizeBytes: z.int(),
  errorCode: errorCodeSchema.nullable().describe('Why it failed. Repeating the creation restarts a failed upload.'),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

export const uploadSchema = uploadStatusSchema.extend({ uploadUrl: z.string(), uploadToken: z.string() });
export type Upload = z.infer<typeof uploadSchema>;
