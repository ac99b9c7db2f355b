import { Readable } from 'node:stream';
import {
  ApiError,
  createValidationError,
  fileNameSchema,
  LIMITS,
  multipartFieldsSchema,
  splitFileName,
  truncateText,
  type Memo,
} from '@project-documentation/domain';
import type { FastifyRequest } from 'fastify';
import { parseInput } from '../../http/validation';
import type { RequestContext } from '../../request-context';
import { createMemoWithFile } from './create-memo-with-file';
import { detectMimeType } from './file-checks';

const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 100_000, fileSize: LIMITS.maxDirectUploadBytes };

type MultipartRequest = Pick<FastifyRequest, 'parts' | 'isMultipart'>;

async function readForm(
  request: MultipartRequest,
): Promise<{ fields: Map<string, unknown>; file?: { fileName: string; content: Buffer } }> {
  if (!request.isMultipart()) throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  const fields = new Map<string, unknown>();
  let file;
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') file = { fileName: part.filename, content: await part.toBuffer() };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'FST_REQ_FILE_TOO_LARGE')
      throw new ApiError('malformed_request', String(error));
    const limit = LIMITS.maxDirectUploadBytes;
    throw new ApiError('file_too_large', `file exceeds the limit of ${limit} bytes for one request; use a tus upload`, {
      parameters: { limit },
    });
  }
  return { fields, file };
}

export async function uploadMultipartFile(
  context: RequestContext,
  folderId: string,
  request: MultipartRequest,
): Promise<Memo> {
  const { fields, file } = await readForm(request);
  if (!file) throw createValidationError([{ field: 'file', code: 'required', message: 'the form has no file part' }]);
  const fileName = parseInput(fileNameSchema, file.fileName);
  const title = truncateText(splitFileName(fileName).baseName, LIMITS.maxTitleLength);
  const input = { folderId, title, ...parseInput(multipartFieldsSchema, Object.fromEntries(fields)) };
  return createMemoWithFile(context, input, {
    fileName,
    mimeType: await detectMimeType(file.content, fileName),
    sizeBytes: file.content.length,
    openContent: () => Readable.from(file.content),
  });
}
