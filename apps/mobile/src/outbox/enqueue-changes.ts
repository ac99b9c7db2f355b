import { ApiError, createValidationError, LIMITS, listFieldErrors } from '@project-documentation/domain';
import { desc, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Reader, Transaction } from '../database/database';
import { folders, memos, outbox, projects } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import { getCurrentTimestamp, type AccountContext } from '../runtime/account-context';
import type { Change, ChangeSubject, MemoChange } from './changes';
import { markEntriesChanged } from './pending-entries';

/** Refuses what the server would refuse, while the user still has the text in front of them. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(listFieldErrors(result.error));
  const sizeBytes = new TextEncoder().encode(JSON.stringify(result.data)).length;
  const limit = LIMITS.maxJsonBodyBytes;
  if (sizeBytes > limit) {
    throw new ApiError('body_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${limit}`, {
      parameters: { limit },
    });
  }
  return result.data;
}

interface NewEntry<EntryChange> {
  id?: string;
  targetId: string;
  change: EntryChange;
}

export async function insertEntry(
  transaction: Transaction,
  context: AccountContext,
  entry: NewEntry<Change> & { subject?: ChangeSubject },
): Promise<void> {
  const id = entry.id ?? context.dependencies.createId();
  await transaction.insert(outbox).values({ ...entry, id, state: 'pending', createdAt: getCurrentTimestamp(context) });
  markEntriesChanged(transaction, [entry]);
}

/** Accepts a change also when its memo or folder has left the device. The server decides, and nothing is dropped. */
export async function insertMemoChange(
  transaction: Transaction,
  context: AccountContext,
  entry: NewEntry<MemoChange>,
): Promise<void> {
  const subject = await describeSubject(transaction, entry);
  await insertEntry(transaction, context, { ...entry, subject });
  await rebuildMemos(transaction, context.userId, [entry.targetId]);
}

export function enqueueMemoChange(context: AccountContext, memoId: string, change: MemoChange): Promise<void> {
  return context.database.runTransaction((transaction) =>
    insertMemoChange(transaction, context, { targetId: memoId, change }),
  );
}

async function describeSubject(reader: Reader, { targetId, change }: NewEntry<MemoChange>): Promise<ChangeSubject> {
  const [row] = await reader.select({ card: memos.card }).from(memos).where(eq(memos.id, targetId));
  const memo = change.type === 'createMemo' ? change.fields : row?.card;
  if (memo) return { title: memo.title, kind: memo.kind, destination: await describeFolder(reader, memo.folderId) };

  const [previousEntry] = await reader
    .select({ subject: outbox.subject })
    .from(outbox)
    .where(eq(outbox.targetId, targetId))
    .orderBy(desc(outbox.sequence))
    .limit(1);
  return previousEntry?.subject ?? { title: '', kind: 'note', destination: '' };
}

async function describeFolder(reader: Reader, folderId: string): Promise<string> {
  const [folder] = await reader
    .select({ name: folders.name, projectName: projects.name })
    .from(folders)
    .innerJoin(projects, eq(projects.id, folders.projectId))
    .where(eq(folders.id, folderId));
  return folder ? `${folder.projectName} · ${folder.name}` : '';
}
