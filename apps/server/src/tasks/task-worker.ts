import { ApiError, type Problem } from '@project-documentation/domain';

/** CPU-heavy functions. Each is imported on first use, so that a thread loads only the libraries that it needs. */
const taskLoaders = {
  renderLogo: async () => (await import('../features/media/render-image')).renderLogo,
  renderPhoto: async () => (await import('../features/media/render-image')).renderPhoto,
  inspectPdf: async () => (await import('../features/media/inspect-pdf')).inspectPdf,
  extractOfficeText: async () => (await import('../features/media/extract-office-text')).extractOfficeText,
  applyPdfOperations: async () =>
    (await import('../features/documents/rendering/apply-pdf-operations')).applyPdfOperations,
  applyPhotoOperations: async () =>
    (await import('../features/documents/rendering/apply-photo-operations')).applyPhotoOperations,
  renderFormPdf: async () => (await import('../features/forms/render-form-pdf')).renderFormPdf,
  renderPlanExcerpts: async () => (await import('../features/pins/render-plan-excerpts')).renderPlanExcerpts,
  renderSpreadsheet: async () => (await import('../features/printing/render-spreadsheet')).renderSpreadsheet,
  renderReportPdf: async () => (await import('../features/reports/render-report-pdf')).renderReportPdf,
  renderReportDocx: async () => (await import('../features/reports/word/render-report-docx')).renderReportDocx,
  validateWordTemplate: async () =>
    (await import('../features/reports/word/validate-word-template')).validateWordTemplate,
  mergePdfs: async () => (await import('../features/site-diary/merge-pdfs')).mergePdfs,
  renderExportOverview: async () => (await import('../features/export/render-overview')).renderExportOverview,
};

export type TaskName = keyof typeof taskLoaders;
export type TaskFunction<Name extends TaskName> = Awaited<ReturnType<(typeof taskLoaders)[Name]>>;

/** An error loses its class between threads, so a refusal travels as data. */
export type TaskOutcome = { result: unknown } | { refusal: Pick<Problem, 'code' | 'detail' | 'parameters'> };

export default async function executeTask({ name, input }: { name: TaskName; input: never }): Promise<TaskOutcome> {
  const runTask = await taskLoaders[name]();
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, detail: error.message, parameters: error.parameters } };
  }
}
