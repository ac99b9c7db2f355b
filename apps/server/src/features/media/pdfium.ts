import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PdfiumNative } from '@embedpdf/engines/pdfium';
import type { PdfDocumentObject, PdfPageObject } from '@embedpdf/models';
import { init as initializePdfium } from '@embedpdf/pdfium';
import sharp, { type Sharp } from 'sharp';

let pendingEngine: Promise<PdfiumNative> | undefined;

async function loadEngine(): Promise<PdfiumNative> {
  const wasmFile = await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  return new PdfiumNative(await initializePdfium({ wasmBinary: new Uint8Array(wasmFile).buffer }));
}

export interface OpenPdf {
  engine: PdfiumNative;
  document: PdfDocumentObject;
}

/** PDFium blocks the calling thread, so use it in a task. */
export async function usePdf<Result>(file: Uint8Array, operation: (pdf: OpenPdf) => Promise<Result>): Promise<Result> {
  const engine = await (pendingEngine ??= loadEngine());
  const document = await engine
    .openDocumentBuffer({ id: crypto.randomUUID(), content: new Uint8Array(file).buffer })
    .toPromise();
  try {
    return await operation({ engine, document });
  } finally {
    await engine.closeDocument(document).toPromise();
  }
}

/** Renders the page as displayed, with its longer side at maxSize pixels. */
export async function renderPdfPage(
  { engine, document }: OpenPdf,
  page: PdfPageObject,
  maxSize: number,
): Promise<Sharp> {
  const scaleFactor = maxSize / Math.max(page.size.width, page.size.height);
  const { data, width, height } = await engine
    .renderPageRaw(document, page, { scaleFactor, withAnnotations: true, withForms: true })
    .toPromise();
  return sharp(data, { raw: { width, height, channels: 4 } });
}
