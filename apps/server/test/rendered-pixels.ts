import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { openPdfDocument } from '@project-documentation/document-editor/pdfium';
import sharp, { type Sharp } from 'sharp';

const library = await init({
  wasmBinary: new Uint8Array(await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')))
    .buffer,
});
library.PDFiumExt_Init();

export const MAGENTA = '#FF00FF';
export const STAMP_COLORS = ['#7F00FF', '#FF007F'];
export const LOCALE = { language: 'en', timeZone: 'Europe/Berlin' } as const;

/** Opens a PDF as the editor does. */
export function openInEditor(file: Uint8Array) {
  const document = openPdfDocument(library, file);
  if (typeof document === 'string') throw new Error(`the editor cannot open the file: ${document}`);
  return document;
}

export function renderPage(file: Uint8Array, pageIndex = 0, width = 1_000) {
  const document = openInEditor(file);
  const { width: pageWidth = 1, height: pageHeight = 1 } = document.pageSizes[pageIndex] ?? {};
  const pageSize = { width, height: Math.round((width * pageHeight) / pageWidth) };
  const pixels = document.renderRegion({ pageIndex, pageSize, x: 0, y: 0, ...pageSize });
  document.close();
  return sharp(new Uint8Array(pixels), { raw: { ...pageSize, channels: 4 } });
}

/** Returns left, top, right and bottom of the pixels of one colour, in whole percent of the image. */
export async function findColorBounds(image: Sharp, color: string) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let index = 0; index < info.width * info.height; index++) {
    if (channels.some((value, channel) => Math.abs(Number(data[index * info.channels + channel]) - value) > 12))
      continue;
    const x = (index % info.width) / info.width;
    const y = Math.floor(index / info.width) / info.height;
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
  }
  return right < 0 ? null : [left, top, right, bottom].map((fraction) => Math.round(fraction * 100));
}

/** A signature whose image is coloured in its top left quarter only, so that a rotated or mirrored stamp shows. */
export async function createSignature({ color = MAGENTA, ...fields } = {}) {
  const png = await sharp({ create: { width: 200, height: 20, channels: 4, background: color } })
    .extend({ right: 200, bottom: 20, background: 'transparent' })
    .png()
    .toBuffer();
  const box = { pageIndex: 0, x: 0.5, y: 0.6, width: 0.4, height: 0.2 };
  return {
    type: 'signature' as const,
    ...box,
    signerName: 'Eva Roth',
    signedAt: '2026-03-02T09:30:00.000Z',
    pngBase64: png.toString('base64'),
    ...fields,
  };
}

export function createRectangle(fields = {}) {
  const corners = { start: { x: 0.1, y: 0.2 }, end: { x: 0.4, y: 0.3 } };
  return {
    type: 'shape',
    shape: 'rectangle',
    pageIndex: 0,
    color: MAGENTA,
    strokeWidth: 0.003,
    ...corners,
    ...fields,
  } as const;
}
