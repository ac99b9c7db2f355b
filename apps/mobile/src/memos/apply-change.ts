import {
  applyChecklistChanges,
  applyDefectChanges,
  getDiaryDateAfterEdit,
  getKindForMimeType,
  getLocalDate,
  isSignatureOperation,
  requiresUpload,
  type ChecklistChanges,
  type CreateMemoInput,
  type MemoVersion,
  type UpdateMemoInput,
} from '@project-documentation/domain';
import type { ChangeOfType } from '../outbox/changes';
import type { OutboxEntry } from '../outbox/outbox-queries';
import type { DisplayedMemo } from './displayed-memo';
import { findSourceVersion } from './edit-base';

export interface ChangeContext {
  userId: string;
  timeZone: string;
  /** The readable folders that pending changes refer to. */
  projectIdsByFolderId: Map<string, string>;
}

type EntryContext = ChangeContext & Pick<OutboxEntry, 'id' | 'targetId' | 'createdAt'>;

/**
 * Returns the memo as the server will have it after the entry, or null if it will not exist. The server copy may
 * already contain the change, so applying an entry twice has no further effect.
 */
export function applyChange(
  memo: DisplayedMemo | null,
  { change, id, targetId, createdAt }: OutboxEntry,
  changeContext: ChangeContext,
): DisplayedMemo | null {
  const context = { ...changeContext, id, targetId, createdAt };
  if (change.type === 'createMemo') return memo ?? buildNewMemo(change.fields, context);
  if (!memo) return null;
  switch (change.type) {
    case 'updateMemo':
      return applyFields(memo, change.fields, context);
    case 'deleteMemo':
      return null;
    case 'updateChecklist':
      return applyChecklist(memo, change.changes, context);
    case 'createComment':
      return appendComment(memo, change, context);
    case 'updateComment': {
      const comments = memo.comments.map((comment) =>
        comment.id === change.commentId ? { ...comment, ...change.fields, editedAt: createdAt } : comment,
      );
      return { ...memo, comments };
    }
    case 'uploadFile':
      return applyUpload(memo, change, context);
    case 'createEdit':
      return applyEdit(memo, change, context);
    case 'saveReadMarks':
    case 'setFavorite':
      return memo;
  }
}

function buildNewMemo(fields: CreateMemoInput, context: EntryContext): DisplayedMemo | null {
  const { id, kind, checklistItems, formTemplateVersionId, diaryDate, createdAt, imported, ...otherFields } = fields;
  const projectId = context.projectIdsByFolderId.get(fields.folderId);
  if (!projectId) return null;
  const memo: DisplayedMemo = {
    id: context.targetId,
    projectId,
    folderId: fields.folderId,
    kind,
    title: fields.title,
    description: '',
    tags: [],
    autoTags: [],
    captureDate: getLocalDate(createdAt ?? context.createdAt, context.timeZone),
    lat: null,
    lng: null,
    currentVersionId: null,
    awaitingUpload: requiresUpload(fields),
    formTemplateVersionId: formTemplateVersionId ?? null,
    diaryDate: diaryDate ?? null,
    conflictOfMemoId: null,
    repairOfMemoId: null,
    pin: null,
    defect: null,
    deleted: false,
    createdBy: context.userId,
    createdAt: createdAt ?? context.createdAt,
    updatedAt: context.createdAt,
    importedAt: null,
    versions: [],
    checklistItems: [],
    comments: [],
    notifications: [],
    pendingIds: [context.targetId],
  };
  return applyChecklist(applyFields(memo, otherFields, context), { addedItems: checklistItems }, context);
}

function applyFields(memo: DisplayedMemo, fields: UpdateMemoInput, context: EntryContext): DisplayedMemo {
  const { folderId = memo.folderId, defect, ...otherFields } = fields;
  const projectId = context.projectIdsByFolderId.get(folderId);
  return {
    ...memo,
    ...otherFields,
    ...(projectId && { projectId, folderId }),
    ...(defect && { defect: applyDefectChanges(memo.defect, defect, context.createdAt) }),
  };
}

function applyChecklist(memo: DisplayedMemo, changes: ChecklistChanges, context: EntryContext): DisplayedMemo {
  // The actions give every added item an id, so createId is never called.
  const author = { memoId: memo.id, userId: context.userId, changedAt: context.createdAt, createId: () => context.id };
  return { ...memo, checklistItems: applyChecklistChanges(memo.checklistItems, changes, author) };
}

function appendComment(
  memo: DisplayedMemo,
  change: ChangeOfType<'createComment'>,
  context: EntryContext,
): DisplayedMemo {
  if (memo.comments.some(({ id }) => id === change.commentId)) return memo;
  const comment = {
    ...change.fields,
    id: change.commentId,
    memoId: memo.id,
    authorId: context.userId,
    createdAt: context.createdAt,
    editedAt: null,
  };
  return { ...memo, comments: [...memo.comments, comment], pendingIds: [...memo.pendingIds, comment.id] };
}

function applyUpload(memo: DisplayedMemo, change: ChangeOfType<'uploadFile'>, context: EntryContext): DisplayedMemo {
  const changedMemo = appendVersion(memo, { ...change.file, capturedAt: change.capturedAt ?? null }, context);
  return changedMemo === memo ? memo : { ...changedMemo, kind: getKindForMimeType(change.file.mimeType) };
}

function applyEdit(memo: DisplayedMemo, change: ChangeOfType<'createEdit'>, context: EntryContext): DisplayedMemo {
  const previousVersion = memo.versions.at(-1);
  const fields = {
    ...previousVersion,
    operations: change.operations,
    signed: change.operations.some(isSignatureOperation) || previousVersion?.signed === true,
    sourceVersionId: findSourceVersion(memo.versions)?.id ?? null,
  };
  const changedMemo = appendVersion(memo, fields, context);
  if (changedMemo === memo) return memo;
  return { ...changedMemo, diaryDate: getDiaryDateAfterEdit(memo.diaryDate, change.operations) };
}

function appendVersion(memo: DisplayedMemo, fields: Partial<MemoVersion>, context: EntryContext): DisplayedMemo {
  if (memo.versions.some(({ id }) => id === context.id)) return memo;
  const version: MemoVersion = {
    // The first version of a digital form keeps these values until the server has rendered it.
    fileName: `${memo.title}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: 0,
    signed: false,
    capturedAt: null,
    width: null,
    height: null,
    durationSeconds: null,
    pageCount: null,
    formFieldCount: null,
    editRestriction: null,
    thumbhash: null,
    sourceVersionId: null,
    operations: [],
    ...fields,
    id: context.id,
    memoId: memo.id,
    number: memo.versions.length + 1,
    fileKey: '',
    sha256: '',
    previewState: 'pending',
    createdBy: context.userId,
    createdAt: context.createdAt,
  };
  return {
    ...memo,
    currentVersionId: version.id,
    versions: [...memo.versions, version],
    pendingIds: [...memo.pendingIds, version.id],
  };
}
