import { z } from 'zod';
import { targetSchema } from './access';
import { createdInviteSchema } from './accounts';
import { dateSchema, emailSchema, idSchema, timestampSchema } from './primitives';

export const DEFAULT_SHARE_DAYS = 30;

export const shareLinkSchema = targetSchema.extend({
  id: idSchema,
  projectId: idSchema,
  targetName: z.string(),
  token: z.string(),
  url: z.string(),
  expiresAt: timestampSchema.nullable(),
  revoked: z.boolean(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const createdShareLinkSchema = shareLinkSchema.extend({ mailState: createdInviteSchema.shape.mailState });
export type CreatedShareLink = z.infer<typeof createdShareLinkSchema>;

export const createShareLinkSchema = targetSchema.extend({
  id: idSchema.optional(),
  expiresAt: z
    .union([dateSchema, timestampSchema])
    .nullish()
    .describe("A date means the end of that day in the company's time zone. Omitted: 30 days. Null: no expiry."),
  recipientEmails: z.array(emailSchema).max(20).default([]),
});
export type CreateShareLinkInput = z.infer<typeof createShareLinkSchema>;
