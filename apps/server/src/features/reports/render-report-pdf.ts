import { documentTranslations } from '@project-documentation/translations/generated-documents';
import type { Content } from 'pdfmake/interfaces';
import { splitIntoBatches } from '../../database/queries';
import {
  buildFigure,
  buildHeading,
  buildLabelTable,
  buildLetterhead,
  buildRuledTable,
  buildSignatureLine,
  COLUMN_GAP,
  CONTENT_WIDTH,
  createPdfDocument,
  getColumnWidth,
} from '../printing/pdf-layout';
import type { ReportDocument, ReportEntry, ReportSection } from './report-document';

const GRID_BY_LAYOUT = {
  'photos-1': { columnCount: 1, rowCount: 1, imageHeight: 580 },
  'photos-2': { columnCount: 1, rowCount: 2, imageHeight: 275 },
  'photos-4': { columnCount: 2, rowCount: 2, imageHeight: 260 },
  'photos-6': { columnCount: 2, rowCount: 3, imageHeight: 156 },
};
const THUMBNAIL_SIZE: [number, number] = [110, 83];
const MAX_UNBREAKABLE_LINES = 10;
const MIN_CHARACTERS_PER_LINE = 40;

/** pdfmake cuts off an unbreakable block that exceeds a page, so only short entries are kept together. */
function isShortEntry({ title, details, description, checklistLines, commentLines }: ReportEntry): boolean {
  const lines = [title, details, description, ...checklistLines, ...commentLines].flatMap((text) =>
    text ? text.split('\n') : [],
  );
  return (
    lines.reduce((count, line) => count + Math.floor(line.length / MIN_CHARACTERS_PER_LINE) + 1, 0) <=
    MAX_UNBREAKABLE_LINES
  );
}

function buildEntryText(entry: ReportEntry, isInContents: boolean): Content[] {
  return [
    { text: `${entry.number}  ${entry.title}`, bold: true, tocItem: isInContents },
    entry.details ? { text: entry.details, style: 'caption' } : [],
    entry.description ? { text: entry.description, marginTop: 2 } : [],
    entry.checklistLines.length > 0 ? { ul: [...entry.checklistLines], marginTop: 2 } : [],
    entry.commentLines.map((text) => ({ text, style: 'caption', marginTop: 2 })),
  ];
}

function buildGrid(
  { title, entries }: ReportSection,
  { columnCount, rowCount, imageHeight }: (typeof GRID_BY_LAYOUT)['photos-1'],
): Content {
  const width = getColumnWidth(columnCount);
  return splitIntoBatches(entries, columnCount).map((rowEntries, rowIndex) => ({
    columns: rowEntries.map((entry) => ({
      width,
      stack: [
        ...entry.images.map(({ path }): Content => ({ image: path, fit: [width, imageHeight], marginBottom: 5 })),
        ...buildEntryText(entry, title === ''),
      ],
    })),
    columnGap: COLUMN_GAP,
    marginTop: rowIndex % rowCount === 0 ? 0 : 16,
    unbreakable: rowIndex % rowCount > 0 && rowEntries.every(isShortEntry),
    pageBreak: rowIndex > 0 && rowIndex % rowCount === 0 ? 'before' : undefined,
  }));
}

function buildTable({ title, entries }: ReportSection): Content {
  const widths = [CONTENT_WIDTH - THUMBNAIL_SIZE[0] - COLUMN_GAP, THUMBNAIL_SIZE[0]];
  return entries.map((entry) => {
    const thumbnail = entry.images.map(({ path }): Content => ({
      image: path,
      fit: THUMBNAIL_SIZE,
      alignment: 'right',
    }));
    return buildRuledTable({
      widths,
      dontBreakRows: isShortEntry(entry),
      body: [[buildEntryText(entry, title === ''), thumbnail]],
    });
  });
}

function buildDefects({ entries }: ReportSection): Content {
  return entries.map((entry) => {
    const figures = entry.images.map((image) => buildFigure(image, getColumnWidth(2), 180));
    const [firstRow = [], ...otherRows] = splitIntoBatches(figures, 2).map((columns): Content => ({
      columns,
      columnGap: COLUMN_GAP,
      marginTop: 6,
    }));
    return {
      stack: [{ stack: [...buildEntryText(entry, false), firstRow], unbreakable: isShortEntry(entry) }, ...otherRows],
      marginTop: 6,
      marginBottom: 10,
    };
  });
}

function buildSection({ layout }: ReportDocument, section: ReportSection, index: number): Content {
  const heading: Content = section.title
    ? { ...buildHeading(section.title), text: section.title, tocItem: true, tocMargin: [0, 3, 0, 0] }
    : [];
  if (layout === 'table')
    return { stack: [heading, buildTable(section)], pageBreak: index === 0 ? 'before' : undefined };
  return {
    stack: [heading, layout === 'defects' ? buildDefects(section) : buildGrid(section, GRID_BY_LAYOUT[layout])],
    pageBreak: 'before',
  };
}

export async function renderReportPdf({
  report,
  outputPath,
}: {
  report: ReportDocument;
  outputPath: string;
}): Promise<void> {
  const signatureLines = report.signatureLines.map((caption) => buildSignatureLine([caption]));
  await createPdfDocument(report, [
    buildLetterhead(report.letterhead),
    { text: report.title, style: 'title', fontSize: 28, margin: [0, 90, 0, 22] },
    buildLabelTable(report.summaryRows),
    { text: report.introduction, margin: [0, 20, 0, 10] },
    { toc: { title: buildHeading(documentTranslations[report.language].labels.contents) } },
    report.sections.map((section, index) => buildSection(report, section, index)),
    splitIntoBatches(signatureLines, 2).map((columns) => ({ columns, columnGap: COLUMN_GAP, unbreakable: true })),
  ]).write(outputPath);
}
