import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Rectangle, Size } from '../mark-geometry';
import type { OpenFailure } from '../protocol';
import { readOutput } from './memory';
import { readFields, type PdfField } from './read-fields';

/** A rectangle of a page that is scaled to `pageSize`. All values are whole pixels. */
export interface PageRegion extends Rectangle {
  pageIndex: number;
  pageSize: Size;
}

export interface PdfDocument {
  /** In points, as displayed: after CropBox and rotation. */
  pageSizes: Size[];
  listFields(): PdfField[];
  /** Returns RGBA pixels. */
  renderRegion(region: PageRegion, background?: keyof typeof BACKGROUND_COLORS): ArrayBuffer;
  close(): void;
}

const BACKGROUND_COLORS = { white: 0xffffffff, transparent: 0 };
const PASSWORD_ERROR = 4;
const ALPHA_BITMAP_FORMAT = 4;
/** FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER */
const RENDER_FLAGS = 0x01 | 0x10;
/** Loading a page parses its content, which takes longer than rendering a tile of it. */
const MAX_LOADED_PAGES = 4;

export function openPdfDocument(
  library: WrappedPdfiumModule,
  file: Uint8Array,
  password = '',
): PdfDocument | OpenFailure {
  const { malloc, free } = library.pdfium.wasmExports;
  const filePointer = malloc(file.length);
  library.pdfium.HEAPU8.set(file, filePointer);
  const document = library.FPDF_LoadMemDocument(filePointer, file.length, password);
  if (!document) {
    free(filePointer);
    return library.FPDF_GetLastError() === PASSWORD_ERROR ? 'password' : 'damaged';
  }

  // Only a form environment reads and draws the widgets of form fields.
  const formInfo = library.PDFiumExt_OpenFormFillInfo();
  const form = library.PDFiumExt_InitFormFillEnvironment(document, formInfo);
  const pagesByIndex = new Map<number, number>();
  const pageSizes = Array.from({ length: library.FPDF_GetPageCount(document) }, (_page, pageIndex) => {
    const [width, height] = new Float32Array(
      readOutput(library, 8, (pointer) => library.FPDF_GetPageSizeByIndexF(document, pageIndex, pointer)),
    );
    return { width: width || 1, height: height || 1 };
  });

  function closePages(): void {
    for (const page of pagesByIndex.values()) {
      library.FORM_OnBeforeClosePage(page, form);
      library.FPDF_ClosePage(page);
    }
    pagesByIndex.clear();
  }

  function loadPage(pageIndex: number): number {
    const loadedPage = pagesByIndex.get(pageIndex);
    if (loadedPage) return loadedPage;
    if (pagesByIndex.size >= MAX_LOADED_PAGES) closePages();
    const page = library.FPDF_LoadPage(document, pageIndex);
    library.FORM_OnAfterLoadPage(page, form);
    pagesByIndex.set(pageIndex, page);
    return page;
  }

  return {
    pageSizes,

    listFields() {
      if (!library.FPDF_GetFormType(document)) return [];
      return pageSizes.flatMap((_size, pageIndex) =>
        readFields({ library, form, page: loadPage(pageIndex), pageIndex }),
      );
    },

    renderRegion({ pageIndex, pageSize, x, y, width, height }, background = 'white') {
      const page = loadPage(pageIndex);
      return readOutput(library, width * height * 4, (pointer) => {
        const bitmap = library.FPDFBitmap_CreateEx(width, height, ALPHA_BITMAP_FORMAT, pointer, width * 4);
        library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, BACKGROUND_COLORS[background]);
        library.FPDF_RenderPageBitmap(bitmap, page, -x, -y, pageSize.width, pageSize.height, 0, RENDER_FLAGS);
        library.FPDF_FFLDraw(form, bitmap, page, -x, -y, pageSize.width, pageSize.height, 0, RENDER_FLAGS);
        library.FPDFBitmap_Destroy(bitmap);
      });
    },

    close() {
      closePages();
      library.PDFiumExt_ExitFormFillEnvironment(form);
      library.PDFiumExt_CloseFormFillInfo(formInfo);
      library.FPDF_CloseDocument(document);
      free(filePointer);
    },
  };
}
