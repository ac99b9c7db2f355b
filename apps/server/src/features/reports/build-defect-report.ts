import type { Defect, Memo } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { defectTranslations } from '@project-documentation/translations/defects';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { groupRows } from '../../database/queries';
import { createPlanExcerpts } from '../pins/plan-excerpts';
import { getLetterhead } from '../printing/letterhead';
import { writePreviewImage, writePrintImage, type PrintImage } from '../printing/print-images';
import type { Spreadsheet } from '../printing/render-spreadsheet';
import { listCoverRows } from './build-memo-report';
import type { ReportDocument, ReportEntry, ReportSection, ReportSource } from './report-document';

const PHOTO_SIZE = 800;

type DefectMemo = Memo & { defect: Defect };

function listDefects({ memos }: ReportSource): DefectMemo[] {
  return memos
    .filter((memo): memo is DefectMemo => memo.defect !== null)
    .sort((left, right) => Number(left.defect.number) - Number(right.defect.number));
}

function getAssigneeName({ namesById, language }: ReportSource, { assignee }: Defect): string {
  return (
    (assignee?.type === 'firm' ? assignee.name : namesById.get(assignee?.id ?? '')) ??
    defectTranslations[language].unassigned
  );
}

async function writeExcerpts(source: ReportSource): Promise<Map<string, PrintImage>> {
  const imagesByMemoId = new Map<string, PrintImage>();
  for (const plan of source.relatedMemos) {
    const caption = `${documentTranslations[source.language].labels.plan}: ${plan.title}`;
    for (const [memoId, jpeg] of await createPlanExcerpts(source.context, plan, source.memos)) {
      imagesByMemoId.set(memoId, { ...(await writePrintImage(source.temporaryDirectory, jpeg)), caption });
    }
  }
  return imagesByMemoId;
}

async function buildEntry(
  source: ReportSource,
  memo: DefectMemo,
  excerpt: PrintImage | undefined,
): Promise<ReportEntry> {
  const { language } = source;
  const { labels } = documentTranslations[language];
  const texts = defectTranslations[language];
  const writePhoto = ({ versions }: Memo): Promise<PrintImage | undefined> =>
    writePreviewImage(source.context, source.temporaryDirectory, versions.at(-1), PHOTO_SIZE);

  const images = [await writePhoto(memo), excerpt];
  for (const repair of source.relatedMemos.filter(({ repairOfMemoId }) => repairOfMemoId === memo.id)) {
    const image = await writePhoto(repair);
    images.push(image && { ...image, caption: `${labels.repair}: ${formatDate(repair.captureDate, language)}` });
  }
  await source.advanceProgress();

  const { number, status, dueDate } = memo.defect;
  const details = [
    `${texts.status}: ${texts.statuses[status]}`,
    dueDate && `${texts.dueDate}: ${formatDate(dueDate, language)}`,
    `${labels.date}: ${formatDate(memo.captureDate, language)}`,
  ];
  return {
    number: Number(number),
    title: memo.title,
    details: details.filter(Boolean).join(' · '),
    description: memo.description,
    checklistLines: [],
    commentLines: [],
    images: images.filter((image) => image !== undefined),
  };
}

/** One section per responsible party. Comments are internal, so they are left out. */
export async function buildDefectReport(source: ReportSource): Promise<ReportDocument> {
  const excerptsByMemoId = await writeExcerpts(source);
  const sections: ReportSection[] = [];
  for (const memos of groupRows(listDefects(source), ({ defect }) =>
    getAssigneeName(source, defect).toLowerCase(),
  ).values()) {
    const section: ReportSection = { title: '', entries: [] };
    for (const memo of memos) {
      section.title ||= getAssigneeName(source, memo.defect);
      section.entries.push(await buildEntry(source, memo, excerptsByMemoId.get(memo.id)));
    }
    sections.push(section);
  }
  const { language, title } = source;
  const letterhead = await getLetterhead(source.context, source.temporaryDirectory);
  return {
    language,
    title,
    letterhead,
    summaryRows: listCoverRows(source),
    layout: 'defects',
    introduction: '',
    sections,
    signatureLines: [],
  };
}

export function buildDefectSpreadsheet(source: ReportSource): Spreadsheet {
  const { labels } = documentTranslations[source.language];
  const texts = defectTranslations[source.language];
  const titlesByMemoId = new Map(source.relatedMemos.map(({ id, title }) => [id, title]));
  return {
    columns: [
      { title: labels.number, width: 6 },
      { title: labels.title, width: 40 },
      { title: labels.description, width: 50 },
      { title: texts.assignee, width: 26 },
      { title: texts.status, width: 14 },
      { title: texts.dueDate, width: 12 },
      { title: labels.date, width: 12 },
      { title: labels.folder, width: 26 },
      { title: labels.plan, width: 26 },
    ],
    rows: listDefects(source).map(({ defect, ...memo }) => [
      defect.number,
      memo.title,
      memo.description,
      getAssigneeName(source, defect),
      texts.statuses[defect.status],
      defect.dueDate && { date: defect.dueDate },
      { date: memo.captureDate },
      source.pathsByFolderId.get(memo.folderId),
      memo.pin && titlesByMemoId.get(memo.pin.planMemoId),
    ]),
  };
}
