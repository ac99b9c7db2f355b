import { writeFile } from 'node:fs/promises';
import { ApiError, getKindForMimeType, splitFileName, type MemoVersion } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { getCompany } from '../company/get-company';
import { renderForm } from '../forms/render-form';
import type { EditTarget } from './load-edit-base';
import type { DocumentState } from './plan-edit';

/** Writes the document with its operations to outputPath. */
export async function renderDocument(
  context: RequestContext,
  target: EditTarget,
  { source, operations }: DocumentState,
  outputPath: string,
): Promise<Pick<MemoVersion, 'fileName' | 'mimeType'>> {
  const { storage, taskPool, user } = context;
  const { timeZone } = await getCompany(context);
  const { title, formTemplateVersionId } = target.memo;
  if (formTemplateVersionId) {
    await writeFile(outputPath, await renderForm(context, target, { formTemplateVersionId, operations, timeZone }));
    return { fileName: `${title}.pdf`, mimeType: 'application/pdf' };
  }

  const kind = source && getKindForMimeType(source.mimeType);
  if (!source || (kind !== 'pdf' && kind !== 'photo'))
    throw new ApiError('document_not_editable', 'baseVersionId must name a PDF or a photo');
  await storage.useLocalPath(source.fileKey, (inputPath) =>
    taskPool.runTask(
      'writeEditedFile',
      { inputPath, outputPath, kind, operations, timeZone, language: user.language },
      { companyId: user.companyId },
    ),
  );
  return kind === 'pdf'
    ? { fileName: source.fileName, mimeType: source.mimeType }
    : { fileName: `${splitFileName(source.fileName).baseName}.jpg`, mimeType: 'image/jpeg' };
}
