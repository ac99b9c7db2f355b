import { transfer } from 'comlink';
import type { Size } from '../mark-geometry';
import type { PdfEngine } from '../pdf/pdf-engine';
import type { PageRegion, PdfField } from '../pdfium';
import type { OpenFailure } from '../protocol';

export interface DocumentSource {
  /** Its type is `application/pdf`, or that of an image which the browser can decode. */
  file: Blob;
  password?: string;
}

export type RenderRegion = (region: PageRegion) => Promise<ImageBitmap>;

export interface OpenDocument {
  id: string;
  pageSizes: Size[];
  fields: PdfField[];
  /** Set for a PDF. */
  renderRegion?: RenderRegion;
  /** Set for a photo. */
  imageUrl?: string;
  close(): void;
}

async function openPdf({ file, password }: DocumentSource, engine: PdfEngine): Promise<OpenDocument | OpenFailure> {
  const bytes = await file.arrayBuffer();
  const result = await engine.openDocument(transfer(bytes, [bytes]), password);
  if (typeof result === 'string') return result;
  const { documentId, pageSizes, fields } = result;
  return {
    id: String(documentId),
    pageSizes,
    fields,
    async renderRegion(region) {
      const pixels = await engine.renderRegion(documentId, region);
      return createImageBitmap(new ImageData(new Uint8ClampedArray(pixels), region.width));
    },
    close: () => void engine.closeDocument(documentId),
  };
}

async function openPhoto(file: Blob): Promise<OpenDocument> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = reject;
  });
  return {
    id: image.src,
    pageSizes: [{ width: image.naturalWidth, height: image.naturalHeight }],
    fields: [],
    imageUrl: image.src,
    close: () => URL.revokeObjectURL(image.src),
  };
}

export function openDocument(source: DocumentSource, getEngine: () => PdfEngine): Promise<OpenDocument | OpenFailure> {
  const pendingDocument =
    source.file.type === 'application/pdf' ? openPdf(source, getEngine()) : openPhoto(source.file);
  return pendingDocument.catch(() => 'damaged' as const);
}
