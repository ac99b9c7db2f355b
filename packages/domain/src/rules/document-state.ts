import type { EditOperation, OperationOfType } from '../schemas/edit-operations';
import type { FormAnswers } from '../schemas/forms';
import type { MemoVersion } from '../schemas/versions';

export function isSignatureOperation(
  operation: EditOperation,
): operation is OperationOfType<'signature' | 'formSignature'> {
  return operation.type === 'signature' || operation.type === 'formSignature';
}

export function isAnnotation(operation: EditOperation): operation is OperationOfType<'ink' | 'shape' | 'text'> {
  return operation.type === 'ink' || operation.type === 'shape' || operation.type === 'text';
}

/** Reduces a sequence to what is still in effect: no removed annotations, and the last value of each field. */
export function listRemainingOperations(operations: EditOperation[]): EditOperation[] {
  const operationsByKey = new Map<string, EditOperation>();
  operations.forEach((operation, index) => {
    if (operation.type === 'removeAnnotation') operationsByKey.delete(`annotation:${operation.operationId}`);
    else if (operation.type === 'field') operationsByKey.set(`field:${operation.fieldName}`, operation);
    else if (operation.type === 'formAnswer') operationsByKey.set(`answer:${operation.fieldId}`, operation);
    else if (isAnnotation(operation) && operation.id) operationsByKey.set(`annotation:${operation.id}`, operation);
    else operationsByKey.set(`index:${index}`, operation);
  });
  return [...operationsByKey.values()];
}

/**
 * Returns the operations in effect in the last of the given versions (oldest first): those of every edit since the
 * last upload. Drawing them over that upload's file shows the version.
 */
export function listVersionOperations(versions: Pick<MemoVersion, 'operations'>[]): EditOperation[] {
  const lastUploadIndex = versions.findLastIndex((version) => version.operations.length === 0);
  return listRemainingOperations(versions.slice(lastUploadIndex + 1).flatMap((version) => version.operations));
}

export function getFormAnswers(operations: EditOperation[]): FormAnswers {
  return Object.fromEntries(
    operations.flatMap((operation) => (operation.type === 'formAnswer' ? [[operation.fieldId, operation.value]] : [])),
  );
}
