import { z } from 'zod';
import { LIMITS } from '../limits';
import { principalTypeSchema } from './access';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

const mentionSchema = z.object({ type: principalTypeSchema, id: idSchema });
export type Mention = z.infer<typeof mentionSchema>;

export const commentSchema = z.object({
  id: idSchema,
  memoId: idSchema,
  authorId: idSchema,
  body: z.string(),
  mentions: z.array(mentionSchema),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentFieldsSchema = z.object({
  body: createTextSchema(1, LIMITS.maxCommentLength),
  mentions: z.array(mentionSchema).max(100).default([]).describe('Names typed in full after "@" are added.'),
});
export type CommentFields = z.infer<typeof commentFieldsSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  memoId: idSchema,
  commentId: idSchema.nullable(),
  actorId: idSchema,
  kind: z.enum(['mention', 'comment', 'conflict-copy', 'defect-assigned', 'defect-status']),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationItemSchema = notificationSchema.extend({
  projectId: idSchema,
  folderId: idSchema,
  memoTitle: z.string(),
  commentBody: z.string().nullable(),
});
export type NotificationItem = z.infer<typeof notificationItemSchema>;

/** The data of a push. The names are missing when the company omits them. */
export const pushPayloadSchema = z.object({
  memoId: idSchema,
  commentId: idSchema.nullable(),
  projectName: z.string().optional(),
  authorName: z.string().optional(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
