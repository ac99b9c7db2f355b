import { NetworkError } from '@project-documentation/api-client';
import { ApiError, problemSchema, routes, type Upload, type UploadStatus } from '@project-documentation/domain';
import type { TransferResponse } from '../adapters/media-store';
import type { AccountContext } from '../runtime/account-context';
import { requiresWifi, updateJob, type UploadEntry } from './upload-jobs';

/** A detached transfer whose offset stands still for this long is taken to have ended. */
const DETACHED_POLL_INTERVAL_MS = 10_000;

/** A smaller file is sent again at once. The server skips the bytes that it already has. */
const MIN_AWAITED_BYTES = 5_000_000;

/** Statuses of a PATCH that repeating createUpload corrects: an expired token, a removed upload, a wrong offset. */
const RENEWABLE_STATUSES = [401, 404, 409];

export interface TransferControl {
  signal: AbortSignal;
  /** Reports whether the transfer currently proceeds without JavaScript. */
  setDetached: (isDetached: boolean) => void;
  setBytesSent: (bytesSent: number) => void;
}

/** Sends a prepared file from the server's offset. Returns only once the server reports the upload as done. */
export async function transferFile(
  context: AccountContext,
  entry: UploadEntry,
  control: TransferControl,
): Promise<void> {
  const { client } = context;
  const { clock, mediaStore } = context.dependencies;
  const { id, job, change } = entry;
  // The system's background session cannot be restricted to Wi-Fi.
  const isDetached = mediaStore.hasDetachedTransfers && !requiresWifi(context, job);
  let confirmedBytes = job.bytesSent;

  /** Confirmed progress resets the attempts. */
  async function recordStatus<Status extends UploadStatus>(status: Status): Promise<Status> {
    if (status.state === 'failed') throw new ApiError(status.errorCode ?? 'internal_error', `upload ${id} failed`);
    // A file that arrives in full and then fails verification has made no progress.
    const hasProgress = status.offsetBytes > confirmedBytes && status.offsetBytes < job.totalBytes;
    if (status.state === 'uploading' && status.offsetBytes !== confirmedBytes) {
      await updateJob(context, id, { bytesSent: status.offsetBytes, ...(hasProgress && { attempts: 0 }) });
    }
    confirmedBytes = status.offsetBytes;
    control.setBytesSent(confirmedBytes);
    return status;
  }

  async function fetchStatus(): Promise<UploadStatus> {
    return recordStatus(await client.request(routes.getUpload, { params: { id } }));
  }

  async function createUpload(): Promise<Upload> {
    const { capturedAt, baseVersionId } = change;
    const body = {
      id,
      fileName: job.fileName,
      sizeBytes: job.totalBytes,
      sha256: job.sha256 ?? '',
      capturedAt,
      baseVersionId,
    };
    return recordStatus(await client.request(routes.createUpload, { params: { id: job.memoId }, body }));
  }

  /** After a relaunch the system cannot list its transfers, so only the server shows whether one still runs. */
  async function waitForDetachedTransfer(): Promise<void> {
    let previousBytes = -1;
    while ((await fetchStatus()).state === 'uploading' && confirmedBytes > previousBytes && !control.signal.aborted) {
      // Until the offset has advanced once, the job may still need JavaScript to send the file.
      control.setDetached(previousBytes >= 0);
      previousBytes = confirmedBytes;
      await new Promise<void>((resolve) => clock.startTimer(resolve, DETACHED_POLL_INTERVAL_MS));
    }
    control.setDetached(false);
  }

  async function sendRange(upload: Upload): Promise<TransferResponse> {
    const offsetBytes = confirmedBytes;
    try {
      return await mediaStore.sendRange({
        uploadId: id,
        path: job.localUri,
        // The server's public address may differ from the one at which this device reaches it.
        url: new URL(new URL(upload.uploadUrl, client.baseUrl).pathname, client.baseUrl).href,
        headers: {
          Authorization: `Bearer ${upload.uploadToken}`,
          'Content-Type': 'application/offset+octet-stream',
          'Tus-Resumable': '1.0.0',
          'Upload-Offset': String(offsetBytes),
        },
        offsetBytes,
        totalBytes: job.totalBytes,
        signal: control.signal,
        isDetached,
        onDetach: () => control.setDetached(true),
        onProgress: (sentBytes) => control.setBytesSent(offsetBytes + sentBytes),
      });
    } catch (cause) {
      await fetchStatus().catch(() => undefined);
      throw new NetworkError(`PATCH of upload ${id} at offsetBytes ${offsetBytes} failed: ${String(cause)}`, { cause });
    } finally {
      control.setDetached(false);
    }
  }

  const mayBeRunning = job.state === 'uploading' && isDetached;
  if (mayBeRunning && job.totalBytes >= MIN_AWAITED_BYTES) await waitForDetachedTransfer().catch(ignoreNotFound);

  let upload = await createUpload();
  let { state } = upload;
  let wasRenewed = false;
  if (state !== 'done') await updateJob(context, id, { state: 'uploading', nextAttemptAt: null, error: null });
  while (state !== 'done') {
    if (control.signal.aborted) throw new Error(`upload ${id} was aborted`);
    const previousBytes = confirmedBytes;
    const response = await sendRange(upload);
    if (RENEWABLE_STATUSES.includes(response.status) && !wasRenewed) {
      upload = await createUpload();
      state = upload.state;
      wasRenewed = true;
      continue;
    }
    if (response.status !== 204) throw parseFailure(response);
    state = (await fetchStatus()).state;
    wasRenewed = false;
    if (state !== 'done' && confirmedBytes <= previousBytes) {
      throw new NetworkError(`the server stored no bytes of upload ${id} after offsetBytes ${previousBytes}`);
    }
  }
}

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

function parseFailure({ status, body }: TransferResponse): Error {
  try {
    const problem = problemSchema.parse(JSON.parse(body));
    return new ApiError(problem.code, problem.detail, problem);
  } catch (cause) {
    return new NetworkError(`PATCH returned status ${status} without problem details`, { cause });
  }
}
