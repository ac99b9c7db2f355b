import {
  ApiError,
  findFileRefusal,
  getKindForMimeType,
  LIMITS,
  normalizeText,
  splitFileName,
  truncateText,
} from '@project-documentation/domain';
import type { SourceFile } from '../adapters/files';
import type { UploadJob } from '../outbox/outbox-queries';
import { getAccountDirectory, type AccountContext } from '../runtime/account-context';
import { updateJob } from './upload-jobs';

const MAX_EXTENSION_LENGTH = 9;
const COMPRESSIBLE_PHOTO_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** A codec that crashes the process would otherwise do so at every start. */
const MAX_COMPRESSION_COUNT = 2;

/** A file in the uploads directory. */
export type StagedFile = Pick<UploadJob, 'id' | 'localUri' | 'fileName' | 'mimeType' | 'totalBytes' | 'sha256'>;

function joinFileName(baseName: string, extension: string): string {
  const shortName = truncateText(baseName, (LIMITS.maxFileNameLength - MAX_EXTENSION_LENGTH) / 2);
  return extension ? `${shortName}.${extension}` : shortName;
}

function requireAcceptableFile(fileName: string, sizeBytes: number): void {
  const refusal = findFileRefusal({ fileName, sizeBytes });
  if (refusal) throw new ApiError(refusal, `fileName ${fileName} with sizeBytes ${sizeBytes} is refused`);
}

/** Takes a file into the uploads directory, or throws the refusal that the server would give. */
export async function stageFile(
  context: AccountContext,
  source: SourceFile,
  id = context.dependencies.createId(),
): Promise<StagedFile> {
  const { fileSystem } = context.dependencies;
  const { baseName, extension } = splitFileName(normalizeText(source.fileName) || id);
  const totalBytes = (await fileSystem.getSizeBytes(source.uri)) ?? 0;
  const localUri = `${getAccountDirectory(context.userId, 'uploads')}/${joinFileName(id, extension)}`;
  const file = {
    id,
    localUri,
    fileName: joinFileName(baseName, extension),
    mimeType: source.mimeType,
    totalBytes,
    sha256: null,
  };

  // The size limit applies to a video after compression, so an oversized one is compressed before it is queued.
  if (getKindForMimeType(file.mimeType) === 'video' && totalBytes > LIMITS.maxFileSizeBytes) {
    const compressedFile = await compressFile(context, file, source.uri);
    if (compressedFile) return { ...compressedFile, sha256: await fileSystem.computeSha256(compressedFile.localUri) };
  }
  requireAcceptableFile(file.fileName, totalBytes);
  if (source.uri !== fileSystem.getUri(localUri)) await fileSystem.importFile(source.uri, localUri);
  return file;
}

function needsCompression({ settings }: AccountContext, { mimeType }: StagedFile): boolean {
  return (
    getKindForMimeType(mimeType) === 'video' ||
    (settings.getState().savesMobileData && COMPRESSIBLE_PHOTO_TYPES.includes(mimeType))
  );
}

/** Returns null when the original is to be sent, because compression fails or does not help. */
async function compressFile(context: AccountContext, file: StagedFile, uri: string): Promise<StagedFile | null> {
  const { compressor, createId, fileSystem } = context.dependencies;
  const isVideo = getKindForMimeType(file.mimeType) === 'video';
  const [extension, mimeType] = isVideo ? ['mp4', 'video/mp4'] : ['jpg', 'image/jpeg'];
  // A compression that began before a sign-out can end after the next one, so each has a path of its own.
  const localUri = `${getAccountDirectory(context.userId, 'uploads')}/${createId()}.${extension}`;
  try {
    await fileSystem.importFile(
      await (isVideo ? compressor.compressVideo(uri) : compressor.compressPhoto(uri)),
      localUri,
    );
    const totalBytes = (await fileSystem.getSizeBytes(fileSystem.getUri(localUri))) ?? 0;
    const fileName = joinFileName(splitFileName(file.fileName).baseName, extension);
    requireAcceptableFile(fileName, totalBytes);
    if (totalBytes < file.totalBytes) return { ...file, localUri, fileName, mimeType, totalBytes };
  } catch {
    // The original is still there.
  }
  await fileSystem.deletePath(localUri);
  return null;
}

/** Compresses and hashes a queued file. The original is deleted only after the job names its replacement. */
export async function prepareJob(context: AccountContext, job: UploadJob): Promise<void> {
  const { fileSystem } = context.dependencies;
  let compressedFile: StagedFile | null = null;
  if (needsCompression(context, job) && job.compressionCount < MAX_COMPRESSION_COUNT) {
    await updateJob(context, job.id, { compressionCount: job.compressionCount + 1 });
    compressedFile = await compressFile(context, job, fileSystem.getUri(job.localUri));
  }
  const { localUri, fileName, mimeType, totalBytes } = compressedFile ?? job;
  const sha256 = await fileSystem.computeSha256(localUri);
  const preparedJob = await updateJob(context, job.id, { localUri, fileName, mimeType, totalBytes, sha256 });
  if (compressedFile) await fileSystem.deletePath(preparedJob ? job.localUri : localUri);
}
