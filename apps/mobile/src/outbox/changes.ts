import type {
  ApiError,
  ChecklistChanges,
  CommentFields,
  CreateEditInput,
  CreateMemoInput,
  EditOperation,
  ErrorCode,
  MemoKind,
  MemoVersion,
  Target,
  UpdateMemoInput,
} from '@project-documentation/domain';

// These types are stored as JSON in the outbox, so changing one requires a migration.

type FileDescription = Pick<MemoVersion, 'fileName' | 'mimeType' | 'sizeBytes'>;

/** The state of a document that the author of an edit saw. */
export interface EditBase extends Pick<CreateEditInput, 'baseVersionId' | 'precedingEditIds'> {
  /** The uploaded file that the operations are drawn over. Null for a digital form. */
  sourceVersion: (FileDescription & { id: string }) | null;
  formTemplateVersionId: string | null;
  /** The operations that were already in effect. */
  operations: EditOperation[];
}

export type MemoChange =
  | { type: 'createMemo'; fields: CreateMemoInput }
  | { type: 'updateMemo'; fields: UpdateMemoInput }
  | { type: 'deleteMemo' }
  | { type: 'updateChecklist'; changes: ChecklistChanges }
  | { type: 'createComment'; commentId: string; fields: CommentFields }
  | { type: 'updateComment'; commentId: string; fields: CommentFields }
  | { type: 'uploadFile'; file: FileDescription; capturedAt?: string; baseVersionId?: string }
  | { type: 'createEdit'; base: EditBase; operations: EditOperation[] };

type UserStateChange =
  | { type: 'saveReadMarks'; readMarks: { memoId: string; lastReadAt: string }[] }
  | { type: 'setFavorite'; target: Target; isFavorite: boolean };

export type Change = MemoChange | UserStateChange;
export type ChangeOfType<Type extends Change['type']> = Extract<Change, { type: Type }>;

/** Describes a change's memo in the Uploads tab, also after the memo or its folder has left the device. */
export interface ChangeSubject {
  title: string;
  kind: MemoKind;
  /** The names of the project and the folder. */
  destination: string;
}

export interface StoredError {
  code: ErrorCode | 'transfer_failed' | 'file_missing';
  parameters?: ApiError['parameters'];
}
