import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLocalDate, type CreateReportInput } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { buildDefectReport, buildDefectSpreadsheet } from './build-defect-report';
import { buildMemoReport } from './build-memo-report';
import type { ReportSource } from './report-document';
import { getReportTemplate } from './report-templates';
import { createBuiltInWordTemplate } from './word/built-in-template';

const RENDER_OPTIONS = { timeoutMs: 15 * 60_000 };

/** Joins the stored PDFs, so that each day appears exactly as it was signed. */
async function renderSiteDiary(
  { context, memos, temporaryDirectory }: ReportSource,
  outputPath: string,
): Promise<void> {
  const versions = memos
    .toSorted((left, right) => String(left.diaryDate).localeCompare(String(right.diaryDate)))
    .flatMap((memo) => memo.versions.slice(-1));
  const inputPaths = [];
  for (const { id, fileKey } of versions) {
    const inputPath = path.join(temporaryDirectory, id);
    await writeFile(inputPath, await context.storage.openFile(fileKey));
    inputPaths.push(inputPath);
  }
  await context.taskPool.runTask('mergePdfs', { inputPaths, outputPath }, RENDER_OPTIONS);
}

export async function renderReport(source: ReportSource, input: CreateReportInput, outputPath: string): Promise<void> {
  const { context, project } = source;
  const { taskPool } = context;
  if (input.type === 'site-diary') return renderSiteDiary(source, outputPath);
  if (input.format === 'xlsx')
    return writeFile(outputPath, await taskPool.runTask('renderSpreadsheet', buildDefectSpreadsheet(source)));

  const report =
    input.type === 'defects' ? await buildDefectReport(source) : await buildMemoReport(source, input.settings);
  if (input.format !== 'docx') return taskPool.runTask('renderReportPdf', { report, outputPath }, RENDER_OPTIONS);

  const ownTemplate = input.templateId ? (await getReportTemplate(context, input.templateId)).wordFile : null;
  const template = ownTemplate ?? createBuiltInWordTemplate(report.layout);
  const date = formatDate(getLocalDate(context.clock.getCurrentTime(), source.timeZone), source.language, 'long');
  return taskPool.runTask('renderReportDocx', { report, project, date, template, outputPath }, RENDER_OPTIONS);
}
