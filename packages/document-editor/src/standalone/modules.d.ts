/** Defined by build.ts. */
declare const WORKER_SOURCE: string;

declare module '*.css';

declare module '@embedpdf/pdfium/pdfium.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
