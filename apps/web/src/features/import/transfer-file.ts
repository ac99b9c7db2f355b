import { isTransientError, NetworkError } from '@project-documentation/api-client';
import { ApiError, routes, type CreateUploadInput, type Problem, type Upload } from '@project-documentation/domain';
import { api } from '../../api/session';

const RETRY_DELAYS_MS = [1_000, 3_000, 10_000, 30_000, 60_000];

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

function readFailure(request: XMLHttpRequest): Error {
  if (!request.getResponseHeader('Content-Type')?.startsWith('application/problem+json')) {
    return new NetworkError(`the upload failed with status ${request.status}`);
  }
  const problem = JSON.parse(request.responseText) as Problem;
  // Creating the upload again renews its token and reads its offset.
  if (problem.code === 'unauthenticated' || problem.code === 'upload_offset_mismatch')
    return new NetworkError(problem.detail);
  return new ApiError(problem.code, problem.detail, problem);
}

export interface TransferControls {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Sends the remaining bytes as one tus PATCH. The creation has already returned the offset, which saves a tus client's
 * HEAD request for each file. Unlike fetch, XMLHttpRequest reports upload progress.
 */
async function sendBytes(
  file: File,
  { uploadUrl, uploadToken, offsetBytes }: Upload,
  { signal, onProgress }: TransferControls,
): Promise<void> {
  signal.throwIfAborted();
  const request = new XMLHttpRequest();
  // The page may have been opened under another host name than the server's public one.
  request.open('PATCH', new URL(uploadUrl).pathname);
  request.setRequestHeader('Authorization', `Bearer ${uploadToken}`);
  request.setRequestHeader('Content-Type', 'application/offset+octet-stream');
  request.setRequestHeader('Tus-Resumable', '1.0.0');
  request.setRequestHeader('Upload-Offset', String(offsetBytes));
  request.upload.onprogress = ({ loaded }) => onProgress?.((offsetBytes + loaded) / file.size);

  const abortRequest = (): void => request.abort();
  signal.addEventListener('abort', abortRequest);
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.send(file.slice(offsetBytes));
  });
  signal.removeEventListener('abort', abortRequest);

  signal.throwIfAborted();
  if (request.status !== 204) throw readFailure(request);
  const storedBytes = Number(request.getResponseHeader('Upload-Offset'));
  if (storedBytes !== file.size) throw new NetworkError(`the server stored ${storedBytes} of ${file.size} bytes`);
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
