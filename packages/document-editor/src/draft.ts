import { listRemainingOperations, type EditOperation } from '@project-documentation/domain';

/** The unsaved work of one editing session. It is plain JSON, so a host can store it after every change. */
export interface EditorDraft {
  operations: EditOperation[];
  undoneOperations: EditOperation[];
}

export const EMPTY_DRAFT: EditorDraft = { operations: [], undoneOperations: [] };

function findReplacedIndex(operations: EditOperation[], operation: EditOperation): number {
  if (operation.type !== 'field') return operations.findIndex(({ id }) => id !== undefined && id === operation.id);
  const lastOperation = operations.at(-1);
  return lastOperation?.type === 'field' && lastOperation.fieldName === operation.fieldName
    ? operations.length - 1
    : -1;
}

/** Typing on and moving a stamp replace their operation, so that each stays one undo step. */
export function addDraftOperation({ operations }: EditorDraft, operation: EditOperation): EditorDraft {
  const replacedIndex = findReplacedIndex(operations, operation);
  return {
    operations:
      replacedIndex === -1
        ? [...operations, operation]
        : operations.map((existing, index) => (index === replacedIndex ? operation : existing)),
    undoneOperations: [],
  };
}

export function undoDraftOperation({ operations, undoneOperations }: EditorDraft): EditorDraft {
  return { operations: operations.slice(0, -1), undoneOperations: [...undoneOperations, ...operations.slice(-1)] };
}

export function redoDraftOperation({ operations, undoneOperations }: EditorDraft): EditorDraft {
  return {
    operations: [...operations, ...undoneOperations.slice(-1)],
    undoneOperations: undoneOperations.slice(0, -1),
  };
}

/** Returns the operations of the edit request. An empty list means that there is nothing to save. */
export function listOperationsToSave({ operations }: EditorDraft): EditOperation[] {
  const draftIds = new Set(operations.map(({ id }) => id));
  const removalsOfSavedMarks = operations.filter(
    (operation) => operation.type === 'removeAnnotation' && !draftIds.has(operation.operationId),
  );
  return [...removalsOfSavedMarks, ...listRemainingOperations(operations)];
}

export function listMovableOperationIds({ operations }: EditorDraft): string[] {
  return operations.flatMap(({ type, id }) => (type === 'signature' && id ? [id] : []));
}
