import type { Project } from '@project-documentation/domain';
import { TemplateHandler, type ImageContent, type TemplateData } from 'easy-template-x';
import type { PrintImage } from '../../printing/print-images';
import type { ReportDocument, ReportEntry } from '../report-document';
import { createImagePlaceholder, writeWithImages } from './image-placeholders';

/** Width and height in pixels at 96 per inch. */
type Box = [number, number];

const LOGO_BOX: Box = [200, 64];
const PHOTO_BOX_BY_LAYOUT: Record<ReportDocument['layout'], Box> = {
  'photos-1': [660, 780],
  'photos-2': [660, 370],
  'photos-4': [280, 215],
  'photos-6': [280, 140],
  table: [147, 110],
  defects: [280, 215],
};

/** XML cannot hold most control characters, and Word refuses a file that has one. */
const toXmlText = (text: string | null | undefined): string =>
  (text ?? '').replace(/(?![\t\n])[\p{Cc}\uFFFE\uFFFF]/gu, '');

function buildImage(image: PrintImage | undefined, [maxWidth, maxHeight]: Box): ImageContent | '' {
  if (!image) return '';
  const scale = Math.min(maxWidth / image.width, maxHeight / image.height);
  const format = image.path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return {
    _type: 'image',
    source: createImagePlaceholder(image),
    format,
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  };
}

function buildMemoData(entry: ReportEntry, photoBox: Box): TemplateData {
  return {
    number: String(entry.number),
    memoTitle: toXmlText(entry.title),
    photo: buildImage(entry.images[0], photoBox),
    details: toXmlText(entry.details),
    description: toXmlText(entry.description),
    text: toXmlText(
      [entry.description, ...entry.checklistLines.map((line) => `• ${line}`), ...entry.commentLines]
        .filter(Boolean)
        .join('\n'),
    ),
  };
}

interface WordReport {
  report: ReportDocument;
  project: Pick<Project, 'name' | 'projectNumber' | 'customerName' | 'address'>;
  date: string;
  template: Uint8Array;
  outputPath: string;
}

export async function renderReportDocx({ report, project, date, template, outputPath }: WordReport): Promise<void> {
  const sections = report.sections.map(({ title, entries }) => ({
    sectionTitle: toXmlText(title),
    memos: entries.map((entry) => buildMemoData(entry, PHOTO_BOX_BY_LAYOUT[report.layout])),
  }));
  const data = {
    title: toXmlText(report.title),
    date,
    logo: buildImage(report.letterhead?.logo, LOGO_BOX),
    companyName: toXmlText(report.letterhead?.companyName),
    letterheadText: toXmlText(report.letterhead?.text),
    projectName: toXmlText(project.name),
    projectNumber: toXmlText(project.projectNumber),
    customerName: toXmlText(project.customerName),
    address: toXmlText(project.address),
    introduction: toXmlText(report.introduction),
    summary: report.summaryRows.map(([label, value]) => ({ label, value: toXmlText(value) })),
    sections,
    signatureLines: report.signatureLines.map((caption) => ({ caption: toXmlText(caption) })),
  };
  const photos = report.sections.flatMap(({ entries }) => entries.flatMap((entry) => entry.images));
  const document = await new TemplateHandler().process(Buffer.from(template), data);
  await writeWithImages(document, photos.concat(report.letterhead?.logo ?? []), outputPath);
}
