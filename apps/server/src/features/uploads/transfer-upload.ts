import { addAbortSignal, type Readable } from 'node:stream';
import { ApiError, type UploadStatus } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { completeUpload } from './complete-upload';
import { runWithUploadLock } from './upload-lock';
import { getOwnUpload, getUploadStatus } from './upload-rows';

interface UploadPart {
  offsetBytes: number;
  body: Readable;
}

/**
 * Yields the bytes of the part that follow the stored ones. After a network error iOS repeats a request with its old
 * offset, so bytes that are already stored are skipped instead of refused.
 */
async function* readNewBytes(part: UploadPart, status: UploadStatus): AsyncGenerator<Uint8Array> {
  let position = part.offsetBytes;
  try {
    // The request stays open when the storage fails, so that the client receives the reason.
    for await (const chunk of part.body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      const newBytes = chunk.subarray(
        Math.max(status.offsetBytes - position, 0),
        Math.max(status.sizeBytes - position, 0),
      );
      position += chunk.length;
      if (newBytes.length > 0) yield newBytes;
      if (position > status.sizeBytes) return;
    }
  } catch {
    // The connection ended early. What arrived is kept, and the client resumes from there.
  }
}

/** Appends the part, if one is given, and completes the upload once all of its bytes are stored. */
export function transferUpload(context: RequestContext, uploadId: string, part?: UploadPart): Promise<UploadStatus> {
  return runWithUploadLock(context, uploadId, async (signal) => {
    const upload = await getOwnUpload(context, uploadId);
    if (upload.errorCode) throw new ApiError(upload.errorCode, `upload ${uploadId} has failed`);
    let status = await getUploadStatus(context, upload);

    if (part && part.offsetBytes > status.offsetBytes) {
      throw new ApiError(
        'upload_offset_mismatch',
        `Upload-Offset ${part.offsetBytes} is past the stored ${status.offsetBytes} bytes`,
      );
    }
    if (part && status.offsetBytes < status.sizeBytes) {
      addAbortSignal(signal, part.body);
      await context.storage.appendToUpload(uploadId, status.offsetBytes, readNewBytes(part, status));
      status = await getUploadStatus(context, upload);
    }

    const awaitsCompletion = status.state === 'uploading' && status.offsetBytes >= status.sizeBytes;
    return awaitsCompletion ? getUploadStatus(context, await completeUpload(context, upload)) : status;
  });
}
