import {
  DEFAULT_TIME_ZONE,
  idSchema,
  type CreateMemoInput,
  type EditOperation,
  type Folder,
} from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../database/batch-statements';
import type { Reader, Transaction } from '../database/database';
import { memos, outbox } from '../database/schema';
import { fetchDocumentSource } from '../files/document-source';
import { applyChange } from '../memos/apply-change';
import { getEditBase } from '../memos/edit-base';
import { getMemo } from '../memos/get-memo';
import type { Account } from '../runtime/account';
import type { AccountContext } from '../runtime/account-context';
import { stageFile, type StagedFile } from '../uploads/prepare-file';
import { insertUpload } from '../uploads/upload-actions';
import type { ChangeOfType } from './changes';
import { dependsOnEntries, discardEntries } from './discard-changes';
import { insertMemoChange } from './enqueue-changes';
import { requeueEntries } from './entry-states';
import { insertNewMemo } from './memo-actions';
import { listEntries, type EntryWithJob } from './outbox-queries';
import { saveSignatureImages } from './save-signature-images';
import { isRefusal } from './send-entry';

type TargetFolder = Pick<Folder, 'id' | 'projectId'>;

export function retryRejectedChanges({ database, userId }: AccountContext, memoId: string): Promise<void> {
  const isRejected = and(eq(outbox.state, 'rejected'), eq(outbox.targetId, memoId));
  return database.runTransaction((transaction) => requeueEntries(transaction, userId, isRejected));
}

/**
 * Replaces a memo's rejected changes by a new memo in `folder` that holds their text, files, marks and signatures. If
 * neither the device nor the server provides an edit's base file, the changes stay and only their signatures are copied.
 */
export async function saveRejectedChangesToFolder(
  account: Account,
  memoId: string,
  folder: TargetFolder,
): Promise<'complete' | 'signaturesOnly'> {
  const rejectedEntries = await listEntriesToSave(account.database, memoId);
  let baseFile: StagedFile | null;
  try {
    baseFile = await stageBaseFile(account, rejectedEntries);
  } catch (error) {
    if (isRefusal(error) && (await saveSignatureImages(account, rejectedEntries, folder.id)) > 0)
      return 'signaturesOnly';
    throw error;
  }

  await account.database.runTransaction(async (transaction) => {
    const entries = await listEntriesToSave(transaction, memoId);
    const fields = await buildMemoFields(transaction, account.userId, entries, folder);
    if (!fields) return;
    await discardEntries(transaction, account, memoId, eq(outbox.state, 'rejected'));
    const newMemoId = await insertNewMemo(transaction, account, fields);
    if (baseFile) await insertUpload(transaction, account, { memoId: newMemoId, file: baseFile });
    await insertVersionsAndComments(transaction, account, newMemoId, entries);
  });
  return 'complete';
}

/** A memo that never became visible to others moves as a whole, including its accepted changes. */
async function listEntriesToSave(reader: Reader, memoId: string): Promise<EntryWithJob[]> {
  const entries = await listEntries(reader, eq(outbox.targetId, memoId));
  const rejectedEntries = entries.filter(({ state }) => state === 'rejected');
  return (await dependsOnEntries(reader, memoId, rejectedEntries)) ? entries : rejectedEntries;
}

/** The first edit, unless an upload among the entries precedes it. */
function findLeadingEdit(entries: EntryWithJob[]): ChangeOfType<'createEdit'> | undefined {
  const change = entries.find((entry) => entry.job !== null || entry.change.type === 'createEdit')?.change;
  return change?.type === 'createEdit' ? change : undefined;
}

async function stageBaseFile(account: Account, entries: EntryWithJob[]): Promise<StagedFile | null> {
  const sourceVersion = findLeadingEdit(entries)?.base.sourceVersion;
  if (!sourceVersion || !entries[0]) return null;
  const { path, ...file } = await fetchDocumentSource(account.fileCache, {
    ...sourceVersion,
    memoId: entries[0].targetId,
  });
  return stageFile(account, { ...file, uri: account.dependencies.fileSystem.getUri(path) });
}

async function listProjectMemoIds(reader: Reader, projectId: string, memoIds: string[]): Promise<Set<string>> {
  const rows = await reader
    .select({ id: memos.id, projectId: memos.projectId })
    .from(memos)
    .where(isOneOf(memos.id, memoIds));
  return new Set(rows.filter((row) => row.projectId === projectId).map(({ id }) => id));
}

/** A creation for changes whose memo has left the device. */
function buildSubstituteCreation(entries: EntryWithJob[], folderId: string): CreateMemoInput {
  const { title = '', kind = 'note' } = entries.at(-1)?.subject ?? {};
  const hasDocument = entries.some(({ job, change }) => job !== null || change.type === 'createEdit');
  const editedItems = entries.flatMap(({ change }) =>
    change.type === 'updateChecklist' ? (change.changes.updatedItems ?? []) : [],
  );
  return {
    folderId,
    title: title || '…',
    kind: hasDocument || kind === 'checklist' ? kind : 'note',
    formTemplateVersionId: findLeadingEdit(entries)?.base.formTemplateVersionId ?? undefined,
    checklistItems: editedItems.flatMap(({ id, text }) => (text ? { id, text } : [])),
  };
}

async function buildMemoFields(
  reader: Reader,
  userId: string,
  entries: EntryWithJob[],
  folder: TargetFolder,
): Promise<CreateMemoInput | null> {
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  const folderId = folder.id;
  const creation =
    firstEntry.change.type === 'createMemo'
      ? { ...firstEntry.change.fields, folderId }
      : buildSubstituteCreation(entries, folderId);
  const creationEntry: EntryWithJob = { ...firstEntry, change: { type: 'createMemo', fields: creation } };
  const context = {
    userId,
    timeZone: DEFAULT_TIME_ZONE,
    projectIdsByFolderId: new Map([[folderId, folder.projectId]]),
  };
  const memo = [creationEntry, ...entries]
    .filter(({ change }) => change.type !== 'deleteMemo')
    .reduce((result, entry) => applyChange(result, entry, context), await getMemo(reader, firstEntry.targetId));
  if (!memo) return null;

  const { title, description, tags, lat, lng, pin, repairOfMemoId, defect } = memo;
  const linkableIds = await listProjectMemoIds(reader, folder.projectId, [pin?.planMemoId ?? '', repairOfMemoId ?? '']);
  return {
    ...creation,
    ...{ title, description, tags, lat, lng },
    id: undefined,
    checklistItems: memo.checklistItems.map(({ text, done }) => ({ text, done })),
    pin: pin && linkableIds.has(pin.planMemoId) ? pin : null,
    repairOfMemoId: repairOfMemoId && linkableIds.has(repairOfMemoId) ? repairOfMemoId : null,
    defect: defect ? { assignee: defect.assignee, dueDate: defect.dueDate } : undefined,
  };
}

/** A form can show only photos of its own project. */
async function removeUnavailablePhotos(
  reader: Reader,
  projectId: string,
  operation: EditOperation,
): Promise<EditOperation> {
  const photoIds = operation.type === 'formAnswer' && idSchema.array().safeParse(operation.value).data;
  if (!photoIds) return operation;
  const availableIds = await listProjectMemoIds(reader, projectId, photoIds);
  return { ...operation, value: photoIds.filter((id) => availableIds.has(id)) };
}

async function insertVersionsAndComments(
  transaction: Transaction,
  context: AccountContext,
  memoId: string,
  entries: EntryWithJob[],
): Promise<void> {
  const { createId } = context.dependencies;
  const leadingEdit = findLeadingEdit(entries);
  for (const { change, job } of entries) {
    const memo = await getMemo(transaction, memoId);
    if (!memo) throw new Error(`the folder of memoId ${memoId} is not on the device`);

    if (change.type === 'createComment' || change.type === 'updateComment') {
      const comment = { type: 'createComment', commentId: createId(), fields: change.fields } as const;
      await insertMemoChange(transaction, context, { targetId: memoId, change: comment });
    } else if (change.type === 'uploadFile' && job) {
      const options = { capturedAt: change.capturedAt, baseVersionId: memo.currentVersionId ?? undefined };
      await insertUpload(transaction, context, { memoId, file: { ...job, id: createId() }, ...options });
    } else if (change.type === 'createEdit') {
      // The base file is a plain upload, so the first edit also repeats what was already drawn on it.
      const seenOperations = [...(change === leadingEdit ? change.base.operations : []), ...change.operations];
      const operations = await Promise.all(
        seenOperations.map((operation) => removeUnavailablePhotos(transaction, memo.projectId, operation)),
      );
      await insertMemoChange(transaction, context, {
        targetId: memoId,
        change: { type: 'createEdit', base: getEditBase(memo), operations },
      });
    }
  }
}
