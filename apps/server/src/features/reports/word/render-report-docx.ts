import { readFile, writeFile } from 'node:fs/promises';
import type { Project } from '@project-documentation/domain';
import { TemplateHandler, type ImageContent, type TemplateData } from 'easy-template-x';
import type { PrintImage } from '../../printing/print-images';
import type { ReportDocument, ReportEntry } from '../report-document';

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

async function buildImage(image: PrintImage | undefined, [maxWidth, maxHeight]: Box): Promise<ImageContent | ''> {
  if (!image) return '';
  const scale = Math.min(maxWidth / image.width, maxHeight / image.height);
  const format = image.path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return {
    _type: 'image',
    source: await readFile(image.path),
    format,
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  };
}

async function buildMemoData(entry: ReportEntry, photoBox: Box): Promise<TemplateData> {
  return {
    number: String(entry.number),
    memoTitle: toXmlText(entry.title),
    photo: await buildImage(entry.images[0], photoBox),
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
  const sections: TemplateData[] = [];
  for (const { title, entries } of report.sections) {
    const memos = [];
    for (const entry of entries) memos.push(await buildMemoData(entry, PHOTO_BOX_BY_LAYOUT[report.layout]));
    sections.push({ sectionTitle: toXmlText(title), memos });
  }
  const data = {
    title: toXmlText(report.title),
    date,
    logo: await buildImage(report.letterhead?.logo, LOGO_BOX),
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
  await writeFile(outputPath, await new TemplateHandler().process(Buffer.from(template), data));
}
