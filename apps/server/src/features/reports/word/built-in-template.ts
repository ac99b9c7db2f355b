import { palettes } from '@project-documentation/design-tokens';
import { strToU8, zipSync } from 'fflate';

const NAMESPACE_URL = 'http://schemas.openxmlformats.org';
const WORD_NAMESPACES = `xmlns:w="${NAMESPACE_URL}/wordprocessingml/2006/main" xmlns:r="${NAMESPACE_URL}/officeDocument/2006/relationships" xmlns:wp="${NAMESPACE_URL}/drawingml/2006/wordprocessingDrawing"`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

/** Sizes are half-points, and distances are twentieths of a point. */
const STYLES = [
  { id: 'Normal', name: 'Normal', size: 20, color: palettes.light.text, paragraph: '<w:spacing w:after="60"/>' },
  {
    id: 'Title',
    name: 'Title',
    size: 52,
    isBold: true,
    color: palettes.light.text,
    paragraph: '<w:spacing w:before="1400" w:after="400"/>',
  },
  {
    id: 'Heading1',
    name: 'heading 1',
    size: 26,
    isBold: true,
    color: palettes.light.primary,
    paragraph: '<w:keepNext/><w:spacing w:before="320" w:after="120"/><w:outlineLvl w:val="0"/>',
  },
  {
    id: 'Heading2',
    name: 'heading 2',
    size: 20,
    isBold: true,
    color: palettes.light.text,
    paragraph: '<w:spacing w:after="40"/>',
  },
  { id: 'Caption', name: 'caption', size: 17, color: palettes.light.textMuted, paragraph: '<w:spacing w:after="60"/>' },
];

function buildStyle({ id, name, size, isBold, color, paragraph }: (typeof STYLES)[number]): string {
  const font = `<w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>${isBold ? '<w:b/>' : ''}<w:color w:val="${color.slice(1)}"/><w:sz w:val="${size}"/>`;
  return `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:pPr>${paragraph}</w:pPr><w:rPr>${font}</w:rPr></w:style>`;
}

const buildParagraph = (text: string, style = 'Normal'): string =>
  `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr><w:r><w:t xml:space="preserve">${text}</w:t></w:r></w:p>`;

/** A table of one row, which a loop from its first to its last cell repeats. */
function buildTable(...cells: [width: number, content: string][]): string {
  const properties = `<w:tblBorders><w:insideH w:val="single" w:sz="4" w:color="${palettes.light.border.slice(1)}"/></w:tblBorders><w:tblLayout w:type="fixed"/><w:tblCellMar><w:top w:w="80" w:type="dxa"/></w:tblCellMar>`;
  const grid = cells.map(([width]) => `<w:gridCol w:w="${width}"/>`).join('');
  const row = cells
    .map(([width, content]) => `<w:tc><w:tcPr><w:tcW w:w="${width}" w:type="dxa"/></w:tcPr>${content}</w:tc>`)
    .join('');
  return `<w:tbl><w:tblPr>${properties}</w:tblPr><w:tblGrid>${grid}</w:tblGrid><w:tr>${row}</w:tr></w:tbl>`;
}

function buildBody(hasLargePhotos: boolean): string {
  const photo = buildParagraph('{#memos}{photo}');
  const text =
    buildParagraph('{number}  {memoTitle}', 'Heading2') +
    buildParagraph('{details}', 'Caption') +
    buildParagraph('{text}{/memos}');
  return [
    buildParagraph('{logo}'),
    buildParagraph('{companyName}', 'Heading2'),
    buildParagraph('{letterheadText}', 'Caption'),
    buildParagraph('{title}', 'Title'),
    buildTable([2_800, buildParagraph('{#summary}{label}')], [7_100, buildParagraph('{value}{/summary}')]),
    buildParagraph(''),
    buildParagraph('{introduction}'),
    '<w:p><w:r><w:br w:type="page"/></w:r></w:p>',
    // A loop joins its last paragraph with its next first one, which would drop the style of a heading there.
    buildParagraph('{#sections}'),
    buildParagraph('{sectionTitle}', 'Heading1'),
    hasLargePhotos
      ? buildParagraph('{#memos}') + buildParagraph('{photo}') + text
      : buildTable([4_400, photo], [5_500, text]),
    buildParagraph('{/sections}'),
    buildTable(
      [2_800, buildParagraph('{#signatureLines}').concat(buildParagraph('').repeat(2), buildParagraph('{caption}'))],
      [7_100, buildParagraph('').repeat(3) + buildParagraph(`${'_'.repeat(40)}{/signatureLines}`)],
    ),
    buildParagraph(''),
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

/** Large photos stand above their text, and small ones beside it. */
export function createBuiltInWordTemplate(layout: string): Uint8Array {
  const overrides = Object.entries({ document: 'document.main', styles: 'styles', footer: 'footer' }).map(
    ([name, type]) => `<Override PartName="/word/${name}.xml" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${NAMESPACE_URL}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': buildRelationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': buildRelationships({ styles: 'styles.xml', footer: 'footer.xml' }),
    'word/document.xml': `<w:document ${WORD_NAMESPACES}><w:body>${buildBody(layout === 'photos-1' || layout === 'photos-2')}</w:body></w:document>`,
    'word/styles.xml': `<w:styles ${WORD_NAMESPACES}>${STYLES.map(buildStyle).join('')}</w:styles>`,
    'word/footer.xml': `<w:ftr ${WORD_NAMESPACES}><w:p><w:pPr><w:pStyle w:val="Caption"/><w:jc w:val="right"/></w:pPr><w:fldSimple w:instr="PAGE"><w:r><w:t>1</w:t></w:r></w:fldSimple></w:p></w:ftr>`,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(`<?xml version="1.0" encoding="UTF-8"?>${xml}`)]),
    ),
  );
}
