import { open } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { ApiError, getKindForMimeType, splitFileName, type MemoVersion } from '@project-documentation/domain';
import { requireRow } from '../../errors';
import type { FileResponse } from '../../http/send-file';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { useTemporaryDirectory } from '../../temporary-directory';
import { runOnMediaFile } from '../media/ffmpeg';
import { ensureRendition } from '../media/renditions';
import { findVersion } from '../versions/version-rows';
import { getSharedMemo, type Share } from './load-share';

const SHARED_PHOTO = { maxSize: 12_000, quality: 90 };
const MP4_FAMILY_PATTERN = /\/(mp4|quicktime|3gpp2?|x-m4[av])$/;

export async function getSharedVersion(share: Share, memoId: string): Promise<MemoVersion> {
  const { currentVersionId } = await getSharedMemo(share, memoId);
  return requireRow(
    currentVersionId ? await findVersion(share.context.database, currentVersionId) : undefined,
    'the file',
  );
}

/** Copies the picture and sound tracks into a new container. Tags and data tracks, which hold the position, stay behind. */
function remuxRecording({ storage }: Services, fileKey: string, format: 'mp4' | 'matroska'): Promise<Readable> {
  return storage.useLocalPath(fileKey, (inputPath) =>
    useTemporaryDirectory(async (directory) => {
      const outputPath = path.join(directory, 'recording');
      const tracks = ['-map', '0:V:0?', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1', '-c', 'copy'];
      await runOnMediaFile('ffmpeg', inputPath, [...tracks, '-movflags', 'faststart', '-f', format, outputPath]);
      // An open file stays readable after its directory is removed.
      return (await open(outputPath)).createReadStream();
    }),
  );
}

async function buildFileWithoutLocation(context: RequestContext, version: MemoVersion): Promise<FileResponse> {
  const { fileKey, mimeType, fileName } = version;
  const kind = getKindForMimeType(mimeType);
  const { baseName } = splitFileName(fileName);
  if (kind === 'photo') {
    const key = await ensureRendition(context, fileKey, 'shared', () =>
      context.storage.useLocalPath(fileKey, (file) =>
        context.taskPool.runTask('renderPhoto', { file, ...SHARED_PHOTO }, { companyId: context.user.companyId }),
      ),
    );
    return { content: { fileKey: key }, mimeType: 'image/jpeg', fileName: `${baseName}.jpg` };
  }

  const isMp4 = MP4_FAMILY_PATTERN.test(mimeType);
  if (kind !== 'video' && !isMp4) return { content: { fileKey }, mimeType, fileName };
  const content = {
    fileKey: await ensureRendition(context, fileKey, 'shared', () =>
      remuxRecording(context, fileKey, isMp4 ? 'mp4' : 'matroska'),
    ),
  };
  if (!isMp4) return { content, mimeType: 'video/x-matroska', fileName: `${baseName}.mkv` };
  return { content, mimeType: `${kind}/mp4`, fileName: `${baseName}.${kind === 'audio' ? 'm4a' : 'mp4'}` };
}

/** A photo or recording that cannot be converted is withheld, because its original may hold a position. */
export async function getSharedFile(share: Share, memoId: string): Promise<FileResponse> {
  const version = await getSharedVersion(share, memoId);
  try {
    return await buildFileWithoutLocation(share.context, version);
  } catch (error) {
    share.context.logger.warn({ error, versionId: version.id }, 'removing the metadata of a shared file failed');
    throw new ApiError('not_found', `version ${version.id} could not be converted`);
  }
}
