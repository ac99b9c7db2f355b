import { isTransientError } from '@project-documentation/api-client';
import {
  ApiError,
  findFileRefusal,
  getKindForMimeType,
  LIMITS,
  routes,
  splitFileName,
  truncateText,
  type CreateMemoInput,
  type Memo,
} from '@project-documentation/domain';
import { formatISO } from 'date-fns/formatISO';
import { createSHA256 } from 'hash-wasm';
import { v4 as createId } from 'uuid';
import { api } from '../../api/session';
import { retryTransientErrors, transferFile, type TransferControls } from './transfer-file';

const HASH_CHUNK_BYTES = 4_000_000;

export interface CheckedFile {
  file: File;
  sha256: string;
}

/** Throws for a file that the server would refuse. Hashes in chunks, because the browser's digest needs the whole file in memory. */
export async function checkFile(file: File, signal?: AbortSignal): Promise<CheckedFile> {
  const refusal = findFileRefusal({ fileName: file.name, sizeBytes: file.size });
  if (refusal) throw new ApiError(refusal, `${file.name} with ${file.size} bytes is refused`);
  const hash = await createSHA256();
  for (let offset = 0; offset < file.size; offset += HASH_CHUNK_BYTES) {
    signal?.throwIfAborted();
    hash.update(new Uint8Array(await file.slice(offset, offset + HASH_CHUNK_BYTES).arrayBuffer()));
  }
  return { file, sha256: hash.digest() };
}

/** With the `id` of an unfinished upload, it continues that upload. */
export function uploadFirstVersion(
  { file, sha256 }: CheckedFile,
  { id, memoId }: { id: string; memoId: string },
  controls: TransferControls,
): Promise<void> {
  return transferFile(file, memoId, { id, sha256, capturedAt: formatISO(file.lastModified) }, controls);
}

/** After a network failure the memo stays, so that its upload can continue. After a refusal or cancellation it is deleted. */
export async function uploadNewMemo(
  checkedFile: CheckedFile,
  fields: Partial<CreateMemoInput> & { folderId: string },
  controls: TransferControls = { signal: new AbortController().signal },
): Promise<Memo> {
  const { name, type, lastModified } = checkedFile.file;
  const body = {
    title: truncateText(splitFileName(name).baseName.trim() || name, LIMITS.maxTitleLength),
    ...fields,
    kind: getKindForMimeType(type),
    createdAt: fields.imported ? new Date(lastModified).toISOString() : undefined,
  };
  const idempotencyKey = createId();
  const memo = await retryTransientErrors(
    () => api.request(routes.createMemo, { body, idempotencyKey }),
    controls.signal,
  );
  try {
    await uploadFirstVersion(checkedFile, { id: createId(), memoId: memo.id }, controls);
    return memo;
  } catch (error) {
    // The upload's error is the one to report, also when the deletion fails.
    if (!isTransientError(error))
      await api.request(routes.deleteMemo, { params: { id: memo.id } }).catch(() => undefined);
    throw error;
  }
}
