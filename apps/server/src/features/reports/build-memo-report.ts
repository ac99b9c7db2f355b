import { getLocalDate, type Memo, type ReportSettings } from '@project-documentation/domain';
import { formatDate, formatPosition } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import pMap from 'p-map';
import { groupRows } from '../../database/queries';
import { getLetterhead, listProjectRows, type LabelRow } from '../printing/letterhead';
import { describeCaptureTime, listChecklistLines, listCommentLines } from '../printing/memo-texts';
import { IMAGE_CONCURRENCY, writePreviewImage } from '../printing/print-images';
import type { ReportDocument, ReportEntry, ReportSource } from './report-document';

/** About 200 pixels per inch at the printed size. */
const IMAGE_SIZE_BY_LAYOUT = { 'photos-1': 1_600, 'photos-2': 1_050, 'photos-4': 670, 'photos-6': 580, table: 320 };

export function listCoverRows({ context, project, language, timeZone, memos }: ReportSource): LabelRow[] {
  const { labels } = documentTranslations[language];
  const dates = new Set(
    [memos[0], memos.at(-1)].flatMap((memo) => (memo ? formatDate(memo.captureDate, language, 'long') : [])),
  );
  return [
    ...listProjectRows(project, language),
    [labels.period, [...dates].join(' – ')],
    [labels.createdBy, context.user.displayName],
    [labels.date, formatDate(getLocalDate(context.clock.getCurrentTime(), timeZone), language, 'long')],
  ];
}

/** A memo with several tags stands once, under the first that the filter names, or else under its first. */
function getSectionTitle(source: ReportSource, { grouping, filter }: ReportSettings, memo: Memo): string {
  switch (grouping) {
    case 'none':
      return '';
    case 'folder':
      return source.pathsByFolderId.get(memo.folderId) ?? '';
    case 'day':
      return formatDate(memo.captureDate, source.language, 'full');
    case 'author':
      return source.namesById.get(memo.createdBy) ?? '';
    case 'tag':
      return (
        memo.tags.find((tag) => filter.tags?.includes(tag)) ??
        memo.tags[0] ??
        documentTranslations[source.language].labels.untagged
      );
  }
}

function listMemosInSectionOrder(source: ReportSource, settings: ReportSettings): Memo[] {
  const memosByTitle = groupRows(source.memos, (memo) => getSectionTitle(source, settings, memo));
  const titles = [
    ...new Set([...(settings.grouping === 'folder' ? source.pathsByFolderId.values() : []), ...memosByTitle.keys()]),
  ];
  if (settings.grouping === 'tag' || settings.grouping === 'author')
    titles.sort(new Intl.Collator(source.language).compare);
  return titles.flatMap((title) => memosByTitle.get(title) ?? []);
}

async function buildEntry(
  source: ReportSource,
  { fields, layout }: ReportSettings,
  memo: Memo,
  index: number,
): Promise<ReportEntry> {
  const image = await writePreviewImage(
    source.context,
    source.temporaryDirectory,
    memo.versions.at(-1),
    IMAGE_SIZE_BY_LAYOUT[layout],
  );
  await source.advanceProgress();
  const { lat, lng } = memo;
  const details = [
    fields.includes('date') && describeCaptureTime(memo, source),
    fields.includes('author') && source.namesById.get(memo.createdBy),
    fields.includes('folder') && source.pathsByFolderId.get(memo.folderId),
    fields.includes('tags') && memo.tags.join(', '),
    fields.includes('position') && lat !== null && lng !== null && formatPosition({ lat, lng }),
  ];
  return {
    number: index + 1,
    title: memo.title,
    details: details.filter(Boolean).join(' · '),
    description: fields.includes('description') ? memo.description : '',
    checklistLines: fields.includes('checklist') ? listChecklistLines(memo, source) : [],
    commentLines: fields.includes('comments') ? listCommentLines(memo, source) : [],
    images: image ? [image] : [],
  };
}

export async function buildMemoReport(source: ReportSource, settings: ReportSettings): Promise<ReportDocument> {
  const rows = await pMap(
    listMemosInSectionOrder(source, settings),
    async (memo, index) => ({
      title: getSectionTitle(source, settings, memo),
      entry: await buildEntry(source, settings, memo, index),
    }),
    { concurrency: IMAGE_CONCURRENCY },
  );
  return {
    language: source.language,
    title: source.title,
    letterhead: settings.showLetterhead
      ? await getLetterhead(source.context, source.temporaryDirectory, settings.letterheadText)
      : null,
    summaryRows: listCoverRows(source),
    layout: settings.layout,
    introduction: settings.introduction,
    sections: [...groupRows(rows, ({ title }) => title)].map(([title, sectionRows]) => ({
      title,
      entries: sectionRows.map(({ entry }) => entry),
    })),
    signatureLines: settings.signatureLines,
  };
}
