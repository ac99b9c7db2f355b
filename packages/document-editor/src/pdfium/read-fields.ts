import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { getBoundingBox, type Point, type Rectangle } from '../mark-geometry';
import { readOutput, readString } from './memory';

/** One widget of a form field. The buttons of a radio group share their name. */
export interface PdfField {
  type: 'text' | 'multiline' | 'checkbox' | 'radio' | 'dropdown';
  name: string;
  label: string;
  pageIndex: number;
  /** In fractions of the displayed page. */
  box: Rectangle;
  value: string | boolean;
  /** The labels of a dropdown, or the one value that a checkbox or radio button stands for. */
  options: string[];
  maxLength?: number;
}

interface PageHandles {
  library: WrappedPdfiumModule;
  form: number;
  page: number;
  pageIndex: number;
}

/** Keyed by PDFium's FPDF_FORMFIELD_* values. */
const FIELD_TYPES: Record<number, PdfField['type']> = {
  2: 'checkbox',
  3: 'radio',
  4: 'dropdown',
  5: 'dropdown',
  6: 'text',
};
const READ_ONLY_FIELD_FLAG = 1;
const MULTILINE_FIELD_FLAG = 1 << 12;
const HIDDEN_ANNOTATION_FLAG = 2;
/** FPDF_PageToDevice returns integers, so it needs a large device for precise fractions. */
const DEVICE_SIZE = 1_000_000;

function readBox({ library, page }: PageHandles, annotation: number): Rectangle {
  const convertPoint = (pageX = 0, pageY = 0): Point => {
    const [x = 0, y = 0] = new Int32Array(
      readOutput(library, 8, (pointer) =>
        library.FPDF_PageToDevice(page, 0, 0, DEVICE_SIZE, DEVICE_SIZE, 0, pageX, pageY, pointer, pointer + 4),
      ),
    );
    return { x: x / DEVICE_SIZE, y: y / DEVICE_SIZE };
  };
  const [left, top, right, bottom] = new Float32Array(
    readOutput(library, 16, (pointer) => library.FPDFAnnot_GetRect(annotation, pointer)),
  );
  return getBoundingBox([convertPoint(left, top), convertPoint(right, bottom)]);
}

function readContent(
  { library, form }: PageHandles,
  annotation: number,
  type: PdfField['type'],
): Pick<PdfField, 'value' | 'options' | 'maxLength'> {
  if (type === 'checkbox' || type === 'radio') {
    const option = readString(library, (...buffer) => library.EPDFAnnot_GetButtonExportValue(annotation, ...buffer));
    const state = readString(library, (...buffer) => library.FPDFAnnot_GetStringValue(annotation, 'AS', ...buffer));
    return { value: state !== '' && state !== 'Off', options: [option] };
  }
  const value = readString(library, (...buffer) => library.FPDFAnnot_GetFormFieldValue(form, annotation, ...buffer));
  if (type === 'dropdown') {
    const options = Array.from({ length: library.FPDFAnnot_GetOptionCount(form, annotation) }, (_option, index) =>
      readString(library, (...buffer) => library.FPDFAnnot_GetOptionLabel(form, annotation, index, ...buffer)),
    );
    const selectedOption = options.find((_option, index) =>
      library.FPDFAnnot_IsOptionSelected(form, annotation, index),
    );
    return { value: selectedOption ?? value, options };
  }
  const [maxLength] = new Float32Array(
    readOutput(library, 4, (pointer) => library.FPDFAnnot_GetNumberValue(annotation, 'MaxLen', pointer)),
  );
  return { value, options: [], maxLength: maxLength || undefined };
}

function readField(handles: PageHandles, annotation: number): PdfField | null {
  const { library, form, pageIndex } = handles;
  const type = FIELD_TYPES[library.FPDFAnnot_GetFormFieldType(form, annotation)];
  const flags = library.FPDFAnnot_GetFormFieldFlags(form, annotation);
  const isHidden = library.FPDFAnnot_GetFlags(annotation) & HIDDEN_ANNOTATION_FLAG;
  if (!type || isHidden || flags & READ_ONLY_FIELD_FLAG) return null;
  const name = readString(library, (...buffer) => library.FPDFAnnot_GetFormFieldName(form, annotation, ...buffer));
  const label = readString(library, (...buffer) =>
    library.FPDFAnnot_GetFormFieldAlternateName(form, annotation, ...buffer),
  );
  return {
    type: type === 'text' && flags & MULTILINE_FIELD_FLAG ? 'multiline' : type,
    name,
    label: label || name,
    pageIndex,
    box: readBox(handles, annotation),
    ...readContent(handles, annotation, type),
  };
}

/** Returns the widgets of a page that a user can fill, in the page's annotation order. */
export function readFields(handles: PageHandles): PdfField[] {
  const { library, page } = handles;
  return Array.from({ length: library.FPDFPage_GetAnnotCount(page) }).flatMap((_annotation, index) => {
    const annotation = library.FPDFPage_GetAnnot(page, index);
    const field = readField(handles, annotation);
    library.FPDFPage_CloseAnnot(annotation);
    return field ?? [];
  });
}
