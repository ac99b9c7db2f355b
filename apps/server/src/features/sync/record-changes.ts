import type { MemoEventType } from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import { createPlaceholders, prepareQuery } from '../../database/queries';
import { memoChanges, projects } from '../../database/schema';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { publishMemoEvent, publishProjectEvent } from '../events/publish-events';
import type { LocatedMemo } from '../memos/memo-rows';

const upsertMemoChange = prepareQuery('upsert_memo_change', (database) => {
  const counter = database.$with('counter').as(
    database
      .update(projects)
      .set({ changeNumber: sql`${projects.changeNumber} + 1` })
      .where(eq(projects.id, sql.placeholder('projectId')))
      .returning({ changeNumber: projects.changeNumber }),
  );
  return database
    .with(counter)
    .insert(memoChanges)
    .values({
      ...createPlaceholders('companyId', 'projectId', 'folderId', 'memoId'),
      changeNumber: sql`(select * from ${counter})`,
    })
    .onConflictDoUpdate({
      target: [memoChanges.memoId, memoChanges.folderId],
      set: { changeNumber: sql`excluded.change_number` },
    });
});

/** Puts the memo into the feed of its folder, and tells connected readers to pull. */
export async function recordMemoChange(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  eventType: MemoEventType = 'memo-updated',
  commentId?: string,
): Promise<void> {
  const { id: memoId, companyId, projectId, folderId } = memo;
  await upsertMemoChange(transaction.database, { companyId, projectId, folderId, memoId });
  publishMemoEvent(transaction, memo, eventType, commentId);
}

/** Makes each device's next pull include the folder list and its reader grants. */
export async function recordFolderListChange(transaction: ProjectTransaction): Promise<void> {
  await transaction.database
    .update(projects)
    .set({ folderChangeNumber: sql`${projects.folderChangeNumber} + 1` })
    .where(eq(projects.id, transaction.project.id));
  publishProjectEvent(transaction, 'folders-updated');
}

/** A moved folder can gain readers whose cursors are past its changes, so each of those gets a new number. */
export async function renumberSubtreeChanges(
  { database, project }: ProjectTransaction,
  folderId: string,
): Promise<void> {
  await database.execute(sql`
    with subtree as (
      select c.memo_id, c.folder_id, row_number() over (order by c.change_number) as position
      from memo_changes c join folders f on f.id = c.folder_id
      where c.project_id = ${project.id} and ${folderId} = any(f.path_ids)
    ), renumbered as (
      update memo_changes c set change_number = (select change_number from projects where id = ${project.id}) + s.position
      from subtree s where (c.memo_id, c.folder_id) = (s.memo_id, s.folder_id)
    )
    update projects set change_number = change_number + (select count(*) from subtree) where id = ${project.id}`);
}
