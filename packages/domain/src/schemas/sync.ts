import { z } from 'zod';
import { readerGrantSchema, targetSchema } from './access';
import { groupSchema, userSchema } from './accounts';
import { companySchema } from './company';
import { checklistTemplateSchema, formTemplateSchema } from './forms';
import { memoSchema } from './memos';
import { idSchema } from './primitives';
import { folderSchema, projectSchema } from './projects';
import { templateSchema } from './templates';
import { readMarkSchema } from './user-state';

export const manifestSchema = z.object({
  epoch: z.string().describe('Replaced when the database is restored from a backup.'),
  company: companySchema,
  projects: z.array(
    projectSchema.extend({ cursor: z.string().describe('Equals the cursor of a device that is up to date.') }),
  ),
  users: z.array(userSchema),
  groups: z.array(groupSchema),
  templates: z.array(templateSchema),
  formTemplates: z.array(formTemplateSchema),
  checklistTemplates: z.array(checklistTemplateSchema),
  services: z.object({ mail: z.boolean(), push: z.boolean(), geocoder: z.boolean() }).describe('Which are configured.'),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const feedQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(5_000).default(500),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const feedFields = {
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean().describe('The given cursor no longer applies, and this page restarts the feed.'),
};

export const projectFeedPageSchema = z.object({
  memos: z.array(memoSchema),
  removedMemoIds: z.array(idSchema),
  folders: z.array(folderSchema).optional().describe('The complete list, on any page after it changed.'),
  readerGrants: z.array(readerGrantSchema).optional().describe('Sent with `folders`.'),
  ...feedFields,
});
export type ProjectFeedPage = z.infer<typeof projectFeedPageSchema>;

export const userStatePageSchema = z.object({
  readMarks: z.array(readMarkSchema),
  favorites: z.array(targetSchema).describe('The complete list.'),
  ...feedFields,
});
export type UserStatePage = z.infer<typeof userStatePageSchema>;

export type MemoEventType = 'memo-created' | 'memo-updated' | 'memo-deleted' | 'comment-created' | 'comment-updated';

/** A message on the `/events` WebSocket. It carries ids only and triggers a pull. */
export type ServerEvent =
  | { type: MemoEventType; projectId: string; memoId: string; commentId?: string }
  | { type: 'project-updated' | 'folders-updated'; projectId: string }
  | { type: 'manifest-updated' | 'user-state-updated' | 'heartbeat' };

/** The server sends a `heartbeat` event when a subscription starts, and then at this interval. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The WebSocket close code for a missing, expired or revoked credential. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
