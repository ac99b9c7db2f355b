import { z } from 'zod';
import { commentSchema } from './comments';
import { memoSummarySchema } from './memos';
import { idSchema, timestampSchema } from './primitives';

export const readMarkSchema = z.object({
  memoId: idSchema,
  lastReadAt: timestampSchema.describe("Also advanced by the user's own update of a read memo."),
  commentsReadAt: timestampSchema.describe('Advanced only by reading. Applies to comments and notifications.'),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const dashboardSchema = z.object({
  unreadCount: z.int().describe('Counted up to 1,000.'),
  unreadMemos: z.array(memoSummarySchema),
  newComments: z.array(z.object({ memo: memoSummarySchema, comment: commentSchema })),
  assignedDefects: z.array(memoSummarySchema).describe('Open defects of the caller and their groups, by due date.'),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
