import {
  AnnotationFlags,
  ops,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfStream,
  type PDF,
  type PdfArray,
  type PDFPage,
  type PdfRef,
} from '@libpdf/core';
import { getBoundingBox, hasOverlap, type Rectangle } from '@project-documentation/document-editor';
import type { MatrixValues } from './upright-space';

const IDENTITY_MATRIX: MatrixValues = [1, 0, 0, 1, 0, 0];
const OPAQUE_SUBTYPES = ['Widget', 'Stamp', 'FreeText', 'Square', 'Circle', 'Polygon'];

function readNumbers(array: PdfArray | undefined): number[] | undefined {
  return array?.toArray().map((item) => (item instanceof PdfNumber ? item.value : 0));
}

function readRectangle(array: PdfArray | undefined): Rectangle {
  const [left = 0, bottom = 0, right = 0, top = 0] = readNumbers(array) ?? [];
  return getBoundingBox([
    { x: left, y: bottom },
    { x: right, y: top },
  ]);
}

export function transformRectangle(box: Rectangle, [a, b, c, d, e, f]: MatrixValues): Rectangle {
  const corners = [box.x, box.x + box.width].flatMap((x) => [box.y, box.y + box.height].map((y) => ({ x, y })));
  return getBoundingBox(corners.map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f })));
}

/** Places an appearance stream in its annotation's rectangle, as ISO 32000-1, 12.5.5 defines. */
function drawAppearance(pdf: PDF, page: PDFPage, appearance: PdfStream, target: Rectangle): void {
  const resolveRef = pdf.getObject.bind(pdf);
  const matrix = (readNumbers(appearance.getArray('Matrix', resolveRef)) ?? IDENTITY_MATRIX) as MatrixValues;
  const source = transformRectangle(readRectangle(appearance.getArray('BBox', resolveRef)), matrix);
  if (source.width === 0 || source.height === 0) return;
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  const wrapper = pdf.createFormXObject({
    bbox: target,
    operators: [
      ops.concatMatrix(scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY),
      ops.paintXObject('Appearance'),
    ],
  });
  const copy = new PdfStream(appearance, appearance.data);
  copy.set('Subtype', PdfName.of('Form'));
  setResource(pdf, wrapper.ref, 'XObject', { Appearance: pdf.register(copy) });
  page.drawOperators([ops.paintXObject(page.registerXObject(wrapper))]);
}

export function setResource(pdf: PDF, formRef: PdfRef, category: string, refsByName: Record<string, PdfRef>): void {
  (pdf.getObject(formRef) as PdfStream).set('Resources', PdfDict.of({ [category]: PdfDict.of(refsByName) }));
}

/**
 * Viewers paint annotations and form widgets over the page content. Those that would cover one of `markBoxes` (in PDF
 * coordinates) are drawn into the content and hidden, so that marks drawn afterwards lie on top.
 */
export function flattenCoveringAnnotations(pdf: PDF, page: PDFPage, markBoxes: Rectangle[]): void {
  const resolveRef = pdf.getObject.bind(pdf);
  const annotations = page.dict.getArray('Annots', resolveRef);
  for (let index = 0; index < (annotations?.length ?? 0); index++) {
    const annotation = annotations?.at(index, resolveRef);
    if (!(annotation instanceof PdfDict) || !OPAQUE_SUBTYPES.includes(annotation.getName('Subtype')?.value ?? ''))
      continue;
    const flags = annotation.getNumber('F', resolveRef)?.value ?? 0;
    const box = readRectangle(annotation.getArray('Rect', resolveRef));
    const isVisible = !(flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView));
    if (!isVisible || !markBoxes.some((markBox) => hasOverlap(markBox, box))) continue;

    const normal = annotation.getDict('AP', resolveRef)?.get('N', resolveRef);
    const appearance = normal?.type === 'dict' ? normal.get(annotation.getName('AS') ?? 'Off', resolveRef) : normal;
    if (appearance instanceof PdfStream) drawAppearance(pdf, page, appearance, box);
    else if (annotation.getName('Subtype')?.value !== 'Widget') continue;
    annotation.set('F', PdfNumber.of(flags | AnnotationFlags.Hidden));
  }
}
