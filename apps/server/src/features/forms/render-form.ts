import {
  getAnswerValues,
  getDiaryDateAfterEdit,
  getFormAnswers,
  listVisibleFields,
  type EditOperation,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { and, desc, eq, lte } from 'drizzle-orm';
import pMap from 'p-map';
import { isAnyOf } from '../../database/queries';
import { memos, memoVersions } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { useTemporaryDirectory } from '../../temporary-directory';
import type { EditTarget } from '../documents/load-edit-base';
import { getLetterhead, listProjectRows, type LabelRow } from '../printing/letterhead';
import { IMAGE_CONCURRENCY, writePreviewImage, type PrintImage } from '../printing/print-images';
import { getFormTemplateVersion } from '../templates/form-templates';
import { getUser } from '../users/list-users';

const PHOTO_SIZE = 900;

/** A form that is signed again shows its photos as they were at the first signature, also if they were deleted since. */
async function writePhotos(
  context: RequestContext,
  directory: string,
  memoIds: string[],
  firstSignedAt = 'infinity',
): Promise<Map<string, PrintImage>> {
  const rows = await context.database
    .selectDistinctOn([memos.id], { id: memos.id, title: memos.title, version: memoVersions })
    .from(memos)
    .innerJoin(memoVersions, and(eq(memoVersions.memoId, memos.id), lte(memoVersions.createdAt, firstSignedAt)))
    .where(and(eq(memos.companyId, context.user.companyId), isAnyOf(memos.id, memoIds)))
    .orderBy(memos.id, desc(memoVersions.number));
  const imagesByMemoId = new Map<string, PrintImage>();
  async function writePhoto({ id, title, version }: (typeof rows)[number]): Promise<void> {
    const image = await writePreviewImage(context, directory, version, PHOTO_SIZE);
    if (image) imagesByMemoId.set(id, { ...image, caption: title });
  }
  await pMap(rows, writePhoto, { concurrency: IMAGE_CONCURRENCY });
  return imagesByMemoId;
}

export async function renderForm(
  context: RequestContext,
  { memo, access, versions }: EditTarget,
  {
    formTemplateVersionId,
    operations,
    timeZone,
  }: { formTemplateVersionId: string; operations: EditOperation[]; timeZone: string },
): Promise<Uint8Array> {
  const template = await getFormTemplateVersion(context, formTemplateVersionId);
  const author = await getUser(context, memo.createdBy);
  const language = template.language ?? author.language;
  const { labels } = documentTranslations[language];
  const answers = getFormAnswers(operations);
  const fields = listVisibleFields(template.fields, answers);
  const dateRow: LabelRow = [
    labels.date,
    formatDate(getDiaryDateAfterEdit(memo.diaryDate, operations) ?? memo.captureDate, language),
  ];
  const photoMemoIds = fields.flatMap((field) => (field.type === 'photo' ? getAnswerValues(answers[field.id]) : []));

  return useTemporaryDirectory(async (directory) =>
    context.taskPool.runTask(
      'renderFormPdf',
      {
        language,
        timeZone,
        title: template.name,
        letterhead: await getLetterhead(context, directory),
        summaryRows: [
          ...listProjectRows(access.project, language),
          ...(fields.some(({ type }) => type === 'date') ? [] : [dateRow]),
          [labels.createdBy, author.displayName],
        ],
        fields,
        answers,
        signatures: operations.filter((operation) => operation.type === 'formSignature'),
        imagesByMemoId: await writePhotos(
          context,
          directory,
          photoMemoIds,
          versions.find(({ signed }) => signed)?.createdAt,
        ),
      },
      { companyId: context.user.companyId },
    ),
  );
}
