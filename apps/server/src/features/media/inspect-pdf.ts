import { PdfErrorCode, TaskRejectedError, type PdfErrorReason, type PdfSignatureObject } from '@embedpdf/models';
import { PDF } from '@libpdf/core';
import { MAX_FILE_TEXT_LENGTH } from './extract-office-text';
import type { MediaInfo } from './media-info';
import { renderPdfPage, usePdf, type OpenPdf } from './pdfium';
import { encodeJpeg, PREVIEW_SIZE } from './render-image';

async function extractText({ engine, document }: OpenPdf): Promise<string> {
  let text = '';
  for (let pageIndex = 0; pageIndex < document.pageCount && text.length < MAX_FILE_TEXT_LENGTH; pageIndex++) {
    text += `${(await engine.extractText(document, [pageIndex]).toPromise()) as string}\n`;
  }
  return text.slice(0, MAX_FILE_TEXT_LENGTH);
}

/** Opens the file with the library that applies edits, so that the editor can refuse before the user starts. */
async function inspectEditability(file: Uint8Array, { engine, document }: OpenPdf): Promise<MediaInfo['fields']> {
  const signatures = (await engine.getSignatures(document).toPromise()) as PdfSignatureObject[];
  try {
    const formFieldCount = (await PDF.load(file)).getForm()?.getFields().length ?? 0;
    return { formFieldCount, editRestriction: signatures.some(({ docMDP }) => docMDP > 0) ? 'certified' : null };
  } catch {
    return { editRestriction: 'damaged' };
  }
}

export async function inspectPdf(file: Uint8Array): Promise<MediaInfo> {
  try {
    return await usePdf(file, async (pdf) => {
      const [firstPage] = pdf.document.pages;
      if (!firstPage) return { fields: { editRestriction: 'damaged' } };
      return {
        fields: { pageCount: pdf.document.pageCount, ...(await inspectEditability(file, pdf)) },
        text: await extractText(pdf),
        preview: await encodeJpeg(await renderPdfPage(pdf, firstPage, PREVIEW_SIZE), PREVIEW_SIZE),
      };
    });
  } catch (error) {
    if (!(error instanceof TaskRejectedError)) throw error;
    return {
      fields: {
        editRestriction: (error.reason as PdfErrorReason).code === PdfErrorCode.Password ? 'password' : 'damaged',
      },
    };
  }
}
