import {
  ops,
  PdfArray,
  PdfDict,
  PdfNumber,
  type EmbeddedFont,
  type FormField,
  type PDF,
  type PdfRef,
  type PdfStream,
} from '@libpdf/core';
import type { Size } from '@project-documentation/document-editor';
import { setResource } from './flatten-annotations';
import { layOutFieldText, type FieldFormat } from './lay-out-field-text';
import { buildTextOperators, convertToDrawableText, type Operator } from './pdf-font';
import { getUprightSpace } from './upright-space';

// The PDF library's own appearances clip text in low fields and omit rotated dropdowns.

type Widget = ReturnType<FormField['getWidgets']>[number];

export interface FormTarget {
  pdf: PDF;
  font: EmbeddedFont;
}

const FONT_RESOURCE_NAME = 'FieldFont';

/** A widget's colour has 1 (grey), 3 (RGB) or 4 (CMYK) components. */
function convertToRgb([first = 0, second = first, third = first, black]: number[]): [number, number, number] {
  if (black === undefined) return [first, second, third];
  return [(1 - first) * (1 - black), (1 - second) * (1 - black), (1 - third) * (1 - black)];
}

function buildFrameOperators(widget: Widget, { width, height }: Size): Operator[] {
  const { backgroundColor, borderColor } = widget.getAppearanceCharacteristics() ?? {};
  const outline = ops.rectangle(0, 0, width, height);
  return [
    ...(backgroundColor?.length ? [ops.setNonStrokingRGB(...convertToRgb(backgroundColor)), outline, ops.fill()] : []),
    ...(borderColor?.length ? [ops.setStrokingRGB(...convertToRgb(borderColor)), outline, ops.stroke()] : []),
    ops.setNonStrokingGray(0),
    ops.setStrokingGray(0),
  ];
}

function createAppearance({ pdf, font }: FormTarget, widget: Widget, buildContent: (size: Size) => Operator[]): PdfRef {
  const box = { x: 0, y: 0, width: widget.width, height: widget.height };
  const { matrix, ...size } = getUprightSpace(box, widget.getAppearanceCharacteristics()?.rotation ?? 0);
  const { ref } = pdf.createFormXObject({
    bbox: { ...box, ...size },
    operators: [...buildFrameOperators(widget, size), ...buildContent(size)],
  });
  (pdf.getObject(ref) as PdfStream).set('Matrix', new PdfArray(matrix.map((value) => PdfNumber.of(value))));
  setResource(pdf, ref, 'Font', { [FONT_RESOURCE_NAME]: font.ref });
  return ref;
}

export function setTextAppearance(target: FormTarget, widget: Widget, text: string, format: FieldFormat = {}): void {
  const { font } = target;
  const appearance = createAppearance(target, widget, (size) => {
    const { fontSize, runs } = layOutFieldText(font, convertToDrawableText(font, text), size, format);
    const style = { font, fontSize, resourceName: FONT_RESOURCE_NAME };
    return [
      // Unlike the other operators, this one does not add the slash of a name.
      ops.beginMarkedContent('/Tx'),
      ...runs.flatMap((run) => buildTextOperators(run.text, run.baselineStart, style)),
      ops.endMarkedContent(),
    ];
  });
  widget.dict.set('AP', PdfDict.of({ N: appearance }));
}

/** Draws the tick as a path, since a form's own tick often needs a symbol font that is not embedded. */
export function setTickAppearance(target: FormTarget, widget: Widget, state: string): void {
  const appearance = createAppearance(target, widget, ({ width, height }) => [
    ops.setLineWidth(Math.min(width, height) * 0.13),
    ops.moveTo(width * 0.2, height * 0.5),
    ops.lineTo(width * 0.4, height * 0.25),
    ops.lineTo(width * 0.8, height * 0.75),
    ops.stroke(),
  ]);
  widget.dict.set(
    'AP',
    PdfDict.of({ N: PdfDict.of({ [state]: appearance, Off: createAppearance(target, widget, () => []) }) }),
  );
}
