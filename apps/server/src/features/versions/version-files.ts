import { ApiError, splitFileName, type MemoVersion } from '@project-documentation/domain';
import { requireRow } from '../../errors';
import type { FileResponse } from '../../http/send-file';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { ensurePreview, getRenditionKey } from '../media/renditions';
import { getAuthorizedMemo } from '../memos/get-memo';
import { findVersion } from './version-rows';

const IMAGE_MAX_AGE_SECONDS = 600;

async function getReadableVersion(
  context: RequestContext,
  versionId: string,
  options?: { allowDeleted: boolean },
): Promise<MemoVersion> {
  const version = requireRow(await findVersion(context.database, versionId), `version ${versionId}`);
  await getAuthorizedMemo(context, version.memoId, 'view', options);
  return version;
}

export async function getVersionFile(
  context: RequestContext,
  versionId: string,
  isAttachment?: boolean,
): Promise<FileResponse> {
  const { fileKey, mimeType, fileName } = await getReadableVersion(context, versionId);
  return { content: { fileKey }, mimeType, fileName, isAttachment };
}

export async function buildImageResponse(
  services: Services,
  version: MemoVersion,
  rendition: 'thumbnail' | 'preview',
): Promise<FileResponse> {
  if (version.previewState !== 'ready')
    throw new ApiError('not_found', `version ${version.id} has previewState ${version.previewState}`);
  const fileKey =
    rendition === 'preview'
      ? await ensurePreview(services, version.fileKey)
      : getRenditionKey(version.fileKey, rendition);
  return { content: { fileKey }, mimeType: 'image/jpeg', fileName: `${splitFileName(version.fileName).baseName}.jpg` };
}

export async function getVersionImage(
  context: RequestContext,
  versionId: string,
  rendition: 'thumbnail' | 'preview',
): Promise<FileResponse> {
  // The list of deleted memos shows their thumbnails.
  const version = await getReadableVersion(context, versionId, { allowDeleted: rendition === 'thumbnail' });
  return { ...(await buildImageResponse(context, version, rendition)), maxAgeSeconds: IMAGE_MAX_AGE_SECONDS };
}
