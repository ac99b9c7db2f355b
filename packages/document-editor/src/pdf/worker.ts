import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { expose, transfer } from 'comlink';
import type { Size } from '../mark-geometry';
import { openPdfDocument, type PageRegion, type PdfDocument, type PdfField } from '../pdfium';
import type { OpenFailure } from '../protocol';

interface OpenedPdf {
  documentId: number;
  pageSizes: Size[];
  fields: PdfField[];
}

const documentsById = new Map<number, PdfDocument>();
let nextDocumentId = 1;
let pendingLibrary: Promise<WrappedPdfiumModule>;

async function loadLibrary(wasm: ArrayBuffer): Promise<WrappedPdfiumModule> {
  const library = await init({ wasmBinary: wasm, locateFile: (fileName) => fileName });
  library.PDFiumExt_Init();
  return library;
}

const workerApi = {
  startLibrary(wasm: ArrayBuffer): void {
    pendingLibrary = loadLibrary(wasm);
  },

  async openDocument(file: ArrayBuffer, password?: string): Promise<OpenedPdf | OpenFailure> {
    const document = openPdfDocument(await pendingLibrary, new Uint8Array(file), password);
    if (typeof document === 'string') return document;
    const documentId = nextDocumentId++;
    documentsById.set(documentId, document);
    return { documentId, pageSizes: document.pageSizes, fields: document.listFields() };
  },

  renderRegion(documentId: number, region: PageRegion): ArrayBuffer {
    const pixels = documentsById.get(documentId)?.renderRegion(region);
    if (!pixels) throw new Error(`documentId ${documentId} is not open`);
    return transfer(pixels, [pixels]);
  },

  closeDocument(documentId: number): void {
    documentsById.get(documentId)?.close();
    documentsById.delete(documentId);
  },
};

export type WorkerApi = typeof workerApi;

expose(workerApi);
