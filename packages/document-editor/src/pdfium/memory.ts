import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

/** Lends `write` a zeroed buffer in PDFium's memory, and returns a copy of what it wrote. */
export function readOutput(
  { pdfium }: WrappedPdfiumModule,
  byteCount: number,
  write: (pointer: number) => unknown,
): ArrayBuffer {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  try {
    pdfium.HEAPU8.fill(0, pointer, pointer + byteCount);
    write(pointer);
    return pdfium.HEAPU8.slice(pointer, pointer + byteCount).buffer;
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

/** PDFium's string getters return the byte count, including the terminator, when they get no buffer. */
export function readString(
  library: WrappedPdfiumModule,
  write: (pointer: number, byteCount: number) => number,
): string {
  const byteCount = write(0, 0);
  const bytes = readOutput(library, byteCount, (pointer) => write(pointer, byteCount));
  return new TextDecoder('utf-16le').decode(bytes.slice(0, -2));
}
