import { ApiError, getKindForMimeType, splitFileName } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { renderForm } from '../forms/render-form';
import type { EditTarget } from './load-edit-base';
import type { DocumentState } from './plan-edit';

interface RenderedFile {
  content: Uint8Array;
  fileName: string;
  mimeType: string;
}

export async function renderDocument(
  context: RequestContext,
  target: EditTarget,
  { source, operations }: DocumentState,
  timeZone: string,
): Promise<RenderedFile> {
  const { title, formTemplateVersionId } = target.memo;
  if (formTemplateVersionId) {
    const content = await renderForm(context, target, { formTemplateVersionId, operations, timeZone });
    return { content, fileName: `${title}.pdf`, mimeType: 'application/pdf' };
  }

  const kind = source && getKindForMimeType(source.mimeType);
  if (!source || (kind !== 'pdf' && kind !== 'photo'))
    throw new ApiError('document_not_editable', 'baseVersionId must name a PDF or a photo');
  const input = {
    file: await context.storage.readFile(source.fileKey),
    operations,
    timeZone,
    language: context.user.language,
  };
  if (kind === 'pdf')
    return {
      content: await context.taskPool.runTask('applyPdfOperations', input),
      fileName: source.fileName,
      mimeType: source.mimeType,
    };
  return {
    content: await context.taskPool.runTask('applyPhotoOperations', input),
    fileName: `${splitFileName(source.fileName).baseName}.jpg`,
    mimeType: 'image/jpeg',
  };
}
