import { wrap, type Remote } from 'comlink';
import type { WorkerApi } from './worker';

export type PdfEngine = Remote<WorkerApi>;

/** Starts PDFium in a worker that runs worker.ts. `wasm` is the content of pdfium.wasm. */
export function createPdfEngine(worker: Worker, wasm: ArrayBuffer): PdfEngine {
  const engine = wrap<WorkerApi>(worker);
  void engine.startLibrary(wasm);
  return engine;
}
