import { ops, type EmbeddedFont, type PDF, type PDFPage } from '@libpdf/core';
import {
  buildPrimitives,
  getPrimitiveBounds,
  type Mark,
  type PathSegment,
  type Primitive,
  type Rectangle,
  type StampLocale,
} from '@project-documentation/document-editor';
import { ApiError } from '@project-documentation/domain';
import { decodeStamp, requireStampOnPage } from './decode-stamp';
import { flattenCoveringAnnotations, transformRectangle } from './flatten-annotations';
import { buildTextOperators, convertToDrawableText, type Operator } from './pdf-font';
import { getUprightSpace } from './upright-space';

/** Primitives measure y from the top and PDF from the bottom, so each y is subtracted from `pageHeight`. */
interface DrawingTarget {
  pdf: PDF;
  page: PDFPage;
  font: EmbeddedFont;
  pageHeight: number;
}

const PATH_OPERATORS: Record<PathSegment['command'], (...coordinates: number[]) => Operator> = {
  M: ops.moveTo,
  L: ops.lineTo,
  C: ops.curveTo,
};
const ROUND_LINE_STYLE = 1;

function parseColor(color: string): [number, number, number] {
  const [red = 0, green = 0, blue = 0] = Buffer.from(color.slice(1), 'hex');
  return [red / 255, green / 255, blue / 255];
}

function flipRectangle(box: Rectangle, pageHeight: number): Rectangle {
  return { ...box, y: pageHeight - box.y - box.height };
}

async function buildOperators(
  { pdf, page, font, pageHeight }: DrawingTarget,
  primitive: Primitive,
): Promise<Operator[]> {
  switch (primitive.type) {
    case 'path':
      return [
        ops.setStrokingRGB(...parseColor(primitive.color)),
        ops.setLineWidth(primitive.strokeWidth),
        ...primitive.segments.map(({ command, points }) =>
          PATH_OPERATORS[command](...points.flatMap(({ x, y }) => [x, pageHeight - y])),
        ),
        ops.stroke(),
      ];
    case 'text': {
      const { baselineStart, color, fontSize, text } = primitive;
      const position = { x: baselineStart.x, y: pageHeight - baselineStart.y };
      const style = { font, fontSize, resourceName: page.registerFont(font) };
      return [
        ops.setNonStrokingRGB(...parseColor(color)),
        ...buildTextOperators(convertToDrawableText(font, text), position, style),
      ];
    }
    case 'image': {
      const image = pdf.embedPng(await decodeStamp(primitive.pngBase64));
      const box = flipRectangle(primitive.box, pageHeight);
      const scale = Math.min(box.width / image.width, box.height / image.height);
      const width = image.width * scale;
      const height = image.height * scale;
      return [
        ops.pushGraphicsState(),
        ops.concatMatrix(width, 0, 0, height, box.x + (box.width - width) / 2, box.y + (box.height - height) / 2),
        ops.paintXObject(page.registerImage(image)),
        ops.popGraphicsState(),
      ];
    }
  }
}

function requirePage(pdf: PDF, pageIndex: number): PDFPage {
  const page = pdf.getPage(pageIndex);
  if (page) return page;
  throw new ApiError(
    'page_out_of_range',
    `pageIndex ${pageIndex} must be less than the page count ${pdf.getPageCount()}`,
    {
      parameters: { pageNumber: pageIndex + 1 },
    },
  );
}

/** Draws the marks into the content of their pages, upright on each page as it is displayed. */
export async function drawMarks(pdf: PDF, font: EmbeddedFont, marks: Mark[], locale: StampLocale): Promise<void> {
  marks.filter((mark) => mark.type === 'signature').forEach(requireStampOnPage);
  for (const pageIndex of new Set(marks.map((mark) => mark.pageIndex))) {
    const page = requirePage(pdf, pageIndex);
    const space = getUprightSpace(page.getCropBox(), page.rotation);
    const primitives = marks
      .filter((mark) => mark.pageIndex === pageIndex)
      .flatMap((mark) => buildPrimitives(mark, space, locale));
    const boxes = primitives
      .map(getPrimitiveBounds)
      .map((box) => transformRectangle(flipRectangle(box, space.height), space.matrix));
    flattenCoveringAnnotations(pdf, page, boxes);

    const operators: Operator[] = [];
    for (const primitive of primitives)
      operators.push(...(await buildOperators({ pdf, page, font, pageHeight: space.height }, primitive)));
    page.drawOperators([
      ops.pushGraphicsState(),
      ops.concatMatrix(...space.matrix),
      ops.setLineCap(ROUND_LINE_STYLE),
      ops.setLineJoin(ROUND_LINE_STYLE),
      ...operators,
      ops.popGraphicsState(),
    ]);
  }
}
