import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { palettes } from '@project-documentation/design-tokens';
import { truncateText, type Language } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import pdfmake, { type TCreatedPdf } from 'pdfmake';
import type { Column, Content, ContentText, Table } from 'pdfmake/interfaces';
import type { LabelRow, Letterhead } from './letterhead';
import type { PrintImage } from './print-images';

// All sizes are points on A4.
const PAGE_MARGIN = 50;
export const CONTENT_WIDTH = 495;
export const COLUMN_GAP = 14;
const LABEL_WIDTH = 150;
const SIGNATURE_HEIGHT = 68;
const MAX_FOOTER_LENGTH = 95;

const colors = palettes.light;

const getFontPath = (weight: string): string =>
  createRequire(import.meta.url).resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`);
const fontPaths = { normal: getFontPath('Regular'), bold: getFontPath('Medium') };
pdfmake.setFonts({ Roboto: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(
  (filePath) => filePath.startsWith(tmpdir()) || Object.values(fontPaths).includes(filePath),
);

export interface PrintedDocument {
  language: Language;
  title: string;
  letterhead: Letterhead | null;
  summaryRows: LabelRow[];
}

export const getColumnWidth = (columnCount: number): number =>
  (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;

export const buildHeading = (text: string): ContentText => ({
  text,
  style: 'heading',
  margin: [0, 16, 0, 6],
  headlineLevel: 1,
});

/** Give every column a fixed width: a flexible one grows past the page to fit a long word. */
export function buildRuledTable(table: Table): Content {
  return {
    table,
    layout: {
      hLineWidth: (rowIndex) => (rowIndex === 0 ? 0 : 0.5),
      hLineColor: () => colors.border,
      vLineWidth: () => 0,
      paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : COLUMN_GAP),
      paddingRight: () => 0,
      paddingTop: () => 5,
      paddingBottom: () => 4,
    },
  };
}

export function buildLabelTable(rows: LabelRow[]): Content {
  return buildRuledTable({
    widths: [LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH - COLUMN_GAP],
    body: rows.map(([label, value]) => [{ text: label, style: 'muted' }, value]),
  });
}

export function buildFigure(image: PrintImage, width: number, maxHeight: number): Column {
  return {
    width,
    stack: [
      { image: image.path, fit: [width, maxHeight] },
      image.caption ? { text: image.caption, style: 'caption', marginTop: 3 } : [],
    ],
  };
}

export function buildSignatureLine(captions: string[], stamp: Content = ''): Column {
  const width = getColumnWidth(2);
  const line = buildRuledTable({ widths: [width], heights: [SIGNATURE_HEIGHT], body: [[stamp]] });
  return { width, marginTop: 14, stack: [line, { text: captions.join('\n'), style: 'caption', marginTop: 4 }] };
}

export function buildLetterhead(letterhead: Letterhead | null): Content {
  if (!letterhead) return [];
  const { companyName, text, logo } = letterhead;
  return [
    {
      columns: [
        {
          width: 330,
          stack: [{ text: companyName, bold: true, fontSize: 13 }, text ? { text, style: 'caption' } : []],
        },
        logo ? { image: logo.path, fit: [150, 48], alignment: 'right' } : '',
      ],
    },
    {
      canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH, y2: 0, lineWidth: 1.5, lineColor: colors.primary }],
      marginTop: 10,
    },
  ];
}

export function createPdfDocument({ language, title, letterhead }: PrintedDocument, content: Content): TCreatedPdf {
  const footerText = truncateText([title, letterhead?.companyName].filter(Boolean).join(' · '), MAX_FOOTER_LENGTH);
  return pdfmake.createPdf({
    info: { title, author: letterhead?.companyName ?? '' },
    language,
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
    defaultStyle: { font: 'Roboto', fontSize: 10, lineHeight: 1.15, color: colors.text },
    styles: {
      title: { fontSize: 22, bold: true },
      heading: { fontSize: 13, bold: true, color: colors.primary },
      muted: { color: colors.textMuted },
      caption: { fontSize: 8.5, color: colors.textMuted },
    },
    footer: (page, pageCount) => ({
      columns: [
        { text: footerText, width: 400 },
        { text: formatMessage(documentTranslations[language].pageNumber, { page, pageCount }), alignment: 'right' },
      ],
      style: 'caption',
      margin: [PAGE_MARGIN, 20, PAGE_MARGIN, 0],
    }),
    // A heading near the bottom moves to the next page, where its content is.
    pageBreakBefore: (node) => node.headlineLevel === 1 && node.startPosition.verticalRatio > 0.88,
    content,
  });
}
