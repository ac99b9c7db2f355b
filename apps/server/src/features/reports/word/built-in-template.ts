import { palettes } from '@project-documentation/design-tokens';
import { strToU8, zipSync } from 'fflate';

const NAMESPACE_URL = 'http://schemas.openxmlformats.org';
const WORD_NAMESPACES = `xmlns:w="${NAMESPACE_URL}/wordprocessingml/2006/main" xmlns:r="${NAMESPACE_URL}/officeDocument/2006/relationships" xmlns:wp="${NAMESPACE_URL}/drawingml/2006/wordprocessingDrawing"`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

// Font sizes are half-points, border widths eighths of a point, and distances twentieths of a point.
const CONTENT_WIDTH = 9_900;
const LABEL_WIDTH = 2_800;

const colors = palettes.light;

interface ParagraphStyle {
  /** Word recognizes its own styles by this name. Defaults to the id. */
  name?: string;
  size?: number;
  isBold?: boolean;
  color?: string;
  /** The children of `w:pPr`, in the order of its schema. */
  paragraph: string;
}

const buildBorder = (side: string, width: number, color: string): string =>
  `<w:${side} w:val="single" w:sz="${width}" w:space="0" w:color="${color.slice(1)}"/>`;

const STYLES = {
  Normal: { paragraph: '<w:spacing w:after="60"/>' },
  Label: { color: colors.textMuted, paragraph: '<w:spacing w:after="60"/>' },
  Company: { size: 26, isBold: true, paragraph: '<w:spacing w:after="40"/>' },
  AlignedRight: { paragraph: '<w:spacing w:after="80"/><w:jc w:val="right"/>' },
  Photo: { paragraph: '<w:keepNext/><w:spacing w:before="200" w:after="80"/>' },
  Title: { size: 52, isBold: true, paragraph: '<w:spacing w:before="1800" w:after="400"/>' },
  Heading1: {
    name: 'heading 1',
    size: 26,
    isBold: true,
    color: colors.primary,
    paragraph: '<w:keepNext/><w:spacing w:before="120" w:after="120"/><w:outlineLvl w:val="0"/>',
  },
  Heading2: { name: 'heading 2', isBold: true, paragraph: '<w:spacing w:before="0" w:after="40"/>' },
  Caption: { name: 'caption', size: 17, color: colors.textMuted, paragraph: '<w:spacing w:before="0" w:after="60"/>' },
  SignatureLine: {
    color: colors.borderStrong,
    paragraph: `<w:keepNext/><w:tabs><w:tab w:val="left" w:leader="underscore" w:pos="${CONTENT_WIDTH / 2}"/></w:tabs><w:spacing w:before="640" w:after="40"/>`,
  },
  SignatureCaption: { size: 17, color: colors.textMuted, paragraph: '<w:keepNext/>' },
  Footer: {
    name: 'footer',
    size: 17,
    color: colors.textMuted,
    paragraph: `<w:tabs><w:tab w:val="right" w:pos="${CONTENT_WIDTH}"/></w:tabs>`,
  },
} satisfies Record<string, ParagraphStyle>;

function buildStyle([id, { name = id, size = 20, isBold, color = colors.text, paragraph }]: [
  string,
  ParagraphStyle,
]): string {
  const font = `<w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>${isBold ? '<w:b/>' : ''}<w:color w:val="${color.slice(1)}"/><w:sz w:val="${size}"/>`;
  return `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:pPr>${paragraph}</w:pPr><w:rPr>${font}</w:rPr></w:style>`;
}

const TAB_RUN = '<w:r><w:tab/></w:r>';
const PAGE_NUMBER_FIELD = '<w:fldSimple w:instr="PAGE"><w:r><w:t>1</w:t></w:r></w:fldSimple>';

const buildParagraph = (text: string, style: keyof typeof STYLES = 'Normal', trailingXml = ''): string =>
  `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr><w:r><w:t xml:space="preserve">${text}</w:t></w:r>${trailingXml}</w:p>`;

/** A table of one row with two cells. A loop from the first to the second cell repeats the row. */
function buildTable(
  leftWidth: number,
  cells: [left: string, right: string],
  border = buildBorder('insideH', 4, colors.border),
): string {
  const widths = [leftWidth, CONTENT_WIDTH - leftWidth];
  const properties = `<w:tblBorders>${border}</w:tblBorders><w:tblLayout w:type="fixed"/><w:tblCellMar><w:top w:w="80" w:type="dxa"/><w:left w:w="0" w:type="dxa"/><w:right w:w="0" w:type="dxa"/></w:tblCellMar>`;
  const grid = widths.map((width) => `<w:gridCol w:w="${width}"/>`).join('');
  const row = cells
    .map((content, index) => `<w:tc><w:tcPr><w:tcW w:w="${widths[index]}" w:type="dxa"/></w:tcPr>${content}</w:tc>`)
    .join('');
  return `<w:tbl><w:tblPr>${properties}</w:tblPr><w:tblGrid>${grid}</w:tblGrid><w:tr>${row}</w:tr></w:tbl>`;
}

/** Large photos stand above their text, small ones to its left, and a table's thumbnails to its right. */
function buildMemoLoop(layout: string): string {
  const buildText = (prefix: string, suffix: string): string =>
    buildParagraph(`${prefix}{number}  {memoTitle}`, 'Heading2') +
    buildParagraph('{details}', 'Caption') +
    buildParagraph(`{text}${suffix}`);
  if (layout === 'photos-1' || layout === 'photos-2')
    return buildParagraph('{#memos}') + buildParagraph('{photo}', 'Photo') + buildText('', '{/memos}');
  if (layout === 'table')
    return buildTable(7_500, [buildText('{#memos}', ''), buildParagraph('{photo}{/memos}', 'AlignedRight')]);
  return buildTable(4_400, [buildParagraph('{#memos}{photo}'), buildText('', '{/memos}')]);
}

function buildBody(layout: string): string {
  const company = buildParagraph('{companyName}', 'Company') + buildParagraph('{letterheadText}', 'Caption');
  return [
    buildTable(6_600, [company, buildParagraph('{logo}', 'AlignedRight')], buildBorder('bottom', 12, colors.primary)),
    buildParagraph('{title}', 'Title'),
    buildTable(LABEL_WIDTH, [buildParagraph('{#summary}{label}', 'Label'), buildParagraph('{value}{/summary}')]),
    buildParagraph(''),
    buildParagraph('{introduction}'),
    '<w:p><w:r><w:br w:type="page"/></w:r></w:p>',
    // A loop joins its last paragraph with its next first one, which would drop the style of a heading there.
    buildParagraph('{#sections}'),
    buildParagraph('{sectionTitle}', 'Heading1'),
    buildMemoLoop(layout),
    buildParagraph('{/sections}'),
    buildParagraph('{#signatureLines}'),
    buildParagraph('', 'SignatureLine', TAB_RUN),
    buildParagraph('{caption}{/signatureLines}', 'SignatureCaption'),
    '<w:sectPr><w:footerReference w:type="default" r:id="footer"/><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1000" w:right="1000" w:bottom="1100" w:left="1000" w:header="500" w:footer="500" w:gutter="0"/></w:sectPr>',
  ].join('');
}

function buildRelationships(targetsByType: Record<string, string>): string {
  const entries = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${NAMESPACE_URL}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${NAMESPACE_URL}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

export function createBuiltInWordTemplate(layout: string): Uint8Array {
  const overrides = Object.entries({ document: 'document.main', styles: 'styles', footer: 'footer' }).map(
    ([name, type]) => `<Override PartName="/word/${name}.xml" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${NAMESPACE_URL}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': buildRelationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': buildRelationships({ styles: 'styles.xml', footer: 'footer.xml' }),
    'word/document.xml': `<w:document ${WORD_NAMESPACES}><w:body>${buildBody(layout)}</w:body></w:document>`,
    'word/styles.xml': `<w:styles ${WORD_NAMESPACES}>${Object.entries(STYLES).map(buildStyle).join('')}</w:styles>`,
    'word/footer.xml': `<w:ftr ${WORD_NAMESPACES}>${buildParagraph('{title}', 'Footer', TAB_RUN + PAGE_NUMBER_FIELD)}</w:ftr>`,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(`<?xml version="1.0" encoding="UTF-8"?>${xml}`)]),
    ),
  );
}
