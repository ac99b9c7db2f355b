import { PDF } from '@libpdf/core';
import { isMark, type StampLocale } from '@project-documentation/document-editor';
import { ApiError, type EditOperation } from '@project-documentation/domain';
import { drawMarks } from './draw-marks';
import { fillFields, storeMissingAppearances } from './fill-fields';
import { embedUnicodeFont } from './pdf-font';

export interface RenderInput extends StampLocale {
  /** The uploaded file. */
  file: Uint8Array;
  /** The operations that remain in effect. */
  operations: EditOperation[];
}

async function loadEditablePdf(file: Uint8Array): Promise<PDF> {
  try {
    const pdf = await PDF.load(file);
    if (pdf.isEncrypted && !pdf.isAuthenticated) throw new Error('a password is required');
    if (pdf.getPageCount() === 0) throw new Error('the page count is 0');
    return pdf;
  } catch (error) {
    throw new ApiError('document_not_editable', `file is not an editable PDF: ${String(error)}`);
  }
}

export async function applyPdfOperations({ file, operations, ...locale }: RenderInput): Promise<Uint8Array> {
  const pdf = await loadEditablePdf(file);
  const font = await embedUnicodeFont(pdf);
  storeMissingAppearances({ pdf, font });
  fillFields(
    { pdf, font },
    operations.filter((operation) => operation.type === 'field'),
  );
  await drawMarks(pdf, font, operations.filter(isMark), locale);
  // An incremental update keeps the original bytes, and with them the revision that a digital signature covers.
  return pdf.save({ incremental: pdf.canSaveIncrementally() === null, subsetFonts: true });
}
