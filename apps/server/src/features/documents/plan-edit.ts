import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  isSignatureOperation,
  listVersionOperations,
  type EditOperation,
  type MemoVersion,
} from '@project-documentation/domain';

/** A document is an uploaded file, or for a digital form no file, plus the operations in effect. */
export interface DocumentState {
  source: MemoVersion | undefined;
  operations: EditOperation[];
}

export function getDocumentState(versions: MemoVersion[]): DocumentState {
  return {
    source: versions.findLast((version) => version.operations.length === 0),
    operations: listVersionOperations(versions),
  };
}

const isSigned = ({ operations }: DocumentState): boolean => operations.some(isSignatureOperation);

function hasSameContent(left: DocumentState, right: DocumentState): boolean {
  const getContent = ({ operations }: DocumentState): Set<string> =>
    new Set(
      operations.filter((operation) => !isSignatureOperation(operation)).map((operation) => JSON.stringify(operation)),
    );
  return isDeepStrictEqual(getContent(left), getContent(right));
}

/** Decides whether operations that were made on the `seen` state apply to the current one. */
export function canMergeEdit(seen: DocumentState, current: DocumentState, operations: EditOperation[]): boolean {
  const changesContent = !operations.every(isSignatureOperation);
  if (changesContent && isSigned(seen))
    throw new ApiError('version_signed', 'the base version is signed; only signatures can be added');

  if (seen.source?.sha256 !== current.source?.sha256) return false;
  if (changesContent && isSigned(current)) return false;
  // A signature covers only what the signer saw. Other signatures in between do not change that.
  return !operations.some(isSignatureOperation) || hasSameContent(seen, current);
}
