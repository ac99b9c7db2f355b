import type { Problem } from '@project-documentation/domain';

/** Each task is imported on first use, so that a process loads only the libraries that it needs. */
export const taskLoaders = {
  renderLogo: async () => (await import('../features/media/render-image')).renderLogo,
  renderPhoto: async () => (await import('../features/media/render-image')).renderPhoto,
  inspectFile: async () => (await import('../features/media/inspect-file')).inspectFile,
  writeEditedFile: async () => (await import('../features/documents/rendering/write-edited-file')).writeEditedFile,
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

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

export interface TaskResponse {
  result?: unknown;
  /** An error loses its class and fields between processes, so an ApiError travels as data. */
  refusal?: Pick<Problem, 'code' | 'detail' | 'parameters'>;
  error?: Error;
  rssBytes: number;
}
