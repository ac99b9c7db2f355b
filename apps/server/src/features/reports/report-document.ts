import type { Language, Memo, ReportSettings } from '@project-documentation/domain';
import type { ProjectRow } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import type { PrintedDocument } from '../printing/pdf-layout';
import type { PrintImage } from '../printing/print-images';

/** What a report is generated from. */
export interface ReportSource {
  context: RequestContext;
  project: ProjectRow;
  title: string;
  language: Language;
  timeZone: string;
  /** In capture order. */
  memos: Memo[];
  /** The plans and repair photos of defects. */
  relatedMemos: Memo[];
  namesById: Map<string, string>;
  /** In the order of the folder tree. */
  pathsByFolderId: Map<string, string>;
  temporaryDirectory: string;
  /** Call it after each memo. It throws when the report was cancelled. */
  advanceProgress: () => Promise<void>;
}

export interface ReportEntry {
  number: number;
  title: string;
  details: string;
  description: string;
  checklistLines: string[];
  commentLines: string[];
  images: PrintImage[];
}

export interface ReportSection {
  /** Empty when the report is not grouped. */
  title: string;
  entries: ReportEntry[];
}

/** A report's finished texts and images. The PDF and DOCX renderers only lay them out. */
export interface ReportDocument extends PrintedDocument {
  layout: ReportSettings['layout'] | 'defects';
  introduction: string;
  sections: ReportSection[];
  signatureLines: string[];
}
