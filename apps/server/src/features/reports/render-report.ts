import { writeFile } from 'node:fs/promises';
import { getLocalDate, type CreateReportInput } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { buildDefectReport, buildDefectSpreadsheet } from './build-defect-report';
import { buildMemoReport } from './build-memo-report';
import type { ReportSource } from './report-document';
import { getReportTemplate } from './report-templates';
import { createBuiltInWordTemplate } from './word/built-in-template';

const RENDER_TIMEOUT_MS = 15 * 60_000;

const createTimeout = (): AbortSignal => AbortSignal.timeout(RENDER_TIMEOUT_MS);

/** Joins the stored PDFs, so that each day appears exactly as it was signed. */
async function renderSiteDiary({ context, memos }: ReportSource, outputPath: string): Promise<void> {
  const versions = memos
    .toSorted((left, right) => String(left.diaryDate).localeCompare(String(right.diaryDate)))
    .flatMap((memo) => memo.versions.slice(-1));
  const files = [];
  for (const { fileKey } of versions) files.push(await context.storage.readFile(fileKey));
  await context.taskPool.runTask('mergePdfs', { files, outputPath }, createTimeout());
}

export async function renderReport(source: ReportSource, input: CreateReportInput, outputPath: string): Promise<void> {
  const { context, project } = source;
  const { taskPool } = context;
  if (input.type === 'site-diary') return renderSiteDiary(source, outputPath);
  if (input.format === 'xlsx')
    return writeFile(outputPath, await taskPool.runTask('renderSpreadsheet', buildDefectSpreadsheet(source)));

  const report =
    input.type === 'defects' ? await buildDefectReport(source) : await buildMemoReport(source, input.settings);
  if (input.format !== 'docx') return taskPool.runTask('renderReportPdf', { report, outputPath }, createTimeout());

  const ownTemplate = input.templateId ? (await getReportTemplate(context, input.templateId)).wordFile : null;
  const template = ownTemplate ?? createBuiltInWordTemplate(report.layout);
  const date = formatDate(getLocalDate(context.clock.getCurrentTime(), source.timeZone), source.language, 'long');
  return taskPool.runTask('renderReportDocx', { report, project, date, template, outputPath }, createTimeout());
}
