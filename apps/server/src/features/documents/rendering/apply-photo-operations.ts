import { PDF } from '@libpdf/core';
import type { Size } from '@project-documentation/document-editor';
import { ApiError } from '@project-documentation/domain';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { isHeic, openImage, readImageMetadata } from '../../media/open-image';
import { usePdf } from '../../media/pdfium';
import { applyPdfOperations, type RenderInput } from './apply-pdf-operations';
import { insertUprightExif } from './insert-upright-exif';

const JPEG_QUALITY = 92;
/** PDFium's memory never shrinks, so a larger overlay is rendered at this size and scaled up. */
const MAX_OVERLAY_SIZE = 4_096;

/** Draws the marks on an empty PDF page and rasterizes it, so that photos and PDFs share their drawing code and font. */
async function renderOverlay(input: RenderInput, size: Size): Promise<OverlayOptions> {
  const emptyPdf = PDF.create();
  emptyPdf.addPage(size);
  const overlayPdf = await applyPdfOperations({ ...input, file: await emptyPdf.save() });
  const scaleFactor = Math.min(1, MAX_OVERLAY_SIZE / Math.max(size.width, size.height));
  const { data, width, height } = await usePdf(overlayPdf, ({ engine, document }) => {
    const [page] = document.pages;
    if (!page) throw new Error('the overlay PDF has no page');
    return engine.renderPageRaw(document, page, { scaleFactor, transparentBackground: true }).toPromise();
  });
  const pixels = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize({ ...size, fit: 'fill' })
    .toBuffer();
  return { input: pixels, raw: { ...size, channels: 4 } };
}

async function openPhoto(file: Uint8Array): Promise<{ image: Sharp; size: Size; heicExif: Buffer | undefined }> {
  const metadata = await readImageMetadata(file);
  const image = await openImage(file, metadata);
  return { image, size: (await image.metadata()).autoOrient, heicExif: isHeic(metadata) ? metadata.exif : undefined };
}

function throwNotEditable(error: unknown): never {
  throw new ApiError('document_not_editable', `file is not an editable image: ${String(error)}`);
}

/** Returns an upright JPEG with the marks and the photo's EXIF data. */
export async function applyPhotoOperations(input: RenderInput): Promise<Uint8Array> {
  const { image, size, heicExif } = await openPhoto(input.file).catch(throwNotEditable);
  const jpeg = await image
    .flatten({ background: 'white' })
    .composite([await renderOverlay(input, size)])
    .keepExif()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwNotEditable);
  // HEIC reaches sharp as raw pixels, without its metadata.
  return heicExif ? insertUprightExif(jpeg, heicExif) : jpeg;
}
