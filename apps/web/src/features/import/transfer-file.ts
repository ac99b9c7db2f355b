import { isTransientError, NetworkError } from '@project-documentation/api-client';
import {
  ApiError,
  routes,
  type CreateUploadInput,
  type Problem,
  type RouteResponse,
} from '@project-documentation/domain';
import { createSHA256 } from 'hash-wasm';
import { Upload as TusUpload, type DetailedError } from 'tus-js-client';
import { api } from '../../api/session';

const HASH_CHUNK_BYTES = 4_000_000;
const RETRY_DELAYS_MS = [1_000, 3_000, 10_000, 30_000, 60_000];

/** Hashes in chunks, because the browser's own digest needs the whole file in memory. */
export async function computeSha256(file: Blob, signal: AbortSignal): Promise<string> {
  const hash = await createSHA256();
  for (let offset = 0; offset < file.size; offset += HASH_CHUNK_BYTES) {
    signal.throwIfAborted();
    hash.update(new Uint8Array(await file.slice(offset, offset + HASH_CHUNK_BYTES).arrayBuffer()));
  }
  return hash.digest();
}

export async function retryTransientErrors<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
    signal.throwIfAborted();
    await new Promise((resolve) => {
      setTimeout(resolve, delayMs);
      signal.addEventListener('abort', resolve);
    });
    signal.throwIfAborted();
  }
  return operation();
}

function convertTusError(error: Error): Error {
  const response = (error as DetailedError).originalResponse;
  if (!response?.getHeader('Content-Type')?.startsWith('application/problem+json') || !response.getBody())
    return new NetworkError(error.message);
  const problem = JSON.parse(response.getBody()) as Problem;
  // Creating the upload again renews its token and reads its offset.
  if (problem.code === 'unauthenticated' || problem.code === 'upload_offset_mismatch')
    return new NetworkError(problem.detail);
  return new ApiError(problem.code, problem.detail, problem);
}

export interface TransferControls {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

async function sendBytes(
  file: File,
  { uploadUrl, uploadToken }: RouteResponse<typeof routes.createUpload>,
  { signal, onProgress }: TransferControls,
): Promise<void> {
  signal.throwIfAborted();
  const { promise, resolve, reject } = Promise.withResolvers<unknown>();
  const upload = new TusUpload(file, {
    // The page may have been opened under another host name than the server's public one.
    uploadUrl: new URL(uploadUrl).pathname,
    headers: { Authorization: `Bearer ${uploadToken}` },
    retryDelays: null,
    storeFingerprintForResuming: false,
    onProgress: (sentBytes) => onProgress(sentBytes / file.size),
    onSuccess: resolve,
    onError: (error) => reject(convertTusError(error)),
  });
  const abortUpload = (): void => void upload.abort().then(() => reject(signal.reason));
  signal.addEventListener('abort', abortUpload);
  upload.start();
  await promise.finally(() => signal.removeEventListener('abort', abortUpload));
}

/** Uploads a version. With the `id` of an unfinished upload, it continues at the server's offset. */
export function transferFile(
  file: File,
  memoId: string,
  fields: Omit<CreateUploadInput, 'fileName' | 'sizeBytes'> & { id: string },
  controls: TransferControls,
): Promise<void> {
  const body = { ...fields, fileName: file.name, sizeBytes: file.size };
  return retryTransientErrors(async () => {
    const upload = await api.request(routes.createUpload, { params: { id: memoId }, body });
    if (upload.state !== 'done') await sendBytes(file, upload, controls);
  }, controls.signal);
}
