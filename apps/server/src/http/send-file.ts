import type { Readable } from 'node:stream';
import { ApiError, getKindForMimeType } from '@project-documentation/domain';
import { create as formatContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange, FileStorage } from '../adapters/file-storage';
import { computeSha256 } from '../features/accounts/secrets';

export interface FileResponse {
  content: Buffer | Readable | { fileKey: string };
  mimeType: string;
  fileName: string;
  isAttachment?: boolean;
  /** How long a browser may reuse a stored file without a new access check. */
  maxAgeSeconds?: number;
}

/** Returns undefined for the whole file. Several ranges are answered with the whole file, as RFC 9110 allows. */
function getRequestedRange(reply: FastifyReply, sizeBytes: number, entityTag: string): ByteRange | undefined {
  const { range, 'if-range': ifRange = entityTag } = reply.request.headers;
  if (!range || ifRange !== entityTag) return undefined;
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range is outside the file of ${sizeBytes} bytes`);
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function openStoredFile(
  reply: FastifyReply,
  storage: FileStorage,
  fileKey: string,
  maxAgeSeconds = 0,
): Promise<Readable | undefined> {
  const sizeBytes = await storage.getFileSize(fileKey);
  if (sizeBytes === null) throw new ApiError('not_found', 'the file is missing from the storage');
  // Stored files are immutable, so the key identifies the content.
  const entityTag = `"${computeSha256(fileKey).slice(0, 32)}"`;
  const range = getRequestedRange(reply, sizeBytes, entityTag);
  reply.headers({
    etag: entityTag,
    'accept-ranges': 'bytes',
    'cache-control': `private, max-age=${maxAgeSeconds}, must-revalidate`,
  });
  if (reply.request.headers['if-none-match']?.includes(entityTag)) {
    reply.status(304);
    return undefined;
  }
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const stream = await storage.openFile(fileKey, { start, end });
  if (range) reply.status(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  reply.header('content-length', end - start + 1);
  return stream;
}

export async function sendFile(reply: FastifyReply, storage: FileStorage, file: FileResponse): Promise<void> {
  const { content, mimeType, fileName } = file;
  const body =
    'fileKey' in content ? await openStoredFile(reply, storage, content.fileKey, file.maxAgeSeconds) : content;
  // Only media and PDFs open in the browser. HTML, SVG and all other types are downloads that cannot run scripts.
  const isInline = !file.isAttachment && getKindForMimeType(mimeType) !== 'file';
  if (!isInline) reply.header('content-security-policy', "default-src 'none'; sandbox");
  const fallback = fileName.replace(/[^\x20-\x7e]/g, '_');
  await reply
    .type(mimeType)
    .header(
      'content-disposition',
      formatContentDisposition(fileName, { type: isInline ? 'inline' : 'attachment', fallback }),
    )
    .send(body);
}
