export * from './pdf-document';
export type { PdfField } from './read-fields';
